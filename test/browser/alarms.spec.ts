import { readFileSync } from "node:fs";

import { aBoard, anAlarm, aNote } from "../support/library";
import { button, expect, field, test } from "./support/app";
import { findSeriousViolations } from "./support/axe";
import { card, holdOn } from "./support/canvas";
import { noteText } from "./support/editor";
import { setPasscode } from "./support/lock";
import { leaveApp } from "./support/storage";
import { centreOf, fingers } from "./support/touch";

const boards = [aBoard(), aBoard({ id: "work", name: "Work", order: 2 })];
const notes = [aNote({ id: "n", title: "Dentist", text: "Bring the form" }), aNote({ id: "m", title: "Rent", x: 200 })];

const radio = (scope, name) => scope.getByRole("radio", { name, exact: true });
const chips = (page) => button(page, /^Alarm: /);
const dottedDays = (page) => radio(page, /\d alarms?$/);

async function openUpcoming(page) {
  await page.goto("/search");
  await page.getByText("Alarm", { exact: true }).click();
}

async function expectAccessible(page) {
  expect(await findSeriousViolations(page)).toEqual([]);
}

/** Headless Chromium denies notifications whatever it was granted. */
const setPermission = (page, value) =>
  page.addInitScript(
    (permission) => Object.defineProperty(Notification, "permission", { value: permission, configurable: true }),
    value
  );

test.beforeEach(async ({ page }) => {
  await page.clock.install({ time: new Date("2027-01-07T12:00+01:00") });
  await setPermission(page, "granted");
});

test("acceptance: a sixth alarm is refused, five chips remain, and one can be switched off or deleted", async ({
  page,
  launch,
}) => {
  const alarms = [1, 2, 3, 4, 5].map((day) => anAlarm("n", { start: `2027-02-0${day}T09:00` }));
  await launch({ boards, notes, alarms }, { path: "/note/n" });
  await button(page, "Add alarm").click();
  await button(page, "Save").click();
  await expect(page.getByRole("alert")).toHaveText("A note can hold 5 alarms");
  await button(page, "Close").click();
  await expect(chips(page)).toHaveCount(5);

  await chips(page).first().click();
  await page.getByRole("switch", { name: "Alarm on" }).click();
  await button(page, "Save").click();
  await expect(chips(page).first()).toHaveText("Mon 1 Feb 09:00 · off");
  await chips(page).last().click();
  await button(page, "Delete alarm").click();
  await expect(chips(page)).toHaveCount(4);
});

test("acceptance: weekly on Mon, Wed and Fri from next month has dots only from its start, takes 3 slots, and downloads", async ({
  page,
  launch,
}) => {
  await launch({ boards, notes }, { path: "/note/n" });
  await button(page, "Add alarm").click();
  await button(page, /^Date, /).click();
  await button(page, "Next month").click();
  await radio(page, "Wednesday 10 February").click();
  await button(page, /^Time, /).click();
  await radio(page.getByRole("radiogroup", { name: "Hour" }), "09").click();
  await field(page, "Minute").fill("7");
  await button(page, "Set 09:07").click();
  await radio(page, "Weekly").click();
  for (const name of ["Monday", "Friday"]) await page.getByRole("checkbox", { name }).click();
  await expect(page.getByText("Next: Wed 10 Feb, Fri 12 Feb, Mon 15 Feb at 09:07 · 3 slots")).toBeVisible();
  await page.getByRole("switch", { name: "Add to calendar" }).click();
  await expectAccessible(page);
  const [download] = await Promise.all([page.waitForEvent("download"), button(page, "Save").click()]);
  expect(download.suggestedFilename()).toBe("Dentist.ics");
  expect(readFileSync(await download.path(), "utf8")).toMatch(/DTSTART:20270210T090700.*BYDAY=MO,WE,FR/s);
  await expect(chips(page)).toHaveText("Mon, Wed, Fri · 09:07");

  await page.goto("/calendar");
  const hand = await fingers(page);
  const [x, y] = await centreOf(radio(page, "Saturday 16 January"));
  await hand.press([x, y]);
  await hand.move([[x - 200, y]]);
  await hand.lift();
  await expect(dottedDays(page)).toHaveText(["10", "12", "15", "17", "19", "22", "24", "26"]);
  await radio(page, "Friday 12 February, 1 alarm").click();
  await expect(button(page, "Dentist, 09:07, Home · Mon, Wed, Fri")).toBeVisible();
  await expectAccessible(page);
  await button(page, "Today").click();
  await expect(page.getByRole("heading", { name: "Thursday 7 January" })).toBeVisible();
  await expect(dottedDays(page)).toHaveCount(0);

  await openUpcoming(page);
  await expect(page.getByText("slots used 3 / 64")).toBeVisible();
  await button(page, "Dentist, 09:07, Home · Mon, Wed, Fri · 3 slots").first().click();
  await expect(field(page, "Title")).toHaveValue("Dentist");
});

