import type { ReactElement, ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import type { NoteColor } from "@/constants/noteColors";
import { SPACE } from "@/constants/theme";
import { useIsShortLandscape } from "@/hooks/useIsShortLandscape";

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
  const isShortLandscape = useIsShortLandscape();
  return (
    <View style={styles.empty}>
      {!isShortLandscape && <IconTile icon={icon} color={color} size={64} />}
      <Text role="heading" aria-level={2} variant="heading" style={styles.words}>
        {title}
      </Text>
      <Text tone="muted" style={styles.words}>
        {message}
      </Text>
      {children ? <View style={styles.action}>{children}</View> : null}
    </View>
  );
}

/** An `EmptyState` for a parent that does not scroll. */
export function ScrollableEmptyState(props: Props): ReactElement {
  return (
    <ScrollView contentContainerStyle={styles.scrollContent}>
      <EmptyState {...props} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  empty: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    paddingVertical: SPACE.xl,
    paddingHorizontal: SPACE.lg,
    gap: SPACE.md,
  },
  words: { textAlign: "center", width: "100%", maxWidth: 360 },
  action: { maxWidth: "100%", marginTop: SPACE.sm },
  scrollContent: { flexGrow: 1 },
});
