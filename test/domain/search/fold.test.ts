import fc from "fast-check";
import { expect, test } from "vitest";

import { fold, termsOf } from "@/domain/search/fold";

const finds = (query, text) => termsOf(query).length > 0 && termsOf(query).every((term) => fold(text).includes(term));

test.each([
  ["ksiazki", "KSIĄŻKI"],
  ["lodz", "Łódź"],
  ["strasse", "Straße"],
  ["straße", "STRAẞE"],
  ["istanbul", "İSTANBUL"],
  ["isik", "ışık"],
  ["da nang", "Đà Nẵng"],
  ["smorrebrod", "Smørrebrød"],
  ["oeuvre", "Œuvre"],
  ["café", "cafe\u0301"],
  ["οδος", "ΟΔΌΣ"],
  ["елка", "Ёлка"],
  ["שלום", "שָׁלוֹם"],
  ["احمد", "أَحْمَــد"],
  ["don't", "don’t"],
  ['"so"', "„so“"],
  ["9-5", "9–5"],
  ["office", "oﬃce"],
  ["abc12", "ＡＢＣ１２"],
  ["ガス", "ｶﾞｽ"],
  ["が", "か\u3099"],
  ["한글", "한글".normalize("NFD")],
  ["\u095b", "ज\u093c"],
  ["invoice", "in\u00advoi\u200bce"],
  ["❤", "❤️"],
])("%s and %s find each other", (one, other) => {
  expect([finds(one, other), finds(other, one)]).toEqual([true, true]);
});

test.each([
  ["会议", "明天的会议记录"],
  ["東京", "来週は東京へ行く"],
  ["ตลาด", "ไปตลาดพรุ่งนี้"],
  ["ㅋㅋ", "좋아ㅋㅋㅠㅠ"],
  ["ΟΔΟΣ", "οδοστρωτήρας"],
])("%s is found inside %s", (query, text) => {
  expect(finds(query, text)).toBe(true);
});

test.each([
  ["か", "が"],
  ["ハン", "パン"],
  ["バン", "パン"],
  ["कल", "कुल"],
  ["दिन", "दान"],
  ["राज", "राज\u093c"],
  ["ป่า", "ป้า"],
  ["하", "한"],
  ["=", "≠"],
  ["😀", "😁"],
])("%s and %s stay distinct", (one, other) => {
  expect([finds(one, other), finds(other, one)]).toEqual([false, false]);
});

test("every letter of every alphabet folds like its small form", () => {
  const letters = Array.from({ length: 0x1f000 }, (_, code) => String.fromCodePoint(code));
  const capitals = letters.filter((letter) => letter !== letter.toLowerCase());
  expect(capitals.length).toBeGreaterThan(1000);
  expect(capitals.filter((letter) => fold(letter) !== fold(letter.toLowerCase()))).toEqual([]);
});

test("composed and decomposed text fold alike", () => {
  fc.assert(
    fc.property(fc.string({ unit: "grapheme" }), (text) => {
      expect(fold(text.normalize("NFD"))).toBe(fold(text.normalize("NFC")));
    }),
    { numRuns: 1000 }
  );
});

test("a query is split at any white space, and its signs stay text", () => {
  expect(termsOf(' Milk\u3000"EGGS"\n100%\u00a0milk\0[a*] ')).toEqual(["milk", '"eggs"', "100%", "[a*]"]);
  expect(termsOf(" \t\u200b")).toEqual([]);
});
