import { colord } from "colord";
import { pickBy } from "es-toolkit/object";

import { isSafeLink } from "../../links/address";
import type { BodyMark } from "../document";
import { expandFont, parseColor, parseFontFamily, type Declarations } from "./css";

export type Attributes = Partial<Record<string, string>>;

/** What an element hands down to the text inside it. */
export interface TextStyle {
  bold?: boolean;
  italic?: boolean;
  underline?: boolean;
  strike?: boolean;
  color?: string;
  backgroundColor?: string;
  fontFamily?: string;
  fontSize?: string;
  href?: string;
  keepsSpace?: boolean;
}

const forEach = (tags: string, style: TextStyle): [string, TextStyle][] => tags.split(" ").map((tag) => [tag, style]);

const TAG_STYLES = new Map([
  ...forEach("b strong th dt h4 h5 h6", { bold: true }),
  ...forEach("h1", { bold: true, fontSize: "1.5em" }),
  ...forEach("h2", { bold: true, fontSize: "1.3em" }),
  ...forEach("h3", { bold: true, fontSize: "1.15em" }),
  ...forEach("i em cite dfn var", { italic: true }),
  ...forEach("u ins", { underline: true }),
  ...forEach("s strike del", { strike: true }),
  ...forEach("mark", { backgroundColor: "#ffff00" }),
  ...forEach("code kbd samp tt", { fontFamily: "monospace" }),
  ...forEach("pre", { fontFamily: "monospace", keepsSpace: true }),
  ...forEach("textarea", { keepsSpace: true }),
]);

function declare(style: TextStyle, outer: TextStyle, property: string, value: string): void {
  const word = value.toLowerCase();
  if (word === "inherit") return;
  if (property === "font") for (const part of expandFont(value)) declare(style, outer, ...part);
  if (property === "font-weight") style.bold = word.startsWith("bold") || Number(word) >= 600;
  if (property === "font-style") style.italic = /^(italic|oblique)/.test(word);
  if (property === "font-family") style.fontFamily = parseFontFamily(value) ?? style.fontFamily;
  if (property === "font-size" && /^[\d.]{1,12}(pt|px|r?em|%)$/.test(word)) style.fontSize = word.replace(/\.0(?=\D)/, "");
  if (property === "color") style.color = word === "windowtext" ? undefined : (parseColor(word) ?? style.color);
  if (property.startsWith("background")) style.backgroundColor = parseColor(word) ?? style.backgroundColor;
  if (property.startsWith("white-space")) style.keepsSpace = /^(pre|break-spaces)/.test(word);
  if (property.startsWith("text-decoration")) {
    // A line drawn by an outer element runs through all inside it.
    style.underline = outer.underline || word.includes("underline");
    style.strike = outer.strike || word.includes("line-through");
  }
}

export function styleInside(outer: TextStyle, tag: string, attributes: Attributes, declarations: Declarations): TextStyle {
  const style = { ...outer, ...TAG_STYLES.get(tag) };
  const href = attributes.href?.trim();
  if (tag === "a" && href && isSafeLink(href)) Object.assign(style, { href, color: undefined });
  if (tag === "font" && attributes.color) declare(style, outer, "color", attributes.color.replace(/^[\da-f]{6}$/i, "#$&"));
  if (tag === "font" && attributes.face) declare(style, outer, "font-family", attributes.face);
  if (attributes.bgcolor) declare(style, outer, "background", attributes.bgcolor);
  for (const [property, value] of declarations) declare(style, outer, property, value);
  return style;
}

function isGreyAbove(color: string | undefined, level: number): boolean {
  if (!color) return false;
  const { r, g, b } = colord(color).toRgb();
  return Math.min(r, g, b) >= level && Math.max(r, g, b) - Math.min(r, g, b) <= 12;
}

/** A page's white ground gives way to the note's colour, and its plain black, or a dark page's white, to the note's ink. */
export function marksOf(style: TextStyle): BodyMark[] {
  const { fontFamily, fontSize, href } = style;
  const backgroundColor = isGreyAbove(style.backgroundColor, 244) ? undefined : style.backgroundColor;
  const isPlain = style.color === "#000000" || (!backgroundColor && isGreyAbove(style.color, 200));
  const attrs = pickBy({ color: isPlain ? undefined : style.color, backgroundColor, fontFamily, fontSize }, Boolean);
  return [
    ...(href ? [{ type: "link", attrs: { href } }] : []),
    ...(Object.keys(attrs).length > 0 ? [{ type: "textStyle", attrs }] : []),
    ...(["bold", "italic", "strike", "underline"] as const).filter((type) => style[type]).map((type) => ({ type })),
  ];
}
