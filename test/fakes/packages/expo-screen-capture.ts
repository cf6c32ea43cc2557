import { Platform } from "./react-native";

export const appSwitcher = { showsScreen: true };

const createSetter = (os, showsScreen) => async () => {
  if (Platform.OS === os) appSwitcher.showsScreen = showsScreen;
};

export const enableAppSwitcherProtectionAsync = createSetter("ios", false);
export const disableAppSwitcherProtectionAsync = createSetter("ios", true);
export const preventScreenCaptureAsync = createSetter("android", false);
export const allowScreenCaptureAsync = createSetter("android", true);
