import { aBoard } from "../../support/library";
import { button, expect, test } from "../support/app";
import { leaveApp } from "../support/storage";
import { stallDatabase } from "./support/steps";

test("a list shows a spinner while its read is pending", async ({ page, launch }) => {
  await launch({ boards: [aBoard()] }, { path: "/boards" });
  await button(page, "New board").waitFor();
  await stallDatabase({ page });

  for (const section of ["Favourites", "Tags", "Places", "Trash", "Calendar"]) {
    await button(page, section).click();
    await page.getByRole("heading", { name: section, exact: true }).waitFor();
    await expect(page.getByRole("progressbar", { name: "Loading" }), section).toBeVisible();
  }
});

test("a failed save is shown over the sheet that stays open", async ({ page, context, launch, server }) => {
  await launch({ boards: [aBoard()] });
  await button(page, "New note").waitFor();
  await leaveApp(page);
  const session = await context.newCDPSession(page);
  await session.send("Storage.overrideQuotaForOrigin", { origin: server.url, quotaSize: 1 });

  await page.goto("/settings");
  await button(page, /^Theme/).click();
  await page.getByRole("radio", { name: "Day" }).click();
  await expect(page.getByRole("dialog").getByText("no room left")).toBeInViewport();
  await expect(page.getByRole("radio", { name: "System" })).toBeChecked();
});
