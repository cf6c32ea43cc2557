import { LIMITS } from "@/domain/limits";
import { Refusal } from "@/domain/refusal";
import { resampleLevels, STORED_LEVELS } from "@/domain/voice/levels";
import { startRecording } from "@/libs/audio/recorder";
import type { LocalFile } from "@/libs/files/file";
import { onLeaveFront } from "@/libs/foreground";
import { explain, t } from "@/libs/i18n";

import { expectAttachment } from "../attachments/attach";
import { attachingDone, attachingShown } from "../attachments/slice";
import { reportFailure } from "../feedback/report";
import { noticeShown } from "../feedback/slice";
import type { AppThunk } from "../root";
import { rememberRecording, settleRecording, storeClip } from "./keep";

const TICK_MS = 100;

export interface MemoState {
  /** `unsaved` follows a save that failed, which can be tried again. */
  stage: "recording" | "paused" | "saving" | "unsaved" | "ended";
  seconds: number;
  latestLevels: number[];
  error?: string;
}

export interface VoiceMemo {
  setPaused(paused: boolean): void;
  /** Stops and saves. It never rejects, and does nothing once the memo has ended. */
  save(): Promise<void>;
  discard(): Promise<void>;
}

/** Starts recording into a note. A call, leaving the app or the longest length stops it and saves what there is. */
export const startVoiceMemo =
  (noteId: string, onChange: (state: MemoState) => void): AppThunk<Promise<VoiceMemo>> =>
  async (dispatch, _getState, { library }) => {
    const recording = await startRecording().catch((cause: unknown) => {
      throw cause instanceof Refusal ? cause : new Refusal("media.voice.noMicrophone", {}, { cause });
    });
    const { trace } = recording;
    library
      .write("upkeep", (tx) => rememberRecording(tx, trace, noteId))
      .catch((error: unknown) => dispatch(reportFailure(error)));

    const levels: number[] = [];
    let state: MemoState = { stage: "recording", seconds: 0, latestLevels: [] };
    let stopping: Promise<LocalFile> | undefined;
    let settle: () => void;
    void expectAttachment(noteId, new Promise<void>((resolve) => (settle = resolve)));
    const update = (patch: Partial<MemoState>): void => onChange((state = { ...state, ...patch }));

    const stopListening = onLeaveFront(() => void save(t("media.voice.kept")));
    const timer = setInterval(() => {
      const { interrupted, seconds, level } = recording.status();
      if (state.stage === "recording") levels.push(level);
      update({ seconds: Math.max(seconds, state.seconds), latestLevels: levels.slice(-STORED_LEVELS) });
      if (interrupted || seconds >= LIMITS.clipHours * 3600) void save(t("media.voice.kept"));
    }, TICK_MS);

    function stop(): Promise<LocalFile> {
      clearInterval(timer);
      stopListening();
      return (stopping ??= recording.stop());
    }

    async function save(notice?: string): Promise<void> {
      if (state.stage === "saving" || state.stage === "ended") return;
      update({ stage: "saving", error: undefined });
      dispatch(attachingShown({ id: trace, noteId, name: t("media.voice.title") }));
      try {
        const file = await stop();
        const sound = { durationSec: state.seconds, levels: resampleLevels(levels, STORED_LEVELS) };
        const clip = file.size > 0 && state.seconds > 0 ? await dispatch(storeClip(file, sound)) : undefined;
        await dispatch(settleRecording(trace, noteId, clip));
        const text = clip ? notice : t("media.voice.nothing");
        if (text) dispatch(noticeShown({ text }));
        update({ stage: "ended" });
      } catch (error) {
        dispatch(reportFailure(error));
        update({ stage: "unsaved", error: explain(error) });
      }
      dispatch(attachingDone(trace));
      settle();
    }

    update({});
    return {
      save: () => save(),
      setPaused(paused) {
        if (stopping || paused === (state.stage === "paused")) return;
        recording.setPaused(paused);
        update({ stage: paused ? "paused" : "recording" });
      },
      async discard() {
        update({ stage: "ended" });
        settle();
        await stop().catch(() => undefined);
        await dispatch(settleRecording(trace, noteId));
      },
    };
  };
