import { chunk } from "es-toolkit/array";

import type { Note } from "../records";
import { CARD } from "./cardLayout";
import { isCard, itemsAmong, type Content, type Item } from "./content";
import { CARD_GAP } from "./freeSpot";
import { boundsOf, centreOf, clamp, encloses, holds, overlaps, shifted, type BoardPoint, type Box } from "./geometry";
import { aboveAll, stackedFrom } from "./stacking";

/** What changes about where a card or a frame lies. */
export type Placement = Pick<Note, "id"> & Partial<Pick<Note, "x" | "y" | "z" | "width" | "height" | "autoHeight">>;

export const SIZE_STEP = 4;

/** These items, with the cards and frames that lie in the frames among them. */
export function withContents(content: Content, ids: ReadonlySet<string>): Item[] {
  const frames = content.frames.filter(({ id }) => ids.has(id));
  if (frames.length === 0) return itemsAmong(content, ids);
  const liesIn = (frame: Box, item: Item): boolean => (isCard(item) ? holds(frame, centreOf(item)) : encloses(frame, item));
  return [...content.frames, ...content.faces].filter(
    (item) => ids.has(item.id) || frames.some((frame) => liesIn(frame, item))
  );
}

/** The cards that a drawn box touches, and the frames that it goes all the way round. */
export function caughtBy(box: Box, { faces, frames }: Content): string[] {
  return [...faces.filter((face) => overlaps(box, face)), ...frames.filter((frame) => encloses(box, frame))].map(
    ({ id }) => id
  );
}

/** Moves items and puts the cards among them on top. An eighth of a unit is one point at the greatest zoom. */
export function moved(items: readonly Item[], by: BoardPoint, { faces }: Content): Placement[] {
  const step = { x: Math.round(by.x * 8) / 8, y: Math.round(by.y * 8) / 8 };
  const stack = stackedFrom(aboveAll(faces), items.filter(isCard));
  return items.map((item) => ({ id: item.id, ...shifted(item, step), ...(isCard(item) && { z: stack.get(item.id) }) }));
}

/** An item with its bottom right corner pulled. A card then stops fitting its content. */
export function resized(item: Item, by: BoardPoint): Placement {
  const side = (length: number, pull: number, least: number): number =>
    clamp(length + SIZE_STEP * Math.round(pull / SIZE_STEP), least, isCard(item) ? Math.max(length, CARD.maxSide) : Infinity);
  const size = { width: side(item.width, by.x, CARD.minWidth), height: side(item.height, by.y, CARD.minHeight) };
  return { id: item.id, ...size, ...(isCard(item) && { autoHeight: false }) };
}

/** Cards as a grid that starts where they did, in the order in which they would be read. */
export function tidied(cards: readonly (Box & { id: string })[]): Placement[] {
  const bounds = boundsOf(cards);
  if (!bounds) return [];
  const downwards = [...cards].sort((a, b) => a.y - b.y || a.x - b.x);
  const rows = chunk(downwards, Math.ceil(Math.sqrt(cards.length))).map((row) => row.sort((a, b) => a.x - b.x));

  const starts = (first: number, lengths: number[]): number[] => {
    let next = Math.round(first);
    return lengths.map((length) => (next += Math.ceil(length) + CARD_GAP) - Math.ceil(length) - CARD_GAP);
  };
  const lefts = starts(
    bounds.x,
    (rows[0] ?? []).map((_, column) => Math.max(...rows.map((row) => row[column]?.width ?? 0)))
  );
  const tops = starts(
    bounds.y,
    rows.map((row) => Math.max(...row.map(({ height }) => height)))
  );
  return rows.flatMap((row, down) => row.map(({ id }, across) => ({ id, x: lefts[across], y: tops[down] })));
}
