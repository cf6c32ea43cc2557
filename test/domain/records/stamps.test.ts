import fc from "fast-check";
import { expect, test } from "vitest";

import { draftOf, nextStamp, stampDevice, stamped, stampTime } from "@/domain/records";

import { aNote } from "../../support/library";

const author = fc.record({ deviceId: fc.constantFrom("a", "Z", "9"), now: fc.integer({ min: -1e9, max: 4e12 }) });

test("an edit beats the copy that it changed, whatever the clocks say", () => {
  fc.assert(
    fc.property(author, author, (first, second) => {
      const earlier = nextStamp({}, first);
      const later = nextStamp({ content: earlier }, second);
      expect(later > earlier).toBe(true);
      expect(stampTime(later)).toBeGreaterThanOrEqual(second.now);
      expect(stampDevice(later)).toBe(second.deviceId);
    })
  );
});

test("moving a card stamps its placement and nothing else", () => {
  const note = aNote();
  const stored = stamped(draftOf("notes", note), undefined, { deviceId: "a", now: 1 });
  const moved = stamped(draftOf("notes", { ...note, x: 5 }), stored, { deviceId: "b", now: 9 });

  expect(moved.stamps).toEqual({ ...stored.stamps, placement: "0000000009-b" });
  expect(stamped(draftOf("notes", { ...note }), stored, { deviceId: "b", now: 9 })).toBeNull();
});
