import type { ReactElement, ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { MAX_FONT_SCALE, RADIUS, SPACE } from "@/constants/theme";
import { usePalette } from "@/hooks/usePalette";

import { MaxFontScale } from "../../ui/Text";

const HEIGHT = 52;
const SMALL_PHONE = 340;

/** The room that the top bar takes, with the gap under it. */
export const TOP_CLEARANCE = HEIGHT + 2 * SPACE.md;

interface Props {
  edge: "top" | "bottom";
  /** Across the screen, or only as wide as its controls. */
  span?: "whole" | "start" | "middle";
  children: ReactNode;
}

/** A row of controls that floats over the canvas. */
export function Bar({ edge, span = "whole", children }: Props): ReactElement {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const side = useWindowDimensions().width < SMALL_PHONE ? SPACE.sm : SPACE.lg;
  const place = {
    [edge]: edge === "top" ? insets.top + SPACE.md : insets.bottom + SPACE.lg + SPACE.xs,
    left: span === "middle" ? undefined : insets.left + side,
    right: span === "whole" ? insets.right + side : undefined,
  };
  return (
    <View style={[styles.bar, place, { backgroundColor: palette.surface, boxShadow: palette.shadow }]}>
      <MaxFontScale value={MAX_FONT_SCALE.bar}>{children}</MaxFontScale>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: "absolute",
    zIndex: 1,
    alignSelf: "center",
    minHeight: HEIGHT,
    paddingHorizontal: SPACE.xs,
    borderRadius: RADIUS.bar,
    flexDirection: "row",
    alignItems: "center",
  },
});
