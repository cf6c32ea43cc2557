"worklet";

import { centreOf, clamp, distance, type BoardPoint, type Box } from "./geometry";

/** A cubic curve: its start, two controls and end. */
export type Curve = [BoardPoint, BoardPoint, BoardPoint, BoardPoint];

const END_GAP = 4;
export const LONGEST_BEND = 160;

/** From the middle of one box's side to the middle of the side of the other that faces it. */
export function curveBetween(from: Box, to: Box): Curve {
  const [a, b] = [centreOf(from), centreOf(to)];
  const across = Math.abs(b.x - a.x) - (from.width + to.width) / 2 > Math.abs(b.y - a.y) - (from.height + to.height) / 2;
  const sign = (across ? b.x >= a.x : b.y >= a.y) ? 1 : -1;
  const onward = ({ x, y }: BoardPoint, way: number): BoardPoint =>
    across ? { x: x + sign * way, y } : { x, y: y + sign * way };
  const start = onward(a, (across ? from.width : from.height) / 2 + END_GAP);
  const end = onward(b, -(across ? to.width : to.height) / 2 - END_GAP);
  const bend = clamp(
    Math.abs(across ? end.x - start.x : end.y - start.y) / 2,
    Math.min(32, distance(start, end) / 2),
    LONGEST_BEND
  );
  return [start, onward(start, bend), onward(end, -bend), end];
}

export function pointAlong([a, b, c, d]: Curve, part: number): BoardPoint {
  const rest = 1 - part;
  const blend = (axis: "x" | "y"): number =>
    rest ** 3 * a[axis] + 3 * rest * part * (rest * b[axis] + part * c[axis]) + part ** 3 * d[axis];
  return { x: blend("x"), y: blend("y") };
}

export function distanceToCurve(curve: Curve, point: BoardPoint): number {
  const pieces = 24;
  let nearest = Infinity;
  for (let piece = 0; piece < pieces; piece++) {
    const [a, b] = [pointAlong(curve, piece / pieces), pointAlong(curve, (piece + 1) / pieces)];
    const part = clamp(((point.x - a.x) * (b.x - a.x) + (point.y - a.y) * (b.y - a.y)) / (distance(a, b) ** 2 || 1), 0, 1);
    nearest = Math.min(nearest, distance(point, { x: a.x + (b.x - a.x) * part, y: a.y + (b.y - a.y) * part }));
  }
  return nearest;
}

/** SVG path data for a curve with its arrowhead, in a picture that starts at `origin` and is drawn at `zoom`. */
export function arrowPath([a, b, c, d]: Curve, origin: BoardPoint, zoom: number): string {
  const at = ({ x, y }: BoardPoint): string => `${Math.round((x - origin.x) * zoom)} ${Math.round((y - origin.y) * zoom)}`;
  const line = `M${at(a)}C${at(b)} ${at(c)} ${at(d)}`;
  const head = Math.round(6 * zoom);
  if (head < 2) return line;
  const [x, y] = [head * Math.sign(c.x - d.x), head * Math.sign(c.y - d.y)];
  return `${line}m${x + y} ${y + x}L${at(d)}l${x - y} ${y - x}`;
}
