import { sortBy } from "es-toolkit/array";

import { unreadPhotos } from "@/libs/database/unreadPhotos";
import type { TextReader } from "@/libs/ocr";
import { PHOTO_SIZES } from "@/libs/photos/size";

import type { AppThunk } from "../root";

/** What went wrong with a file since the app started. */
export type Setbacks = Map<string, "undecodable" | "unread">;

/**
 * Looks for text in each photo that no device has read. A photo stays unread until its text is stored, so a restart
 * or a failure only puts the work off.
 */
export const recognisePhotos =
  (setbacks: Setbacks = new Map()): AppThunk =>
  async (_dispatch, _getState, { library, media }) => {
    // A photo that the engine failed on goes last, so that it cannot hold up the rest.
    const photos = sortBy(await library.read(unreadPhotos), [({ fileKey }) => setbacks.has(fileKey)]);
    let reader: TextReader | undefined;
    try {
      for (const key of new Set(photos.map(({ fileKey }) => fileKey))) {
        const file = setbacks.get(key) === "undecodable" ? null : await media.get(key);
        if (!file) continue;
        const { scaledPhoto } = await import("@/libs/photos/scale");
        const upright = await scaledPhoto(file, PHOTO_SIZES.reading).catch(() => null);
        setbacks.set(key, upright ? "unread" : "undecodable");
        if (!upright) continue;

        reader ??= await (await import("@/libs/ocr")).openTextReader();
        const ocrText = await reader.read(upright);
        const copies = photos.filter(({ fileKey }) => fileKey === key).map(({ id }) => id);
        await library.write("upkeep", (tx) => tx.update("attachments", copies, { ocrText }));
        setbacks.delete(key);
      }
    } finally {
      await reader?.close();
    }
  };
