import { Platform } from "react-native";
import { ArrowDownTrayIcon, ArrowUpOnSquareIcon } from "react-native-heroicons/outline";

import { t } from "@/libs/i18n";

/** How a file leaves the app here. */
export const HAND_OVER = Platform.select({
  web: { icon: ArrowDownTrayIcon, label: t("media.download") },
  default: { icon: ArrowUpOnSquareIcon, label: t("media.share") },
});
