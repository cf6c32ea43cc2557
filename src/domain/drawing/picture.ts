import { boundsOf, boxAround, centreOf, distance, midpoint, type BoardPoint, type Box } from "../canvas/geometry";
import { boxOf, endsOf, outlineOf } from "./outline";
import type { Shape } from "./shapes";

/** Shapes that follow each other in one colour and width, as one SVG path. */
export interface Run extends Pick<Shape, "color" | "width"> {
  path: string;
}

/** A drawing cropped to its ink. */
export interface Picture {
  box: Box;
  runs: Run[];
}

const MARGIN = 8;
/** So that a lone dot is not blown up to fill its frame. */
const LEAST_SIDE = 120;

const figure = (value: number): number => Math.round(value * 100) / 100;
const place = ({ x, y }: BoardPoint): string => `${figure(x)} ${figure(y)}`;

/** Curves from the middle of each step to the middle of the next, which rounds off the corners between samples. */
function penPath(shape: Shape, leastStep: number): string {
  const [start, end] = endsOf(shape);
  let path = `M${place(start)}`;
  let last = start;
  for (const point of outlineOf(shape)) {
    if (Math.abs(point.x - last.x) + Math.abs(point.y - last.y) <= leastStep) continue;
    path += `Q${place(last)} ${place(midpoint(last, point))}`;
    last = point;
  }
  return `${path}L${place(end)}`;
}

function pathOf(shape: Shape, leastStep: number): string {
  if (shape.type === "pen") return penPath(shape, leastStep);
  if (shape.type !== "circle") return `M${outlineOf(shape).map(place).join("L")}`;
  const [from, to] = endsOf(shape);
  // SVG grows a radius that is too small to fit, while one a hair too large flattens each half.
  const radius = Math.floor(distance(from, to) * 50) / 100;
  const halfTo = (point: BoardPoint): string => `A${radius} ${radius} 0 0 0 ${place(point)}`;
  return `M${place(from)}${halfTo(to)}${halfTo(from)}`;
}

/** Steps of a pen up to `leastStep` long are left out, for a picture too small to show them. */
export function runsOf(shapes: readonly Shape[], leastStep = 0): Run[] {
  const runs: Run[] = [];
  for (const shape of shapes) {
    const { color, width } = shape;
    const [last, path] = [runs.at(-1), pathOf(shape, leastStep)];
    if (last?.color === color && last.width === width) last.path += path;
    else runs.push({ color, width, path });
  }
  return runs;
}

/** `side` is about how many points wide it will be shown. No line is then too thin to see, or finer than can be seen. */
export function pictureOf(shapes: readonly Shape[], side = Infinity): Picture {
  const ink = boundsOf(shapes.map(boxOf)) ?? { x: 0, y: 0, width: 0, height: 0 };
  const framed = (length: number): number => Math.max(LEAST_SIDE, length + 2 * MARGIN);
  const box = boxAround(centreOf(ink), { width: framed(ink.width), height: framed(ink.height) });
  const point = Math.max(box.width, box.height) / side;
  return { box, runs: runsOf(shapes, 2 * point).map((run) => ({ ...run, width: Math.max(run.width, point) })) };
}

export const viewBoxOf = ({ x, y, width, height }: Box): string => [x, y, width, height].map(figure).join(" ");

/** A drawing as an SVG file, or as markup for a page. */
export function drawingToSvg(shapes: readonly Shape[]): string {
  const { box, runs } = pictureOf(shapes);
  const paths = runs.map(({ path, color, width }) => `<path d="${path}" stroke="${color}" stroke-width="${width}"/>`);
  const frame = `viewBox="${viewBoxOf(box)}" width="${figure(box.width)}" height="${figure(box.height)}"`;
  return `<svg xmlns="http://www.w3.org/2000/svg" ${frame} fill="none" stroke-linecap="round" stroke-linejoin="round">${paths.join("")}</svg>`;
}
