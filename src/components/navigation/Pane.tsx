import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { SIZE, SPACE } from "@/constants/theme";

import { Text } from "../ui/Text";

/** A large title with a list under it, beside the rail. */
export function Pane({ title, actions, children }: { title: string; actions?: ReactNode; children: ReactNode }): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.pane, { paddingTop: insets.top + SPACE.lg }]}>
      <View style={styles.header}>
        <Text role="heading" variant="title" style={styles.title}>
          {title}
        </Text>
        <View style={styles.actions}>{actions}</View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  pane: { flex: 1, gap: SPACE.sm },
  header: {
    minHeight: SIZE.target,
    paddingLeft: SPACE.lg,
    paddingRight: SPACE.sm,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
  },
  title: { flexGrow: 1, flexShrink: 1 },
  actions: { flexDirection: "row", alignItems: "center", marginLeft: "auto" },
});
