// A clip here is the text "sound 42", with its length in seconds.
import { writeFileSync } from "node:fs";
import { setTimeout } from "node:timers/promises";
import { vi } from "vitest";

import { File, phoneFile } from "./expo-file-system";
import { showPermissionPrompt } from "./react-native";

export const RecordingPresets = { HIGH_QUALITY: { extension: ".m4a" } };
export const microphone = { granted: true };
export const getRecordingPermissionsAsync = async () => ({ ...microphone });
export const requestRecordingPermissionsAsync = () => showPermissionPrompt().then(getRecordingPermissionsAsync);
export const setAudioModeAsync = vi.fn(async () => {});

/** The latest recorder and player. */
export const audio = {};

class AudioRecorder {
  status = { isRecording: false, durationMillis: 0, metering: -10 };
  async prepareToRecordAsync({ extension }) {
    // As with a real MPEG-4 file, nothing of it plays until it is stopped.
    this.uri = phoneFile(`recording${extension}`, "unfinished");
    audio.recorder = this;
  }
  record = () => void (this.status.isRecording = true);
  pause = () => void (this.status.isRecording = false);
  getStatus = () => ({ ...this.status });
  release = vi.fn();
  async stop() {
    writeFileSync(new File(this.uri).path, `sound ${this.status.durationMillis / 1000}`);
    this.status = { isRecording: false, durationMillis: 0 };
  }
}

export const AudioModule = { AudioRecorder };

/** On iOS the audio session is deactivated 100 ms after a player pauses, which stops a running recorder. */
async function deactivateSession() {
  await setTimeout(100);
  audio.recorder?.pause();
}

export function createAudioPlayer({ uri }) {
  const listeners = new Set();
  const emit = (status) => listeners.forEach((listener) => listener(status));
  void new File(uri).bytes().then((bytes) => {
    // An iPhone's player goes by the file's ending.
    const duration = /\.\w+$/.test(uri) && Number(/^sound ([\d.]+)/.exec(Buffer.from(bytes).toString())?.[1]);
    emit(duration ? { isLoaded: true, duration, playing: false, currentTime: 0 } : { error: "Cannot open" });
  });
  const addListener = (_event, listener) => listeners.add(listener) && { remove: () => listeners.delete(listener) };
  return (audio.player = {
    uri,
    emit,
    addListener,
    play: vi.fn(),
    pause: vi.fn(() => void (audio.sessionDeactivation = deactivateSession())),
    seekTo: vi.fn(async () => {}),
    release: vi.fn(),
  });
}
