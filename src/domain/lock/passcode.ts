import { pbkdf2Async } from "@noble/hashes/pbkdf2.js";
import { sha256 } from "@noble/hashes/sha2.js";
import { bytesToHex } from "@noble/hashes/utils.js";

import { LIMITS } from "../limits";
import { Refusal } from "../refusal";

/** About half a second on a phone's JavaScript engine. */
const ROUNDS = 10_000;

/** What is stored: "pbkdf2-sha256:<rounds>:<digits>:<salt>:<hash>". */
async function derive(code: string, salt: string, rounds: number): Promise<string> {
  const hash = bytesToHex(await pbkdf2Async(sha256, code, salt, { c: rounds, dkLen: 32 }));
  return ["pbkdf2-sha256", rounds, code.length, salt, hash].join(":");
}

export async function hashPasscode(code: string, salt: string): Promise<string> {
  const { min, max } = LIMITS.passcodeDigits;
  if (!/^\d+$/.test(code) || code.length < min || code.length > max) throw new Refusal("lock.setup.choose", { min, max });
  return derive(code, salt, ROUNDS);
}

export async function matchesPasscode(code: string, stored: string): Promise<boolean> {
  const [, rounds, , salt = ""] = stored.split(":");
  return (await derive(code, salt, Number(rounds))) === stored;
}

export const passcodeDigits = (stored: string): number => Number(stored.split(":")[2]);
