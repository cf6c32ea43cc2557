import fc from "fast-check";
import { expect, test } from "vitest";

import { toBoard } from "@/domain/canvas/camera";
import { easelAfter, easelWith, shapesIn } from "@/domain/drawing/easel";
import { parseShapes, SHAPE_TYPES } from "@/domain/drawing/shapes";

const SIZE = { width: 400, height: 800 };

/** An empty easel, whose origin is at (200, 400) on the screen. */
function hand() {
  let time = 0;
  const self = {
    easel: easelAfter(easelWith([]), { type: "resize", size: SIZE }),
    tool: "pen",
    shapes: () => shapesIn(self.easel.slots),
    send: (type) => void (self.easel = easelAfter(self.easel, { type })),
    touch(afterMs, ...points) {
      const pen = { tool: self.tool, color: "#C22F42", width: 4 };
      const fingers = points.map(([x, y]) => ({ x, y }));
      self.easel = easelAfter(self.easel, { type: "touch", fingers, time: (time += afterMs), pen });
    },
    drag(tool, ...points) {
      self.tool = tool;
      for (const point of points) self.touch(16, point);
      self.touch(16);
    },
  };
  return self;
}

test("a pen keeps every point from the very first, and a tap leaves a dot", () => {
  const { drag, shapes } = hand();
  drag("pen", [200, 400], [201, 400], [201, 400], [203, 402]);
  drag("pen", [250, 450]);
  expect(shapes()).toEqual([
    { type: "pen", points: [0, 0, 1, 0, 3, 2], color: "#C22F42", width: 4 },
    { type: "pen", points: [50, 50], color: "#C22F42", width: 4 },
  ]);
});

test.each(["line", "rect", "circle", "arrow"])("a %s keeps the two ends of its drag, and a tap makes none", (type) => {
  const { drag, shapes } = hand();
  drag(type, [200, 400], [390, 10], [300, 450]);
  drag(type, [100, 100], [101, 101]);
  expect(shapes()).toMatchObject([{ type, points: [0, 0, 100, 50] }]);
});

test.each([
  ["3 px, 40 ms", 3, 40, 0],
  ["3 px, a second", 3, 1000, 0],
  ["40 px, 60 ms", 40, 60, 0],
  ["100 px, a second", 100, 1000, 1],
])("a finger that moves %s before a second lands and both spread", (_, pixels, ms, kept) => {
  const { touch, shapes } = hand();
  touch(0, [100, 400]);
  touch(0, [100 + pixels, 400]);
  touch(ms, [100 + pixels, 400], [300, 400]);
  touch(200, [50, 400], [350, 400]);
  touch(200, [50, 400]);
  touch(200, [60, 600]);
  touch(16);
  expect(shapes()).toHaveLength(kept);
});

test("a pinch keeps the point between the fingers, and later strokes land under the finger", () => {
  const user = hand();
  user.touch(0, [200, 400], [300, 400]);
  user.touch(100, [150, 400], [350, 400]);
  user.touch(16);
  expect(toBoard(user.easel.camera, SIZE, { x: 250, y: 400 })).toEqual({ x: 50, y: 0 });
  user.drag("line", [250, 400], [350, 500]);
  expect(user.shapes()[0].points).toEqual([50, 0, 100, 50]);
});

test.each(SHAPE_TYPES)("one quick sweep of the eraser removes a %s that it only passes over", (type) => {
  const { drag, shapes } = hand();
  drag(type, [100, 300], [300, 500]);
  drag("pen", [20, 20], [40, 40]);
  drag("eraser", [200, 100], [200, 700]);
  expect(shapes().map(({ points }) => points)).toEqual([[-180, -380, -160, -360]]);
});

test.each(["rect", "circle"])("erasing inside a %s leaves it, and is no step to undo", (type) => {
  const user = hand();
  user.drag(type, [100, 300], [300, 500]);
  user.drag("eraser", [180, 400], [220, 400]);
  expect([user.shapes().length, user.easel.undo.length]).toEqual([1, 1]);
});

test("whatever the fingers do, the shapes can be stored, and undo and redo lead to the blank page and back", () => {
  const point = fc.tuple(fc.integer({ min: 0, max: 400 }), fc.integer({ min: 0, max: 800 }));
  const step = fc.tuple(fc.constantFrom(...SHAPE_TYPES, "eraser"), fc.nat(300), fc.array(point, { maxLength: 2 }));
  fc.assert(
    fc.property(fc.array(step, { maxLength: 80, size: "max" }), (steps) => {
      const user = hand();
      for (const [tool, ms, points] of [...steps, ["pen", 0, []]]) {
        user.tool = tool;
        user.touch(ms, ...points);
      }
      const drawn = user.shapes();
      expect(parseShapes(JSON.stringify(drawn))).toHaveLength(drawn.length);
      while (user.easel.undo.length > 0) user.send("undo");
      expect(user.shapes()).toEqual([]);
      while (user.easel.redo.length > 0) user.send("redo");
      expect(user.shapes()).toEqual(drawn);
    })
  );
});
