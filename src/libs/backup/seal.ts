import { scryptAsync } from "@noble/hashes/scrypt.js";
import { bytesToHex, utf8ToBytes } from "@noble/hashes/utils.js";
import { aesDecryptAsync, aesEncryptAsync, AESEncryptionKey, AESSealedData, getRandomValues } from "expo-crypto";

import { CHUNK_BYTES, type Bytes } from "../files/file";
import { inPieces } from "../zip/pieces";
import { BrokenSeal, SEAL_BYTES, type Seal } from "./types";

const SCRYPT = { N: 2 ** 14, r: 8, p: 1, dkLen: 32 };

export const newSalt = (): string => bytesToHex(getRandomValues(new Uint8Array(16)));

/** AES-GCM is the platform's own. The zip format's AES would run as script, at about a megabyte a second on a phone. */
export async function sealOf(passphrase: string, salt: string): Promise<Seal> {
  // Keyboards differ in how they spell an accent.
  const key = await AESEncryptionKey.import(await scryptAsync(passphrase.normalize("NFKC"), salt, SCRYPT));

  /** Each piece is tied to its entry and its place, so that none can be moved, dropped or added unnoticed. */
  const piecewise =
    (size: number, convert: (piece: Bytes, additionalData: Uint8Array, path: string) => Promise<unknown>): Seal["close"] =>
    (path, fill) =>
    (write) => {
      let index = 0;
      return inPieces(size, fill, async (piece, isLast) => {
        await write((await convert(piece, utf8ToBytes(`${path} ${index++} ${isLast ? "last" : "more"}`), path)) as Bytes);
      });
    };

  return {
    salt,
    close: piecewise(CHUNK_BYTES, async (piece, additionalData) =>
      (await aesEncryptAsync(piece, key, { additionalData })).combined()
    ),
    open: piecewise(CHUNK_BYTES + SEAL_BYTES, async (piece, additionalData, path) => {
      try {
        return await aesDecryptAsync(AESSealedData.fromCombined(piece), key, { additionalData });
      } catch {
        throw new BrokenSeal(path);
      }
    }),
  };
}
