import {
  HttpsError,
  onCall,
  type CallableFunction,
  type CallableOptions,
  type CallableRequest,
} from "firebase-functions/https";
import * as v from "valibot";

import type { Calls, Reason, RefusalDetails, ReplyOf, RequestOf } from "./contract.js";

const STATUSES: Partial<Record<Reason, HttpsError["code"]>> = {
  badRequest: "invalid-argument",
  signedOut: "unauthenticated",
  tooManyRequests: "resource-exhausted",
  notDelivered: "unavailable",
  storeUnreachable: "unavailable",
};

export class Refusal extends HttpsError {
  constructor(reason: Reason, count?: number) {
    super(STATUSES[reason] ?? "failed-precondition", reason, { reason, count } satisfies RefusalDetails);
  }
}

export const text = (maxLength: number): v.GenericSchema<string> => v.pipe(v.string(), v.maxLength(maxLength));

/** A callable function whose handler sees only requests of the declared shape. */
export function callable<Name extends keyof Calls>(
  schema: v.GenericSchema<unknown, RequestOf<Name>>,
  handle: (input: RequestOf<Name>, request: CallableRequest) => Promise<ReplyOf<Name>>,
  options: CallableOptions = {}
): CallableFunction<unknown, Promise<ReplyOf<Name>>> {
  return onCall(options, async (request) => {
    const input = v.safeParse(schema, request.data);
    if (!input.success) throw new Refusal("badRequest");
    return handle(input.output, request);
  });
}
