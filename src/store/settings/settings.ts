import { DEFAULT_NOTE_COLOR, isNoteColor, type NoteColor } from "@/constants/noteColors";

import { commit } from "../commit";
import type { AppThunk, RootState } from "../root";

export const THEME_CHOICES = ["system", "day", "night"] as const;
export type ThemeChoice = (typeof THEME_CHOICES)[number];

interface Settings {
  theme: ThemeChoice;
  defaultColor: NoteColor;
  passcodeHash: string | null;
}

export const selectSetting = (state: RootState, name: keyof Settings): string | null =>
  state.resident.settings.find(({ id }) => id === name)?.value ?? null;

export const selectTheme = (state: RootState): ThemeChoice =>
  THEME_CHOICES.find((choice) => choice === selectSetting(state, "theme")) ?? "system";

export function selectDefaultColor(state: RootState): NoteColor {
  const color = selectSetting(state, "defaultColor");
  return isNoteColor(color) ? color : DEFAULT_NOTE_COLOR;
}

export const changeSetting = <Name extends keyof Settings>(name: Name, value: Settings[Name]): AppThunk =>
  commit((tx) => tx.save("settings", [{ id: name, value }]), { timeline: "none" });
