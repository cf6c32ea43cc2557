import { useEffect, type ReactElement, type ReactNode } from "react";
import { Platform, StyleSheet, View } from "react-native";
import { BackspaceIcon } from "react-native-heroicons/outline";

import { FONT, RADIUS, SPACE } from "@/constants/theme";
import { usePalette } from "@/hooks/usePalette";
import { useStableCallback } from "@/hooks/useStableCallback";
import { t } from "@/libs/i18n";

import { Icon, type Glyph } from "../ui/icons";
import { Text } from "../ui/Text";
import { Touchable, type TouchableProps } from "../ui/Touchable";

export function IconKey({ icon, label, ...props }: TouchableProps & { icon: Glyph; label: string }): ReactElement {
  return (
    <Touchable {...props} aria-label={label} style={styles.key}>
      <Icon glyph={icon} size={26} />
    </Touchable>
  );
}

export interface KeypadProps {
  typed: string;
  onType: (typed: string) => void;
  onEnter?: () => void;
  disabled?: boolean;
  /** The key left of the zero. */
  corner?: ReactNode;
}

export function Keypad({ typed, onType, onEnter, disabled = false, corner }: KeypadProps): ReactElement {
  const palette = usePalette();

  const onKey = useStableCallback(({ key, ctrlKey, metaKey }: KeyboardEvent) => {
    if (disabled || ctrlKey || metaKey) return;
    if (/^\d$/.test(key)) onType(typed + key);
    if (key === "Backspace") onType(typed.slice(0, -1));
    if (key === "Enter") onEnter?.();
  });

  useEffect(() => {
    if (Platform.OS !== "web") return;
    document.addEventListener("keydown", onKey);
    return () => document.removeEventListener("keydown", onKey);
  }, [onKey]);

  const digit = (key: string): ReactElement => (
    <Touchable
      key={key}
      disabled={disabled}
      onPress={() => onType(typed + key)}
      style={[styles.key, { backgroundColor: palette.surface }]}
    >
      <Text variant="title" style={styles.digit}>
        {key}
      </Text>
    </Touchable>
  );

  return (
    <View style={styles.pad}>
      {["123", "456", "789"].map((row) => (
        <View key={row} style={styles.row}>
          {[...row].map(digit)}
        </View>
      ))}
      <View style={styles.row}>
        {corner || <View style={styles.key} />}
        {digit("0")}
        <IconKey
          icon={BackspaceIcon}
          label={t("lock.backspace")}
          disabled={disabled}
          onPress={() => onType(typed.slice(0, -1))}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pad: { flexGrow: 1, maxHeight: 324, gap: SPACE.md },
  row: { flexGrow: 1, flexDirection: "row", gap: SPACE.md },
  key: { width: 84, minHeight: 48, borderRadius: RADIUS.plus, alignItems: "center", justifyContent: "center" },
  digit: { fontFamily: FONT.medium },
});
