import { expect } from "@playwright/test";

import { centreOf, fingers } from "./touch";

export const canvas = (page) => page.getByRole("group", { name: "Canvas" });
export const card = (page, title) => canvas(page).getByRole("button", { name: new RegExp(`^${title}(,|$)`) });
export const zoomReadout = (page) => page.getByRole("button", { name: /^Zoom .*, reset to actual size$/ });

/** Launch options that put the board's origin at the screen's top left corner, or else `x` and `y` at its centre. */
export const lookingAt = (zoom = 1, x = 195 / zoom, y = 422 / zoom) => ({ device: { viewports: { home: { x, y, zoom } } } });

/** A card's top left corner on the screen, in whole points. */
export async function cornerOf(locator) {
  const box = await locator.boundingBox();
  return box && [Math.round(box.x), Math.round(box.y)];
}

export const expectCorner = (locator, corner) => expect.poll(() => cornerOf(locator)).toEqual(corner);

/** Waits until all that was sent to the page has been drawn. */
export const drawn = (page) =>
  page.evaluate(() => new Promise((done) => requestAnimationFrame(() => requestAnimationFrame(done))));

/** Keeps the fingers still for long enough that lifting them flings nothing. */
export const pause = (page) => page.evaluate(() => new Promise((done) => setTimeout(done, 150)));

export async function dragFinger(page, from, to) {
  const touch = await fingers(page);
  await touch.press(from);
  await touch.move([to], 4);
  await pause(page);
  await touch.lift();
}

/** Holds an item until its menu opens, and gives the menu. */
export async function holdOn(page, locator) {
  const touch = await fingers(page);
  await locator.hover();
  await touch.press(await centreOf(locator));
  await expect(page.getByRole("dialog")).toBeVisible();
  await touch.lift();
  return page.getByRole("dialog");
}
