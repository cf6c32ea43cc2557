import { sha256 } from "@noble/hashes/sha2.js";
import { bytesToHex, utf8ToBytes } from "@noble/hashes/utils.js";
import { partition, uniq } from "es-toolkit/array";

import { parseBody } from "../body/document";
import { firstCharacters } from "../names";
import type { NotePart } from "../notes/bundle";
import { previewLines, previewText } from "../notes/preview";
import { declarationOf, mediaKeysOf, type Fields, type Note, type NoteVersion, type Stamp, type Stamps } from "../records";

export interface Part {
  type: NotePart;
  value: Fields;
}

type StampedPart = Part & { stamps: Stamps };

/** All of a note at one moment. */
export interface NoteState {
  note: Note;
  /** The stamp of its title and body. */
  stamp: Stamp;
  parts: StampedPart[];
}

/** What a row of History shows, which is read without the rest. */
export interface VersionSummary {
  title: string;
  excerpt: string;
  bgValue: string;
  deviceId: string;
  attachments: number;
  drawings: number;
}

export interface Snapshot {
  summary: VersionSummary;
  note: Note;
  parts: Part[];
  /** A large part is archived once, as a record of its own, and shared by every version that holds it. */
  sharedPartIds: string[];
}

export const SHARED_PART_PREFIX = "part.";
const SHARED_FROM_LENGTH = 2000;
/** Leaves room for a stamp and a digest in an id. */
const ID_LENGTH = 120;

/** A part is told by its first group: what a device adds later, like the text found in a photo, makes no new state. */
function identityOf({ type, value, stamps }: StampedPart): string {
  const [group = ""] = Object.keys(declarationOf(type).groups);
  return `${value.id.slice(0, ID_LENGTH)}.${stamps[group]}`;
}

/** The same on every device for the same state, so that two devices that keep it write one version. */
export function versionIdOf({ note, stamp, parts }: NoteState): string {
  const digest = sha256(utf8ToBytes([note.id, note.bgValue, ...parts.map(identityOf).sort()].join()));
  return `${note.id.slice(0, ID_LENGTH)}.${stamp}.${bytesToHex(digest).slice(0, 10)}`;
}

/** The records that keep a state: its shared parts, then the version. A note with nothing in it needs none. */
export function archiveOf(state: NoteState, version: { id: string; createdAt: number; deviceId: string }): NoteVersion[] {
  const { note, parts } = state;
  const { id, createdAt, deviceId } = version;
  if (!note.title && parts.length === 0 && !/"text":|^[^{]/.test(note.body)) return [];

  const bare = ({ type, value }: Part): Part => ({ type, value });
  const [large, small] = partition(parts, ({ value }) => JSON.stringify(value).length >= SHARED_FROM_LENGTH);
  const shared = large.map((part) => ({
    id: SHARED_PART_PREFIX + identityOf(part),
    noteId: note.id,
    snapshot: JSON.stringify(bare(part)),
    fileKeys: [],
    createdAt,
  }));
  const snapshot: Snapshot = {
    summary: {
      title: firstCharacters(note.title, 100),
      excerpt: previewText(previewLines(parseBody(note.body), { lines: 12, characters: 160 })),
      bgValue: note.bgValue,
      deviceId,
      attachments: parts.filter(({ type }) => type === "attachments").length,
      drawings: parts.filter(({ type }) => type === "drawings").length,
    },
    note,
    parts: small.map(bare),
    sharedPartIds: shared.map((part) => part.id),
  };
  const fileKeys = uniq([...mediaKeysOf("notes", note), ...parts.flatMap(({ type, value }) => mediaKeysOf(type, value))]);
  return [...shared, { id, noteId: note.id, snapshot: JSON.stringify(snapshot), fileKeys, createdAt }];
}
