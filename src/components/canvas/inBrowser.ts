import type { CSSProperties } from "react";
import { Platform } from "react-native";

/** Styles that only a browser has. */
export const inBrowser = (style: CSSProperties): object => (Platform.OS === "web" ? style : {});
