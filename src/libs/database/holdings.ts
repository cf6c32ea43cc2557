import type { Reader } from "./reader";

/** How much a library or a backup holds, with its Trash and its locked notes. */
export interface Holdings {
  boards: number;
  notes: number;
  media: number;
  lockedNotes: number;
}

export async function readHoldings(reader: Reader): Promise<Holdings> {
  const [holdings] = await reader.select<Holdings>(
    `SELECT (SELECT count(data) FROM records WHERE type = 'boards') AS boards, count(*) AS notes,
       (SELECT count(DISTINCT target) FROM refs WHERE is_file) AS media, count(*) FILTER (WHERE locked) AS lockedNotes
     FROM search_text`
  );
  return holdings as Holdings;
}
