import Constants from "expo-constants";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { InformationCircleIcon } from "react-native-heroicons/outline";

import { AccountGroup } from "@/components/account/AccountGroup";
import { RemindersRow } from "@/components/alarms/RemindersRow";
import { BackUpRow, RestoreRow } from "@/components/backup/BackupRows";
import { RemoveAdsRow, RestorePurchaseRow } from "@/components/billing/PurchaseRows";
import { PasscodeRow } from "@/components/lock/PasscodeRow";
import { Screen } from "@/components/navigation/Screen";
import { DefaultColorRow } from "@/components/settings/DefaultColorRow";
import { ThemeRow } from "@/components/settings/ThemeRow";
import { ExportAlarmsRow, ImportRow } from "@/components/transfer/TransferRows";
import { Group } from "@/components/ui/Group";
import { Row } from "@/components/ui/Row";
import { SPACE } from "@/constants/theme";
import { t } from "@/libs/i18n";

export default function SettingsRoute(): ReactElement {
  return (
    <Screen title={t("common.sections.settings")} section="settings">
      <View style={styles.columns}>
        <View style={styles.column}>
          <AccountGroup />
          <Group title={t("settings.groups.notes")}>
            <DefaultColorRow />
            <ThemeRow />
            <RemindersRow />
            <PasscodeRow />
          </Group>
        </View>
        <View style={styles.column}>
          <Group title={t("settings.groups.data")}>
            <BackUpRow />
            <RestoreRow />
            <ImportRow />
            <ExportAlarmsRow />
          </Group>
          <Group title={t("common.appName")}>
            <RemoveAdsRow />
            <RestorePurchaseRow />
            <Row
              chevron
              icon={InformationCircleIcon}
              label={t("settings.about.title")}
              value={Constants.expoConfig?.version}
              onPress={() => router.push("/settings/about")}
            />
          </Group>
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: "row", flexWrap: "wrap", gap: SPACE.lg },
  column: { flexGrow: 1, flexShrink: 1, flexBasis: 340, gap: SPACE.lg },
});
