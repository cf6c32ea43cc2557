import type { NoteFace } from "@/domain/notes/face";

import type { Reader } from "./reader";
import { selectJson } from "./sql";

/** The pinned notes of every board, latest first. */
export const readFavourites = (reader: Reader): Promise<NoteFace[]> =>
  selectJson(reader, "SELECT face AS json FROM live_faces WHERE pinned = 1 ORDER BY face ->> 'updatedAt' DESC, id");
