import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { RADIUS, SPACE } from "@/constants/theme";
import { usePalette } from "@/hooks/usePalette";

import { Text } from "../../ui/Text";
import { Touchable, type TouchableProps } from "../../ui/Touchable";

interface Props extends TouchableProps {
  label: string;
  value: string;
  invalid?: boolean;
}

/** Looks like a field, and opens a picker. */
export function PickerField({ label, value, invalid = false, style, ...props }: Props): ReactElement {
  const { raised, danger } = usePalette();
  return (
    <Touchable
      {...props}
      aria-label={`${label}, ${value}`}
      style={[styles.box, { backgroundColor: raised, borderColor: invalid ? danger : raised }, style]}
    >
      <Text variant="detail" tone="muted">
        {label}
      </Text>
      <Text>{value}</Text>
    </Touchable>
  );
}

export function FieldRow({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  box: { borderRadius: RADIUS.card, borderWidth: 2, paddingHorizontal: SPACE.md, paddingTop: SPACE.sm, paddingBottom: 6 },
  row: { flexDirection: "row", flexWrap: "wrap", gap: SPACE.sm },
});
