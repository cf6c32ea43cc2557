import Constants from "expo-constants";
import type { ReactElement } from "react";
import { Image, StyleSheet, View } from "react-native";
import { CloudIcon, DevicePhoneMobileIcon, EyeSlashIcon } from "react-native-heroicons/outline";

import { Screen } from "@/components/navigation/Screen";
import { Group } from "@/components/ui/Group";
import { Row } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import { SPACE } from "@/constants/theme";
import { t } from "@/libs/i18n";

const FACTS = [
  ["device", DevicePhoneMobileIcon],
  ["account", CloudIcon],
  ["tracking", EyeSlashIcon],
] as const;

export default function AboutRoute(): ReactElement {
  return (
    <Screen title={t("settings.about.title")}>
      <View style={styles.head}>
        <Image aria-hidden source={require("@/assets/splash.png")} style={styles.mark} />
        <Text variant="title">{t("common.appName")}</Text>
        <Text tone="muted">{t("settings.about.version", { version: Constants.expoConfig?.version })}</Text>
      </View>
      <Group>
        {FACTS.map(([fact, icon]) => (
          <Row key={fact} icon={icon} label={t(`settings.about.${fact}.label`)} detail={t(`settings.about.${fact}.detail`)} />
        ))}
      </Group>
      <Text variant="detail" tone="muted" style={styles.credits}>
        {t("settings.about.credits")}
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({
  head: { alignItems: "center", gap: SPACE.xs, paddingVertical: SPACE.lg },
  mark: { width: 112, height: 112 },
  credits: { textAlign: "center" },
});
