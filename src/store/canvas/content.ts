import { createSelector } from "@reduxjs/toolkit";

import type { Placement } from "@/domain/canvas/arrange";
import { arrowsOf, type Content, type Item } from "@/domain/canvas/content";
import { boundsOf, type Box } from "@/domain/canvas/geometry";

import type { RootState } from "../root";
import { selectLanding } from "./slice";

function placed<Kind extends Item>(items: readonly Kind[], placements: readonly Placement[]): readonly Kind[] {
  const byId = new Map(placements.map((placement) => [placement.id, placement]));
  return items.map((item) => (byId.has(item.id) ? { ...item, ...byId.get(item.id) } : item));
}

/** The open board as the user sees it: a dropped card stays where it fell while that is being stored. */
export const selectContent = createSelector(
  [
    (state: RootState) => state.openBoard.faces,
    (state: RootState) => state.openBoard.frames,
    (state: RootState) => state.openBoard.connectors,
    selectLanding,
  ],
  (storedFaces, storedFrames, connectors, landing): Content => {
    const [faces, frames] = [landing.reduce(placed, storedFaces), landing.reduce(placed, storedFrames)];
    return { faces, frames, arrows: arrowsOf(connectors, faces, frames) };
  }
);

export const selectBounds = createSelector([selectContent], ({ faces, frames }): Box | null =>
  boundsOf([boundsOf(faces), boundsOf(frames)].filter((box) => box !== null))
);
