import { mapKeys, mapValues, omit } from "es-toolkit";
import fc from "fast-check";
import { beforeAll, describe, expect, test, vi } from "vitest";
import which from "which";

import { LIMITS } from "@/domain/limits";
import { explain } from "@/libs/i18n";

import { aNote } from "../../support/library";
import { besideZip, unzipBytes, zipBytes } from "../../support/zips";
import { backupOf, checked, contentsOf, device, restoreOn } from "./support";

vi.mock("@noble/hashes/scrypt.js", () => import("../../fakes/quickScrypt"));

let bytes, files, contents, photo;

beforeAll(async () => {
  const notes = [aNote({ id: "a", title: "Café", text: "milk\neggs" }), aNote({ id: "b", locked: true })];
  const app = await device({ notes }, { a: "a photo's bytes", b: "a secret" });
  [bytes, contents] = [await backupOf(app), await contentsOf(app)];
  files = await unzipBytes(bytes);
  photo = Object.keys(files).find((path) => path.startsWith("media/"));
});

const inFolder = (folder) => mapKeys(files, (_, path) => `${folder}/${path}`);

async function expectToRestore(zip) {
  const fresh = await device();
  await restoreOn(fresh, zip, "replace");
  expect(await contentsOf(fresh)).toEqual(contents);
}

describe("a backup still restores after", () => {
  const resaved = (content, path) =>
    path.endsWith(".json") ? `\ufeff${JSON.stringify(JSON.parse(content), null, 2).replaceAll("\n", "\r\n")}` : content;

  test.each([
    [
      "Finder",
      () => ({
        "My backup/": "",
        ...inFolder("My backup"),
        "My backup/.DS_Store": "x",
        "__MACOSX/My backup/._corkbell.json": "x",
      }),
    ],
    [
      "Windows",
      () => mapKeys({ ...inFolder("Kopie/Sicherung ü"), "Kopie/desktop.ini": "x" }, (_, path) => path.replaceAll("/", "\\")),
    ],
    ["a text editor", () => ({ ...mapValues(files, resaved), "Read me.txt": "mine" })],
  ])("%s", async (_, make) => expectToRestore(await zipBytes(make())));

  test.runIf(["zip", "unzip"].every((tool) => which.sync(tool, { nothrow: true })))("unzip and zip -r", () =>
    expectToRestore(besideZip(bytes, "unzip -q a.zip -d copy && zip -qr b.zip copy && cat b.zip"))
  );
});

const messageFor = (zip) => checked(zip).then(() => "accepted", explain);
const withEntry = (path, content) => zipBytes({ ...files, [path]: content });
const edited = (path, from, to) => withEntry(path, String(files[path]).replace(from, to));

test.each([
  ["is not a zip", () => Buffer.from("Dear diary")],
  ["is not a zip", () => Buffer.alloc(0)],
  ["cut short", () => bytes.subarray(0, bytes.length / 2)],
  ["fails its checksum", () => Buffer.from(bytes.toString("latin1").replace("photo's", "phony's"), "latin1")],
  ["points outside", () => withEntry("../evil.txt", "x")],
  ["points outside", () => withEntry("media\\..\\..\\evil.txt", "x")],
  ["past the limit of 50 MB", () => withEntry("records/1.json", Buffer.alloc(LIMITS.zipRecordsEntryBytes + 1))],
  ["past the limit of 100 MB", () => withEntry(photo, Buffer.alloc(LIMITS.attachmentBytes + 1))],
  ["has no corkbell.json", () => zipBytes({ "holiday.jpg": "x" })],
  ["has no corkbell.json", () => zipBytes({})],
  ["more than one backup", () => zipBytes({ ...inFolder("Monday"), ...inFolder("Friday") })],
  ["“records/2.json” is missing", () => zipBytes(omit(files, ["records/2.json"]))],
  ["“locked/media/1.enc” is missing", () => zipBytes(omit(files, ["locked/media/1.enc"]))],
  ["is missing", () => zipBytes(omit(files, [photo]))],
  ["was changed", () => withEntry(photo, "shorter")],
  ["“corkbell.json” does not hold", () => withEntry("corkbell.json", "null")],
  ["“corkbell.json” does not hold", () => edited("corkbell.json", '"key":"', '"key":"../')],
  ["“records/1.json” does not hold", () => withEntry("records/1.json", "[{")],
  ["“records/2.json” does not hold", () => edited("records/2.json", '"title":"Café"', '"title":7')],
  ["“records/2.json” does not hold", () => edited("records/2.json", '"id":"a"', '"id":"another"')],
  ["“records/2.json” does not hold", () => edited("records/2.json", '"content":"0', '"content":"z')],
  [
    "“records/2.json” does not hold",
    () => edited("records/2.json", '"title"', `"deep":${"[".repeat(5000)}${"]".repeat(5000)},"title"`),
  ],
])("Not a valid backup: %s (%#)", async (reason, make) => {
  const message = await messageFor(await make());
  expect(message).toMatch(/^Not a valid backup\. /);
  expect(message).toContain(reason);
});

test("a backup from a newer release says so", async () => {
  const newerFormat = await withEntry("corkbell.json", '{"format":"corkbell-backup","version":2}');
  const newerType = await edited("records/1.json", '"type":"boards"', '"type":"holograms"');
  for (const zip of [newerFormat, newerType]) expect(await messageFor(zip)).toContain("made by a newer version");
});

test("with any byte changed, a backup is refused in words or restores exactly", () =>
  fc.assert(
    fc.asyncProperty(fc.noBias(fc.nat(1e6)), fc.integer({ min: 1, max: 255 }), async (at, flip) => {
      const damaged = Buffer.from(bytes);
      damaged[at % bytes.length] ^= flip;
      const message = await messageFor(damaged);
      if (message === "accepted") await expectToRestore(damaged);
      else expect(message).toMatch(/^Not a valid backup\. /);
    }),
    { numRuns: 150 }
  ));
