import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";

import { PALETTES, RADIUS, SIZE } from "@/constants/theme";

import { Icon, type Glyph } from "../../ui/icons";
import { Touchable, type TouchableProps } from "../../ui/Touchable";

/** The toolbar lies on pastel paper, so it is dark in both themes. */
export const BAR = PALETTES.night;

interface Props extends Omit<TouchableProps, "children"> {
  label: string;
  icon?: Glyph;
  /** For a tool that is either on or off. */
  on?: boolean;
  accent?: boolean;
  children?: ReactNode;
}

export function Tool({ label, icon, on, accent = false, children, style, ...props }: Props): ReactElement {
  const lit = on ?? props["aria-expanded"];
  return (
    <Touchable
      aria-label={label}
      {...(on !== undefined && { "aria-pressed": on, accessibilityState: { selected: on } })}
      {...props}
      style={[styles.tool, lit && styles.lit, accent && styles.accent, style]}
    >
      {icon && <Icon glyph={icon} color={accent ? BAR.onAccent : lit ? BAR.accent : BAR.text} />}
      {children}
    </Touchable>
  );
}

export function ToolRow({ style, ...props }: ViewProps): ReactElement {
  return <View {...props} style={[styles.row, style]} />;
}

const styles = StyleSheet.create({
  tool: {
    minWidth: SIZE.target,
    height: SIZE.target,
    borderRadius: RADIUS.card,
    alignItems: "center",
    justifyContent: "center",
  },
  lit: { backgroundColor: BAR.line },
  accent: { backgroundColor: BAR.accent },
  row: { flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
});
