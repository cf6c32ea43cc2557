import { aBoard, aNote } from "../../support/library";
import { expect, newAddress, signIn, syncMark, test } from "../support/account";
import { button, field } from "../support/app";
import { card, noteText, openCard } from "../support/editor";

test.beforeEach(async ({ page, secondDevice, launch }) => {
  const address = newAddress();
  await launch({ boards: [aBoard()], notes: [aNote({ title: "Shopping", text: "milk" })] });
  await launch({}, { page: secondDevice, device: { boardHistory: ["home"] } });
  for (const device of [page, secondDevice]) {
    await signIn(device, address);
    await expect(syncMark(device)).toBeVisible();
  }
});

test("acceptance: a note made in airplane mode appears on a second device within 30 seconds of reconnecting", async ({
  page,
  secondDevice,
}) => {
  await openCard(page, "Shopping");
  await button(page, "Back").click();
  await page.context().setOffline(true);
  await button(page, "New note").click();
  await field(page, "Title").fill("Written in the air");
  await button(page, "Back").click();
  await syncMark(page, "Offline").click();
  await expect(page.getByText("Your changes are safe on this device")).toBeVisible();
  await expect(page.getByText("1 change", { exact: true })).toBeVisible();
  await expect(card(secondDevice, "Written in the air")).toBeHidden();

  await page.context().setOffline(false);
  await expect(card(secondDevice, "Written in the air")).toBeAttached({ timeout: 30_000 });
  await expect(page.getByText("Everything is synced")).toBeVisible();
});

test("a conflict's badge leads to the losing copy with its device, and goes once that was seen", async ({
  page,
  secondDevice,
}) => {
  for (const device of [page, secondDevice]) await openCard(device, "Shopping");
  await noteText(secondDevice).fill("milk and bread");
  await expect(noteText(page)).toHaveText("milk and bread");

  // Both, since Chromium's offline mode leaves an open stream running.
  for (const device of [page, secondDevice]) await device.context().setOffline(true);
  for (const [device, text] of [
    [secondDevice, "oat milk"],
    [page, "milk and eggs"],
  ]) {
    await noteText(device).fill(text);
    await button(device, "Back").click();
    await expect(device.getByRole("group", { name: "Canvas" })).toContainText(text);
  }
  for (const device of [page, secondDevice]) await device.context().setOffline(false);
  await expect(card(secondDevice, "Shopping.*Changed on two devices")).toBeVisible();

  await openCard(page, "Shopping");
  await expect(noteText(page)).toHaveText("milk and eggs");
  await button(page, "See the other copy").click();
  await expect(page.getByRole("article", { name: "Version preview" })).toContainText("oat milk");
  await expect(page.getByRole("dialog")).toContainText(/written on: (?!This device|Another device)/);
  await expect(card(secondDevice, "Shopping")).not.toHaveAccessibleName(/Changed on two devices/);
});
