import type { NoteFace } from "../notes/face";
import type { Coverage } from "./coverage";
import { type Box } from "./geometry";

/** However far out, a card is drawn at least this many points wide and high. */
export const SMALLEST_MARK = 4;
/** From this zoom on, a corner's rounding can be seen. */
const ROUNDED_FROM = 0.2;

/** Boxes as SVG path data, one path for each kind, in whole points of a picture of the coverage. */
export function sketchPaths<Shape extends Box>(
  shapes: readonly Shape[],
  { region, zoom }: Coverage,
  kindOf: (shape: Shape) => string | null
): Map<string, string> {
  const paths = new Map<string, string>();
  const drawn = new Map<number, number>();
  const r = zoom < ROUNDED_FROM ? 0 : Math.round(12 * zoom);

  for (const shape of shapes) {
    const kind = kindOf(shape);
    if (kind === null) continue;
    const width = Math.max(SMALLEST_MARK, 2 * r, Math.round(shape.width * zoom));
    const height = Math.max(SMALLEST_MARK, 2 * r, Math.round(shape.height * zoom));
    const grid = width === SMALLEST_MARK ? SMALLEST_MARK : 1;
    const x = grid * Math.round(((shape.x - region.x) * zoom) / grid);
    const y = grid * Math.round(((shape.y - region.y) * zoom) / grid);

    // In a pile or at low zoom, thousands of cards can share a grid cell. One outline per cell and size is enough.
    const cellKey = Math.round(x / SMALLEST_MARK) * 16384 + Math.round(y / SMALLEST_MARK);
    if (drawn.get(cellKey) === width * height) continue;
    drawn.set(cellKey, width * height);

    const [across, down] = [width - 2 * r, height - 2 * r];
    const outline =
      r === 0
        ? `M${x} ${y}h${width}v${height}h-${width}z`
        : `M${x + r} ${y}h${across}q${r} 0 ${r} ${r}v${down}q0 ${r} -${r} ${r}h-${across}q-${r} 0 -${r} -${r}v-${down}q0 -${r} ${r} -${r}z`;
    paths.set(kind, (paths.get(kind) ?? "") + outline);
  }
  return paths;
}

/** The name of the colour that a card is sketched in. */
export const paperOf = ({ bgType, bgValue }: NoteFace): string => (bgType === "color" ? bgValue : "snow");
