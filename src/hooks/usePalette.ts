import { useTheme, type MD3Theme } from "react-native-paper";

import type { Palette } from "@/constants/theme";

export type AppTheme = MD3Theme & { palette: Palette };

export const usePalette = (): Palette => useTheme<AppTheme>().palette;
