import { aBoard } from "../../support/library";
import { expect, newAddress, sendAndTypeCode, signIn, test } from "../support/account";
import { button, field } from "../support/app";

const ad = (page) => page.getByRole("link", { name: /^Ad / });

test("acceptance: ad removal bought on a phone applies on a tablet that signs in", async ({
  page,
  launch,
  secondDevice: tablet,
}) => {
  const address = newAddress();
  await launch({ boards: [aBoard({ name: "Home" })] }, { path: "/boards" });
  await ad(page).click();
  await expect(page.getByText("Sign in first")).toBeVisible();
  await button(page, "Sign in").click();
  await field(page, "E-mail address").fill(address);
  await sendAndTypeCode(page, address);

  await page.route("**/verifyPurchase", (route) => route.abort());
  await button(page, "Remove ads").click();
  await expect(page.getByText("You will not pay again")).toBeVisible();
  await page.unrouteAll();
  await button(page, "Check again").click();
  await expect(page.getByRole("heading", { name: "Ads are gone" })).toBeVisible();
  await button(page, "Back").click();
  await expect(page.getByRole("heading", { name: "Boards" })).toBeVisible();
  await expect(ad(page)).toHaveCount(0);

  await tablet.setViewportSize({ width: 1024, height: 768 });
  await launch({ boards: [aBoard({ id: "work", name: "Work" })] }, { page: tablet });
  await expect(ad(tablet)).toBeVisible();
  await signIn(tablet, address);
  await expect(tablet.getByText("Home", { exact: true })).toBeVisible();
  await expect(ad(tablet)).toHaveCount(0);
  await tablet.goto("/search");
  await expect(button(tablet, "Back")).toBeVisible();
  await expect(ad(tablet)).toHaveCount(0);
});
