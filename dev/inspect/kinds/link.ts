import { createReadStream } from "node:fs";
import { buffer } from "node:stream/consumers";

import { LIMITS } from "@/domain/limits";
import { previewOf, type PagePreview } from "@/domain/links/preview";

export async function inspect(file: string): Promise<PagePreview> {
  const start = await buffer(createReadStream(file, { end: LIMITS.linkPreviewBytes - 1 }));
  return previewOf(start, "https://site.test/a/b/page.html");
}
