import { useEffect } from "react";

import { isPicture } from "@/domain/attachments/kinds";
import { changesOf } from "@/domain/records";
import { useServices } from "@/hooks/store";
import { useStableCallback } from "@/hooks/useStableCallback";
import type { Commit } from "@/libs/database";

/** Calls `listener` when the user adds an attachment to `noteId`. Commits from sync or undo are ignored. */
export function useAttachmentInserted(noteId: string | undefined, listener: (kind: "picture" | "file") => void): void {
  const { library } = useServices();
  const handleCommit = useStableCallback(({ origin, changes }: Commit) => {
    const added = changesOf("attachments", changes).findLast(({ before, after }) => !before && after?.noteId === noteId)?.after;
    if (origin === "user" && added) listener(isPicture(added) ? "picture" : "file");
  });
  useEffect(() => library.subscribe(handleCommit), [library, handleCommit]);
}
