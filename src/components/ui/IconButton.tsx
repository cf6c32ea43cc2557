import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { RADIUS, SIZE } from "@/constants/theme";
import { usePalette } from "@/hooks/usePalette";

import { Icon, type Glyph } from "./icons";
import { Touchable, type TouchableProps } from "./Touchable";

interface Props extends TouchableProps {
  icon: Glyph;
  label: string;
  color?: string;
  /** Draws it on the accent colour. Say what that means with a role and state of its own. */
  active?: boolean;
}

export function IconButton({ icon, label, color, active = false, style, ...props }: Props): ReactElement {
  const palette = usePalette();
  return (
    <Touchable {...props} aria-label={label} style={[styles.button, active && { backgroundColor: palette.accent }, style]}>
      <Icon glyph={icon} color={active ? palette.onAccent : color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: SIZE.target,
    height: SIZE.target,
    borderRadius: RADIUS.card,
    alignItems: "center",
    justifyContent: "center",
  },
});
