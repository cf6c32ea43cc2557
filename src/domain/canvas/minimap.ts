"worklet";

import type { Coverage } from "./coverage";
import { boxAround, centreOf, clamp, type Box, type ScreenPoint, type Size } from "./geometry";

export const MINIMAP = { width: 112, height: 112 };

const PADDING = 12;
const WINDOW = { least: 8, inset: 4 };

/** The coverage whose picture is the minimap. */
export function mapOf(bounds: Box): Coverage {
  const zoom = Math.min(0.07, (MINIMAP.width - 2 * PADDING) / bounds.width, (MINIMAP.height - 2 * PADDING) / bounds.height);
  return { region: boxAround(centreOf(bounds), { width: MINIMAP.width / zoom, height: MINIMAP.height / zoom }), zoom };
}

/** The view's outline on the map. One that has left the map stays at the edge that it left by, and so points the way back. */
export function windowOn({ region, zoom }: Coverage, seen: Box): ScreenPoint & Size {
  const span = (middle: number, length: number, whole: number): [number, number] => {
    const drawn = Math.round(clamp(length * zoom, WINDOW.least, whole - 2 * WINDOW.inset));
    return [Math.round(clamp(middle * zoom - drawn / 2, WINDOW.inset, whole - WINDOW.inset - drawn)), drawn];
  };
  const [x, width] = span(centreOf(seen).x - region.x, seen.width, MINIMAP.width);
  const [y, height] = span(centreOf(seen).y - region.y, seen.height, MINIMAP.height);
  return { x, y, width, height };
}
