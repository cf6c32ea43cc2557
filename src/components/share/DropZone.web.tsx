import { useEffect, useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { ArrowDownTrayIcon } from "react-native-heroicons/outline";

import { PALETTES, RADIUS, SPACE } from "@/constants/theme";
import { useAction } from "@/hooks/store";
import { t } from "@/libs/i18n";
import { listenForTransfers } from "@/libs/share/transfers";
import { receiveCopied } from "@/store/share/actions";

import { IconTile } from "../ui/IconTile";
import { Text } from "../ui/Text";

/** Takes what is dropped on the page or pasted on the canvas, and invites the drop while something is held over it. */
export function DropZone(): ReactElement | null {
  const act = useAction();
  const [hovered, setHovered] = useState(false);

  useEffect(
    () => listenForTransfers({ onHover: setHovered, onReceive: (incoming) => void act(receiveCopied(incoming)) }),
    [act]
  );

  if (!hovered) return null;
  return (
    <View style={[StyleSheet.absoluteFill, styles.veil]}>
      <View style={styles.target}>
        <IconTile icon={ArrowDownTrayIcon} color="butter" size={64} />
        <Text variant="heading" style={styles.words}>
          {t("share.dropHere")}
        </Text>
      </View>
    </View>
  );
}

const { ground, accent, text } = PALETTES.night;

const styles = StyleSheet.create({
  veil: { padding: SPACE.lg, backgroundColor: `${ground}D9`, pointerEvents: "none" },
  target: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: SPACE.md,
    borderRadius: RADIUS.sheet,
    borderWidth: 2,
    borderStyle: "dashed",
    borderColor: accent,
  },
  words: { color: text },
});
