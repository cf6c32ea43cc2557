import { createHash, randomBytes } from "node:crypto";
import { afterEach, expect, test, vi } from "vitest";

import { CHUNK_BYTES, fileFromBytes, readWhole } from "@/libs/files/file";
import { openFolder } from "@/libs/files/folder";

import { nodeMedia } from "../../../dev/nodeFiles";
import { disk } from "../../fakes/packages/expo-file-system";
import { randomId } from "../../support/library";

const BYTES = randomBytes(2.5 * CHUNK_BYTES);
const sha256 = (bytes) => createHash("sha256").update(bytes).digest();

function phoneMedia() {
  const folder = openFolder("document", randomId());
  return { folder, media: nodeMedia(folder) };
}

afterEach(() => void (disk.free = Infinity));

test("a file is stored under the hash of its pieces' hashes, and read back in ranges", async () => {
  const { media } = phoneMedia();
  const key = await media.add(fileFromBytes(BYTES));

  const pieces = [0, 1, 2].map((index) => sha256(BYTES.subarray(index * CHUNK_BYTES, (index + 1) * CHUNK_BYTES)));
  expect(key).toBe(sha256(Buffer.concat(pieces)).toString("hex"));
  const stored = await media.get(key);
  expect(BYTES.equals(await readWhole(stored))).toBe(true);
  expect(BYTES.subarray(-5).equals(await stored.read(stored.size - 5, stored.size + 99))).toBe(true);
});

test("a file that the store holds is not read again", async () => {
  const { media } = phoneMedia();
  const fill = vi.fn();
  await media.put(await media.add(fileFromBytes(BYTES)), fill);
  expect(fill).not.toHaveBeenCalled();
});

test("a disk that fills up midway says so and leaves nothing behind", async () => {
  const { media, folder } = phoneMedia();
  disk.free = CHUNK_BYTES;
  await expect(media.add(fileFromBytes(BYTES))).rejects.toMatchObject({ kind: "full" });
  expect(await folder.list()).toEqual([]);
});

test("a key cannot name a path", async () => {
  const { media } = phoneMedia();
  await expect(media.put("../library.db", fileFromBytes(BYTES))).rejects.toThrow();
  expect(await media.get("..")).toBeNull();
});

test("a sweep spares a file that is being written, and a later one removes what a crash left of it", async () => {
  const { media, folder } = phoneMedia();
  await new Promise((halfway) => media.put("slow", (write) => write(BYTES).then(() => new Promise(halfway))));
  expect(await media.get("slow")).toBeNull();

  await media.deleteAllBut(new Set());
  expect(await folder.list()).toHaveLength(1);
  await nodeMedia(folder).deleteAllBut(new Set(["slow"]));
  expect(await folder.list()).toEqual([]);
});
