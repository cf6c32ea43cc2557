import { describe, expect, test, vi } from "vitest";

import { LIMITS } from "@/domain/limits";
import { explain } from "@/libs/i18n";
import { openAttachment, shareAttachment } from "@/store/attachments/actions";
import { attachFiles, attachmentsSettled } from "@/store/attachments/attach";
import { recoverCameraPhoto, setCameraNoteId } from "@/store/attachments/camera";
import { attachPicked, pickBackgroundPhoto } from "@/store/attachments/pick";
import { trashNotes } from "@/store/trash/actions";
import { travel } from "@/store/undo/travel";

import { getDocumentAsync } from "../../fakes/packages/expo-document-picker";
import { File, phoneFile } from "../../fakes/packages/expo-file-system";
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from "../../fakes/packages/expo-image-picker";
import { startActivityAsync } from "../../fakes/packages/expo-intent-launcher";
import { shareAsync } from "../../fakes/packages/expo-sharing";
import { Platform } from "../../fakes/packages/react-native";
import { testApp } from "../../support/app";
import { aBoard, anAttachment, aNote } from "../../support/library";
import { aFile, appWithNote, attachmentsOf, noticeOf } from "../../support/mediaApp";
import { PDF } from "../../support/mediaFiles";

const picked = (name, content) => ({ assets: [{ uri: phoneFile(name, content), name, fileName: name }] });

test("each file becomes the kind of attachment that it is, in order, as one undo step", async () => {
  const app = await appWithNote();
  await app.dispatch(
    attachFiles("note", [
      aFile("lake.JPG", "picture 4000x3000"),
      aFile("song.m4a", "sound 42", "application/octet-stream"),
      aFile("<b>bill</b>.pdf", PDF),
      aFile("scan.tiff", "a kind that this device cannot show"),
      aFile("no ending", "bytes"),
    ])
  );

  expect(await attachmentsOf(app)).toMatchObject([
    { kind: "photo", mime: "image/jpeg", ocrText: null, thumbnail: `data:image/jpeg;base64,${btoa("picture 400x300")}` },
    { kind: "voice", mime: "audio/mp4", durationSec: 42 },
    { kind: "document", mime: "application/pdf", name: "<b>bill</b>.pdf", bytes: PDF.length },
    { kind: "document", mime: "image/tiff" },
    { kind: "document", mime: "application/octet-stream" },
  ]);
  await app.dispatch(travel("library", "undo"));
  expect(await attachmentsOf(app)).toEqual([]);
});

describe("bad input leaves the note as it was", () => {
  test("a file over 100 MB is refused before any of it is read", async () => {
    const app = await appWithNote();
    const read = vi.fn();
    await app.dispatch(attachFiles("note", [{ name: "film.mov", mime: "", size: LIMITS.attachmentBytes + 1, read }]));
    expect(noticeOf(app)).toContain("“film.mov” is over 100 MB");
    expect(read).not.toHaveBeenCalled();
    expect(await attachmentsOf(app)).toEqual([]);
  });

  test.each([
    ["nothing.txt", "", "is empty"],
    ["cut.jpg", "half a pic", "is damaged"],
    ["noise.mp3", "static", "is damaged"],
    ["error.pdf", "<html>404</html>", "is damaged"],
  ])("%s", async (name, content, reason) => {
    const app = await appWithNote();
    await app.dispatch(attachFiles("note", [aFile(name, content)]));
    expect(noticeOf(app)).toContain(`“${name}” ${reason}`);
    expect(await attachmentsOf(app)).toEqual([]);
    expect(await app.services.media.keys()).toEqual([]);
    expect(app.state().undo.library.undo).toEqual([]);
  });

  test("a full disk is told once, however many files it stops", async () => {
    const app = await appWithNote();
    app.services.media.fillDisk();
    await app.dispatch(attachFiles("note", [aFile("a.txt", "a"), aFile("b.txt", "b")]));
    expect(noticeOf(app).match(/no room left/g)).toHaveLength(1);
    expect(await attachmentsOf(app)).toEqual([]);
  });

  test("a denied camera says where to allow it", async () => {
    const app = await appWithNote();
    requestCameraPermissionsAsync.mockResolvedValueOnce({ granted: false });
    expect(await app.dispatch(attachPicked("note", "camera")).catch(explain)).toContain("Allow it in the system settings");
    expect(await attachmentsOf(app)).toEqual([]);
  });
});

