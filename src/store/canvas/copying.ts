import { withContents } from "@/domain/canvas/arrange";
import { isCard, type Item } from "@/domain/canvas/content";
import { boundsOf, centreOf, grown, offset, shifted, type Box } from "@/domain/canvas/geometry";
import { FRAME_NAME } from "@/domain/canvas/hit";
import { stackedFrom } from "@/domain/canvas/stacking";
import { draftOf, type Draft, type RecordKey } from "@/domain/records";
import type { Transaction } from "@/libs/database";
import { copiesOf } from "@/libs/database/copies";
import { t } from "@/libs/i18n";

import { selectBoardNames } from "../boards/selectors";
import { commit } from "../commit";
import { passLockGateFor } from "../lock/gate";
import { roomOnBoard } from "../notes/placement";
import type { AppThunk, RootState } from "../root";
import { selectContent } from "./content";
import { selectionSet } from "./slice";

const keysOf = (items: readonly Item[]): RecordKey[] =>
  items.map((item) => ({ type: isCard(item) ? "notes" : "frames", id: item.id }));

/** Writes records onto a free part of a board, arranged as they were within `bounds`. */
async function setDown(
  tx: Transaction,
  state: RootState,
  drafts: readonly Draft[],
  bounds: Box,
  boardId: string
): Promise<void> {
  // A frame contains the cards that it encloses, so overlapping frames would share their cards.
  const frames = drafts.some(({ type }) => type === "frames") ? await tx.children("frames", [boardId]) : [];
  const obstacles = frames.map((frame) => grown(frame, FRAME_NAME.height));
  const centre = boardId === state.openBoard.boardId ? centreOf(bounds) : undefined;
  const spot = await roomOnBoard(tx, state, boardId, bounds, centre, obstacles);
  const by = offset(bounds, spot);
  const stack = stackedFrom(
    spot.z,
    drafts.flatMap(({ type, value }) => (type === "notes" && value ? [value] : []))
  );
  await tx.apply(
    drafts.map((draft) => {
      const { type, id, value } = draft;
      if (!value) return draft;
      if (type === "notes") return draftOf(type, { ...value, ...shifted(value, by), boardId, z: stack.get(id) ?? spot.z });
      if (type === "frames") return draftOf(type, { ...value, ...shifted(value, by), boardId });
      return type === "connectors" ? draftOf(type, { ...value, boardId }) : draft;
    })
  );
}

/** Puts independent copies of cards and frames, with the connectors among them, on each of these boards. */
export const duplicateItems =
  (ids: readonly string[], boardIds: readonly string[]): AppThunk =>
  async (dispatch, getState) => {
    const items = withContents(selectContent(getState()), new Set(ids));
    const bounds = boundsOf(items);
    const locked = items.filter((item) => isCard(item) && item.locked).map(({ id }) => id);
    if (!bounds || !(await dispatch(passLockGateFor(locked)))) return;
    const notice = t("canvas.duplicated", {
      count: boardIds.length,
      name: selectBoardNames(getState()).get(boardIds[0] ?? ""),
    });
    await dispatch(
      commit(
        async (tx) => {
          for (const boardId of boardIds) await setDown(tx, getState(), await copiesOf(tx, keysOf(items)), bounds, boardId);
        },
        { notice }
      )
    );
  };

/** A connector goes along where both its ends do, and is removed where one stays behind. */
export const moveToBoard =
  (ids: readonly string[], boardId: string): AppThunk =>
  async (dispatch, getState) => {
    const items = withContents(selectContent(getState()), new Set(ids));
    const bounds = boundsOf(items);
    if (!bounds) return;
    const going = new Set(items.map(({ id }) => id));
    const connectors = getState()
      .openBoard.connectors.filter(({ fromId, toId }) => going.has(fromId) || going.has(toId))
      .map((value): Draft => ({
        type: "connectors",
        id: value.id,
        value: going.has(value.fromId) && going.has(value.toId) ? value : null,
      }));
    const notice = t("canvas.moved", { name: selectBoardNames(getState()).get(boardId) });
    await dispatch(
      commit(async (tx) => setDown(tx, getState(), [...(await tx.entries(keysOf(items))), ...connectors], bounds, boardId), {
        notice,
      })
    );
    dispatch(selectionSet(null));
  };
