import { test as base, expect } from "../support/app";
import { defineTourTests } from "./support/defineTourTests";
import { SIGNED_OUT_TOURS } from "./tours";

const test = base.extend({
  /** A context that fails its test if any screen contacts another host. */
  context: async ({ context, baseURL }, provide) => {
    const origins = new Set();
    context.on("request", (request) => origins.add(new URL(request.url()).origin));
    await provide(context);
    expect([...origins], "the origins that were contacted").toEqual([baseURL]);
  },
});

defineTourTests(test, SIGNED_OUT_TOURS);
