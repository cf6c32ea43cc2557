import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { NoteColor } from "@/constants/noteColors";
import { SPACE } from "@/constants/theme";

import type { Glyph } from "../ui/icons";
import { IconTile } from "../ui/IconTile";
import { Text } from "../ui/Text";

interface Props {
  icon: Glyph;
  color: NoteColor;
  title: string;
  children: ReactNode;
}

/** A narrow page that is about one thing, under its tile and title. */
export function Pitch({ icon, color, title, children }: Props): ReactElement {
  return (
    <View style={styles.column}>
      <IconTile icon={icon} color={color} size={56} />
      <Text role="heading" aria-level={2} variant="title">
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flexGrow: 1, width: "100%", maxWidth: 440, alignSelf: "center", padding: SPACE.sm, gap: SPACE.md },
});