test("bad files do not hold up the good ones", async () => {
  const app = await appWithNote();
  await app.dispatch(attachFiles("note", [..."abcd"].map((name) => aFile(name, "")).concat(aFile("good.pdf", PDF))));
  expect(await attachmentsOf(app)).toMatchObject([{ name: "good.pdf" }]);
  expect(noticeOf(app)).toMatch(/“a” is empty.*“b” is empty.*2 more files could not be added/);
});

test("each picker adds what was picked, and nothing when it is cancelled", async () => {
  const app = await appWithNote();
  launchImageLibraryAsync.mockResolvedValueOnce(picked("lake.jpg", "picture 40x30"));
  launchCameraAsync.mockResolvedValueOnce(picked("shot.jpg", "picture 30x40"));
  getDocumentAsync.mockResolvedValueOnce(picked("bill 100%.pdf", PDF));
  for (const source of ["photos", "camera", "documents", "photos", "camera", "documents"])
    await app.dispatch(attachPicked("note", source));
  expect((await attachmentsOf(app)).map(({ name }) => name)).toEqual(["lake.jpg", "shot.jpg", "bill 100%.pdf"]);
});

test("a photo taken while Android destroyed the activity is attached at the next launch", async () => {
  const app = await testApp({ records: { boards: [aBoard()], notes: [aNote({ id: "receipt" })] } });
  const cameraOpened = new Promise((resolve) => launchCameraAsync.mockImplementationOnce(() => new Promise(() => resolve())));
  void app.dispatch(attachPicked("receipt", "camera"));
  await cameraOpened;

  getPendingResultAsync.mockResolvedValueOnce(picked("shot.jpg", "picture 30x40"));
  const relaunched = await app.restart();
  await relaunched.dispatch(recoverCameraPhoto());
  expect(await attachmentsOf(relaunched, "receipt")).toMatchObject([{ name: "shot.jpg" }]);
});

test("a photo that is recovered for a trashed note goes into a new note", async () => {
  const app = await appWithNote();
  await app.dispatch(setCameraNoteId("note"));
  await app.dispatch(trashNotes(["note"]));
  getPendingResultAsync.mockResolvedValueOnce(picked("shot.jpg", "picture 30x40"));
  await app.dispatch(recoverCameraPhoto());
  expect(await app.read((reader) => reader.onLiveNotes("attachments"))).toHaveLength(1);
});

test("a background photo is stored at the size of a screen", async () => {
  const app = await appWithNote();
  launchImageLibraryAsync.mockResolvedValueOnce(picked("lake.jpg", "picture 4000x3000"));
  const key = await app.dispatch(pickBackgroundPhoto());
  expect(String(app.services.media.files.get(key))).toBe("picture 2000x1500");
  expect(await app.dispatch(pickBackgroundPhoto())).toBeNull();
});

test("leaving a note waits for a file that is slow to copy", async () => {
  const app = await appWithNote();
  app.services.media.before = () => new Promise((resolve) => setTimeout(resolve, 20));
  void app.dispatch(attachFiles("note", [aFile("slow.pdf", PDF)]));
  await app.dispatch(attachmentsSettled("note"));
  expect(await attachmentsOf(app)).toHaveLength(1);
});

test("a phone hands on a copy under the attachment's own name", async () => {
  const app = await appWithNote();
  await app.dispatch(attachFiles("note", [aFile("Boiler bill", PDF, "application/pdf")]));
  const [attachment] = await attachmentsOf(app);

  await app.dispatch(shareAttachment(attachment));
  const shared = new File(shareAsync.mock.lastCall[0]);
  expect([shared.name, PDF.equals(await shared.bytes())]).toEqual(["Boiler bill.pdf", true]);

  Platform.OS = "android";
  await app.dispatch(openAttachment(attachment));
  expect(startActivityAsync.mock.lastCall[1]).toEqual({ data: shared.contentUri, type: "application/pdf", flags: 1 });
  expect(await app.dispatch(openAttachment(anAttachment("note"))).catch(explain)).toBe("“file.pdf” is not on this device.");
});
