import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { INKS, PEN_WIDTHS } from "@/constants/pens";
import { RADIUS, SIZE, SPACE } from "@/constants/theme";
import type { Pen } from "@/domain/drawing/easel";
import { usePalette } from "@/hooks/usePalette";
import { t } from "@/libs/i18n";

import { Touchable } from "../ui/Touchable";

interface ChoiceProps {
  label: string;
  chosen: boolean;
  onPress: () => void;
  children: ReactNode;
}

function Choice({ label, chosen, onPress, children }: ChoiceProps): ReactElement {
  const palette = usePalette();
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={chosen}
      onPress={onPress}
      style={[styles.choice, chosen && { borderColor: palette.accent }]}
    >
      {children}
    </Touchable>
  );
}

/** The colours and widths. */
export function PenTray({ pen, onChange }: { pen: Pen; onChange: (style: Partial<Pen>) => void }): ReactElement {
  const palette = usePalette();
  return (
    <View style={[styles.tray, { borderColor: palette.line }]}>
      <View role="radiogroup" aria-label={t("common.colour")} style={styles.row}>
        {INKS.map(({ name, color }) => (
          <Choice key={name} label={t(`drawing.inks.${name}`)} chosen={color === pen.color} onPress={() => onChange({ color })}>
            <View style={[styles.ink, { backgroundColor: color, borderColor: palette.muted }]} />
          </Choice>
        ))}
      </View>
      <View role="radiogroup" aria-label={t("drawing.width")} style={styles.row}>
        {PEN_WIDTHS.map(({ name, width }) => (
          <Choice
            key={name}
            label={t(`drawing.widths.${name}`)}
            chosen={width === pen.width}
            onPress={() => onChange({ width })}
          >
            <View style={[styles.line, { height: width, backgroundColor: palette.text }]} />
          </Choice>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tray: { gap: SPACE.xs, paddingBottom: SPACE.xs, marginBottom: SPACE.xs, borderBottomWidth: 1 },
  row: { flexDirection: "row" },
  choice: {
    flex: 1,
    height: SIZE.target,
    borderRadius: RADIUS.card,
    borderWidth: 2,
    borderColor: "transparent",
    alignItems: "center",
    justifyContent: "center",
  },
  ink: { width: 28, height: 28, borderRadius: 14, borderWidth: 1 },
  line: { width: 44, borderRadius: RADIUS.small },
});
