// Needs Web Audio and WebAssembly, so a phone runs it in a WebView: see joinPage.ts.
import { registerAacEncoder } from "@mediabunny/aac-encoder";
import { clamp } from "es-toolkit/math";
import { withTimeout } from "es-toolkit/promise";
import { AudioSample, AudioSampleSource, BufferTarget, Mp4OutputFormat, Output } from "mediabunny";

import { CLIP_FORMAT } from "@/domain/voice/clips";
import { resampleLevels, STORED_LEVELS } from "@/domain/voice/levels";

import { fileFromBytes } from "../files/file";
import { decodeClip } from "./decode";
import { UndecodableClip, type JoinClips } from "./types";

const { mime, sampleRate, bitRate } = CLIP_FORMAT;

const LONGEST_STEP_MS = 60_000;

registerAacEncoder();

/** Decoded silence holds values like 1e-12, and the encoder loops for ever when a loud sound follows those. */
const sixteenBit = (samples: Float32Array): Int16Array =>
  new Int16Array(samples.map((sample) => clamp(sample, -1, 1) * 0x7fff));

/** Decodes each clip and encodes them as one. Copying their packets instead gives a broken file when their formats differ. */
export const joinClips: JoinClips = async (clips, { signal, onProgress } = {}) => {
  const target = new BufferTarget();
  const output = new Output({ format: new Mp4OutputFormat({ fastStart: "in-memory" }), target });
  const source = new AudioSampleSource({ codec: "aac", bitrate: bitRate });
  output.addAudioTrack(source);
  await output.start();

  const allLevels: number[] = [];
  let frames = 0;
  try {
    for (const [index, clip] of clips.entries()) {
      for (const { samples, levels } of await decodeClip(clip).catch(() => Promise.reject(new UndecodableClip(index)))) {
        signal?.throwIfAborted();
        const sample = new AudioSample({
          data: sixteenBit(samples),
          format: "s16",
          numberOfChannels: 1,
          sampleRate,
          timestamp: frames / sampleRate,
        });
        await withTimeout(() => source.add(sample), LONGEST_STEP_MS).finally(() => sample.close());
        allLevels.push(...levels);
        frames += samples.length;
        onProgress?.(frames / sampleRate);
      }
    }
    await withTimeout(() => output.finalize(), LONGEST_STEP_MS);
  } catch (error) {
    output.cancel().catch(console.warn);
    throw error;
  }
  return {
    file: fileFromBytes(new Uint8Array(target.buffer ?? []), "", mime),
    sound: { durationSec: frames / sampleRate, levels: resampleLevels(allLevels, STORED_LEVELS) },
  };
};
