import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { NoteColor } from "@/constants/noteColors";
import { SPACE } from "@/constants/theme";

import type { Glyph } from "./icons";
import { IconTile } from "./IconTile";
import { Text } from "./Text";

interface Props {
  icon: Glyph;
  color?: NoteColor;
  title: string;
  message: string;
  /** The first step, as a button. */
  children?: ReactNode;
}

export function EmptyState({ icon, color = "sky", title, message, children }: Props): ReactElement {
  return (
    <View style={styles.empty}>
      <IconTile icon={icon} color={color} size={64} />
      <Text role="heading" aria-level={2} variant="heading" style={styles.words}>
        {title}
      </Text>
      <Text tone="muted" style={styles.words}>
        {message}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  empty: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    paddingVertical: SPACE.xxl,
    paddingHorizontal: SPACE.lg,
    gap: SPACE.md,
  },
  words: { textAlign: "center", maxWidth: 360 },
});
