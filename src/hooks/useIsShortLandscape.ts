import { useWindowDimensions } from "react-native";

import { SIZE } from "@/constants/theme";

/** True for a phone in landscape orientation. */
export function useIsShortLandscape(): boolean {
  const { width, height } = useWindowDimensions();
  return height < SIZE.short && width >= SIZE.short;
}
