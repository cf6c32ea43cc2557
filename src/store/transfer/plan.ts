import { chunk, uniqBy } from "es-toolkit/array";

import type { Board, RecordType } from "@/domain/records";
import { idOf, type ImportedBoard, type ImportedNote } from "@/domain/transfer/imported";
import { stemOf, type Source } from "@/domain/transfer/sources";
import { BATCH, type Reader } from "@/libs/database";

/** What an import would add to the library as it is. */
export interface Plan {
  boards: ImportedBoard[];
  /** Notes that came in before, with the files that were missing then. */
  completed: ImportedNote[];
  /** How many of the notes are in the library already, or in its Trash. */
  known: number;
}

export const attachmentIdOf = (note: ImportedNote, file: Source): string => idOf(note.id, stemOf(file.path), file.size);

/** The board of each of these records that exists. One that was erased has null, and one never stored is left out. */
async function boardsOf(reader: Reader, type: RecordType, ids: readonly string[]): Promise<Map<string, string | null>> {
  const boards = new Map<string, string | null>();
  for (const batch of chunk(ids, BATCH)) {
    for (const { id, value } of await reader.entries(batch.map((one) => ({ type, id: one })))) {
      boards.set(id, value && "boardId" in value ? value.boardId : null);
    }
  }
  return boards;
}

/** What is new joins the board that an earlier import made, unless that is in the Trash. */
function destinationOf({ id, name }: ImportedBoard, boards: readonly Board[]): Pick<Board, "id" | "name"> {
  const earlier = boards.filter((board) => board.id.startsWith(id));
  let free = id;
  while (earlier.some((board) => board.id === free)) free += "b";
  const live = earlier.find(({ deletedAt }) => deletedAt === null);
  return { id: live?.id ?? free, name: live?.name ?? name };
}

export async function planImport(reader: Reader, found: readonly ImportedBoard[]): Promise<Plan> {
  const existing = await reader.all("boards");
  const plan: Plan = { boards: [], completed: [], known: 0 };
  const taken = new Set<string>();

  for (const board of found) {
    const destination = destinationOf(board, existing);
    const lying = new Map<string, string | null>();
    for (const type of ["notes", "frames", "connectors"] as const) {
      for (const entry of await boardsOf(
        reader,
        type,
        board[type].map(({ id }) => id)
      ))
        lying.set(...entry);
    }
    const isNew = ({ id }: { id: string }): boolean => !lying.get(id) && !taken.has(id) && Boolean(taken.add(id));
    const willBeHere = (id: string): boolean => (lying.get(id) ?? destination.id) === destination.id;

    const notes = board.notes.filter(isNew);
    const frames = board.frames.filter(isNew);
    const connectors = board.connectors.filter(({ fromId, toId }) => willBeHere(fromId) && willBeHere(toId)).filter(isNew);
    if (notes.length + frames.length + connectors.length > 0) plan.boards.push({ ...destination, notes, frames, connectors });

    const known = uniqBy(
      board.notes.filter(({ id }) => lying.get(id)),
      ({ id }) => id
    );
    const held = await boardsOf(
      reader,
      "attachments",
      known.flatMap((note) => note.files.map((file) => attachmentIdOf(note, file)))
    );
    for (const note of known) {
      const files = note.files.filter((file) => !held.has(attachmentIdOf(note, file)));
      if (files.length > 0) plan.completed.push({ ...note, files });
    }
    plan.known += known.length;
  }
  return plan;
}

/** Each file that the plan brings in, by the id of its attachment. */
export const filesOf = ({ boards, completed }: Plan): Map<string, Source> =>
  new Map(
    [...boards.flatMap(({ notes }) => notes), ...completed].flatMap((note) =>
      note.files.map((file) => [attachmentIdOf(note, file), file] as const)
    )
  );
