import { aBoard, aNote } from "../support/library";
import { button, expect, field, test } from "./support/app";

test("a build with no Firebase project says so, and has one ad on Boards and Search and none on a note", async ({
  page,
  launch,
}) => {
  const ad = page.getByRole("link", { name: /^Ad / });
  const board = aBoard();
  const note = aNote({ boardId: board.id, title: "Oat milk" });
  await launch({ boards: [board], notes: [note] }, { path: "/settings" });
  await expect(page.getByText("Sync is not set up in this build")).toBeVisible();
  await button(page, "Remove ads").click();
  await expect(page.getByText("This build takes no purchases. A purchase made on another device applies here")).toBeVisible();

  for (const path of ["/search", "/boards"]) {
    await page.goto(path);
    await expect(ad).toHaveCount(1);
  }
  await page.goto(`/note/${note.id}`);
  await expect(field(page, "Title")).toHaveValue("Oat milk");
  await expect(ad).toHaveCount(0);
});
