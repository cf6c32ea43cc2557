import { createContext, use, useState, type ComponentType, type ReactElement, type Ref } from "react";
import { StyleSheet, TextInput, View, type StyleProp, type TextInputProps, type ViewStyle } from "react-native";

import { RADIUS, SPACE, TYPE } from "@/constants/theme";
import { usePalette } from "@/hooks/usePalette";
import { useTypedText } from "@/hooks/useTypedText";

import { ErrorText } from "./ErrorText";
import { Text } from "./Text";

type InputProps = TextInputProps & { ref?: Ref<TextInput> };

/** What a field lies on. A sheet or dialog changes its colour, and a sheet needs an input that it can follow. */
export const FieldGround = createContext<{ onSurface: boolean; Input: ComponentType<InputProps> }>({
  onSurface: false,
  Input: TextInput,
});

interface Props extends Omit<InputProps, "style"> {
  label: string;
  error?: string;
  style?: StyleProp<ViewStyle>;
}

export function Field({ label, error, style, onFocus, onBlur, ...props }: Props): ReactElement {
  const palette = usePalette();
  const { onSurface, Input } = use(FieldGround);
  const [focused, setFocused] = useState(false);
  const backgroundColor = onSurface ? palette.raised : palette.surface;
  const borderColor = error ? palette.danger : focused ? palette.accent : backgroundColor;

  return (
    <View style={[styles.field, style]}>
      <View style={[styles.box, { backgroundColor, borderColor }]}>
        <Text aria-hidden variant="detail" tone="muted" style={styles.label}>
          {label}
        </Text>
        <Input
          aria-label={label}
          aria-invalid={Boolean(error)}
          placeholderTextColor={palette.muted}
          cursorColor={palette.accent}
          {...props}
          {...useTypedText(props)}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, { color: palette.text }]}
        />
      </View>
      <ErrorText message={error} />
    </View>
  );
}

const LABEL_HEIGHT = 26;

const styles = StyleSheet.create({
  field: { gap: 6 },
  box: { borderRadius: RADIUS.card, borderWidth: 2 },
  label: { paddingHorizontal: SPACE.md, paddingTop: SPACE.sm },
  // The input reaches up under its label, so that the whole box takes the tap.
  input: {
    fontFamily: TYPE.body.fontFamily,
    fontSize: TYPE.body.fontSize,
    marginTop: -LABEL_HEIGHT,
    paddingTop: LABEL_HEIGHT,
    paddingBottom: SPACE.sm,
    paddingHorizontal: SPACE.md,
    outlineWidth: 0,
    outlineStyle: "solid",
  },
});
