import { Children, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Divider } from "react-native-paper";

import { RADIUS, SPACE } from "@/constants/theme";
import { usePalette } from "@/hooks/usePalette";

import { Text } from "./Text";

/** Rows that belong together, on one surface with a line between each two. */
export function Group({ title, children }: { title?: string; children: ReactNode }): ReactElement {
  const palette = usePalette();
  return (
    <View style={styles.group}>
      {title !== undefined && (
        <Text role="heading" aria-level={2} variant="label" tone="muted" style={styles.title}>
          {title}
        </Text>
      )}
      <View style={[styles.rows, { backgroundColor: palette.surface }]}>
        {Children.toArray(children).map((row, index) => (
          <View key={(row as ReactElement).key}>
            {index > 0 && <Divider bold />}
            {row}
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: 6 },
  title: { paddingHorizontal: SPACE.xs },
  rows: { borderRadius: RADIUS.bar, paddingHorizontal: 14 },
});
