import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { ON_NOTE } from "@/constants/noteColors";
import { FONT, SPACE } from "@/constants/theme";

import { Icon, type Glyph } from "../ui/icons";
import { Text } from "../ui/Text";
import { panelStyles } from "./AttachmentPanel";

export function FileLabel({ icon, name, detail }: { icon: Glyph; name: string; detail: string }): ReactElement {
  return (
    <View style={panelStyles.line}>
      <View style={panelStyles.lead}>
        <Icon glyph={icon} color={ON_NOTE.ink} />
      </View>
      <View style={styles.words}>
        <Text tone="ink" numberOfLines={1} ellipsizeMode="middle" style={styles.name}>
          {name}
        </Text>
        <Text variant="detail" tone="mutedInk" numberOfLines={1}>
          {detail}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  words: { flex: 1, paddingVertical: SPACE.md, paddingRight: SPACE.sm },
  name: { fontFamily: FONT.semibold },
});
