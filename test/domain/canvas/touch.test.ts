import fc from "fast-check";
import { expect, test } from "vitest";

import { toBoard, toScreen } from "@/domain/canvas/camera";
import { distance, midpoint } from "@/domain/canvas/geometry";
import { afterTouch } from "@/domain/canvas/touch";

import { cameras, screenPoints, VIEW } from "./arbitraries";

const at = (x, y) => ({ x, y });

/** A pane of glass that takes one event every 16 ms, unless told to wait. */
function glass(around = {}) {
  const pane = {
    camera: { x: 0, y: 0, zoom: 1 },
    view: VIEW,
    lowestZoom: 0.05,
    grab: "view",
    coasting: false,
    ...around,
    time: 0,
    signals: [],
  };
  let touch = { phase: "idle" };
  for (const kind of ["down", "move", "up", "cancel"]) {
    pane[kind] = (...fingers) => {
      const outcome = afterTouch(touch, { kind, fingers, time: (pane.time += 16) }, pane);
      touch = outcome.touch;
      pane.camera = outcome.camera ?? pane.camera;
      if (outcome.signal) pane.signals.push(outcome.signal);
      return pane;
    };
  }
  pane.wait = (ms) => Object.assign(pane, { time: pane.time + ms });
  pane.heard = () => pane.signals.map(({ kind }) => kind);
  return pane;
}

test("whatever fingers do, the camera stays finite and in range, and never moves when one lands or lifts", () => {
  const places = fc.oneof(screenPoints, fc.constant(at(200, 300)));
  const steps = fc.array(fc.tuple(fc.constantFrom("down", "move", "move", "up"), fc.nat(2), places), {
    maxLength: 40,
    size: "max",
  });
  fc.assert(
    fc.property(cameras, fc.constantFrom("view", "thing", "unknown"), steps, (camera, grab, events) => {
      const pane = glass({ camera, grab });
      const fingers = [];
      for (const [kind, finger, place] of events) {
        if (kind === "down") fingers.push(place);
        else if (fingers.length > 0) fingers.splice(finger % fingers.length, 1, ...(kind === "move" ? [place] : []));
        const before = pane.camera;
        pane[kind](...fingers);
        if (kind !== "move") expect(pane.camera).toBe(before);
        const { x, y, zoom } = pane.camera;
        expect(Number.isFinite(x + y) && zoom >= 0.05 && zoom <= 8).toBe(true);
      }
    })
  );
});

test("the point between two fingers stays between them, also at the zoom's stops", () => {
  const pairs = fc.tuple(screenPoints, screenPoints);
  fc.assert(
    fc.property(cameras, pairs, fc.array(pairs, { minLength: 1 }), (camera, start, moves) => {
      const pane = glass({ camera })
        .down(start[0])
        .down(...start);
      const held = toBoard(camera, VIEW, midpoint(...start));
      for (const fingers of moves)
        expect(distance(toScreen(pane.move(...fingers).camera, VIEW, held), midpoint(...fingers))).toBeLessThan(0.001);
    })
  );
});

test("a finger that trembles still taps", () => {
  expect(glass({ grab: "thing" }).down(at(50, 50)).move(at(54, 55)).up().heard()).toEqual(["press", "tap"]);
});

test("a second finger puts a dragged card back", () => {
  const pane = glass({ grab: "thing" }).down(at(50, 50)).move(at(70, 50)).down(at(70, 50), at(200, 50)).up(at(200, 50)).up();
  expect(pane.heard()).toEqual(["press", "lift", "abandon", "abandon", "abandon"]);
});

test("a move made before the board has been searched is not lost, and is no tap", () => {
  const pane = glass({ grab: "unknown" }).down(at(50, 50)).move(at(100, 50));
  expect(pane.camera.x).toBe(0);
  pane.grab = "view";
  expect(pane.move(at(150, 50)).camera.x).toBe(-100);
  expect(glass({ grab: "unknown" }).down(at(50, 50)).move(at(100, 50)).move(at(50, 50)).up().heard()).not.toContain("tap");
});

test("a pan flings at the finger's speed, unless the finger had stopped or was pinching", () => {
  const swipe = () => glass().down(at(50, 50)).move(at(66, 50)).move(at(82, 50)).move(at(98, 50));
  expect(swipe().wait(-16).up().signals.at(-1)).toEqual({ kind: "fling", velocity: { x: 1, y: 0 } });
  expect(swipe().wait(120).up().heard()).not.toContain("fling");
  expect(swipe().down(at(98, 50), at(200, 50)).move(at(20, 50), at(300, 50)).up(at(20, 50)).up().heard()).not.toContain(
    "fling"
  );
});

test("stopping a sliding board opens no card", () => {
  expect(glass({ grab: "thing", coasting: true }).down(at(50, 50)).up().heard()).toEqual(["abandon", "abandon"]);
});