test("acceptance: a deleted board's alarm is not pending, and is again once the board is restored", async ({
  page,
  launch,
}) => {
  await launch({ boards, notes, alarms: [anAlarm("n")] }, { path: "/boards", device: { boardHistory: ["home", "work"] } });
  await button(page, "More for Home").click();
  await button(page, "Delete").click();
  await expect(button(page, "Work, switch board")).toBeVisible();
  await button(page, "Settings").click();
  await button(page, /^Check my reminders/).click();
  await expect(page.getByText("0 notifications pending")).toBeVisible();

  await page.goto("/trash");
  await button(page, "Restore Home").click();
  await button(page, "Settings").click();
  await button(page, /^Check my reminders/).click();
  await expect(page.getByText("1 notification pending")).toBeVisible();
  await button(page, "Test alarm in 10 seconds").click();
  await expect(page.getByText("2 notifications pending").or(page.getByRole("alert"))).toBeVisible();
  await page.clock.fastForward(10_000);
  await expect(page.getByRole("alert")).toContainText("Test alarm");
});

test("bad entries are refused beside their fields and kept, and without permission an alarm saves as inactive", async ({
  page,
  launch,
}) => {
  await setPermission(page, "denied");
  await launch({ boards, notes }, { path: "/note/n" });
  await button(page, "Add alarm").click();
  await expect(page.getByRole("alert")).toContainText("Notifications are blocked");
  await button(page, /^Date, /).click();
  await radio(page, "Tuesday 5 January").click();
  await button(page, "Save").click();
  await expect(page.getByText("That time has passed.")).toBeVisible();

  await radio(page, "Weekly").click();
  await page.getByRole("checkbox", { name: "Tuesday" }).click();
  await button(page, "Ends, Never").click();
  await radio(page, "Monday 4 January").click();
  await button(page, "Save").click();
  await expect(page.getByRole("alert")).toContainText(["Pick at least one weekday.", "The end is before the start."]);
  await expect(button(page, /^Starts, Tue,? 5 Jan 2027/)).toBeVisible();

  await radio(page, "None").click();
  await button(page, "Tomorrow morning").click();
  await button(page, "Save").click();
  await expect(chips(page)).toHaveText("Tomorrow 09:00 · inactive, no permission");
});

/** Opens the canvas once an alarm of `notes[0]` is scheduled for 13:00. An earlier clock change would make it a missed one. */
async function launchWithPendingAlarm(page, launch, notes) {
  await launch(
    { boards, notes, alarms: [anAlarm(notes[0].id, { start: "2027-01-07T13:00" })] },
    { path: "/settings/reminders" }
  );
  await expect(page.getByText("1 notification pending")).toBeVisible();
  await button(page, "Back").click();
}

test("an alarm rings without interrupting typing, snoozes, and opens its note", async ({ page, launch }) => {
  await launchWithPendingAlarm(page, launch, notes);
  await card(page, "Rent").click();
  await expect(noteText(page)).toBeFocused();
  await field(page, "Title").click();
  await page.clock.fastForward("01:00:00");
  await expect(page.getByRole("alert")).toContainText("Dentist13:00 · Bring the form");
  await expect(field(page, "Title")).toBeFocused();

  await button(page, "Snooze 10 min").click();
  await expect(page.getByRole("status")).toContainText("Snoozed until 13:1");
  await expect(page.getByRole("alert")).toBeHidden();
  await page.clock.fastForward("10:00");
  await button(page, "Open note").click();
  await expect(field(page, "Title")).toHaveValue("Dentist");
});

test("a ringing alarm can be answered above an open sheet", async ({ page, launch }) => {
  await launchWithPendingAlarm(page, launch, notes);
  await button(page, "Canvas tools").click();
  await page.clock.fastForward("01:00:00");
  await button(page.getByRole("alert"), "Done").click();
  await expect(page.getByRole("alert")).toBeHidden();
  await expect(page.getByRole("dialog")).toBeVisible();
});

test("the banner hides an untitled note's text when the note is locked", async ({ page, launch }) => {
  await launchWithPendingAlarm(page, launch, [aNote({ title: "", text: "Safe code 1357" })]);
  await page.clock.fastForward("01:00:00");
  await expect(page.getByRole("alert")).toContainText("Safe code 1357");

  await button(await holdOn(page, button(page, /Safe code 1357/)), "Lock").click();
  await setPasscode(page);

  await expect(page.getByRole("alert")).toContainText("Untitled");
  await expect(page.getByText("Safe code 1357")).toHaveCount(0);
});

test("an alarm that came while the app was closed opens its note that day, and older ones are listed as missed", async ({
  page,
  launch,
}) => {
  const alarms = [anAlarm("n", { start: "2027-01-07T13:00" }), anAlarm("m", { start: "2027-01-08T09:00" })];
  async function returnAt(time) {
    await leaveApp(page);
    await page.clock.setSystemTime(new Date(`${time}+01:00`));
    await page.goto("/");
  }
  await launch({ boards, notes, alarms }, { path: "/calendar" });
  await radio(page, "Friday 8 January, 1 alarm").click();
  await button(page, "Rent, 09:00, Home · once").click();
  await expect(field(page, "Title")).toHaveValue("Rent");

  await returnAt("2027-01-07T18:00");
  await expect(field(page, "Title")).toHaveValue("Dentist");
  await expect(chips(page)).toHaveText("Today 13:00 · passed");

  await returnAt("2027-01-09T08:00");
  await button(page.getByRole("region", { name: "Missed" }), "Rent, 09:00, Yesterday").click();
  await expect(field(page, "Title")).toHaveValue("Rent");
});
