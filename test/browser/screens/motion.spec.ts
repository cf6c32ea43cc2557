import { aBoard, aNote } from "../../support/library";
import { button, expect, test } from "../support/app";
import { lookingAt, zoomReadout } from "../support/canvas";

const LIBRARY = { boards: [aBoard()], notes: [aNote({ title: "Oat milk" })] };
const FRAME_MS = 16;

/**
 * Presses `control`, and steps the paused clock by frames until `readValue` returns `finalValue`.
 * Returns the distinct values before that one.
 */
async function recordIntermediateValues(page, control, readValue, finalValue) {
  await control.waitFor();
  await page.clock.pauseAt("2027-01-07T13:00Z");
  await control.press("Enter");
  const values = new Set();
  for (let value = await readValue(); value !== finalValue; value = await readValue()) {
    values.add(value);
    await page.clock.runFor(FRAME_MS);
  }
  return [...values];
}

async function countSheetFrames(page) {
  const readPosition = () =>
    page.evaluate(() => {
      const box = document.querySelector("[aria-modal] h1")?.closest("[style*=translateY]").getBoundingClientRect();
      const lastRow = [...document.querySelectorAll("[aria-modal] button")].at(-1);
      if (!box || box.top >= innerHeight) return "closed";
      return lastRow.getBoundingClientRect().bottom <= innerHeight ? "open" : box.top;
    });
  const positions = await recordIntermediateValues(page, button(page, "Canvas tools"), readPosition, "open");
  return positions.filter((position) => position !== "closed").length;
}

async function countCameraFrames(page) {
  const zooms = await recordIntermediateValues(page, zoomReadout(page), () => zoomReadout(page).textContent(), "100%");
  return zooms.filter((zoom) => zoom !== "50%").length;
}

for (const [subject, countFrames] of Object.entries({ "a sheet": countSheetFrames, "the camera": countCameraFrames })) {
  for (const [reducedMotion, isAnimated] of Object.entries({ reduce: false, "no-preference": true })) {
    test(`${subject} ${isAnimated ? "animates" : "does not animate"} with prefers-reduced-motion: ${reducedMotion}`, async ({
      page,
      launch,
    }) => {
      await page.emulateMedia({ reducedMotion });
      await page.clock.install({ time: "2027-01-07T12:00Z" });
      await launch(LIBRARY, lookingAt(0.5));
      expect((await countFrames(page)) > 0).toBe(isAnimated);
    });
  }
}
