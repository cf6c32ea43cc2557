/** Inter's advance widths in hundredths of its size, from the space to the tilde. */
const REGULAR = [
  28, 29, 47, 63, 64, 98, 64, 30, 36, 36, 50, 66, 29, 46, 29, 36, 63, 41, 61, 62, 65, 59, 62, 57, 62, 62, 29, 30, 66, 66, 66,
  51, 97, 69, 65, 73, 72, 60, 59, 75, 74, 27, 57, 67, 57, 90, 75, 76, 64, 76, 64, 64, 65, 74, 69, 99, 68, 68, 63, 36, 36, 36,
  47, 46, 32, 56, 61, 57, 61, 58, 37, 61, 59, 24, 24, 55, 24, 88, 59, 60, 61, 61, 38, 53, 33, 59, 56, 82, 55, 56, 55, 43, 33,
  43, 66,
];
const BOLD = [
  24, 34, 55, 65, 65, 102, 67, 34, 38, 38, 56, 68, 33, 47, 33, 39, 67, 43, 63, 65, 68, 62, 65, 58, 65, 65, 33, 34, 68, 68, 68,
  56, 102, 75, 66, 74, 72, 61, 59, 75, 75, 28, 58, 72, 57, 93, 76, 77, 65, 78, 66, 65, 67, 73, 75, 104, 74, 73, 66, 38, 39, 38,
  49, 48, 37, 58, 63, 59, 63, 60, 40, 63, 62, 27, 27, 58, 27, 91, 62, 61, 63, 63, 41, 56, 37, 62, 60, 85, 58, 60, 57, 47, 37,
  47, 68,
];

export type FontKind = "serif" | "mono" | "hand";

export interface Run {
  text: string;
  bold?: true;
  font?: FontKind;
}

/** From here on characters fill a square, and a row may end after any of them. */
const FIRST_WIDE = 0x2190;

function advanceOf(code: number, { bold, font }: Run): number {
  const isMark = (code >= 0x300 && code < 0x370) || code === 0x200d || code === 0xfe0f;
  if (isMark) return 0;
  if (code >= FIRST_WIDE) return code > 0xffff ? 125 : 100;
  return font === "mono" ? 61 : ((bold ? BOLD : REGULAR)[code - 32] ?? (bold ? 66 : 62));
}

export function textWidth(run: Run, fontSize: number): number {
  let width = 0;
  for (const character of run.text) width += advanceOf(character.codePointAt(0) ?? 0, run);
  return (width * fontSize) / 100;
}

/** How many rows a paragraph takes when it wraps between words, and inside those too long for a row. */
export function countRows(runs: readonly Run[], fontSize: number, width: number): number {
  const room = (width * 100) / fontSize;
  let rows = 1;
  let row = 0;
  let word = 0;
  for (const run of runs) {
    for (const character of run.text) {
      const code = character.codePointAt(0) ?? 0;
      const advance = character === "\n" ? 0 : advanceOf(code, run);
      if (character === "\n" || code >= FIRST_WIDE) word = 0;
      if (character === "\n" || (character !== " " && row > 0 && row + advance > room)) {
        rows++;
        if (word + advance > room) word = 0;
        row = word;
      }
      row += advance;
      word = character === " " || character === "-" || code >= FIRST_WIDE ? 0 : word + advance;
    }
  }
  return rows;
}
