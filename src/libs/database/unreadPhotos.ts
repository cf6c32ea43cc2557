import type { Attachment } from "@/domain/records";

import type { Reader } from "./reader";
import { selectJson } from "./sql";

export type UnreadPhoto = Pick<Attachment, "id" | "fileKey">;

/** The photos in which no device has looked for text yet, newest first. */
export const unreadPhotos = (reader: Reader): Promise<UnreadPhoto[]> =>
  selectJson(
    reader,
    `SELECT json_object('id', id, 'fileKey', data ->> 'fileKey') AS json FROM records
     WHERE type = 'attachments' AND data ->> 'kind' = 'photo' AND data ->> 'ocrText' IS NULL
     ORDER BY data ->> 'createdAt' DESC`
  );
