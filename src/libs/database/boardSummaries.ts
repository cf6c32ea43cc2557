import type { NoteFace } from "@/domain/notes/face";

import type { Reader } from "./reader";
import { selectJson } from "./sql";

export type CardOutline = Pick<NoteFace, "x" | "y" | "width" | "height" | "bgValue">;

export interface BoardSummary {
  notes: number;
  bytes: number;
  alarms: number;
  voiceMemos: number;
  attachments: number;
  /** A few of its cards, for its thumbnail. */
  outlines: CardOutline[];
}

export async function readBoardSummary(reader: Reader, boardId: string): Promise<BoardSummary | undefined> {
  const [summary] = await selectJson<BoardSummary>(
    reader,
    `SELECT json_object(
       'notes', count(*), 'bytes', total(bytes), 'alarms', total(alarms),
       'voiceMemos', total(voice_memos), 'attachments', total(attachments),
       'outlines', (
         SELECT json_group_array(json_object(
           'x', face -> 'x', 'y', face -> 'y', 'width', face -> 'width', 'height', face -> 'height', 'bgValue', face -> 'bgValue'))
         FROM (SELECT face FROM faces WHERE board_id = ?1 AND deleted_at IS NULL LIMIT 12))
     ) AS json FROM faces WHERE board_id = ?1 AND deleted_at IS NULL`,
    boardId
  );
  return summary;
}
