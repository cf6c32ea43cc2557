import type { Sound } from "@/domain/voice/clips";
import { resampleLevels, STORED_LEVELS } from "@/domain/voice/levels";

import type { LocalFile } from "../files/file";
import { addressOf } from "../files/platform";
import { decodeClip } from "./decode";

/** A longer clip is not decoded just for its waveform. */
const LONGEST_DRAWN_SECONDS = 600;

async function lengthOf(file: LocalFile): Promise<number> {
  const { uri, release } = await addressOf(file);
  const media = Object.assign(document.createElement("video"), { preload: "metadata", src: uri });
  try {
    return await new Promise((resolve, reject) => {
      media.onerror = reject;
      media.onloadedmetadata = media.onseeked = ({ type }) => {
        // A browser's own recordings do not state their length. It shows once their end has been sought.
        if (media.duration === Infinity && type !== "seeked") media.currentTime = Number.MAX_SAFE_INTEGER;
        else if (media.videoWidth === 0 && media.duration > 0 && media.duration < Infinity) resolve(media.duration);
        else reject(new Error("Not a sound recording"));
      };
    });
  } finally {
    media.removeAttribute("src");
    media.load();
    release();
  }
}

/** Rejects a file that the browser cannot play as sound. */
export async function measureSound(file: LocalFile): Promise<Sound> {
  const durationSec = await lengthOf(file);
  if (durationSec > LONGEST_DRAWN_SECONDS) return { durationSec, levels: [] };
  const levels = Array.from(await decodeClip(file), (second) => second.levels).flat();
  return { durationSec, levels: resampleLevels(levels, STORED_LEVELS) };
}
