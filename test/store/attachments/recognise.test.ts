import { beforeEach, expect, onTestFinished, test, vi } from "vitest";

import { fileFromBytes } from "@/libs/files/file";
import { attachFiles } from "@/store/attachments/attach";
import { recognisePhotos } from "@/store/attachments/recognise";
import { watchAttachments } from "@/store/attachments/watch";
import { travel } from "@/store/undo/travel";

import { extractTextFromImage } from "../../fakes/packages/expo-text-extractor";
import { anAttachment, saveRecords } from "../../support/library";
import { aFile, appWithNote, attachmentsOf } from "../../support/mediaApp";

const aPhoto = (words) => aFile("my photo.jpg", `picture 4000x3000 ${words}`.trim());
const textsOf = async (app) => (await attachmentsOf(app)).map(({ ocrText }) => ocrText);
const textsBecome = (app, texts) => vi.waitFor(async () => expect(await textsOf(app)).toEqual(texts), { timeout: 30_000 });

beforeEach(() => void extractTextFromImage.mockClear());

test("photos left unread are read after a restart, and new ones as they are added", async () => {
  const before = await appWithNote();
  await before.dispatch(attachFiles("note", [aPhoto("Invoice")]));

  const app = await before.restart();
  onTestFinished(app.dispatch(watchAttachments));
  await textsBecome(app, ["Invoice"]);
  await app.dispatch(attachFiles("note", [aPhoto("Receipt")]));
  await textsBecome(app, ["Invoice", "Receipt"]);
});

test("a picture is read once, for all its copies, even if it has no text", async () => {
  const app = await appWithNote();
  await app.dispatch(attachFiles("note", [aPhoto(""), aPhoto("")]));
  await app.dispatch(recognisePhotos());
  await app.dispatch(recognisePhotos());
  expect(await textsOf(app)).toEqual(["", ""]);
  expect(extractTextFromImage).toHaveBeenCalledOnce();
});

test("reading is no undo step, and a photo that is undone and redone keeps its text", async () => {
  const app = await appWithNote();
  await app.dispatch(attachFiles("note", [aPhoto("Invoice")]));
  await app.dispatch(recognisePhotos());
  await app.dispatch(travel("library", "undo"));
  expect(await textsOf(app)).toEqual([]);
  await app.dispatch(travel("library", "redo"));
  expect(await textsOf(app)).toEqual(["Invoice"]);
});

test("a photo removed while it is being read does not come back", async () => {
  const app = await appWithNote();
  await app.dispatch(attachFiles("note", [aPhoto("Invoice")]));
  extractTextFromImage.mockImplementationOnce(() => app.dispatch(travel("library", "undo")).then(() => ["Invoice"]));
  await app.dispatch(recognisePhotos());
  expect(await textsOf(app)).toEqual([]);
});

test("a photo that the engine fails on stays unread, and goes last the next time", async () => {
  const app = await appWithNote();
  const setbacks = new Map();
  await app.dispatch(attachFiles("note", [aPhoto("older"), aPhoto("newer")]));
  extractTextFromImage.mockRejectedValueOnce(new Error("Waiting for the text module to be downloaded"));
  await expect(app.dispatch(recognisePhotos(setbacks))).rejects.toThrow();
  expect(await textsOf(app)).toEqual([null, null]);

  await app.dispatch(recognisePhotos(setbacks));
  expect(await textsOf(app)).toEqual(["older", "newer"]);
  expect(extractTextFromImage).toHaveLastResolvedWith(["newer"]);
});

test("a photo whose file is on another device waits for the file", async () => {
  const app = await appWithNote();
  await saveRecords(app.library, { attachments: [anAttachment("note", { kind: "photo", fileKey: "later" })] });
  await app.dispatch(recognisePhotos());
  expect(await textsOf(app)).toEqual([null]);

  await app.services.media.put("later", fileFromBytes(Buffer.from("picture 9x9 Invoice")));
  await app.dispatch(recognisePhotos());
  expect(await textsOf(app)).toEqual(["Invoice"]);
});
