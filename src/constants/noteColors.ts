/** The same in both themes. Notes store the name. */
export const NOTE_COLORS = {
  butter: "#F2E98F",
  apricot: "#F8CE9B",
  coral: "#F6B1A5",
  rose: "#F4B8D2",
  lilac: "#D5BEF4",
  iris: "#B9BEF7",
  sky: "#A9CBF5",
  aqua: "#A5E0E8",
  mint: "#A6DCC6",
  lime: "#CDE6A0",
  sand: "#E4D8C3",
  snow: "#F4F6FA",
} as const;

export type NoteColor = keyof typeof NOTE_COLORS;

export const NOTE_COLOR_NAMES = Object.keys(NOTE_COLORS) as NoteColor[];
export const DEFAULT_NOTE_COLOR: NoteColor = "butter";

export const isNoteColor = (name: unknown): name is NoteColor => NOTE_COLOR_NAMES.includes(name as NoteColor);

/** The paper colour for a note's `bgValue`. Photos and illustrations lie on plain paper. */
export const paperColor = (bgValue: string): string => NOTE_COLORS[isNoteColor(bgValue) ? bgValue : "snow"];

/** What is drawn on a note, whatever its colour. */
export const ON_NOTE = {
  ink: "#0B1437",
  muted: "#39415F",
  chip: "rgba(11, 20, 55, 0.1)",
  panel: "rgba(255, 255, 255, 0.55)",
  pin: "#B23A48",
  onPin: "#FFFFFF",
} as const;
