import type { Bytes } from "../files/file";
import type { Write } from "./types";

/** Hands on what `fill` writes in pieces of `size`. Only the last is shorter, and it is empty only if all is. */
export async function inPieces(
  size: number,
  fill: (write: Write) => Promise<unknown>,
  take: (piece: Bytes, isLast: boolean) => Promise<void>
): Promise<void> {
  let piece = new Uint8Array(size);
  let filled = 0;
  await fill(async (bytes) => {
    for (let at = 0; at < bytes.length;) {
      if (filled === size) {
        await take(piece, false);
        piece = new Uint8Array(size);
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
