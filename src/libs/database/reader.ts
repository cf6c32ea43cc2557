import { bareBundle, NOTE_PARTS, type NoteBundle, type NotePart } from "@/domain/notes/bundle";
import type { NoteFace } from "@/domain/notes/face";
import { keyOf, RECORD_TYPES, type Entry, type Fields, type RecordKey, type RecordOf, type RecordType } from "@/domain/records";

import { selectJson, type Sql, type SqlParam } from "./sql";

const ENTRY = `concat('{"type":"', r.type, '","id":"', r.id, '","stamps":', r.stamps, ',"value":', ifnull(r.data, 'null'), '}')`;
const LISTED = "(SELECT value FROM json_each(?))";

/** Reads the library. Ask for many records in one call: every call is a trip to the database. */
export class Reader {
  constructor(protected readonly sql: Sql) {}

  select<Row>(source: string, ...params: SqlParam[]): Promise<Row[]> {
    return this.sql.select(source, ...params);
  }

  /** Records with their stamps, tombstones included. Keys that were never stored are left out. */
  async entries(keys: readonly RecordKey[]): Promise<Entry[]> {
    if (keys.length === 0) return [];
    return selectJson(
      this.sql,
      `SELECT ${ENTRY} AS json FROM json_each(?) k CROSS JOIN records r ON r.type = k.value ->> 0 AND r.id = k.value ->> 1`,
      JSON.stringify(keys.map(({ type, id }) => [type, id]))
    );
  }

  async entry<T extends RecordType>(type: T, id: string): Promise<Entry<T> | undefined> {
    return (await this.entries([{ type, id }]))[0] as Entry<T> | undefined;
  }

  async getMany<T extends RecordType>(type: T, ids: readonly string[]): Promise<RecordOf<T>[]> {
    const entries = await this.entries(ids.map((id) => ({ type, id })));
    return entries.flatMap(({ value }) => (value ? [value as RecordOf<T>] : []));
  }

  async get<T extends RecordType>(type: T, id: string): Promise<RecordOf<T> | undefined> {
    return (await this.getMany(type, [id]))[0];
  }

  /** The records of a type in the order of their ids: all of them, or a page. */
  all<T extends RecordType>(type: T, { afterId = "", limit = -1 } = {}): Promise<RecordOf<T>[]> {
    const source = "SELECT data AS json FROM records WHERE type = ? AND id > ? AND data IS NOT NULL ORDER BY id LIMIT ?";
    return selectJson(this.sql, source, type, afterId, limit);
  }

  children<T extends RecordType>(type: T, parentIds: readonly string[]): Promise<RecordOf<T>[]> {
    const source = `SELECT data AS json FROM records INDEXED BY records_by_parent WHERE parent_id IN ${LISTED} AND type = ?`;
    return selectJson(this.sql, source, JSON.stringify(parentIds), type);
  }

  /** All that these records hold or are needed by, directly or not, holders first. */
  async dependents(ids: readonly string[]): Promise<RecordKey[]> {
    const found = new Map<string, RecordKey>();
    for (let level = ids; level.length > 0;) {
      const keys = await selectJson<RecordKey>(
        this.sql,
        `SELECT json_object('type', type, 'id', id) AS json FROM records WHERE parent_id IN (SELECT value FROM json_each(?1))
         UNION SELECT json_object('type', type, 'id', id) FROM refs WHERE target IN (SELECT value FROM json_each(?1))`,
        JSON.stringify(level)
      );
      const unseen = keys.filter((key) => !found.has(keyOf(key)));
      for (const key of unseen) found.set(keyOf(key), key);
      level = unseen.map(({ id }) => id);
    }
    return [...found.values()];
  }

  /** Those of `ids` that are tombstones, whatever their type. */
  erasedAmong(ids: readonly string[]): Promise<string[]> {
    const source = `SELECT json_quote(id) AS json FROM records WHERE type IN ${LISTED} AND id IN ${LISTED} AND data IS NULL`;
    return selectJson(this.sql, source, JSON.stringify(RECORD_TYPES), JSON.stringify(ids));
  }

  /** Whole notes, locked or not, with their parts oldest first. What is shown of one comes from `visibleNote`. */
  async bundles(noteIds: readonly string[]): Promise<NoteBundle[]> {
    const bundles = new Map((await this.getMany("notes", noteIds)).map((note) => [note.id, bareBundle(note)]));
    const parts = await selectJson<[string, NotePart, Fields]>(
      this.sql,
      `SELECT concat('["', parent_id, '","', type, '",', data, ']') AS json FROM records INDEXED BY records_by_parent
       WHERE parent_id IN ${LISTED} AND type IN ${LISTED}`,
      JSON.stringify([...bundles.keys()]),
      JSON.stringify(NOTE_PARTS)
    );
    parts.sort(([, , a], [, , b]) => Number(a.createdAt ?? 0) - Number(b.createdAt ?? 0) || (a.id < b.id ? -1 : 1));
    for (const [noteId, type, value] of parts) (bundles.get(noteId)?.[type] as Fields[]).push(value);
    return [...bundles.values()];
  }

  faces(noteIds: readonly string[]): Promise<NoteFace[]> {
    return selectJson(this.sql, `SELECT face AS json FROM faces WHERE id IN ${LISTED}`, JSON.stringify(noteIds));
  }

  /** The cards of a board, without those in the Trash. */
  boardFaces(boardId: string): Promise<NoteFace[]> {
    return selectJson(this.sql, "SELECT face AS json FROM faces WHERE board_id = ? AND deleted_at IS NULL", boardId);
  }

  /** Every record of a type whose note is out of the Trash, with that note's face. */
  onLiveNotes<T extends NotePart>(type: T): Promise<{ record: RecordOf<T>; face: NoteFace }[]> {
    return selectJson(
      this.sql,
      `SELECT concat('{"record":', r.data, ',"face":', f.face, '}') AS json
       FROM records r JOIN live_faces f ON f.id = r.parent_id WHERE r.type = ?`,
      type
    );
  }

  /** The keys of the files that some note, version or trashed item uses. */
  usedMediaKeys(): Promise<string[]> {
    return selectJson(this.sql, "SELECT DISTINCT json_quote(target) AS json FROM refs WHERE is_file");
  }

  /** State of this device's own, which is never synced or backed up. */
  async deviceValue<Value>(key: string): Promise<Value | undefined> {
    return (await selectJson<Value>(this.sql, "SELECT value AS json FROM device_state WHERE key = ?", key))[0];
  }
}
