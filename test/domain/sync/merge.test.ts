import fc from "fast-check";
import { expect, test } from "vitest";

import { stamped } from "@/domain/records";
import { merge } from "@/domain/sync/merge";
import { hasSeen, withSeen } from "@/domain/sync/seen";

import { aNote } from "../../support/library";

const BASE = stamped({ type: "notes", id: "n", value: aNote({ id: "n", body: "base" }) }, undefined, {
  deviceId: "c",
  now: 500,
});

const patch = fc.oneof(
  fc.record({ body: fc.string() }),
  fc.record({ x: fc.integer() }),
  fc.record({ locked: fc.boolean() }),
  fc.constant(null)
);
const edits = fc.array(fc.record({ patch, now: fc.nat(1000) }), { minLength: 1, maxLength: 3 });

const edited = (deviceId, steps) =>
  steps.reduce((entry, { patch, now }) => {
    const value = patch && entry.value && { ...entry.value, ...patch };
    return stamped({ type: "notes", id: "n", value }, entry, { deviceId, now }) ?? entry;
  }, BASE);

const mergeOn = (deviceId, local, remote) =>
  merge(
    {
      local,
      remote,
      base: BASE.stamps,
      baseParentId: BASE.value.boardId,
      seen: withSeen(Object.values(BASE.stamps), remote.stamps),
    },
    { deviceId, now: 0 }
  );

const forAnyTwoCopies = (check) =>
  fc.assert(
    fc.property(edits, edits, (mine, theirs) => void check(edited("a", mine), edited("b", theirs))),
    { numRuns: 500 }
  );

test("either device comes to the same note and the same loser", () =>
  forAnyTwoCopies((a, b) => {
    const [onA, onB] = [mergeOn("a", a, b), mergeOn("b", b, a)];
    expect(onA.entry.value).toEqual(onB.entry.value);
    expect(onA.loser).toEqual(onB.loser);
  }));

test("every new text ends in the note or in the losing copy", () =>
  forAnyTwoCopies((a, b) => {
    const { entry, loser } = mergeOn("a", a, b);
    const written = [a, b].filter(({ value }) => value && value.body !== "base").map(({ value }) => value.body);
    expect([entry.value?.body, loser?.value.body]).toEqual(expect.arrayContaining(written));
  }));

test("what goes to the server never has an earlier stamp than what it replaces", () =>
  forAnyTwoCopies((a, b) => {
    const latest = ({ stamps }) => Object.values(stamps).sort().at(-1);
    expect(latest(mergeOn("a", a, b).entry) >= latest(b)).toBe(true);
  }));

test("a device's own earlier write changes nothing and loses nothing", () =>
  fc.assert(
    fc.property(edits, edits, (sent, later) => {
      const local = edited("a", [...sent, ...later]);
      expect(mergeOn("a", local, edited("a", sent))).toEqual({ entry: local });
    })
  ));

test("a copy remembers the latest stamp of each device", () => {
  const seen = withSeen(["0000000005-a", "0000000009-b"], { content: "0000000007-a" });
  expect(seen).toEqual(["0000000009-b", "0000000007-a"]);
  expect(["0000000006-a", "0000000008-a", "0000000001-c"].map((stamp) => hasSeen(seen, stamp))).toEqual([true, false, false]);
});
