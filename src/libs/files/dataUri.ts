import { fromBase64, toBase64 } from "@exodus/bytes/base64.js";

import { fileFromBytes, readWhole, type LocalFile } from "./file";

export const dataUriOf = async (file: LocalFile): Promise<string> =>
  `data:${file.mime};base64,${toBase64(await readWhole(file))}`;

export function fileFromDataUri(uri: string, name: string): LocalFile {
  // Android breaks its base64 into lines.
  const base64 = uri.slice(uri.indexOf(",") + 1).replace(/\s/g, "");
  return fileFromBytes(fromBase64(base64), name, uri.slice("data:".length, uri.indexOf(";")));
}
