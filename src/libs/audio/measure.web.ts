import { ALL_FORMATS, BlobSource, Input } from "mediabunny";

import type { Sound } from "@/domain/voice/clips";
import { resampleLevels, STORED_LEVELS } from "@/domain/voice/levels";

import { blobOf } from "../files/blobFile";
import type { LocalFile } from "../files/file";
import { decodeClip } from "./decode";

/** A longer clip is not decoded just for its waveform. */
const LONGEST_DRAWN_SECONDS = 600;

/** Rejects a file that is no sound recording. */
export async function measureSound(file: LocalFile): Promise<Sound> {
  const input = new Input({ formats: ALL_FORMATS, source: new BlobSource(await blobOf(file)) });
  try {
    const durationSec = await input.computeDuration();
    if (!(durationSec > 0) || (await input.getPrimaryVideoTrack())) throw new Error("Not a sound recording");
    if (durationSec > LONGEST_DRAWN_SECONDS) return { durationSec, levels: [] };
    const levels = Array.from(await decodeClip(file), (second) => second.levels).flat();
    return { durationSec, levels: resampleLevels(levels, STORED_LEVELS) };
  } finally {
    input.dispose();
  }
}
