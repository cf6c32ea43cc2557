import { aBoard, aNote } from "../../support/library";
import { button, expect, test } from "../support/app";
import { card, noteText } from "../support/editor";

test.beforeEach(({ launch }) => launch({ boards: [aBoard()], notes: [aNote({ title: "Dentist" })] }));

test("Escape closes the editor and returns the focus to the note's card", async ({ page }) => {
  await card(page, "Dentist").press("Enter");
  await expect(noteText(page)).toBeFocused();
  await page.keyboard.press("Escape");
  await expect(card(page, "Dentist")).toBeFocused();
});

test("Back returns the focus to the button that opened the screen", async ({ page }) => {
  await button(page, "Settings").press("Enter");
  await button(page, "Back").press("Enter");
  await expect(button(page, "Settings")).toBeFocused();
});

test("a card stays in the tab order after its menu closes", async ({ page }) => {
  await card(page, "Dentist").press("ContextMenu");
  await expect(page.getByRole("dialog", { name: "Dentist" })).toBeVisible();
  await page.keyboard.press("Escape");
  await expect(page.getByRole("dialog")).toHaveCount(0);
  await expect(card(page, "Dentist")).toBeFocused();
  await expect(card(page, "Dentist")).toHaveJSProperty("tabIndex", 0);
});
