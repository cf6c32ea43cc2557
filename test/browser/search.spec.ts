import AxeBuilder from "@axe-core/playwright";

import { aBoard, anAlarm, anAttachment, aNote } from "../support/library";
import { tagRecords } from "../support/tags";
import { button, expect, field, test } from "./support/app";
import { card } from "./support/canvas";

const library = {
  boards: [aBoard(), aBoard({ id: "work", name: "Work", order: 2 })],
  notes: [
    aNote({ id: "march", boardId: "work", title: "Send the March invoice", text: "Add the costs.", pinned: true }),
    aNote({ id: "logins", boardId: "work", title: "Invoice logins", text: "safe 9137", locked: true, x: 200 }),
    aNote({ id: "boiler", title: "Boiler service" }),
    aNote({ id: "hotel", boardId: "work", title: "Hotel", text: "Ask for an invoice, Große Straße 4.", x: 9000, y: -7000 }),
  ],
  attachments: [anAttachment("boiler", { kind: "photo", ocrText: "annual check, INVOICE no. 2291" })],
  alarms: [anAlarm("march"), anAlarm("boiler")],
  ...tagRecords({ money: ["march", "boiler", "logins"], secret: ["logins"] }),
};

const query = (page) => field(page, "Search all notes");
const results = (page) => page.getByRole("button", { name: /, (Home|Work)$/ });
const expectResults = (page, names) =>
  expect.poll(() => results(page).evaluateAll((rows) => rows.map((row) => row.ariaLabel))).toEqual(names);

test("a few letters find a note, and coming back from it leaves the canvas on its card", async ({ page, launch }) => {
  await launch(library);
  await button(page, "Search").click();
  await expect(query(page)).toBeFocused();
  await page.keyboard.type("invoice");
  await expectResults(page, [
    "Send the March invoice, Pinned, Add the costs., Work",
    "Invoice logins, Locked, Work",
    "Boiler service, annual check, INVOICE no. 2291, Found in a photo, Home",
    "Hotel, Ask for an invoice, Große Straße 4., Work",
  ]);
  await expect(results(page).nth(1)).toHaveText("Invoice loginsLockedWork");
  expect((await new AxeBuilder({ page }).withTags(["wcag2a", "wcag2aa"]).analyze()).violations).toEqual([]);

  await query(page).fill("9137");
  await expect(page.getByRole("heading", { name: "No matches" })).toBeVisible();
  await query(page).fill("strase");
  await button(page, "Search for “straße”").click();
  await results(page).getByText("Straße", { exact: true }).click();
  await expect(field(page, "Title")).toHaveValue("Hotel");

  await button(page.getByRole("main", { name: "Note" }), "Back").click();
  await expect(field(page, "Title")).toBeHidden();
  await expect(query(page)).toHaveValue("straße");
  await button(page, "Back").click();
  await expect(card(page, "Hotel")).toBeInViewport();
});

test("the Tag, Board and Alarm filters combine", async ({ page, launch }) => {
  await launch(library, { path: "/search" });
  await button(page, "Tag").click();
  await expect(page.getByRole("dialog").getByRole("button", { name: /^#/ })).toHaveText(["money2 notes"]);
  await button(page, "#money, 2 notes").click();
  await expect(results(page)).toHaveText([/^Send the March/, /^Boiler/]);

  await button(page, "Alarm").click();
  await expect(page.getByText(/slots used/i)).toBeVisible();
  await expect(button(page, /Send the March invoice/)).toBeVisible();
  await button(page, "Board").click();
  await page.getByRole("radio", { name: "Home" }).click();
  await expect(button(page, /Send the March invoice/)).toBeHidden();
  await expect(button(page, /Boiler service/)).toContainText("1 slot");

  await button(page, "Alarm, remove filter").click();
  await expect(results(page)).toHaveText([/^Boiler/]);
  await query(page).fill("hotel");
  await expect(page.getByRole("heading", { name: "No matches" })).toBeVisible();
});

test("the last ten searches can be picked again and cleared, and any paste is only text", async ({ page, launch }) => {
  const recentSearches = Array.from({ length: 10 }, (_, index) => `old ${index}`);
  const recent = page.getByRole("group", { name: "Recent searches" });
  await launch(library, { path: "/search", device: { recentSearches } });
  await query(page).fill(`"%_* [(🎂 <b>`.repeat(800));
  await expect(page.getByRole("heading", { name: "No matches" })).toBeVisible();
  await query(page).fill(" Boiler ");
  await page.keyboard.press("Enter");
  await button(page, "Clear the field").click();
  await expect(recent.getByRole("button")).toHaveText(["Clear", "Boiler", ...recentSearches.slice(0, 9)]);

  await button(recent, "Boiler").click();
  await expect(results(page)).toHaveText([/^Boiler/]);
  await button(page, "Clear the field").click();
  await button(page, "Clear recent searches").click();
  await expect(page.getByRole("heading", { name: "Find any note" })).toBeVisible();
});

test("a long list of results scrolls to its last note, and a new query starts at the top", async ({ page, launch }) => {
  const notes = Array.from({ length: 120 }, (_, index) => aNote({ title: `Errand ${index + 1}`, updatedAt: -index }));
  await launch({ boards: [aBoard()], notes }, { path: "/search" });
  await query(page).fill("err");
  await button(page, "Errand 3, Home").hover();
  await expect(async () => {
    await page.mouse.wheel(0, 20_000);
    await expect(button(page, "Errand 120, Home")).toBeInViewport({ timeout: 300 });
  }).toPass();

  await query(page).fill("erra");
  await expect(button(page, "Errand 1, Home")).toBeInViewport();
});
