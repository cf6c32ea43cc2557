import { Platform } from "react-native";

/** Keeps what is on screen out of the phone's app switcher, or lets it show again. */
export async function hideFromAppSwitcher(hidden: boolean): Promise<void> {
  if (Platform.OS === "web") return;
  const capture = await import("expo-screen-capture");
  if (Platform.OS === "ios")
    await (hidden ? capture.enableAppSwitcherProtectionAsync(1) : capture.disableAppSwitcherProtectionAsync());
  else await (hidden ? capture.preventScreenCaptureAsync() : capture.allowScreenCaptureAsync());
}
