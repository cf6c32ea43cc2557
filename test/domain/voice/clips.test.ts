import fc from "fast-check";
import { expect, test } from "vitest";

import { formatDuration, formatLength } from "@/domain/voice/clips";
import { drawnLevels, levelOfDecibels, resampleLevels } from "@/domain/voice/levels";

test("lengths read as a clock does", () => {
  expect([0, 42.9, 60, 3599, 3725].map(formatDuration)).toEqual(["0:00", "0:42", "1:00", "59:59", "1:02:05"]);
  expect([null, 0.2, 59.6].map(formatLength)).toEqual(["", "0:01", "1:00"]);
});

test("levels run from silence to full", () => {
  expect([-Infinity, -160, -25, 0, 3].map(levelOfDecibels)).toEqual([0, 0, 0.5, 1, 1]);
  expect(resampleLevels([0, 1, 1, 1], 2)).toEqual([0.5, 1]);
  expect(resampleLevels([0, 1], 4)).toEqual([0, 0, 1, 1]);
});

test("any stored levels draw as exactly the bars asked for, none taller than the waveform", () => {
  fc.assert(
    fc.property(fc.array(fc.double({ min: -5, max: 5, noNaN: true })), fc.integer({ min: 1, max: 200 }), (levels, count) => {
      const bars = resampleLevels(drawnLevels(levels), count);
      expect(bars.filter((bar) => bar >= 0 && bar <= 1)).toHaveLength(count);
    })
  );
});
