import { LIMITS } from "@/domain/limits";

import { download, type Download } from "./download";

export interface FetchedPreview {
  title: string | null;
  siteName: string | null;
  image: Uint8Array | null;
}

const PICTURES = /^image\/(png|jpe?g|gif|webp|avif)/i;
const PAGES_AND_PICTURES = new RegExp(`^$|html|${PICTURES.source}`, "i");

const pictureIn = (reply: Download | null): Uint8Array | null => (reply?.whole && reply.bytes.length > 0 ? reply.bytes : null);

/** Asks the page itself for its title and picture. Null if it cannot be had in time, for whatever reason. */
export async function fetchPreview(url: string): Promise<FetchedPreview | null> {
  const deadline = new AbortController();
  const timer = setTimeout(() => deadline.abort(), LIMITS.linkPreviewMs);
  const get = (address: string, accept: string, types: RegExp): Promise<Download | null> =>
    download(address, { accept, types, maxBytes: LIMITS.linkPreviewBytes, signal: deadline.signal }).catch(() => null);

  try {
    const page = await get(url, "text/html,application/xhtml+xml,*/*;q=0.8", PAGES_AND_PICTURES);
    if (!page) return null;
    if (PICTURES.test(page.contentType)) return { title: null, siteName: null, image: pictureIn(page) };
    const { previewOf } = await import("@/domain/markup");
    const { title, siteName, image } = previewOf(page.bytes, page.url, page.contentType);
    return { title, siteName, image: image ? pictureIn(await get(image, "image/*", PICTURES)) : null };
  } finally {
    clearTimeout(timer);
  }
}
