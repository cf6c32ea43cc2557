import { minBy } from "es-toolkit/array";

import type { NoteFace } from "../notes/face";
import type { Frame } from "../records";
import { curveBetween, distanceToCurve, pointAlong } from "./arrows";
import type { Camera } from "./camera";
import { CARD, insetsOf, layOutCard } from "./cardLayout";
import { isCard, itemsAmong, type Arrow, type Content, type Item } from "./content";
import { coverageFor } from "./coverage";
import { boxAround, clamp, distance, grown, holds, type BoardPoint, type Box, type Size } from "./geometry";
import { within } from "./nearby";
import { cardsToMount, READABLE_ZOOM } from "./scene";
import { bottomFirst } from "./stacking";
import { textWidth } from "./textWidth";

export type Hit =
  | { part: "body" | "corner"; item: Item }
  | { part: "conflict"; item: NoteFace }
  | { part: "task"; item: NoteFace; index: number }
  | { part: "arrow"; arrow: Arrow; item?: undefined };

/** Half of a thumb's target, in screen points. */
const THUMB = 22;
/** Below this zoom, the parts of a card are too small to aim at. */
const AIMING_ZOOM = 0.5;

export const FRAME_NAME = { height: 36, fontSize: 15, padding: 10 };
export const ARROW_LABEL = { height: 24, fontSize: 12, padding: 8, widest: 180 };

/** A frame's name stands on its top edge. It keeps its size on the screen as the view zooms out. */
export function frameNameBox({ x, y, width, name }: Frame, zoom: number): Box {
  const scale = Math.max(1, 1 / zoom);
  const wanted = textWidth({ text: name, bold: true }, FRAME_NAME.fontSize) + 2 * FRAME_NAME.padding + 2;
  const height = FRAME_NAME.height * scale;
  return { x, y: y - height, width: clamp(wanted, 2 * THUMB, Math.max(120, width / scale)) * scale, height };
}

export function arrowLabelBox({ from, to, label }: Arrow): Box {
  const { height, fontSize, padding, widest } = ARROW_LABEL;
  const width = clamp(textWidth({ text: label, bold: true }, fontSize) + 2 * padding + 2, height, widest);
  return boxAround(pointAlong(curveBetween(from, to), 0.5), { width, height });
}

const cornerOf = ({ x, y, width, height }: Box): BoardPoint => ({ x: x + width, y: y + height });

const topmost = (cards: readonly NoteFace[]): NoteFace | undefined =>
  cards.reduce<NoteFace | undefined>((top, card) => (top && bottomFirst(top, card) > 0 ? top : card), undefined);

function partOfCard(item: NoteFace, point: BoardPoint): Hit {
  if (distance(cornerOf(item), point) < THUMB + 2) return { part: "corner", item };
  if (item.conflictVersionId !== null && distance(item, point) < THUMB + 2) return { part: "conflict", item };
  const [x, y] = [point.x - item.x, point.y - item.y];
  const task = layOutCard(item).lines.find(({ line, top }) => {
    const { mark, words } = insetsOf(line);
    return line.task && x >= mark && x < CARD.padding + words && y >= top - 3 && y < top + 21;
  })?.line.task;
  return task ? { part: "task", item, index: task.index } : { part: "body", item };
}

/** What a touch at `point` means. The inside of a frame is open board, so that it can be panned. */
export function hitAt(content: Content, point: BoardPoint, zoom: number, selected: ReadonlySet<string>): Hit | null {
  const thumb = THUMB / zoom;
  const isAtCorner = (item: Item): boolean => item.width > 2 * thumb && distance(cornerOf(item), point) < thumb;
  const handled = selected.size === 1 && itemsAmong(content, selected).find(isAtCorner);
  if (handled) return { part: "corner", item: handled };

  const named = minBy(
    content.frames.filter((frame) => holds(frameNameBox(frame, zoom), point)),
    ({ width, height }) => width * height
  );
  if (named) return { part: "body", item: named };

  const spot = { ...point, width: 0, height: 0 };
  const card = topmost(within(content.faces, spot));
  if (card) return zoom < AIMING_ZOOM ? { part: "body", item: card } : partOfCard(card, point);

  const frame = content.frames.find(isAtCorner);
  if (frame) return { part: "corner", item: frame };
  if (zoom < READABLE_ZOOM) return null;

  const arrow = within(content.arrows, spot).find(
    (candidate) =>
      holds(grown(arrowLabelBox(candidate), 6), point) ||
      distanceToCurve(curveBetween(candidate.from, candidate.to), point) < thumb * 0.7
  );
  return arrow ? { part: "arrow", arrow } : null;
}

/**
 * Whether a finger must hold what it hit before dragging it. Where cards leave little open board, as one larger than
 * the view or a crowd from far out does, a plain swipe is meant as a pan.
 */
export function needsHold({ part, item }: Hit, { faces }: Content, camera: Camera, view: Size): boolean {
  if (!item || !isCard(item) || part === "corner") return false;
  const fillsView = item.width * camera.zoom > view.width && item.height * camera.zoom > view.height / 2;
  return fillsView || (camera.zoom < READABLE_ZOOM && cardsToMount(faces, coverageFor(camera, camera, view)).length === 0);
}
