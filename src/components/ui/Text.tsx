import type { ReactElement } from "react";
import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";

import { ON_NOTE } from "@/constants/noteColors";
import { TYPE } from "@/constants/theme";
import { usePalette } from "@/hooks/usePalette";

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof TYPE;
  /** `ink` and `mutedInk` are for text on a note. */
  tone?: "text" | "muted" | "accent" | "onAccent" | "danger" | "ink" | "mutedInk";
}

export function Text({ variant = "body", tone = "text", style, ...props }: TextProps): ReactElement {
  const palette = usePalette();
  const color = tone === "ink" ? ON_NOTE.ink : tone === "mutedInk" ? ON_NOTE.muted : palette[tone];
  return <NativeText {...props} style={[TYPE[variant], { color }, style]} />;
}
