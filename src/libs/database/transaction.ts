import { chunk } from "es-toolkit/array";
import * as v from "valibot";

import {
  declarationOf,
  draftOf,
  keyOf,
  stamped,
  type Author,
  type Change,
  type Draft,
  type Entry,
  type RecordKey,
  type RecordOf,
  type RecordType,
} from "@/domain/records";

import { id as recordId } from "@/domain/records/declare";

import { Reader } from "./reader";
import { queueForSync, writeRows } from "./rows";
import type { Sql, SqlParam } from "./sql";

/** Records handled in one go: few trips to the database, and short turns on the main thread. */
export const BATCH = 500;

const lastOfEach = <Item extends RecordKey>(items: readonly Item[]): Item[] => [
  ...new Map(items.map((item) => [keyOf(item), item])).values(),
];

/** The one way to write. Its reads see its own writes, and all of it is kept or none. */
export class Transaction extends Reader {
  /** The net change to each record so far, history aside. */
  readonly changes = new Map<string, Change>();
  readonly types = new Set<RecordType>();
  private readonly known = new Map<string, Entry>();

  constructor(
    sql: Sql,
    readonly author: Author,
    readonly newId: () => string
  ) {
    super(sql);
  }

  get now(): number {
    return this.author.now;
  }

  override async entries(keys: readonly RecordKey[]): Promise<Entry[]> {
    const read = await super.entries(keys.filter((key) => !this.known.has(keyOf(key))));
    const byKey = new Map(read.map((entry) => [keyOf(entry), entry]));
    for (const [key, entry] of byKey) if (!declarationOf(entry.type).archive) this.known.set(key, entry);
    return keys.flatMap((key) => this.known.get(keyOf(key)) ?? byKey.get(keyOf(key)) ?? []);
  }

  async create<T extends RecordType>(type: T, fields: Omit<RecordOf<T>, "id">): Promise<RecordOf<T>> {
    const value = { ...fields, id: this.newId() } as RecordOf<T>;
    await this.save(type, [value]);
    return value;
  }

  /** Creates or replaces whole records. */
  save<T extends RecordType>(type: T, values: readonly RecordOf<T>[]): Promise<void> {
    return this.apply(values.map((value) => draftOf(type, value)));
  }

  /** Changes fields of the records that still exist among `ids`. */
  async update<T extends RecordType>(
    type: T,
    ids: readonly string[],
    patch: Partial<RecordOf<T>> | ((value: RecordOf<T>) => Partial<RecordOf<T>>)
  ): Promise<void> {
    const values = await this.getMany(type, ids);
    await this.save(
      type,
      values.map((value) => ({ ...value, ...(typeof patch === "function" ? patch(value) : patch) }))
    );
  }

  /** Leaves tombstones for records and for all that depends on them. */
  async erase(type: RecordType, ids: readonly string[]): Promise<void> {
    const keys = [...ids.map((id) => ({ type, id })), ...(await this.dependents(ids))];
    await this.apply(keys.map((key) => ({ ...key, value: null })));
  }

  /** Writes records as this device's change. With `fresh`, even what is unchanged counts as written now. */
  apply(drafts: readonly Draft[], { fresh = false } = {}): Promise<void> {
    return this.write(drafts, true, (draft, stored) => stamped(draft, stored, this.author, fresh));
  }

  /** Writes entries with the stamps that they bring. `queue` says whether the server still needs them. */
  put(entries: readonly Entry[], { queue }: { queue: boolean }): Promise<void> {
    return this.write(entries, queue, (entry) => entry);
  }

  setDeviceValue(key: string, value: unknown): Promise<void> {
    if (value === undefined) return this.sql.run("DELETE FROM device_state WHERE key = ?", key);
    return this.sql.run("INSERT OR REPLACE INTO device_state VALUES (?, ?)", key, JSON.stringify(value));
  }

  /** For a feature's own tables. Records are written only by the methods above. */
  run(source: string, ...params: SqlParam[]): Promise<void> {
    return this.sql.run(source, ...params);
  }

  private async write<Item extends Draft>(
    items: readonly Item[],
    queue: boolean,
    toEntry: (item: Item, stored: Entry | undefined) => Entry | null
  ): Promise<void> {
    for (const batch of chunk(lastOfEach(items), BATCH)) {
      const stored = new Map((await this.entries(batch)).map((entry) => [keyOf(entry), entry]));
      const changes = batch.flatMap((item) => {
        const before = stored.get(keyOf(item));
        const entry = toEntry(item, before);
        return entry ? [this.track(entry, before)] : [];
      });
      await writeRows(this.sql, changes);
      if (queue) await queueForSync(this.sql, changes);
    }
  }

  private track(entry: Entry, stored: Entry | undefined): Change {
    const { type, id, value, stamps } = entry;
    const { schema, archive } = declarationOf(type);
    v.parse(recordId, id);
    if (value) v.parse(schema, value);

    const change = {
      type,
      id,
      before: stored?.value ?? null,
      after: value,
      stamps,
      stampsBefore: stored?.stamps ?? {},
    } as Change;
    this.types.add(type);
    if (!archive) {
      const { before, stampsBefore } = this.changes.get(keyOf(entry)) ?? change;
      this.changes.set(keyOf(entry), { ...change, before, stampsBefore } as Change);
      this.known.set(keyOf(entry), entry);
    }
    return change;
  }
}
