import fc from "fast-check";
import { expect, test } from "vitest";

import { checkedName, withSuffix } from "@/domain/names";

const FAMILY = "👨‍👩‍👧‍👦";
const seen = (text) => [...new Intl.Segmenter().segment(text)].length;

test("a name's length is what a person sees, after trimming", () => {
  expect(checkedName(`  ${FAMILY.repeat(60)}\n`, 60)).toBe(FAMILY.repeat(60));
  expect(() => checkedName(FAMILY.repeat(61), 60)).toThrow("common.nameTooLong");
});

test.each(["", "  \t", "\u200b", "\u00a0\u2060"])("the name %j shows nothing and is refused", (typed) => {
  expect(() => checkedName(typed, 60)).toThrow("common.nameBlank");
});

test("a name is shortened to fit its suffix, and only then", () => {
  expect(withSuffix("Home", " copy", 60)).toBe("Home copy");
  expect(withSuffix(FAMILY.repeat(60), " copy", 60)).toBe(`${FAMILY.repeat(55)} copy`);
  fc.assert(
    fc.property(fc.string({ unit: "grapheme", minLength: 1, maxLength: 80, size: "max" }), (name) => {
      expect(seen(withSuffix(name, " copy", 60))).toBeLessThanOrEqual(60);
    })
  );
});
