import { useWindowDimensions } from "react-native";

const LARGE_FONT_SCALE = 1.4;

/** True when the system's font scale leaves no room for two columns of text in a row. */
export const useHasLargeText = (): boolean => useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
