import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import {
  CalendarDaysIcon,
  ChevronDownIcon,
  Cog6ToothIcon,
  MagnifyingGlassIcon,
  Squares2X2Icon,
} from "react-native-heroicons/outline";

import { SIZE, SPACE } from "@/constants/theme";
import { t } from "@/libs/i18n";

import { SyncMark } from "../../sync/SyncMark";
import { IconButton } from "../../ui/IconButton";
import { Icon } from "../../ui/icons";
import { Text } from "../../ui/Text";
import { Touchable } from "../../ui/Touchable";
import { Bar } from "./Bar";

export function TopBar({ name }: { name: string }): ReactElement {
  return (
    <Bar edge="top">
      <Touchable aria-label={t("boards.switcher", { name })} onPress={() => router.push("/boards")} style={styles.switcher}>
        <Icon glyph={Squares2X2Icon} />
        <Text variant="strong" numberOfLines={1} style={styles.name}>
          {name}
        </Text>
        <Icon glyph={ChevronDownIcon} size={16} />
      </Touchable>
      <SyncMark />
      <IconButton icon={MagnifyingGlassIcon} label={t("common.sections.search")} onPress={() => router.push("/search")} />
      <IconButton icon={CalendarDaysIcon} label={t("common.sections.calendar")} onPress={() => router.push("/calendar")} />
      <IconButton icon={Cog6ToothIcon} label={t("common.sections.settings")} onPress={() => router.push("/settings")} />
    </Bar>
  );
}

const styles = StyleSheet.create({
  switcher: { flex: 1, minHeight: SIZE.target, paddingLeft: 11, flexDirection: "row", alignItems: "center" },
  name: { flexShrink: 1, marginLeft: 10, marginRight: SPACE.xs },
});
