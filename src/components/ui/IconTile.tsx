import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { ON_NOTE, paperColor } from "@/constants/noteColors";

import { Icon, type Glyph } from "./icons";

/** An icon on a rounded square of a note's colour. */
export function IconTile({ icon, color, size = 44 }: { icon: Glyph; color: string; size?: number }): ReactElement {
  return (
    <View style={[styles.tile, { width: size, height: size, borderRadius: size * 0.3, backgroundColor: paperColor(color) }]}>
      <Icon glyph={icon} size={size / 2} color={ON_NOTE.ink} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: "center", justifyContent: "center" },
});
