import type { StyleProp, TextStyle } from "react-native";
import type { DerivedValue } from "react-native-reanimated";

/** Text that follows a shared value without rendering. */
export interface LiveTextProps {
  text: DerivedValue<string>;
  style: StyleProp<TextStyle>;
}
