import { Timestamp } from "firebase-admin/firestore";
import * as v from "valibot";

import { Refusal, text } from "../callable.js";
import type { PasskeyChallenge } from "../contract.js";
import { db, digest, passkeyChallenges, randomToken } from "../firebase.js";
import { MINUTE } from "../rateLimit.js";
import { settings } from "../settings.js";

const LIFETIME = 5 * MINUTE;

export const ANSWER_FIELDS = { challengeId: text(64), response: v.looseObject({ id: text(1400) }) };

/** The domain that passkeys belong to, and the sites and apps that may use them. */
export function relyingParty(): { id: string; origins: string[] } {
  const { PASSKEY_DOMAIN: id, PASSKEY_ORIGINS: others } = settings();
  if (!id) throw new Refusal("noPasskeys");
  return { id, origins: [`https://${id}`, ...(others.match(/[^\s,]+/g) ?? [])] };
}

/** `uid` is the account that adds a passkey, or null for a sign-in. */
export async function keepChallenge(options: { challenge: string }, uid: string | null): Promise<PasskeyChallenge> {
  const challengeId = randomToken();
  const expiresAt = Timestamp.fromMillis(Date.now() + LIFETIME);
  await passkeyChallenges.doc(digest(challengeId)).set({ challenge: options.challenge, uid, expiresAt });
  return { challengeId, options };
}

interface Expectations {
  expectedChallenge: string;
  expectedOrigin: string[];
  expectedRPID: string;
}

/** What the answer to a challenge has to match. A challenge can be answered once. */
export async function takeChallenge(challengeId: string, uid: string | null): Promise<Expectations> {
  const { id, origins } = relyingParty();
  const entry = passkeyChallenges.doc(digest(challengeId));
  const kept = await db.runTransaction(async (tx) => {
    const snapshot = await tx.get(entry);
    if (snapshot.exists) tx.delete(entry);
    return snapshot.data();
  });
  if (kept?.uid !== uid || kept.expiresAt.toMillis() <= Date.now()) throw new Refusal("passkeyRefused");
  return { expectedChallenge: kept.challenge, expectedOrigin: origins, expectedRPID: id };
}
