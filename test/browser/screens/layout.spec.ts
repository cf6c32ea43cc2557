import { aBoard, anAlarm, aNote } from "../../support/library";
import { button, expect, test } from "../support/app";
import { card } from "../support/canvas";
import { passcodeSettings } from "../support/lock";
import { bring } from "../support/media";

const boards = [aBoard()];
const notes = [aNote({ id: "dentist", title: "Dentist" })];

const expectInViewport = (locator) => expect(locator).toBeInViewport({ ratio: 0.99 });

test("a sheet keeps its main action in view under 40 boards", async ({ page, launch }) => {
  const otherBoards = Array.from({ length: 40 }, (_, index) => aBoard({ id: `board${index}`, name: `Board ${index}` }));
  await launch({ boards: [...boards, ...otherBoards], notes });
  await card(page, "Dentist").waitFor();
  await bring(page, { "text/plain": "Call the plumber" });
  await expectInViewport(button(page, "Save"));
});

test("a sheet keeps Close in view beside a title without spaces", async ({ page, launch }) => {
  await launch({ boards: [aBoard({ name: "W".repeat(60) })] }, { path: "/boards" });
  await button(page, /^More for/).click();
  await expectInViewport(button(page, "Close"));
});

test.describe("in landscape", () => {
  test.use({ viewport: { width: 844, height: 390 } });

  test("the first run shows its form without scrolling", async ({ page }) => {
    await page.goto("/");
    await expectInViewport(button(page, "Create board"));
  });

  test("the lock gate shows its whole keypad", async ({ page, launch }) => {
    await launch(
      { boards, notes: [aNote({ id: "diary", locked: true })], settings: await passcodeSettings() },
      { path: "/note/diary" }
    );
    await expectInViewport(button(page, "1"));
    await expectInViewport(button(page, "0"));
  });

  test("the calendar shows a day's alarms beside the month", async ({ page, launch }) => {
    await page.clock.install({ time: "2027-02-10T08:00+01:00" });
    await launch({ boards, notes, alarms: [anAlarm("dentist", { start: "2027-02-10T14:30" })] }, { path: "/calendar" });
    await expectInViewport(page.getByRole("radiogroup"));
    await expectInViewport(button(page, /^Dentist/));
  });
});
