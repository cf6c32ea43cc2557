import { randomBytes } from "node:crypto";

import fc from "fast-check";
import { describe, expect, test, vi } from "vitest";
import which from "which";

import { CHUNK_BYTES, fileFromBytes } from "@/libs/files/file";
import { openZip, zipOf } from "@/libs/zip";
import { FileRanges } from "@/libs/zip/FileRanges";
import { inPieces } from "@/libs/zip/pieces";

import { besideZip, zipBytes } from "../support/zips";

async function written(addAll) {
  const pieces = [];
  await zipOf(addAll)(async (bytes) => void pieces.push(Buffer.from(bytes)));
  return Buffer.concat(pieces);
}

async function contents(bytes, limit = Infinity) {
  const files = {};
  for (const entry of await openZip(fileFromBytes(bytes))) files[entry.path] = Buffer.from(await entry.bytes(limit));
  return files;
}

const large = randomBytes(2 * CHUNK_BYTES + 5);
const everyKind = async (add) => {
  await add("notes/Café.txt", "crème brûlée");
  await add("empty.txt", "");
  await add("file.bin", fileFromBytes(large));
  await add("filled.bin", (write) => write(new Uint8Array(large)));
};

describe("writing", () => {
  test("text, files and streams read back as they were", async () => {
    const files = await contents(await written(everyKind));
    expect(String(files["notes/Café.txt"])).toBe("crème brûlée");
    expect(files["empty.txt"]).toHaveLength(0);
    expect([files["file.bin"].equals(large), files["filled.bin"].equals(large)]).toEqual([true, true]);
  });

  test.runIf(which.sync("unzip", { nothrow: true }))("unzip -t accepts it", async () => {
    expect(String(besideZip(await written(everyKind), "unzip -t a.zip"))).toContain("No errors detected");
  });

  test("a failure to read or to write passes through", async () => {
    const failure = new Error("stop");
    const fail = () => Promise.reject(failure);
    await expect(written((add) => add("a", fail))).rejects.toBe(failure);
    await expect(written((add) => add("a", { ...fileFromBytes(large), read: fail }))).rejects.toBe(failure);
    await expect(zipOf(everyKind)(fail)).rejects.toBe(failure);
    await expect(zipOf((add) => add("a", (write) => write(new Uint8Array(large))))(fail)).rejects.toBe(failure);
    const [entry] = await openZip(fileFromBytes(await zipBytes({ a: "text" })));
    await expect(entry.stream(Infinity, fail)).rejects.toBe(failure);
  });

  test("pieces have one size, whatever sizes were written", () =>
    fc.assert(
      fc.asyncProperty(fc.array(fc.uint8Array({ maxLength: 30 })), fc.integer({ min: 1, max: 9 }), async (writes, size) => {
        const pieces = [];
        const fill = async (write) => {
          for (const bytes of writes) await write(bytes);
        };
        await inPieces(size, fill, async (piece) => void pieces.push(Buffer.from(piece)));
        expect(Buffer.concat(pieces)).toEqual(Buffer.concat(writes));
        expect(pieces.slice(0, -1).every((piece) => piece.length === size)).toBe(true);
      })
    ));
});

describe("reading", () => {
  test("leaves out folders and what Finder and Windows add, and tidies paths", async () => {
    const names = [
      "a/",
      "a\\b.txt",
      "./c.txt",
      "Cafe\u0301.txt",
      "__MACOSX/a/._b.txt",
      "a/.DS_Store",
      "a\\Thumbs.db",
      "a\\d\\",
    ];
    const files = await contents(await zipBytes(Object.fromEntries(names.map((name) => [name, ""]))));
    expect(Object.keys(files)).toEqual(["a/b.txt", "c.txt", "Café.txt"]);
  });

  const stored = () => zipBytes({ "a.txt": "some words" }, { level: 0 });
  async function bomb() {
    const bytes = await zipBytes({ "a.txt": Buffer.alloc(20_000_000) }, { zip64: false });
    bytes.writeUInt32LE(10, bytes.lastIndexOf("PK\x01\x02") + 24);
    return bytes;
  }

  test.each([
    ["notZip", async () => Buffer.from("just text")],
    ["notZip", async () => Buffer.alloc(0)],
    ["cutShort", async () => (await stored()).subarray(0, 60)],
    ["damaged", async () => Buffer.from((await stored()).toString("latin1").replace("words", "wordz"), "latin1")],
    ["outside", () => zipBytes({ "../a.txt": "" })],
    ["outside", () => zipBytes({ "a\\..\\..\\b.txt": "" })],
    ["outside", () => zipBytes({ "/a.txt": "" })],
    ["outside", () => zipBytes({ "C:\\a.txt": "" })],
    ["tooLarge", () => zipBytes({ "a.txt": Buffer.alloc(1001) })],
    ["expands", bomb],
    ["password", () => zipBytes({ "a.txt": "text" }, { password: "secret" })],
  ])("refuses with %s (%#)", async (reason, make) => {
    await expect(contents(await make(), 1000)).rejects.toMatchObject({ reason });
  });
});

test("many small entries are read with few file reads", async () => {
  const texts = Array.from({ length: 200 }, (_, index) => `note ${index}`);
  const file = fileFromBytes(await zipBytes(Object.fromEntries(texts.map((text) => [`${text}.txt`, text]))));
  const read = vi.spyOn(file, "read");
  const entries = await openZip(file);
  const actual = await Promise.all(entries.map(async (entry) => String(Buffer.from(await entry.bytes(Infinity)))));
  expect(actual).toEqual(texts);
  expect(read.mock.calls.length).toBeLessThan(5);
});

test("a cached range equals the same range of the file", async () => {
  const reader = new FileRanges(fileFromBytes(large));
  await fc.assert(
    fc.asyncProperty(fc.nat(large.length), fc.nat(200_000), async (start, length) => {
      expect(large.subarray(start, start + length).equals(await reader.readUint8Array(start, length))).toBe(true);
    })
  );
});
