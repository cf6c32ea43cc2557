import type { Declaration, Declared } from "./declare";
import { alarms } from "./types/alarm";
import { attachments } from "./types/attachment";
import { boards } from "./types/board";
import { drawings } from "./types/drawing";
import { connectors, frames } from "./types/frame";
import { linkCards } from "./types/linkCard";
import { notes } from "./types/note";
import { locationReminders, savedPlaces } from "./types/place";
import { settings } from "./types/setting";
import { noteTags, tags } from "./types/tag";
import { versions } from "./types/version";

/** Every record type, holders before what they hold. The key is the type's name in storage, sync and backups. */
const DECLARATIONS = {
  settings,
  boards,
  tags,
  savedPlaces,
  notes,
  alarms,
  locationReminders,
  noteTags,
  attachments,
  drawings,
  linkCards,
  frames,
  connectors,
  versions,
};

export type RecordType = keyof typeof DECLARATIONS;
type Values = { [T in RecordType]: Declared<(typeof DECLARATIONS)[T]> };
export type RecordOf<T extends RecordType> = Values[T];

/** A record seen without regard to its type, as the code that works from declarations sees it. */
export type Fields = { id: string } & Record<string, unknown>;

export const RECORD_TYPES = Object.keys(DECLARATIONS) as RecordType[];

export const declarationOf = (type: RecordType): Declaration<Fields> => DECLARATIONS[type] as unknown as Declaration<Fields>;

export function parentIdOf(type: RecordType, value: Fields | null): string | null {
  const { parent } = declarationOf(type);
  return value && parent ? (value[parent] as string) : null;
}

export function refIdsOf(type: RecordType, value: Fields | null): string[] {
  return value ? (declarationOf(type).refs ?? []).map((field) => value[field] as string) : [];
}

export function mediaKeysOf(type: RecordType, value: Fields | null): string[] {
  return (
    (value &&
      declarationOf(type)
        .media?.(value)
        .filter((key) => key !== null)) ??
    []
  );
}
