"worklet";

/** The screen is measured in points from the canvas's top left corner, the board in its own units. */
type Space = "screen" | "board";

/** `space` exists only for the compiler, which refuses a point of one space where the other is wanted. */
export interface Point<In extends Space> {
  x: number;
  y: number;
  space?: In;
}

export type ScreenPoint = Point<"screen">;
export type BoardPoint = Point<"board">;

export interface Size {
  width: number;
  height: number;
}

export type Box = BoardPoint & Size;

export function clamp(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

export function distance<In extends Space = "board">(from: Point<In>, to: NoInfer<Point<In>>): number {
  return Math.hypot(to.x - from.x, to.y - from.y);
}

export function midpoint<In extends Space>(one: Point<In>, other: NoInfer<Point<In>>): Point<In> {
  return { x: (one.x + other.x) / 2, y: (one.y + other.y) / 2 };
}

export function offset<In extends Space = "board">(from: Point<In>, to: NoInfer<Point<In>>): Point<In> {
  return { x: to.x - from.x, y: to.y - from.y };
}

export function shifted<In extends Space = "board">(point: Point<In>, by: NoInfer<Point<In>>): Point<In> {
  return { x: point.x + by.x, y: point.y + by.y };
}

export function centreOf(box: Box): BoardPoint {
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

export function boxAround(centre: BoardPoint, { width, height }: Size): Box {
  return { x: centre.x - width / 2, y: centre.y - height / 2, width, height };
}

export function boxBetween(one: BoardPoint, other: BoardPoint): Box {
  return boxAround(midpoint(one, other), { width: Math.abs(one.x - other.x), height: Math.abs(one.y - other.y) });
}

export function grown(box: Box, margin: number): Box {
  return { x: box.x - margin, y: box.y - margin, width: box.width + 2 * margin, height: box.height + 2 * margin };
}

export function holds(box: Box, { x, y }: BoardPoint): boolean {
  return x >= box.x && x <= box.x + box.width && y >= box.y && y <= box.y + box.height;
}

export function encloses(outer: Box, inner: Box): boolean {
  return holds(outer, inner) && holds(outer, { x: inner.x + inner.width, y: inner.y + inner.height });
}

export function overlaps(a: Box, b: Box): boolean {
  return a.x < b.x + b.width && b.x < a.x + a.width && a.y < b.y + b.height && b.y < a.y + a.height;
}

/** The smallest box around all of these, or null where there are none. */
export function boundsOf(boxes: readonly Box[]): Box | null {
  if (boxes.length === 0) return null;
  let [left, top, right, bottom] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const { x, y, width, height } of boxes) {
    left = Math.min(left, x);
    top = Math.min(top, y);
    right = Math.max(right, x + width);
    bottom = Math.max(bottom, y + height);
  }
  return { x: left, y: top, width: right - left, height: bottom - top };
}
