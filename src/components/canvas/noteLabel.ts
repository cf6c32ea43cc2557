import { isCard, type Item } from "@/domain/canvas/content";
import { firstCharacters } from "@/domain/names";
import type { NoteFace } from "@/domain/notes/face";
import { previewText } from "@/domain/notes/preview";
import { t, titleOf } from "@/libs/i18n";

/** What a screen reader says of a note: its title first, or its first words where it has none. */
export function noteLabel(face: NoteFace): string {
  const words = firstCharacters(previewText(face.lines), 140);
  const opening = face.title.trim() || !words ? [titleOf(face), words] : [words];
  const states = [
    face.pinned && t("common.pinned"),
    face.locked && t("common.locked"),
    face.conflictVersionId && t("history.conflict.badge"),
  ];
  return [...opening, ...states].filter(Boolean).join(", ");
}

/** A short name for a card or a frame. */
export function nameOf(item: Item): string {
  return isCard(item) ? titleOf({ title: firstCharacters(item.title.trim() || previewText(item.lines), 60) }) : item.name;
}
