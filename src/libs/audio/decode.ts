import { CLIP_FORMAT } from "@/domain/voice/clips";
import { levelOfSamples } from "@/domain/voice/levels";

import { readWhole, type LocalFile } from "../files/file";

const { sampleRate } = CLIP_FORMAT;
const LEVEL_FRAMES = sampleRate / 20;

/** Decodes a clip in a browser or a WebView, and hands it on in mono, a second at a time, with the levels of that second. */
export async function decodeClip(clip: LocalFile): Promise<Iterable<{ samples: Float32Array; levels: number[] }>> {
  const decoded = await new OfflineAudioContext(1, 1, sampleRate).decodeAudioData((await readWhole(clip)).buffer);
  const channels = Array.from({ length: decoded.numberOfChannels }, (_, channel) => decoded.getChannelData(channel));

  return (function* () {
    for (let start = 0; start < decoded.length; start += sampleRate) {
      const samples = new Float32Array(Math.min(sampleRate, decoded.length - start));
      for (const channel of channels) {
        for (let at = 0; at < samples.length; at++) samples[at] = samples[at]! + channel[start + at]! / channels.length;
      }
      const levels = [];
      for (let at = 0; at < samples.length; at += LEVEL_FRAMES)
        levels.push(levelOfSamples(samples.subarray(at, at + LEVEL_FRAMES)));
      yield { samples, levels };
    }
  })();
}
