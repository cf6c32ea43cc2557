import { newAddress, withCode } from "../../support/codes";
import { test as base, button, field, expect as soon, waitForBackNavigation } from "./app";

export { newAddress };

/** The emulator starts a process for the first call of each function, which takes long on a busy machine. */
export const expect = soon.configure({ timeout: 60_000 });

export const test = base.extend({
  patience: [
    async ({ browserName: _ }, provide, info) => {
      info.slow();
      await provide();
    },
    { auto: true },
  ],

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

export const syncMark = (page, state = "Everything is synced") => button(page, `Sync: ${state}`);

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

/** From the canvas. */
export async function openAccount(page) {
  await button(page, "Settings").click();
  await button(page, "Account").click();
}

/** From the canvas, and back to it. `notes` is "keep" or "remove". */
export async function signOut(page, notes) {
  await openAccount(page);
  await button(page, "Sign out").click();
  await page.getByRole("radio", { name: `${notes} my notes` }).click();
  await page.getByRole("dialog").getByRole("button", { name: "Sign out" }).click();
  await expect(page.getByRole("button", { name: "Sign in to sync" })).toBeVisible();
  await waitForBackNavigation(page);
  await button(page, "Back").click();
  await waitForBackNavigation(page, 2);
}
