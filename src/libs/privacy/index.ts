import { Platform } from "react-native";

import { isInFront, onEnterFront } from "../foreground";

let unsubscribe: (() => void) | undefined;

/** Keeps what is on screen out of the phone's app switcher, or lets it show again. */
export async function hideFromAppSwitcher(hidden: boolean): Promise<void> {
  if (Platform.OS === "web") return;
  unsubscribe?.();
  // The app switcher takes its snapshot in the background, where Android no longer renders. Stay protected until foreground.
  if (!hidden && !isInFront()) {
    unsubscribe = onEnterFront(() => void hideFromAppSwitcher(false));
    return;
  }
  const capture = await import("expo-screen-capture");
  if (Platform.OS === "ios")
    await (hidden ? capture.enableAppSwitcherProtectionAsync(1) : capture.disableAppSwitcherProtectionAsync());
  else await (hidden ? capture.preventScreenCaptureAsync() : capture.allowScreenCaptureAsync());
}
