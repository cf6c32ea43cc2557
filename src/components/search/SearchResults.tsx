import type { ReactElement } from "react";

import { isBlank, type Search } from "@/libs/database/search";

import { UpcomingAlarms } from "../alarms/UpcomingAlarms";
import { LoadingIndicator } from "../ui/LoadingIndicator";
import { NoMatches } from "./NoMatches";
import { ResultList } from "./ResultList";
import { SearchPage } from "./SearchPage";
import { useResults } from "./useResults";

interface Props {
  search: Search;
  /** Lists the found notes' alarms in place of the notes. */
  alarm: boolean;
  onOpen: () => void;
  onRespell: (query: string) => void;
}

export function SearchResults({ search, alarm, onOpen, onRespell }: Props): ReactElement {
  const results = useResults(search);
  if (alarm && isBlank(search)) return <UpcomingAlarms />;
  if (!results) return <LoadingIndicator />;
  if (alarm) return <UpcomingAlarms noteIds={results.noteIds} />;
  if (results.noteIds.length > 0) return <ResultList results={results} onOpen={onOpen} />;
  return (
    <SearchPage>
      <NoMatches search={results.search} onRespell={onRespell} />
    </SearchPage>
  );
}
