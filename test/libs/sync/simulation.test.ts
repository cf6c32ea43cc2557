// SYNC_SEEDS says how many seeds to run, and SYNC_FIRST_SEED where to start.
import { chunk, range } from "es-toolkit";
import { setImmediate } from "node:timers/promises";
import { afterAll, beforeAll, expect, test, vi } from "vitest";

import { memoryServer } from "../../fakes/memoryServer";
import { NO_FAULTS, simulate } from "../../support/sync/simulation";

const first = Number(process.env.SYNC_FIRST_SEED ?? 1);
const seeds = range(first, first + Number(process.env.SYNC_SEEDS ?? 200));
const total = { owed: 0, conflicts: 0 };

beforeAll(() => void vi.useFakeTimers({ toFake: ["setTimeout", "clearTimeout"] }));
afterAll(() => console.info(`${seeds.length} seeds: ${total.owed} texts to keep, ${total.conflicts} notes with a conflict`));

for (const some of chunk(seeds, 25)) {
  test(`three devices end the same and lose no text, seeds ${some[0]} to ${some.at(-1)}`, async () => {
    const owedBefore = total.owed;
    for (const seed of some) {
      const server = Object.assign(memoryServer(), { pageSize: 5 });
      const { faults, owed, conflicts } = await simulate(
        seed,
        () => server.remote,
        async (ms) => {
          server.now += ms * 10;
          vi.advanceTimersByTime(ms);
          return setImmediate(true);
        }
      );
      expect.soft(faults, `seed ${seed}`).toEqual(NO_FAULTS);
      total.owed += owed;
      total.conflicts += conflicts;
    }
    expect(total.owed).toBeGreaterThan(owedBefore);
  });
}
