import fc from "fast-check";
import { expect, test } from "vitest";

import { caughtBy, resized, tidied } from "@/domain/canvas/arrange";
import { curveBetween, pointAlong } from "@/domain/canvas/arrows";
import { arrowsOf } from "@/domain/canvas/content";
import { freeSpot } from "@/domain/canvas/freeSpot";
import { holds, overlaps } from "@/domain/canvas/geometry";
import { hitAt, needsHold } from "@/domain/canvas/hit";

import { aConnector, aFace, aFrame, checklist } from "../../support/canvas";
import { boxesWithin, VIEW } from "./arbitraries";

const SIZE = { width: 172, height: 120 };
const NONE = new Set();

test("a new card takes the centre if it is free, and otherwise the nearest side", () => {
  expect(freeSpot([], { x: 0, y: 0 }, SIZE)).toEqual({ x: -86, y: -60 });
  expect(freeSpot([{ x: -86, y: -60, ...SIZE }], { x: 0, y: 0 }, SIZE)).toEqual({ x: -86, y: 76 });
  expect(freeSpot([{ x: -9000, y: -9000, width: 12_000, height: 18_000 }], { x: 0, y: 0 }, SIZE)).toEqual({ x: 3016, y: -60 });
});

test("a new card never covers another", () => {
  fc.assert(
    fc.property(fc.array(boxesWithin(700), { maxLength: 60, size: "max" }), (taken) => {
      const placed = { ...freeSpot(taken, { x: 0.4, y: 0.7 }, SIZE), ...SIZE };
      expect(taken.filter((box) => overlaps(box, placed))).toEqual([]);
    })
  );
});

test("tidied cards do not overlap, and tidying again changes nothing", () => {
  const tidy = (cards) => tidied(cards).map((placement) => ({ ...cards.find(({ id }) => id === placement.id), ...placement }));
  fc.assert(
    fc.property(fc.array(boxesWithin(500), { maxLength: 20, size: "max" }), (boxes) => {
      const cards = tidy(boxes.map((box, id) => ({ ...box, id })));
      expect(cards).toHaveLength(boxes.length);
      expect(cards.filter((card) => cards.some((other) => other !== card && overlaps(card, other)))).toEqual([]);
      expect(tidy(cards)).toEqual(cards);
    })
  );
});

test("a card cannot be pulled inside out, or past the largest size", () => {
  const card = aFace({ id: "a" });
  expect(resized(card, { x: -900, y: 1e6 })).toEqual({ id: "a", width: 96, height: 2400, autoHeight: false });
});

test("a connector stays inside the reach by which it is culled", () => {
  fc.assert(
    fc.property(boxesWithin(900), boxesWithin(900), fc.nat(10), (a, b, tenths) => {
      const [{ from, to, ...reach }] = arrowsOf([aConnector("a", "b")], [{ ...a, id: "a" }], [{ ...b, id: "b" }]);
      expect(holds(reach, pointAlong(curveBetween(from, to), tenths / 10))).toBe(true);
    })
  );
});

const faces = [
  aFace({ id: "top", z: 2, title: "Market", body: checklist("Bread", "Basil") }),
  aFace({ id: "under", z: 1, x: 20 }),
  aFace({ id: "far", x: 600, y: 18 }),
];
const frames = [aFrame({ id: "frame", x: -20, y: -20 })];
const content = { faces, frames, arrows: arrowsOf([aConnector("top", "far"), aConnector("top", "trashed")], faces, frames) };

test.each([
  ["the top card of two", 90, 20, 1, { part: "body", item: { id: "top" } }],
  ["a checkbox", 20, 70, 1, { part: "task", index: 1 }],
  ["the words beside a checkbox", 60, 70, 1, { part: "body" }],
  ["a checkbox too small to aim at", 20, 70, 0.2, { part: "body" }],
  ["a card's corner", 166, 87, 1, { part: "corner", item: { id: "top" } }],
  ["a frame's name", 0, -40, 1, { part: "body", item: { id: "frame" } }],
  ["a frame's name from far out", 300, -200, 0.1, { item: { id: "frame" } }],
  ["a frame's corner", 305, 262, 1, { part: "corner", item: { id: "frame" } }],
  ["a connector", 480, 55, 1, { part: "arrow", arrow: { id: "top-far" } }],
])("a touch on %s is understood", (_, x, y, zoom, hit) => {
  expect(hitAt(content, { x, y }, zoom, NONE)).toMatchObject(hit);
});

test("the inside of a frame is open board, and a box catches a frame only by going round it", () => {
  expect(hitAt(content, { x: 100, y: 200 }, 1, NONE)).toBeNull();
  expect(caughtBy({ x: 180, y: 0, width: 5, height: 5 }, content)).toEqual(["under"]);
  expect(caughtBy({ x: -30, y: -30, width: 400, height: 400 }, content)).toEqual(["top", "under", "frame"]);
});

test("a swipe pans over a card that fills the view, and over a crowd seen from far out", () => {
  const crowd = { faces: Array.from({ length: 100 }, (_, index) => ({ ...faces[0], y: index * 30 })) };
  const holdsAt = (zoom, board) => needsHold({ part: "body", item: faces[0] }, board, { x: 0, y: 0, zoom }, VIEW);
  expect([0.1, 1, 8].map((zoom) => holdsAt(zoom, content))).toEqual([false, false, true]);
  expect([0.1, 1].map((zoom) => holdsAt(zoom, crowd))).toEqual([true, false]);
});
