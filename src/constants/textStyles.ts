/** The colours that the editor offers for text, besides the ink. */
export const TEXT_COLORS = {
  red: "#b3122b",
  orange: "#9c4400",
  green: "#0f6b34",
  blue: "#1546c8",
  purple: "#7426b8",
} as const;

export const LINK_COLOR = TEXT_COLORS.blue;

/** The fonts that the editor offers, besides Inter. Each starts with a font that iOS has and ends with one that Android has. */
export const TEXT_FONTS = {
  serif: "Georgia, serif",
  mono: "Menlo, Consolas, monospace",
  hand: "Noteworthy, Segoe Print, Comic Sans MS, cursive",
} as const;

/** The size of a note's text at a zoom of 100%. */
export const NOTE_TEXT_SIZE = 18;

export const TEXT_ZOOM_STEPS = [50, 75, 100, 125, 150, 200, 300, 400, 500, 750, 1000] as const;
