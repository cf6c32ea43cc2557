import { splitGraphemes } from "unicode-segmenter/grapheme";

import { Refusal } from "./refusal";

/** The start of `text`, at most `count` characters as a person sees them. Costs no more than the part it keeps. */
export function firstCharacters(text: string, count: number): string {
  if (text.length <= count) return text;
  let end = 0;
  let left = count;
  for (const character of splitGraphemes(text)) {
    if (left-- <= 0) break;
    end += character.length;
  }
  return text.slice(0, end);
}

/** One line, trimmed, with each run of white space as one space. */
export const tidyName = (typed: string): string => typed.normalize("NFC").replace(/\s+/g, " ").trim();

/** The name to store for what was typed. Refuses one that shows nothing or is too long. */
export function checkedName(typed: string, maxLength: number): string {
  const name = tidyName(typed);
  if (!/[^\s\p{Cf}\p{Cc}]/u.test(name)) throw new Refusal("common.nameBlank");
  if (firstCharacters(name, maxLength) !== name) throw new Refusal("common.nameTooLong", { max: maxLength });
  return name;
}

/** `name` followed by `suffix`, with the name shortened where both would not fit. */
export function withSuffix(name: string, suffix: string, maxLength: number): string {
  return firstCharacters(name, maxLength - [...splitGraphemes(suffix)].length).trimEnd() + suffix;
}
