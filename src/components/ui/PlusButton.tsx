import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { PlusIcon } from "react-native-heroicons/outline";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { RADIUS, SPACE } from "@/constants/theme";
import { usePalette } from "@/hooks/usePalette";

import { Icon } from "./icons";
import { Touchable } from "./Touchable";

const SIDE = 60;

/** The room to leave under a list so that its last row clears the button. */
export const PLUS_CLEARANCE = SIDE + 2 * SPACE.lg;

/** A screen's main action, floating in the corner under the thumb. */
export function PlusButton({ label, onPress }: { label: string; onPress: () => unknown }): ReactElement {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const corner = { right: insets.right + SPACE.lg, bottom: insets.bottom + SPACE.lg };
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.plus, corner, { backgroundColor: palette.accent, boxShadow: palette.shadow }]}
    >
      <Icon glyph={PlusIcon} size={28} color={palette.onAccent} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  plus: {
    position: "absolute",
    width: SIDE,
    height: SIDE,
    borderRadius: RADIUS.plus,
    alignItems: "center",
    justifyContent: "center",
  },
});
