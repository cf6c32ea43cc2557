import { StorageFault } from "../faults";
import { atomically, type Sql } from "../sql";
import first from "./001";

/** A database's `user_version` counts the migrations it has had. One that was released never changes. */
const MIGRATIONS = [first];

export async function migrate(sql: Sql, migrations: readonly string[] = MIGRATIONS): Promise<void> {
  const [row] = await sql.select<{ user_version: number }>("PRAGMA user_version");
  const version = row?.user_version ?? 0;
  if (version > migrations.length) throw new StorageFault("newer");
  if (version === migrations.length) return;

  await atomically(sql, () =>
    sql.script(`${migrations.slice(version).join("\n")} PRAGMA user_version = ${migrations.length};`)
  );
}
