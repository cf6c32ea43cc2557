import type { ReactElement } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";

import { SPACE } from "@/constants/theme";

export function ChipRow({ style, ...props }: ViewProps): ReactElement {
  return <View {...props} style={[styles.row, style]} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACE.sm },
});
