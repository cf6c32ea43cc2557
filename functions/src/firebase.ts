import { createHash, randomBytes } from "node:crypto";

import { initializeApp } from "firebase-admin/app";
import { getAuth } from "firebase-admin/auth";
import { getFirestore, type CollectionReference, type Timestamp } from "firebase-admin/firestore";

import type { Account, PasskeySummary } from "./contract.js";

const app = initializeApp();

export const auth = getAuth(app);
export const db = getFirestore(app);

const collection = <Fields extends object>(name: string): CollectionReference<Fields, Fields> =>
  db.collection(name) as CollectionReference<Fields, Fields>;

/** Its owner can read a user's document. No client can write it, or reach any other collection named here. */
export const users = collection<{ adFree: boolean }>("users");

/** By the digest of the address. Auth's own e-mail field is not used, since a client can set that to anything. */
export const accounts = collection<Account>("accounts");
export const deletedAccounts = collection<{ deletedAt: Timestamp }>("deletedAccounts");
export const signInCodes = collection<{ ticketHash: string; codeHash: string; triesLeft: number; expiresAt: Timestamp }>(
  "signInCodes"
);
export const rateLimits = collection<{ times: number[]; expiresAt: Timestamp }>("rateLimits");
export const passkeys = collection<PasskeySummary & { uid: string; publicKey: Buffer; counter: number }>("passkeys");
export const passkeyChallenges = collection<{ challenge: string; uid: string | null; expiresAt: Timestamp }>(
  "passkeyChallenges"
);
export const purchases = collection<{ uid: string }>("purchases");

/** Also makes any text safe to use as a document's id. */
export const digest = (text: string): string => createHash("sha256").update(text).digest("hex");

export const randomToken = (): string => randomBytes(16).toString("hex");
