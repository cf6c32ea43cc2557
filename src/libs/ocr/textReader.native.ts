import { extractTextFromImage } from "expo-text-extractor";

import { eachChunk } from "../files/file";
import { removeTemporaryFile, writeTemporaryFile } from "../files/temporary";
import type { TextReader } from "./types";

/** Vision on iOS and ML Kit on Android. The latter rejects until Play services has fetched its model. */
export const openTextReader = async (): Promise<TextReader> => ({
  async read(photo) {
    const copy = await writeTemporaryFile("photo-to-read.jpg", photo.mime, (write) => eachChunk(photo, write));
    const blocks = await extractTextFromImage(String(copy.source)).finally(() => removeTemporaryFile(copy));
    return blocks.join("\n");
  },
  close: async () => undefined,
});
