import { createContext, use, type ReactElement } from "react";
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from "react-native";

import { ON_NOTE } from "@/constants/noteColors";
import { MAX_FONT_SCALE, TYPE } from "@/constants/theme";
import { usePalette } from "@/hooks/usePalette";

/** Caps the system's font scale for all text inside a layout of fixed size. */
export const MaxFontScale = createContext<number | undefined>(undefined);

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof TYPE;
  /** `ink` and `mutedInk` are for text on a note. */
  tone?: "text" | "muted" | "accent" | "onAccent" | "danger" | "ink" | "mutedInk";
}

export function Text({ variant = "body", tone = "text", style, ...props }: TextProps): ReactElement {
  const palette = usePalette();
  const color = tone === "ink" ? ON_NOTE.ink : tone === "mutedInk" ? ON_NOTE.muted : palette[tone];
  const isHeading = variant === "title" || variant === "heading";
  const maxFontScale = use(MaxFontScale) ?? (isHeading ? MAX_FONT_SCALE.heading : undefined);
  return <NativeText maxFontSizeMultiplier={maxFontScale} {...props} style={[styles.text, TYPE[variant], { color }, style]} />;
}

const styles = StyleSheet.create({
  // In a browser, a flex item is otherwise at least as wide as its longest word.
  text: { minWidth: 0 },
});
