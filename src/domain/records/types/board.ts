import * as v from "valibot";

import { declareRecord, finite, instant, type Declared } from "../declare";

export const boards = declareRecord({
  content: { name: v.string(), createdAt: instant, updatedAt: instant },
  placement: { order: finite },
  trash: { deletedAt: v.nullable(instant) },
});

export type Board = Declared<typeof boards>;
