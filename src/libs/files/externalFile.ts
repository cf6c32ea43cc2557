import { noop, once } from "es-toolkit/function";
import { Directory, File } from "expo-file-system";
import { Platform } from "react-native";

import { throwFileFault } from "./faults";
import type { LocalFile } from "./file";
import { fileFromUri } from "./phoneFile";
import { createUniqueName, writeTemporaryFile } from "./temporary";

/** Copies another app's file at `uri` to `destination`. A directory must be empty; the copy then keeps its display name. */
export async function copyExternalFile(uri: string, destination: File | Directory): Promise<LocalFile> {
  try {
    const source = new File(uri);
    await source.copy(destination, { overwrite: true });
    const copy = destination instanceof Directory ? (destination.list()[0] as File) : destination;
    // Some Android content providers serve a pipe, from which expo-file-system copies 0 bytes without an error.
    if (copy.size === 0) copy.write(await source.bytes());
    return fileFromUri(copy.uri);
  } catch (error) {
    return throwFileFault(error);
  }
}

/**
 * Wraps a picked file so that reads go to a temporary copy. On Android the garbage collector can close the original's
 * descriptor during a read; the copy is lazy, so an oversized file is rejected first. iOS deletes the original soon after
 * the pick, so the copy starts immediately.
 */
export function wrapWithTemporaryCopy({ source, ...picked }: LocalFile): LocalFile {
  const getCopy = once(async () => {
    const destination = await writeTemporaryFile(createUniqueName(picked.name), "", async () => undefined);
    return copyExternalFile(String(source), new File(String(destination.source)));
  });
  if (Platform.OS === "ios") getCopy().catch(noop);
  return { ...picked, read: async (start, end) => (await getCopy()).read(start, end) };
}
