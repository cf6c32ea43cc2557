import { afterEach, expect, onTestFinished, test, vi } from "vitest";

import { explain } from "@/libs/i18n";
import { restoreAccount } from "@/store/account/saved";
import { signOut } from "@/store/account/signOut";
import { selectAdFree } from "@/store/account/slice";
import { buyAdRemoval, checkPurchaseAgain, restorePurchase } from "@/store/billing/actions";
import { selectPurchaseWaiting } from "@/store/billing/slice";
import { watchPurchases } from "@/store/billing/watch";

import { localBilling } from "../../../dev/localBilling";
import { setAppState } from "../../fakes/packages/react-native";
import { memoryKeyValues } from "../../support/app";
import { randomId } from "../../support/library";
import { cloudApp, PATIENTLY, signIn } from "../support/account";

afterEach(() => vi.restoreAllMocks());

async function buyer() {
  const billing = localBilling({ keyValues: memoryKeyValues(), newId: randomId });
  const app = await cloudApp({ billing });
  await signIn(app);
  return { ...app, billing };
}

const standing = (app) => ({ adFree: selectAdFree(app.state()), waiting: selectPurchaseWaiting(app.state()) });
const UNCHANGED = { adFree: false, waiting: false };
const CONFIRMED = { adFree: true, waiting: false };

async function expectConfirmedAfterRestart(before) {
  const app = await before.restart();
  onTestFinished(app.dispatch(watchPurchases));
  await expect.poll(() => standing(app), PATIENTLY).toEqual(CONFIRMED);
}

test("a purchase removes ads, is remembered without the server, and leaves with its account", async () => {
  const before = await buyer();
  await before.dispatch(buyAdRemoval());
  const app = await before.restart();
  await app.dispatch(restoreAccount());
  expect(standing(app)).toEqual(CONFIRMED);

  await app.dispatch(signOut("keep"));
  expect(await app.dispatch(buyAdRemoval()).catch(explain)).toContain("Sign in first");
  await signIn(app);
  expect(await app.dispatch(restorePurchase()).catch(explain)).toContain("belongs to another Corkbell account");
  await app.dispatch(checkPurchaseAgain());
  expect(standing(app)).toEqual(UNCHANGED);
});

test("a cancelled or failed purchase changes nothing", async () => {
  const app = await buyer();
  vi.spyOn(app.billing, "purchase").mockResolvedValueOnce(null).mockRejectedValueOnce(new Error("Card declined"));
  await app.dispatch(buyAdRemoval());
  expect(await app.dispatch(buyAdRemoval()).catch(explain)).toContain("nothing has changed");
  expect(await app.dispatch(restorePurchase()).catch(explain)).toContain("no earlier purchase");
  expect(standing(app)).toEqual(UNCHANGED);
});

test("a paid purchase whose verification was cut off is confirmed at the next launch", async () => {
  const app = await buyer();
  vi.spyOn(globalThis, "fetch").mockRejectedValueOnce(new TypeError("Network request failed"));
  expect(await app.dispatch(buyAdRemoval()).catch(explain)).toContain("not confirmed yet");
  expect(standing(app)).toEqual({ adFree: false, waiting: true });
  await expectConfirmedAfterRestart(app);
});

test("a purchase whose confirmation was lost on the way back is confirmed when the app returns to the front", async () => {
  const app = await buyer();
  onTestFinished(app.dispatch(watchPurchases));
  const send = fetch;
  vi.spyOn(globalThis, "fetch").mockImplementation((...request) =>
    send(...request).then(() => Promise.reject(new TypeError()))
  );
  await expect(app.dispatch(buyAdRemoval())).rejects.toThrow("billing.notConfirmed");

  vi.restoreAllMocks();
  setAppState("active");
  await expect.poll(() => standing(app), PATIENTLY).toEqual(CONFIRMED);
});

test("a purchase is confirmed although the app was killed before the store answered", async () => {
  const app = await buyer();
  const { purchase } = app.billing;
  vi.spyOn(app.billing, "purchase").mockImplementation(() => purchase().then(() => new Promise(() => {})));
  void app.dispatch(buyAdRemoval());
  await vi.waitUntil(app.billing.isAdFree, PATIENTLY);
  await expectConfirmedAfterRestart(app);
});
