import fc from "fast-check";
import { expect, test } from "vitest";

import {
  between,
  edgeVelocity,
  fitting,
  lowestZoom,
  openingCamera,
  revealing,
  seenBy,
  toBoard,
  toScreen,
  zoomedAbout,
} from "@/domain/canvas/camera";
import { boundsOf, distance, encloses, grown } from "@/domain/canvas/geometry";

import { boxesWithin, cameras, screenPoints, VIEW, zooms } from "./arbitraries";

test("the point that is zoomed about stays put, at the end and on every frame of the glide", () => {
  fc.assert(
    fc.property(cameras, screenPoints, zooms, fc.integer({ min: 0, max: 10 }), (camera, at, zoom, tenths) => {
      const onTheWay = between(camera, zoomedAbout(camera, VIEW, at, zoom, 0.05), tenths / 10);
      expect(distance(toScreen(onTheWay, VIEW, toBoard(camera, VIEW, at)), at)).toBeLessThan(0.001);
    })
  );
});

test("Fit all shows every card, at a zoom that a pinch can reach too", () => {
  fc.assert(
    fc.property(fc.array(boxesWithin(1e6), { minLength: 1 }), (cards) => {
      const camera = fitting(boundsOf(cards), VIEW);
      expect(cards.every((card) => encloses(seenBy(camera, VIEW), card))).toBe(true);
      expect(camera.zoom).toBeLessThanOrEqual(1);
      expect(lowestZoom(boundsOf(cards), VIEW)).toBe(Math.min(0.05, camera.zoom));
    })
  );
});

test("a revealed card is wholly in view, and revealing it again moves nothing", () => {
  fc.assert(
    fc.property(boxesWithin(1e6), cameras, (card, camera) => {
      const shown = revealing(card, camera, VIEW);
      expect(encloses(grown(seenBy(shown, VIEW), 0.001), card)).toBe(true);
      expect(revealing(card, shown, VIEW)).toEqual(shown);
    })
  );
});

test.each([{ x: null }, { y: Infinity }, { zoom: 0 }, { zoom: NaN }, { zoom: 900 }])(
  "a saved view with %o gives way to one of the notes",
  (damage) => {
    const bounds = { x: 5000, y: 0, width: 100, height: 100 };
    expect(openingCamera({ x: 0, y: 0, zoom: 1, ...damage }, bounds, VIEW)).toEqual({ x: 5050, y: 50, zoom: 1 });
  }
);

test("a zoom below the lower stop neither jumps up to it nor goes lower", () => {
  const camera = { x: 0, y: 0, zoom: 0.01 };
  expect(zoomedAbout(camera, VIEW, { x: 0, y: 0 }, 0.005, 0.05).zoom).toBe(0.01);
  expect(zoomedAbout(camera, VIEW, { x: 0, y: 0 }, 0.02, 0.05).zoom).toBe(0.02);
});

test("the view follows a drag only near an edge, and faster the nearer it is", () => {
  const speedAt = (x) => edgeVelocity({ x, y: 400 }, VIEW).x;
  expect(edgeVelocity({ x: 200, y: 400 }, VIEW)).toEqual({ x: 0, y: 0 });
  expect(speedAt(385)).toBeGreaterThan(speedAt(360));
  expect(speedAt(5)).toBeCloseTo(-speedAt(385));
  expect(speedAt(900)).toBe(speedAt(390));
});
