import { ILLUSTRATION_NAMES, ILLUSTRATIONS, type Illustration } from "@/constants/illustrations";
import { paperColor } from "@/constants/noteColors";

import type { Note } from "../records";
import { darkestOf } from "./colors";

export type Background = Pick<Note, "bgType" | "bgValue">;

/** Lies over a background photo. `overBlack` is what it makes of the darkest photo there can be. */
export const PHOTO_VEIL = { color: "rgba(255, 255, 255, 0.7)", overBlack: "#B2B2B2" };

/** Undefined also for a name from a newer release, whose note then lies on plain paper. */
export function illustrationOf({ bgType, bgValue }: Background): Illustration | undefined {
  const name = ILLUSTRATION_NAMES.find((known) => bgType === "illustration" && known === bgValue);
  return name && ILLUSTRATIONS[name];
}

/** The darkest colour that a note's text can lie on. */
export function darkestPaper(background: Background): string {
  if (background.bgType === "photo") return PHOTO_VEIL.overBlack;
  const scene = illustrationOf(background);
  return scene ? darkestOf([scene.sky, ...scene.layers.map(([fill]) => fill)]) : paperColor(background.bgValue);
}
