// The platform's own decoder knows only UTF-8 on a phone.
import { legacyHookDecode, normalizeEncoding } from "@exodus/bytes/encoding.js";

const declaredIn = (text: string): string | null =>
  normalizeEncoding(/charset\s{0,9}=[\s"']{0,9}([\w:.-]{1,40})/i.exec(text)?.[1] ?? "");

/** Text in another encoding is hardly ever good UTF-8, while a page's own word on its encoding is often wrong. */
function readsAsUtf8(text: string): boolean {
  let balance = 0;
  for (let index = 0; index < text.length; index++) {
    const code = text.charCodeAt(index);
    if (code > 0x7f) balance += code === 0xfffd ? -4 : 1;
  }
  return balance > 0;
}

/** The text of a page's bytes, going by its byte order mark, its bytes, its header and its meta tags, in that order. */
export function decodeHtml(bytes: Uint8Array, contentType = ""): string {
  const text = legacyHookDecode(bytes, "utf-8");
  // The last character may have been cut in two by the cap on a download.
  if (readsAsUtf8(text.slice(0, -1))) return text;
  const labels = [contentType, /<meta\s[^<>]{0,200}charset[^<>]{1,80}/i.exec(text)?.[0] ?? ""].map(declaredIn);
  const legacy = labels.find((label) => label && !/^(utf-|replacement)/.test(label));
  return legacyHookDecode(bytes, legacy ?? "windows-1252");
}
