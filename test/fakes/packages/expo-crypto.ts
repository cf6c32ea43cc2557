// The calls that the app makes, over Node's own AES-GCM. Sealed data is the nonce, the ciphertext and the tag.
import { createCipheriv, createDecipheriv, randomBytes, randomFillSync } from "node:crypto";

export const getRandomValues = randomFillSync;
export const AESEncryptionKey = { import: async (bytes) => bytes };
export const AESSealedData = { fromCombined: (bytes) => ({ combined: async () => new Uint8Array(bytes) }) };

export async function aesEncryptAsync(plaintext, key, { additionalData }) {
  const nonce = randomBytes(12);
  const cipher = createCipheriv("aes-256-gcm", key, nonce).setAAD(additionalData);
  return AESSealedData.fromCombined(Buffer.concat([nonce, cipher.update(plaintext), cipher.final(), cipher.getAuthTag()]));
}

export async function aesDecryptAsync(sealed, key, { additionalData }) {
  const bytes = await sealed.combined();
  const cipher = createDecipheriv("aes-256-gcm", key, bytes.subarray(0, 12))
    .setAAD(additionalData)
    .setAuthTag(bytes.subarray(-16));
  return new Uint8Array(Buffer.concat([cipher.update(bytes.subarray(12, -16)), cipher.final()]));
}
