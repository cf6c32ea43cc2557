import { changesOf } from "@/domain/records";
import type { Commit } from "@/libs/database";

import { reportFailure } from "../feedback/report";
import type { Watcher } from "../root";

/** Dismisses a note's delivered notifications when it is locked, because they contain its text. */
export const watchLockedNotifications: Watcher = (dispatch, _getState, { library, notifier }) => {
  async function dismissLocked({ changes }: Commit): Promise<void> {
    const locked = changesOf("notes", changes).filter(({ before, after }) => after?.locked && before?.locked === false);
    if (locked.length === 0) return;
    for (const { id, noteId } of await notifier.delivered()) {
      if (locked.some((change) => change.id === noteId)) await notifier.dismiss(id);
    }
  }
  return library.subscribe((commit) => void dismissLocked(commit).catch((error: unknown) => dispatch(reportFailure(error))));
};
