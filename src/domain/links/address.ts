import { Refusal } from "../refusal";

const LONGEST_ADDRESS = 8000;
const WEB_URL = /^(https?:\/\/\S+|www\.[\w.:-]+([/?#]\S*)?)$/i;
/** Chinese and Japanese sentences can follow a URL without a space. */
const CJK_PUNCTUATION = /[，。、！？；：]/;
/** Marks the truncated display text of a link. */
const ELLIPSIS = /…|\.\.\.$/;

function parsed(address: string, base?: string): URL | null {
  try {
    return address.length > LONGEST_ADDRESS ? null : new URL(address, base);
  } catch {
    return null;
  }
}

/** An http or https address in full, resolved against `base`. Null for anything else. */
export function webUrl(address: string, base?: string): string | null {
  const url = parsed(address, base);
  return url && /^https?:$/.test(url.protocol) ? url.href : null;
}

/** The address, if `text` is one web address and nothing else. */
export function loneUrl(text: string): string | null {
  const trimmed = text.trim();
  if (!WEB_URL.test(trimmed) || CJK_PUNCTUATION.test(trimmed) || ELLIPSIS.test(trimmed)) return null;
  return webUrl(trimmed.replace(/^www\./i, "https://$&"));
}

/** The address for what a person typed, who may have left out "https://". */
export function typedUrl(typed: string): string {
  const isBareHost = /^[^\s:/@.]+(\.[^\s:/@.]+)+(:\d+)?(\/|$)/.test(typed.trim());
  const url = loneUrl(isBareHost ? `https://${typed.trim()}` : typed);
  if (!url) throw new Refusal("links.notAnAddress");
  return url;
}

/** Whether a link in a note may be kept and opened. Scripts, files and places inside a page may not. */
export const isSafeLink = (address: string): boolean =>
  /^(https?:\/\/|mailto:|tel:)/i.test(address) && parsed(address) !== null;

export const hostOf = (url: string): string => parsed(url)?.host.replace(/^www\./, "") ?? url;
