import { aConnector, aFrame } from "../support/canvas";
import { aBoard, anAlarm, aNote } from "../support/library";
import { takeoutFiles } from "../support/takeout";
import { unzipBytes, zipBytes } from "../support/zips";
import { button, expect, field, test } from "./support/app";
import { card } from "./support/canvas";
import { noteText, openCard } from "./support/editor";
import { gate, passcodeSettings, tapCode } from "./support/lock";
import { bring, downloadBy, photoOf } from "./support/media";
import { readStored } from "./support/storage";

const getRow = (page, prefix) => page.getByRole("button", { name: new RegExp(`^${prefix}`) });
const getSheet = (page, name) => page.getByRole("dialog", { name });
const countStoredNotes = (page) => readStored(page, async (reader) => (await reader.all("notes")).length);

async function pickFile(page, name, buffer) {
  const [chooser] = await Promise.all([page.waitForEvent("filechooser"), getRow(page, "Import notes").click()]);
  await chooser.setFiles({ name, mimeType: "application/octet-stream", buffer: Buffer.from(buffer) });
}

test("a file of an unknown type is rejected with the list of supported types", async ({ page, launch }) => {
  await launch({});
  await pickFile(page, "letter.docx", "PK");
  await expect(getSheet(page, "That could not be imported")).toContainText("JSON Canvas (.canvas)");
});

test("a Takeout is imported on first run, with a preview and a summary", async ({ page, launch }) => {
  await launch({});
  const notes = [
    { title: "Shopping", listContent: [{ text: "Milk", isChecked: true }], isPinned: true },
    { title: "Receipt", attachments: [{ filePath: "1.jpeg", mimetype: "image/jpeg" }] },
    { title: "Old", isArchived: true },
    { title: "Binned", isTrashed: true },
  ];
  const photo = await photoOf(page, ["Total"], { longestSide: 300 });
  await pickFile(page, "takeout.zip", await zipBytes(takeoutFiles(notes, { "1.jpg": photo.buffer, "Torn.json": "{" })));
  await expect(getSheet(page, "Import notes")).toContainText("Google Keep archive");
  await button(page, "Import 4 notes").click();
  await expect(getSheet(page, "Imported 4 notes")).toContainText(/1 file.*“Torn.json” was skipped/);
  await button(page, "Done").click();
  await expect(card(page, "Shopping")).toHaveAccessibleName(/Milk, Pinned/);
  await expect(card(page, "Receipt").locator("img").first()).toBeAttached();
});

test("importing the same file twice adds no duplicates", async ({ page, launch }) => {
  await launch({});
  await pickFile(page, "Plan.md", "Call Sam");
  await button(page, "Import 1 note").click();
  await button(page, "Done").click();
  await button(page, "Settings").click();
  await pickFile(page, "Plan.md", "Call Sam");
  await expect(getSheet(page, "Nothing to import")).toBeVisible();
  expect(await countStoredNotes(page)).toBe(1);
});

test("a canvas dropped on the board is imported from the Share Sheet, and one Undo reverts it", async ({ page, launch }) => {
  await launch({ boards: [aBoard()], notes: [aNote({ title: "Mine" })] });
  await card(page, "Mine").waitFor();
  const nodes = [{ id: "a", type: "text", text: "# Idea\nWords", x: 900, y: -700, width: 200, height: 100 }];
  await bring(page, { files: [{ name: "Map.CANVAS", mimeType: "", buffer: Buffer.from(JSON.stringify({ nodes })) }] });
  await button(page, "Import as notes").click();
  await button(page, "Import 1 note").click();
  await expect(getSheet(page, "Imported 1 note")).toContainText("Map");
  await button(page, "Undo import").click();
  await expect(card(page, "Mine")).toBeVisible();
  await expect(page.getByRole("dialog")).toHaveCount(0);
  expect(await countStoredNotes(page)).toBe(1);
});

