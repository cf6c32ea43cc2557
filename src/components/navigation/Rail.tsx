import { router, usePathname } from "expo-router";
import type { ReactElement } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import {
  CalendarDaysIcon,
  Cog6ToothIcon,
  MapPinIcon,
  Squares2X2Icon,
  TagIcon,
  TrashIcon,
} from "react-native-heroicons/outline";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { SIZE, SPACE } from "@/constants/theme";
import { useIsWide } from "@/hooks/useIsWide";
import { usePalette } from "@/hooks/usePalette";
import { t } from "@/libs/i18n";

import { IconButton } from "../ui/IconButton";
import { PinIcon } from "../ui/icons";
import { goToCanvas } from "./goBack";

const ICONS = {
  boards: Squares2X2Icon,
  favourites: PinIcon,
  tags: TagIcon,
  calendar: CalendarDaysIcon,
  places: MapPinIcon,
  trash: TrashIcon,
  settings: Cog6ToothIcon,
};

export type Section = keyof typeof ICONS;

/** The strip down the left that leads between the library's lists. */
export function Rail({ current }: { current: Section }): ReactElement {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const wide = useIsWide();
  const onCanvas = usePathname() === "/";

  function go(section: Section): void {
    if (section === current) return;
    const hidesRail = !wide && (section === "calendar" || section === "settings");
    if (section === "boards" && wide) goToCanvas();
    else if (onCanvas || hidesRail) router.push(`/${section}`);
    else router.replace(`/${section}`);
  }

  const link = (section: Section): ReactElement => (
    <IconButton
      key={section}
      icon={ICONS[section]}
      label={t(`common.sections.${section}`)}
      active={section === current}
      aria-current={section === current ? "page" : undefined}
      onPress={() => go(section)}
    />
  );
  const clearance = {
    paddingTop: insets.top + SPACE.lg,
    paddingBottom: insets.bottom + SPACE.xl,
    paddingLeft: insets.left + SPACE.sm,
  };

  return (
    <View role="navigation" style={{ backgroundColor: palette.surface, width: insets.left + SIZE.target + 2 * SPACE.sm }}>
      <ScrollView showsVerticalScrollIndicator={false} contentContainerStyle={[styles.rail, clearance]}>
        {link("boards")}
        {link("favourites")}
        {link("tags")}
        {link("calendar")}
        {link("places")}
        <View style={styles.gap} />
        {link("trash")}
        {link("settings")}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  rail: { flexGrow: 1, gap: SPACE.sm },
  gap: { flexGrow: 1 },
});
