import { useState, type ReactElement } from "react";
import { Linking } from "react-native";
import { CalendarDaysIcon } from "react-native-heroicons/outline";

import { externalCalendar } from "@/libs/calendar";
import { t } from "@/libs/i18n";

import { Banner } from "../../ui/Banner";
import { SwitchRow } from "../../ui/SwitchRow";

export function CalendarSwitch({ on, onChange }: { on: boolean; onChange: (on: boolean) => void }): ReactElement {
  const [denied, setDenied] = useState(false);
  const calendar = externalCalendar();

  async function toggle(wanted: boolean): Promise<void> {
    onChange(wanted);
    const refused = wanted && calendar.kind === "device" && !(await calendar.requestAccess().catch(() => false));
    setDenied(refused);
    if (refused) onChange(false);
  }

  return (
    <>
      <SwitchRow
        icon={CalendarDaysIcon}
        label={t("alarms.external.add")}
        detail={on && calendar.kind === "file" ? t("alarms.external.asFile") : undefined}
        on={on}
        onChange={toggle}
      />
      {denied && (
        <Banner
          warning
          message={t("alarms.external.denied")}
          action={{ label: t("common.openSystemSettings"), onPress: () => Linking.openSettings() }}
        />
      )}
    </>
  );
}
