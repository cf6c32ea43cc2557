import { Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import { extensionOf } from "@/domain/attachments/fileName";

import type { LocalFile } from "./file";
import { wrapWithTemporaryCopy } from "./externalFile";
import { fileFromUri } from "./phoneFile";
import { copyToTemporaryFile, createUniqueName, removeTemporaryFile } from "./temporary";
import type { FileAddress, PickedAsset } from "./types";

export function fileFromAsset({ uri, name, mimeType }: PickedAsset): LocalFile {
  const picked = fileFromUri(uri, { name, mime: mimeType });
  return uri.startsWith(Paths.cache.uri) ? picked : wrapWithTemporaryCopy(picked);
}

/** The audio player infers the format from the extension, so a file that is stored without one is copied. */
export async function addressOf(file: LocalFile): Promise<FileAddress> {
  const { source, name } = file;
  if (typeof source === "string" && extensionOf(source) === extensionOf(name)) return { uri: source, release: () => undefined };
  const copy = await copyToTemporaryFile(file, createUniqueName(name));
  return { uri: String(copy.source), release: () => void removeTemporaryFile(copy).catch(console.warn) };
}

/** Returns a URI whose basename is `file.name`. A copy is kept until the next launch, as the other app reads it later. */
export async function getShareableUri(file: LocalFile): Promise<string> {
  const isNamed = typeof file.source === "string" && Paths.basename(file.source) === file.name;
  return String((isNamed ? file : await copyToTemporaryFile(file, file.name)).source);
}

export async function handOverFile(file: LocalFile): Promise<void> {
  await shareAsync(await getShareableUri(file), { mimeType: file.mime || undefined, dialogTitle: file.name });
}
