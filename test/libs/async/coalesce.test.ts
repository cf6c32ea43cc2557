import { expect, test } from "vitest";

import { coalesce } from "@/libs/async/coalesce";

test("calls made during a run share one later run, also when that run fails", async () => {
  let runs = 0;
  let during;
  const run = coalesce(async () => {
    if (++runs > 1) return runs;
    during = [run(), run(), run()];
    throw new Error("first");
  });

  await expect(run()).rejects.toThrow("first");
  expect(await Promise.all(during)).toEqual([2, 2, 2]);
});
