import type { ReactElement } from "react";

import { PasscodeRow } from "@/components/lock/PasscodeRow";
import { Screen } from "@/components/navigation/Screen";
import { DefaultColorRow } from "@/components/settings/DefaultColorRow";
import { ThemeRow } from "@/components/settings/ThemeRow";
import { Group } from "@/components/ui/Group";
import { t } from "@/libs/i18n";

export default function SettingsRoute(): ReactElement {
  return (
    <Screen title={t("common.sections.settings")}>
      <Group title={t("settings.groups.notes")}>
        <DefaultColorRow />
        <ThemeRow />
        <PasscodeRow />
      </Group>
    </Screen>
  );
}
