import type { NoteBundle } from "@/domain/notes/bundle";
import { fold } from "@/domain/search/fold";
import { passagesOf } from "@/domain/search/passages";

import { runOver } from "./rows";
import type { Transaction } from "./transaction";

function rowOf(bundle: NoteBundle): unknown[] {
  const { id, boardId, deletedAt, pinned, locked, updatedAt, title } = bundle.note;
  const passages = passagesOf(bundle).map(({ text }) => text);
  return [id, boardId, deletedAt !== null, pinned, locked, updatedAt, fold(title), fold(passages.join("\n"))];
}

export function writeSearchText(tx: Transaction, bundles: readonly NoteBundle[]): Promise<void> {
  return runOver(
    tx,
    `INSERT OR REPLACE INTO search_text (id, board_id, trashed, pinned, locked, updated_at, title, passages)
     SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4, value ->> 5, value ->> 6, value ->> 7
     FROM json_each(?)`,
    bundles.map(rowOf)
  );
}
