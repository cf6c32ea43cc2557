import type { Bytes } from "../files/file";
import type { Write } from "./types";

/**
 * Passes the output of `fill` to `take` in chunks of `size` bytes. Only the last is shorter, and it is empty only for
 * empty output. The buffer is reused, so `take` must not retain it after it resolves.
 */
export async function inPieces(
  size: number,
  fill: (write: Write) => Promise<unknown>,
  take: (piece: Bytes, isLast: boolean) => Promise<void>
): Promise<void> {
  const piece = new Uint8Array(size);
  let filled = 0;
  await fill(async (bytes) => {
    for (let at = 0; at < bytes.length;) {
      if (filled === size) {
        await take(piece, false);
        filled = 0;
      }
      const part = bytes.subarray(at, at + size - filled);
      piece.set(part, filled);
      filled += part.length;
      at += part.length;
    }
  });
  await take(piece.slice(0, filled), true);
}
