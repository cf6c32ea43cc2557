import { splitGraphemes } from "unicode-segmenter/grapheme";

import type { Box } from "../../canvas/geometry";
import { textWidth } from "../../canvas/textWidth";
import type { PreviewSpan } from "../../notes/preview";
import { element, type SvgElement } from "./svg";

const FAMILIES = { serif: "serif", mono: "monospace", hand: "cursive" };

/** SVG does not wrap text. Rows break where `countRows` counted on them to, and what is cut off ends in an ellipsis. */
function rowsOf(spans: readonly PreviewSpan[], fontSize: number, width: number, most: number): PreviewSpan[][] {
  const rows: PreviewSpan[][] = [[]];
  let used = 0;
  for (const span of spans) {
    const widthOf = (text: string): number => textWidth({ ...span, text }, fontSize);
    const pieces = (span.text.match(/\n|[^\n -]*[ -]|[^\n -]+/g) ?? []).flatMap((word) =>
      widthOf(word.trimEnd()) > width || /[\u2e80-\ud7ff]/.test(word) ? [...splitGraphemes(word)] : word
    );
    let open: PreviewSpan | undefined;
    for (const piece of pieces) {
      if (piece === "\n" || (used > 0 && piece !== " " && used + widthOf(piece.trimEnd()) > width)) {
        const last = rows.at(-1)?.at(-1);
        if (rows.length >= most && last) last.text = `${last.text.trimEnd()}…`;
        if (rows.length >= most) return rows;
        rows.push([]);
        [used, open] = [0, undefined];
      }
      if (piece === "\n") continue;
      if (!open) rows.at(-1)?.push((open = { ...span, text: "" }));
      if (open) open.text += piece;
      used += widthOf(piece);
    }
  }
  return rows;
}

/** As much of a paragraph as fits in a box. */
export function wordsIn(
  box: Box,
  spans: readonly PreviewSpan[],
  { fontSize, lineHeight }: { fontSize: number; lineHeight: number }
): SvgElement[] {
  const spanOf = ({ text, bold, italic, strike, underline, color, font }: PreviewSpan): SvgElement =>
    element(
      "tspan",
      {
        fill: color,
        fontFamily: font && FAMILIES[font],
        fontWeight: bold && "bold",
        fontStyle: italic && "italic",
        textDecoration: strike ? "line-through" : underline && "underline",
      },
      [text]
    );
  return rowsOf(spans, fontSize, box.width, Math.floor(box.height / lineHeight)).map((row, index) =>
    element("text", { x: box.x, y: box.y + (index + 0.5) * lineHeight + 0.36 * fontSize, fontSize }, row.map(spanOf))
  );
}

/** One row of words on a rounded ground of its own. */
export function labelIn(
  box: Box,
  span: PreviewSpan,
  { fontSize, padding, fill }: { fontSize: number; padding: number; fill: string }
): SvgElement[] {
  const { x, y, width, height } = box;
  return [
    element("rect", { x, y, width, height, rx: 8, fill }),
    ...wordsIn({ x: x + padding, y, width: width - 2 * padding, height }, [span], { fontSize, lineHeight: height }),
  ];
}
