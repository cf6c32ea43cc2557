import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { ExclamationTriangleIcon, InformationCircleIcon } from "react-native-heroicons/outline";

import { NOTE_COLORS, ON_NOTE } from "@/constants/noteColors";
import { RADIUS, SPACE } from "@/constants/theme";
import { usePalette } from "@/hooks/usePalette";

import { Chip } from "./Chip";
import { Icon } from "./icons";
import { Text } from "./Text";

interface Props {
  message: string;
  /** For something that will not work until the user acts. */
  warning?: boolean;
  action?: { label: string; onPress: () => unknown };
}

/** A sentence about the state of things, in the flow of a screen or sheet. */
export function Banner({ message, warning = false, action }: Props): ReactElement {
  const palette = usePalette();
  return (
    <View
      role={warning ? "alert" : undefined}
      style={[styles.banner, { backgroundColor: warning ? NOTE_COLORS.apricot : palette.raised }]}
    >
      <Icon
        glyph={warning ? ExclamationTriangleIcon : InformationCircleIcon}
        size={20}
        color={warning ? ON_NOTE.ink : undefined}
      />
      <View style={styles.body}>
        <Text variant="small" tone={warning ? "ink" : "text"}>
          {message}
        </Text>
        {action && <Chip {...action} onNote={warning} selected={!warning} style={styles.action} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: "row", padding: SPACE.md, gap: SPACE.sm, borderRadius: RADIUS.card },
  body: { flex: 1, gap: SPACE.xs },
  action: { alignSelf: "flex-start" },
});
