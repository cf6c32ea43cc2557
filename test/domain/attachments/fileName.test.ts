import fc from "fast-check";
import { expect, test } from "vitest";

import { safeFileName } from "@/domain/attachments/fileName";
import { isInert } from "@/domain/attachments/kinds";

test.each([
  ["Rechnung März.PDF", "Rechnung März.PDF"],
  ["../../library.db", "_.._library.db"],
  ["<img src=x>.png", "_img src=x_.png"],
  ["photo\u202egnp.exe", "photo_gnp.exe"],
  ["..", "file"],
  ["", "file"],
])("the file name %j is written as %j", (name, safe) => expect(safeFileName(name)).toBe(safe));

test("any name becomes one that a file system takes, with its ending kept", () => {
  fc.assert(
    fc.property(fc.string({ unit: "binary", maxLength: 400, size: "max" }), (stem) => {
      const name = safeFileName(`${stem}.pdf`);
      expect(name).toMatch(/^[^./\\][^/\\]*\.pdf$/);
      expect(Buffer.byteLength(name)).toBeLessThan(240);
    })
  );
});

test("nothing that can run a script counts as safe to open in a tab", () => {
  const types = [
    "text/html",
    "image/svg+xml",
    "application/xhtml+xml",
    "text/xml",
    "audio/a+xml",
    "text/plain,text/html",
    "",
    "application/pdf",
  ];
  expect(types.filter(isInert)).toEqual(["application/pdf"]);
});
