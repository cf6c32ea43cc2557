import fc from "fast-check";
import { expect, test } from "vitest";

import { fitting, seenBy } from "@/domain/canvas/camera";
import { coverageFor, stillCovers } from "@/domain/canvas/coverage";
import { boundsOf, distance, encloses, overlaps } from "@/domain/canvas/geometry";
import { mapOf, MINIMAP, windowOn } from "@/domain/canvas/minimap";
import { within } from "@/domain/canvas/nearby";
import { cardsToMount, MOST, originFor } from "@/domain/canvas/scene";
import { sketchPaths } from "@/domain/canvas/sketch";

import { boxesWithin, cameras, VIEW } from "./arbitraries";

const cardsAt = (count, placeOf) =>
  Array.from({ length: count }, (_, z) => ({ id: `n${z}`, z, width: 172, height: 160, ...placeOf(z) }));
const grid = cardsAt(10_000, (index) => ({ x: (index % 100) * 220, y: Math.floor(index / 100) * 220 }));
const resting = (camera, view = VIEW) => coverageFor(camera, camera, view);
const marksIn = (cards, coverage) =>
  sketchPaths(within(cards, coverage.region), coverage, () => "all")
    .get("all")
    .match(/M[^M]+/g);

test("fresh coverage holds the view however the camera moves, so drawing never chases itself", () => {
  fc.assert(
    fc.property(cameras, cameras, (camera, before) => {
      const coverage = coverageFor(camera, before, VIEW);
      expect(encloses(coverage.region, seenBy(camera, VIEW))).toBe(true);
      expect(stillCovers(coverage, camera, before, VIEW)).toBe(true);
      expect(coverage.region.height * coverage.zoom).toBeLessThan(2.2 * VIEW.height);
    })
  );
});

test("a long pan never shows a card that is not mounted, and draws afresh on few of its frames", () => {
  let camera = { x: 500, y: 500, zoom: 1 };
  let coverage = resting(camera);
  let redraws = 0;
  for (let frame = 0; frame < 300; frame++) {
    const before = camera;
    camera = { ...camera, x: camera.x + 9, y: camera.y + 14 };
    const mounted = cardsToMount(grid, coverage);
    const seen = seenBy(camera, VIEW);
    expect(grid.filter((card) => overlaps(card, seen) && !mounted.includes(card))).toEqual([]);
    expect(mounted.length).toBeLessThan(70);
    if (!stillCovers(coverage, camera, before, VIEW)) [coverage, redraws] = [coverageFor(camera, before, VIEW), redraws + 1];
  }
  expect(redraws).toBeLessThan(15);
});

test("what is found in a region does not depend on the regions asked about before", () => {
  fc.assert(
    fc.property(fc.array(boxesWithin(1500), { maxLength: 80, size: "max" }), fc.array(boxesWithin(1500)), (boxes, regions) => {
      for (const region of regions) expect(within(boxes, region)).toEqual(boxes.filter((box) => overlaps(box, region)));
    })
  );
});

test("far out, a full board is sketched and not mounted, while a sparse one keeps its cards", () => {
  const coverage = resting({ x: 11_000, y: 11_000, zoom: 0.1 });
  expect(cardsToMount(grid, coverage)).toEqual([]);
  expect(marksIn(grid, coverage)).toHaveLength(grid.filter((card) => overlaps(card, coverage.region)).length);
  expect(cardsToMount(grid.slice(5050, 5053), coverage)).toHaveLength(3);
});

test("on a large screen, the cards left to the sketch are those farthest from the middle", () => {
  const camera = { x: 11_000, y: 11_000, zoom: 0.35 };
  const mounted = cardsToMount(grid, resting(camera, { width: 2560, height: 1440 }));
  expect(mounted).toHaveLength(MOST.readable);
  expect(grid.filter((card) => distance(card, camera) < 1500 && !mounted.includes(card))).toEqual([]);
});

test("of 10,000 cards in one pile only the top few are mounted, and a card beside the pile is too", () => {
  const cards = cardsAt(10_000, (index) => ({ x: 0, y: index === 0 ? 200 : 0 }));
  const coverage = resting({ x: 0, y: 0, zoom: 1 });
  expect(cardsToMount(cards, coverage).map(({ id }) => id)).toEqual(["n0", "n9996", "n9997", "n9998", "n9999"]);
  expect(marksIn(cards, coverage)).toHaveLength(2);
});

test("cards a million units apart both leave a mark that can be seen", () => {
  const cards = cardsAt(2, (index) => ({ x: index * 1e6, y: 0 }));
  expect(marksIn(cards, resting(fitting(boundsOf(cards), VIEW)))).toEqual([
    expect.stringContaining("h4v4"),
    expect.stringContaining("h4v4"),
  ]);
});

test("views are placed near enough to the origin for 32-bit floats, and the origin seldom moves", () => {
  fc.assert(
    fc.property(cameras, (camera) => {
      const origin = originFor(resting(camera));
      const left = camera.x + 0.3 - origin.x;
      expect(Math.abs(Math.fround(left) - left) * camera.zoom).toBeLessThan(0.01);
      expect(originFor(resting({ ...camera, x: origin.x + 500, y: origin.y }), origin)).toBe(origin);
    })
  );
});

test("the view's outline stays on the minimap, wherever the view is", () => {
  fc.assert(
    fc.property(boxesWithin(1e6), cameras, (bounds, camera) => {
      expect(encloses({ x: 0, y: 0, ...MINIMAP }, windowOn(mapOf(bounds), seenBy(camera, VIEW)))).toBe(true);
    })
  );
});
