import { aBoard, anAlarm, anAttachment, aNote } from "../support/library";
import { button, expect, field, test } from "./support/app";
import { readStored } from "./support/storage";
import { centreOf, fingers } from "./support/touch";

const boards = ["Home", "Work", "Garden"].map((name, order) => aBoard({ id: name.toLowerCase(), name, order }));
const row = (page, name) => button(page, new RegExp(`^${name}, \\d`));
const switcher = (page, name) => button(page, `${name}, switch board`);
const names = (page) =>
  button(page, /, [\d,]+ notes? ·/).evaluateAll((rows) => rows.map((each) => each.ariaLabel.split(",")[0]));

async function choose(page, board, item) {
  await button(page, `More for ${board}`).click();
  await button(page, item).click();
}

test("a blank or 61-character board name is refused beside the field, and what was typed stays", async ({ page }) => {
  await page.goto("/");
  await field(page, "Board name").fill("   ");
  await button(page, "Create board").click();
  await expect(page.getByRole("alert")).toHaveText("Type a name first.");

  await field(page, "Board name").fill("x".repeat(61));
  await button(page, "Create board").click();
  await expect(page.getByRole("alert")).toHaveText("A name can have up to 60 characters.");
  await expect(field(page, "Board name")).toHaveValue("x".repeat(61));

  await field(page, "Board name").fill(" Ideas ");
  await page.keyboard.press("Enter");
  await expect(switcher(page, "Ideas")).toBeVisible();
});

test("each board shows its notes, size, alarms, voice memos and attachments", async ({ page, launch }) => {
  const attachments = [anAttachment("n", { bytes: 2_000_000 }), anAttachment("n", { kind: "voice", bytes: 400_000 })];
  await launch(
    { boards, notes: [aNote({ id: "n" }), aNote()], alarms: [anAlarm("n"), anAlarm("n")], attachments },
    { path: "/boards" }
  );
  await expect(row(page, "Home")).toHaveAccessibleName("Home, 2 notes · 2.4 MB, 2 alarms, 1 voice memo, 1 attachment");
});

test("boards are created, renamed and duplicated from the list", async ({ page, launch }) => {
  await launch({ boards, notes: [aNote({ title: "Milk" })] }, { path: "/boards" });
  await choose(page, "Home", "Duplicate");
  await expect(row(page, "Home copy")).toContainText("1 note");

  await choose(page, "Work", "Rename");
  await field(page, "Board name").fill("<b>Office</b>");
  await button(page, "Rename").click();
  await expect.poll(() => names(page)).toEqual(["Home", "Home copy", "<b>Office</b>", "Garden"]);

  await button(page, "New board").click();
  await field(page, "Board name").fill("Trip");
  await button(page, "Create board").click();
  await expect(switcher(page, "Trip")).toBeVisible();
});

test("holding a board and dragging it changes the order, for good", async ({ page, launch }) => {
  await launch({ boards }, { path: "/boards" });
  await row(page, "Garden").waitFor();
  const [from, to] = [await centreOf(row(page, "Home")), await centreOf(row(page, "Garden"))];
  const { width } = await row(page, "Home").boundingBox();
  const hand = await fingers(page);
  await hand.press(from);
  await expect.poll(async () => (await row(page, "Home").boundingBox()).width).toBeGreaterThan(width);
  await hand.move([to]);
  await hand.lift();

  await expect.poll(() => names(page)).toEqual(["Work", "Garden", "Home"]);
  await page.reload();
  await expect.poll(() => names(page)).toEqual(["Work", "Garden", "Home"]);
});

test("deleting a board returns to the one used before it, and the Trash brings it back", async ({ page, launch }) => {
  await page.clock.install({ time: "2027-01-07T12:00+01:00" });
  await launch({ boards }, { path: "/boards", device: { boardHistory: ["home", "garden", "work"] } });
  await choose(page, "Home", "Delete");
  await switcher(page, "Garden").click();
  await button(page, "Trash").click();
  await expect(page.getByText("Today · 30 days left")).toBeVisible();

  await button(page, "Restore Home").click();
  await expect(page.getByText("The Trash is empty")).toBeVisible();
  await button(page, "Boards").click();
  await expect.poll(() => names(page)).toEqual(["Home", "Work", "Garden"]);
});

test("deleting the only board used shows the board list, and Undo brings it back", async ({ page, launch }) => {
  await page.clock.install({ time: "2027-01-07T12:00+01:00" });
  await launch({ boards: [aBoard()] }, { path: "/boards" });
  await choose(page, "Home", "Delete");
  await expect(page.getByRole("heading", { name: "No boards" })).toBeVisible();
  await button(page.getByRole("status"), "Undo").click();
  await expect(switcher(page, "Home")).toBeVisible();
});

test("Delete forever on a board counts its separately listed notes", async ({ page, launch }) => {
  const deletedAt = Date.now();
  const notes = [aNote({ boardId: "old", deletedAt }), aNote({ boardId: "old" })];
  await launch({ boards: [...boards, aBoard({ id: "old", name: "Old", deletedAt })], notes }, { path: "/trash" });
  await button(page, "Delete forever: Old").click();
  await expect(page.getByRole("dialog")).toContainText("“Old” and its 2 notes will be deleted");
});

test("a note whose board is in the Trash asks where to go, and Delete forever asks first", async ({ page, launch }) => {
  const deletedAt = Date.now();
  const notes = [aNote({ id: "kept", title: "Seeds", boardId: "old", deletedAt }), aNote({ boardId: "old" })];
  await launch({ boards: [...boards, aBoard({ id: "old", name: "Old", deletedAt })], notes }, { path: "/trash" });

  await button(page, "Restore Seeds").click();
  await page.getByRole("radio", { name: "Garden" }).click();
  await button(page, "Delete forever: Old").click();
  await expect(page.getByRole("dialog")).toContainText("“Old” and its 1 note will be deleted");
  await button(page, "Delete forever").click();
  await expect(page.getByText("The Trash is empty")).toBeVisible();

  expect(await readStored(page, (reader) => reader.all("notes"))).toMatchObject([
    { id: "kept", boardId: "garden", deletedAt: null },
  ]);
});

test("the theme and the default colour are kept", async ({ page, launch }) => {
  await launch({ boards }, { path: "/settings" });
  await button(page, /^Theme/).click();
  await page.getByRole("radio", { name: "Day" }).click();
  await button(page, /^Default colour/).click();
  await page.getByRole("radio", { name: "Mint" }).click();
  await expect(button(page, "Default colour, Mint")).toBeVisible();

  await page.reload();
  await expect(button(page, "Default colour, Mint")).toBeVisible();
  await expect(page.getByRole("main")).toHaveCSS("background-color", "rgb(243, 241, 234)");
});
