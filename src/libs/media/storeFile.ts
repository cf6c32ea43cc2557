import mimeTypes from "mime/lite";

import { extensionOf } from "@/domain/attachments/fileName";
import { isUniversal, type StoredFile } from "@/domain/attachments/kinds";
import { LIMITS } from "@/domain/limits";
import { Refusal } from "@/domain/refusal";
import type { Sound } from "@/domain/voice/clips";

import { measureSound } from "../audio/measure";
import { dataUriOf } from "../files/dataUri";
import type { LocalFile } from "../files/file";
import { scaledPhoto } from "../photos/scale";
import { PHOTO_SIZES } from "../photos/size";
import type { MediaStore } from "./mediaStore";

type Nature = Pick<StoredFile, "kind"> & Partial<StoredFile>;

async function natureOf(file: LocalFile): Promise<Nature> {
  if (file.mime === "application/pdf" && !String.fromCharCode(...(await file.read(0, 1024))).includes("%PDF")) {
    throw new Error("No PDF header");
  }
  try {
    if (file.mime.startsWith("image/")) {
      return { kind: "photo", thumbnail: await dataUriOf(await scaledPhoto(file, PHOTO_SIZES.thumbnail)) };
    }
    // Browsers call every WebM file a video, their own recordings too.
    if (file.mime.startsWith("audio/") || file.mime === "video/webm") {
      return { kind: "voice", ...(await measureSound(file)) };
    }
  } catch (error) {
    if (isUniversal(file.mime)) throw error;
  }
  return { kind: "document" };
}

function mimeOf({ mime, name }: LocalFile): string {
  const given = mime.replace(/;.*/, "").toLowerCase();
  const isVague = !given || given.endsWith("*") || given === "application/octet-stream";
  return isVague ? (mimeTypes.getType(extensionOf(name)) ?? "application/octet-stream") : given;
}

/** Refuses by size before anything is read, and names the file in any failure to read it. */
async function checked<Result>({ name, size }: LocalFile, work: () => Promise<Result>): Promise<Result> {
  if (size > LIMITS.attachmentBytes)
    throw new Refusal("media.refused.tooLarge", { name, max: LIMITS.attachmentBytes / 2 ** 20 });
  if (!size) throw new Refusal("media.refused.empty", { name });
  return work().catch((cause: unknown) => {
    throw cause instanceof Refusal ? cause : new Refusal("media.refused.damaged", { name }, { cause });
  });
}

/** Checks a file, finds out what it is, and copies it into the store. `sound` is for a clip that the app made itself. */
export const storeFile = (media: MediaStore, given: LocalFile, sound?: Sound): Promise<StoredFile> =>
  checked(given, async () => {
    const file = { ...given, mime: mimeOf(given) };
    const nature: Nature = sound ? { kind: "voice", ...sound } : await natureOf(file);
    const { name, mime, size: bytes } = file;
    return {
      name,
      mime,
      bytes,
      durationSec: null,
      thumbnail: null,
      levels: [],
      ocrText: null,
      ...nature,
      fileKey: await media.add(file),
    };
  });

/** Stores a photo at the size that a note's background needs, and gives its key. */
export const storeBackground = (media: MediaStore, photo: LocalFile): Promise<string> =>
  checked(photo, async () => media.add(await scaledPhoto(photo, PHOTO_SIZES.background)));

const MEDIA_TYPE = /^(image|audio|video)\/|^application\/pdf$/;

/** The extensions of media types are known, so the ".com" of "Receipt shop.com" is not taken for one. */
function hasFormatExtension(name: string, mime: string): boolean {
  const extension = extensionOf(name);
  return MEDIA_TYPE.test(mime) ? MEDIA_TYPE.test(mimeTypes.getType(extension) ?? "") : /[a-z]/.test(extension);
}

/** An attachment's file, under a name whose ending tells other apps what it is. */
export async function fileOf(media: MediaStore, { fileKey, name, mime }: StoredFile): Promise<LocalFile> {
  const file = await media.get(fileKey);
  if (!file) throw new Refusal("media.refused.notHere", { name });
  const usual = mime === "application/octet-stream" ? null : mimeTypes.getExtension(mime);
  return { ...file, mime, name: usual && !hasFormatExtension(name, mime) ? `${name}.${usual}` : name };
}
