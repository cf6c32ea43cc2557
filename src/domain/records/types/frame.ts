import * as v from "valibot";

import { box, declareRecord, id, type Declared } from "../declare";

export const frames = declareRecord(
  { content: { name: v.string(), color: v.nullable(v.string()) }, placement: { boardId: id, ...box } },
  { parent: "boardId" }
);

/** An arrow from a note or frame to another on the same board. */
export const connectors = declareRecord(
  { placement: { boardId: id, fromId: id, toId: id }, content: { label: v.string() } },
  { parent: "boardId", refs: ["fromId", "toId"] }
);

export type Frame = Declared<typeof frames>;
export type Connector = Declared<typeof connectors>;
