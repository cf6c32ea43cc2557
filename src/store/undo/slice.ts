import { createSlice, type Draft, type PayloadAction } from "@reduxjs/toolkit";

import { LIMITS } from "@/domain/limits";
import { isTrashed, type Change } from "@/domain/records";

import { committed } from "../committed";

/** The editor has a timeline for the note that is open. Everything outside it shares the other. */
export type TimelineName = "editor" | "library";
export type Direction = "undo" | "redo";

export interface Step {
  id: string;
  /** Null for typing, which the editor's own history takes back. */
  changes: readonly Change[] | null;
}

type Timeline = Record<Direction, Step[]>;

interface UndoState extends Record<TimelineName, Timeline> {
  /** Where new steps go. */
  active: TimelineName;
  /** The steps that precede a permanent deletion. A note that one of them created can be the only copy of its text. */
  stepIdsBeforeDeletion: string[];
}

const initialState: UndoState = {
  active: "library",
  editor: { undo: [], redo: [] },
  library: { undo: [], redo: [] },
  stepIdsBeforeDeletion: [],
};

function push(steps: Draft<Step>[], step: Step): void {
  steps.push(Object.freeze(step) as Draft<Step>);
  if (steps.length > LIMITS.undoSteps) steps.shift();
}

const erasesTrashedRecord = ({ before, after }: Change): boolean => after === null && isTrashed({ value: before });
const erasesNote = ({ type, before, after }: Change): boolean => type === "notes" && before !== null && after === null;

export const undoSlice = createSlice({
  name: "undo",
  initialState,
  reducers: {
    /** The editor opened or closed. Its timeline starts empty each time. */
    timelineEntered(state, { payload }: PayloadAction<TimelineName>) {
      state.active = payload;
      state.editor = { undo: [], redo: [] };
    },
    stepRecorded(state, { payload }: PayloadAction<{ timeline: TimelineName; step: Step }>) {
      push(state[payload.timeline].undo, payload.step);
      state[payload.timeline].redo = [];
    },
    /** A step was undone or redone. `reverse` is the step that takes that back, if anything changed. */
    stepTaken(state, { payload }: PayloadAction<{ timeline: TimelineName; direction: Direction; id: string; reverse?: Step }>) {
      const timeline = state[payload.timeline];
      timeline[payload.direction] = timeline[payload.direction].filter(({ id }) => id !== payload.id);
      if (payload.reverse) push(timeline[payload.direction === "undo" ? "redo" : "undo"], payload.reverse);
    },
  },
  extraReducers: (builder) =>
    builder.addCase(committed, (state, { payload }) => {
      // Sync can deliver a tombstone without the move to the Trash that preceded it.
      const deletesForever = payload.origin === "sync" ? erasesNote : erasesTrashedRecord;
      if (payload.changes.some(deletesForever)) state.stepIdsBeforeDeletion = state.library.undo.map(({ id }) => id);
    }),
  selectors: {
    selectNextStep: (state, timeline: TimelineName, direction: Direction): Step | undefined =>
      state[timeline][direction].at(-1),
  },
});

export const { timelineEntered, stepRecorded, stepTaken } = undoSlice.actions;
export const { selectNextStep } = undoSlice.selectors;
