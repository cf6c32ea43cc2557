import fc from "fast-check";
import { beforeEach, expect, test, vi } from "vitest";

import { addressOf, fileFromBytes, handOverFile, pickFiles, readWhole } from "@/libs/files";
import { openFolder } from "@/libs/files/folder";
import { openFile } from "@/libs/files/openFile";
import { scaledPhoto } from "@/libs/photos/scale";
import { PHOTO_SIZES } from "@/libs/photos/size";

import { getDocumentAsync } from "../fakes/packages/expo-document-picker";
import { disk, File, phoneFile } from "../fakes/packages/expo-file-system";
import { startActivityAsync } from "../fakes/packages/expo-intent-launcher";
import { shareAsync } from "../fakes/packages/expo-sharing";
import { Platform } from "../fakes/packages/react-native";

const createTextFile = (text, name, mime) => fileFromBytes(Buffer.from(text), name, mime);
const readText = async (file) => Buffer.from(await readWhole(file)).toString();
const listTemporaryFiles = () => openFolder("cache", "temporary").list();

async function pickFile(uri) {
  getDocumentAsync.mockResolvedValueOnce({ assets: [{ uri, name: "bill.pdf" }] });
  return (await pickFiles())[0];
}

function registerContentUri(uri, content) {
  disk.contentPaths.set(uri, new File(phoneFile("bill.pdf", content)).path);
  return uri;
}

beforeEach(() => {
  Platform.OS = "android";
  disk.free = Infinity;
  vi.clearAllMocks();
});

test("a file of any name can be shared with another app", async () => {
  const expectShareable = async (name) => {
    await handOverFile(createTextFile("paid", name));
    expect(new File(shareAsync.mock.lastCall[0]).size).toBe(4);
  };
  await fc.assert(fc.asyncProperty(fc.oneof(fc.string(), fc.string({ unit: "binary" })), expectShareable));
  await expectShareable("half an emoji \ud83d");
  await expectShareable("bill [2] ^ {final}.pdf");
  expect(new File(shareAsync.mock.lastCall[0]).name).toBe("bill [2] ^ {final}.pdf");
});

test("a document picked on Android is not copied until its first read", async () => {
  const before = await listTemporaryFiles();
  const file = await pickFile(registerContentUri("content://drive/document/1", "the whole bill"));
  expect([file.size, await listTemporaryFiles()]).toEqual([14, before]);
  expect(Buffer.from(await file.read(4, 9)).toString()).toBe("whole");
});

test("a document that a content provider serves as a pipe is read completely", async () => {
  disk.pipes.add("content://cloud/document/2");
  expect(await readText(await pickFile(registerContentUri("content://cloud/document/2", "streamed")))).toBe("streamed");
});

test("ENOSPC while copying a picked document is reported as a full disk", async () => {
  const file = await pickFile(registerContentUri("content://drive/document/3", "large"));
  disk.free = 0;
  await expect(readWhole(file)).rejects.toMatchObject({ kind: "full" });
});

test("a document picked on iOS can be read after the system has emptied its inbox", async () => {
  Platform.OS = "ios";
  const uri = phoneFile("bill.pdf", "kept");
  const file = await pickFile(uri);
  await new Promise(setImmediate);
  new File(uri).delete();
  expect(await readText(file)).toBe("kept");
});

test("photos with the same name are scaled concurrently through separate temporary files", async () => {
  const before = await listTemporaryFiles();
  const pictures = ["picture 4x3 lake", "picture 4x3 hill"];
  const scaled = pictures.map((picture) =>
    scaledPhoto(createTextFile(picture, "image.png"), PHOTO_SIZES.thumbnail).then(readText)
  );
  expect(await Promise.all(scaled)).toEqual(pictures);
  expect(await listTemporaryFiles()).toEqual(before);
});

test("releasing a stored file's URI does not delete the file", async () => {
  const stored = await openFolder("document", "media").write("key", (write) => write(Buffer.from("photo")));
  const { uri, release } = await addressOf(stored);
  release();
  expect([uri, await readText(stored)]).toEqual([stored.source, "photo"]);
});

test("Android opens a document with a VIEW intent", async () => {
  const bill = createTextFile("%PDF", "bill.pdf", "application/pdf");
  await openFile(bill);
  expect(startActivityAsync.mock.lastCall[1]).toEqual({ data: "content://corkbell/bill.pdf", type: bill.mime, flags: 1 });
  expect(shareAsync).not.toHaveBeenCalled();
});

test("Android falls back to the share sheet when no activity can view a document", async () => {
  const bill = createTextFile("%PDF", "bill.pdf", "application/pdf");
  startActivityAsync.mockRejectedValueOnce(new Error("No Activity found to handle Intent"));
  await openFile(bill);
  expect(shareAsync).toHaveBeenCalledOnce();
});
