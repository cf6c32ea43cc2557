import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { ON_NOTE } from "@/constants/noteColors";
import { RADIUS, SPACE } from "@/constants/theme";

import { Icon, type Glyph } from "./icons";
import { Text } from "./Text";

/** A small label on a card: its tag, next alarm, place or board. `marked` is for one that a search matched. */
export function Pill({ label, icon, marked = false }: { label: string; icon?: Glyph; marked?: boolean }): ReactElement {
  return (
    <View style={[styles.pill, marked && styles.marked]}>
      {icon && <Icon glyph={icon} size={13} color={marked ? ON_NOTE.onPin : ON_NOTE.ink} />}
      <Text variant="tiny" tone="ink" numberOfLines={1} style={[styles.label, marked && styles.markedLabel]}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: 22,
    maxWidth: "100%",
    paddingHorizontal: 7,
    borderRadius: RADIUS.small,
    backgroundColor: ON_NOTE.chip,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.xs,
  },
  label: { flexShrink: 1 },
  marked: { backgroundColor: ON_NOTE.ink },
  markedLabel: { color: ON_NOTE.onPin },
});
