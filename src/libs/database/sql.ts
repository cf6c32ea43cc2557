import { throwStorageFault } from "./faults";

export type SqlParam = string | number | null | Uint8Array;

/**
 * Each statement is prepared once, so its text must be constant. Pass a list as one JSON parameter and read it with
 * `json_each(?)`: in a browser every call is a trip to a worker.
 */
export interface Sql {
  select<Row>(source: string, ...params: SqlParam[]): Promise<Row[]>;
  run(source: string, ...params: SqlParam[]): Promise<void>;
  /** Several statements, with no parameters. */
  script(source: string): Promise<void>;
  close(): Promise<void>;
}

/** Runs `work` in one transaction. Nothing of it is kept if it fails. */
export async function atomically<Result>(sql: Sql, work: () => Promise<Result>): Promise<Result> {
  await sql.run("BEGIN");
  try {
    const result = await work();
    await sql.run("COMMIT");
    return result;
  } catch (error) {
    // After some failures, a full disk among them, SQLite has already rolled back.
    await sql.run("ROLLBACK").catch(() => undefined);
    throw error;
  }
}

/** The values of a query whose one column, `json`, holds JSON text. They cross from SQLite as a single string. */
export async function selectJson<Value>(sql: Pick<Sql, "select">, source: string, ...params: SqlParam[]): Promise<Value[]> {
  const [row] = await sql.select<{ list: string | null }>(`SELECT group_concat(json) AS list FROM (${source})`, ...params);
  try {
    return JSON.parse(`[${row?.list ?? ""}]`) as Value[];
  } catch (error) {
    return throwStorageFault(error);
  }
}
