import { allowedZoom, fitting, panned, pinning, toBoard, zoomedAbout, type Camera } from "../canvas/camera";
import { boundsOf, distance, midpoint, type BoardPoint, type ScreenPoint, type Size } from "../canvas/geometry";
import { LIMITS } from "../limits";
import { boxOf, endsOf, isSwept } from "./outline";
import type { Shape } from "./shapes";

export interface Pen extends Pick<Shape, "color" | "width"> {
  tool: Shape["type"] | "eraser";
}

/** An erased shape leaves a gap, so that the others keep their places and need not be drawn again. */
export type Slots = readonly (Shape | null)[];

interface OneFinger {
  kind: "marking";
  startedAt: number;
  last: BoardPoint;
  /** In points on the screen. */
  travelled: number;
  /** The shape so far, or null for the eraser. */
  shape: Shape | null;
  slots: Slots;
}

interface TwoFingers {
  kind: "moving";
  from: Camera;
  held: BoardPoint;
  spread: number;
}

/** A drawing while it is worked on. */
export interface Easel {
  slots: Slots;
  undo: readonly Slots[];
  redo: readonly Slots[];
  camera: Camera;
  size: Size | null;
  /** The finger that a pinch leaves behind rests until it lifts. */
  gesture: OneFinger | TwoFingers | { kind: "resting" } | null;
}

export type EaselAction =
  /** `fingers` lists all that are down, the earliest first. */
  | { type: "touch"; fingers: readonly ScreenPoint[]; time: number; pen: Pen }
  | { type: "scroll"; by: ScreenPoint }
  | { type: "zoom"; at: ScreenPoint; factor: number }
  | { type: "resize"; size: Size }
  | { type: "undo" | "redo" | "fit" };

export const ERASER_REACH = 10;
const LOWEST_ZOOM = 0.25;
const LEAST_DRAG = 4;
/** A mark this short or this young was only the first finger of a pinch. */
const PINCH_START = { travelled: 16, ms: 150 };

export const shapesIn = (slots: Slots): Shape[] => slots.filter((shape) => shape !== null);

export function easelWith(shapes: readonly Shape[]): Easel {
  return { slots: shapes, undo: [], redo: [], camera: { x: 0, y: 0, zoom: 1 }, size: null, gesture: null };
}

const showingAll = (slots: Slots, size: Size): Camera => fitting(boundsOf(shapesIn(slots).map(boxOf)), { ...size, bars: 80 });

/** Ends the gesture, and keeps what it drew or erased as one step. */
export function lifted(easel: Easel): Easel {
  const { gesture, camera } = easel;
  if (gesture?.kind !== "marking") return { ...easel, gesture: null };
  const { shape } = gesture;
  const drawn = shape && (shape.type === "pen" || distance(...endsOf(shape)) * camera.zoom >= LEAST_DRAG);
  const slots = drawn ? [...gesture.slots, shape] : gesture.slots;
  if (slots === easel.slots) return { ...easel, gesture: null };
  return { ...easel, slots, undo: [...easel.undo, easel.slots].slice(-LIMITS.undoSteps), redo: [], gesture: null };
}

function marked({ gesture, camera, slots }: Easel, at: BoardPoint, time: number, { tool, color, width }: Pen): OneFinger {
  const blank = tool === "eraser" ? null : { type: tool, points: [], color, width };
  const mark: OneFinger =
    gesture?.kind === "marking" ? gesture : { kind: "marking", startedAt: time, last: at, travelled: 0, shape: blank, slots };
  const next = { ...mark, last: at, travelled: mark.travelled + distance(mark.last, at) * camera.zoom };

  if (!mark.shape) {
    const left = mark.slots.map((shape) => (shape && isSwept(shape, mark.last, at, ERASER_REACH / camera.zoom) ? null : shape));
    return left.some((shape, index) => shape !== mark.slots[index]) ? { ...next, slots: left } : next;
  }
  const { type, points } = mark.shape;
  const [x, y] = [Math.round(at.x * 10) / 10, Math.round(at.y * 10) / 10];
  if (points.at(-2) === x && points.at(-1) === y) return next;
  return { ...next, shape: { ...mark.shape, points: [...(type === "pen" ? points : points.slice(0, 2)), x, y] } };
}

function pinched(easel: Easel, size: Size, one: ScreenPoint, other: ScreenPoint, time: number): Easel {
  const { gesture, camera } = easel;
  const [middle, spread] = [midpoint(one, other), Math.max(1, distance(one, other))];
  if (gesture?.kind === "moving") {
    const zoom = allowedZoom((gesture.from.zoom * spread) / gesture.spread, gesture.from.zoom, LOWEST_ZOOM);
    return { ...easel, camera: pinning(gesture.held, middle, zoom, size) };
  }
  const meant =
    gesture?.kind === "marking" && gesture.travelled > PINCH_START.travelled && time - gesture.startedAt > PINCH_START.ms;
  return {
    ...(meant ? lifted(easel) : easel),
    gesture: { kind: "moving", from: camera, held: toBoard(camera, size, middle), spread },
  };
}

/** One finger draws or erases, and two move the view. */
export function easelAfter(easel: Easel, action: EaselAction): Easel {
  const { size, camera, gesture, slots } = easel;
  if (action.type === "resize") return { ...easel, size: action.size, camera: size ? camera : showingAll(slots, action.size) };
  if (!size) return easel;

  switch (action.type) {
    case "touch": {
      const [one, other] = action.fingers;
      if (!one) return lifted(easel);
      if (other) return pinched(easel, size, one, other, action.time);
      if (gesture && gesture.kind !== "marking") return { ...easel, gesture: { kind: "resting" } };
      return { ...easel, gesture: marked(easel, toBoard(camera, size, one), action.time, action.pen) };
    }
    case "scroll":
      return { ...easel, camera: panned(camera, action.by) };
    case "zoom":
      return { ...easel, camera: zoomedAbout(camera, size, action.at, camera.zoom * action.factor, LOWEST_ZOOM) };
    case "fit":
      return { ...easel, camera: showingAll(slots, size) };
    case "undo":
    case "redo": {
      const target = easel[action.type].at(-1);
      const back = action.type === "undo" ? "redo" : "undo";
      if (!target || gesture) return easel;
      return { ...easel, slots: target, [action.type]: easel[action.type].slice(0, -1), [back]: [...easel[back], slots] };
    }
  }
}
