import { difference } from "es-toolkit/array";

import { mediaKeysOf, parentIdOf, refIdsOf, type Change, type Fields, type RecordKey } from "@/domain/records";

import type { Sql } from "./sql";

/** Runs a statement that reads its rows from `json_each(?)`, unless there are none. */
export async function runOver(sql: Pick<Sql, "run">, source: string, rows: readonly unknown[]): Promise<void> {
  if (rows.length > 0) await sql.run(source, JSON.stringify(rows));
}

/** The rows of `refs` that `value` has and `other` has not. */
function refsOnlyIn({ type, id }: RecordKey, value: Fields | null, other: Fields | null): unknown[] {
  return [refIdsOf, mediaKeysOf].flatMap((targetsOf) =>
    difference(targetsOf(type, value), targetsOf(type, other)).map((target) => [target, type, id, targetsOf === mediaKeysOf])
  );
}

export async function writeRows(sql: Sql, changes: readonly Change[]): Promise<void> {
  await runOver(
    sql,
    `INSERT INTO records (type, id, parent_id, stamps, data)
     SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4 FROM json_each(?) WHERE true
     ON CONFLICT DO UPDATE SET parent_id = excluded.parent_id, stamps = excluded.stamps, data = excluded.data`,
    changes.map(({ type, id, stamps, after }) => [type, id, parentIdOf(type, after), stamps, after])
  );
  await runOver(
    sql,
    "DELETE FROM refs WHERE (target, type, id) IN (SELECT value ->> 0, value ->> 1, value ->> 2 FROM json_each(?))",
    changes.flatMap((change) => refsOnlyIn(change, change.before, change.after))
  );
  await runOver(
    sql,
    "INSERT OR IGNORE INTO refs SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3 FROM json_each(?)",
    changes.flatMap((change) => refsOnlyIn(change, change.after, change.before))
  );
}

export function queueForSync(sql: Sql, keys: readonly RecordKey[]): Promise<void> {
  return runOver(
    sql,
    "INSERT OR REPLACE INTO outbox (type, id) SELECT value ->> 0, value ->> 1 FROM json_each(?)",
    keys.map(({ type, id }) => [type, id])
  );
}
