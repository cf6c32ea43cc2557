import AxeBuilder from "@axe-core/playwright";

import { aBoard, aNote } from "../support/library";
import { tagRecords } from "../support/tags";
import { button, expect, field, test } from "./support/app";
import { card } from "./support/canvas";
import { insert, openCard } from "./support/editor";

const library = {
  boards: [aBoard(), aBoard({ id: "work", name: "Work", order: 2 })],
  notes: [
    aNote({ id: "lake", title: "Lake" }),
    aNote({ id: "market", title: "Market", y: 200, pinned: true }),
    aNote({ id: "report", boardId: "work", title: "Report", pinned: true }),
  ],
  ...tagRecords({ food: ["market"], job: ["report"], travel: ["market", "report"] }),
};

const tagRows = (page) => page.getByRole("main").getByRole("button", { name: /^#/ });
const violations = async (page) => (await new AxeBuilder({ page }).withTags(["wcag2a", "wcag2aa"]).analyze()).violations;

test("the editor suggests tags as they are typed, and refuses a blank or long one beside the field", async ({
  page,
  launch,
}) => {
  await launch(library);
  await openCard(page, "Lake");
  await insert(page, "Tags");
  const typed = field(page, "Add a tag");
  await expect(typed).toBeFocused();
  await typed.fill(" # ");
  await typed.press("Enter");
  await expect(page.getByRole("alert")).toHaveText("Type a name first.");
  await typed.fill("x".repeat(31));
  await typed.press("Enter");
  await expect(page.getByRole("alert")).toHaveText("A name can have up to 30 characters.");
  await expect(typed).toHaveValue("x".repeat(31));

  await typed.fill("tr");
  await expect(page.getByRole("group", { name: "Suggestions" }).getByRole("button")).toHaveText(["#travel", "Create #tr"]);
  await button(page, "#travel").click();
  await typed.pressSequentially("#Food \nsummer");
  await button(page, "Remove #travel").click();
  await button(page, "Done").click();
  await expect(button(page, /edit tags$/)).toHaveText(["#food", "#summer"]);

  await button(page, "Back").click();
  await expect(card(page, "Lake")).toContainText("#summer");
});

test("a sheet opened through Insert takes focus from the title and returns it", async ({ page, launch }) => {
  await launch(library);
  await openCard(page, "Lake");
  await field(page, "Title").click();
  await insert(page, "Tags");
  await expect(field(page, "Add a tag")).toBeFocused();
  await button(page, "Done").click();
  await expect(field(page, "Title")).toBeFocused();
});

test("the Tags screen counts, renames, merges and deletes, each with Undo", async ({ page, launch }) => {
  const before = ["food1 note", "job1 note", "travel2 notes"];
  async function choose(item) {
    await button(page, "More for #job").click();
    await button(page, item).click();
  }
  async function expectThenUndo(rows) {
    await expect(tagRows(page)).toHaveText(rows);
    await button(page, "Undo").click();
    await expect(tagRows(page)).toHaveText(before);
  }
  await launch(library, { path: "/tags" });
  await expect(tagRows(page)).toHaveText(before);
  expect(await violations(page)).toEqual([]);

  await choose("Rename");
  await field(page, "Tag name").fill("#Office");
  await button(page, "Rename").click();
  await expectThenUndo(["food1 note", "Office1 note", "travel2 notes"]);

  await choose("Merge into another tag");
  await button(page.getByRole("dialog"), "#food, 1 note").click();
  await expectThenUndo(["food2 notes", "travel2 notes"]);

  await choose(/^Delete/);
  await expectThenUndo(["food1 note", "travel2 notes"]);

  await button(page, "#job, 1 note").click();
  await expect(button(page, "Report, Pinned, Work")).toBeVisible();
});

test("Favourites lists the pinned notes of every board, and unpins with Undo", async ({ page, launch }) => {
  const favourites = button(page, /, Pinned, /);
  await launch(library, { path: "/favourites" });
  await expect(favourites).toHaveText([/^MarketHome/, /^ReportWork/]);
  expect(await violations(page)).toEqual([]);

  await button(page, "Unpin Market").click();
  await expect(favourites).toHaveCount(1);
  await button(page, "Unpin Report").click();
  await expect(page.getByRole("heading", { name: "No favourites yet" })).toBeVisible();
  await button(page, "Undo").click();
  await favourites.click();
  await expect(field(page, "Title")).toHaveValue("Report");
});

test("choosing a tag on the canvas dims the other cards", async ({ page, launch }) => {
  await launch(library);
  await button(page, "Highlight a tag").click();
  await expect(button(page.getByRole("dialog"), /^#/)).toHaveText(["food1 note", "travel1 note"]);
  await button(page, "#food, 1 note").click();
  await expect(card(page, "Lake")).toHaveCSS("opacity", "0.25");
  await expect(card(page, "Market")).toHaveCSS("opacity", "1");

  await button(page, "Stop highlighting #food").click();
  await expect(card(page, "Lake")).toHaveCSS("opacity", "1");
});
