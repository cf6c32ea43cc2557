import type { Mark } from "@tiptap/pm/model";
import type { EditorView } from "@tiptap/pm/view";

import { LINK_COLOR } from "@/constants/textStyles";
import { ON_NOTE } from "@/constants/noteColors";
import { readableColor } from "@/domain/body/colors";
import { relativeSize } from "@/domain/body/fontSize";

import type { PageLook } from "../messages";

/** Stored colours and sizes stay as they were pasted. Only how they are drawn follows the paper and the zoom. */
function styledSpan(mark: Mark, paper: string): HTMLElement {
  const { color, backgroundColor, fontFamily, fontSize } = mark.attrs as Record<string, string | null>;
  const span = document.createElement("span");
  if (backgroundColor) span.style.backgroundColor = backgroundColor;
  if (color || backgroundColor) span.style.color = readableColor(color || ON_NOTE.ink, backgroundColor || paper);
  if (fontFamily) span.style.fontFamily = `${fontFamily}, Inter, sans-serif`;
  // Large print stops growing where the zoom alone fills the line, so that no letter is wider than the note.
  if (fontSize) span.style.fontSize = `min(${relativeSize(fontSize)}rem, max(1rem, 96px))`;
  return span;
}

let paperShown: string | undefined;

export function applyLook(view: EditorView, { paper, fontSize }: PageLook): void {
  const { style } = document.documentElement;
  style.fontSize = `${fontSize}px`;
  if (paper === paperShown) return;
  paperShown = paper;
  style.setProperty("--paper", paper);
  style.setProperty("--ink", ON_NOTE.ink);
  style.setProperty("--muted", ON_NOTE.muted);
  style.setProperty("--link", readableColor(LINK_COLOR, paper));
  // The view looks at its mark views again only when its node views are new too.
  view.setProps({
    nodeViews: { ...view.props.nodeViews },
    markViews: { textStyle: (mark) => ({ dom: styledSpan(mark, paper) }) },
  });
}
