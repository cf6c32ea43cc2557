import AxeBuilder from "@axe-core/playwright";

import { aBoard } from "../support/library";
import { button, expect, field, test } from "./support/app";
import { card, noteText, openCard } from "./support/editor";
import { A_PDF, bring, downloadBy } from "./support/media";
import { readStored } from "./support/storage";

const BOARDS = [aBoard(), aBoard({ id: "work", name: "Work", order: 2 })];

const sheetOf = (page) => page.getByRole("dialog", { name: "Save to a board" });
const storedNotes = (page) =>
  readStored(page, async (reader) => reader.bundles((await reader.all("notes")).map(({ id }) => id)));

test.describe("installed", () => {
  test.use({ serviceWorkers: "allow" });

  /** Posts to the manifest's share target, as the system does when another app shares. */
  async function shareFromAnotherApp(page, file) {
    await page.waitForFunction(() => navigator.serviceWorker.controller);
    const { share_target: target } = await (await page.request.get("/manifest.json")).json();
    await page.evaluate(({ action, method, enctype, params }) => {
      const innerHTML = `<input id="shared" type="file" name="${params.files[0].name}">`;
      document.body.append(Object.assign(document.createElement("form"), { action, method, enctype, innerHTML }));
    }, target);
    await page.locator("#shared").setInputFiles(file);
    await page.locator("#shared").evaluate((input) => input.form.submit());
  }

  test("acceptance: a PDF shared from another app becomes one new note in Work, though the app restarts on the Share Sheet", async ({
    page,
    launch,
  }) => {
    await launch({ boards: BOARDS });
    await shareFromAnotherApp(page, A_PDF);
    await expect(sheetOf(page)).toContainText(A_PDF.name);
    await page.reload();
    await expect(page.getByRole("radio", { name: "Home" })).toBeChecked();
    await page.getByRole("radio", { name: "Work" }).click();
    await button(page, "Save").click();

    await openCard(page, "Boiler service");
    await button(page, `Options for ${A_PDF.name}`).click();
    expect((await downloadBy(page, page.getByRole("button", { name: /^Download/ }))).bytes).toEqual(A_PDF.buffer);
    await page.goto("/boards");
    await expect(page.getByRole("button", { name: /^Work,/ })).toContainText("1 note");
    await expect(page.getByRole("button", { name: /^Home,/ })).toContainText("0 notes");
    await expect(sheetOf(page)).toBeHidden();
  });
});

test("drops and pastes on the canvas go through the Share Sheet, and a paste in a field does not", async ({ page, launch }) => {
  await launch({ boards: BOARDS });
  await page.route("https://site.test/**", (route) => route.abort());
  await expect(button(page, "New note")).toBeVisible();
  async function save(...previewed) {
    for (const text of previewed) await expect(sheetOf(page)).toContainText(text);
    await button(page, "Save").click();
    await expect(sheetOf(page)).toBeHidden();
  }

  await bring(page, {
    files: [A_PDF, { name: "empty.txt", buffer: Buffer.alloc(0) }, { name: "costs.csv", buffer: Buffer.from("a,b") }],
  });
  await button(page, "Save").click({ trial: true });
  expect((await new AxeBuilder({ page }).include("[aria-modal]").analyze()).violations).toEqual([]);
  await save(A_PDF.name, "costs.csv", "“empty.txt” is empty");
  await bring(page, { "text/uri-list": "https://site.test/a" });
  await save("https://site.test/a");
  await bring(page, { "text/plain": "parcel 4711", "text/html": "parcel <b>4711</b><img src=x onerror=alert(1)>" }, "paste");
  await save("parcel 4711");

  await page.getByRole("button", { name: /parcel 4711/ }).click();
  await expect(noteText(page).locator("strong")).toHaveText("4711");
  await expect(noteText(page)).toBeFocused();
  await field(page, "Title").click();
  await bring(page, { "text/plain": "typed" }, "paste");

  const notes = (await storedNotes(page)).sort((a, b) => a.note.createdAt - b.note.createdAt);
  expect(notes).toMatchObject([
    { attachments: [{ name: A_PDF.name }, { name: "costs.csv" }] },
    { linkCards: [{ url: "https://site.test/a" }] },
    { attachments: [], linkCards: [] },
  ]);
  expect(await readStored(page, (reader) => reader.deviceValue("shareInbox"))).toEqual([]);
});

test("something shared before there is a board asks for the board's name", async ({ page }) => {
  await page.goto("/");
  await expect(button(page, "Create board")).toBeVisible();
  await bring(page, { files: [A_PDF] });
  await field(sheetOf(page), "Board name").fill("Inbox");
  await button(page, "Save").click();
  await expect(card(page, "Boiler service")).toBeVisible();
});
