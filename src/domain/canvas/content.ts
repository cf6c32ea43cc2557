import type { NoteFace } from "../notes/face";
import type { Connector, Frame } from "../records";
import { LONGEST_BEND } from "./arrows";
import { boundsOf, grown, type Box } from "./geometry";

export type Item = NoteFace | Frame;

/** A connector with both its ends on the board. No part of it lies outside its box. */
export interface Arrow extends Box, Pick<Connector, "id" | "label"> {
  from: Item;
  to: Item;
}

/** All that lies on a board. */
export interface Content {
  faces: readonly NoteFace[];
  frames: readonly Frame[];
  arrows: readonly Arrow[];
}

export const isCard = (item: Item): item is NoteFace => "lines" in item;

export const itemsAmong = ({ faces, frames }: Content, ids: ReadonlySet<string>): Item[] =>
  ids.size === 0 ? [] : [frames, faces].flatMap((items: readonly Item[]) => items.filter(({ id }) => ids.has(id)));

/** A connector to a note in the Trash is kept, and shows again when the note is restored. */
export function arrowsOf(connectors: readonly Connector[], faces: readonly NoteFace[], frames: readonly Frame[]): Arrow[] {
  if (connectors.length === 0) return [];
  const items = new Map<string, Item>();
  for (const list of [faces, frames]) for (const item of list) items.set(item.id, item);
  return connectors.flatMap(({ id, label, fromId, toId }) => {
    const [from, to] = [items.get(fromId), items.get(toId)];
    return from && to && from !== to ? { id, label, from, to, ...grown(boundsOf([from, to]) ?? from, LONGEST_BEND) } : [];
  });
}
