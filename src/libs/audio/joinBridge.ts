import { fromBase64, toBase64 } from "@exodus/bytes/base64.js";
import { concatBytes } from "@noble/hashes/utils.js";

import { CLIP_FORMAT, type Sound } from "@/domain/voice/clips";

import { eachChunk, fileFromBytes } from "../files/file";
import { UndecodableClip, type JoinClips } from "./types";

/** Only text crosses to and from a WebView, so files go as pieces of base64. */
export type ToJoinPage = { type: "piece"; clip: number; base64: string } | { type: "join" };

export type FromJoinPage =
  | { type: "ready" }
  | { type: "progress"; seconds: number }
  | { type: "piece"; base64: string }
  | { type: "done"; sound: Sound }
  | { type: "failed"; clip?: number };

/** Loads a fresh copy of the page. */
export type OpenJoinPage = (onMessage: (message: FromJoinPage) => void) => { send(message: ToJoinPage): void; close(): void };

/** The app's side of joining clips in a WebView. */
export const joinInPage =
  (open: OpenJoinPage): JoinClips =>
  (clips, { signal, onProgress } = {}) =>
    new Promise((resolve, reject) => {
      const pieces: Uint8Array[] = [];

      const page = open((message) => {
        if (message.type === "ready") sendClips().catch(fail);
        if (message.type === "progress") onProgress?.(message.seconds);
        if (message.type === "piece") pieces.push(fromBase64(message.base64));
        if (message.type === "failed")
          fail(message.clip === undefined ? new Error("The page failed") : new UndecodableClip(message.clip));
        if (message.type === "done") {
          page.close();
          resolve({ file: fileFromBytes(concatBytes(...pieces), "", CLIP_FORMAT.mime), sound: message.sound });
        }
      });
      signal?.addEventListener("abort", () => fail(new Error("Cancelled")));

      function fail(error: unknown): void {
        page.close();
        reject(error);
      }

      async function sendClips(): Promise<void> {
        for (const [clip, file] of clips.entries()) {
          await eachChunk(file, async (bytes) => page.send({ type: "piece", clip, base64: toBase64(bytes) }));
        }
        page.send({ type: "join" });
      }
    });
