import { xor } from "es-toolkit/array";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { SIZE } from "@/constants/theme";
import { usePalette } from "@/hooks/usePalette";
import { t } from "@/libs/i18n";

import { Text } from "../../ui/Text";
import { Touchable } from "../../ui/Touchable";
import { weekdayName, weekdaysInOrder } from "../describe";

export function WeekdayPicker({
  chosen,
  onChange,
}: {
  chosen: number[];
  onChange: (weekdays: number[]) => void;
}): ReactElement {
  const palette = usePalette();
  return (
    <View role="group" aria-label={t("alarms.sheet.weekdays")} style={styles.week}>
      {weekdaysInOrder().map((weekday) => {
        const on = chosen.includes(weekday);
        return (
          <Touchable
            key={weekday}
            role="checkbox"
            aria-checked={on}
            aria-label={weekdayName(weekday, "long")}
            onPress={() => onChange(xor(chosen, [weekday]))}
            style={styles.target}
          >
            <View style={[styles.disc, { backgroundColor: on ? palette.accent : palette.raised }]}>
              <Text variant={on ? "strong" : "row"} tone={on ? "onAccent" : "text"} maxFontSizeMultiplier={1.5}>
                {weekdayName(weekday, "narrow")}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

// The row reaches into the sheet's margin, so that seven targets fit the narrowest phone.
const styles = StyleSheet.create({
  week: { flexDirection: "row", minWidth: 7 * SIZE.target, width: "102%", alignSelf: "center" },
  target: { flex: 1, height: SIZE.target, paddingHorizontal: 3, alignItems: "center", justifyContent: "center" },
  disc: {
    width: "100%",
    maxWidth: SIZE.target,
    aspectRatio: 1,
    borderRadius: SIZE.target / 2,
    alignItems: "center",
    justifyContent: "center",
  },
});
