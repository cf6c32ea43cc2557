import { button, expect, field, test } from "./support/app";

test.use({ serviceWorkers: "allow" });

test("the web build can be installed, and starts with no network", async ({ page, context }) => {
  await page.goto("/");
  await field(page, "Board name").fill("Ideas");
  await button(page, "Create board").click();
  await expect(button(page, "Ideas, switch board")).toBeVisible();
  await page.waitForFunction(() => navigator.serviceWorker.controller, null, { timeout: 90_000 });

  const { installabilityErrors } = await (await context.newCDPSession(page)).send("Page.getInstallabilityErrors");
  expect(installabilityErrors.filter(({ errorId }) => errorId !== "in-incognito")).toEqual([]);

  await context.setOffline(true);
  await page.goto("/boards");
  await expect(button(page, /^Ideas, 0 notes/)).toBeVisible();
});
