import { itemsAmong } from "@/domain/canvas/content";
import { freeSpot } from "@/domain/canvas/freeSpot";
import { boundsOf, grown, type BoardPoint } from "@/domain/canvas/geometry";
import { FRAME_NAME } from "@/domain/canvas/hit";
import { LIMITS } from "@/domain/limits";
import { checkedName } from "@/domain/names";
import type { Frame } from "@/domain/records";
import { Refusal } from "@/domain/refusal";

import { commit } from "../commit";
import type { AppThunk } from "../root";
import { selectContent } from "./content";
import { selectionSet, selectMarked } from "./slice";

const EMPTY_FRAME = { width: 320, height: 280 };
const PADDING = 20;

/** Frames what is selected. With nothing selected, the frame goes on a free spot near `at`. */
export const createFrame =
  (typed: string, at: BoardPoint): AppThunk<Promise<Frame>> =>
  async (dispatch, getState) => {
    const name = checkedName(typed, LIMITS.frameNameLength);
    const { boardId } = getState().openBoard;
    if (!boardId) throw new Refusal("canvas.noBoard");
    const content = selectContent(getState());
    const around = boundsOf(itemsAmong(content, selectMarked(getState())));
    const { x, y } = freeSpot([...content.faces, ...content.frames], at, {
      ...EMPTY_FRAME,
      height: EMPTY_FRAME.height + FRAME_NAME.height,
    });
    const box = around ? grown(around, PADDING) : { x, y: y + FRAME_NAME.height, ...EMPTY_FRAME };
    const frame = await dispatch(commit((tx) => tx.create("frames", { name, color: null, boardId, ...box })));
    dispatch(selectionSet(null));
    return frame;
  };

export const renameFrame = (id: string, typed: string): AppThunk =>
  commit(async (tx) => tx.update("frames", [id], { name: checkedName(typed, LIMITS.frameNameLength) }));
