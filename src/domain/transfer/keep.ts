import { uniqBy } from "es-toolkit/array";
import { isPlainObject } from "es-toolkit/predicate";
import * as v from "valibot";

import type { NoteColor } from "@/constants/noteColors";

import { bodyFromText, plainText, type BodyNode } from "../body/document";
import { webUrl } from "../links/address";
import { instant } from "../records/declare";
import { idOf, skipMissing, tagFor, wordsFrom, type ImportedNote, type Reading } from "./imported";
import { nameOf } from "./sources";

const COLORS = new Map<string, NoteColor>([
  ["RED", "coral"],
  ["ORANGE", "apricot"],
  ["YELLOW", "butter"],
  ["GREEN", "lime"],
  ["TEAL", "mint"],
  ["BLUE", "sky"],
  ["CERULEAN", "iris"],
  ["PURPLE", "lilac"],
  ["PINK", "rose"],
  ["BROWN", "sand"],
]);

const words = v.nullish(v.string(), "");
const flag = v.nullish(v.boolean(), false);
/** Keep counts in microseconds, and writes 0 for a time that it does not know. */
const time = v.fallback(
  v.optional(
    v.pipe(
      v.union([v.number(), v.string()]),
      v.transform((microseconds) => Math.floor(Number(microseconds) / 1000)),
      instant,
      v.minValue(1)
    )
  ),
  undefined
);

const schema = v.object({
  title: words,
  textContent: words,
  textContentHtml: words,
  listContent: v.nullish(v.array(v.object({ text: words, textHtml: words, isChecked: flag })), []),
  color: words,
  isPinned: flag,
  isArchived: flag,
  isTrashed: flag,
  createdTimestampUsec: time,
  userEditedTimestampUsec: time,
  labels: v.nullish(v.array(v.object({ name: words })), []),
  attachments: v.nullish(v.array(v.object({ filePath: words, mimetype: words })), []),
  annotations: v.nullish(v.array(v.object({ url: words, title: words })), []),
});

const OWN_KEYS = [
  "textContent",
  "textContentHtml",
  "listContent",
  "isTrashed",
  "createdTimestampUsec",
  "userEditedTimestampUsec",
];

export const isKeepNote = (json: unknown): boolean => isPlainObject(json) && OWN_KEYS.some((key) => key in json);

const FORMATTING = /<(h\d|b|i|u|s|strong|em)[ >]|font-weight: ?(bold|[6-9]00)|italic|underline|line-through/;

const inkOf = (text: string): string => text.replace(/\s+/g, "");

/** Keep writes each text twice. The markup counts where it adds formatting to the same words, less Keep's own typeface. */
function bodyOf(text: string, html: string, { readHtml }: Reading): BodyNode {
  if (!html || (text && !FORMATTING.test(html))) return bodyFromText(text);
  const { body } = readHtml(html.replace(/ style="[^"]*"/g, (style) => style.replace(/font-(size|family):[^;"]*/g, "")));
  return !text || inkOf(plainText(body)) === inkOf(text) ? body : bodyFromText(text);
}

/** One note of a Google Takeout. */
export function readKeepNote(json: unknown, reading: Reading): ImportedNote & { archived: boolean } {
  const note = v.parse(schema, json);
  const { title, textContent, listContent, attachments, annotations } = note;
  const [created, edited] = [note.createdTimestampUsec, note.userEditedTimestampUsec];

  const text = bodyOf(textContent, note.textContentHtml, reading);
  const items = listContent.map((item) => ({
    ...bodyOf(item.text, item.textHtml, reading),
    type: "taskItem",
    attrs: { checked: item.isChecked },
  }));
  const content = [
    ...((plainText(text) && text.content) || []),
    ...(items.length > 0 ? [{ type: "taskList", content: items }] : []),
  ];
  const links = annotations.flatMap((link) => {
    const url = webUrl(link.url);
    return url ? { url, title: link.title || null } : [];
  });

  return {
    id: idOf("keep", created, title, textContent, [
      ...listContent.map((item) => item.text),
      ...attachments.map(({ filePath }) => filePath),
      ...(textContent ? [] : [note.textContentHtml, links]),
    ]),
    fields: {
      ...wordsFrom(title, { type: "doc", content }),
      bgValue: COLORS.get(note.color.toUpperCase()) ?? "snow",
      pinned: note.isPinned,
      createdAt: created ?? edited,
      updatedAt: edited ?? created,
    },
    archived: note.isArchived,
    trashed: note.isTrashed,
    tags: note.labels.map(({ name }) => tagFor(name)),
    links: uniqBy(links, ({ url }) => url),
    // Takeout calls a file "x.jpeg" or "x.3gp" in the note, and "x.jpg" or "x.aac" in the zip.
    files: attachments.flatMap(({ filePath, mimetype }) => {
      const file = reading.find(filePath, { anyEnding: true });
      if (!file) return skipMissing(reading, filePath);
      return nameOf(file.path) === filePath ? { ...file, mime: mimetype.replace(/\/3gp$/, "/3gpp") } : file;
    }),
  };
}
