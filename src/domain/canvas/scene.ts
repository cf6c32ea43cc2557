import type { NoteFace } from "../notes/face";
import type { Frame } from "../records";
import { curveBetween, pointAlong } from "./arrows";
import type { Arrow } from "./content";
import type { Coverage } from "./coverage";
import { centreOf, distance, holds, overlaps, type BoardPoint } from "./geometry";
import { within } from "./nearby";
import { bottomFirst } from "./stacking";

/** Below this zoom words cannot be read. */
export const READABLE_ZOOM = 0.3;

/** The most that is mounted at once. What is left over is sketched. */
export const MOST = { readable: 240, unreadable: 24, inOnePile: 4, frames: 60, labels: 60 };

const PILE_CELL = 48;
/** Phones lay out in 32-bit floats, which are exact to a hundredth of a point this far out. */
const FARTHEST_FROM_ORIGIN = 60_000;

/** Leaves out the cards that lie under several others of much the same place and size. */
function withoutBuried(cards: readonly NoteFace[]): NoteFace[] {
  const depths = new Map<string, number>();
  const cell = (length: number): number => Math.round(length / PILE_CELL);
  const isNearTop = ({ x, y, width, height }: NoteFace): boolean => {
    const pile = `${cell(x)} ${cell(y)} ${cell(width)} ${cell(height)}`;
    const depth = (depths.get(pile) ?? 0) + 1;
    depths.set(pile, depth);
    return depth <= MOST.inOnePile;
  };
  return [...cards].reverse().filter(isNearTop).reverse();
}

/** The cards to draw in full, bottom first. */
export function cardsToMount(faces: readonly NoteFace[], { region, zoom }: Coverage): NoteFace[] {
  const cards = within(faces, region);
  if (cards.length <= MOST.unreadable) return cards.sort(bottomFirst);
  if (zoom < READABLE_ZOOM) return [];
  const showing = withoutBuried(cards.sort(bottomFirst));
  if (showing.length <= MOST.readable) return showing;
  const away = (card: NoteFace): number => distance(centreOf(card), centreOf(region)) - Math.max(card.width, card.height) / 2;
  return showing
    .sort((a, b) => away(a) - away(b))
    .slice(0, MOST.readable)
    .sort(bottomFirst);
}

/** Largest first, so that a frame inside another is drawn over it. */
export function framesToMount(frames: readonly Frame[], { region }: Coverage): Frame[] {
  return frames
    .filter((frame) => overlaps(frame, region))
    .sort((a, b) => b.width * b.height - a.width * a.height)
    .slice(0, MOST.frames);
}

/** The arrows whose middle shows, those with a label first. */
export function labelsToMount(arrows: readonly Arrow[], { region, zoom }: Coverage): Arrow[] {
  if (zoom < READABLE_ZOOM) return [];
  return within(arrows, region)
    .filter(({ from, to }) => holds(region, pointAlong(curveBetween(from, to), 0.5)))
    .sort((a, b) => Number(b.label !== "") - Number(a.label !== ""))
    .slice(0, MOST.labels);
}

/** The board point that views are placed from. It moves only when the view has gone far from it. */
export function originFor({ region, zoom }: Coverage, current: BoardPoint = { x: 0, y: 0 }): BoardPoint {
  const { x, y } = centreOf(region);
  return distance(current, { x, y }) * zoom < FARTHEST_FROM_ORIGIN ? current : { x: Math.round(x), y: Math.round(y) };
}

/** How many times larger than life text is set, so that it is never enlarged afterwards. */
export const densityAt = (zoom: number): number => 2 ** Math.max(0, Math.ceil(Math.log2(zoom) - 0.1));
