import { button, expect, field, waitForBackNavigation } from "./app";
import { tapCode } from "./lock";
import { downloadBy } from "./media";

export const getHeading = (page, name) => page.getByRole("heading", { name, exact: true });

/** Starts and ends on the Settings screen. Returns the download. */
export async function exportBackup(page) {
  await button(page, /^Back up/).click();
  const download = await downloadBy(page, button(page, "Back up now"));
  await button(page, "Done").click();
  return download;
}

/** Starts on the Back up screen of a library with locked notes. Returns the download. */
export async function exportEncryptedBackup(page, passphrase) {
  await field(page, "Passphrase").fill(passphrase);
  await field(page, "Repeat passphrase").fill(passphrase);
  await button(page, "Back up now").click();
  return downloadBy(page, { click: () => tapCode(page) });
}

export async function pickBackup(page, { name = "backup.zip", bytes }) {
  const [chooser] = await Promise.all([page.waitForEvent("filechooser"), button(page, /^Choose a/).click()]);
  await chooser.setFiles({ name, mimeType: "application/zip", buffer: bytes });
}

/** Starts on the Settings screen and ends on the canvas. `mode` is "Merge" or "Replace". */
export async function restoreBackup(page, backup, mode) {
  await button(page, "Restore").click();
  await pickBackup(page, backup);
  await page.getByRole("radio", { name: new RegExp(`^${mode}`) }).click();
  await button(page, "Restore backup").click();
  await expect(page.getByText(/^Restored a backup/)).toBeVisible();
}

/** Starts on the canvas and ends on the Trash. The open board must be last in `names`: deleting it closes the list. */
export async function deleteBoardsForever(page, names) {
  await button(page, /switch board$/).click();
  for (const name of names) {
    await button(page, `More for ${name}`).click();
    await button(page.getByRole("dialog"), "Delete").click();
  }
  await expect(getHeading(page, "No boards")).toBeVisible();
  await waitForBackNavigation(page);
  await page.goto("/trash");
  await button(page, "Empty Trash").click();
  await button(page, "Delete forever").click();
  await expect(page.getByText("The Trash is empty")).toBeVisible();
}

const readStoredFiles = (page) =>
  page.evaluate(async () => {
    const directory = await (await navigator.storage.getDirectory()).getDirectoryHandle("document-media", { create: true });
    const readBase64 = async (handle) => (await (await handle.getFile()).bytes()).toBase64();
    return Array.fromAsync(directory.values(), (handle) => readBase64(handle).catch(() => "unreadable"));
  });

/** Waits until the media store contains exactly `files`. */
export const expectStoredFiles = (page, files) =>
  expect.poll(() => readStoredFiles(page), { timeout: 60_000 }).toEqual(files.map(({ buffer }) => buffer.toString("base64")));
