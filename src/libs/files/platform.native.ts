import { shareAsync } from "expo-sharing";

import { eachChunk, type LocalFile } from "./file";
import { fileFromUri } from "./phoneFile";
import { writeTemporaryFile } from "./temporary";
import type { FileAddress, PickedAsset } from "./types";

export const fileFromAsset = ({ uri, name, mimeType }: PickedAsset): LocalFile => fileFromUri(uri, { name, mime: mimeType });

/** Other apps and the audio player go by a file's name, so one that is stored under another name is copied. */
export async function addressOf(file: LocalFile): Promise<FileAddress> {
  const isNamed = typeof file.source === "string" && decodeURIComponent(file.source).endsWith(`/${file.name}`);
  const named = isNamed ? file : await writeTemporaryFile(file.name, file.mime, (write) => eachChunk(file, write));
  return { uri: String(named.source), release: () => undefined };
}

export async function handOverFile(file: LocalFile): Promise<void> {
  const { uri } = await addressOf(file);
  await shareAsync(uri, { mimeType: file.mime || undefined, dialogTitle: file.name });
}
