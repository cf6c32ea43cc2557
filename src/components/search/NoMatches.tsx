import { useEffect, useState, type ReactElement } from "react";
import { View } from "react-native";
import { MagnifyingGlassIcon } from "react-native-heroicons/outline";

import type { Vocabulary } from "@/domain/search/spelling";
import { useAction, useAppStore } from "@/hooks/store";
import { useLibraryQuery } from "@/hooks/useLibraryQuery";
import type { Search } from "@/libs/database/search";
import { nearestSpelling, readVocabulary } from "@/libs/database/spelling";
import { t } from "@/libs/i18n";

import { Button } from "../ui/Button";
import { EmptyState } from "../ui/EmptyState";
import { affectsSearch } from "./useResults";

/** The vocabulary is read once nothing matches, and let go as soon as something does. */
function useNearestSpelling(search: Search): string | undefined {
  const store = useAppStore();
  const act = useAction();
  const [vocabulary, setVocabulary] = useState<Vocabulary>();

  useEffect(() => {
    const reading = new AbortController();
    void act((_dispatch, getState, { library }) => readVocabulary(library, getState().resident, reading.signal)).then(
      (words) => reading.signal.aborted || setVocabulary(words)
    );
    return () => reading.abort();
  }, [act]);

  return useLibraryQuery(
    JSON.stringify([search, vocabulary?.size]),
    async (reader) => vocabulary && nearestSpelling(reader, search, store.getState().resident, vocabulary),
    affectsSearch
  );
}

export function NoMatches({ search, onRespell }: { search: Search; onRespell: (query: string) => void }): ReactElement {
  const spelling = useNearestSpelling(search);
  const message = t(search.boardId || search.tagIds ? "search.none.filtered" : "search.none.message");
  return (
    <View role="status" aria-live="polite">
      <EmptyState icon={MagnifyingGlassIcon} color="sand" title={t("search.none.title")} message={message}>
        {spelling !== undefined && (
          <Button label={t("search.none.suggestion", { spelling })} onPress={() => onRespell(spelling)} />
        )}
      </EmptyState>
    </View>
  );
}
