import { useState, type ReactElement } from "react";
import { Keyboard, StyleSheet } from "react-native";
import { MagnifyingGlassIcon } from "react-native-heroicons/outline";

import { SIZE, SPACE } from "@/constants/theme";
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
import { RecentSearches } from "./RecentSearches";
import { SearchField } from "./SearchField";
import { SearchPage } from "./SearchPage";
import { SearchResults } from "./SearchResults";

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
  const idle = isBlank(search) && !alarm;
  const showsRecent = recent.length > 0 && search.terms.length === 0 && (idle || lastTouched === "field");

  /** A search is remembered once it was used, not at each letter on the way to it. */
  function settleOn(chosen: string): void {
    setQuery(chosen);
    if (termsOf(chosen).length > 0) dispatch(searchRemembered(tidyName(chosen)));
    Keyboard.dismiss();
  }
  const settle = useStableCallback(() => settleOn(query));

  const filter = useStableCallback((change: Filters) => {
    setFilters({ ...filters, ...change });
    setLastTouched("filters");
    Keyboard.dismiss();
  });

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
    <Screen title={field} scroll={false} maxWidth={SIZE.wideColumn}>
      <FilterChips tag={tag} board={board} alarm={alarm} onChange={filter} />
      {showsRecent || idle ? (
        <SearchPage>
          {showsRecent ? (
            <RecentSearches queries={recent} onPick={settleOn} />
          ) : (
            <EmptyState icon={MagnifyingGlassIcon} title={t("search.start.title")} message={t("search.start.message")} />
          )}
        </SearchPage>
      ) : (
        <SearchResults search={search} alarm={alarm} onOpen={settle} onRespell={settleOn} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  field: { flex: 1, marginRight: SPACE.sm },
});
