import type { AuthenticationResponseJSON } from "@simplewebauthn/server";
import * as logger from "firebase-functions/logger";
import * as v from "valibot";

import { findAccount, grantFor } from "../accounts.js";
import { callable, Refusal } from "../callable.js";
import { digest, passkeys } from "../firebase.js";
import { limitCaller } from "../rateLimit.js";
import { ANSWER_FIELDS, keepChallenge, relyingParty, takeChallenge } from "./challenges.js";

/** It takes no address, so it cannot tell who has an account: the device offers the passkeys that it holds. */
export const beginPasskeySignIn = callable<"beginPasskeySignIn">(v.null(), async (_, request) => {
  const rpID = relyingParty().id;
  await limitCaller(request);
  const { generateAuthenticationOptions } = await import("@simplewebauthn/server");
  return keepChallenge(await generateAuthenticationOptions({ rpID, userVerification: "required" }), null);
});

export const redeemPasskey = callable<"redeemPasskey">(v.object(ANSWER_FIELDS), async ({ challengeId, response }) => {
  const expectations = await takeChallenge(challengeId, null);
  const entry = passkeys.doc(digest(response.id));
  const passkey = (await entry.get()).data();
  const account = passkey && (await findAccount(passkey.uid));
  if (!passkey || !account) throw new Refusal("passkeyRefused");

  const { verifyAuthenticationResponse } = await import("@simplewebauthn/server");
  const result = await verifyAuthenticationResponse({
    ...expectations,
    response: response as AuthenticationResponseJSON,
    credential: { id: passkey.id, publicKey: new Uint8Array(passkey.publicKey), counter: passkey.counter },
  }).catch(logger.warn);
  if (!result?.verified) throw new Refusal("passkeyRefused");

  await entry.update({ counter: result.authenticationInfo.newCounter });
  return grantFor(account);
});
