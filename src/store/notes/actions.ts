import type { BoardPoint } from "@/domain/canvas/geometry";
import { bareBundle } from "@/domain/notes/bundle";
import { faceOf } from "@/domain/notes/face";
import { newNote } from "@/domain/notes/newNote";
import { withTaskToggled } from "@/domain/notes/tasks";
import type { Note } from "@/domain/records";
import { Refusal } from "@/domain/refusal";
import type { Transaction } from "@/libs/database";

import { selectBoards, selectCurrentBoard } from "../boards/selectors";
import { commit } from "../commit";
import type { AppThunk, RootState } from "../root";
import { selectDefaultColor } from "../settings/settings";
import { roomOnBoard } from "./placement";

/** Saves a new note in the default colour, on a free spot of its board. */
export async function placeNewNote(
  tx: Transaction,
  state: RootState,
  fields: Pick<Note, "boardId"> & Partial<Note>,
  centre?: BoardPoint
): Promise<Note> {
  const unplaced = newNote({ id: tx.newId(), bgValue: selectDefaultColor(state), ...fields }, tx.now);
  const height = Math.max(unplaced.height, faceOf(bareBundle(unplaced)).height);
  const note = { ...unplaced, ...(await roomOnBoard(tx, state, fields.boardId, { width: unplaced.width, height }, centre)) };
  await tx.save("notes", [note]);
  return note;
}

/** Creates a note, on the current board unless `fields` names another. */
export const createNote =
  (fields: Partial<Note> = {}, centre?: BoardPoint): AppThunk<Promise<Note>> =>
  async (dispatch, getState) => {
    const boardId = fields.boardId ?? (selectCurrentBoard(getState()) ?? selectBoards(getState())[0])?.id;
    if (!boardId) throw new Refusal("canvas.noBoard");
    return dispatch(commit((tx) => placeNewNote(tx, getState(), { ...fields, boardId }, centre), { timeline: "library" }));
  };

/** Returns the note `noteId`, or a new note if that one is erased or in the Trash. */
export const getOrCreateLiveNote =
  (noteId: string): AppThunk<Promise<Note>> =>
  async (dispatch, _getState, { library }) => {
    const note = await library.read((reader) => reader.get("notes", noteId));
    return note?.deletedAt === null ? note : dispatch(createNote());
  };

export const setPinned = (ids: readonly string[], pinned: boolean): AppThunk =>
  commit((tx) => tx.update("notes", ids, { pinned }));

export const toggleTask = (noteId: string, index: number): AppThunk =>
  commit((tx) =>
    tx.update("notes", [noteId], (note) => {
      const body = note.locked ? note.body : withTaskToggled(note.body, index);
      return body === note.body ? {} : { body, updatedAt: tx.now };
    })
  );
