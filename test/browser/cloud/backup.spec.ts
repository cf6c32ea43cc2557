import { aBoard, aNote } from "../../support/library";
import { expect, newAddress, signIn, test } from "../support/account";
import { button } from "../support/app";
import { exportBackup, deleteBoardsForever, expectStoredFiles, restoreBackup } from "../support/backup";
import { card, noteText, openCard } from "../support/editor";
import { A_PDF, attach } from "../support/media";

test("acceptance: signed in, a backup restored with Replace brings deleted boards, notes and media back on both devices", async ({
  page,
  secondDevice,
  launch,
}) => {
  test.slow();
  const address = newAddress();
  await launch({ boards: [aBoard()], notes: [aNote({ title: "Boiler", text: "due in May" })] });
  await launch({}, { page: secondDevice, device: { boardHistory: ["home"] } });
  for (const device of [page, secondDevice]) await signIn(device, address);
  await openCard(page, "Boiler");
  await attach(page, "Document", A_PDF);
  await expect(button(page, `Open ${A_PDF.name}`)).toBeVisible();
  await button(page, "Back").click();
  await expect(card(secondDevice, "Boiler")).toBeAttached();

  await button(page, "Settings").click();
  const backup = await exportBackup(page);
  await button(page, "Back").click();
  await deleteBoardsForever(page, ["Home"]);
  await expect(button(secondDevice, "Create board")).toBeVisible();
  await page.goto("/settings");
  await secondDevice.reload();
  for (const device of [page, secondDevice]) await expectStoredFiles(device, []);

  await restoreBackup(page, backup, "Replace");
  await button(secondDevice, /^Home/).click();
  for (const device of [page, secondDevice]) {
    await expect(button(device, "Sync: Everything is synced")).toBeVisible();
    await openCard(device, "Boiler");
    await expect(noteText(device)).toHaveText("due in May");
    await expect(button(device, `Open ${A_PDF.name}`)).toBeVisible();
    await expectStoredFiles(device, [A_PDF]);
  }
});
