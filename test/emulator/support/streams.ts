// The emulator sometimes corrupts the framing of a gRPC stream (firebase/firebase-tools#8654), so that the client reads
// an arbitrary message length. This module reconnects when that happens. Only the SDK's Node build uses gRPC.
import { debounce } from "es-toolkit";
import { getApps, onLog } from "firebase/app";
import { disableNetwork, enableNetwork, getFirestore, setLogLevel } from "firebase/firestore";
import http2 from "node:http2";

/** A gRPC message starts with a compression flag and a 32-bit length. */
const HEADER_BYTES = 5;
const INCOMPLETE_MESSAGE_TIMEOUT_MS = 10_000;

function reconnectClients() {
  const databases = getApps().map((app) => getFirestore(app));
  void Promise.allSettled(databases.map(async (db) => disableNetwork(db).then(() => enableNetwork(db))));
}

/** Returns `bytes` without the complete messages at its start. */
function dropCompleteMessages(bytes) {
  let remaining = bytes;
  while (remaining.length >= HEADER_BYTES) {
    const messageBytes = HEADER_BYTES + remaining.readUInt32BE(1);
    if (messageBytes > remaining.length) break;
    remaining = remaining.subarray(messageBytes);
  }
  return remaining;
}

function reconnectOnIncompleteMessage(stream) {
  let pendingBytes = Buffer.alloc(0);
  const scheduleReconnect = debounce(() => {
    console.warn(`The emulator left a gRPC message incomplete, with header ${pendingBytes.toString("hex", 0, HEADER_BYTES)}`);
    reconnectClients();
  }, INCOMPLETE_MESSAGE_TIMEOUT_MS);

  stream.on("data", (chunk) => {
    pendingBytes = dropCompleteMessages(Buffer.concat([pendingBytes, chunk]));
    if (pendingBytes.length > 0) scheduleReconnect();
    else scheduleReconnect.cancel();
  });
  stream.on("finish", scheduleReconnect.cancel).on("close", scheduleReconnect.cancel);
  return stream;
}

// A length above the size limit raises RESOURCE_EXHAUSTED, and the SDK backs off for 60 s.
setLogLevel("error");
onLog(({ message }) => {
  if (message.includes("Using maximum backoff delay")) reconnectClients();
});

// A length within the limit raises no error: the client waits for the rest of the message indefinitely.
const { connect } = http2;
http2.connect = (...connectArgs) => {
  const session = connect(...connectArgs);
  const request = session.request.bind(session);
  session.request = (...requestArgs) => reconnectOnIncompleteMessage(request(...requestArgs));
  return session;
};
