import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { usePalette } from "@/hooks/usePalette";

import { Row, type RowProps } from "./Row";

interface Props extends Pick<RowProps, "label" | "icon" | "detail" | "disabled"> {
  on: boolean;
  onChange: (on: boolean) => unknown;
}

/** A row that is a switch as a whole. */
export function SwitchRow({ on, onChange, ...props }: Props): ReactElement {
  const palette = usePalette();
  const track = (
    <View style={[styles.track, on && styles.on, { backgroundColor: on ? palette.accent : palette.line }]}>
      <View style={[styles.thumb, { backgroundColor: on ? palette.onAccent : palette.muted }]} />
    </View>
  );
  return <Row {...props} role="switch" aria-checked={on} onPress={() => onChange(!on)} trailing={track} />;
}

const styles = StyleSheet.create({
  track: { width: 48, padding: 3, borderRadius: 14 },
  on: { alignItems: "flex-end" },
  thumb: { width: 22, height: 22, borderRadius: 11 },
});
