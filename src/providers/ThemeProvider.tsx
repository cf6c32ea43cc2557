import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { useEffect, type ReactElement, type ReactNode } from "react";
import { useColorScheme } from "react-native";
import { configureFonts, DefaultTheme, PaperProvider } from "react-native-paper";

import { FONT, PALETTES, type Palette } from "@/constants/theme";
import type { AppTheme } from "@/hooks/usePalette";
import type { ThemeChoice } from "@/store/settings/settings";

function paperTheme(palette: Palette, dark: boolean): AppTheme {
  const { ground, surface, raised, text, muted, accent, onAccent, danger, onDanger, scrim } = palette;
  return {
    ...DefaultTheme,
    dark,
    palette,
    fonts: configureFonts({ config: { fontFamily: FONT.regular } }),
    colors: {
      ...DefaultTheme.colors,
      primary: accent,
      onPrimary: onAccent,
      primaryContainer: accent,
      onPrimaryContainer: onAccent,
      secondary: accent,
      onSecondary: onAccent,
      secondaryContainer: raised,
      onSecondaryContainer: text,
      background: ground,
      onBackground: text,
      surface,
      onSurface: text,
      surfaceVariant: raised,
      onSurfaceVariant: muted,
      outline: muted,
      outlineVariant: raised,
      error: danger,
      onError: onDanger,
      backdrop: scrim,
      elevation: { level0: "transparent", level1: surface, level2: surface, level3: surface, level4: raised, level5: raised },
    },
  };
}

const THEMES = { night: paperTheme(PALETTES.night, true), day: paperTheme(PALETTES.day, false) };

export function ThemeProvider({ choice, children }: { choice: ThemeChoice; children: ReactNode }): ReactElement {
  const system = useColorScheme() === "dark" ? "night" : "day";
  const theme = THEMES[choice === "system" ? system : choice];

  useEffect(() => void setBackgroundColorAsync(theme.palette.ground), [theme]);

  return (
    <PaperProvider theme={theme}>
      <StatusBar style={theme.dark ? "light" : "dark"} />
      {children}
    </PaperProvider>
  );
}