test.describe("board export", () => {
  test.beforeEach(async ({ page, launch }) => {
    const notes = [
      aNote({ id: "a", title: "Plan", text: "R&D <1>" }),
      aNote({ id: "b", title: "Diary", text: "zebracorn", locked: true, x: 300 }),
    ];
    const settings = await passcodeSettings();
    await launch(
      { settings, boards: [aBoard()], notes, frames: [aFrame()], connectors: [aConnector("a", "b")] },
      { path: "/boards" }
    );
    await button(page, "More for Home").click();
    await button(page, "Export").click();
  });

  test("JSON Canvas contains frames, notes and connectors, without a locked note's text", async ({ page }) => {
    const { name, bytes } = await downloadBy(page, getRow(page, "JSON Canvas"));
    expect(name).toBe("Home.canvas");
    expect(JSON.parse(bytes)).toMatchObject({
      nodes: [{ type: "group" }, { text: expect.stringContaining("# Plan") }, { text: "# Diary", x: 300 }],
      edges: [{ fromNode: "a", toNode: "b" }],
    });
  });

  test("Picture downloads a PNG", async ({ page }) => {
    const { name, bytes } = await downloadBy(page, getRow(page, "Picture"));
    expect([name, bytes.toString("latin1", 1, 4)]).toEqual(["Home.png", "PNG"]);
  });

  test("Markdown includes a locked note's text after the Lock Gate", async ({ page }) => {
    await page.getByRole("switch", { name: /Include locked notes/ }).click();
    await getRow(page, "Folder of Markdown").click();
    await gate(page).waitFor();
    const entries = await unzipBytes((await downloadBy(page, { click: () => tapCode(page) })).bytes);
    expect(String(entries["Diary.md"])).toContain("# Diary\n\nzebracorn");
  });
});

test.describe("note export, directly after an edit", () => {
  const getFormatRow = (page, format) => getRow(getSheet(page, "Export “Plan B”"), format);

  test.beforeEach(async ({ page, launch }) => {
    await launch({ boards: [aBoard()], notes: [aNote({ title: "Plan", text: "Call Sam" })] });
    await openCard(page, "Plan");
    await expect(noteText(page)).toHaveText("Call Sam");
    await field(page, "Title").fill("Plan B");
    await button(page, "More").click();
    await button(page, "Export").click();
  });

  test("Text downloads the title and body", async ({ page }) => {
    const download = await downloadBy(page, getFormatRow(page, "Text"));
    expect(download).toEqual({ name: "Plan B.txt", bytes: Buffer.from("Plan B\n\nCall Sam\n") });
  });

  test("Markdown downloads front matter, the title and the body", async ({ page }) => {
    const { bytes } = await downloadBy(page, getFormatRow(page, "Markdown"));
    expect(String(bytes)).toMatch(/---\n\n# Plan B\n\nCall Sam\n$/);
  });

  test("PDF prints the title and body", async ({ page }) => {
    // Headless Chromium has no print dialog, so `print` is stubbed in each iframe that loads.
    await page.evaluate(() => {
      function stubPrint({ target }) {
        if (target.srcdoc) target.contentWindow.print = () => (window.printedText = target.contentDocument.body.innerText);
      }
      document.addEventListener("load", stubPrint, true);
    });
    await getFormatRow(page, "PDF").click();
    await expect.poll(() => page.evaluate(() => window.printedText)).toMatch(/^Plan B\s+Call Sam/);
  });
});

test("Export alarms downloads an .ics file", async ({ page, launch }) => {
  await launch(
    { boards: [aBoard()], notes: [aNote({ id: "a", title: "Plan" })], alarms: [anAlarm("a")] },
    { path: "/settings" }
  );
  const { name, bytes } = await downloadBy(page, getRow(page, "Export alarms"));
  expect([name, String(bytes)]).toEqual(["Corkbell alarms.ics", expect.stringContaining("SUMMARY:Plan")]);
});
