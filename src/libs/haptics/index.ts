import { impactAsync, ImpactFeedbackStyle } from "expo-haptics";
import { Platform } from "react-native";

/** The light tick of something lifting under the finger. */
export function tick(): void {
  if (Platform.OS !== "web") void impactAsync(ImpactFeedbackStyle.Light);
}
