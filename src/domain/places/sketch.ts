import { moved, offsetOf, type Circle, type Position } from "./geo";

/** A drawing to scale, north up, for devices with no map view. */
export interface SketchFrame {
  centre: Position;
  metresPerPoint: number;
  width: number;
  height: number;
}

export interface SketchPoint {
  x: number;
  y: number;
}

const PADDING = 30;
/** The circle is not drawn smaller than this in order to get the user into the picture. */
const LEAST_RADIUS = 22;

/** Shows the whole circle, and the user too unless they are far away. */
export function frameAround(circle: Circle, user: Position | null, width: number, height: number): SketchFrame {
  const { radiusM } = circle;
  const holding = (other: Position): SketchFrame => {
    const { east, north } = offsetOf(circle, other);
    const [left, right] = [Math.min(-radiusM, east), Math.max(radiusM, east)];
    const [bottom, top] = [Math.min(-radiusM, north), Math.max(radiusM, north)];
    return {
      centre: moved(circle, { east: (left + right) / 2, north: (bottom + top) / 2 }),
      metresPerPoint: Math.max((right - left) / (width - 2 * PADDING), (top - bottom) / (height - 2 * PADDING)),
      width,
      height,
    };
  };
  const both = holding(user ?? circle);
  return radiusM / both.metresPerPoint >= LEAST_RADIUS ? both : holding(circle);
}

/** Where a position is drawn. One beyond the frame is drawn at its border, in its direction. */
export function pointOf(frame: SketchFrame, position: Position): SketchPoint & { beyond: boolean; bearing: number } {
  const { centre, metresPerPoint, width, height } = frame;
  const { east, north } = offsetOf(centre, position);
  const scale = Math.max(metresPerPoint, (2 * Math.abs(east)) / (width - PADDING), (2 * Math.abs(north)) / (height - PADDING));
  return {
    x: width / 2 + east / scale,
    y: height / 2 - north / scale,
    beyond: scale > metresPerPoint,
    bearing: (Math.atan2(east, north) * 180) / Math.PI,
  };
}

export function positionAt({ centre, metresPerPoint, width, height }: SketchFrame, { x, y }: SketchPoint): Position {
  return moved(centre, { east: (x - width / 2) * metresPerPoint, north: (height / 2 - y) * metresPerPoint });
}

export function showsWhole(frame: SketchFrame, circle: Circle): boolean {
  const { x, y } = pointOf(frame, circle);
  return Math.min(x, y, frame.width - x, frame.height - y) >= circle.radiusM / frame.metresPerPoint;
}
