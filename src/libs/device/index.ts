import { getAndroidId, getIosIdForVendorAsync } from "expo-application";
import { modelName, osName } from "expo-device";
import { getLocales } from "expo-localization";
import { Platform } from "react-native";

import { t } from "../i18n";

/** What the user's other devices call this one: "Pixel 9", or in a browser "Windows". */
export const deviceName = (): string => modelName || osName || t("account.unnamedDevice");

export const deviceRegion = (): string | null => getLocales()[0].regionCode;

/** An id that a system backup does not copy to another device. Null on the web, and on iOS before the first unlock. */
export async function getHardwareId(): Promise<string | null> {
  if (Platform.OS === "ios") return getIosIdForVendorAsync();
  return Platform.OS === "android" ? getAndroidId() : null;
}
