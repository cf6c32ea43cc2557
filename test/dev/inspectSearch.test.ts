import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { afterAll, expect, test } from "vitest";

import { inspect } from "../../dev/inspect/kinds/search";

const folder = mkdtempSync(path.join(tmpdir(), "corkbell-"));
afterAll(() => rmSync(folder, { recursive: true }));

function inspectText(text) {
  const file = path.join(folder, "search.json");
  writeFileSync(file, text);
  return inspect(file);
}

test("inspect search gives the titles found, best first", async () => {
  const notes = [
    { title: "By text", text: "to Łódź", board: "Home", tags: [] },
    { title: "By board", text: "", board: "ŁÓDŹ", tags: [] },
    { title: "By tag", tags: ["łódź"] },
    { title: "Elsewhere", text: "Kraków", board: "Home", tags: [] },
    { title: "Łódź", text: "", board: "Home", tags: [] },
  ];
  const found = await inspectText(`\ufeff${JSON.stringify({ query: "lodz", notes })}`);
  expect(found).toEqual(["Łódź", "By text", "By board", "By tag"]);
});

test.each(["", "{", "[]", '{"query":1,"notes":[]}'])("inspect search refuses %j", async (text) => {
  await expect(inspectText(text)).rejects.toThrow("does not hold a query");
});
