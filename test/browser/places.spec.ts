import { aBoard, aNote } from "../support/library";
import { aPlace, MARKET, northOfMarket } from "../support/places";
import { button, expect, field, test } from "./support/app";
import { findSeriousViolations } from "./support/axe";
import { insert } from "./support/editor";
import { readStored } from "./support/storage";

const LIBRARY = { boards: [aBoard()], notes: [aNote({ id: "milk", title: "Oat milk", text: "Two cartons" })] };
const moveTo = (context, { lat, lng }) => context.setGeolocation({ latitude: lat, longitude: lng, accuracy: 10 });

async function openSheet(page) {
  await insert(page, "Location reminder");
  return page.getByRole("dialog", { name: "Remind me at a place" });
}

test("a reminder rings once on walking into its circle, and opens its note", async ({ page, context, launch }) => {
  await context.grantPermissions(["geolocation"]);
  await moveTo(context, northOfMarket(440));
  await launch(LIBRARY, { path: "/note/milk" });
  const sheet = await openSheet(page);
  await field(sheet, "Coordinates or link").fill("52,52 13,405");
  await field(sheet, "Name").fill("Market");
  await sheet.getByRole("slider", { name: "Radius" }).press("ArrowLeft");
  await expect(sheet.getByRole("img", { name: /circle of 150 m/ })).toBeVisible();
  await expect(sheet.getByText("You, 440 m away")).toBeVisible();
  expect(await findSeriousViolations(page)).toEqual([]);
  await button(sheet, "Save").click();
  await expect(button(page, "At Market")).toBeVisible();

  // The sheet shows each position once it has been acted on, so the test can wait for that.
  const walk = async (...distances) => {
    await button(page, "At Market").click();
    for (const metres of distances) {
      await moveTo(context, northOfMarket(metres));
      await expect(sheet.getByText(`You, ${metres} m away`)).toBeVisible();
    }
    await button(sheet, "Close").click();
  };
  const ring = page.getByRole("alert").filter({ hasText: "You have arrived at Market." });
  await walk(300, 200);
  await expect(ring).toBeHidden();
  await button(page, "Back").click();
  await expect(field(page, "Title")).toBeHidden();

  await moveTo(context, northOfMarket(100));
  await ring.getByRole("button", { name: /^Open/ }).click();
  await expect(field(page, "Title")).toHaveValue("Oat milk");
  await walk(170, 140, 600, 50, 60);
  await expect(ring).toBeHidden();
});

test("the sheet says what is wrong, keeps what was entered, and saves nothing without permission", async ({
  page,
  context,
  launch,
}) => {
  await context.grantPermissions([]);
  await launch(LIBRARY, { path: "/note/milk" });
  const sheet = await openSheet(page);
  await field(sheet, "Name").fill("Market");
  for (const [typed, message] of [
    ["91, 13.405", "A latitude runs"],
    ["the market", "No coordinates found"],
    ["52.52, 13.405", "Not saved"],
  ]) {
    await field(sheet, "Coordinates or link").fill(typed);
    await button(sheet, "Save").click();
    await expect(sheet.getByText(message)).toBeVisible();
    await expect(field(sheet, "Coordinates or link")).toHaveValue(typed);
  }
  await expect(sheet.getByText("This browser keeps your location from Corkbell")).toBeVisible();

  await button(sheet, "Close").click();
  await expect(field(await openSheet(page), "Name")).toHaveValue("Market");
  expect(await readStored(page, (reader) => reader.all("locationReminders"))).toEqual([]);
});

test("Places lists reminders by distance with their state, and a locked note by its title alone", async ({
  page,
  context,
  launch,
}) => {
  await context.grantPermissions(["geolocation"]);
  await moveTo(context, northOfMarket(440));
  const notes = [
    ...LIBRARY.notes,
    aNote({ id: "keys", title: "Keys", y: 200 }),
    aNote({ id: "gift", title: "Gift", locked: true, y: 400 }),
  ];
  const locationReminders = [
    aPlace("keys", { name: "Home", ...northOfMarket(3000), trigger: "leave", active: false }),
    aPlace("gift", { name: "Jeweller", ...northOfMarket(450) }),
    aPlace("milk"),
  ];
  const savedPlaces = [{ id: "work", name: "Work", ...northOfMarket(-900), radiusM: 500 }];
  await launch({ ...LIBRARY, notes, locationReminders, savedPlaces }, { path: "/places" });

  const rows = page.getByRole("button", { name: /^(Oat milk|Keys|Gift)/ });
  await expect(rows).toHaveText(["Oat milkAt Market440 m awayWatching", "KeysLeaving Home2.6 km awayOff", "GiftLocked"]);
  expect(await page.content()).not.toContain("Jeweller");
  expect(await findSeriousViolations(page)).toEqual([]);

  await rows.first().click();
  const sheet = await openSheet(page);
  await button(sheet, "Work").click();
  await expect(sheet.getByRole("slider", { name: "Radius" })).toHaveValue("500");
  await moveTo(context, MARKET);
  await button(page.getByRole("alert"), "Done").click();
  await expect(sheet.getByText("You, 900 m away")).toBeVisible();
  await button(sheet, "Here").click();
  await expect(field(sheet, "Coordinates or link")).toHaveValue("52.52, 13.405");
  await expect(field(sheet, "Name")).toHaveValue("");
  await button(sheet, "Close").click();

  await context.clearPermissions();
  await page.reload();
  await expect(button(page, "At Market · No permission")).toBeVisible();
});
