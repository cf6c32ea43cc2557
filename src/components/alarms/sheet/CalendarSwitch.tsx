import type { ReactElement } from "react";
import { Linking } from "react-native";
import { CalendarDaysIcon } from "react-native-heroicons/outline";

import { useSubmit } from "@/hooks/useSubmit";
import { externalCalendar } from "@/libs/calendar";
import { t } from "@/libs/i18n";

import { Banner } from "../../ui/Banner";
import { SwitchRow } from "../../ui/SwitchRow";

export function CalendarSwitch({ on, onChange }: { on: boolean; onChange: (on: boolean) => void }): ReactElement {
  const calendar = externalCalendar();
  const { submit, busy, error } = useSubmit(async () => {
    if (!on && calendar.kind === "device") await calendar.requestAccess();
    onChange(!on);
  });

  return (
    <>
      <SwitchRow
        icon={CalendarDaysIcon}
        label={t("alarms.external.add")}
        detail={on && calendar.kind === "file" ? t("alarms.external.asFile") : undefined}
        on={on || busy}
        onChange={() => submit()}
      />
      {error !== undefined && (
        <Banner
          warning
          message={error}
          action={{ label: t("common.openSystemSettings"), onPress: () => Linking.openSettings() }}
        />
      )}
    </>
  );
}
