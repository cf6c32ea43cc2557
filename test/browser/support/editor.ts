import { expect } from "@playwright/test";

/** The note's text, inside the editor's frame. */
export const noteText = (page) => page.frameLocator('iframe[title="Note text"]').getByRole("textbox", { name: "Note text" });

export const card = (page, title) => page.getByRole("button", { name: new RegExp(`^${title}`) });

/** Opens a card, and waits for the caret. */
export async function openCard(page, title) {
  await card(page, title).click();
  await expect(noteText(page)).toBeFocused();
}

/** Chooses from the toolbar's "+": Photo, Camera, Document, Voice memo, Link, Drawing, Alarm, Location reminder or Tags. */
export async function insert(page, name) {
  await page.getByRole("button", { name: "Insert", exact: true }).click();
  await page.getByRole("dialog").getByRole("button", { name, exact: true }).click();
}

/** Pastes `{ "text/html": ..., "text/plain": ... }` at the caret. */
export const paste = (page, flavours) =>
  noteText(page).evaluate((text, entries) => {
    const clipboardData = new DataTransfer();
    for (const [type, data] of entries) clipboardData.setData(type, data);
    text.dispatchEvent(new ClipboardEvent("paste", { clipboardData, bubbles: true, cancelable: true }));
  }, Object.entries(flavours));
