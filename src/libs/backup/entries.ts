import { concatBytes } from "@noble/hashes/utils.js";
import * as v from "valibot";

import { NotABackup } from "@/domain/backup/faults";
import { PATHS } from "@/domain/backup/format";

import type { Bytes, Fill, LocalFile } from "../files/file";
import { explain, t } from "../i18n";
import { openZip, ZipFault } from "../zip";

/** An entry by its path in the backup. Refuses one that is missing, and on reading one that is larger than `limit`. */
export type FindEntry = (path: string, limit: number) => { bytes: number; content: Fill };

function throwInvalid(error: unknown): never {
  throw error instanceof ZipFault && error.reason !== "unreadable" ? new NotABackup(explain(error)) : error;
}

/** A backup that was unzipped and zipped again lies in a folder, so paths count from where the manifest is. */
export async function openEntries(file: LocalFile): Promise<FindEntry> {
  const entries = new Map((await openZip(file).catch(throwInvalid)).map((entry) => [entry.path, entry]));
  const [manifest, another] = [...entries.keys()].filter((path) => `/${path}`.endsWith(`/${PATHS.manifest}`));
  if (!manifest) throw new NotABackup(t("backup.invalid.noManifest"));
  if (another) throw new NotABackup(t("backup.invalid.several"));
  const folder = manifest.slice(0, -PATHS.manifest.length);

  return (name, limit) => {
    const entry = entries.get(folder + name);
    if (!entry) throw new NotABackup(t("backup.invalid.missing", { name }));
    return { bytes: entry.size, content: (write) => entry.stream(limit, write).catch(throwInvalid) };
  };
}

export function parsed<Value>(name: string, schema: v.GenericSchema<unknown, Value>, input: unknown): Value {
  const { success, output } = v.safeParse(schema, input, { abortEarly: true });
  if (!success) throw new NotABackup(t("backup.invalid.malformed", { name }));
  return output;
}

export async function readJson<Value>(name: string, schema: v.GenericSchema<unknown, Value>, content: Fill): Promise<Value> {
  const pieces: Bytes[] = [];
  await content(async (piece) => void pieces.push(piece));
  return parsed(name, v.pipe(v.string(), v.parseJson(), schema), new TextDecoder().decode(concatBytes(...pieces)));
}
