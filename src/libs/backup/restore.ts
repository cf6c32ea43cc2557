import { difference } from "es-toolkit/array";
import { sumBy } from "es-toolkit/math";

import type { RestoreMode } from "@/domain/backup/choices";
import type { Saved } from "@/domain/backup/format";
import { differInHistory, noteIdOf, restoredEntry, withoutPlaceInFile, type Restoring } from "@/domain/backup/restore";
import { changesOf, declarationOf, keyOf, RECORD_TYPES, type Entry, type RecordKey } from "@/domain/records";

import type { Transaction } from "../database";
import { eachPage } from "../database/backup";
import { keepOtherCopies, keepVersions } from "../database/history";
import { rehomeNotes } from "../database/recover";
import type { Fill } from "../files/file";
import { overlapped } from "./overlapped";
import { begin, type Report } from "../async/progress";
import type { Backup, Section } from "./types";
import type { Source } from "./write";

export interface RestorePlan {
  backup: Backup;
  /** Without it, the backup's locked notes are left out, and stay as they are here. */
  unlocked?: Section;
  mode: RestoreMode;
}

type CopiesByNote = Map<string, Entry[]>;

function addCopy(copies: CopiesByNote, noteId: string, entry: Entry): void {
  if (!copies.get(noteId)?.push(entry)) copies.set(noteId, [entry]);
}

/** Stores a page of the file's records, and adds those that lost to a newer copy here to `beaten`. */
async function restorePage(tx: Transaction, page: Saved[], restoring: Restoring, beaten: CopiesByNote): Promise<void> {
  const storedByKey = new Map((await tx.entries(page)).map((entry) => [keyOf(entry), entry]));
  const entries = page.flatMap((saved) => {
    const stored = storedByKey.get(keyOf(saved));
    const entry = restoredEntry(saved, stored, restoring);
    const noteId = noteIdOf(saved.type, saved.value);
    const winner = stored?.value && (entry ?? stored).value;
    if (noteId && winner && differInHistory(saved.type, saved.value, winner)) addCopy(beaten, noteId, saved);
    return entry ?? [];
  });
  await tx.put(entries, { queue: true });
}

/** Replace has written every record of the file, so the file lacks those that the transaction has not touched. */
async function clearAwayTheRest(tx: Transaction, sparedNoteIds: readonly string[]): Promise<void> {
  const setAside = new Set(sparedNoteIds);
  const isLacking = (key: RecordKey): boolean => !tx.changes.has(keyOf(key));
  const clearAway = (page: Saved[]): Promise<void> =>
    tx.apply(page.flatMap((entry) => withoutPlaceInFile(entry, setAside, tx.now) ?? []));
  for (const type of RECORD_TYPES) if (!declarationOf(type).archive) await eachPage(tx, type, isLacking, clearAway);
}

/** Puts each note that the transaction overwrote into its History, as it was and as it is now. */
async function keepOverwritten(tx: Transaction): Promise<void> {
  const earlier: CopiesByNote = new Map();
  const overwritten = new Set<string>();
  for (const { type, id, before, after, stampsBefore } of tx.changes.values()) {
    const noteId = noteIdOf(type, before ?? after);
    if (!noteId) continue;
    addCopy(earlier, noteId, { type, id, value: before, stamps: stampsBefore } as Entry);
    if (before && (!after || differInHistory(type, before, after))) overwritten.add(noteId);
  }
  const copies = [...earlier].filter(([noteId]) => overwritten.has(noteId));
  await keepOtherCopies(tx, copies);
  await keepVersions(tx, [...overwritten]);
}

async function restoreRecords(tx: Transaction, { backup, unlocked, mode }: RestorePlan, report: Report): Promise<void> {
  const pages = [...backup.open.pages, ...(unlocked?.pages ?? [])];
  const advance = begin(report, "notes", pages.length);
  const restoring = { mode, author: tx.author, restoreId: tx.newId() };
  const beaten: CopiesByNote = new Map();
  for (const readPage of pages) {
    await restorePage(tx, await readPage(), restoring, beaten);
    advance(1);
  }
  report({ step: "finishing" });

  if (mode === "replace") await clearAwayTheRest(tx, unlocked ? [] : (backup.locked?.noteIds ?? []));
  await keepOverwritten(tx);
  await keepOtherCopies(tx, [...beaten]);
  // A backup that was made in the middle of a sync can hold a note without its board.
  const boardIds = new Set((await tx.all("boards")).map(({ id }) => id));
  const homeless = changesOf("notes", [...tx.changes.values()]).flatMap(({ after }) =>
    after && !boardIds.has(after.boardId) ? after.id : []
  );
  await rehomeNotes(tx, homeless);
}

/**
 * All or nothing: the files go in first, where nothing shows them, and then every record in one transaction. If the
 * app is killed in between, the next launch sweeps the files away.
 */
export async function restoreBackup({ library, media }: Source, plan: RestorePlan, report: Report): Promise<void> {
  const files = [...plan.backup.open.media, ...(plan.unlocked?.media ?? [])];
  const total = sumBy(files, ({ bytes }) => bytes);
  const advance = begin(report, "files", total);
  const added = new Set<string>();
  try {
    await overlapped(files, async ({ key, bytes, content }) => {
      const copy: Fill = (write) => {
        added.add(key);
        return content((piece) => write(piece).then(() => advance(piece.length)));
      };
      await media.put(key, copy);
      if (!added.has(key)) advance(bytes);
    });
    await library.write("restore", (tx) => restoreRecords(tx, plan, report));
  } catch (error) {
    // The room is given back at once, as its lack may be why this failed.
    await library
      .read((reader) => reader.usedMediaKeys())
      .then((used) => overlapped(difference([...added], used), media.delete))
      .catch(console.warn);
    throw error;
  }
}
