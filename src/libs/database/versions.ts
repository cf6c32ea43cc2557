import * as v from "valibot";

import { SHARED_PART_PREFIX, type Part, type Snapshot, type VersionSummary } from "@/domain/history/snapshot";
import { bareBundle, type NoteBundle } from "@/domain/notes/bundle";
import { declarationOf, type Fields, type Note } from "@/domain/records";

import type { Reader } from "./reader";
import { selectJson } from "./sql";

export interface ListedVersion {
  id: string;
  createdAt: number;
}

/** A note's versions, newest first by their stamps, so that a wrong clock cannot misplace one. Only an index is read. */
export function readVersionList(reader: Reader, noteId: string, limit = -1): Promise<ListedVersion[]> {
  return selectJson(
    reader,
    `SELECT json_object('id', id, 'createdAt', at) AS json FROM (
       SELECT id, data ->> 'createdAt' AS at FROM records INDEXED BY versions_in_order
       WHERE type = 'versions' AND parent_id = ? AND id NOT GLOB '${SHARED_PART_PREFIX}*'
       ORDER BY substr(id, length(parent_id) + 2, 10) DESC, data ->> 'createdAt' DESC LIMIT ?)`,
    noteId,
    limit
  );
}

export async function readVersionSummary(reader: Reader, id: string): Promise<VersionSummary | null> {
  const source = `SELECT data ->> 'snapshot' -> 'summary' AS json FROM records
    WHERE type = 'versions' AND id = ? AND json_valid(data ->> 'snapshot')`;
  return (await selectJson<VersionSummary>(reader, source, id))[0] ?? null;
}

/** The note that a version holds. Null while some of it has not arrived, or if it cannot be read. */
export async function readVersion(reader: Reader, id: string): Promise<NoteBundle | null> {
  const version = await reader.get("versions", id);
  if (!version) return null;
  try {
    const { note, parts, sharedPartIds } = JSON.parse(version.snapshot) as Snapshot;
    const shared = await reader.getMany("versions", sharedPartIds);
    if (shared.length < sharedPartIds.length) return null;

    const bundle = bareBundle(v.parse(declarationOf("notes").schema, { ...note, id: version.noteId }) as Note);
    const all = [...parts, ...shared.map(({ snapshot }) => JSON.parse(snapshot) as Part)];
    all.sort((a, b) => Number(a.value.createdAt ?? 0) - Number(b.value.createdAt ?? 0));
    for (const { type, value } of all) {
      (bundle[type] as Fields[]).push(v.parse(declarationOf(type).schema, { ...value, noteId: version.noteId }));
    }
    return bundle;
  } catch {
    return null;
  }
}
