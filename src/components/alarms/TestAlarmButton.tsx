import type { ReactElement } from "react";
import { BellAlertIcon } from "react-native-heroicons/outline";

import { TEST_ID, TEST_SECONDS } from "@/domain/alarms/ledger";
import { useAction, useAppSelector } from "@/hooks/store";
import { t } from "@/libs/i18n";
import { ringTestAlarm } from "@/store/alarms/actions";
import { selectStanding } from "@/store/alarms/slice";

import { Button } from "../ui/Button";

export function TestAlarmButton(): ReactElement {
  const act = useAction();
  const isComing = useAppSelector((state) => selectStanding(state)?.booked.some(({ id }) => id === TEST_ID));
  return (
    <Button
      icon={BellAlertIcon}
      label={isComing ? t("alarms.check.testComing") : t("alarms.check.test", { seconds: TEST_SECONDS })}
      busy={isComing}
      onPress={() => act(ringTestAlarm())}
    />
  );
}
