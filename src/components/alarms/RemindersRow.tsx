import { router } from "expo-router";
import type { ReactElement } from "react";
import { BellAlertIcon } from "react-native-heroicons/outline";

import { useAppSelector } from "@/hooks/store";
import { t } from "@/libs/i18n";
import { selectStanding } from "@/store/alarms/slice";
import { selectPlacesNeedAttention } from "@/store/places/slice";
import type { RootState } from "@/store/root";

import { Row } from "../ui/Row";

function alarmsNeedAttention(state: RootState): boolean {
  const standing = selectStanding(state);
  return (
    standing !== null &&
    (standing.permission === "denied" || (standing.blocked && standing.slotsUsed > 0) || standing.queued.length > 0)
  );
}

export function RemindersRow(): ReactElement {
  const verdict = useAppSelector((state) => alarmsNeedAttention(state) || selectPlacesNeedAttention(state))
    ? "attention"
    : "good";
  return (
    <Row
      chevron
      icon={BellAlertIcon}
      label={t("alarms.check.title")}
      value={t(`alarms.check.${verdict}`)}
      onPress={() => router.push("/settings/reminders")}
    />
  );
}
