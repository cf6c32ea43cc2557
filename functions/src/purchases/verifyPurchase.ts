import * as v from "valibot";

import { callersAccount } from "../accounts.js";
import { callable, Refusal, text } from "../callable.js";
import { db, digest, purchases, users } from "../firebase.js";
import { loadPlugin, type ReceiptVerifier } from "../plugins.js";
import { limitRate } from "../rateLimit.js";

/** The stores' libraries are large, so they load only when a receipt comes, and never slow a sign-in. */
async function verifierOf(store: string): Promise<ReceiptVerifier | undefined> {
  if (store === "appStore") return (await import("./appStore.js")).verify;
  if (store === "googlePlay") return (await import("./googlePlay.js")).verify;
  return (await loadPlugin("OTHER_STORES"))?.[store];
}

/** Safe to repeat, so a device that never heard the reply just asks again. */
export const verifyPurchase = callable<"verifyPurchase">(
  v.object({ store: text(40), proof: text(20_000) }),
  async ({ store, proof }, request) => {
    const { uid } = await callersAccount(request);
    await limitRate(`purchases ${uid}`, [{ calls: 30, minutes: 60 }]);
    const verify = await verifierOf(store);
    if (!verify) throw new Refusal("storeNotSetUp");
    const purchase = await verify(proof);

    const entry = purchases.doc(digest(`${store} ${purchase.id}`));
    await db.runTransaction(async (tx) => {
      const owner = (await tx.get(entry)).data()?.uid ?? uid;
      if (owner !== uid) throw new Refusal("receiptTaken");
      tx.set(entry, { uid }).update(users.doc(uid), { adFree: true });
    });
    await purchase.acknowledge?.();
  }
);
