import type { ReactElement } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";

import { RADIUS, SPACE } from "@/constants/theme";
import { usePalette } from "@/hooks/usePalette";

export const BAR_HEIGHT = 52;

/** A row of controls that floats over the canvas. */
export function Bar({ style, ...props }: ViewProps): ReactElement {
  const palette = usePalette();
  return <View {...props} style={[styles.bar, { backgroundColor: palette.surface, boxShadow: palette.shadow }, style]} />;
}

const styles = StyleSheet.create({
  bar: {
    position: "absolute",
    minHeight: BAR_HEIGHT,
    paddingHorizontal: SPACE.xs,
    borderRadius: RADIUS.bar,
    flexDirection: "row",
    alignItems: "center",
  },
});
