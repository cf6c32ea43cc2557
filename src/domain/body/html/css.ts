// As much of CSS as the clipboards of word processors and browsers need. Nothing here can load or run anything.
import { colord, extend } from "colord";
import names from "colord/plugins/names";

extend([names]);

export type Declarations = [property: string, value: string][];

const READ =
  /^(font|color$|background(-color)?$|text-decoration(-line)?$|white-space|display$|visibility$|list-style|mso-(list|hide)$)/;
const LONGEST_VALUE = 400;

export function parseDeclarations(css: string): Declarations {
  return css.split(";").flatMap((declaration): Declarations => {
    const colon = declaration.indexOf(":");
    const property = declaration.slice(0, colon).trim().toLowerCase();
    if (colon < 0 || declaration.length > LONGEST_VALUE || !READ.test(property)) return [];
    return [
      [
        property,
        declaration
          .slice(colon + 1)
          .replace("!important", "")
          .replace(/\s+/g, " ")
          .trim(),
      ],
    ];
  });
}

/** The rules of style elements that select by one tag, one class, or both, which is all that Word and Apple's apps write. */
export class StyleSheet {
  private readonly rules = new Map<string, Declarations>();

  add(css: string): void {
    let depth = 0;
    for (const rule of css.replace(/\/\*[^]*?(\*\/|$)|<!--|-->/g, "").split("}")) {
      const [selectors = "", ...blocks] = rule.split("{");
      const isTopLevel = depth === 0 && blocks.length === 1;
      depth = Math.max(0, depth + blocks.length - 1);
      if (!isTopLevel) continue;
      const declarations = [...new Map(parseDeclarations(blocks[0] ?? ""))].slice(-20);
      for (const written of selectors.split(",")) {
        const selector = written
          .trim()
          .toLowerCase()
          .replace(/:link$/, "");
        this.rules.set(selector, [...new Map([...(this.rules.get(selector) ?? []), ...declarations])]);
      }
    }
  }

  /** The weakest first. */
  match(tag: string, className = ""): Declarations {
    if (this.rules.size === 0) return [];
    const classes = className.toLowerCase().split(/\s+/, 20);
    const selectors = [tag, ...classes.map((name) => `.${name}`), ...classes.map((name) => `${tag}.${name}`)];
    return selectors.flatMap((selector) => this.rules.get(selector) ?? []);
  }
}

/** A colour as hex. Undefined for one that is see-through, like the shade of a selection, or means nothing outside its page. */
export function parseColor(value: string): string | undefined {
  const color = colord(value.replace(/var\(--[\w-]+,([^()]*)\)/, "$1").trim());
  return color.isValid() && color.alpha() >= 0.8 ? color.alpha(1).toHex() : undefined;
}

const GENERIC_FAMILY = /^(serif|sans-serif|monospace|cursive)$/i;
const NO_FAMILY = /^(inherit|initial|unset|revert)$|_(MSFontService|EmbeddedFont|MSCustomFont)$/i;

/** The first fonts of a list, and the generic family that it falls back on. */
export function parseFontFamily(value: string): string | undefined {
  const families = value
    .split(",")
    .map((family) => family.replace(/["']/g, "").trim())
    .filter((family) => /^[\p{L}\p{N} _-]{1,60}$/u.test(family) && !NO_FAMILY.test(family));
  const kept = new Set([...families.slice(0, 3), ...families.filter((family) => GENERIC_FAMILY.test(family)).slice(0, 1)]);
  return [...kept].map((family) => (/(^| )\d/.test(family) ? `"${family}"` : family)).join(", ") || undefined;
}

/** The parts of the `font` shorthand. */
export function expandFont(value: string): Declarations {
  const [, words = "", size = "", family = ""] = /^(.*?)([\d.]+(?:pt|px|r?em|%))(?: ?\/ ?\S+)? (.*)$/i.exec(value) ?? [];
  const faces = words.split(" ").flatMap((word): Declarations => {
    if (/^(italic|oblique)$/i.test(word)) return [["font-style", word]];
    return /^(bold|\d00)$/i.test(word) ? [["font-weight", word]] : [];
  });
  return [...faces, ["font-size", size], ["font-family", family]];
}
