// The backup file, as docs/backup.md describes it.
import * as v from "valibot";

import { LIMITS } from "../limits";
import type { Entry, Fields, RecordKey } from "../records";
import { id, instant, wholeBetween } from "../records/declare";

export const FORMAT = "corkbell-backup";
export const VERSION = 1;

export const PATHS = {
  manifest: "corkbell.json",
  records: (index: number): string => `records/${index + 1}.json`,
  media: (key: string): string => `media/${key}`,
  lockedRecords: (index: number): string => `locked/records/${index + 1}.enc`,
  // A key is its file's hash, and would tell whoever has that file that a locked note holds it.
  lockedMedia: (index: number): string => `locked/media/${index + 1}.enc`,
  lockedMediaList: "locked/media.enc",
};

const count = wholeBetween(0, LIMITS.zipEntries);

export const mediaListSchema = v.array(v.object({ key: v.pipe(id, v.maxLength(128), v.excludes(".")), bytes: v.number() }));

/** What the manifest of every version starts with. */
export const headerSchema = v.looseObject({ format: v.literal(FORMAT), version: wholeBetween(1, Infinity) });

export const manifestSchema = v.object({
  ...headerSchema.entries,
  createdAt: instant,
  records: count,
  media: mediaListSchema,
  locked: v.nullable(v.object({ salt: id, noteIds: v.array(id), records: count, media: count })),
});

/** A time that started with "z" would leave no room for later stamps. */
const stamp = v.pipe(v.string(), v.regex(/^[0-9a-y][0-9a-z]{9}-[\w-]{1,40}$/));

const MAX_DEPTH = 20;

/** A field that this release does not know passes through, and SQLite takes deeply nested JSON for damage. */
const isShallow = (value: unknown, depth = 0): boolean =>
  typeof value !== "object" || (depth < MAX_DEPTH && Object.values(value ?? {}).every((inner) => isShallow(inner, depth + 1)));

export const recordsSchema = v.array(
  v.pipe(
    v.object({ type: id, id, stamps: v.record(v.string(), stamp), value: v.looseObject({ id }) }),
    v.check((record) => record.id === record.value.id && isShallow(record.value))
  )
);

export type Manifest = v.InferOutput<typeof manifestSchema>;
export type MediaList = Manifest["media"];

/** A record as a backup holds it, which is never a tombstone. */
export type Saved = Entry & { value: Fields };

/** The passcode neither leaves in a backup nor arrives in one. */
export const belongsInBackup = (key: RecordKey): boolean => key.type !== "settings" || key.id !== "passcodeHash";
