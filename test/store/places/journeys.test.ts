import { expect, test } from "vitest";

import { QUIET_MS } from "@/domain/places/crossings";
import { distanceM } from "@/domain/places/geo";
import { EXIT_MARGIN_M } from "@/domain/places/regions";

import { cityReminders, journey, NOISE_M } from "../../../dev/traveller";
import { phone } from "../../fakes/packages/expo-location";
import { phoneWith } from "./device";

const DOUBT_M = NOISE_M + 1;

/** Judges one reminder's rings by where the traveller truly was. Within the noise of an edge, either answer is right. */
function judge(reminder, steps, ringTimes) {
  const verdict = { crossings: 0, missed: [], unfounded: [] };
  let [surelyAway, possiblyAway, lastRing] = [null, false, -Infinity];

  for (const { truth, at } of steps) {
    const beyondEdge = distanceM(truth, reminder) - reminder.radiusM;
    // How far past the line whose crossing rings. The way back counts from the other side of the exit margin.
    const past = reminder.trigger === "enter" ? -beyondEdge : beyondEdge - EXIT_MARGIN_M;
    const rings = ringTimes.filter((time) => time === at).length;
    if (rings > 0) {
      if (rings > 1 || !possiblyAway || past < -DOUBT_M || at - lastRing < QUIET_MS) verdict.unfounded.push([reminder.id, at]);
      [possiblyAway, lastRing] = [false, at];
    }
    if (past > DOUBT_M && surelyAway !== null) {
      verdict.crossings += 1;
      if (lastRing <= surelyAway - QUIET_MS) verdict.missed.push([reminder.id, at]);
      surelyAway = null;
    }
    if (past < -EXIT_MARGIN_M - DOUBT_M) surelyAway = at;
    if (past < -EXIT_MARGIN_M + DOUBT_M) possiblyAway = true;
  }
  return verdict;
}

test.each([
  [1, "ios"],
  [2, "android"],
  [3, "ios"],
])("journey %i past 200 reminders, on %s with the app closed, rings every real visit and nothing else", async (seed, os) => {
  const reminders = cityReminders(200, seed);
  const route = journey(reminders, 10, seed);
  const device = await phoneWith(reminders, { os, at: route[0].measured });
  const steps = route.map((step) => ({ ...step, at: device.clock.now + step.seconds * 1000 }));

  for (const { at, measured } of steps.slice(1)) {
    device.close();
    await device.goTo(measured, { minutes: (at - device.clock.now) / 60_000, accuracy: NOISE_M });
  }

  const timesOf = (reminder) => device.rung.filter(({ noteId }) => noteId === reminder.noteId).map(({ at }) => at);
  const verdicts = reminders.map((reminder) => judge(reminder, steps, timesOf(reminder)));
  expect(verdicts.flatMap(({ missed }) => missed)).toEqual([]);
  expect(verdicts.flatMap(({ unfounded }) => unfounded)).toEqual([]);
  expect(verdicts.filter(({ crossings }) => crossings > 0).length).toBeGreaterThan(20);
  expect(phone.mostRegions).toBe(20);
});
