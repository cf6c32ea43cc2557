import {
  AudioModule,
  getRecordingPermissionsAsync,
  RecordingPresets,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
  type RecordingOptions,
} from "expo-audio";
import { File } from "expo-file-system";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";

import { Refusal } from "@/domain/refusal";
import { CLIP_FORMAT } from "@/domain/voice/clips";
import { levelOfDecibels } from "@/domain/voice/levels";

import type { LocalFile } from "../files/file";
import { fileFromUri } from "../files/phoneFile";
import { ensurePermission } from "../permissions";
import { waitForSessionDeactivation } from "./audioSession";
import type { Recording } from "./types";

const OPTIONS: RecordingOptions = {
  ...RecordingPresets.HIGH_QUALITY,
  numberOfChannels: 1,
  bitRate: CLIP_FORMAT.bitRate,
  isMeteringEnabled: true,
  directory: "document",
};

export const tracedRecording = async (trace: string): Promise<LocalFile> => fileFromUri(trace, { mime: CLIP_FORMAT.mime });

export async function eraseTrace(trace: string): Promise<void> {
  const file = new File(trace);
  if (file.exists) file.delete();
}

export async function startRecording(): Promise<Recording> {
  if (!(await ensurePermission(getRecordingPermissionsAsync, requestRecordingPermissionsAsync)))
    throw new Refusal("media.voice.denied");
  await waitForSessionDeactivation();
  await setAudioModeAsync({ allowsRecording: true, playsInSilentMode: true, interruptionMode: "doNotMix" });
  const recorder = new AudioModule.AudioRecorder(OPTIONS);
  await recorder.prepareToRecordAsync(OPTIONS);
  recorder.record();
  const trace = recorder.uri ?? "";
  let paused = false;
  // A screen that locks itself sends the app to the background, which ends the recording.
  activateKeepAwakeAsync(trace).catch(console.warn);

  return {
    trace,
    status() {
      const { isRecording, durationMillis, metering = -Infinity } = recorder.getStatus();
      // iOS pauses for a call, and afterwards resumes even a recording that the user had paused.
      return { interrupted: isRecording === paused, seconds: durationMillis / 1000, level: levelOfDecibels(metering) };
    },
    setPaused(wanted) {
      paused = wanted;
      if (paused) recorder.pause();
      else recorder.record();
    },
    async stop() {
      deactivateKeepAwake(trace).catch(console.warn);
      await recorder.stop().finally(() => recorder.release());
      // During a call the system refuses this, which must not cost the recording.
      await setAudioModeAsync({ allowsRecording: false }).catch(() => undefined);
      return tracedRecording(trace);
    },
  };
}
