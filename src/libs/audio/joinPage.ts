// The script of the hidden WebView in which a phone joins clips. scripts/generate/joinPage.mjs bundles it.
import { fromBase64, toBase64 } from "@exodus/bytes/base64.js";

import { fileFromBlob } from "../files/blobFile";
import { eachChunk } from "../files/file";
import { joinClips } from "./join";
import type { FromJoinPage, ToJoinPage } from "./joinBridge";
import { UndecodableClip } from "./types";

const { ReactNativeWebView } = window as unknown as { ReactNativeWebView: { postMessage(text: string): void } };
const send = (message: FromJoinPage): void => ReactNativeWebView.postMessage(JSON.stringify(message));
const clips: BlobPart[][] = [];

async function join(): Promise<void> {
  const files = clips.map((pieces) => fileFromBlob(new Blob(pieces), ""));
  const { file, sound } = await joinClips(files, { onProgress: (seconds) => send({ type: "progress", seconds }) });
  await eachChunk(file, async (bytes) => send({ type: "piece", base64: toBase64(bytes) }));
  send({ type: "done", sound });
}

function receive({ data }: MessageEvent<string>): void {
  const message = JSON.parse(data) as ToJoinPage;
  if (message.type === "piece") (clips[message.clip] ??= []).push(fromBase64(message.base64));
  else
    join().catch((error: unknown) =>
      send({ type: "failed", clip: error instanceof UndecodableClip ? error.index : undefined })
    );
}

// iOS delivers to the window and Android to the document. Capturing hears both.
window.addEventListener("message", receive, { capture: true });
send({ type: "ready" });
