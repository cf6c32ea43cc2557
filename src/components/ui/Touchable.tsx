import type { ReactElement } from "react";
import { Platform, Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from "react-native";

export interface TouchableProps extends Omit<PressableProps, "style" | "onPress"> {
  style?: StyleProp<ViewStyle>;
  onPress?: () => unknown;
}

/** Anything that can be pressed: a button unless told otherwise, which dims under the finger. */
export function Touchable({ role = "button", style, onPress, ...props }: TouchableProps): ReactElement {
  function onKeyDown(event: KeyboardEvent): void {
    if (event.key !== " " || props.disabled) return;
    event.preventDefault();
    if (!event.repeat) onPress?.();
  }

  return (
    <Pressable
      role={role}
      // In a browser, Space presses only buttons by itself.
      {...(Platform.OS === "web" && role !== "button" && { onKeyDown })}
      {...props}
      onPress={() => onPress?.()}
      style={({ pressed }) => [style, pressed && styles.pressed, props.disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.38 },
});
