import { firstCharacters } from "@/domain/names";
import type { NoteFace } from "@/domain/notes/face";
import { previewText } from "@/domain/notes/preview";
import { titleOf } from "@/libs/i18n";

const TITLE_LENGTH = 100;
const BODY_LENGTH = 160;

/** What an alarm says of its note, in a notification, a list or a calendar. A note with no title goes by its first words. */
export function alarmWords(face: NoteFace): { title: string; body: string } {
  const text = previewText(face.lines);
  const [title, body] = face.title.trim() ? [face.title, text] : [text, ""];
  return { title: firstCharacters(titleOf({ title }), TITLE_LENGTH), body: firstCharacters(body, BODY_LENGTH) };
}
