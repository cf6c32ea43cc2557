import { safeFileName } from "@/domain/attachments/fileName";

import { throwFileFault } from "./faults";
import { eachChunk, type Fill, type LocalFile } from "./file";
import { openFolder } from "./folder";

const folder = openFolder("cache", "temporary");
const inUse = new Set<string>();
let nameCount = 0;

/** Prefixes `name` with a counter, so that another temporary file with the same name cannot overwrite it. */
export const createUniqueName = (name: string): string => `${++nameCount}~${name}`;

/** Streams to a file that lasts until the next launch, or until another takes its name. */
export async function writeTemporaryFile(name: string, mime: string, fill: Fill): Promise<LocalFile> {
  const safeName = safeFileName(name);
  inUse.add(safeName);
  return { ...(await folder.write(safeName, fill).catch(throwFileFault)), mime };
}

export const copyToTemporaryFile = (file: LocalFile, name: string): Promise<LocalFile> =>
  writeTemporaryFile(name, file.mime, (write) => eachChunk(file, write));

export function removeTemporaryFile({ name }: LocalFile): Promise<void> {
  inUse.delete(name);
  return folder.remove(name);
}

export async function removeOldTemporaryFiles(): Promise<void> {
  for (const name of await folder.list()) {
    if (![...inUse].some((used) => name.startsWith(used))) await folder.remove(name);
  }
}
