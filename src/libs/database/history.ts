import { chunk } from "es-toolkit/array";

import { statesOf } from "@/domain/history/edits";
import { archiveOf, versionIdOf, type NoteState } from "@/domain/history/snapshot";
import { NOTE_PARTS } from "@/domain/notes/bundle";
import { stampDevice, type Entry, type NoteVersion, type RecordKey } from "@/domain/records";

import { selectJson } from "./sql";
import { BATCH, type Transaction } from "./transaction";
import { readVersionList } from "./versions";

/** The notes as they stand, but for the records in `instead`. */
async function readStates(tx: Transaction, noteIds: readonly string[], instead: readonly Entry[] = []): Promise<NoteState[]> {
  const parts = await selectJson<RecordKey>(
    tx,
    `SELECT json_object('type', type, 'id', id) AS json FROM records INDEXED BY records_by_parent
     WHERE parent_id IN (SELECT value FROM json_each(?)) AND type IN (SELECT value FROM json_each(?))`,
    JSON.stringify(noteIds),
    JSON.stringify(NOTE_PARTS)
  );
  return statesOf([...(await tx.entries([...noteIds.map((id): RecordKey => ({ type: "notes", id })), ...parts])), ...instead]);
}

async function keptAmong(tx: Transaction, ids: readonly string[]): Promise<Set<string>> {
  const source = `SELECT json_quote(id) AS json FROM records
    WHERE type = 'versions' AND id IN (SELECT value FROM json_each(?)) AND +parent_id IS NOT NULL`;
  return new Set(await selectJson<string>(tx, source, JSON.stringify(ids)));
}

async function saveNew(tx: Transaction, records: readonly NoteVersion[]): Promise<void> {
  if (records.length === 0) return;
  const ids = records.map(({ id }) => id);
  const kept = await keptAmong(tx, ids);
  const fresh = records.filter(({ id }) => !kept.has(id));
  await tx.save("versions", fresh);
}

/** Keeps states under the time and the device of their text. */
async function keepStates(tx: Transaction, states: readonly NoteState[], deviceId?: string): Promise<void> {
  const kept = await keptAmong(tx, states.map(versionIdOf));
  const records = states.flatMap((state) => {
    const version = { id: versionIdOf(state), createdAt: state.note.updatedAt, deviceId: deviceId ?? stampDevice(state.stamp) };
    return kept.has(version.id) ? [] : archiveOf(state, version);
  });
  await saveNew(tx, records);
}

/** Keeps notes that are about to be overwritten, each as a version, unless History has that state already. */
export async function keepVersions(tx: Transaction, noteIds: readonly string[]): Promise<void> {
  for (const ids of chunk(noteIds, BATCH)) await keepStates(tx, await readStates(tx, ids));
}

/** Keeps each note as it would be with other copies of some of its records. */
export async function keepOtherCopies(tx: Transaction, copies: readonly [noteId: string, instead: Entry[]][]): Promise<void> {
  for (const batch of chunk(copies, BATCH)) {
    const noteIds = batch.map(([noteId]) => noteId);
    const instead = batch.flatMap(([, entries]) => entries);
    await keepStates(tx, await readStates(tx, noteIds, instead));
  }
}

/** Puts a note that was just edited here at the top of its History, also when the edit led back to an earlier state. */
export async function keepEdit(tx: Transaction, noteId: string): Promise<void> {
  const [state] = await readStates(tx, [noteId]);
  if (!state) return;
  const [newest] = await readVersionList(tx, noteId, 1);
  const plainId = versionIdOf(state);
  if (newest?.id.startsWith(plainId)) return;

  // Versions with the same text are ordered by their time.
  const createdAt = newest?.id.includes(state.stamp) ? Math.max(tx.now, newest.createdAt + 1) : tx.now;
  const id = (await keptAmong(tx, [plainId])).size > 0 ? `${plainId}.${tx.newId()}` : plainId;
  await saveNew(tx, archiveOf(state, { id, createdAt, deviceId: tx.author.deviceId }));
}

/**
 * Keeps the copy that loses a conflict, and gives its note the badge that leads to it. The loser is the stored text,
 * unless another copy of the note or of one of its drawings is given.
 */
export async function keepLosingCopy(tx: Transaction, noteId: string, loser?: Entry): Promise<void> {
  const [state] = await readStates(tx, [noteId], loser && [loser]);
  if (!state) return;
  await keepStates(tx, [state], stampDevice(loser?.stamps.content ?? state.stamp));
  const [conflictVersionId] = await keptAmong(tx, [versionIdOf(state)]);
  if (conflictVersionId) await tx.update("notes", [noteId], { conflictVersionId });
}
