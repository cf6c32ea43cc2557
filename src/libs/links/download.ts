import { concatBytes } from "@noble/hashes/utils.js";
import axios, { type CreateAxiosDefaults } from "axios";

/**
 * React Native's Response class has no body stream, though the replies of Expo's fetch do. So axios is kept from
 * using that class, and then asks the reply itself for its stream.
 */
const env = {
  Request: null,
  Response: null,
  fetch: (url: string, options: RequestInit) =>
    fetch(url, options).then((reply) => Object.assign(reply, { stream: () => reply })),
} as unknown as CreateAxiosDefaults["env"];

const http = axios.create({
  adapter: "fetch",
  env,
  responseType: "stream",
  withCredentials: false,
  validateStatus: null,
  fetchOptions: { referrerPolicy: "no-referrer" },
});

export interface Download {
  /** Where the reply came from, after redirects. */
  url: string;
  contentType: string;
  bytes: Uint8Array;
  /** False when the size or the time ran out first. */
  whole: boolean;
}

interface Wanted {
  accept: string;
  types: RegExp;
  maxBytes: number;
  signal: AbortSignal;
}

/** The start of a reply. Null if it is an error or of a type that is not wanted, whose body is then never read. */
export async function download(url: string, { accept, types, maxBytes, signal }: Wanted): Promise<Download | null> {
  const { data: reply } = await http.get<Response>(url, { signal, headers: { Accept: accept } });
  const contentType = reply.headers.get("content-type") ?? "";
  const reader = reply.body?.getReader();
  const hangUp = (): void => void reader?.cancel().catch(() => undefined);
  signal.addEventListener("abort", hangUp);
  try {
    if (!reader || !reply.ok || !types.test(contentType)) return null;
    const chunks: Uint8Array[] = [];
    let size = 0;
    while (size <= maxBytes) {
      const { value } = await reader.read();
      if (!value) break;
      chunks.push(value);
      size += value.length;
    }
    const bytes = concatBytes(...chunks).subarray(0, maxBytes);
    return { url: reply.url || url, contentType, bytes, whole: size <= maxBytes && !signal.aborted };
  } finally {
    hangUp();
  }
}
