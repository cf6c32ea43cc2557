import fc from "fast-check";
import { expect, test } from "vitest";

import { holds } from "@/domain/canvas/geometry";
import { outlineOf } from "@/domain/drawing/outline";
import { drawingToSvg, pictureOf } from "@/domain/drawing/picture";
import { parseShapes, SHAPE_TYPES, withEdit } from "@/domain/drawing/shapes";

import { aShape } from "../../support/drawings";

test("a drawing becomes an SVG cropped to its ink, in the order it was drawn", () => {
  const shapes = [
    aShape([0, 0, 100, 0, 100, 100]),
    aShape([0, 0, 200, 150], { type: "rect" }),
    aShape([50, 50, 150, 50], { type: "circle", color: "#C22F42", width: 2 }),
  ];
  expect(drawingToSvg(shapes)).toBe(
    '<svg xmlns="http://www.w3.org/2000/svg" viewBox="-10 -10 220 170" width="220" height="170" fill="none"' +
      ' stroke-linecap="round" stroke-linejoin="round">' +
      '<path d="M0 0Q0 0 50 0Q100 0 100 50L100 100M0 0L200 0L200 150L0 150L0 0" stroke="#0B1437" stroke-width="4"/>' +
      '<path d="M50 50A50 50 0 0 0 150 50A50 50 0 0 0 50 50" stroke="#C22F42" stroke-width="2"/></svg>'
  );
});

test("a picture cuts nothing off", () => {
  const points = fc.array(fc.integer({ min: -5000, max: 5000 }), { minLength: 4, maxLength: 4 });
  const shape = fc.tuple(points, fc.record({ type: fc.constantFrom(...SHAPE_TYPES) })).map((args) => aShape(...args));
  fc.assert(
    fc.property(fc.array(shape), (shapes) => {
      const { box } = pictureOf(shapes, 120);
      return shapes.flatMap(outlineOf).every((corner) => holds(box, corner));
    })
  );
});

test.each([
  "",
  "{",
  '{"type":"pen"}',
  JSON.stringify([null, 7, aShape([]), aShape([1]), aShape([1, "2"]), aShape([1e300, 0]), aShape([1, 2], { width: 0 })]),
  JSON.stringify([aShape([1, 2], { color: '#000"/><script>' }), aShape([1, 2], { color: "url(https://site.test/a)" })]),
])("damaged or hostile shapes %# draw nothing", (stored) => {
  expect(parseShapes(stored)).toEqual([]);
});

test("an edit keeps the shapes of a newer release, and gives the same result when made twice", () => {
  const [star, old, fresh] = [aShape([1, 2], { type: "star" }), aShape([3, 4], { pressure: [1] }), aShape([5, 6])];
  const stored = JSON.stringify([star, old]);
  const edit = { added: [fresh], removed: parseShapes(stored) };
  expect(JSON.parse(withEdit(withEdit(stored, edit), edit))).toEqual([star, fresh]);
});
