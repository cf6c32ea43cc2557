import { modelName, osName } from "expo-device";
import { getLocales } from "expo-localization";

import { t } from "../i18n";

/** What the user's other devices call this one: "Pixel 9", or in a browser "Windows". */
export const deviceName = (): string => modelName || osName || t("account.unnamedDevice");

export const deviceRegion = (): string | null => getLocales()[0].regionCode;
