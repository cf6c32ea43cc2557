import AxeBuilder from "@axe-core/playwright";
import { truncateSync, writeFileSync } from "node:fs";

import { LIMITS } from "@/domain/limits";

import { aBoard, aNote } from "../support/library";
import { button, expect, field, test } from "./support/app";
import { card, openCard, paste } from "./support/editor";
import { A_PDF, attach, downloadBy, photoOf } from "./support/media";

test.beforeEach(async ({ page, launch }) => {
  await launch({ boards: [aBoard()], notes: [aNote({ title: "Boiler" })] });
  await openCard(page, "Boiler");
});

test("acceptance: a photo with the word “invoice” is found by that word, on the device, until it is removed", async ({
  page,
  baseURL,
}) => {
  test.slow();
  const elsewhere = [];
  page.context().on("request", (request) => request.url().includes(baseURL) || elsewhere.push(request.url()));
  await attach(page, "Photo", await photoOf(page, ["Annual boiler check", "INVOICE no. 2291", "Due 14 February"]));
  await expect(button(page, "View photo IMG_0042.jpg")).toBeVisible();

  // Loading a page restarts the app, before it has had the time to read the photo.
  await page.goto("/search");
  await field(page, "Search all notes").fill("invoice");
  const result = page.getByRole("button", { name: /^Boiler.*Found in a photo/ });
  await expect(result).toContainText("INVOICE no. 2291", { timeout: 90_000 });

  await result.click();
  await button(page, "View photo IMG_0042.jpg").click();
  await button(page, "Text in this photo").click();
  await expect(page.getByRole("dialog")).toContainText("Due 14 February");
  await button(page, "Remove").click();
  await button(page.getByRole("main", { name: "Note" }), "Back").click();
  await expect(page.getByText("No matches")).toBeVisible();
  expect(elsewhere).toEqual([]);
});

test("photos show upright on the card and full screen, zoom, and download unchanged", async ({ page }) => {
  const photos = [
    await photoOf(page, [], { longestSide: 800, name: "a.jpg" }),
    await photoOf(page, [], { longestSide: 400, name: "b.jpg" }),
  ];
  await attach(page, "Photo", photos[0]);
  await attach(page, "Camera", photos[1]);
  await button(page, "View photo b.jpg").click();
  await button(page, "Next photo").click();

  const shown = page.getByRole("dialog").getByRole("img", { name: "a.jpg" }).last();
  await expect.poll(() => shown.evaluate((image) => [image.naturalWidth, image.naturalHeight])).toEqual([600, 800]);
  expect((await new AxeBuilder({ page }).include("[aria-modal]").analyze()).violations).toEqual([]);
  expect(await downloadBy(page, button(page, "Download"))).toEqual({ name: "a.jpg", bytes: photos[0].buffer });
  await expect(async () => {
    await page.mouse.dblclick(195, 400);
    await expect.poll(async () => (await shown.boundingBox()).width, { timeout: 3000 }).toBe(390 * 3);
  }).toPass();

  await page.goto("/");
  await expect(card(page, "Boiler").locator("img")).toHaveJSProperty("naturalHeight", 400);
});

test("documents open, download, rename and come back by Undo, and a page among them never runs", async ({ page }) => {
  const name = "<img src=x onerror=alert(1)>.html";
  await attach(page, "Document", [
    A_PDF,
    { name, mimeType: "text/html", buffer: Buffer.from("<script>alert(1)</script>") },
    { name: "list.txt", mimeType: "text/plain", buffer: Buffer.from("Grüße") },
  ]);

  expect((await downloadBy(page, button(page, `Open ${name}`))).name).toMatch(/\.html$/);
  const [tab] = await Promise.all([page.context().waitForEvent("page"), button(page, "Open list.txt").click()]);
  await expect(tab.locator("body")).toHaveText("Grüße");
  await tab.close();

  await button(page, `Options for ${A_PDF.name}`).click();
  await button(page, "Rename").click();
  await field(page, "Name").fill("Bill");
  await button(page, "Save").click();
  await button(page, "Options for Bill").click();
  await button(page, "Remove").click();
  await expect(button(page, "Open Bill")).toBeHidden();
  await button(page.getByRole("status"), "Undo").click();
  await button(page, "Options for Bill").click();
  expect(await downloadBy(page, page.getByRole("button", { name: /^Download/ }))).toEqual({
    name: "Bill.pdf",
    bytes: A_PDF.buffer,
  });
});

test("an attachment added to a long note scrolls into view", async ({ page }) => {
  await paste(page, { "text/plain": "A line\n".repeat(80) });
  const photo = await photoOf(page, [], { longestSide: 400 });
  for (const [kind, file, name] of [
    ["Photo", photo, `View photo ${photo.name}`],
    ["Document", A_PDF, `Open ${A_PDF.name}`],
  ]) {
    await field(page, "Title").click();
    await attach(page, kind, file);
    await expect(button(page, name)).toBeInViewport({ ratio: 0.9 });
  }
});

test("a file that is too large, empty or damaged gets a message and leaves the note as it was", async ({ page }, info) => {
  const large = info.outputPath("film.mov");
  writeFileSync(large, "");
  truncateSync(large, LIMITS.attachmentBytes + 1);
  const photo = await photoOf(page, [], { longestSide: 400, name: "cut.jpg" });

  for (const [kind, file, message] of [
    ["Document", large, "“film.mov” is over 100 MB"],
    ["Document", { ...A_PDF, buffer: Buffer.alloc(0) }, "is empty"],
    ["Document", { name: "noise.mp3", mimeType: "audio/mpeg", buffer: Buffer.from("static") }, "“noise.mp3” is damaged"],
    ["Photo", { ...photo, buffer: photo.buffer.subarray(0, 2000) }, "“cut.jpg” is damaged"],
    ["Photo", A_PDF, "could not be opened as a photo"],
  ]) {
    await attach(page, kind, file);
    await expect(page.getByText(message)).toBeVisible();
  }
  await expect(button(page.getByRole("main", { name: "Note" }), "Undo")).toBeDisabled();
});
