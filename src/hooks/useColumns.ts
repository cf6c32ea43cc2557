import { useWindowDimensions } from "react-native";

const COLUMN = 380;

/** How many phone-wide columns fit a list that fills the window up to `maxWidth`. */
export function useColumns(maxWidth = Infinity): number {
  const { width } = useWindowDimensions();
  return Math.max(1, Math.floor(Math.min(width, maxWidth) / COLUMN));
}
