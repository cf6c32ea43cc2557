import { useLayoutEffect, useState } from "react";
import { Platform } from "react-native";

import type { PageLink } from "@/editor/PageLink";

import { usePageMessages } from "./usePageMessages";

/**
 * In a browser, puts the caret in the text of a note that has just opened. On a phone that would bring the keyboard,
 * which covers half of a note that was opened to be read.
 */
export function useOpeningCaret(page: PageLink, wanted: boolean): void {
  const [ready, setReady] = useState(page.ready);
  usePageMessages(page, ({ type }) => type === "ready" && setReady(true));

  useLayoutEffect(() => {
    if (Platform.OS !== "web" || !wanted || !ready) return;
    // While the page was loading, the user may have gone to the title or opened a sheet.
    if (!document.activeElement?.closest("textarea, [aria-modal]")) page.focus({ quietly: true });
  }, [page, wanted, ready]);
}
