import { memoize } from "es-toolkit/function";

/** What is written as part of the letter before it: marks, Hangul vowels and finals, and half-width voicing marks. */
export const JOINED = "[\\p{M}\\u1160-\\u11ff\\uff9e\\uff9f]*";

/** Lower case is all that ASCII, plain Cyrillic and Chinese need, so long texts in them are folded at native speed. */
const TO_FOLD = new RegExp(`[^\\n -~А-ИК-ик-я\\u4e00-\\u9fff]${JOINED}`, "gu");

/**
 * The accents of Latin, Greek and Cyrillic, and the vowel points of Hebrew, Arabic and Syriac. The marks of kana, Thai
 * and the Indic scripts make other letters, and the stroke of "≠" another sign, so those stay.
 */
const ACCENT = /(?=\p{M})[\u0300-\u0337\u0339-\u074a\u1ab0-\u1aff\u1dc0-\u1dff\ufe00-\ufe2f\u{e0100}-\u{e01ef}]/gu;

/** Joiners, soft hyphens, halves of a broken emoji, and the stroke that stretches an Arabic word. */
const UNREAD = /[\p{Cf}\p{Cs}\u0640]/gu;

/** What Unicode does not take apart, by what people type for it. */
const TYPED_AS = {
  ss: "ß",
  ae: "æ",
  oe: "œ",
  th: "þ",
  b: "ɓ",
  d: "đðɗ",
  h: "ħ",
  i: "ı",
  k: "ƙ",
  l: "ł",
  o: "ø",
  t: "ŧ",
  σ: "ς",
  "'": "‘’‚‛ʼʻ´",
  '"': "“”„‟",
  "-": "‐–—−",
};
const PLAIN = new Map(Object.entries(TYPED_AS).flatMap(([plain, signs]) => [...signs].map((sign) => [sign, plain])));

/** Indic letters with a dot, which Unicode takes apart and never puts together again. Apart, ज would be found in ज़. */
const DOTTED =
  "\u0958\u0959\u095a\u095b\u095c\u095d\u095e\u095f\u09dc\u09dd\u09df\u0a33\u0a36\u0a59\u0a5a\u0a5b\u0a5e\u0b5c\u0b5d";
const WHOLE = new Map([...DOTTED].map((letter) => [letter.normalize("NFD"), letter]));

const plainly = (text: string): string => Array.from(text, (sign) => PLAIN.get(sign) ?? sign).join("");

const foldLetter = memoize((letter: string): string =>
  plainly(plainly(letter).normalize("NFKD").toLowerCase())
    .replace(ACCENT, "")
    .replace(UNREAD, "")
    .replace(/[\s\p{Cc}]/gu, " ")
    .normalize("NFC")
    .replace(/^../, (start) => WHOLE.get(start) ?? start)
);

/** Text without its case and accents. Each letter is folded alone, so a place in the result leads back to its letter. */
export const fold = (text: string): string => text.replace(TO_FOLD, (letter) => foldLetter(letter)).toLowerCase();

/** The folded words of a query, each once. No sign in it has a special meaning. */
export const termsOf = (query: string): string[] => [...new Set(fold(query).match(/\S+/g))];
