import type { Board, Tag } from "@/domain/records";
import { fold } from "@/domain/search/fold";
import { hitOf, type Hit } from "@/domain/search/hit";
import { tagHolds } from "@/domain/tags/tags";

import type { Reader } from "./reader";
import { selectJson } from "./sql";

export interface Search {
  terms: readonly string[];
  boardId?: string;
  /** The records of one tag. */
  tagIds?: readonly string[];
}

/** The library's boards and tags, which the store holds whole. */
export interface Names {
  boards: readonly Board[];
  tags: readonly Tag[];
}

const FIND = `
  WITH
    terms AS MATERIALIZED (SELECT key AS term, value ->> 0 AS text, value ->> 1 <> '[]' AS is_name FROM json_each(?1)),
    named AS MATERIALIZED (SELECT t.key AS term, n.value AS target FROM json_each(?1) t, json_each(t.value, '$[1]') n)
  SELECT json_quote(id) AS json FROM search_text
  WHERE NOT trashed
    AND (?2 IS NULL OR board_id = ?2)
    AND (?3 IS NULL OR NOT locked AND id IN (SELECT note_id FROM tagged WHERE tag_id IN (SELECT value FROM json_each(?3))))
    AND NOT EXISTS (
      SELECT 1 FROM terms WHERE NOT (
        instr(title, text) OR instr(passages, text) OR is_name AND NOT locked AND (
          (term, board_id) IN named
          OR (term, id) IN (SELECT term, note_id FROM named CROSS JOIN tagged ON tag_id = target)) IS TRUE))
    AND board_id NOT IN (SELECT value FROM json_each(?4))
  ORDER BY (SELECT count(*) FROM terms WHERE instr(title, text)) DESC, pinned DESC, title IS ?5 DESC, updated_at DESC, id`;

export const isBlank = ({ terms, boardId, tagIds }: Search): boolean => terms.length === 0 && !boardId && !tagIds;

/** Each term, with the ids of the boards and tags whose names hold it. */
function withNamed(terms: readonly string[], { boards, tags }: Names): [string, string[]][] {
  const holds = (folded: string) => (term: string) => folded.includes(term);
  const named = [
    ...boards.map(({ id, name }) => ({ id, holds: holds(fold(name)) })),
    ...tags.map((tag) => ({ id: tag.id, holds: tagHolds(tag) })),
  ];
  return terms.map((term) => [term, named.filter((item) => item.holds(term)).map(({ id }) => id)]);
}

/**
 * The ids of the notes that hold every term: first those with the most terms in their title, and among equals the
 * pinned, then a title that is the very query, then the latest. A locked note is matched on its title alone.
 */
export async function findNotes(reader: Reader, search: Search, names: Names): Promise<string[]> {
  if (isBlank(search)) return [];
  const { terms, boardId, tagIds } = search;
  const trashedBoards = names.boards.filter(({ deletedAt }) => deletedAt !== null).map(({ id }) => id);
  return selectJson(
    reader,
    FIND,
    JSON.stringify(withNamed(terms, names)),
    boardId ?? null,
    tagIds ? JSON.stringify(tagIds) : null,
    JSON.stringify(trashedBoards),
    terms.join(" ") || null
  );
}

export async function readHits(reader: Reader, noteIds: readonly string[], terms: readonly string[]): Promise<Hit[]> {
  return (await reader.bundles(noteIds)).map((bundle) => hitOf(bundle, terms));
}
