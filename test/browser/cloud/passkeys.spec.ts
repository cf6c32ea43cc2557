import { serve } from "../../../bin/serve.cjs";
import { test as base, expect, newAddress, openAccount, signIn, signOut } from "../support/account";
import { button, field } from "../support/app";
import { findSeriousViolations } from "../support/axe";

/** The functions accept passkeys only from the origin that scripts/lib/emulators.mjs gives them. */
const test = base.extend({
  baseURL: async ({ browserName: _ }, provide, { project }) => {
    const server = await serve(project.metadata.build, { port: 8079 });
    await provide(server.url);
    server.close();
  },
});

async function tryPasskey(page, origin = "") {
  await page.goto(`${origin}/sign-in`);
  await button(page, "Sign in with a passkey").click();
}

test("a passkey signs in once per challenge, only on its own site, until it is removed", async ({ page, server }) => {
  const devtools = await page.context().newCDPSession(page);
  await devtools.send("WebAuthn.enable");
  await devtools.send("WebAuthn.addVirtualAuthenticator", {
    options: {
      protocol: "ctap2",
      transport: "internal",
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
    },
  });
  const refusal = page.getByRole("alert").filter({ hasText: "That passkey was not accepted" });
  const removal = page.getByRole("button", { name: "Remove the passkey" });

  const address = newAddress();
  await signIn(page, address);
  await field(page, "Board name").fill("Home");
  await field(page, "Board name").press("Enter");
  await openAccount(page);
  await page.getByRole("button", { name: "Add a passkey" }).click();
  await expect(removal).toBeVisible();
  await page.getByRole("button", { name: "Add a passkey" }).click();
  await expect(page.getByText("This device already has a passkey")).toBeVisible();
  await page.goto("/");
  await signOut(page, "keep");

  await tryPasskey(page, server.url);
  await expect(refusal).toBeVisible();

  const redeemed = page.waitForRequest("**/redeemPasskey");
  await tryPasskey(page);
  await openAccount(page);
  await expect(page.getByText(address, { exact: true })).toBeVisible();
  const repeated = await page.request.fetch(await redeemed);
  expect((await repeated.json()).error.details.reason).toBe("passkeyRefused");

  await removal.click();
  await expect(button(page, "Remove")).toBeVisible();
  await expect.poll(() => findSeriousViolations(page)).toEqual([]);
  await button(page, "Remove").click();
  await expect(page.getByRole("dialog")).toHaveCount(0);
  await page.goto("/");
  await signOut(page, "keep");
  await tryPasskey(page);
  await expect(refusal).toBeVisible();
});
