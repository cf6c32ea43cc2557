import { extractTextFromImage } from "expo-text-extractor";

import { copyToTemporaryFile, removeTemporaryFile } from "../files/temporary";
import type { TextReader } from "./types";

/** Vision on iOS and ML Kit on Android. The latter rejects until Play services has fetched its model. */
export const openTextReader = async (): Promise<TextReader> => ({
  async read(photo) {
    const copy = await copyToTemporaryFile(photo, "photo-to-read.jpg");
    const blocks = await extractTextFromImage(String(copy.source)).finally(() => removeTemporaryFile(copy));
    return blocks.join("\n");
  },
  close: async () => undefined,
});
