import { LIMITS } from "../limits";
import type { Attachment } from "../records";
import { Refusal } from "../refusal";

/** Recorded and merged clips are mono AAC, which every phone and browser plays. */
export const CLIP_FORMAT = { mime: "audio/mp4", sampleRate: 32_000, bitRate: 64_000 };

export interface Sound {
  durationSec: number;
  levels: number[];
}

/** "0:42", or "1:02:05". */
export function formatDuration(seconds: number): string {
  const whole = Math.max(0, Math.floor(seconds));
  const twoDigits = (value: number): string => String(value % 60).padStart(2, "0");
  const minutes = Math.floor(whole / 60);
  return `${minutes < 60 ? minutes : `${Math.floor(minutes / 60)}:${twoDigits(minutes)}`}:${twoDigits(whole)}`;
}

/** A whole clip's length. The shortest still reads as a second. */
export const formatLength = (seconds: number | null): string => (seconds ? formatDuration(Math.max(1, seconds + 0.5)) : "");

export const totalSeconds = (clips: readonly Pick<Attachment, "durationSec">[]): number =>
  clips.reduce((sum, { durationSec }) => sum + (durationSec ?? 0), 0);

export function checkMergeable(clips: readonly Pick<Attachment, "name" | "durationSec">[]): void {
  const { min, max } = LIMITS.mergedClips;
  if (clips.length < min || clips.length > max) throw new Refusal("media.merge.count", { min, max });
  const long = clips.find((clip) => totalSeconds([clip]) > LIMITS.decodedClipMinutes * 60);
  if (long) throw new Refusal("media.merge.clipTooLong", { name: long.name, max: LIMITS.decodedClipMinutes });
  if (totalSeconds(clips) > LIMITS.clipHours * 3600) throw new Refusal("media.merge.tooLong", { max: LIMITS.clipHours });
}
