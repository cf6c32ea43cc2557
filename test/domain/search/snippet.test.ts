import fc from "fast-check";
import { expect, test } from "vitest";

import { fold, termsOf } from "@/domain/search/fold";
import { snippetOf, withFolded } from "@/domain/search/snippet";

const shown = (text, query, lead = 20) =>
  snippetOf(withFolded(text), termsOf(query), lead)
    .map(({ text, marked }) => (marked ? `[${text}]` : text))
    .join("");

test.each([
  ["Große Straße 12", "strasse", "Große [Straße] 12"],
  ["Große Straße 12", "12 gros", "[Groß]e Straße [12]"],
  ["Strasse", "ß", "Stra[ss]e"],
  ["cafe\u0301 au lait", "cafe", "[cafe\u0301] au lait"],
  ["İİİ oﬃce", "fice", "İİİ o[ﬃce]"],
  ["with 👨‍👩‍👧 today", "👩", "with [👨‍👩‍👧] today"],
  ["milk\n\n  and MILK", "milk", "[milk] and [MILK]"],
  ["a.c abc", ".", "a[.]c abc"],
  ["nothing here", "else", "nothing here"],
])("in %j, %j is marked as %j", (text, query, expected) => {
  expect(shown(text, query)).toBe(expected);
});

test("a match deep in a long note is shown from a word shortly before it", () => {
  const text = `${"Straße ".repeat(140_000)}annual check, INVOICE no. 2291`;
  expect(shown(text, "invoice")).toBe("…annual check, [INVOICE] no. 2291");
});

const textOf = (letters, limits) => fc.array(fc.constantFrom(...letters), limits).map((picked) => picked.join(""));

test("the marked part is exactly the match, however folding changes the lengths around it and in it", () => {
  const around = textOf(["x", "Æ", "œ", "…", " ", "\n", "y\u0301", "\u00ad", "👍🏽", "ｶﾞ", "한"], {
    maxLength: 700,
    size: "max",
  });
  const match = textOf(["ß", "S", "ﬃ", "İ", "ł", "u\u0308", "パ", "会", "😀"], { minLength: 1 });
  fc.assert(
    fc.property(around, match, around, (before, word, after) => {
      const spans = snippetOf(withFolded(`${before}${word}x${after}`), [fold(word)], 20);
      expect(spans.filter(({ marked }) => marked).map(({ text }) => text)).toEqual([word]);
      expect(spans.every(({ text }) => text.isWellFormed())).toBe(true);
    })
  );
});

test("whatever the text, a word of it that is searched for is marked", () => {
  fc.assert(
    fc.property(fc.string({ unit: "grapheme", minLength: 1, maxLength: 400, size: "max" }), fc.nat(), (text, pick) => {
      const terms = termsOf(text);
      fc.pre(terms.length > 0);
      const term = terms[pick % terms.length];
      expect(snippetOf(withFolded(text), [term], 20).some((span) => span.marked && fold(span.text).includes(term))).toBe(true);
    })
  );
});
