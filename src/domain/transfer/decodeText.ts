// The platform's own decoder knows only UTF-8 on a phone.
import { getBOMEncoding, TextDecoder } from "@exodus/bytes/encoding.js";
import { attempt } from "es-toolkit/util";

import { Refusal } from "../refusal";

export function decodeText(bytes: Uint8Array): string {
  const [, text] = attempt(() => new TextDecoder(getBOMEncoding(bytes) ?? "utf-8", { fatal: true }).decode(bytes));
  if (text === null || text.includes("\0")) throw new Refusal("transfer.why.notText");
  return text;
}
