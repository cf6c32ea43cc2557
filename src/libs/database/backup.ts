import type { Saved } from "@/domain/backup/format";
import { MB } from "@/domain/limits";
import { declarationOf, keyOf, type RecordKey, type RecordType } from "@/domain/records";

import type { Reader } from "./reader";
import { selectJson } from "./sql";
import { BATCH } from "./transaction";

const PAGE_BYTES = 2 * MB;

/** Hands over the records of a type, a page at a time. A page is small in bytes too, unless it is one large record. */
export async function eachPage(
  reader: Reader,
  type: RecordType,
  isWanted: (key: RecordKey) => boolean,
  take: (page: Saved[]) => Promise<unknown>
): Promise<void> {
  const source = `SELECT json_quote(id) AS json FROM (
      SELECT id, sum(bytes) OVER (ORDER BY id) AS total, row_number() OVER (ORDER BY id) AS place FROM (
        SELECT id, octet_length(data) AS bytes FROM records WHERE type = ? AND id > ? AND data IS NOT NULL ORDER BY id LIMIT ?))
    WHERE total <= ? OR place = 1 ORDER BY id`;
  const idsAfter = (id = ""): Promise<string[]> => selectJson(reader, source, type, id, BATCH, PAGE_BYTES);
  for (let ids = await idsAfter(); ids.length > 0; ids = await idsAfter(ids.at(-1))) {
    const keys = ids.map((id) => ({ type, id })).filter(isWanted);
    if (keys.length > 0) await take((await reader.entries(keys)) as Saved[]);
  }
}

export async function countRecords(reader: Reader): Promise<number> {
  return (await selectJson<number>(reader, "SELECT count(*) AS json FROM records WHERE data IS NOT NULL"))[0] ?? 0;
}

/** Tells what these notes hide: themselves, all that depends on them, and a tag that no other note carries. */
export async function readHiddenBy(reader: Reader, noteIds: readonly string[]): Promise<(key: RecordKey) => boolean> {
  const notes = noteIds.map((id): RecordKey => ({ type: "notes", id }));
  const hidden = new Set([...notes, ...(await reader.dependents(noteIds))].map(keyOf));
  const source = `SELECT json_quote(target) AS json FROM refs WHERE NOT is_file
    GROUP BY target HAVING min(concat(type, '/', id) IN (SELECT value FROM json_each(?)))`;
  const theirsAlone = new Set(await selectJson<string>(reader, source, JSON.stringify([...hidden])));
  return (key) => hidden.has(keyOf(key)) || (theirsAlone.has(key.id) && !declarationOf(key.type).parent);
}

/** The notes that use any of these files, now or in a version. */
export const readNotesUsing = (reader: Reader, fileKeys: readonly string[]): Promise<string[]> =>
  selectJson(
    reader,
    `SELECT DISTINCT json_quote(iif(type = 'notes', id, parent_id)) AS json FROM refs CROSS JOIN records USING (type, id)
     WHERE target IN (SELECT value FROM json_each(?))`,
    JSON.stringify(fileKeys)
  );
