import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { BellIcon, MapPinIcon } from "react-native-heroicons/outline";

import { NOTE_COLORS } from "@/constants/noteColors";
import { MAX_FONT_SCALE, RADIUS, SPACE } from "@/constants/theme";
import { usePalette } from "@/hooks/usePalette";
import { t } from "@/libs/i18n";

import { Pill } from "../ui/Pill";
import { PinBadge } from "../ui/PinBadge";
import { MaxFontScale, Text } from "../ui/Text";

/** The picture on the first screen: three notes that show what the app is for. */
export function WelcomeNotes(): ReactElement {
  const { shadow } = usePalette();
  const note = (name: "alarm" | "place" | "idea", mark: ReactElement): ReactElement => (
    <View style={[styles.note, styles[name], { boxShadow: shadow }]}>
      <Text variant="cardTitle" tone="ink">
        {t(`boards.welcome.${name}.title`)}
      </Text>
      <Text variant="small" tone="ink">
        {t(`boards.welcome.${name}.text`)}
      </Text>
      {mark}
    </View>
  );

  return (
    <View aria-hidden style={styles.picture}>
      <MaxFontScale value={MAX_FONT_SCALE.card}>
        {note("alarm", <Pill icon={BellIcon} label={t("boards.welcome.alarm.when")} />)}
        {note("place", <Pill icon={MapPinIcon} label={t("boards.welcome.place.where")} />)}
        {note("idea", <PinBadge />)}
      </MaxFontScale>
    </View>
  );
}

const styles = StyleSheet.create({
  picture: { width: 288 },
  note: {
    width: 144,
    padding: SPACE.md,
    gap: SPACE.xs,
    borderRadius: RADIUS.card,
    alignItems: "flex-start",
  },
  alarm: { position: "absolute", left: -4, top: 8, backgroundColor: NOTE_COLORS.sky, transform: [{ rotate: "-6deg" }] },
  place: { position: "absolute", right: -4, top: 44, backgroundColor: NOTE_COLORS.mint, transform: [{ rotate: "5deg" }] },
  // In the flow, so that a longer translation makes the picture taller.
  idea: { marginLeft: 48, marginTop: 146, width: 160, backgroundColor: NOTE_COLORS.butter },
});
