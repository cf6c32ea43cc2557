import { omit } from "es-toolkit/object";
import { create, get } from "react-native-passkeys";

import type { PasskeyAnswer } from "@/domain/account/contract";
import { Refusal } from "@/domain/refusal";

export { isSupported as supportsPasskeys } from "react-native-passkeys";

/** Null when the user backed out. */
type Answer = PasskeyAnswer["response"] | null;

/** Browsers tell what happened in the error's name, Android in its message, and iOS in its code. */
function interpret(cause: Error & { code?: string }): null {
  const said = `${cause.name} ${cause.message} ${cause.code}`;
  if (/User_?Cancelled/i.test(said)) return null;
  if (/InvalidState/.test(said)) throw new Refusal("account.passkeys.alreadyHere", {}, { cause });
  if (/NoCredentials/.test(said)) throw new Refusal("account.passkeys.noneHere", {}, { cause });
  // A browser does not say whether the user cancelled or has no passkey.
  throw new Refusal("account.passkeys.notUsed", {}, { cause });
}

export async function createPasskey(options: object): Promise<Answer> {
  // The library raises an alert for each extension that a browser leaves unanswered, and none is needed.
  const made = await create({ ...(options as Parameters<typeof create>[0]), extensions: undefined }).catch(interpret);
  const sendable = made && { ...made, response: omit(made.response, ["getPublicKey"]) };
  return sendable;
}

export const presentPasskey = (options: object): Promise<Answer> => get(options as Parameters<typeof get>[0]).catch(interpret);
