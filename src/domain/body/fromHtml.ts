import { Parser } from "htmlparser2";

import { LIMITS, MB } from "../limits";
import { Refusal } from "../refusal";
import { plainText, type BodyNode } from "./document";
import { HtmlReader } from "./html/HtmlReader";
import { refuseIfTooLong } from "./html/LineWriter";
import { nestLines, type Line } from "./html/lists";

/** Windows puts a few lines of offsets in front of the markup on its clipboard. */
const WINDOWS_HEADER = /^\ufeff?Version:\d\.\d\s+StartHTML:[^<]*/;

/** A picture that the markup holds itself, and that can therefore be kept without the network. */
export const EMBEDDED_PICTURE = /^data:image\/(png|jpeg|gif|webp);base64,[\w+/]{16}/;

const shows = (line: Line): boolean => line.content.length > 0 || line.item !== undefined;

export function refuseIfTooLarge(html: string): void {
  if (html.length > LIMITS.pastedBytes) throw new Refusal("editor.pasteTooLarge", { max: LIMITS.pastedBytes / MB });
}

/** Markup from any app as a note's body, and the addresses of its pictures, which a body cannot hold. */
export function readHtml(html: string): { body: BodyNode; pictures: string[] } {
  refuseIfTooLarge(html);
  if (/\0[^\0]/.test(html.slice(0, 1000))) throw new Refusal("editor.pasteNotText");
  const reader = new HtmlReader();
  new Parser(reader).end(html.replace(WINDOWS_HEADER, ""));

  const { lines } = reader.writer;
  const blocks = nestLines(lines.slice(lines.findIndex(shows), lines.findLastIndex(shows) + 1));
  const body = { type: "doc", content: blocks.length > 0 ? blocks : [{ type: "paragraph" }] };
  refuseIfTooLong(plainText(body).length);
  return { body, pictures: reader.pictures };
}

/** Keeps text, fonts, colours, links and lists. Nothing that could run or load anything has a place in the result. */
export const bodyFromHtml = (html: string): BodyNode => readHtml(html).body;
