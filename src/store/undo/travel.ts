import { uniqBy } from "es-toolkit/array";

import { changesOf, keyOf, type Change } from "@/domain/records";
import { needsOf, revert, type RevertOptions } from "@/domain/records/revert";
import type { Transaction } from "@/libs/database";
import { t } from "@/libs/i18n";

import { noticeShown } from "../feedback/slice";
import { passLockGateFor } from "../lock/gate";
import type { AppThunk } from "../root";
import { selectNextStep, stepTaken, type Direction, type Step, type TimelineName } from "./slice";

/** Takes changes back, and says whether any of their records still existed. */
async function takeBack(tx: Transaction, changes: readonly Change[], options: RevertOptions): Promise<boolean> {
  const dependents = await tx.dependents(changes.filter(({ before }) => !before).map(({ id }) => id));
  const stored = await tx.entries(uniqBy([...changes, ...dependents], keyOf));
  const drafts = revert(changes, stored, tx.author, options);

  // Nothing goes back into a board or note that was deleted forever meanwhile.
  const present = new Set(drafts.filter(({ value }) => value).map(({ id }) => id));
  const needs = new Set(drafts.flatMap(({ type, value }) => needsOf(type, value)).filter((id) => !present.has(id)));
  const gone = new Set(await tx.erasedAmong([...needs]));
  await tx.apply(drafts.filter(({ type, value }) => !needsOf(type, value).some((id) => gone.has(id))));
  return stored.some(({ value }) => value);
}

/** Steps under way. A second press while the first is being stored goes on to the step before it. */
const underWay = new WeakMap<Step, Promise<unknown>>();

/** Gives false for a step with nothing left of it, which is passed over. */
const takeStep =
  (timeline: TimelineName, direction: Direction, step: Step): AppThunk<Promise<boolean>> =>
  async (dispatch, getState, { library }) => {
    const { id, changes } = step;
    if (!changes) {
      dispatch(stepTaken({ timeline, direction, id, reverse: step }));
      return true;
    }
    const unlocks = changesOf("notes", changes).filter(({ before, after }) => before && !before.locked && after?.locked);
    if (!(await dispatch(passLockGateFor(unlocks.map((change) => change.id))))) return true;

    const keepNotes = getState().undo.stepIdsBeforeDeletion.includes(id);
    const commit = await library.write("undo", (tx) => takeBack(tx, changes, { keepNotes }));
    const done = commit.changes.length > 0;
    dispatch(stepTaken({ timeline, direction, id, reverse: done ? { id, changes: commit.changes } : undefined }));
    if (!done && commit.result) dispatch(noticeShown({ text: t("common.changedSince") }));
    return done || commit.result;
  };

/** Undoes or redoes a timeline's next step, and gives it. For a typing step the caller then moves the editor's history. */
export const travel =
  (timeline: TimelineName, direction: Direction): AppThunk<Promise<Step | undefined>> =>
  async (dispatch, getState) => {
    const step = selectNextStep(getState(), timeline, direction);
    if (!step) return undefined;
    if (underWay.has(step)) {
      await underWay.get(step);
    } else {
      const taking = dispatch(takeStep(timeline, direction, step)).finally(() => underWay.delete(step));
      underWay.set(step, taking);
      if (await taking) return step;
    }
    return dispatch(travel(timeline, direction));
  };

/** Undoes the step that a notice offered to, wherever it now stands. */
export const undoStep =
  (stepId: string): AppThunk =>
  async (dispatch, getState) => {
    for (const timeline of ["editor", "library"] as const) {
      const step = getState().undo[timeline].undo.find(({ id }) => id === stepId);
      if (step) await dispatch(takeStep(timeline, "undo", step));
    }
  };
