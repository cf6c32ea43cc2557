import { getImageAsync, getStringAsync, hasImageAsync, StringFormat } from "expo-clipboard";

import { Refusal } from "@/domain/refusal";

import { fileFromDataUri } from "../files/dataUri";
import { t } from "../i18n";
import type { Incoming } from "./types";

async function read(): Promise<Incoming> {
  const image = (await hasImageAsync()) ? await getImageAsync({ format: "jpeg", jpegQuality: 0.9 }) : null;
  const text = await getStringAsync();
  const html = await getStringAsync({ preferredFormat: StringFormat.HTML });
  // For a clipboard without HTML, iOS returns the plain text, and Android the plain text with HTML escapes.
  const hasMarkup = html !== text && html.includes("<");
  return {
    text,
    html: hasMarkup ? html : "",
    files: image ? [fileFromDataUri(image.data, t("editor.pastedPicture"))] : [],
  };
}

export const readClipboard = (): Promise<Incoming> =>
  read().catch((cause: unknown) => Promise.reject(new Refusal("share.clipboardDenied", {}, { cause })));
