import { extensionOf } from "@/domain/attachments/fileName";
import type { StoredFile } from "@/domain/attachments/kinds";
import { formatLength } from "@/domain/voice/clips";
import { formatMegabytes } from "@/libs/locale";

/** "PDF · 1.2 MB", or "0:42 · 0.3 MB". */
export const describeFile = ({ name, bytes, durationSec }: StoredFile): string =>
  [formatLength(durationSec) || extensionOf(name).toUpperCase(), formatMegabytes(bytes)].filter(Boolean).join(" · ");
