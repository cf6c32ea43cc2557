import type { ReactElement } from "react";
import { Linking, Platform } from "react-native";
import { Battery50Icon, BellIcon, CalendarDaysIcon } from "react-native-heroicons/outline";

import { useAppSelector, useServices } from "@/hooks/store";
import { useNow } from "@/hooks/useNow";
import { t } from "@/libs/i18n";
import { formatDay } from "@/libs/locale";
import { selectStanding, type Standing } from "@/store/alarms/slice";

import { Group } from "../ui/Group";
import { Row } from "../ui/Row";
import { NotificationBanner } from "./NotificationBanner";
import { SlotMeter } from "./SlotMeter";

function howFarAhead({ booked, until }: Standing, now: number): string {
  if (booked.length === 0) return t("alarms.check.nothing");
  return until === null ? t("alarms.check.everything") : t("alarms.check.upTo", { day: formatDay(until, now) });
}

/** All that decides whether this device's alarms ring. */
export function AlarmChecks(): ReactElement | null {
  const standing = useAppSelector(selectStanding);
  const { notifier } = useServices();
  const now = useNow();
  if (!standing) return null;

  return (
    <>
      <NotificationBanner offer />
      <Group title={t("alarms.check.alarms")}>
        <Row
          icon={BellIcon}
          label={t("alarms.check.notifications")}
          detail={notifier.onlyWhileOpen ? t("alarms.permission.whileOpen") : undefined}
          value={t(`alarms.check.permissions.${standing.permission}`)}
        />
        <Row
          icon={CalendarDaysIcon}
          label={t("alarms.check.scheduled")}
          detail={t("alarms.check.pending", { count: standing.booked.length })}
          value={howFarAhead(standing, now)}
        />
        {Platform.OS === "android" && (
          <Row
            chevron
            icon={Battery50Icon}
            label={t("alarms.check.battery")}
            detail={t("alarms.check.batteryHint")}
            onPress={() => Linking.openSettings()}
          />
        )}
      </Group>
      <SlotMeter now={now} />
    </>
  );
}
