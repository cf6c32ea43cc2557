import { use, useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { RADIUS, SPACE, TYPE } from "@/constants/theme";
import { CODE_DIGITS, codeIn } from "@/domain/account/code";
import { usePalette } from "@/hooks/usePalette";
import { t } from "@/libs/i18n";

import { ErrorText } from "../ui/ErrorText";
import { FieldGround } from "../ui/Field";
import { Text } from "../ui/Text";

interface Props {
  code: string;
  error: string | undefined;
  onChange: (code: string) => void;
}

/** A box for each digit. One real field lies over them unseen, so that pasting and the system's autofill work. */
export function CodeField({ code, error, onChange }: Props): ReactElement {
  const palette = usePalette();
  const { onSurface, Input } = use(FieldGround);
  const [focused, setFocused] = useState(false);
  const backgroundColor = onSurface ? palette.raised : palette.surface;
  const caret = focused ? Math.min(code.length, CODE_DIGITS - 1) : -1;

  return (
    <View style={styles.field}>
      <View style={styles.boxes}>
        {Array.from({ length: CODE_DIGITS }, (_, index) => {
          const borderColor = error ? palette.danger : index === caret ? palette.accent : palette.line;
          return (
            <View key={index} aria-hidden style={[styles.box, { backgroundColor, borderColor }]}>
              <Text variant="heading">{code[index]}</Text>
            </View>
          );
        })}
        <Input
          aria-label={t("account.code.label")}
          aria-invalid={Boolean(error)}
          autoFocus
          caretHidden
          autoComplete="one-time-code"
          inputMode="numeric"
          value={code}
          onChangeText={(typed) => onChange(codeIn(typed))}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
      <ErrorText message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  boxes: { flexDirection: "row", gap: SPACE.sm },
  box: { flex: 1, minHeight: 58, borderRadius: RADIUS.card, borderWidth: 2, alignItems: "center", justifyContent: "center" },
  // iOS sends no touches to a view that is fainter than this.
  input: { opacity: 0.02, color: "transparent", fontSize: TYPE.body.fontSize },
});
