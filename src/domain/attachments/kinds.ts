import type { Attachment } from "../records";

/** An attachment whose file is stored, and that no note holds yet. */
export type StoredFile = Omit<Attachment, "id" | "noteId" | "createdAt">;

/** Every device can decode these, so one that fails is damaged. Any other picture or sound is then kept as a document. */
export const isUniversal = (mime: string): boolean =>
  /^(image\/(jpeg|png|gif|webp)|audio\/(x-)?(mpeg|mp3|mp4|m4a|aac|wav|wave))$/.test(mime);

/** What a browser shows without running anything in it. A page or an SVG opened in a tab could read the whole library. */
export const isInert = (mime: string): boolean =>
  /^(application\/pdf|text\/plain|image\/(jpeg|png|gif|webp|avif|bmp)|(audio|video)\/[\w-]+)$/.test(mime);

export const isPicture = ({ kind }: Pick<Attachment, "kind">): boolean => kind === "photo" || kind === "drawingImage";

export const isVoice = ({ kind }: Pick<Attachment, "kind">): boolean => kind === "voice";
