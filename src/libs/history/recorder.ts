import { editedNotes } from "@/domain/history/edits";

import type { Library, Transaction } from "../database";
import { keepEdit, keepOtherCopies } from "../database/history";

const REST_MS = 2000;

export interface Recorder {
  /** Keeps the versions that are still waiting for their note to rest. */
  flush(): Promise<void>;
  stop(): void;
}

/** Keeps a version of each edited note once it has rested for two seconds. */
export function recordHistory(library: Library, onFailure: (error: unknown) => void): Recorder {
  const resting = new Map<string, ReturnType<typeof setTimeout>>();
  const write = (work: (tx: Transaction) => Promise<void>): Promise<unknown> => library.write("upkeep", work).catch(onFailure);

  function keep(noteId: string): Promise<unknown> {
    clearTimeout(resting.get(noteId));
    resting.delete(noteId);
    return write((tx) => keepEdit(tx, noteId));
  }

  function keepOnceRested(noteId: string): void {
    clearTimeout(resting.get(noteId));
    resting.set(noteId, setTimeout(keep, REST_MS, noteId));
  }

  const unsubscribe = library.subscribe(({ origin, changes, faces }) => {
    if (origin !== "user" && origin !== "undo") return;
    for (const [noteId, before] of editedNotes(changes)) {
      // History lacks the earlier state of a note that was imported or copied, or whose last edit ended in a crash.
      if (!resting.has(noteId)) void write((tx) => keepOtherCopies(tx, [[noteId, before]]));
      keepOnceRested(noteId);
    }
    const made = faces.size === 1 && changes.find(({ type, before, after }) => type === "notes" && !before && after);
    if (made) keepOnceRested(made.id);
  });

  return {
    flush: async () => void (await Promise.all([...resting.keys()].map(keep))),
    stop() {
      unsubscribe();
      resting.forEach((timer) => clearTimeout(timer));
    },
  };
}
