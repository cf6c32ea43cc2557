import type { ReactElement } from "react";

import { AlarmChecks } from "@/components/alarms/AlarmChecks";
import { TestAlarmButton } from "@/components/alarms/TestAlarmButton";
import { Screen } from "@/components/navigation/Screen";
import { PlaceChecks } from "@/components/places/PlaceChecks";
import { t } from "@/libs/i18n";

export default function RemindersRoute(): ReactElement {
  return (
    <Screen title={t("alarms.check.title")}>
      <AlarmChecks />
      <TestAlarmButton />
      <PlaceChecks />
    </Screen>
  );
}
