import { chunk } from "es-toolkit/array";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { RADIUS, SIZE, SPACE } from "@/constants/theme";
import { usePalette } from "@/hooks/usePalette";

import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";

interface Props {
  label: string;
  /** Shows the label above the grid. */
  captioned?: boolean;
  columns: number;
  choices: readonly string[];
  /** An index into `choices`. */
  chosen: number;
  onChoose: (index: number) => void;
}

/** One choice among many short ones: a month, an hour or a minute. */
export function ChoiceGrid({ label, captioned = false, columns, choices, chosen, onChoose }: Props): ReactElement {
  const palette = usePalette();
  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      {captioned && (
        <Text aria-hidden variant="detail" tone="muted" style={styles.caption}>
          {label}
        </Text>
      )}
      {chunk([...choices.entries()], columns).map((row, line) => (
        <View key={line} style={styles.row}>
          {row.map(([index, choice]) => (
            <Touchable
              key={index}
              role="radio"
              aria-checked={index === chosen}
              onPress={() => onChoose(index)}
              style={styles.target}
            >
              <View style={[styles.choice, { backgroundColor: index === chosen ? palette.accent : palette.raised }]}>
                <Text variant={index === chosen ? "cardTitle" : "body"} tone={index === chosen ? "onAccent" : "text"}>
                  {choice}
                </Text>
              </View>
            </Touchable>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { marginHorizontal: -2 },
  caption: { paddingHorizontal: 2, paddingBottom: SPACE.xs },
  row: { flexDirection: "row" },
  target: { flex: 1, minHeight: SIZE.target, padding: 2 },
  choice: { flexGrow: 1, borderRadius: RADIUS.small, alignItems: "center", justifyContent: "center" },
});
