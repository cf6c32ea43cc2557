import type { SQLiteDatabase, SQLiteExecuteAsyncResult, SQLiteStatement } from "expo-sqlite";

import { throwStorageFault } from "./faults";
import type { Sql, SqlParam } from "./sql";

/** Puts an expo-sqlite database behind `Sql`, with its failures as storage faults. */
export async function connect(opening: Promise<SQLiteDatabase>): Promise<Sql> {
  const database = await opening.catch(throwStorageFault);
  const prepared = new Map<string, SQLiteStatement>();

  async function execute<Row, Result>(
    source: string,
    params: SqlParam[],
    take: (result: SQLiteExecuteAsyncResult<Row>) => Promise<Result> | Result
  ): Promise<Result> {
    const statement = prepared.get(source) ?? (await database.prepareAsync(source).catch(throwStorageFault));
    prepared.set(source, statement);
    try {
      return await take(await statement.executeAsync<Row>(params));
    } catch (error) {
      // A statement that failed reports the same failure once more when it is next reset or finalised.
      prepared.delete(source);
      await statement.finalizeAsync().catch(() => undefined);
      return throwStorageFault(error);
    }
  }

  return {
    select: <Row>(source: string, ...params: SqlParam[]) => execute<Row, Row[]>(source, params, (rows) => rows.getAllAsync()),
    run: (source, ...params) => execute(source, params, () => undefined),
    script: (source) => database.execAsync(source).catch(throwStorageFault),
    close: () => database.closeAsync(),
  };
}
