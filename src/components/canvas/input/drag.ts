import { union } from "es-toolkit/array";

import { caughtBy, resized, withContents } from "@/domain/canvas/arrange";
import type { Item } from "@/domain/canvas/content";
import { boxBetween, shifted, type BoardPoint } from "@/domain/canvas/geometry";
import type { Hit } from "@/domain/canvas/hit";
import { moveItems, place } from "@/store/canvas/arranging";
import { selectContent } from "@/store/canvas/content";
import { selectionSet, selectMarked, selectSelection } from "@/store/canvas/slice";
import type { AppThunk, RootState } from "@/store/root";

/** What one finger is doing to the board. `lifted` are the items that have left their places meanwhile. */
export type Drag = { lifted: ReadonlySet<string> } & (
  { kind: "move" } | { kind: "resize"; item: Item } | { kind: "box"; from: BoardPoint }
);

export function dragFrom(hit: Hit | null, point: BoardPoint, state: RootState): Drag {
  if (!hit?.item) return { kind: "box", from: point, lifted: new Set() };
  const own = new Set([hit.item.id]);
  const marked = selectMarked(state);
  const isOneOfSeveral = marked.size > 1 && marked.has(hit.item.id);
  if (hit.part === "corner" && !isOneOfSeveral) return { kind: "resize", item: hit.item, lifted: own };
  const items = withContents(selectContent(state), isOneOfSeveral ? marked : own);
  return { kind: "move", lifted: new Set(items.map(({ id }) => id)) };
}

export const finishDrag =
  (drag: Drag, by: BoardPoint): AppThunk =>
  async (dispatch, getState) => {
    if (drag.kind === "move") return dispatch(moveItems(drag.lifted, by));
    if (drag.kind === "resize") return dispatch(place([resized(drag.item, by)]));
    const caught = caughtBy(boxBetween(drag.from, shifted(drag.from, by)), selectContent(getState()));
    dispatch(selectionSet(union(selectSelection(getState()) ?? [], caught)));
  };
