import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { ON_NOTE } from "@/constants/noteColors";

import { Icon, PinIcon } from "./icons";

/** Sits on the top right corner of a pinned note. */
export function PinBadge(): ReactElement {
  return (
    <View style={styles.badge}>
      <Icon glyph={PinIcon} size={15} color={ON_NOTE.onPin} strokeWidth={2} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: "absolute",
    top: -7,
    right: -7,
    width: 26,
    height: 26,
    borderRadius: 13,
    backgroundColor: ON_NOTE.pin,
    alignItems: "center",
    justifyContent: "center",
  },
});
