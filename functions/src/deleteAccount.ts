import { Timestamp } from "firebase-admin/firestore";

import { callable } from "./callable.js";
import { confirmedAccount, TypedCodeSchema } from "./codes/codes.js";
import { accounts, auth, db, deletedAccounts, digest, passkeys, purchases, users } from "./firebase.js";

export const deleteAccount = callable<"deleteAccount">(
  TypedCodeSchema,
  async (typed, request) => {
    const { uid, address } = await confirmedAccount(typed, request);
    const user = users.doc(uid);

    // From here on the rules refuse the account's writes, so that another device cannot fill it again.
    await deletedAccounts.doc(uid).set({ deletedAt: Timestamp.now() });
    for (const records of await user.listCollections()) await db.recursiveDelete(records);

    // The way in goes last: a deletion that was cut off can be asked for again.
    const batch = db
      .batch()
      .delete(user)
      .delete(accounts.doc(digest(address)));
    for (const owned of [passkeys, purchases]) {
      for (const { ref } of (await owned.where("uid", "==", uid).get()).docs) batch.delete(ref);
    }
    await auth.deleteUser(uid).catch((error: { code?: string }) => {
      if (error.code !== "auth/user-not-found") throw error;
    });
    await batch.commit();
  },
  { timeoutSeconds: 540 }
);
