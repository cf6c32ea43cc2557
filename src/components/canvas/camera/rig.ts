"worklet";

import type { SharedValue } from "react-native-reanimated";

import { between, edgeVelocity, panned, toBoard, type Camera, type Viewport } from "@/domain/canvas/camera";
import { offset, type BoardPoint, type ScreenPoint } from "@/domain/canvas/geometry";
import { afterTouch, type Grab, type Signal, type Touch, type TouchInput } from "@/domain/canvas/touch";

/** What changes on every frame of a gesture. It lives on the UI thread, outside React. */
export interface Rig {
  camera: SharedValue<Camera>;
  /** The camera's zoom alone, for what need not follow a pan. */
  zoom: SharedValue<number>;
  lowestZoom: SharedValue<number>;
  moving: SharedValue<boolean>;
  /** The motion that the camera is making by itself. Starting another ends it. */
  motion: SharedValue<{ turn: number; goal?: Camera; coastsUntil?: number }>;
  touch: SharedValue<Touch>;
  grab: SharedValue<Grab>;
  /** How far the thing under the finger has been dragged. */
  dragged: SharedValue<BoardPoint>;
}

const GLIDE_MS = 320;
/** Speeds are in points a millisecond. A fling loses 63% of its speed every `decayMs`. */
const COAST = { decayMs: 280, noticeable: 0.15, slowest: 0.03 };
const EDGE_WAIT_MS = 200;
const WHEEL_REST_MS = 120;

function aim(rig: Rig, camera: Camera): void {
  rig.camera.set(camera);
  rig.zoom.set(camera.zoom);
}

/** Calls `frame` with the time gone by, until it gives false. */
function drive(rig: Rig, frame: (ms: number) => boolean, about?: { goal?: Camera; coastsUntil?: number }): void {
  const turn = rig.motion.get().turn + 1;
  const start = performance.now();
  rig.motion.set({ turn, ...about });
  rig.moving.set(true);
  const next = (): void => {
    if (rig.motion.get().turn !== turn) return;
    if (frame(performance.now() - start)) return void requestAnimationFrame(next);
    rig.motion.set({ turn });
    rig.moving.set(false);
  };
  requestAnimationFrame(next);
}

export function glide(rig: Rig, goal: Camera, atOnce: boolean): void {
  const from = rig.camera.get();
  const frame = (ms: number): boolean => {
    const part = atOnce ? 1 : Math.min(1, ms / GLIDE_MS);
    aim(rig, between(from, goal, 1 - (1 - part) ** 3));
    return part < 1;
  };
  drive(rig, frame, { goal });
}

/** One notch of a wheel. The view counts as moving until the notches stop. */
export function nudge(rig: Rig, camera: Camera): void {
  drive(rig, (ms) => ms < WHEEL_REST_MS);
  aim(rig, camera);
}

function coast(rig: Rig, velocity: ScreenPoint): void {
  const from = rig.camera.get();
  const timeToSlowTo = (speed: number): number => COAST.decayMs * Math.log(Math.hypot(velocity.x, velocity.y) / speed);
  const frame = (ms: number): boolean => {
    const way = COAST.decayMs * (Math.exp(-ms / COAST.decayMs) - 1);
    aim(rig, panned(from, { x: velocity.x * way, y: velocity.y * way }));
    return ms < timeToSlowTo(COAST.slowest);
  };
  drive(rig, frame, { coastsUntil: performance.now() + timeToSlowTo(COAST.noticeable) });
}

/** Keeps what is dragged under the finger, and gives the speed at which the view should follow. */
function carry(rig: Rig, view: Viewport): ScreenPoint | null {
  const touch = rig.touch.get();
  if (touch.phase !== "dragging") return null;
  rig.dragged.set(offset(touch.from, toBoard(rig.camera.get(), view, touch.at)));
  const velocity = edgeVelocity(touch.at, view);
  return velocity.x === 0 && velocity.y === 0 ? null : velocity;
}

function scrollAtEdge(rig: Rig, view: Viewport): void {
  let last = EDGE_WAIT_MS;
  drive(rig, (ms) => {
    const velocity = carry(rig, view);
    if (!velocity || ms <= last) return velocity !== null;
    const time = Math.min(50, ms - last);
    last = ms;
    aim(rig, panned(rig.camera.get(), { x: velocity.x * time, y: velocity.y * time }));
    return carry(rig, view) !== null;
  });
}

/** Applies a touch to the rig, and gives what the rest of the app must hear of it. */
export function feed(rig: Rig, view: Viewport, kind: TouchInput["kind"], fingers: ScreenPoint[]): Signal | undefined {
  const input = { kind, fingers, time: performance.now() };
  const { turn, coastsUntil = 0 } = rig.motion.get();
  const around = {
    camera: rig.camera.get(),
    view,
    lowestZoom: rig.lowestZoom.get(),
    grab: rig.grab.get(),
    coasting: input.time < coastsUntil,
  };
  const { touch, camera, signal } = afterTouch(rig.touch.get(), input, around);
  rig.touch.set(touch);

  if (signal?.kind === "fling") coast(rig, signal.velocity);
  else if (signal) {
    rig.motion.set({ turn: turn + 1 });
    rig.moving.set(touch.phase === "steering");
  }
  if (signal?.kind === "press") rig.grab.set("unknown");
  if (camera) aim(rig, camera);
  if (carry(rig, view) && !rig.moving.get()) scrollAtEdge(rig, view);
  return signal;
}
