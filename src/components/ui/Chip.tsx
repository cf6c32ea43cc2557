import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { ON_NOTE } from "@/constants/noteColors";
import { RADIUS, SIZE, SPACE } from "@/constants/theme";
import { usePalette } from "@/hooks/usePalette";

import { Icon, type Glyph } from "./icons";
import { Text } from "./Text";
import { Touchable, type TouchableProps } from "./Touchable";

interface Props extends TouchableProps {
  label: string;
  icon?: Glyph;
  selected?: boolean;
  /** For a chip that lies on a note's colour. */
  onNote?: boolean;
  numberOfLines?: number;
}

/** A chip to press. It is drawn smaller than its target, so rows of them need no gap above or below. */
export function Chip({ label, icon, selected = false, onNote = false, numberOfLines, style, ...props }: Props): ReactElement {
  const palette = usePalette();
  const resting = onNote ? [ON_NOTE.chip, ON_NOTE.ink] : [palette.raised, palette.text];
  const [backgroundColor, color] = selected ? [palette.accent, palette.onAccent] : resting;
  return (
    <Touchable {...props} style={[styles.target, style]}>
      <View style={[styles.chip, { backgroundColor }]}>
        {icon && <Icon glyph={icon} size={16} color={color} />}
        <Text variant="label" numberOfLines={numberOfLines} style={[styles.label, { color }]}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: SIZE.target, minWidth: SIZE.target, maxWidth: "100%", paddingVertical: SPACE.xs },
  chip: {
    minHeight: 36,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.card,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
  },
  label: { flexShrink: 1 },
});
