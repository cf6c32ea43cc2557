import { osName } from "expo-device";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { SPACE } from "@/constants/theme";
import { usePalette } from "@/hooks/usePalette";
import { t } from "@/libs/i18n";

import { Sheet } from "../../ui/Sheet";
import { Text } from "../../ui/Text";
import { COMMANDS, SHORTCUTS } from "../input/shortcuts";

const NAMED_KEYS = ["Mod", "Shift", "Alt", "Delete", "Esc"] as const;

function getKeyLabel(key: string): string {
  if (key === "Mod" && /mac|ios/i.test(osName ?? "")) return "⌘";
  const namedKey = NAMED_KEYS.find((name) => name === key);
  return namedKey ? t(`canvas.keyNames.${namedKey}`) : key;
}

export function ShortcutsSheet({ onClose }: { onClose: () => void }): ReactElement {
  const palette = usePalette();
  const rows: [string, readonly string[]][] = [
    ...COMMANDS.map((command): [string, readonly string[]] => [t(`canvas.keys.${command}`), SHORTCUTS[command].shown]),
    [t("canvas.keys.wheelZoom"), ["Mod", t("canvas.keys.wheel")]],
    [t("canvas.keys.dragPan"), [t("canvas.keys.space"), t("canvas.keys.drag")]],
    [t("canvas.keys.dragBox"), ["Shift", t("canvas.keys.drag")]],
  ];
  return (
    <Sheet title={t("canvas.keys.title")} onClose={onClose}>
      <View role="list" style={styles.list}>
        {rows.map(([name, keys]) => (
          <View key={name} role="listitem" style={styles.row}>
            <Text variant="small" style={styles.name}>
              {name}
            </Text>
            {keys.map((key) => (
              <Text key={key} variant="tiny" style={[styles.key, { backgroundColor: palette.raised }]}>
                {getKeyLabel(key)}
              </Text>
            ))}
          </View>
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACE.xl },
  row: { flexGrow: 1, flexBasis: 230, minHeight: 38, flexDirection: "row", alignItems: "center", gap: SPACE.xs },
  name: { flex: 1 },
  key: { minWidth: 24, paddingHorizontal: 6, paddingVertical: SPACE.xs, borderRadius: 6, textAlign: "center" },
});
