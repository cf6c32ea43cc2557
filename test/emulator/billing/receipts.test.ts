import { randomUUID } from "node:crypto";
import { writeFileSync } from "node:fs";
import { afterAll, beforeEach, describe, expect, test, vi } from "vitest";

import { fakeAppStore } from "../../fakes/appStore";
import { newAddress } from "../../support/codes";
import { outcomeOf, runFunction, server } from "../support/server";

const googlePlay = await vi.hoisted(async () => (await import("../../fakes/googlePlay")).fakeGooglePlay());
afterAll(googlePlay.close);

// The real verifier, with the loopback server in Google's place.
vi.mock("../../../functions/src/purchases/googlePlay", async (original) => ({
  verify: (await original()).googlePlayVerifier({ rootUrl: googlePlay.rootUrl, noProxy: ["127.0.0.1"] }),
}));

const { accountAt } = await import("../../../functions/src/accounts");

const ROOT_CERTIFICATE = ".build/test-app-store-root.cer";
const appStore = fakeAppStore();
writeFileSync(ROOT_CERTIFICATE, appStore.rootCertificate);

beforeEach(() => {
  vi.unstubAllEnvs();
  vi.stubEnv("APP_STORE_ROOT_CERTIFICATE", ROOT_CERTIFICATE);
  vi.stubEnv("APP_STORE_APPLE_ID", "1234");
  vi.stubEnv("APP_STORE_ONLINE_CHECKS", "false");
});

const newBuyer = async () => (await accountAt(newAddress())).uid;

async function present(receipt, buyer) {
  const uid = buyer ?? (await newBuyer());
  const outcome = await outcomeOf(runFunction("verifyPurchase", receipt, { uid }));
  return { outcome, adFree: (await server.users.doc(uid).get()).get("adFree") };
}

const ACCEPTED = { outcome: "ok", adFree: true };
const refused = (outcome) => ({ outcome, adFree: false });

describe("an App Store receipt", () => {
  test("removes ads for one account, also after a restore has made a new transaction", async () => {
    const [buyer, originalTransactionId] = [await newBuyer(), randomUUID()];
    expect(await present(appStore.sell({ originalTransactionId }), buyer)).toEqual(ACCEPTED);
    expect(await present(appStore.sell({ originalTransactionId }), buyer)).toEqual(ACCEPTED);
    expect(await present(appStore.sell({ originalTransactionId }))).toEqual(refused("receiptTaken"));
  });

  test("goes to one of two accounts that present it at once", async () => {
    const receipt = appStore.sell();
    const results = await Promise.all([present(receipt), present(receipt)]);
    expect(results).toEqual(expect.arrayContaining([ACCEPTED, refused("receiptTaken")]));
  });

  test.each([
    [{ bundleId: "app.other" }, "receiptForOtherApp"],
    [{ productId: "tip_jar" }, "receiptForOtherProduct"],
    [{ revocationDate: Date.UTC(2027, 0, 8) }, "receiptRefunded"],
    [{ environment: "Sandbox" }, "receiptForged"],
  ])("with %j is refused as %s", async (fields, reason) => {
    expect(await present(appStore.sell(fields))).toEqual(refused(reason));
  });

  test("is refused when it is altered, unsigned, signed by someone else or no receipt at all", async () => {
    const [header, , signature] = appStore.sell({ productId: "tip_jar" }).proof.split(".");
    const [, payload] = appStore.sell().proof.split(".");
    for (const proof of [
      `${header}.${payload}.${signature}`,
      `${header}.${payload}.`,
      fakeAppStore().sell().proof,
      "paid",
      "",
    ]) {
      expect(await present({ store: "appStore", proof })).toEqual(refused("receiptForged"));
    }
  });

  test("from the sandbox counts where the settings allow that, and one from Xcode never", async () => {
    vi.stubEnv("APP_STORE_SANDBOX", "true");
    expect(await present(appStore.sell({ environment: "Sandbox" }))).toEqual(ACCEPTED);
    for (const environment of ["Xcode", "LocalTesting"]) {
      expect(await present(appStore.sell({ environment }))).toEqual(refused("receiptForged"));
    }
  });
});

describe("a Google Play receipt", () => {
  test("removes ads for one account, and is acknowledged once", async () => {
    const [buyer, { receipt, sale }] = [await newBuyer(), googlePlay.sell()];
    expect(await present(receipt, buyer)).toEqual(ACCEPTED);
    expect(sale.acknowledgementState).toBe(1);
    expect(await present(receipt, buyer)).toEqual(ACCEPTED);
    expect(await present(receipt)).toEqual(refused("receiptTaken"));
  });

  test("from a promo code has no order, and is still told from another", async () => {
    expect(await present(googlePlay.sell({ orderId: undefined }).receipt)).toEqual(ACCEPTED);
    expect(await present(googlePlay.sell({ orderId: undefined }).receipt)).toEqual(ACCEPTED);
  });

  test.each([
    [{ packageName: "app.other" }, "receiptForged"],
    [{ productId: "tip_jar" }, "receiptForged"],
    [{ purchaseState: 1 }, "receiptRefunded"],
    [{ purchaseState: 2 }, "paymentPending"],
    [{ failWith: 503 }, "storeUnreachable"],
    [{ failWith: 401 }, "storeUnreachable"],
  ])("with %j gives %s and is not acknowledged", async (fields, reason) => {
    const { receipt, sale } = googlePlay.sell(fields);
    expect(await present(receipt)).toEqual(refused(reason));
    expect(sale.acknowledgementState).toBe(0);
  });

  test.each(["made-up", "", "..", "a/b?c"])("with the token %j is refused", async (proof) => {
    expect(await present({ store: "googlePlay", proof })).toEqual(refused("receiptForged"));
  });
});

test("a server without the development settings refuses the local store's receipts", async () => {
  expect(await present({ store: "local", proof: randomUUID() })).toEqual(refused("storeNotSetUp"));
});

test("a receipt needs an account", async () => {
  expect(await outcomeOf(runFunction("verifyPurchase", appStore.sell()))).toBe("signedOut");
});
