import { difference } from "es-toolkit/array";
import * as v from "valibot";

export const SHAPE_TYPES = ["pen", "line", "rect", "circle", "arrow"] as const;

const FURTHEST = 1e7;

const arePoints = (points: unknown): boolean =>
  Array.isArray(points) &&
  points.length > 0 &&
  points.length % 2 === 0 &&
  points.every((value) => typeof value === "number" && Math.abs(value) < FURTHEST);

const shapeSchema = v.object({
  type: v.picklist(SHAPE_TYPES),
  /** x and y in turn: every point of a pen stroke, and the two ends of the drag that made any other shape. */
  points: v.custom<readonly number[]>(arePoints),
  color: v.pipe(v.string(), v.hexColor()),
  width: v.pipe(v.number(), v.gtValue(0), v.maxValue(FURTHEST)),
});

export type Shape = v.InferOutput<typeof shapeSchema>;

/** What was done to a drawing since it was last stored. */
export interface ShapesEdit {
  added: Shape[];
  removed: Shape[];
}

function itemsIn(stored: string): unknown[] {
  const parsed = v.safeParse(v.pipe(v.string(), v.parseJson(), v.array(v.unknown())), stored);
  return parsed.success ? parsed.output : [];
}

/** The shapes that this release can draw. Their values are safe to put in markup. */
export const parseShapes = (stored: string): Shape[] => itemsIn(stored).filter((item) => v.is(shapeSchema, item));

export const editBetween = (before: readonly Shape[], after: readonly Shape[]): ShapesEdit => ({
  added: difference(after, before),
  removed: difference(before, after),
});

export const isNoEdit = ({ added, removed }: ShapesEdit): boolean => added.length + removed.length === 0;

/**
 * The stored text after an edit, or null if nothing is left. Whatever else is in it stays: the strokes that another
 * device has added meanwhile, and shapes from a newer release.
 */
export function withEdit(stored: string, { added, removed }: ShapesEdit): string | null {
  const textsOf = (items: readonly unknown[]): string[] => items.map((item) => JSON.stringify(item));
  const texts = [...difference(textsOf(itemsIn(stored)), textsOf([...removed, ...added])), ...textsOf(added)];
  return texts.length > 0 ? `[${texts.join()}]` : null;
}
