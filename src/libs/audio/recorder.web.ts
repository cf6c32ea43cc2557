// expo-audio holds a browser's recording in memory until it stops, so closing the tab would lose all of it.
import { LIMITS } from "@/domain/limits";
import { Refusal } from "@/domain/refusal";
import { CLIP_FORMAT } from "@/domain/voice/clips";
import { levelOfSamples } from "@/domain/voice/levels";

import { blobOf, fileFromBlob } from "../files/blobFile";
import { eachChunk, type LocalFile } from "../files/file";
import { openFolder } from "../files/folder";
import type { Recording } from "./types";

const PIECE_MS = 1000;
const LARGEST_CONVERTED_BYTES = (LIMITS.decodedClipMinutes * 60 * CLIP_FORMAT.bitRate) / 8;

const folder = openFolder("document", "recordings");
const piecesOf = async (trace: string): Promise<string[]> =>
  (await folder.list()).filter((name) => name.startsWith(trace)).sort();

/** Most browsers record WebM, which an iPhone does not play. What cannot be converted is kept as it was recorded. */
async function playableAnywhere(pieces: Blob[]): Promise<LocalFile> {
  const blob = new Blob(pieces);
  const recorded = { ...fileFromBlob(blob, ""), mime: (await blob.slice(4, 8).text()) === "ftyp" ? "audio/mp4" : "audio/webm" };
  if (blob.size > LARGEST_CONVERTED_BYTES) return recorded;
  return import("./join").then(async ({ joinClips }) => (await joinClips([recorded])).file).catch(() => recorded);
}

export async function tracedRecording(trace: string): Promise<LocalFile> {
  const pieces = [];
  for (const name of await piecesOf(trace)) {
    const piece = await folder.open(name);
    if (!piece) break;
    pieces.push(await blobOf(piece));
  }
  return playableAnywhere(pieces);
}

export async function eraseTrace(trace: string): Promise<void> {
  for (const name of await piecesOf(trace)) await folder.remove(name);
}

export async function startRecording(): Promise<Recording> {
  const stream = await navigator.mediaDevices.getUserMedia({ audio: true }).catch((error: DOMException) => {
    throw error.name === "NotAllowedError" ? new Refusal("media.voice.deniedInBrowser") : error;
  });
  const context = new AudioContext();
  const analyser = context.createAnalyser();
  context.createMediaStreamSource(stream).connect(analyser);
  const samples = new Float32Array(analyser.fftSize);

  const trace = crypto.randomUUID();
  const recorder = new MediaRecorder(stream, { audioBitsPerSecond: CLIP_FORMAT.bitRate });
  const stopped = new Promise((resolve) => (recorder.onstop = resolve));
  const pieces: Blob[] = [];
  let writing: Promise<unknown> = Promise.resolve();
  recorder.ondataavailable = ({ data }) => {
    const name = `${trace}-${String(pieces.push(data)).padStart(6, "0")}`;
    // On a full disk the pieces are still in memory, and saving says what is wrong.
    writing = writing
      .then(() => folder.write(name, (write) => eachChunk(fileFromBlob(data, name), write)))
      .catch(() => undefined);
  };
  recorder.start(PIECE_MS);

  let recordedMs = 0;
  let countedAt = performance.now();
  function count(): void {
    const now = performance.now();
    if (recorder.state === "recording") recordedMs += now - countedAt;
    countedAt = now;
  }

  return {
    trace,
    status() {
      count();
      analyser.getFloatTimeDomainData(samples);
      const interrupted = recorder.state === "inactive" || (pieces.length > 0 && stream.getTracks().some(({ muted }) => muted));
      return { interrupted, seconds: recordedMs / 1000, level: levelOfSamples(samples) };
    },
    setPaused(paused) {
      count();
      if (paused) recorder.pause();
      else recorder.resume();
    },
    async stop() {
      recorder.stop();
      await stopped;
      for (const track of stream.getTracks()) track.stop();
      void context.close();
      await writing;
      return playableAnywhere(pieces);
    },
  };
}
