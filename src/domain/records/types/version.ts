import * as v from "valibot";

import { declareRecord, id, instant, type Declared } from "../declare";

/** `snapshot` is JSON text. `fileKeys` lists the files it uses, which are kept for as long as the version is. */
export const versions = declareRecord(
  { content: { noteId: id, snapshot: v.string(), fileKeys: v.array(id), createdAt: instant } },
  { parent: "noteId", media: (version) => version.fileKeys, archive: true }
);

export type NoteVersion = Declared<typeof versions>;
