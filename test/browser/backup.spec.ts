import { aBoard, anAttachment, aNote } from "../support/library";
import { unzipBytes } from "../support/zips";
import { button, expect, field, test } from "./support/app";
import { findSeriousViolations } from "./support/axe";
import {
  exportBackup,
  exportEncryptedBackup,
  pickBackup,
  deleteBoardsForever,
  expectStoredFiles,
  getHeading,
  restoreBackup,
} from "./support/backup";
import { card, noteText, openCard } from "./support/editor";
import { passcodeSettings, setPasscode, tapCode } from "./support/lock";
import { A_PDF, attach, downloadBy } from "./support/media";
import { readStored } from "./support/storage";

const boards = [aBoard(), aBoard({ id: "work", name: "Work", order: 2 })];
const notes = [aNote({ id: "a", title: "Boiler", text: "due in May" }), aNote({ id: "b", title: "Report", boardId: "work" })];
const lockedNote = aNote({ title: "Safe", text: "zanzibar", locked: true });

const getCounts = (page) => page.getByRole("listitem");

test("acceptance: signed out, after a backup and the deletion of all boards, Replace brings back boards, notes and media", async ({
  page,
  launch,
}) => {
  await page.clock.install({ time: "2027-01-07T12:00+01:00" });
  await launch({ boards, notes });
  await openCard(page, "Boiler");
  await attach(page, "Document", A_PDF);
  await expect(button(page, `Open ${A_PDF.name}`)).toBeVisible();
  await button(page, "Back").click();
  await button(page, "Settings").click();
  await expect(button(page, /^Back up/)).toContainText("Never");
  const backup = await exportBackup(page);
  expect(backup.name).toBe("Corkbell backup 2027-01-07.zip");
  await expect(button(page, /^Back up/)).toContainText("Today");

  await button(page, "Back").click();
  await deleteBoardsForever(page, ["Work", "Home"]);
  await page.goto("/settings");
  await expectStoredFiles(page, []);
  await expect(button(page, /^Back up/)).toContainText("Today");

  await restoreBackup(page, backup, "Replace");
  await openCard(page, "Boiler");
  await expect(noteText(page)).toHaveText("due in May");
  await expect(button(page, `Open ${A_PDF.name}`)).toBeVisible();
  await expectStoredFiles(page, [A_PDF]);
  expect(await readStored(page, async (reader) => [await reader.all("boards"), await reader.all("notes")])).toEqual([
    boards,
    notes,
  ]);
});

test("a short or mismatched backup passphrase is rejected", async ({ page, launch }) => {
  await launch({ boards, notes: [lockedNote], settings: await passcodeSettings() }, { path: "/settings/backup" });
  await button(page, "Back up now").click();
  await expect(page.getByText("Use at least 8 characters.")).toBeVisible();
  await field(page, "Passphrase").fill("correct horse");
  await expect(page.getByText("The two passphrases are not the same.")).toBeVisible();
  expect(await findSeriousViolations(page)).toEqual([]);
});

test("a locked note is encrypted in a backup and restored with its passphrase", async ({ page, launch }) => {
  await launch({ boards, notes: [lockedNote], settings: await passcodeSettings() }, { path: "/settings/backup" });
  const backup = await exportEncryptedBackup(page, "correct horse");
  expect([backup.bytes, ...Object.values(await unzipBytes(backup.bytes))].join()).not.toContain("zanzibar");

  await launch({});
  await button(page, "Restore a backup").click();
  await pickBackup(page, backup);
  await expect(getCounts(page)).toHaveText(["2boards", "1note", "0files"]);
  await field(page, "Passphrase").fill("wrong horse");
  await button(page, "Restore backup").click();
  await expect(page.getByText("That is not this backup's passphrase.")).toBeVisible();
  expect(await findSeriousViolations(page)).toEqual([]);
  await field(page, "Passphrase").fill("correct horse");
  await button(page, "Restore backup").click();
  await setPasscode(page, "1357");
  await card(page, "Safe").click();
  await tapCode(page, "1357");
  await expect(noteText(page)).toHaveText("zanzibar");
});

test("a backup reports the note whose file is missing", async ({ page, launch }) => {
  await launch({ boards, notes, attachments: [anAttachment("b")] }, { path: "/settings/backup" });
  await downloadBy(page, button(page, "Back up now"));
  await expect(page.getByRole("alert")).toContainText("A file of “Report” is not on this device");
  await expect(getCounts(page)).toHaveText(["2boards", "2notes", "0files"]);
});

test("a non-zip or truncated file is rejected with the reason", async ({ page, launch }) => {
  await launch({ boards, notes }, { path: "/settings" });
  const { bytes } = await exportBackup(page);
  await button(page, "Restore").click();
  for (const [invalidBytes, reason] of [
    [A_PDF.buffer, "The file is not a zip."],
    [bytes.subarray(0, -40), "The zip is cut short"],
  ]) {
    await pickBackup(page, { bytes: invalidBytes });
    await expect(page.getByRole("alert")).toContainText(reason);
    await expect(getHeading(page, "Not a valid backup")).toBeVisible();
  }
  expect(await readStored(page, (reader) => reader.all("notes"))).toEqual(notes);
});

test("Cancel stops a backup that is waiting for the disk", async ({ page, launch }) => {
  await launch({ boards, notes }, { path: "/settings/backup" });
  await page.evaluate(() => void (FileSystemFileHandle.prototype.createWritable = () => new Promise(() => {})));
  await button(page, "Back up now").click();
  await expect(page.getByRole("progressbar", { name: "Backing up" })).toBeVisible();
  await button(page, "Cancel").click();
  await expect(page.getByRole("dialog")).toBeHidden();
  await expect(page.getByText("No backup yet")).toBeVisible();
});

test("persistent storage is requested after the first board is created", async ({ page, launch }) => {
  await page.addInitScript(
    () => void Object.assign(navigator.storage ?? {}, { persist: async () => (window.persistCalled = true) })
  );
  await launch({});
  await field(page, "Board name").fill("Home");
  expect(await page.evaluate(() => window.persistCalled)).toBeUndefined();
  await button(page, "Create board").click();
  await page.waitForFunction(() => window.persistCalled);
});
