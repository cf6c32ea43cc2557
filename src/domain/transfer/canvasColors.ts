import { colord } from "colord";
import { minBy } from "es-toolkit/array";

import { NOTE_COLOR_NAMES, NOTE_COLORS, type NoteColor } from "@/constants/noteColors";

const PRESETS: NoteColor[] = ["coral", "apricot", "butter", "mint", "aqua", "lilac"];
const HUED = NOTE_COLOR_NAMES.filter((name) => name !== "sand" && name !== "snow");

/** The paper for a JSON Canvas colour. Papers are pale, so the nearest to a strong colour is the one of the nearest hue. */
export function paperFor(color: string): NoteColor | undefined {
  const given = colord(color);
  if (!given.isValid()) return PRESETS[Number(color) - 1];
  const turn = (name: NoteColor): number => 180 - Math.abs(Math.abs(colord(NOTE_COLORS[name]).hue() - given.hue()) - 180);
  return (
    NOTE_COLOR_NAMES.find((name) => given.isEqual(NOTE_COLORS[name])) ?? (given.toHsv().s < 12 ? "snow" : minBy(HUED, turn))
  );
}
