import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { ArrowsRightLeftIcon } from "react-native-heroicons/outline";

import { NOTE_COLORS, ON_NOTE } from "@/constants/noteColors";

import { Icon } from "../ui/icons";

/** Sits on the top left corner of a note that was changed on two devices, until the user has looked. */
export function ConflictBadge(): ReactElement {
  return (
    <View style={styles.badge}>
      <Icon glyph={ArrowsRightLeftIcon} size={14} color={NOTE_COLORS.apricot} strokeWidth={2.2} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: "absolute",
    top: -10,
    left: -10,
    padding: 4,
    borderRadius: 13,
    borderWidth: 2,
    borderColor: NOTE_COLORS.apricot,
    backgroundColor: ON_NOTE.ink,
  },
});
