import type { ReactElement, ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { ComputerDesktopIcon, DevicePhoneMobileIcon } from "react-native-heroicons/outline";

import type { NoteColor } from "@/constants/noteColors";
import { SPACE } from "@/constants/theme";

import type { Glyph } from "../ui/icons";
import { IconTile } from "../ui/IconTile";
import { Text } from "../ui/Text";

/** Below this height, the picture makes way for the buttons. */
const TALL = 700;

interface Props {
  icon: Glyph;
  color: NoteColor;
  title: string;
  children: ReactNode;
}

/** A narrow page about something that reaches all the user's devices, with its actions under the thumb. */
export function Pitch({ icon, color, title, children }: Props): ReactElement {
  const size = useWindowDimensions().height < TALL ? 52 : 104;
  return (
    <View style={styles.column}>
      <View style={styles.picture}>
        <View style={styles.left}>
          <IconTile icon={DevicePhoneMobileIcon} color="butter" size={size * 0.7} />
        </View>
        <IconTile icon={icon} color={color} size={size} />
        <View style={styles.right}>
          <IconTile icon={ComputerDesktopIcon} color="mint" size={size * 0.7} />
        </View>
      </View>
      <Text role="heading" aria-level={2} variant="title">
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flexGrow: 1, width: "100%", maxWidth: 440, alignSelf: "center", padding: SPACE.sm, gap: SPACE.md },
  picture: { flexGrow: 1, maxHeight: 380, flexDirection: "row", alignItems: "center", justifyContent: "center", gap: SPACE.lg },
  left: { transform: [{ translateY: SPACE.sm }, { rotate: "-9deg" }] },
  right: { transform: [{ translateY: SPACE.sm }, { rotate: "8deg" }] },
});
