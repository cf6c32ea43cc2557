// The platform's own decoder knows only UTF-8 on a phone.
import { legacyHookDecode } from "@exodus/bytes/encoding.js";
import sniffEncoding from "html-encoding-sniffer";

/** The text of a page's bytes, going by its byte order mark, its header and its meta tags, in that order. */
export function decodeHtml(bytes: Uint8Array, contentType = ""): string {
  const transportLayerEncodingLabel = /charset="?([\w:.-]+)/i.exec(contentType)?.[1];
  return legacyHookDecode(bytes, sniffEncoding(bytes, { transportLayerEncodingLabel, defaultEncoding: "UTF-8" }));
}
