import * as logger from "firebase-functions/logger";
import * as v from "valibot";

import { accountAt, grantFor } from "../accounts.js";
import { callable, Refusal, text } from "../callable.js";
import { limitCaller, limitRate } from "../rateLimit.js";
import { spellAddress } from "./address.js";
import { confirmedAccount, issueCode, spendCode, TypedCodeSchema } from "./codes.js";
import { deliveryTo } from "./delivery.js";

const PER_ADDRESS = [
  { calls: 5, minutes: 15 },
  { calls: 20, minutes: 24 * 60 },
];

/** It never looks at the accounts, so neither its reply nor its speed can tell whether the address has one. */
export const requestCode = callable<"requestCode">(
  v.object({ address: text(1000), region: v.nullish(text(3)) }),
  async (input, request) => {
    const address = spellAddress(input.address, input.region);
    const deliver = await deliveryTo(address);
    await limitCaller(request);
    await limitRate(`address ${address}`, PER_ADDRESS);
    const { code, ticket } = await issueCode(address);
    await deliver(code).catch((error: unknown) => {
      logger.error("A sign-in code was not delivered", error);
      throw new Refusal("notDelivered");
    });
    return { address, ticket };
  }
);

export const redeemCode = callable<"redeemCode">(TypedCodeSchema, async (typed) => {
  await spendCode(typed);
  return grantFor(await accountAt(typed.address));
});

export const confirmCode = callable<"confirmCode">(TypedCodeSchema, async (typed, request) => {
  await confirmedAccount(typed, request);
});
