import { useWindowDimensions } from "react-native";

const COLUMN = 380;

/** How many phone-wide columns a list that fills the window has room for. */
export const useColumns = (): number => Math.max(1, Math.floor(useWindowDimensions().width / COLUMN));
