import { INKS } from "@/constants/pens";

import { randomId } from "./library";

export const aShape = (points, fields = {}) => ({ type: "pen", points, color: "#0B1437", width: 4, ...fields });

export const aDrawing = (noteId, shapes, fields = {}) => ({
  id: randomId(),
  noteId,
  shapes: JSON.stringify(shapes),
  createdAt: Date.UTC(2027, 0, 1),
  ...fields,
});

/** Wavy strokes of 100 points all over a phone's screen, with a change of colour after every ten. */
export const scribbles = (count) =>
  Array.from({ length: count }, (_, stroke) => {
    const points = Array.from({ length: 100 }, (_, step) => [
      ((stroke * 37) % 260) + step * 0.8,
      ((stroke * 53) % 557) + 12 * Math.sin(stroke + step / 6),
    ]);
    const color = INKS[Math.floor(stroke / 10) % INKS.length].color;
    return aShape(
      points.flat().map((value) => Math.round(value * 10) / 10 || 0),
      { color, width: 2 }
    );
  });
