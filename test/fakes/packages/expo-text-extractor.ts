import { vi } from "vitest";

import { File } from "./expo-file-system";

/** Reads the pictures of the expo-image-manipulator fake. */
export const extractTextFromImage = vi.fn(async (uri) => {
  if (uri.includes("%")) throw new Error(`File not found: ${uri}`);
  return Buffer.from(await new File(uri).bytes())
    .toString()
    .split(" ")
    .slice(2);
});
