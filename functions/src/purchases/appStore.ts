import { readFile } from "node:fs/promises";

import {
  Environment,
  SignedDataVerifier,
  VerificationStatus,
  type VerificationException,
} from "@apple/app-store-server-library";

import { Refusal } from "../callable.js";
import type { Reason } from "../contract.js";
import type { ReceiptVerifier } from "../plugins.js";
import { settings } from "../settings.js";

const REASONS: Partial<Record<VerificationStatus, Reason>> = {
  [VerificationStatus.INVALID_APP_IDENTIFIER]: "receiptForOtherApp",
  [VerificationStatus.RETRYABLE_VERIFICATION_FAILURE]: "storeUnreachable",
};

/** Checks a signed transaction against Apple's root certificate. */
export const verify: ReceiptVerifier = async (proof) => {
  const { APP_STORE_ROOT_CERTIFICATE, APP_STORE_APPLE_ID, APP_STORE_ONLINE_CHECKS, APP_STORE_SANDBOX } = settings();
  if (!APP_STORE_ROOT_CERTIFICATE || !APP_STORE_APPLE_ID) throw new Refusal("storeNotSetUp");
  const { APP_IDENTIFIER, AD_REMOVAL_PRODUCT_ID } = settings();
  const roots = [await readFile(APP_STORE_ROOT_CERTIFICATE)];
  const verifierFor = (environment: Environment): SignedDataVerifier =>
    new SignedDataVerifier(roots, APP_STORE_ONLINE_CHECKS, environment, APP_IDENTIFIER, APP_STORE_APPLE_ID);

  const transaction = await verifierFor(Environment.PRODUCTION)
    .verifyAndDecodeTransaction(proof)
    .catch((error: VerificationException) => {
      // TestFlight and App Review buy in the sandbox, with the released app.
      if (error.status !== VerificationStatus.INVALID_ENVIRONMENT || !APP_STORE_SANDBOX) throw error;
      return verifierFor(Environment.SANDBOX).verifyAndDecodeTransaction(proof);
    })
    .catch((error: VerificationException) => {
      throw new Refusal(REASONS[error.status] ?? "receiptForged");
    });

  if (transaction.productId !== AD_REMOVAL_PRODUCT_ID) throw new Refusal("receiptForOtherProduct");
  if (transaction.revocationDate !== undefined) throw new Refusal("receiptRefunded");
  if (!transaction.originalTransactionId) throw new Refusal("receiptForged");
  // Restoring a purchase makes a new transaction, which names the first.
  return { id: transaction.originalTransactionId };
};
