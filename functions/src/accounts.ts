import type { CallableRequest } from "firebase-functions/https";

import { Refusal } from "./callable.js";
import type { Account, Grant } from "./contract.js";
import { accounts, auth, db, digest, randomToken, users } from "./firebase.js";

/** The account of an address whose owner has just proved it. The first proof creates it. */
export function accountAt(address: string): Promise<Account> {
  const entry = accounts.doc(digest(address));
  return db.runTransaction(async (tx) => {
    const known = (await tx.get(entry)).data();
    if (known) return known;
    const account = { uid: randomToken(), address };
    tx.create(entry, account).create(users.doc(account.uid), { adFree: false });
    return account;
  });
}

export async function findAccount(uid: string): Promise<Account | undefined> {
  return (await accounts.where("uid", "==", uid).get()).docs[0]?.data();
}

/** An ID token outlives its account by up to an hour, so the account is looked up too. */
export async function callersAccount(request: CallableRequest): Promise<Account> {
  const account = request.auth && (await findAccount(request.auth.uid));
  if (!account) throw new Refusal("signedOut");
  return account;
}

export async function grantFor(account: Account): Promise<Grant> {
  return { account, token: await auth.createCustomToken(account.uid) };
}
