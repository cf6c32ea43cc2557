import { fileFromBlob } from "../files/blobFile";
import { formOf, SHARE_CACHE } from "./shareTarget";
import type { Incoming, WaitingShare } from "./types";

function incomingOf(form: FormData): Incoming {
  const texts = (field: string): string[] => form.getAll(field).filter((value) => typeof value === "string");
  const files = form
    .getAll("files")
    .flatMap((file) => (typeof file !== "string" && file.name ? [fileFromBlob(file, file.name)] : []));
  const tooLarge = texts("tooLarge").map((name) => ({ ...fileFromBlob(new Blob(), name), size: Infinity }));
  return { title: texts("title")[0], text: texts("text")[0], urls: texts("url"), files: [...files, ...tooLarge] };
}

/** What the service worker kept from the installed app's share target. */
export async function waitingShares(): Promise<WaitingShare[]> {
  const cache = await caches.open(SHARE_CACHE);
  return (await cache.keys()).map((request) => ({
    id: request.url,
    read: () => cache.match(request).then(async (kept) => (kept ? incomingOf(await formOf(kept)) : {})),
    clear: () => cache.delete(request),
  }));
}

export { onEnterFront as onShareArrival } from "../foreground";
