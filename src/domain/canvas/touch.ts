"worklet";

import { allowedZoom, pinning, toBoard, type Camera } from "./camera";
import { distance, midpoint, offset, type BoardPoint, type ScreenPoint, type Size } from "./geometry";

/** A finger may stray this far and still be tapping. */
const SLOP = 8;
/** Fingers nearer than this say nothing about scale. */
const LEAST_SPREAD = 12;
const FLING = { windowMs: 100, slowest: 0.25, fastest: 6 };

/** What a finger has landed on. It is unknown until the board has been searched. */
export type Grab = "unknown" | "view" | "thing";

export type Touch =
  | { phase: "idle" }
  | { phase: "pressing"; at: ScreenPoint; strayed: boolean }
  | { phase: "dragging"; from: BoardPoint; at: ScreenPoint }
  /** `point` stays between the fingers. `zoom` and `spread` are as they were when a finger last landed or lifted. */
  | { phase: "steering"; point: BoardPoint; zoom: number; spread: number; trail: { at: ScreenPoint; time: number }[] };

export interface TouchInput {
  kind: "down" | "move" | "up" | "cancel";
  /** The fingers that are on the glass afterwards. */
  fingers: readonly ScreenPoint[];
  time: number;
}

export interface Surroundings {
  camera: Camera;
  view: Size;
  lowestZoom: number;
  grab: Grab;
  /** A finger that stops a sliding board neither opens nor moves the card that it lands on. */
  coasting: boolean;
}

export type Signal =
  | { kind: "press" | "tap"; at: ScreenPoint; time: number }
  | { kind: "lift" | "abandon" }
  | { kind: "drop"; by: BoardPoint }
  | { kind: "fling"; velocity: ScreenPoint };

export interface Outcome {
  touch: Touch;
  camera?: Camera;
  signal?: Signal;
}

function gripOf(first: ScreenPoint, second: ScreenPoint, camera: Camera, view: Size): Touch & { phase: "steering" } {
  const point = toBoard(camera, view, midpoint(first, second));
  return { phase: "steering", point, zoom: camera.zoom, spread: distance(first, second), trail: [] };
}

/** Always from the grip and never from the last move, so that nothing drifts at the zoom's stops. */
function steered(grip: Touch & { phase: "steering" }, first: ScreenPoint, input: TouchInput, around: Surroundings): Outcome {
  const second = input.fingers[1];
  const pinching = second && grip.spread >= LEAST_SPREAD;
  const zoom = pinching
    ? allowedZoom((grip.zoom * distance(first, second)) / grip.spread, grip.zoom, around.lowestZoom)
    : grip.zoom;
  const camera = pinning(grip.point, midpoint(first, second ?? first), zoom, around.view);
  if (second) return { camera, touch: pinching ? grip : gripOf(first, second, camera, around.view) };
  const trail = [...grip.trail.filter(({ time }) => input.time - time <= FLING.windowMs), { at: first, time: input.time }];
  return { camera, touch: { ...grip, trail } };
}

function lastSignal(touch: Touch, now: number, { camera, view }: Surroundings): Signal {
  if (touch.phase === "pressing" && !touch.strayed) return { kind: "tap", at: touch.at, time: now };
  if (touch.phase === "dragging") return { kind: "drop", by: offset(touch.from, toBoard(camera, view, touch.at)) };
  const trail = touch.phase === "steering" ? touch.trail.filter(({ time }) => now - time <= FLING.windowMs) : [];
  const [start, end] = [trail[0], trail[trail.length - 1]];
  if (!start || !end || now <= start.time) return { kind: "abandon" };
  const way = distance(start.at, end.at);
  const time = Math.max(now - start.time, way / FLING.fastest);
  const { x, y } = offset(start.at, end.at);
  return way / time < FLING.slowest ? { kind: "abandon" } : { kind: "fling", velocity: { x: x / time, y: y / time } };
}

/** The whole of what fingers do on the canvas. It works from their own positions, so no part of a move is lost. */
export function afterTouch(touch: Touch, input: TouchInput, around: Surroundings): Outcome {
  const { camera, view, grab } = around;
  const [first, second] = input.fingers;
  if (touch.phase === "idle" && input.kind !== "down") return { touch };
  if (input.kind === "cancel") return { touch: { phase: "idle" }, signal: { kind: "abandon" } };
  if (!first) return { touch: { phase: "idle" }, signal: lastSignal(touch, input.time, around) };
  if (input.kind === "down" && !second && !around.coasting) {
    return { touch: { phase: "pressing", at: first, strayed: false }, signal: { kind: "press", at: first, time: input.time } };
  }
  if (input.kind !== "move") return { touch: gripOf(first, second ?? first, camera, view), signal: { kind: "abandon" } };

  if (touch.phase === "steering") return steered(touch, first, input, around);
  if (touch.phase === "dragging") return { touch: { ...touch, at: first } };
  if (touch.phase === "idle" || (!touch.strayed && distance(touch.at, first) <= SLOP)) return { touch };
  if (grab === "unknown") return { touch: { ...touch, strayed: true } };
  if (grab === "thing") {
    return { touch: { phase: "dragging", from: toBoard(camera, view, touch.at), at: first }, signal: { kind: "lift" } };
  }
  return { ...steered(gripOf(touch.at, touch.at, camera, view), first, input, around), signal: { kind: "abandon" } };
}
