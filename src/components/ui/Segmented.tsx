import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { RADIUS, SIZE, SPACE } from "@/constants/theme";
import { usePalette } from "@/hooks/usePalette";

import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface Props<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function Segmented<Value extends string>({ label, options, value, onChange }: Props<Value>): ReactElement {
  const palette = usePalette();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, { backgroundColor: palette.raised }]}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, chosen && { backgroundColor: palette.accent }]}>
              <Text variant="label" tone={chosen ? "onAccent" : "text"}>
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: "row", flexWrap: "wrap", borderRadius: RADIUS.card, paddingHorizontal: SPACE.xs },
  target: { flexGrow: 1, minHeight: SIZE.target, paddingVertical: SPACE.xs },
  segment: {
    flexGrow: 1,
    paddingHorizontal: SPACE.xs,
    borderRadius: RADIUS.small,
    alignItems: "center",
    justifyContent: "center",
  },
});
