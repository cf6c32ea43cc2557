import { safeFileName } from "@/domain/attachments/fileName";

import { blobOf, fileFromBlob } from "./blobFile";
import type { LocalFile } from "./file";
import type { FileAddress, PickedAsset } from "./types";

/** A download that has begun goes on after its address is released. */
const DOWNLOAD_START_MS = 60_000;

export const fileFromAsset = ({ file, name }: PickedAsset): LocalFile => fileFromBlob(file ?? new Blob(), name ?? "");

export async function addressOf(file: LocalFile): Promise<FileAddress> {
  const uri = URL.createObjectURL(await blobOf(file));
  return { uri, release: () => URL.revokeObjectURL(uri) };
}

export async function handOverFile(file: LocalFile): Promise<void> {
  const { uri, release } = await addressOf(file);
  Object.assign(document.createElement("a"), { href: uri, download: safeFileName(file.name) }).click();
  setTimeout(release, DOWNLOAD_START_MS);
}
