import { Timestamp } from "firebase-admin/firestore";
import type { CallableRequest } from "firebase-functions/https";
import ipaddr from "ipaddr.js";

import { Refusal } from "./callable.js";
import { digest, rateLimits } from "./firebase.js";
import { revise } from "./revise.js";
import { settings } from "./settings.js";

export const MINUTE = 60_000;

interface Allowance {
  calls: number;
  minutes: number;
}

/** Counts a call, unless one of the allowances is used up. Then it says how many minutes to wait. */
export async function limitRate(subject: string, allowances: Allowance[]): Promise<void> {
  const memory = Math.max(...allowances.map(({ minutes }) => minutes)) * MINUTE;
  await revise(rateLimits.doc(digest(subject)), (stored) => {
    const now = Date.now();
    const times = stored?.times.filter((time) => time > now - memory) ?? [];
    const freeAt = Math.max(...allowances.map(({ calls, minutes }) => (times.at(-calls) ?? 0) + minutes * MINUTE));
    if (freeAt > now) throw new Refusal("tooManyRequests", Math.ceil((freeAt - now) / MINUTE));
    return { times: [...times, now], expiresAt: Timestamp.fromMillis(now + memory) };
  });
}

function networkOf({ rawRequest }: CallableRequest): string {
  // Google's front end appends the address that it saw. Whatever comes before that is the caller's own claim.
  const seen = String(rawRequest.headers["x-forwarded-for"]).split(",").at(-1)?.trim() ?? "";
  if (!ipaddr.isValid(seen)) return "unknown";
  // A subscriber gets a whole IPv6 /64, so only the first 8 bytes tell callers apart.
  return ipaddr.process(seen).toByteArray().slice(0, 8).join(".");
}

/** For the calls that need no account. */
export function limitCaller(request: CallableRequest): Promise<void> {
  const calls = settings().SIGN_INS_PER_CALLER_PER_HOUR;
  return limitRate(`caller ${networkOf(request)}`, [{ calls, minutes: 60 }]);
}
