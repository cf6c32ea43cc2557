import RBush, { type BBox } from "rbush";

import { boxAround, distance, grown, overlaps, type BoardPoint, type Box, type Size } from "./geometry";

/** The room left between cards that the app places. */
export const CARD_GAP = 16;

const edgesOf = ({ x, y, width, height }: Box): BBox => ({ minX: x, minY: y, maxX: x + width, maxY: y + height });

/** The places where `wanted` just clears `box`: at its corners, and on each side where `wanted` has least far to go. */
function spotsBeside(box: Box, wanted: Box): BoardPoint[] {
  const columns = [Math.floor(box.x - wanted.width - CARD_GAP), Math.ceil(box.x + box.width + CARD_GAP)];
  const rows = [Math.ceil(box.y + box.height + CARD_GAP), Math.floor(box.y - wanted.height - CARD_GAP)];
  return [...rows.flatMap((y) => [wanted.x, ...columns].map((x) => ({ x, y }))), ...columns.map((x) => ({ x, y: wanted.y }))];
}

/** The top left corner for a box of `size`, centred on `centre` or as near to it as `taken` leaves room. */
export function freeSpot(taken: readonly Box[], centre: BoardPoint, size: Size): BoardPoint {
  const exact = boxAround(centre, size);
  const wanted = { ...exact, x: Math.round(exact.x), y: Math.round(exact.y) };

  // Only the neighbourhood is indexed, and it is widened until it holds a free spot.
  for (let reach = 512; reach < Infinity; reach *= 4) {
    const area = grown(wanted, reach + CARD_GAP);
    const near = taken.filter((box) => overlaps(box, area));
    const index = new RBush<BBox>().load(near.map(edgesOf));
    const found = [{ x: wanted.x, y: wanted.y }, ...near.flatMap((box) => spotsBeside(box, wanted))]
      .map((spot) => ({ spot, away: distance(wanted, spot) }))
      .filter(({ away }) => away <= reach)
      .sort((a, b) => a.away - b.away)
      .find(({ spot }) => !index.collides(edgesOf(grown({ ...wanted, ...spot }, CARD_GAP - 1))));
    if (found) return found.spot;
  }
  return { x: wanted.x, y: wanted.y };
}
