import { isInert } from "@/domain/attachments/kinds";

import type { LocalFile } from "./file";
import { addressOf, handOverFile } from "./platform";

/** Shows a file in a new tab, or downloads it. The address is never released, so that the tab can reload and save. */
export async function openFile(file: LocalFile): Promise<void> {
  if (!isInert(file.mime)) return handOverFile(file);
  const mime = file.mime === "text/plain" ? "text/plain;charset=utf-8" : file.mime;
  window.open((await addressOf({ ...file, mime })).uri, "_blank", "noopener");
}
