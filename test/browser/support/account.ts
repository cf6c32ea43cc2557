import { newAddress, withCode } from "../../support/codes";
import { test as base, button, expect, field } from "./app";

export { expect, newAddress };

export const test = base.extend({
  /** The page of another device, with storage of its own. `launch(records, { page: secondDevice })` seeds it. */
  secondDevice: async ({ browser, baseURL }, provide) => {
    const context = await browser.newContext({ baseURL });
    const errors = [];
    context.on("weberror", (failure) => errors.push(failure.error().stack));
    await provide(await context.newPage());
    await context.close();
    expect(errors).toEqual([]);
  },
});

/** Presses "Send code", and types the code that the server prints. */
export async function sendAndTypeCode(page, address) {
  const { code } = await withCode(address, () => button(page, "Send code").click());
  await field(page, "Code").fill(code);
}

/**
 * Loads the sign-in screen, signs in by e-mail and ends on the home screen. An address has one code at a time and gets
 * five in a quarter of an hour, so its devices sign in one after the other.
 */
export async function signIn(page, address) {
  await page.goto("/sign-in");
  await field(page, "E-mail address").fill(address);
  await sendAndTypeCode(page, address);
  await page.waitForURL("/");
}
