import { createDecipheriv, scryptSync } from "node:crypto";

import { expect, test } from "vitest";

import { backUp } from "@/store/backup/actions";
import { selectPasscodeHash } from "@/store/lock/passcode";

import { aConnector } from "../../support/canvas";
import { aDrawing, aShape } from "../../support/drawings";
import { aNote } from "../../support/library";
import { aPlace } from "../../support/places";
import { change, noteOn, textOn } from "../../support/sync/devices";
import { unzipBytes, zipBytes } from "../../support/zips";
import { addFile, backupOf, contentsOf, device, keepVersionsOf, liveTitles, PASSPHRASE, restoreOn } from "./support";

const MARKER = "zanzibar";

async function withSecret() {
  const link = {
    id: "link",
    noteId: "safe",
    url: `https://${MARKER}.test/`,
    createdAt: 1,
    title: null,
    imageKey: null,
    siteName: null,
  };
  const app = await device({
    settings: [{ id: "passcodeHash", value: `hash of ${MARKER}` }],
    notes: [
      aNote({ id: "n", title: "Shopping", text: "milk" }),
      aNote({ id: "safe", title: "Safe", text: MARKER, locked: true }),
    ],
    tags: [{ id: "tag", name: MARKER }],
    noteTags: [{ id: "safe_tag", noteId: "safe", tagId: "tag" }],
    drawings: [aDrawing("safe", [aShape([[1, 2]], { label: MARKER })])],
    locationReminders: [aPlace("safe", { name: MARKER })],
    linkCards: [link],
    connectors: [aConnector("n", "safe")],
  });
  const fileKey = await addFile(app, "safe", `photo of ${MARKER}`, {
    name: `${MARKER}.jpg`,
    ocrText: `${MARKER} `.repeat(300),
  });
  await keepVersionsOf(app, "safe");
  return Object.assign(app, { fileKey });
}

test("nothing of a locked note, and no passcode, can be read in the file", async () => {
  const app = await withSecret();
  const bytes = await backupOf(app);
  const everything = [bytes, ...Object.values(await unzipBytes(bytes))].join();
  expect(everything).toContain("milk");
  for (const secret of [MARKER, app.fileKey, "passcodeHash", PASSPHRASE]) expect(everything).not.toContain(secret);
});

test("the documented steps decrypt a locked entry", async () => {
  const files = await unzipBytes(await backupOf(await withSecret()));
  const key = scryptSync(PASSPHRASE, JSON.parse(files["corkbell.json"]).locked.salt, 32, { N: 16384, r: 8, p: 1 });
  const piece = files["locked/media/1.enc"];
  const cipher = createDecipheriv("aes-256-gcm", key, piece.subarray(0, 12));
  cipher.setAAD(Buffer.from("locked/media/1.enc 0 last")).setAuthTag(piece.subarray(-16));
  expect(`${cipher.update(piece.subarray(12, -16))}${cipher.final()}`).toBe(`photo of ${MARKER}`);
});

test("backing up needs a passphrase and the Lock Gate", async () => {
  const app = await withSecret();
  await expect(app.dispatch(backUp("short", () => {}))).rejects.toThrow("backup.passphrase.needed");
  app.agrees = false;
  expect([await app.dispatch(backUp(PASSPHRASE, () => {})), app.prompts]).toEqual([undefined, ["gate"]]);
});

test("a note that is locked just as the backup starts is not written in the clear", async () => {
  const app = await device({ notes: [aNote({ id: "n" })] });
  const lock = () => void app.library.write("sync", (tx) => tx.update("notes", ["n"], { locked: true }));
  await expect(backupOf(app, lock)).rejects.toThrow("backup.passphrase.needed");
});

test("a new device asks for a passcode, and takes the passphrase however its accents are spelled", async () => {
  const [bytes, fresh] = [await backupOf(await withSecret()), await device()];
  fresh.agrees = false;
  expect([await restoreOn(fresh, bytes, "merge"), await liveTitles(fresh)]).toEqual([false, []]);
  fresh.agrees = true;
  await restoreOn(fresh, bytes, "merge", { passphrase: PASSPHRASE.normalize("NFD") });
  expect([await textOn(fresh, "safe"), (await noteOn(fresh, "safe")).locked]).toEqual([MARKER, true]);
  expect(fresh.prompts).toEqual(["setup", "setup"]);
});

test("a wrong passphrase changes nothing, and without one the rest comes back", async () => {
  const [bytes, fresh] = [await backupOf(await withSecret()), await device()];
  await expect(restoreOn(fresh, bytes, "merge", { passphrase: "creme brulee" })).rejects.toThrow("backup.passphrase.wrong");
  expect(await liveTitles(fresh)).toEqual([]);
  await restoreOn(fresh, bytes, "merge", { passphrase: null });
  expect(await contentsOf(fresh)).toMatchObject({ notes: [{ id: "n" }], connectors: [], tags: [], versions: [] });
  expect([fresh.prompts, fresh.services.media.files.size]).toEqual([[], 0]);
});

test("replace without the passphrase leaves the locked notes here as they are", async () => {
  const app = await withSecret();
  const contents = await contentsOf(app);
  await restoreOn(app, await backupOf(app), "replace", { passphrase: null });
  expect(await contentsOf(app)).toEqual(contents);
});

test("encrypted entries that were swapped are refused", async () => {
  const files = await unzipBytes(await backupOf(await withSecret()));
  const swapped = await zipBytes({ ...files, "locked/records/1.enc": files["locked/records/2.enc"] });
  await expect(restoreOn(await device(), swapped, "merge")).rejects.toMatchObject({
    reason: expect.stringContaining("was changed"),
  });
});

test.each(["merge", "replace"])("%s neither lifts a lock nor sets a passcode", async (mode) => {
  const app = await device({ notes: [aNote({ id: "n" })], settings: [{ id: "passcodeHash", value: "mine" }] });
  const files = await unzipBytes(await backupOf(app));
  await change(app, (tx) => tx.update("notes", ["n"], { locked: true }));
  const [note] = JSON.parse(files["records/2.json"]);
  const late = "y000000000-other";
  files["records/2.json"] = JSON.stringify([
    { ...note, stamps: { ...note.stamps, lock: late } },
    { type: "settings", id: "passcodeHash", stamps: { content: late }, value: { id: "passcodeHash", value: "theirs" } },
  ]);
  await restoreOn(app, await zipBytes(files), mode);
  expect([(await noteOn(app)).locked, selectPasscodeHash(app.state())]).toEqual([true, "mine"]);
});
