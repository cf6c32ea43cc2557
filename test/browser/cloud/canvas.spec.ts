import { aBoard, aNote } from "../../support/library";
import { expect, newAddress, signIn, syncMark, test } from "../support/account";
import { button, field } from "../support/app";
import { card, holdOn, lookingAt } from "../support/canvas";

test.beforeEach(async ({ page, secondDevice, launch }) => {
  const address = newAddress();
  const notes = [aNote({ title: "Flights", x: 60, y: 200 }), aNote({ title: "Hotel", x: 120, y: 420 })];
  await launch({ boards: [aBoard()], notes }, lookingAt());
  await launch({ boards: [aBoard()] }, { page: secondDevice, ...lookingAt() });
  for (const device of [page, secondDevice]) {
    await signIn(device, address);
    await expect(syncMark(device)).toBeVisible();
  }
});

test("a frame appears on a second device", async ({ page, secondDevice }) => {
  await button(await holdOn(page, card(page, "Flights")), "Select").click();
  await card(page, "Hotel").tap();
  await button(page, "More for the selection").click();
  await button(page, "Put in a frame").click();
  await field(page, "Frame name").fill("Lisbon");
  await button(page, "Create frame").click();
  await expect(button(secondDevice, "Lisbon, frame")).toBeVisible();
});

test("a connector appears on a second device", async ({ page, secondDevice }) => {
  await button(await holdOn(page, card(page, "Flights")), "Connect").click();
  await card(page, "Hotel").tap();
  await expect(button(secondDevice, "Connector from Flights to Hotel")).toBeVisible();
});
