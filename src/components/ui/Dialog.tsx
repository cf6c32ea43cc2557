import type { ReactElement, ReactNode } from "react";
import { ScrollView, StyleSheet, TextInput, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";

import { RADIUS, SPACE } from "@/constants/theme";
import { usePalette } from "@/hooks/usePalette";

import { Button, type ButtonProps } from "./Button";
import { ButtonRow } from "./ButtonRow";
import { FieldGround } from "./Field";
import { Layer } from "./Layer";
import { Scrim } from "./Scrim";
import { Text } from "./Text";

const IN_DIALOG = { onSurface: true, Input: TextInput };

interface Props {
  title: string;
  message?: string;
  actions: readonly ButtonProps[];
  /** Escape or Android's Back. A tap outside does nothing, so that typed text is not lost by a slip. */
  onDismiss: () => void;
  children?: ReactNode;
}

export function Dialog({ title, message, actions, onDismiss, children }: Props): ReactElement {
  const palette = usePalette();
  return (
    <Layer label={title} onDismiss={onDismiss}>
      <Scrim />
      <KeyboardAvoidingView behavior="padding" style={styles.centre}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          style={[styles.dialog, { backgroundColor: palette.surface }]}
          contentContainerStyle={styles.content}
        >
          <Text role="heading" variant="heading">
            {title}
          </Text>
          {message !== undefined && <Text tone="muted">{message}</Text>}
          <FieldGround value={IN_DIALOG}>{children}</FieldGround>
          {actions.length > 0 && (
            <View style={styles.actions}>
              <ButtonRow>
                {actions.map((action) => (
                  <Button key={action.label} {...action} />
                ))}
              </ButtonRow>
            </View>
          )}
        </ScrollView>
      </KeyboardAvoidingView>
    </Layer>
  );
}

const styles = StyleSheet.create({
  centre: { flex: 1, margin: SPACE.lg, alignItems: "center", justifyContent: "center" },
  dialog: { flexGrow: 0, width: "100%", maxWidth: 420, borderRadius: RADIUS.sheet },
  content: { padding: 20, gap: SPACE.md },
  actions: { marginTop: SPACE.xs },
});
