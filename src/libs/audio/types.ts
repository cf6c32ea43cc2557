import type { Sound } from "@/domain/voice/clips";

import type { LocalFile } from "../files/file";

export interface Recording {
  /** Finds what was recorded again, should the app be closed before it is saved. */
  readonly trace: string;
  /** `interrupted` means that a call or the system took the microphone. `level` is from 0 to 1. */
  status(): { interrupted: boolean; seconds: number; level: number };
  setPaused(paused: boolean): void;
  stop(): Promise<LocalFile>;
}

export interface Player {
  play(): void;
  pause(): void;
  seek(seconds: number): void;
  close(): void;
}

export interface PlayerEvents {
  onChange(status: { playing: boolean; seconds: number }): void;
  onEnd(): void;
  onError(): void;
}

export interface JoinOptions {
  signal?: AbortSignal;
  onProgress?: (secondsDone: number) => void;
}

export type JoinClips = (clips: readonly LocalFile[], options?: JoinOptions) => Promise<{ file: LocalFile; sound: Sound }>;

export class UndecodableClip extends Error {
  constructor(readonly index: number) {
    super(`Clip ${index} could not be decoded`);
  }
}
