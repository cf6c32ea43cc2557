import { useState } from "react";

import type { Hit } from "@/domain/search/hit";
import { useAppStore } from "@/hooks/store";
import { useLibraryQuery } from "@/hooks/useLibraryQuery";
import type { Commit } from "@/libs/database";
import { findNotes, isBlank, readHits, type Search } from "@/libs/database/search";

export interface Results {
  search: Search;
  noteIds: string[];
  /** What the first screenful shows. Rows further down read their own. */
  hits: ReadonlyMap<string, Hit>;
}

export const FIRST_ROWS = 12;

export const affectsSearch = ({ faces, types }: Commit): boolean => faces.size > 0 || types.has("boards") || types.has("tags");

/** The results of a search, kept current, or null for a blank one. The last results stay until the next have come. */
export function useResults(search: Search): Results | null {
  const store = useAppStore();
  const latest = useLibraryQuery(
    JSON.stringify(search),
    async (reader) => {
      if (isBlank(search)) return null;
      const noteIds = await findNotes(reader, search, store.getState().resident);
      const hits = await readHits(reader, noteIds.slice(0, FIRST_ROWS), search.terms);
      return { search, noteIds, hits: new Map(hits.map((hit) => [hit.face.id, hit])) };
    },
    affectsSearch
  );
  const [shown, setShown] = useState<Results | null>(null);
  if (latest !== undefined && latest !== shown) setShown(latest);
  return shown;
}
