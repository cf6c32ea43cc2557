import { expect, onTestFinished } from "vitest";

import { bodyFromText, parseBody, plainText } from "@/domain/body/document";
import { readVersion, readVersionList } from "@/libs/database/versions";
import { fileFromBytes } from "@/libs/files/file";
import { startSync } from "@/libs/sync/engine";
import { commit } from "@/store/commit";
import { watchHistory } from "@/store/history/keep";
import { startSyncing, stopSyncing, syncNow } from "@/store/sync/link";
import { purgeTrashByServerClock } from "@/store/sync/purge";
import { selectSyncStatus, statusChanged } from "@/store/sync/slice";

import { memoryServer } from "../../fakes/memoryServer";
import { testApp } from "../app";
import { aBoard, aNote, anAttachment } from "../library";
import { overNetwork } from "./network";

/** Signs a `testApp` in to a `memoryServer`, and gives it a `network`. */
export async function connect(app, server, uid = "user") {
  const network = overNetwork(server.remote);
  const startEngine = async () =>
    startSync(
      { uid, library: app.library, media: app.services.media, remote: network.remote },
      {
        onStatus: (status) => app.dispatch(statusChanged(status)),
        onCaughtUp: (now) => app.dispatch(purgeTrashByServerClock(now)),
      }
    );
  onTestFinished(() => app.dispatch(stopSyncing()));
  await app.dispatch(startSyncing({ uid, startEngine }));
  return Object.assign(app, { network });
}

/** Puts the devices online, and syncs them in this order until nothing more can move. */
export async function syncAll(...apps) {
  for (const app of [...apps, ...apps, ...apps]) {
    app.network?.setOnline(true);
    await expect.poll(() => app.dispatch(syncNow())).toBe(true);
  }
}

/** Two devices in step, holding the board "home" with the note "n", and `records`. */
export async function twoDevices(records = {}) {
  const server = memoryServer();
  const a = await testApp({ records: { boards: [aBoard()], notes: [aNote({ id: "n", text: "v1" })], ...records } });
  const b = await testApp();
  for (const app of [a, b]) onTestFinished(app.dispatch(watchHistory));
  await syncAll(await connect(a, server), await connect(b, server));
  return { server, a, b };
}

export const change = (app, work) => app.dispatch(commit(work));

export const write = (app, text, id = "n") =>
  change(app, (tx) => tx.update("notes", [id], { body: JSON.stringify(bodyFromText(text)), updatedAt: tx.now }));

export async function attach(app, bytes, fields = {}) {
  const fileKey = await app.services.media.add(fileFromBytes(bytes));
  await change(app, (tx) => tx.save("attachments", [anAttachment("n", { fileKey, bytes: bytes.length, ...fields })]));
  return fileKey;
}

export const noteOn = (app, id = "n") => app.read((reader) => reader.get("notes", id));
export const allOn = (app, type) => app.read((reader) => reader.all(type));
export const wordsOf = (note) => note && plainText(parseBody(note.body));
export const textOn = async (app, id) => wordsOf(await noteOn(app, id));
export const statusOf = (app) => selectSyncStatus(app.state());

/** A note's versions, newest first, each as a bundle with its `id` and `text`. */
export const historyOn = (app, noteId = "n") =>
  app.read(async (reader) => {
    const versions = [];
    for (const { id } of await readVersionList(reader, noteId)) {
      const bundle = await readVersion(reader, id);
      versions.push({ ...bundle, id, text: wordsOf(bundle.note) });
    }
    return versions;
  });

export const textsInHistory = async (app, noteId) => (await historyOn(app, noteId)).map(({ text }) => text);
