import { useState, type ReactElement, type ReactNode } from "react";
import { Keyboard, ScrollView, StyleSheet, View } from "react-native";
import { MagnifyingGlassIcon } from "react-native-heroicons/outline";

import { SPACE } from "@/constants/theme";
import { tidyName } from "@/domain/names";
import { termsOf } from "@/domain/search/fold";
import { useAppDispatch, useAppSelector } from "@/hooks/store";
import { useStableCallback } from "@/hooks/useStableCallback";
import { isBlank } from "@/libs/database/search";
import { t } from "@/libs/i18n";
import { selectBoards } from "@/store/boards/selectors";
import { searchRemembered } from "@/store/device/slice";
import { selectTagsById } from "@/store/tags/selectors";

import { Screen } from "../navigation/Screen";
import { EmptyState } from "../ui/EmptyState";
import { FilterChips, type Filters } from "./FilterChips";
import { NoMatches } from "./NoMatches";
import { RecentSearches } from "./RecentSearches";
import { ResultList } from "./ResultList";
import { SearchField } from "./SearchField";
import { useResults } from "./useResults";

function Page({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.page}>
      <View>{children}</View>
    </ScrollView>
  );
}

/** With `tagId` it opens on that tag's notes, and leaves the keyboard down. */
export function SearchScreen({ tagId }: { tagId?: string }): ReactElement {
  const dispatch = useAppDispatch();
  const [query, setQuery] = useState("");
  const [filters, setFilters] = useState<Filters>({ tagId });
  const [lastTouched, setLastTouched] = useState<"field" | "filters">("filters");
  const recent = useAppSelector((state) => state.device.recentSearches);
  const tag = useAppSelector(selectTagsById).get(filters.tagId ?? "");
  const board = useAppSelector(selectBoards).find(({ id }) => id === filters.boardId);
  const { alarm = false } = filters;

  const search = { terms: termsOf(query), boardId: board?.id, tagIds: tag?.ids };
  const results = useResults(search);
  const idle = isBlank(search) && !alarm;
  const showsRecent = recent.length > 0 && search.terms.length === 0 && (idle || lastTouched === "field");

  /** A search is remembered once it was used, not at each letter on the way to it. */
  function settleOn(chosen: string): void {
    setQuery(chosen);
    if (termsOf(chosen).length > 0) dispatch(searchRemembered(tidyName(chosen)));
    Keyboard.dismiss();
  }
  const settle = useStableCallback(() => settleOn(query));

  function filter(change: Filters): void {
    setFilters({ ...filters, ...change });
    setLastTouched("filters");
    Keyboard.dismiss();
  }

  function body(): ReactNode {
    if (showsRecent) {
      return (
        <Page>
          <RecentSearches queries={recent} onPick={settleOn} />
        </Page>
      );
    }
    if (idle) {
      return (
        <Page>
          <EmptyState icon={MagnifyingGlassIcon} title={t("search.start.title")} message={t("search.start.message")} />
        </Page>
      );
    }
    if (results?.noteIds.length === 0) {
      return (
        <Page>
          <NoMatches search={results.search} onRespell={settleOn} />
        </Page>
      );
    }
    return results && <ResultList results={results} onOpen={settle} />;
  }

  const field = (
    <SearchField
      autoFocus={!tagId}
      label={t("search.field")}
      value={query}
      onChangeText={setQuery}
      onFocus={() => setLastTouched("field")}
      onSubmitEditing={settle}
      style={styles.field}
    />
  );
  return (
    <Screen title={field} scroll={false}>
      <FilterChips tag={tag} board={board} alarm={alarm} onChange={filter} />
      {body()}
    </Screen>
  );
}

const styles = StyleSheet.create({
  field: { flex: 1, marginRight: SPACE.sm },
  page: { flexGrow: 1, padding: SPACE.lg, paddingTop: SPACE.sm, gap: SPACE.lg, justifyContent: "space-between" },
});
