import * as v from "valibot";

import { declareRecord, id, instant, type Declared } from "../declare";

/** `shapes` is JSON text, as a Firestore document takes no array inside an array. */
export const drawings = declareRecord(
  { content: { noteId: id, shapes: v.string(), createdAt: instant } },
  { parent: "noteId" }
);

export type Drawing = Declared<typeof drawings>;
