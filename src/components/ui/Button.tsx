import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { RADIUS, SPACE } from "@/constants/theme";
import { usePalette } from "@/hooks/usePalette";

import { Icon, type Glyph } from "./icons";
import { Spinner } from "./Spinner";
import { Text } from "./Text";
import { Touchable, type TouchableProps } from "./Touchable";

export const BUTTON_HEIGHT = 52;

export interface ButtonProps extends TouchableProps {
  label: string;
  /** A screen has one `accent` button. */
  kind?: "accent" | "quiet" | "plain" | "danger";
  icon?: Glyph;
  busy?: boolean;
}

export function Button({ label, kind = "accent", icon, busy = false, onPress, style, ...props }: ButtonProps): ReactElement {
  const palette = usePalette();
  const [backgroundColor, color] = {
    accent: [palette.accent, palette.onAccent],
    quiet: [palette.raised, palette.text],
    plain: ["transparent", palette.accent],
    danger: [palette.danger, palette.onDanger],
  }[props.disabled && kind !== "plain" ? "quiet" : kind];

  return (
    <Touchable
      {...props}
      aria-busy={busy}
      onPress={busy ? undefined : onPress}
      style={[styles.button, { backgroundColor }, style]}
    >
      {busy ? <Spinner aria-hidden color={color} /> : icon && <Icon glyph={icon} size={20} color={color} />}
      <Text variant="strong" style={[styles.label, { color }]}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: BUTTON_HEIGHT,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.bar,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACE.sm,
  },
  label: { flexShrink: 1, textAlign: "center" },
});
