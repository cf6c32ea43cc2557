import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { ChevronRightIcon } from "react-native-heroicons/outline";

import type { NoteColor } from "@/constants/noteColors";
import { SPACE } from "@/constants/theme";

import { Icon, type Glyph } from "./icons";
import { IconTile } from "./IconTile";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface Props {
  icon: Glyph;
  color: NoteColor;
  title: string;
  detail: string;
  onPress?: () => unknown;
}

/** The leading row of a group, which states how things stand. Without `onPress` it only tells. */
export function TileRow({ icon, color, title, detail, onPress }: Props): ReactElement {
  const Frame = onPress ? Touchable : View;
  return (
    <Frame onPress={onPress} style={styles.row}>
      <IconTile icon={icon} color={color} />
      <View style={styles.words}>
        <Text variant="strong">{title}</Text>
        <Text variant="detail" tone="muted">
          {detail}
        </Text>
      </View>
      {onPress && <Icon glyph={ChevronRightIcon} size={16} />}
    </Frame>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 14, flexDirection: "row", alignItems: "center", gap: SPACE.md },
  words: { flex: 1 },
});
