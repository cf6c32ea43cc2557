import type { Attachment } from "@/domain/records";
import { Refusal } from "@/domain/refusal";
import { checkMergeable } from "@/domain/voice/clips";
import { UndecodableClip, type JoinClips, type JoinOptions } from "@/libs/audio/types";

import { attachmentFile } from "../attachments/actions";
import { commit } from "../commit";
import type { AppThunk } from "../root";
import { addClip, storeClip } from "./keep";

/** Adds one clip that plays `clips` in their order. The originals stay. */
export const mergeClips =
  (noteId: string, clips: readonly Attachment[], join: JoinClips, options: JoinOptions = {}): AppThunk =>
  async (dispatch) => {
    checkMergeable(clips);
    const files = await Promise.all(clips.map((clip) => dispatch(attachmentFile(clip))));
    const joined = await join(files, options).catch((cause: unknown) => {
      if (options.signal?.aborted) return undefined;
      const name = cause instanceof UndecodableClip ? clips[cause.index]?.name : undefined;
      throw name === undefined
        ? new Refusal("media.merge.failed", {}, { cause })
        : new Refusal("media.merge.undecodable", { name });
    });
    if (!joined || options.signal?.aborted) return;
    const merged = await dispatch(storeClip(joined.file, joined.sound));
    await dispatch(commit((tx) => addClip(tx, noteId, merged, "merge")));
  };
