import { useIsFocused } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";

import { ScreenShown } from "@/hooks/useLibraryQuery";
import { usePalette } from "@/hooks/usePalette";

/** The root of every route. */
export function Ground({ style, ...props }: ViewProps): ReactElement {
  const palette = usePalette();
  return (
    <ScreenShown value={useIsFocused()}>
      <View role="main" {...props} style={[styles.ground, { backgroundColor: palette.ground }, style]} />
    </ScreenShown>
  );
}

const styles = StyleSheet.create({
  ground: { flex: 1 },
});
