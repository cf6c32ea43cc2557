import * as v from "valibot";

import { LIMITS } from "../../limits";
import { box, declareRecord, finite, id, instant, wholeBetween, type Declared } from "../declare";

export const notes = declareRecord(
  {
    /** `body` is the editor's document as JSON text, or empty. */
    content: { title: v.string(), body: v.string(), createdAt: instant, updatedAt: instant },
    /** The card with the greatest `z` is on top. `height` counts once `autoHeight` is off, which resizing does. */
    placement: { boardId: id, ...box, z: finite, autoHeight: v.boolean() },
    /** `bgValue` is a colour's name, a photo's file key or an illustration's name. */
    background: { bgType: v.picklist(["color", "photo", "illustration"]), bgValue: id },
    trash: { deletedAt: v.nullable(instant) },
    pin: { pinned: v.boolean() },
    lock: { locked: v.boolean() },
    zoom: { textZoom: wholeBetween(LIMITS.textZoom.min, LIMITS.textZoom.max) },
    /** The version that lost a conflict, until the user has looked at it. */
    conflict: { conflictVersionId: v.nullable(id) },
  },
  {
    parent: "boardId",
    media: (note) => (note.bgType === "photo" ? [note.bgValue] : []),
    copied: () => ({ conflictVersionId: null }),
  }
);

export type Note = Declared<typeof notes>;
