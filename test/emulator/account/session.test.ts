import { expect, test } from "vitest";

import { cloudApp, newAddress, signedInCloud, signIn } from "../support/account";

test("two devices that sign in with one address share an account", async () => {
  const address = newAddress();
  const { account, cloud } = await signIn(await cloudApp(), address);

  expect(account).toEqual({ address, uid: cloud.auth.currentUser.uid });
  expect((await signedInCloud(address)).account).toEqual(account);
  expect((await signedInCloud()).account.uid).not.toBe(account.uid);
});
