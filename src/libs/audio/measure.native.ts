import { withTimeout } from "es-toolkit/promise";
import { createAudioPlayer } from "expo-audio";

import type { Sound } from "@/domain/voice/clips";

import type { LocalFile } from "../files/file";
import { addressOf } from "../files/platform";

const TIMEOUT_MS = 10_000;

/** Rejects a file that the phone cannot play as sound. Its player tells the length, and nothing of the loudness. */
export async function measureSound(file: LocalFile): Promise<Sound> {
  if (!file.mime.startsWith("audio/")) throw new Error("Not a sound recording");
  const { uri, release } = await addressOf(file);
  const player = createAudioPlayer({ uri });
  const loaded = new Promise<Sound>((resolve, reject) => {
    player.addListener("playbackStatusUpdate", ({ error, duration }) => {
      if (error) reject(new Error(error));
      else if (duration > 0) resolve({ durationSec: duration, levels: [] });
    });
  });
  return withTimeout(() => loaded, TIMEOUT_MS)
    .finally(() => player.release())
    .finally(release);
}
