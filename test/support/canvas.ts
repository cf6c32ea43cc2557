import { bareBundle } from "@/domain/notes/bundle";
import { faceOf } from "@/domain/notes/face";

import { aNote, randomId } from "./library";

export const aFrame = (fields = {}) => ({
  id: randomId(),
  boardId: "home",
  name: "Plan",
  color: null,
  x: 0,
  y: 0,
  width: 320,
  height: 280,
  ...fields,
});

export const aConnector = (fromId, toId, fields = {}) => ({
  id: `${fromId}-${toId}`,
  boardId: "home",
  fromId,
  toId,
  label: "",
  ...fields,
});

/** A body that is one checklist. An item that starts with "x " is ticked. */
export function checklist(...items) {
  const content = items.map((item) => ({
    type: "taskItem",
    attrs: { checked: item.startsWith("x ") },
    content: [{ type: "paragraph", content: [{ type: "text", text: item.replace(/^x /, "") }] }],
  }));
  return JSON.stringify({ type: "doc", content: [{ type: "taskList", content }] });
}

/** The face of a note, which holds `parts`. */
export const aFace = (fields, parts) => faceOf({ ...bareBundle(aNote(fields)), ...parts });
