import { changesOf, type Attachment } from "@/domain/records";

import { useLibraryQuery } from "./useLibraryQuery";

/** A note's attachments, oldest first. It does not know the lock, so it belongs inside a NoteGuard. */
export const useAttachments = (noteId: string): Attachment[] | undefined =>
  useLibraryQuery(
    `attachments of ${noteId}`,
    async (reader) =>
      (await reader.children("attachments", [noteId])).sort((a, b) => a.createdAt - b.createdAt || (a.id < b.id ? -1 : 1)),
    ({ changes }) => changesOf("attachments", changes).some(({ before, after }) => (after ?? before)?.noteId === noteId)
  );
