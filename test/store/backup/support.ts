import { shareAsync } from "expo-sharing";

import { RECORD_TYPES } from "@/domain/records";
import { keepVersions } from "@/libs/database/history";
import { fileFromBytes, readWhole } from "@/libs/files/file";
import { fileFromUri } from "@/libs/files/phoneFile";
import { backUp, checkBackup, restore } from "@/store/backup/actions";
import { selectLockPrompt } from "@/store/lock/slice";

import { testApp } from "../../support/app";
import { aBoard, anAttachment, saveRecords } from "../../support/library";

export const PASSPHRASE = "crème brûlée";

const quiet = () => {};

/** A device whose user goes through with every lock prompt, as `prompts` records. `files` are `{ noteId: content }`. */
export async function device(records = {}, files = {}, options = {}) {
  const app = await testApp({ records: records.notes ? { boards: [aBoard()], ...records } : records, ...options });
  for (const [noteId, content] of Object.entries(files)) await addFile(app, noteId, content);
  return answeringPrompts(app);
}

export function answeringPrompts(app) {
  const prompts = [];
  app.store.subscribe(() => {
    const prompt = selectLockPrompt(app.state());
    if (!prompt) return;
    prompts.push(prompt.kind);
    prompt.settle(app.agrees);
  });
  return Object.assign(app, { prompts, agrees: true });
}

export async function addFile(app, noteId, content, fields = {}) {
  const fileKey = await app.services.media.add(fileFromBytes(Buffer.from(content)));
  await saveRecords(app.library, { attachments: [anAttachment(noteId, { fileKey, bytes: content.length, ...fields })] });
  return fileKey;
}

export const keepVersionsOf = (app, ...noteIds) => app.library.write("upkeep", (tx) => keepVersions(tx, noteIds));

/** The bytes of the file that the user is handed. */
export async function backupOf(app, report = quiet) {
  await app.dispatch(backUp(PASSPHRASE, report));
  return Buffer.from(await readWhole(fileFromUri(shareAsync.mock.lastCall[0])));
}

export const checked = (bytes, report = quiet) => checkBackup(fileFromBytes(bytes), report);

export const restoreOn = async (app, bytes, mode, { passphrase = PASSPHRASE, report = quiet } = {}) =>
  app.dispatch(restore(await checked(bytes, report), { mode, passphrase }, report));

/** Every record by type, every card, and the content of every file in use. */
export const contentsOf = (app) =>
  app.read(async (reader) => {
    const contents = { files: {} };
    for (const type of RECORD_TYPES) contents[type] = await reader.all(type);
    for (const key of await reader.usedMediaKeys()) contents.files[key] = app.services.media.files.get(key)?.toString("base64");
    return { ...contents, faces: await reader.select("SELECT id, board_id, deleted_at FROM faces ORDER BY id") };
  });

export const liveTitles = async (app) =>
  (await app.read((reader) => reader.select("SELECT face ->> 'title' AS title FROM live_faces ORDER BY 1"))).map(
    ({ title }) => title
  );
