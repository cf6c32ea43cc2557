import { CloudArrowUpIcon, CloudIcon, ExclamationTriangleIcon, PauseCircleIcon } from "react-native-heroicons/outline";

import type { NoteColor } from "@/constants/noteColors";
import { t } from "@/libs/i18n";
import { formatMoment } from "@/libs/locale";
import type { SyncState } from "@/libs/sync/status";

import { outlineGlyph, type Glyph } from "../ui/icons";

const CloudOffIcon = outlineGlyph(
  "M3.5 3.5l17 17M5.5 10.7a4.5 4.5 0 0 0 1.25 8.8h9.5M8.6 5a5.25 5.25 0 0 1 7 3.3 3 3 0 0 1 3.75 3.9 3.75 3.75 0 0 1 1.9 5.4"
);

export const SYNC_LOOKS: Record<SyncState | "paused", { icon: Glyph; color: NoteColor }> = {
  synced: { icon: CloudIcon, color: "mint" },
  working: { icon: CloudArrowUpIcon, color: "sky" },
  offline: { icon: CloudOffIcon, color: "sand" },
  troubled: { icon: ExclamationTriangleIcon, color: "apricot" },
  paused: { icon: PauseCircleIcon, color: "apricot" },
};

/** `minute` is the start of the current minute. */
export function describeLastSync(at: number | null, minute: number): string {
  if (at === null) return t("sync.never");
  return Math.abs(at - minute) <= 60_000 ? t("sync.justNow") : formatMoment(at, minute);
}
