import { Parser } from "htmlparser2";

import { firstCharacters } from "../names";
import { webUrl } from "./address";
import { decodeHtml } from "./decodeHtml";

export interface PagePreview {
  title: string | null;
  image: string | null;
  siteName: string | null;
}

const TITLES = ["og:title", "twitter:title", "<title>"];
const IMAGES = ["og:image", "twitter:image"];
/** Endings with which a tag says the same as without. */
const SYNONYM = /:(url|secure_url|src)$/;
/** Elements whose content says nothing about the page. */
const ASIDES = new Set(["svg", "math", "template"]);
const LONGEST_TITLE = 500;

/** The first value that is not blank for each meta tag's name, and for the title and base elements. */
function tagsOf(html: string): Map<string, string> {
  const tags = new Map<string, string>();
  let asides = 0;
  let title: string | undefined;

  function offer(name = "", value = ""): void {
    const [key, tidy] = [name.trim().toLowerCase().replace(SYNONYM, ""), value.replace(/[ \t\n\f\r\u00a0]+/g, " ").trim()];
    if (tidy && !tags.has(key)) tags.set(key, tidy);
  }

  new Parser({
    onopentag(tag, attributes) {
      if (ASIDES.has(tag)) asides++;
      if (asides > 0) return;
      if (tag === "title") title = "";
      if (tag === "base") offer("<base>", attributes.href);
      if (tag !== "meta") return;
      for (const name of [attributes.property, attributes.name]) offer(name, attributes.content ?? attributes.value);
    },
    ontext(text) {
      if (title !== undefined) title += text;
    },
    onclosetag(tag) {
      if (ASIDES.has(tag)) asides--;
      if (tag === "title") offer("<title>", title);
      title = undefined;
    },
  }).end(html);
  return tags;
}

/** What a card shows of the page that `url` replied with. */
export function previewOf(bytes: Uint8Array, url: string, contentType?: string): PagePreview {
  const tags = tagsOf(decodeHtml(bytes, contentType));
  const valuesOf = (names: string[]): string[] => names.flatMap((name) => tags.get(name) ?? []);
  const words = (names: string[]): string | null => firstCharacters(valuesOf(names)[0] ?? "", LONGEST_TITLE) || null;
  const base = webUrl(tags.get("<base>") ?? url, url) ?? url;
  const images = valuesOf(IMAGES).flatMap((address) => webUrl(address, base) ?? []);
  return { title: words(TITLES), image: images[0] ?? null, siteName: words(["og:site_name"]) };
}
