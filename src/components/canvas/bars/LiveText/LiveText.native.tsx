import type { ReactElement } from "react";
import { StyleSheet, TextInput, View } from "react-native";
import Animated, { useAnimatedProps } from "react-native-reanimated";

import type { LiveTextProps } from "./props";

const AnimatedInput = Animated.createAnimatedComponent(TextInput);

/** An input is the one view whose text can be set from the UI thread. */
export function LiveText({ text, style }: LiveTextProps): ReactElement {
  const live = useAnimatedProps(() => ({ text: text.get(), defaultValue: text.get() }));
  return (
    <View aria-hidden style={styles.inert}>
      <AnimatedInput editable={false} allowFontScaling={false} animatedProps={live} style={[styles.input, style]} />
    </View>
  );
}

const styles = StyleSheet.create({
  inert: { pointerEvents: "none" },
  input: { padding: 0 },
});
