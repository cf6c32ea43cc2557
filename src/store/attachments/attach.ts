import type { StoredFile } from "@/domain/attachments/kinds";
import { Refusal } from "@/domain/refusal";
import type { Transaction } from "@/libs/database";
import { renewPartsStamp } from "@/libs/database/recover";
import type { LocalFile } from "@/libs/files/file";
import { explain, t } from "@/libs/i18n";

import { commit } from "../commit";
import { selectTimelineForNote } from "../editor/stage";
import { noticeShown } from "../feedback/slice";
import type { AppThunk } from "../root";
import { attachingDone, attachingShown } from "./slice";

const REFUSALS_TOLD = 2;

const arriving = new Map<string, Promise<unknown>>();

export function expectAttachment<Result>(noteId: string, arrival: Promise<Result>): Promise<Result> {
  arriving.set(noteId, Promise.allSettled([arriving.get(noteId), arrival]));
  return arrival;
}

/** Waits for what is on its way into a note, so that the note is not taken for an empty one. */
export const attachmentsSettled =
  (noteId: string): AppThunk =>
  async () =>
    void (await arriving.get(noteId));

/** Puts stored files at the end of a note, in their order. */
export async function addAttachments(tx: Transaction, noteId: string, files: readonly StoredFile[]): Promise<void> {
  if (files.length === 0) return;
  if (!(await tx.get("notes", noteId))) throw new Refusal("common.noteGone");
  const first = Math.max(tx.now, ...(await tx.children("attachments", [noteId])).map(({ createdAt }) => createdAt + 1));
  await tx.save(
    "attachments",
    files.map((file, index) => ({ ...file, id: tx.newId(), noteId, createdAt: first + index }))
  );
  await renewPartsStamp(tx, [noteId]);
}

/** Copies files into the app. One that is refused does not hold up the others; `refusal` says why, in words. */
export const storeFiles =
  (
    files: readonly LocalFile[],
    onEach?: (name: string) => void
  ): AppThunk<Promise<{ stored: StoredFile[]; refusal: string }>> =>
  async (_dispatch, _getState, { media }) => {
    const stored = [];
    const reasons = new Set<string>();
    for (const file of files) {
      onEach?.(file.name);
      try {
        stored.push(await (await import("@/libs/media/storeFile")).storeFile(media, file));
      } catch (error) {
        reasons.add(explain(error));
      }
    }
    const told = [...reasons].slice(0, REFUSALS_TOLD);
    if (reasons.size > told.length) told.push(t("media.moreRefused", { count: reasons.size - told.length }));
    return { stored, refusal: told.join(" ") };
  };

export const attachFiles =
  (noteId: string, files: readonly LocalFile[] | Promise<readonly LocalFile[]>): AppThunk =>
  (dispatch, getState, { newId }) => {
    const id = newId();
    async function attach(): Promise<void> {
      const { stored, refusal } = await dispatch(
        storeFiles(await files, (name) => dispatch(attachingShown({ id, noteId, name })))
      );
      const timeline = selectTimelineForNote(getState(), noteId);
      await dispatch(commit((tx) => addAttachments(tx, noteId, stored), { timeline }));
      if (refusal) dispatch(noticeShown({ text: refusal }));
    }
    return expectAttachment(noteId, attach()).finally(() => dispatch(attachingDone(id)));
  };
