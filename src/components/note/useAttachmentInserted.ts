import { useEffect } from "react";

import { isPicture } from "@/domain/attachments/kinds";
import { changesOf } from "@/domain/records";
import { useServices } from "@/hooks/store";
import { useStableCallback } from "@/hooks/useStableCallback";
import type { Commit } from "@/libs/database";

/** After each user edit or undo, calls `listener` with the kind of attachment that the user added to `noteId`, if any. */
export function useAttachmentInserted(
  noteId: string | undefined,
  listener: (kind: "picture" | "file" | undefined) => void
): void {
  const { library } = useServices();
  const handleCommit = useStableCallback(({ origin, changes }: Commit) => {
    const added = changesOf("attachments", changes).findLast(({ before, after }) => !before && after?.noteId === noteId)?.after;
    if (origin === "user" && added) listener(isPicture(added) ? "picture" : "file");
    else if (origin === "user" || origin === "undo") listener(undefined);
  });
  useEffect(() => library.subscribe(handleCommit), [library, handleCommit]);
}
