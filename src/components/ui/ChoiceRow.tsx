import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { CheckIcon } from "react-native-heroicons/outline";

import { usePalette } from "@/hooks/usePalette";

import { Icon } from "./icons";
import { Row, type RowProps } from "./Row";

interface Props extends Pick<RowProps, "label" | "icon" | "detail" | "value" | "onPress"> {
  chosen: boolean;
  /** Whether several can be chosen at once. */
  several?: boolean;
}

export function ChoiceRow({ chosen, several = false, ...props }: Props): ReactElement {
  const palette = usePalette();
  const colors = chosen ? { backgroundColor: palette.accent, borderColor: palette.accent } : { borderColor: palette.muted };
  const mark = (
    <View style={[styles.mark, several && styles.square, colors]}>
      {chosen && <Icon glyph={CheckIcon} size={14} strokeWidth={3} color={palette.onAccent} />}
    </View>
  );
  return <Row {...props} role={several ? "checkbox" : "radio"} aria-checked={chosen} trailing={mark} />;
}

const styles = StyleSheet.create({
  mark: { width: 22, height: 22, borderRadius: 11, borderWidth: 1.5, alignItems: "center", justifyContent: "center" },
  square: { borderRadius: 6 },
});
