import { useIsFocused } from "expo-router";
import type { ReactElement } from "react";
import { Platform, StyleSheet, View, type ViewProps } from "react-native";

import { ScreenShown } from "@/hooks/useLibraryQuery";
import { usePalette } from "@/hooks/usePalette";

import { useFocusRestoration } from "./useFocusRestoration";

/** The root of every route. */
export function Ground({ style, ...props }: ViewProps): ReactElement {
  const palette = usePalette();
  const shown = useIsFocused();
  useFocusRestoration(shown);
  // In a browser a covered screen may still be drawn, and the keyboard must not reach it.
  const covered = Platform.select({ web: { inert: !shown, "aria-hidden": !shown } });
  return (
    <ScreenShown value={shown}>
      <View role="main" {...covered} {...props} style={[styles.ground, { backgroundColor: palette.ground }, style]} />
    </ScreenShown>
  );
}

const styles = StyleSheet.create({
  ground: { flex: 1 },
});
