import type { Fill, LocalFile } from "../files/file";
import type { AddToZip, ZipEntry } from "./types";

export { ZipFault, type AddToZip, type ZipEntry } from "./types";

/** The only way to zip.js, so that it is one chunk that is loaded on first use. */
const load = (): Promise<typeof import("./engine")> => import("./engine");

/** Lists a zip's files, without folders or what Finder and Windows add. Only its directory is read. */
export const openZip = async (file: LocalFile): Promise<ZipEntry[]> => (await load()).readZip(file);

/** A zip of all that `addAll` adds, one entry at a time, as content for `writeTemporaryFile`. To cancel, throw. */
export const zipOf =
  (addAll: (add: AddToZip) => Promise<unknown>): Fill =>
  async (write) =>
    (await load()).writeZip(addAll, write);
