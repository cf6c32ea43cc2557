import { createHmac, randomInt, timingSafeEqual } from "node:crypto";

import { Timestamp } from "firebase-admin/firestore";
import type { CallableRequest } from "firebase-functions/https";
import * as v from "valibot";

import { callersAccount } from "../accounts.js";
import { Refusal, text } from "../callable.js";
import type { Account, TypedCode } from "../contract.js";
import { digest, randomToken, signInCodes } from "../firebase.js";
import { MINUTE } from "../rateLimit.js";
import { revise } from "../revise.js";

export const CODE_MINUTES = 10;
const DIGITS = 6;
const TRIES = 5;

export const TypedCodeSchema = v.object({ address: text(254), ticket: text(64), code: text(64) });

/** Six digits are soon guessed from a plain hash. This one is keyed by the ticket, which the server does not keep. */
const hashOf = ({ ticket, code }: TypedCode): Buffer => createHmac("sha256", ticket).update(code).digest();

/** Makes a code for an address, in place of any earlier one. */
export async function issueCode(address: string): Promise<TypedCode> {
  const issued = { address, ticket: randomToken(), code: String(randomInt(10 ** DIGITS)).padStart(DIGITS, "0") };
  await signInCodes.doc(digest(address)).set({
    ticketHash: digest(issued.ticket),
    codeHash: hashOf(issued).toString("hex"),
    triesLeft: TRIES,
    expiresAt: Timestamp.fromMillis(Date.now() + CODE_MINUTES * MINUTE),
  });
  return issued;
}

/** Uses up the code if it is right, and one of its tries if it is not. */
export async function spendCode(typed: TypedCode): Promise<void> {
  const left = await revise(signInCodes.doc(digest(typed.address)), (stored) => {
    if (stored?.ticketHash !== digest(typed.ticket) || stored.expiresAt.toMillis() <= Date.now()) {
      throw new Refusal("codeExpired");
    }
    if (stored.triesLeft === 0) throw new Refusal("tooManyTries");
    const right = timingSafeEqual(hashOf(typed), Buffer.from(stored.codeHash, "hex"));
    return right ? null : { ...stored, triesLeft: stored.triesLeft - 1 };
  });
  if (left) throw new Refusal(left.triesLeft > 0 ? "wrongCode" : "tooManyTries", left.triesLeft);
}

/** The caller's account, once they have typed a code that was sent to its own address. */
export async function confirmedAccount(typed: TypedCode, request: CallableRequest): Promise<Account> {
  const account = await callersAccount(request);
  await spendCode({ ...typed, address: account.address });
  return account;
}
