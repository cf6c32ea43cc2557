// The steps of the tours that take more than pressing controls.
import { expect } from "@playwright/test";
import { readFile } from "node:fs/promises";

import { withCode, newAddress } from "../../../support/codes";
import { aBoard, aNote, databaseBytes } from "../../../support/library";
import { tapCode } from "../../support/lock";
import { A_PDF, bring } from "../../support/media";
import { installShowcase, SHOWCASE_TIME } from "../../support/showcase";
import { leaveApp, writeStorage } from "../../support/storage";

const PASSPHRASE = "correct horse battery";
const DAY_MS = 86_400_000;

export const startWithShowcase = (path) => async (user, origin) => {
  await installShowcase(user.page, origin, user.translate);
  await user.page.goto(path);
};

export const startWithNote = (noteId) => async (user, origin) => {
  await startWithShowcase(`/note/${noteId}`)(user, origin);
  await expect(user.page.frameLocator("iframe").getByRole("textbox")).toBeFocused();
};

export const startWithBoard =
  (path) =>
  async ({ page, translate }, origin) => {
    const records = { boards: [aBoard({ name: translate("Home") })], notes: [aNote({ title: translate("Compost") })] };
    await leaveApp(page, origin);
    await writeStorage(page, { database: await databaseBytes(records), device: { boardHistory: ["home"] } });
    await page.goto(path);
  };

export async function startNewInstall({ page }) {
  await page.clock.install({ time: SHOWCASE_TIME });
  await page.goto("/");
}

export async function damageDatabase({ page }) {
  await leaveApp(page);
  await writeStorage(page, { database: (await databaseBytes({ boards: [aBoard()] })).fill(7, 0, 40) });
  await page.goto("/");
}

export async function takeOverInSecondTab({ page, translate }) {
  const secondTab = await page.context().newPage();
  await secondTab.goto("/");
  await secondTab.getByRole("button", { name: translate("Use here") }).click();
  await page.bringToFront();
}

/** Drops all messages to the database's worker, so that the next operation stays in progress. */
export const stallDatabase = ({ page }) => page.evaluate(() => void (Worker.prototype.postMessage = () => {}));

export const fillField = (label, text) => (user) => user.fill(label, user.translate(text));

export const dropText = ({ page, translate }) => bring(page, { "text/plain": translate("Call the plumber") });

export const dragFileOverPage = ({ page }) => bring(page, { files: [A_PDF] }, "dragenter");

export async function deleteOnlyBoard(user) {
  await user.page.goto("/boards");
  await user.press("More for Home", "Delete");
}

export async function forgetPasscode(user) {
  await user.press("Passcode", ..."4821", "Next", ..."4821");
  await user.layers.waitFor({ state: "detached" });
  await user.press("Passcode", "Change passcode", "Forgot passcode?");
}

export async function reopenAfterThreeDays({ page }) {
  await leaveApp(page);
  await page.clock.setSystemTime(SHOWCASE_TIME + 3 * DAY_MS);
  await page.goto("/");
}

export async function ringTestAlarm(user) {
  await user.press("Test alarm in 10 seconds");
  await user.getText("The test alarm is on its way").or(user.getControl("Snooze")).first().waitFor();
  await user.page.clock.fastForward(10_000);
}

const createFile = (name, content) => ({ name, mimeType: "application/octet-stream", buffer: Buffer.from(content) });

export const importMarkdown = (user) =>
  user.chooseFile("Import notes", createFile(`${user.translate("Packing")}.md`, user.translate("Train tickets")));

export const chooseInvalidFile = (controlName) => (user) => user.chooseFile(controlName, createFile("invalid.bin", "\0\0"));

export async function createBackup(user) {
  await user.fill("Passphrase", PASSPHRASE);
  await user.fill("Repeat passphrase", PASSPHRASE);
  await user.press("Back up now");
  [user.backupDownload] = await Promise.all([user.page.waitForEvent("download"), tapCode(user.page)]);
}

export async function chooseCreatedBackup(user) {
  const content = await readFile(await user.backupDownload.path());
  await user.chooseFile("Choose another file", createFile("backup.zip", content));
}

export async function requestSignInCode(user) {
  const address = newAddress();
  await user.fill("E-mail address", address);
  user.signInCode = (await withCode(address, () => user.press("Send code"))).code;
}

export const enterCode = (user) => user.fill("Code", user.signInCode);

export async function switchAccount(user) {
  await user.press("Sign out", "Keep my notes", "Sign out", "Sign in to sync");
  await requestSignInCode(user);
  await enterCode(user);
  // The dialog follows the sign-in, and no control opens it.
  user.opener = undefined;
}

/** Leaves the open note, and opens the note `title` through Search. */
export const openNote = (title) => async (user) => {
  await user.press("Back");
  await user.page.waitForURL(({ pathname }) => !pathname.startsWith("/note/"));
  if (!user.page.url().includes("/search")) await user.press("Search");
  await user.fill("Search all notes", user.translate(title));
  await user.press(title);
};

/** The button's name starts with the month, which depends on the locale. */
export const openYearView = ({ page, translate }) =>
  page.getByRole("button", { name: translate("choose a month") }).press("Enter");
