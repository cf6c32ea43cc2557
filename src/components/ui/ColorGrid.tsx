import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { CheckIcon } from "react-native-heroicons/outline";

import { NOTE_COLOR_NAMES, NOTE_COLORS, ON_NOTE, type NoteColor } from "@/constants/noteColors";
import { RADIUS, SIZE, SPACE } from "@/constants/theme";
import { t } from "@/libs/i18n";

import { Icon } from "./icons";
import { Touchable } from "./Touchable";

/** The twelve note colours. */
export function ColorGrid({
  value,
  onChange,
}: {
  value?: string | null;
  onChange: (color: NoteColor) => unknown;
}): ReactElement {
  return (
    <View role="radiogroup" aria-label={t("common.colour")} style={styles.grid}>
      {NOTE_COLOR_NAMES.map((color) => (
        <Touchable
          key={color}
          role="radio"
          aria-label={t(`common.colours.${color}`)}
          aria-checked={color === value}
          onPress={() => onChange(color)}
          style={styles.cell}
        >
          <View style={[styles.swatch, { backgroundColor: NOTE_COLORS[color] }]}>
            {color === value && <Icon glyph={CheckIcon} color={ON_NOTE.ink} strokeWidth={2.4} />}
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", marginHorizontal: -SPACE.xs },
  cell: { width: "16.66%", padding: SPACE.xs },
  swatch: {
    height: SIZE.target,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: ON_NOTE.chip,
    alignItems: "center",
    justifyContent: "center",
  },
});
