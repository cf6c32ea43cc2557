import { androidpublisher, auth, type androidpublisher_v3 } from "@googleapis/androidpublisher";
import * as logger from "firebase-functions/logger";

import { Refusal } from "../callable.js";
import type { ReceiptVerifier } from "../plugins.js";
import { settings } from "../settings.js";

const PURCHASED = 0;
const PENDING = 2;
const ACKNOWLEDGED = 1;

/** Google Play's answers for a token that it does not know, or that is for another app or product. */
const UNKNOWN_TOKEN = new Set([400, 404, 410]);

/** Also a missing permission: that is the server's fault, and the buyer's device has to keep trying. */
function unreachable(error: Error): never {
  logger.error(`Google Play did not answer: ${error.message}`);
  throw new Refusal("storeUnreachable");
}

/** Asks Google Play about a purchase token. */
export function googlePlayVerifier(connection: Omit<androidpublisher_v3.Options, "version">): ReceiptVerifier {
  const { products } = androidpublisher({ ...connection, version: "v3", timeout: 10_000, retry: false }).purchases;

  return async (token) => {
    if (!/^\w[\w.-]*$/.test(token)) throw new Refusal("receiptForged");
    const { APP_IDENTIFIER: packageName, AD_REMOVAL_PRODUCT_ID: productId } = settings();
    const purchase = { packageName, productId, token };
    const { data } = await products.get(purchase).catch((error: Error & { status: number }) => {
      if (UNKNOWN_TOKEN.has(error.status)) throw new Refusal("receiptForged");
      return unreachable(error);
    });

    if (data.productId && data.productId !== productId) throw new Refusal("receiptForOtherProduct");
    if (data.purchaseState === PENDING) throw new Refusal("paymentPending");
    if (data.purchaseState !== PURCHASED) throw new Refusal("receiptRefunded");
    return {
      // A purchase made with a promo code has no order.
      id: data.orderId || token,
      // Google Play refunds a purchase that is not acknowledged within three days.
      async acknowledge() {
        if (data.acknowledgementState !== ACKNOWLEDGED) await products.acknowledge(purchase).catch(unreachable);
      },
    };
  };
}

export const verify = googlePlayVerifier({
  auth: new auth.GoogleAuth({ scopes: "https://www.googleapis.com/auth/androidpublisher" }),
});
