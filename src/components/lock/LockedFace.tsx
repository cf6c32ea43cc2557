import { BlurView } from "expo-blur";
import type { ReactElement } from "react";
import { Platform, StyleSheet, View } from "react-native";

import { ON_NOTE } from "@/constants/noteColors";
import { RADIUS } from "@/constants/theme";

/** Elsewhere expo-blur tints the paper, so the bars blur themselves. */
const FROSTED = Platform.OS === "ios";
const LINE_WIDTHS = ["92%", "100%", "56%"] as const;

/** What a locked card shows under its title. The blur covers the same three bars on every card, never its text. */
export function LockedFace(): ReactElement {
  return (
    <View aria-hidden style={styles.face}>
      {LINE_WIDTHS.map((width) => (
        <View key={width} style={[styles.line, { width }]} />
      ))}
      {FROSTED && <BlurView intensity={18} style={StyleSheet.absoluteFill} />}
    </View>
  );
}

const styles = StyleSheet.create({
  face: {
    height: 57,
    marginHorizontal: -6,
    padding: 6,
    justifyContent: "space-between",
    borderRadius: RADIUS.small,
    overflow: "hidden",
  },
  line: { height: 8, borderRadius: 4, backgroundColor: ON_NOTE.ink, opacity: 0.22, filter: FROSTED ? undefined : "blur(3px)" },
});
