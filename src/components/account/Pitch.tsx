import type { ReactElement, ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { ComputerDesktopIcon, DevicePhoneMobileIcon } from "react-native-heroicons/outline";

import type { NoteColor } from "@/constants/noteColors";
import { SPACE } from "@/constants/theme";
import { useIsShortLandscape } from "@/hooks/useIsShortLandscape";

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
  const hasTwoColumns = useIsShortLandscape();
  return (
    <View style={[styles.page, hasTwoColumns ? styles.twoColumns : styles.oneColumn]}>
      <View style={[styles.headline, hasTwoColumns && styles.column]}>
        <View style={[styles.picture, hasTwoColumns && styles.compactPicture]}>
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
      </View>
      <View style={[styles.body, hasTwoColumns && styles.column]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, width: "100%", alignSelf: "center", padding: SPACE.sm },
  oneColumn: { maxWidth: 440, gap: SPACE.md },
  twoColumns: { flexDirection: "row", gap: SPACE.xl },
  column: { flex: 1, justifyContent: "center" },
  headline: { flexGrow: 1, maxHeight: 520, gap: SPACE.md },
  body: { gap: SPACE.md },
  picture: { flexGrow: 1, flexDirection: "row", alignItems: "center", justifyContent: "center", gap: SPACE.lg },
  compactPicture: { flexGrow: 0, justifyContent: "flex-start" },
  left: { transform: [{ translateY: SPACE.sm }, { rotate: "-9deg" }] },
  right: { transform: [{ translateY: SPACE.sm }, { rotate: "8deg" }] },
});
