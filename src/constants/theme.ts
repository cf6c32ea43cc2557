const NIGHT = {
  ground: "#050F33",
  surface: "#1B2649",
  raised: "#2A365F",
  line: "#35426E",
  text: "#F4F6FA",
  muted: "#A9B1C9",
  accent: "#F2E98F",
  onAccent: "#0B1437",
  danger: "#F6B1A5",
  onDanger: "#0B1437",
  scrim: "rgba(3, 8, 28, 0.62)",
  shadow: "0 4px 14px rgba(0, 0, 0, 0.35)",
};

export type Palette = typeof NIGHT;

const DAY: Palette = {
  ground: "#F3F1EA",
  surface: "#FFFFFF",
  raised: "#E4E2DA",
  line: "#CFCDC4",
  text: "#0B1437",
  muted: "#565E78",
  accent: "#1B2649",
  onAccent: "#F4F6FA",
  danger: "#A32F3D",
  onDanger: "#FFFFFF",
  scrim: "rgba(11, 20, 55, 0.45)",
  shadow: "0 3px 10px rgba(11, 20, 55, 0.18)",
};

export const PALETTES = { night: NIGHT, day: DAY };

export const FONT = {
  regular: "Inter_400Regular",
  italic: "Inter_400Regular_Italic",
  medium: "Inter_500Medium",
  semibold: "Inter_600SemiBold",
  bold: "Inter_700Bold",
  boldItalic: "Inter_700Bold_Italic",
} as const;

export const TYPE = {
  title: { fontFamily: FONT.bold, fontSize: 28, lineHeight: 34 },
  heading: { fontFamily: FONT.bold, fontSize: 22, lineHeight: 28 },
  strong: { fontFamily: FONT.semibold, fontSize: 17, lineHeight: 22 },
  row: { fontFamily: FONT.regular, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: FONT.regular, fontSize: 16, lineHeight: 22 },
  cardTitle: { fontFamily: FONT.bold, fontSize: 16, lineHeight: 21 },
  small: { fontFamily: FONT.regular, fontSize: 14, lineHeight: 19 },
  label: { fontFamily: FONT.medium, fontSize: 14, lineHeight: 19 },
  detail: { fontFamily: FONT.regular, fontSize: 13, lineHeight: 18 },
  tiny: { fontFamily: FONT.medium, fontSize: 12, lineHeight: 16 },
} as const;

/** The largest system font scale that each kind of text follows. Other text has no limit. */
export const MAX_FONT_SCALE = { card: 1, bar: 1.3, heading: 1.6 } as const;

export const RADIUS = { small: 8, card: 12, bar: 16, plus: 20, sheet: 24 } as const;
export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const SIZE = {
  /** The least that a thumb can hit. */
  target: 44,
  icon: 22,
  /** From this width on, the rail and the board list stay beside the canvas. */
  wide: 768,
  /** Below this height, a landscape window lays tall pages out in two columns. */
  short: 560,
  sheet: 560,
  column: 720,
  wideColumn: 960,
} as const;
