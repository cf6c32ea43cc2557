import { aBoard, anAlarm, anAttachment, aNote } from "../support/library";
import { button, expect, test, waitForBackNavigation } from "./support/app";
import { card, holdOn } from "./support/canvas";
import { noteText } from "./support/editor";
import { gate, passcodeSettings, setPasscode, tapCode } from "./support/lock";

const MARKER = "zanzibar";
const safe = (fields) => aNote({ id: "n", title: "Safe", text: `safe ${MARKER}`, ...fields });
const lockedLibrary = async () => ({ boards: [aBoard()], notes: [safe({ locked: true })], settings: await passcodeSettings() });

/** All that the page and its frames hold, as markup and as a screen reader finds it. */
async function expectNoMarker(page) {
  const markup = await Promise.all(
    page.frames().map((frame) => frame.evaluate(() => document.body?.innerHTML).catch(() => ""))
  );
  expect([...markup, await page.locator("body").ariaSnapshot()].join().includes(MARKER)).toBe(false);
}

test("acceptance: a locked note opens to the Lock Gate, and five wrong codes bring a 60-second wait", async ({
  page,
  launch,
}) => {
  await page.clock.install();
  await launch({ boards: [aBoard()], notes: [safe()] });
  await button(await holdOn(page, card(page, "Safe")), "Lock").click();
  await expect(page.getByText("a forgotten passcode cannot be reset")).toBeVisible();
  await setPasscode(page);
  await expect(card(page, "Safe")).not.toContainText(MARKER);

  await card(page, "Safe").click();
  await expect(gate(page)).toBeVisible();
  for (const left of [4, 3, 2, 1]) {
    await tapCode(page, "1111");
    await expect(page.getByRole("alert")).toContainText(`Wrong passcode. ${left}`);
  }
  await tapCode(page, "1111");
  await expect(page.getByRole("alert")).toHaveText(/Wait (60|5\d) seconds/);

  await page.clock.setSystemTime(Date.now() + 86_400_000);
  await page.reload();
  await expect(page.getByRole("alert")).toContainText("Too many tries");
  await expect(button(page, "4")).toBeDisabled();
  await page.clock.fastForward(60_000);
  await tapCode(page);
  await expect(noteText(page)).toHaveText(`safe ${MARKER}`);
});

test("a note locks again when it is closed and when the app leaves the front, with what was typed saved", async ({
  page,
  launch,
}) => {
  await launch(await lockedLibrary());
  await card(page, "Safe").click();
  await expect(gate(page)).toBeVisible();
  await page.keyboard.type("4821");
  await noteText(page).click();
  await page.keyboard.press("Control+End");
  await page.keyboard.type(" key");
  await expect(noteText(page)).toHaveText(`safe ${MARKER} key`);

  for (const value of ["hidden", "visible"]) {
    await page.evaluate((state) => {
      Object.defineProperty(document, "visibilityState", { value: state, configurable: true });
      document.dispatchEvent(new Event("visibilitychange"));
    }, value);
  }
  await expect(gate(page)).toBeVisible();
  await expect(() => expectNoMarker(page)).toPass({ timeout: 20_000 });
  await tapCode(page);
  await expect(noteText(page)).toHaveText(`safe ${MARKER} key`);

  await button(page, "Back").click();
  await card(page, "Safe").click();
  await expect(gate(page)).toBeVisible();
  await expect(() => expectNoMarker(page)).toPass({ timeout: 20_000 });
});

test("a locked note's words are on no screen and in no notification, and every route to it has the gate", async ({
  page,
  context,
  launch,
}) => {
  await context.grantPermissions(["notifications"]);
  await page.addInitScript(() => {
    // A page that has the focus rings with its banner alone.
    document.hasFocus = () => false;
    window.notified = [];
    window.Notification = new Proxy(Notification, {
      construct: (Real, args) => (window.notified.push(args), new Real(...args)),
    });
  });
  await page.clock.install({ time: new Date("2027-05-03T08:00:00+02:00") });
  await launch({
    ...(await lockedLibrary()),
    notes: [
      safe({ locked: true, pinned: true }),
      safe({ id: "old", title: "", locked: true, deletedAt: Date.UTC(2027, 4, 2) }),
    ],
    alarms: [anAlarm("n", { start: "2027-05-03T09:00" })],
    attachments: [anAttachment("n", { name: `${MARKER}.pdf`, ocrText: MARKER })],
    linkCards: [
      { id: "l", noteId: "n", url: `https://${MARKER}.test`, title: MARKER, imageKey: null, siteName: null, createdAt: 1 },
    ],
    locationReminders: [
      { id: "p", noteId: "n", name: MARKER, lat: 1, lng: 1, radiusM: 100, trigger: "enter", active: true, createdAt: 1 },
    ],
  });

  async function expectGateBehind(control = button(page, /Safe/).first()) {
    await control.waitFor();
    await expectNoMarker(page);
    await control.click();
    await expect(gate(page)).toBeVisible();
    await expectNoMarker(page);
    await button(page.getByRole("dialog"), "Back").click();
    await waitForBackNavigation(page);
  }

  await expectGateBehind();
  await button(page, "List view").click();
  await expectGateBehind();
  for (const path of ["/favourites", "/calendar", "/places"]) {
    await page.goto(path);
    await expectGateBehind();
  }

  await page.goto("/search");
  await page.getByRole("textbox", { name: /^Search/ }).fill("safe");
  await expectGateBehind();
  await page.getByRole("textbox", { name: /^Search/ }).fill(MARKER.slice(0, -1));
  await expect(page.getByText("No matches")).toBeVisible();
  await expectNoMarker(page);

  for (const [path, shown] of [
    ["/history/n", gate(page)],
    ["/trash", button(page, "Restore Untitled note")],
  ]) {
    await page.goto(path);
    await shown.waitFor();
    await expectNoMarker(page);
  }

  await page.goto("/calendar");
  await button(page, /Safe/).waitFor();
  await page.clock.fastForward("01:00:00");
  await expectGateBehind(button(page, /^Open/));
  const notified = JSON.stringify(await page.evaluate(() => window.notified));
  expect(notified).toContain("Safe");
  expect(notified).not.toContain(MARKER);
});
