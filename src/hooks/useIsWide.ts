import { useWindowDimensions } from "react-native";

import { SIZE } from "@/constants/theme";

export const useIsWide = (): boolean => useWindowDimensions().width >= SIZE.wide;
