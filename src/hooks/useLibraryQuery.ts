import { createContext, use, useEffect, useState } from "react";

import { changesOf } from "@/domain/records";
import { coalesce } from "@/libs/async/coalesce";
import type { Commit, Reader } from "@/libs/database";
import { reportFailure } from "@/store/feedback/report";

import { useAppDispatch, useServices } from "./store";
import { useStableCallback } from "./useStableCallback";

/** False inside a screen that another covers. Its queries rest until it shows again. */
export const ScreenShown = createContext(true);

/** What a covered screen shows of a note must go as soon as the note is locked. */
const locksANote = ({ changes }: Commit): boolean =>
  changesOf("notes", changes).some(({ before, after }) => after?.locked && !before?.locked);

/**
 * Reads from the library, and again after each commit that `affects` picks. `key` names what is read: a new key
 * starts afresh. The result is undefined until the first read is done.
 */
export function useLibraryQuery<Result>(
  key: string,
  read: (reader: Reader) => Promise<Result>,
  affects: (commit: Commit) => boolean
): Result | undefined {
  const { library } = useServices();
  const dispatch = useAppDispatch();
  const shown = use(ScreenShown);
  const [loaded, setLoaded] = useState<{ key: string; result: Result }>();
  const readLatest = useStableCallback(read);
  const isAffected = useStableCallback(affects);
  const isLoaded = useStableCallback(() => loaded?.key === key);

  useEffect(() => {
    let wanted = true;
    const refresh = coalesce(() =>
      library
        .read(async (reader) => {
          const result = wanted && { key, result: await readLatest(reader) };
          if (wanted && result) setLoaded(result);
        })
        .catch((error: unknown) => dispatch(reportFailure(error)))
    );
    if (shown || !isLoaded()) void refresh();
    const unsubscribe = library.subscribe((commit) => (shown || locksANote(commit)) && isAffected(commit) && void refresh());
    return () => {
      wanted = false;
      unsubscribe();
    };
  }, [key, shown, library, dispatch, readLatest, isAffected, isLoaded]);

  return loaded?.key === key ? loaded.result : undefined;
}
