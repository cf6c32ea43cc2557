import { TimeoutError } from "es-toolkit/error";
import { omit } from "es-toolkit/object";

import type { StoredFile } from "@/domain/attachments/kinds";
import { Refusal } from "@/domain/refusal";
import type { Sound } from "@/domain/voice/clips";
import { StorageFault, type Reader, type Transaction } from "@/libs/database";
import type { LocalFile } from "@/libs/files/file";
import { t } from "@/libs/i18n";

import { addAttachments, expectAttachment } from "../attachments/attach";
import { commit } from "../commit";
import { selectTimelineForNote } from "../editor/stage";
import { noticeShown } from "../feedback/slice";
import { getOrCreateLiveNote } from "../notes/actions";
import type { AppThunk } from "../root";

/** The note of each recording that was begun and is not saved, by the recording's trace. */
const UNSAVED = "unsavedRecordings";

const readUnsaved = async (reader: Reader): Promise<Record<string, string>> => (await reader.deviceValue(UNSAVED)) ?? {};

export const rememberRecording = async (tx: Transaction, trace: string, noteId: string): Promise<void> =>
  tx.setDeviceValue(UNSAVED, { ...(await readUnsaved(tx)), [trace]: noteId });

/** Adds a clip under the first numbered name that the note does not have. */
export async function addClip(tx: Transaction, noteId: string, clip: StoredFile, kind: "voice" | "merge"): Promise<void> {
  const taken = new Set((await tx.children("attachments", [noteId])).map(({ name }) => name));
  const nameOf = (number: number): string => t(`media.${kind}.name`, { number });
  let number = 1;
  while (taken.has(nameOf(number))) number++;
  await addAttachments(tx, noteId, [{ ...clip, name: nameOf(number) }]);
}

/** Closes a recording's account in one transaction, so that it is never saved twice. Without a clip it is dropped. */
export const settleRecording =
  (trace: string, noteId: string, clip?: StoredFile): AppThunk =>
  async (dispatch, getState) => {
    const note = clip && (await dispatch(getOrCreateLiveNote(noteId)));
    await dispatch(
      commit(
        async (tx) => {
          if (note) await addClip(tx, note.id, clip, "voice");
          await tx.setDeviceValue(UNSAVED, omit(await readUnsaved(tx), [trace]));
        },
        { timeline: selectTimelineForNote(getState(), noteId) }
      )
    );
    await (await import("@/libs/audio/recorder")).eraseTrace(trace).catch(console.warn);
  };

export const storeClip =
  (file: LocalFile, sound?: Sound): AppThunk<Promise<StoredFile>> =>
  async (_dispatch, _getState, { media }) =>
    (await import("@/libs/media/storeFile")).storeFile(media, { ...file, name: file.name || t("media.voice.title") }, sound);

/** Saves what was being recorded when the app was last closed. */
export const recoverRecordings =
  (): AppThunk =>
  async (dispatch, _getState, { library }) => {
    async function recover(trace: string, noteId: string): Promise<void> {
      const file = await (await import("@/libs/audio/recorder")).tracedRecording(trace);
      let clip: StoredFile | undefined;
      try {
        clip = await dispatch(storeClip(file));
      } catch (error) {
        // Only an unplayable file is deleted. After any other failure, the next launch retries.
        if (!(error instanceof Refusal) || error instanceof StorageFault) throw error;
        if (error.cause instanceof TimeoutError) return;
      }
      await dispatch(settleRecording(trace, noteId, clip));
      dispatch(noticeShown({ text: t(clip ? "media.voice.kept" : "media.voice.lost") }));
    }
    for (const [trace, noteId] of Object.entries(await library.read(readUnsaved))) {
      await expectAttachment(noteId, recover(trace, noteId));
    }
  };
