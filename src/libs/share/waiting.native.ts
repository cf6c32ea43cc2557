import { Directory, Paths } from "expo-file-system";
import { addEventListener } from "expo-linking";
import { clearSharedPayloads, getSharedPayloads, type SharePayload } from "expo-sharing";

import { LIMITS } from "@/domain/limits";

import type { LocalFile } from "../files/file";
import { copyExternalFile, wrapWithTemporaryCopy } from "../files/externalFile";
import { fileFromUri } from "../files/phoneFile";
import { onEnterFront } from "../foreground";
import type { WaitingShare } from "./types";

const copies = (): Directory => new Directory(Paths.cache, "shared");

/** Android calls every text file's share "text", so a file is known by its address. */
const isFile = ({ shareType, value }: SharePayload): boolean =>
  value.startsWith("content://") || (shareType !== "text" && shareType !== "url");

/** What another Android app lends cannot be read in ranges. A copy can, and it gets the name that the user knows. */
async function readable({ value, mimeType: mime }: SharePayload, index: number): Promise<LocalFile> {
  const lent = fileFromUri(value, { mime });
  if (!value.startsWith("content://")) return lent;
  if (lent.size > LIMITS.attachmentBytes) return wrapWithTemporaryCopy(lent);
  const folder = new Directory(copies(), String(index));
  if (folder.exists) folder.delete();
  folder.create({ intermediates: true });
  return { ...(await copyExternalFile(value, folder)), mime: lent.mime };
}

/** A file that cannot be had fails when it is read, so that it is refused on its own and the rest is kept. */
const fileOf = (payload: SharePayload, index: number): Promise<LocalFile> =>
  readable(payload, index).catch((error: unknown) => ({
    name: Paths.basename(payload.value),
    mime: "",
    size: 1,
    read: () => Promise.reject(error),
  }));

/** The raw payloads are used because resolving them would fetch shared links, and copy files of any size. */
export async function waitingShares(): Promise<WaitingShare[]> {
  const payloads = getSharedPayloads();
  if (payloads.length === 0) return [];
  const id = JSON.stringify(payloads);
  const values = (type: string): string[] =>
    payloads.filter((one) => one.shareType === type && !isFile(one)).map(({ value }) => value);

  return [
    {
      id,
      read: async () => ({
        text: values("text").join("\n"),
        urls: values("url"),
        files: await Promise.all(payloads.filter(isFile).map(fileOf)),
      }),
      async clear() {
        // A new share replaces the last, and one may have come meanwhile.
        if (JSON.stringify(getSharedPayloads()) === id) clearSharedPayloads();
        if (copies().exists) copies().delete();
      },
    },
  ];
}

/** Beside another app on a tablet, Corkbell is in front already, and hears of a share only by the link that opens it. */
export function onShareArrival(listener: () => void): () => void {
  const stop = onEnterFront(listener);
  const links = addEventListener("url", listener);
  return () => {
    stop();
    links.remove();
  };
}
