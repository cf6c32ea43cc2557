import { bodyFromText, plainText } from "../body/document";
import { EMBEDDED_PICTURE, readHtml } from "../body/fromHtml";
import { refuseIfTooLong } from "../body/html/LineWriter";
import { LIMITS } from "../limits";
import { loneUrl } from "../links/address";
import { tidyName } from "../names";
import type { SharedItem } from "./item";

export interface SharedWords {
  title?: string;
  text?: string;
  html?: string;
  urls?: readonly string[];
}

/** `pictures` are the data addresses of those that the markup holds itself. */
export type Words = Pick<SharedItem, "title" | "body" | "links"> & { pictures: string[] };

/** Web addresses become link cards. All else stays as words in the note, other kinds of address too. */
export function wordsOf({ title = "", text = "", html = "", urls = [] }: SharedWords): Words {
  refuseIfTooLong([title, text, ...urls].join("").length);
  const titleFits = title.length <= LIMITS.titleCharacters;
  const parts = [...new Set([titleFits ? "" : title, text, ...urls])].filter((part) => part.trim());
  const links = [...new Set(parts.flatMap((part) => loneUrl(part) ?? []))];

  const formatted = readHtml(links.length === 0 ? html : "");
  const plain = bodyFromText(parts.filter((part) => !loneUrl(part)).join("\n"));
  const body = [formatted.body, plain].find((candidate) => plainText(candidate).trim());
  const pictures = formatted.pictures.filter((uri) => EMBEDDED_PICTURE.test(uri));
  return { title: titleFits ? tidyName(title) : "", body: body ? JSON.stringify(body) : "", links, pictures };
}
