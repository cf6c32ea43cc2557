import * as v from "valibot";

import { declareRecord, finite, id, instant, type Declared } from "../declare";

export const attachments = declareRecord(
  {
    file: {
      noteId: id,
      kind: v.picklist(["photo", "document", "voice", "drawingImage"]),
      fileKey: id,
      mime: v.string(),
      bytes: finite,
      name: v.string(),
      durationSec: v.nullable(finite),
      /** A small picture as a data address, so that a card can show it before the file has arrived. */
      thumbnail: v.nullable(v.pipe(v.string(), v.startsWith("data:image/"))),
      /** A voice clip's loudness over time, each from 0 to 1. */
      levels: v.array(finite),
      createdAt: instant,
    },
    /** Null until a device has looked for text in the photo. */
    text: { ocrText: v.nullable(v.string()) },
  },
  { parent: "noteId", derived: ["text"], media: (attachment) => [attachment.fileKey] }
);

export type Attachment = Declared<typeof attachments>;
