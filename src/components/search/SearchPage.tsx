import type { ReactElement, ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { SPACE } from "@/constants/theme";

import { AdSlot } from "../billing/AdSlot";

/** What Search shows in place of results. It stays at the top, where the keyboard does not cover it. */
export function SearchPage({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.page}>
      <View>{children}</View>
      <AdSlot place="search" />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, padding: SPACE.lg, paddingTop: SPACE.sm, gap: SPACE.lg, justifyContent: "space-between" },
});
