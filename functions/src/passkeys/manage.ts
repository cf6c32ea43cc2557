import type { RegistrationResponseJSON } from "@simplewebauthn/server";
import * as logger from "firebase-functions/logger";
import * as v from "valibot";

import { callersAccount } from "../accounts.js";
import { callable, Refusal, text } from "../callable.js";
import type { PasskeySummary } from "../contract.js";
import { digest, passkeys } from "../firebase.js";
import { limitRate } from "../rateLimit.js";
import { ANSWER_FIELDS, keepChallenge, relyingParty, takeChallenge } from "./challenges.js";

const MAX_PASSKEYS = 20;

async function passkeysOf(uid: string): Promise<PasskeySummary[]> {
  const { docs } = await passkeys.where("uid", "==", uid).get();
  return docs
    .map((stored) => stored.data())
    .map(({ id, deviceName, createdAt }) => ({ id, deviceName, createdAt }))
    .sort((one, other) => one.createdAt - other.createdAt);
}

export const listPasskeys = callable<"listPasskeys">(v.null(), async (_, request) =>
  passkeysOf((await callersAccount(request)).uid)
);

export const beginAddingPasskey = callable<"beginAddingPasskey">(v.null(), async (_, request) => {
  const { uid, address } = await callersAccount(request);
  await limitRate(`passkeys ${uid}`, [{ calls: 30, minutes: 60 }]);
  const existing = await passkeysOf(uid);
  if (existing.length >= MAX_PASSKEYS) throw new Refusal("tooManyPasskeys", MAX_PASSKEYS);

  const { generateRegistrationOptions } = await import("@simplewebauthn/server");
  const options = await generateRegistrationOptions({
    rpName: "Corkbell",
    rpID: relyingParty().id,
    userID: new TextEncoder().encode(uid),
    userName: address,
    userDisplayName: address,
    excludeCredentials: existing.map(({ id }) => ({ id })),
    authenticatorSelection: { residentKey: "required", userVerification: "required" },
  });
  return keepChallenge(options, uid);
});

export const addPasskey = callable<"addPasskey">(
  v.object({ ...ANSWER_FIELDS, deviceName: text(200) }),
  async ({ challengeId, response, deviceName }, request) => {
    const { uid } = await callersAccount(request);
    const expectations = await takeChallenge(challengeId, uid);
    const { verifyRegistrationResponse } = await import("@simplewebauthn/server");
    const result = await verifyRegistrationResponse({ ...expectations, response: response as RegistrationResponseJSON }).catch(
      logger.warn
    );
    if (!result?.verified) throw new Refusal("passkeyNotAdded");

    const { id, publicKey, counter } = result.registrationInfo.credential;
    // The authenticator picks the id, so this must never replace another account's passkey.
    await passkeys
      .doc(digest(id))
      .create({ id, uid, publicKey: Buffer.from(publicKey), counter, deviceName, createdAt: Date.now() });
    return passkeysOf(uid);
  }
);

export const removePasskey = callable<"removePasskey">(v.object({ id: text(1400) }), async ({ id }, request) => {
  const { uid } = await callersAccount(request);
  const stored = await passkeys.doc(digest(id)).get();
  if (stored.data()?.uid === uid) await stored.ref.delete();
  return passkeysOf(uid);
});
