import fc from "fast-check";
import { expect, test } from "vitest";

import { spellAddress } from "../../../functions/src/codes/address";

test.each([
  [" Ana@Example.COM ", "ana@example.com"],
  ["\u00a0ana@example.com\u200b\n", "ana@example.com"],
  ["ａｎａ＠ｅｘａｍｐｌｅ．ｃｏｍ", "ana@example.com"],
  ["O'Neil+notes@mail.example.co.uk", "o'neil+notes@mail.example.co.uk"],
  ["ana@Bücher.example", "ana@xn--bcher-kva.example"],
])("the e-mail address %j is %s", (typed, spelled) => expect(spellAddress(typed)).toBe(spelled));

test.each([
  ["+44 7700 900123", null],
  ["+447700900123", "US"],
  ["+44 (0)7700 900-123", "DE"],
  ["(+44) 7700.900.123", null],
  ["0044 7700 900123", "DE"],
  ["0044 7700 900123", "US"],
  ["00447700900123", null],
  ["011 44 7700 900123", "US"],
  ["07700 900123", "GB"],
  ["\u202a+44\u00a07700\u2011900123\u202c", "419"],
  ["＋４４ ７７００ ９００１２３", "JP"],
])("the phone number %j, typed in region %s, is +447700900123", (typed, region) => {
  expect(spellAddress(typed, region)).toBe("+447700900123");
});

test.each([
  ["", "badEmail"],
  ["ana", "badEmail"],
  ["ana@example", "badEmail"],
  ["ana @example.com", "badEmail"],
  ["ana@example.com, ben@example.com", "badEmail"],
  ["ana@example.com\nBcc: ben@example.com", "badEmail"],
  [`${"a".repeat(250)}@example.com`, "badEmail"],
  ["12345", "badPhone"],
  ["07700 900123", "badPhone"],
  ["+44 7700 900123 456789", "badPhone"],
])("%j is refused as %s", (typed, reason) => expect(() => spellAddress(typed)).toThrow(reason));

test("an address keeps its spelling through any case and padding", () => {
  fc.assert(
    fc.property(fc.emailAddress(), fc.stringMatching(/^[ \t\n]*$/), (address, padding) => {
      fc.pre(address.length < 255);
      const spelled = spellAddress(address);
      expect(spellAddress(padding + spelled.toUpperCase() + padding)).toBe(spelled);
    })
  );
});
