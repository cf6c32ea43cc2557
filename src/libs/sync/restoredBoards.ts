// A board's tombstone is pushed after its children's, so the server can accept the children's tombstones although a
// concurrent restore of the board wins. The device that restored the board then writes the children again.
import {
  isTrashed,
  keyOf,
  parentIdOf,
  stampDevice,
  type Entry,
  type RecordKey,
  type Stamp,
  type Stamps,
} from "@/domain/records";

import { selectJson, type Reader, type Transaction } from "../database";
import type { RecordDocument } from "./remote";

/** Maps each board that `deviceId` restored from the Trash to the stamp of that restore. */
async function readRestoreStamps(reader: Reader, deviceId: string): Promise<Map<string, Stamp>> {
  const boards = await selectJson<[string, Stamps]>(
    reader,
    `SELECT json_array(id, json(stamps)) AS json FROM records
     WHERE type = 'boards' AND data IS NOT NULL AND data ->> 'deletedAt' IS NULL`
  );
  const restoreStamps = new Map<string, Stamp>();
  for (const [boardId, { trash, ...otherStamps }] of boards) {
    if (!trash || stampDevice(trash) !== deviceId) continue;
    const isCreationStamp = Object.values(otherStamps).includes(trash);
    if (!isCreationStamp) restoreStamps.set(boardId, trash);
  }
  return restoreStamps;
}

/** Returns the parent notes of `keys` that are on a board that `deviceId` restored. */
export async function readParentNotesOnRestoredBoards(
  reader: Reader,
  keys: readonly RecordKey[],
  deviceId: string
): Promise<RecordKey[]> {
  const restoreStamps = await readRestoreStamps(reader, deviceId);
  if (restoreStamps.size === 0) return [];
  const parentIds = (await reader.entries(keys)).flatMap(({ type, value }) => parentIdOf(type, value) ?? []);
  const notes = await reader.getMany("notes", parentIds);
  return notes.filter(({ boardId }) => restoreStamps.has(boardId)).map(({ id }) => ({ type: "notes", id }));
}

/** Stamps and queues each local record whose tombstone in `documents` predates this device's restore of its board. */
export async function retainRestoredChildren(tx: Transaction, documents: readonly RecordDocument[]): Promise<void> {
  const tombstones = documents.filter(({ boardTrashStamp }) => boardTrashStamp !== undefined);
  if (tombstones.length === 0) return;
  const restoreStamps = await readRestoreStamps(tx, tx.author.deviceId);
  const trashStamps = new Map(tombstones.map((tombstone) => [keyOf(tombstone), tombstone.boardTrashStamp]));

  function predatesRestore(entry: Entry): boolean {
    const trashStamp = trashStamps.get(keyOf(entry));
    const restoreStamp = restoreStamps.get(parentIdOf(entry.type, entry.value) ?? "");
    return trashStamp !== undefined && restoreStamp !== undefined && trashStamp < restoreStamp;
  }
  const retained = (await tx.entries(tombstones)).filter((entry) => predatesRestore(entry) && !isTrashed(entry));
  await tx.apply(retained, { fresh: true });
}
