import fc from "fast-check";
import { expect, test } from "vitest";

import { bareBundle } from "@/domain/notes/bundle";
import { faceOf } from "@/domain/notes/face";
import { distanceM, moved, offsetOf } from "@/domain/places/geo";
import { listPlaces } from "@/domain/places/list";
import { chooseCircles, circleKey, isInside } from "@/domain/places/regions";
import { frameAround, pointOf, positionAt, showsWhole } from "@/domain/places/sketch";

import { aNote } from "../../support/library";
import { aPlace, MARKET, northOfMarket } from "../../support/places";

const degrees = (max) => fc.integer({ min: -max * 1e5, max: max * 1e5 }).map((value) => value / 1e5);
const position = fc.record({ lat: degrees(90), lng: degrees(180) });
const circle = fc.record({ lat: degrees(90), lng: degrees(180), radiusM: fc.integer({ min: 100, max: 1000 }) });
const nearby = fc.record({ east: fc.integer({ min: -5000, max: 5000 }), north: fc.integer({ min: -5000, max: 5000 }) });

test.each([
  ["along a meridian", MARKET, { lat: 52.53, lng: 13.405 }, 1112],
  ["across the date line", { lat: 0, lng: 179.999 }, { lat: 0, lng: -179.999 }, 222],
  ["across the pole", { lat: 89.999, lng: 0 }, { lat: 89.999, lng: 180 }, 222],
  ["to the far side of the earth", { lat: 10, lng: 20 }, { lat: -10, lng: -160 }, 20_015_114],
])("distances are right %s", (_, from, to, metres) => {
  expect(Math.round(distanceM(from, to))).toBe(metres);
});

test("moving by an offset and measuring it agree, anywhere on earth", () => {
  fc.assert(
    fc.property(position, nearby, (from, offset) => {
      const to = moved(from, offset);
      const { east, north } = offsetOf(from, to);
      return Math.abs(to.lng) <= 180 && Math.hypot(east - offset.east, north - offset.north) < 0.01;
    })
  );
});

test("the choice is the 20 circles with the nearest edges", () => {
  fc.assert(
    fc.property(fc.array(circle, { maxLength: 60, size: "max" }), position, (circles, user) => {
      const toEdge = (one) => Math.abs(distanceM(user, one) - one.radiusM);
      const chosen = chooseCircles([...circles, ...circles], user);
      const furthest = Math.max(...[...chosen.values()].map(toEdge));
      expect(chosen.size).toBe(Math.min(20, new Set(circles.map(circleKey)).size));
      expect(circles.filter((one) => !chosen.has(circleKey(one)) && toEdge(one) < furthest)).toEqual([]);
    })
  );
});

test("a wide circle with a far centre comes before small ones whose centres are nearer", () => {
  const wide = { ...northOfMarket(1050), radiusM: 1000 };
  const small = Array.from({ length: 20 }, (_, index) => ({ ...northOfMarket(300 + index), radiusM: 100 }));
  expect(chooseCircles([...small, wide], MARKET).has(circleKey(wide))).toBe(true);
});

test("a rough fix says nothing about a circle near it", () => {
  const sides = [0, 1000, 5000].map((metres) => isInside(aPlace("milk"), { ...northOfMarket(metres), accuracyM: 2000 }));
  expect(sides).toEqual([undefined, undefined, false]);
});

test("the sketch shows the whole circle and the user's direction, and a tap finds the spot again", () => {
  fc.assert(
    fc.property(circle, nearby, (pin, offset) => {
      const frame = frameAround(pin, moved(pin, offset), 288, 230);
      const { x, y } = pointOf(frame, moved(pin, offset));
      expect(showsWhole(frame, pin)).toBe(true);
      expect(Math.min(x, y, 288 - x, 230 - y)).toBeGreaterThan(14);
      expect(distanceM(positionAt(frame, pointOf(frame, pin)), pin)).toBeLessThan(0.1);
    })
  );
});

test("the list runs from near to far, and ends with one bare row for each locked note", () => {
  const faceWith = (fields, distances) =>
    faceOf({
      ...bareBundle(aNote(fields)),
      locationReminders: distances.map((metres) => aPlace("any", northOfMarket(metres))),
    });
  const secret = faceWith({ title: "Secret", locked: true }, [10, 20]);
  const errands = faceWith({ title: "Errands" }, [9000, 300]);
  const rows = listPlaces([secret, secret, errands, errands, faceWith({ title: "Keys" }, [1000])], MARKET);
  expect(rows.map(({ face, distance }) => [face.title, distance && Math.round(distance)])).toEqual([
    ["Errands", 300],
    ["Keys", 1000],
    ["Errands", 9000],
    ["Secret", null],
  ]);
});
