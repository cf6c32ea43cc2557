import { router } from "expo-router";
import type { ReactElement } from "react";
import { ArrowPathIcon, ArrowUpTrayIcon } from "react-native-heroicons/outline";

import { useNow } from "@/hooks/useNow";
import { t } from "@/libs/i18n";
import { formatDay } from "@/libs/locale";

import { Row } from "../ui/Row";
import { useLastBackup } from "./useLastBackup";

export function BackUpRow(): ReactElement {
  const last = useLastBackup();
  const now = useNow();
  const value = last === undefined ? undefined : last === null ? t("backup.never") : formatDay(last, now);
  return (
    <Row
      chevron
      icon={ArrowUpTrayIcon}
      label={t("backup.title")}
      value={value}
      onPress={() => router.push("/settings/backup")}
    />
  );
}

export function RestoreRow(): ReactElement {
  return (
    <Row chevron icon={ArrowPathIcon} label={t("backup.restore.title")} onPress={() => router.push("/settings/restore")} />
  );
}
