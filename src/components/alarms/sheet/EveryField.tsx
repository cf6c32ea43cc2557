import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { SPACE } from "@/constants/theme";
import type { Cadence } from "@/domain/alarms/series";
import { LIMITS } from "@/domain/limits";
import { t } from "@/libs/i18n";

import { Field } from "../../ui/Field";
import { Text } from "../../ui/Text";

interface Props {
  cadence: Cadence;
  every: number;
  onChange: (every: number) => void;
}

/** A number that reads as "2 weeks": an unseen copy of the digits pushes the unit along behind them. */
export function EveryField({ cadence, every, onChange }: Props): ReactElement {
  const [typed, setTyped] = useState(every ? String(every) : "");
  return (
    <View>
      <Field
        selectTextOnFocus
        label={t("alarms.sheet.every")}
        inputMode="numeric"
        maxLength={String(LIMITS.repeatInterval).length}
        value={typed}
        onChangeText={(text) => {
          setTyped(text);
          onChange(Number(text) || 0);
        }}
      />
      <View style={styles.unit}>
        <Text aria-hidden style={styles.digits}>
          {typed}
        </Text>
        <Text>{t(`alarms.units.${cadence}`, { count: every })}</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  unit: { position: "absolute", left: 14, bottom: 9, flexDirection: "row", gap: SPACE.xs, pointerEvents: "none" },
  digits: { opacity: 0 },
});
