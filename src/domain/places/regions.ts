import { LIMITS } from "../limits";
import { distanceM, type Circle, type Fix, type Position } from "./geo";

/** A circle as the system is asked to watch it. */
export interface Region extends Circle {
  id: string;
}

/** Once inside, one has left only this far beyond the edge. A position that wavers on the edge then crosses nothing. */
export const EXIT_MARGIN_M = 50;

/** Reminders with the same circle share one region, and one side. */
export const circleKey = ({ lat, lng, radiusM }: Circle): string => `${lat},${lng},${radiusM}`;

/** The two sizes have different ids, so that a late report about one is not taken for the other. */
export function regionOf(circle: Circle, inside = false): Region {
  const { lat, lng, radiusM } = circle;
  return { id: circleKey(circle) + (inside ? "+" : ""), lat, lng, radiusM: radiusM + (inside ? EXIT_MARGIN_M : 0) };
}

/** The circles to watch, by key: as many as the system allows, with the nearest edges. */
export function chooseCircles(circles: readonly Circle[], position: Position | null): Map<string, Circle> {
  const ranked = circles
    .map((circle) => ({ circle, toEdge: position ? Math.abs(distanceM(position, circle) - circle.radiusM) : 0 }))
    .sort((a, b) => a.toEdge - b.toEdge);
  const chosen = new Map<string, Circle>();
  for (const { circle } of ranked) {
    if (chosen.size === LIMITS.watchedRegions) break;
    chosen.set(circleKey(circle), circle);
  }
  return chosen;
}

/** Whether a fix lies in a circle, or undefined where it is too rough to tell. The exit margin absorbs small errors. */
export function isInside(circle: Circle, fix: Fix): boolean | undefined {
  const beyondEdge = distanceM(fix, circle) - circle.radiusM;
  return Math.abs(beyondEdge) < fix.accuracyM - EXIT_MARGIN_M / 2 ? undefined : beyondEdge <= 0;
}
