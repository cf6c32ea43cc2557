import { isPlainObject } from "es-toolkit/predicate";
import { attempt } from "es-toolkit/util";
import { parseISO } from "date-fns/parseISO";
import * as v from "valibot";
import { Lexer, parse, stringify } from "yaml";

import { NOTE_COLOR_NAMES } from "@/constants/noteColors";

import type { Note } from "../../records";
import { instant } from "../../records/declare";

const FENCED = /^---[ \t]*\n([^]{0,20000}?)\n(?:---|\.\.\.)[ \t]*(?:\n|$)/;
/** Every value is read as text, so that a title of 007 stays as it was written. */
const AS_WRITTEN = { schema: "failsafe", logLevel: "error", lineWidth: 0 } as const;

const date = v.pipe(
  v.string(),
  v.transform((text) => parseISO(text).getTime()),
  instant
);
const flag = v.pipe(
  v.string(),
  v.transform((text) => /^(true|yes)$/i.test(text))
);
const names = v.union([
  v.array(v.string()),
  v.pipe(
    v.string(),
    v.transform((text) => text.split(text.includes(",") ? "," : " "))
  ),
]);

interface FrontMatter extends Partial<Pick<Note, "title" | "bgValue" | "pinned" | "createdAt" | "updatedAt">> {
  /** What follows the front matter. */
  markdown: string;
  tags: string[];
  /** The properties that a note has no field for, as lines of text. */
  others: string;
}

const hasComment = (yaml: string): boolean => [...new Lexer().lex(yaml)].some((token) => token.startsWith("#"));

export function readFrontMatter(text: string): FrontMatter {
  const [whole, yaml = ""] = FENCED.exec(text) ?? [];
  const [, parsed] = whole ? attempt((): unknown => parse(yaml, AS_WRITTEN)) : [];
  if (!whole || !isPlainObject(parsed)) return { markdown: text, tags: [], others: "" };

  const left = new Map<string, unknown>(Object.entries(parsed));
  function take<Value>(keys: RegExp, schema: v.GenericSchema<unknown, Value>): Value | undefined {
    for (const [key, value] of left) {
      const read = keys.test(key) ? v.safeParse(schema, value) : undefined;
      if (read?.success && left.delete(key)) return read.output;
    }
    return undefined;
  }

  const fields = {
    markdown: text.slice(whole.length),
    title: take(/^title$/i, v.string()),
    tags: (take(/^(tags?|labels)$/i, names) ?? []).filter((name) => name.trim()),
    bgValue: take(/^color$/i, v.picklist(NOTE_COLOR_NAMES)),
    pinned: take(/^pinned$/i, flag),
    createdAt: take(/^created$/i, date) ?? take(/^date$/i, date),
    updatedAt: take(/^(updated|modified)$/i, date),
  };
  // YAML parses the "#42" of "Invoice #42" as a comment, so front matter with a comment is also kept verbatim.
  if (hasComment(yaml)) return { ...fields, others: yaml };
  return { ...fields, others: left.size > 0 ? stringify(left, AS_WRITTEN).trimEnd() : "" };
}

/** An empty title is stated, as a reader would otherwise take the file's name for one. */
export function frontMatterOf(note: Note, tags: readonly string[]): string {
  const properties = {
    ...(!note.title.trim() && { title: "" }),
    ...(tags.length > 0 && { tags }),
    ...(note.bgType === "color" && { color: note.bgValue }),
    ...(note.pinned && { pinned: true }),
    created: new Date(note.createdAt).toISOString(),
    updated: new Date(note.updatedAt).toISOString(),
  };
  return `---\n${stringify(properties)}---\n\n`;
}
