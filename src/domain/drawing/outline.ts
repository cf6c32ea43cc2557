import { range } from "es-toolkit/math";

import { boxBetween, clamp, distance, grown, midpoint, overlaps, type BoardPoint, type Box } from "../canvas/geometry";
import type { Shape } from "./shapes";

const CIRCLE_SIDES = 64;
const BARB_ANGLE = Math.PI / 6;

const toward = ({ x, y }: BoardPoint, angle: number, length: number): BoardPoint => ({
  x: x + length * Math.cos(angle),
  y: y + length * Math.sin(angle),
});

export function endsOf({ points }: Shape): [BoardPoint, BoardPoint] {
  const [x = 0, y = 0] = points;
  return [
    { x, y },
    { x: points.at(-2) ?? x, y: points.at(-1) ?? y },
  ];
}

/** The corners of the one line that draws a shape. */
export function outlineOf(shape: Shape): BoardPoint[] {
  const [from, to] = endsOf(shape);
  switch (shape.type) {
    case "pen":
      return range(0, shape.points.length, 2).map((index) => ({
        x: shape.points[index] ?? 0,
        y: shape.points[index + 1] ?? 0,
      }));
    case "line":
      return [from, to];
    case "rect":
      return [from, { x: to.x, y: from.y }, to, { x: from.x, y: to.y }, from];
    case "circle":
      return range(CIRCLE_SIDES + 1).map((side) =>
        toward(midpoint(from, to), (2 * Math.PI * side) / CIRCLE_SIDES, distance(from, to) / 2)
      );
    case "arrow": {
      const back = Math.atan2(from.y - to.y, from.x - to.x);
      const barb = Math.min(distance(from, to) / 2, 12 + 2 * shape.width);
      return [from, to, toward(to, back - BARB_ANGLE, barb), to, toward(to, back + BARB_ANGLE, barb)];
    }
  }
}

const boxes = new WeakMap<Shape, Box>();

/** The box around a shape's ink. */
export function boxOf(shape: Shape): Box {
  let box = boxes.get(shape);
  if (!box) {
    const [least, most] = [
      { x: Infinity, y: Infinity },
      { x: -Infinity, y: -Infinity },
    ];
    for (const { x, y } of outlineOf(shape)) {
      least.x = Math.min(least.x, x);
      least.y = Math.min(least.y, y);
      most.x = Math.max(most.x, x);
      most.y = Math.max(most.y, y);
    }
    boxes.set(shape, (box = grown(boxBetween(least, most), shape.width / 2)));
  }
  return box;
}

function distanceToSegment(point: BoardPoint, from: BoardPoint, to: BoardPoint): number {
  const [dx, dy] = [to.x - from.x, to.y - from.y];
  const along = clamp(((point.x - from.x) * dx + (point.y - from.y) * dy) / (dx * dx + dy * dy || 1), 0, 1);
  return Math.hypot(from.x + along * dx - point.x, from.y + along * dy - point.y);
}

function gapBetween(a: BoardPoint, b: BoardPoint, c: BoardPoint, d: BoardPoint): number {
  const turn = (p: BoardPoint, q: BoardPoint, r: BoardPoint): number => (q.x - p.x) * (r.y - p.y) - (q.y - p.y) * (r.x - p.x);
  if (turn(a, b, c) * turn(a, b, d) < 0 && turn(c, d, a) * turn(c, d, b) < 0) return 0;
  return Math.min(
    distanceToSegment(a, c, d),
    distanceToSegment(b, c, d),
    distanceToSegment(c, a, b),
    distanceToSegment(d, a, b)
  );
}

/** Whether something that sweeps from one point to another, however fast, comes within `reach` of a shape's ink. */
export function isSwept(shape: Shape, from: BoardPoint, to: BoardPoint, reach: number): boolean {
  if (!overlaps(boxOf(shape), grown(boxBetween(from, to), reach))) return false;
  return outlineOf(shape).some(
    (corner, index, corners) => gapBetween(corner, corners[index + 1] ?? corner, from, to) <= reach + shape.width / 2
  );
}
