"worklet";

import { LIMITS } from "../limits";
import { boxAround, centreOf, clamp, encloses, type BoardPoint, type Box, type ScreenPoint, type Size } from "./geometry";

/** The board point at the centre of the view, and the zoom. */
export interface Camera extends BoardPoint {
  zoom: number;
}

export interface Viewport extends Size {
  /** How much the bars cover, at the top and at the bottom. */
  bars: number;
}

const ZOOM = LIMITS.canvasZoom;
const SIDE_MARGIN = 12;
const EDGE = { reach: 40, speed: 0.9 };

export function toBoard(camera: Camera, view: Size, { x, y }: ScreenPoint): BoardPoint {
  return { x: camera.x + (x - view.width / 2) / camera.zoom, y: camera.y + (y - view.height / 2) / camera.zoom };
}

export function toScreen(camera: Camera, view: Size, { x, y }: BoardPoint): ScreenPoint {
  return { x: (x - camera.x) * camera.zoom + view.width / 2, y: (y - camera.y) * camera.zoom + view.height / 2 };
}

export function seenBy(camera: Camera, view: Size): Box {
  return boxAround(camera, { width: view.width / camera.zoom, height: view.height / camera.zoom });
}

/** The camera that shows `point` at `at`. */
export function pinning(point: BoardPoint, at: ScreenPoint, zoom: number, view: Size): Camera {
  return { x: point.x - (at.x - view.width / 2) / zoom, y: point.y - (at.y - view.height / 2) / zoom, zoom };
}

export function panned(camera: Camera, by: ScreenPoint): Camera {
  return { x: camera.x + by.x / camera.zoom, y: camera.y + by.y / camera.zoom, zoom: camera.zoom };
}

/** A zoom within the stops. One already below the lower stop, as after deleting a far card, does not jump up to it. */
export function allowedZoom(wanted: number, current: number, lowest: number): number {
  return clamp(wanted, Math.min(lowest, current), ZOOM.max);
}

export function zoomedAbout(camera: Camera, view: Size, at: ScreenPoint, zoom: number, lowest: number): Camera {
  return pinning(toBoard(camera, view, at), at, allowedZoom(zoom, camera.zoom, lowest), view);
}

function clearPart({ width, height, bars }: Viewport): Size {
  return { width: Math.max(width / 2, width - 2 * SIDE_MARGIN), height: Math.max(height / 3, height - 2 * bars) };
}

/** Shows all of `bounds` between the bars, at 100% at most. */
export function fitting(bounds: Box | null, view: Viewport): Camera {
  if (!bounds) return { x: 0, y: 0, zoom: 1 };
  const { width, height } = clearPart(view);
  const zoom = Math.min(1, width / bounds.width, height / bounds.height);
  return zoom > 0 ? { ...centreOf(bounds), zoom } : { x: 0, y: 0, zoom: 1 };
}

/** 5%, or less on a board too large for that. */
export function lowestZoom(bounds: Box | null, view: Viewport): number {
  return Math.min(ZOOM.min, fitting(bounds, view).zoom);
}

export function openingCamera(saved: Camera | undefined, bounds: Box | null, view: Viewport): Camera {
  const isSound = saved && [saved.x, saved.y].every(Number.isFinite) && saved.zoom > 0 && saved.zoom <= ZOOM.max;
  return isSound ? { x: saved.x, y: saved.y, zoom: saved.zoom } : fitting(bounds, view);
}

/** Shows a card whole and readable, and stays where it is if it already does. */
export function revealing(card: Box, camera: Camera, view: Viewport): Camera {
  if (camera.zoom < 0.5) return fitting(card, view);
  const centred = { ...centreOf(card), zoom: camera.zoom };
  return [camera, centred].find((choice) => encloses(seenBy(choice, clearPart(view)), card)) ?? fitting(card, view);
}

export function doubleTapZoom(zoom: number): number {
  return zoom >= 0.75 && zoom < 1.5 ? 2 : 1;
}

/** Part of the way from one camera to another. Zoom changes at an even rate, and a point common to both stays put. */
export function between(from: Camera, to: Camera, part: number): Camera {
  if (part >= 1) return to;
  const zoom = from.zoom * (to.zoom / from.zoom) ** part;
  const way = Math.abs(to.zoom / from.zoom - 1) < 1e-6 ? part : (1 / zoom - 1 / from.zoom) / (1 / to.zoom - 1 / from.zoom);
  return { x: from.x + (to.x - from.x) * way, y: from.y + (to.y - from.y) * way, zoom };
}

/** How fast the view travels, in points a millisecond, while something is dragged to `at`. */
export function edgeVelocity(at: ScreenPoint, view: Viewport): ScreenPoint {
  const along = (place: number, length: number, reach: number): number =>
    EDGE.speed * (clamp(1 - (length - place) / reach, 0, 1) ** 2 - clamp(1 - place / reach, 0, 1) ** 2);
  return { x: along(at.x, view.width, EDGE.reach), y: along(at.y, view.height, Math.max(EDGE.reach, view.bars)) };
}

export function seenBetweenBars(camera: Camera, view: Viewport): Box {
  return seenBy(camera, clearPart(view));
}
