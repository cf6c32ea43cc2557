import { expect } from "@playwright/test";

import { card } from "./canvas";

export { card };

/** The note's text, inside the editor's frame. */
export const noteText = (page) => page.frameLocator('iframe[title="Note text"]').getByRole("textbox", { name: "Note text" });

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
export const pasteInto = (target, flavours) =>
  target.evaluate((text, entries) => {
    const clipboardData = new DataTransfer();
    for (const [type, data] of entries) clipboardData.setData(type, data);
    text.dispatchEvent(new ClipboardEvent("paste", { clipboardData, bubbles: true, cancelable: true }));
  }, Object.entries(flavours));

export const paste = (page, flavours) => pasteInto(noteText(page), flavours);
