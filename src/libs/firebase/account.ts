import type { FirebaseError } from "firebase/app";
import { signInWithCustomToken } from "firebase/auth";
import { doc, onSnapshot } from "firebase/firestore";
import { httpsCallable, type FunctionsError } from "firebase/functions";

import type { Calls, RefusalDetails, ReplyOf, RequestOf } from "@/domain/account/contract";
import { Refusal } from "@/domain/refusal";

import type { Cloud } from "./connect";

export { onAuthStateChanged, signOut } from "firebase/auth";

const PATIENCE_MS = 30_000;
const DELETION_PATIENCE_MS = 540_000;

/** Calls a Cloud Function. Every failure comes back as a refusal that the user can read. */
export async function call<Name extends keyof Calls>(
  cloud: Cloud,
  name: Name,
  request: RequestOf<Name>
): Promise<ReplyOf<Name>> {
  const timeout = name === "deleteAccount" ? DELETION_PATIENCE_MS : PATIENCE_MS;
  const reply = await httpsCallable<RequestOf<Name>, ReplyOf<Name>>(cloud.functions, name, { timeout })(request).catch(
    (cause: FunctionsError) => {
      const { reason, count = 0 } = (cause.details ?? {}) as Partial<RefusalDetails>;
      const silence = cause.code === "functions/deadline-exceeded" ? "slow" : "unreachable";
      throw new Refusal(`account.refused.${reason ?? silence}`, { count }, { cause });
    }
  );
  return reply.data;
}

export async function signInWithToken({ auth }: Cloud, token: string): Promise<void> {
  await signInWithCustomToken(auth, token).catch((cause: FirebaseError) => {
    const offline = cause.code === "auth/network-request-failed";
    throw new Refusal(offline ? "account.refused.unreachable" : "account.refused.signIn", {}, { cause });
  });
}

/** Follows what the server has recorded about the user: null once the account is deleted. */
export function watchUser({ db }: Cloud, uid: string, listener: (user: { adFree: boolean } | null) => void): () => void {
  return onSnapshot(doc(db, "users", uid), { includeMetadataChanges: true }, (snapshot) => {
    // Offline, the empty cache would say that there is no such user.
    if (!snapshot.metadata.fromCache) listener(snapshot.exists() ? { adFree: snapshot.get("adFree") === true } : null);
  });
}
