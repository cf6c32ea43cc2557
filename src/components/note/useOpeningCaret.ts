import { useLayoutEffect, useState } from "react";
import { Platform } from "react-native";

import type { PageLink } from "@/editor/PageLink";

import { usePageMessages } from "./usePageMessages";

export const EDITOR_ELEMENT_ID = "note-editor";

/**
 * In a browser, puts the caret in the text of a note that has just opened. On a phone that would bring the keyboard,
 * which covers half of a note that was opened to be read.
 */
export function useOpeningCaret(page: PageLink, wanted: boolean): void {
  const [ready, setReady] = useState(page.ready);
  usePageMessages(page, ({ type }) => type === "ready" && setReady(true));

  useLayoutEffect(() => {
    if (Platform.OS !== "web" || !wanted || !ready) return;
    // While the page was loading, the user may have gone to the title or a button, or opened a sheet.
    const focusedControl = document.activeElement?.closest(`textarea, #${EDITOR_ELEMENT_ID} button, [aria-modal]`);
    if (!focusedControl) page.focus({ quietly: true });
  }, [page, wanted, ready]);
}
