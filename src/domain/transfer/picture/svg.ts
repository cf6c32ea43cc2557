import { escape, kebabCase } from "es-toolkit/string";

/** An SVG element. A browser draws it from its markup, and a phone from components. */
export interface SvgElement {
  tag: "svg" | "g" | "rect" | "circle" | "path" | "text" | "tspan" | "image";
  props: Record<string, string | number | undefined>;
  children: readonly (SvgElement | string)[];
}

export const element = (
  tag: SvgElement["tag"],
  props: SvgElement["props"],
  children: SvgElement["children"] = []
): SvgElement => ({ tag, props, children });

export function markupOf(node: SvgElement | string): string {
  // XML has no way to write most control characters.
  if (typeof node === "string") return escape(node.replace(/[\p{Cc}\ufffe\uffff]/gu, " "));
  const attributes = Object.entries(node.props)
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => ` ${/^(font|text|stroke|fill)/.test(name) ? kebabCase(name) : name}="${markupOf(String(value))}"`);
  const root = node.tag === "svg" ? ' xmlns="http://www.w3.org/2000/svg"' : "";
  return `<${node.tag}${root}${attributes.join("")}>${node.children.map(markupOf).join("")}</${node.tag}>`;
}
