import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { SPACE } from "@/constants/theme";

/** A screen's buttons, at its foot. */
export function Actions({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.actions}>{children}</View>;
}

const styles = StyleSheet.create({
  actions: { marginTop: "auto", gap: SPACE.sm },
});
