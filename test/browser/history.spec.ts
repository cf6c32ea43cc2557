import { aBoard, aNote } from "../support/library";
import { button, expect, test } from "./support/app";
import { findSeriousViolations } from "./support/axe";
import { noteText, openCard } from "./support/editor";

const versions = (page) => page.getByRole("button", { name: /\d:\d\d:\d\d/ });

test("acceptance: a note edited three times is restored to its first version, which is listed as a new one", async ({
  page,
  launch,
}) => {
  await launch({ boards: [aBoard()] });
  for (const text of ["first", "second", "third"]) {
    if (text === "first") {
      await button(page, "New note").click();
      await page.getByRole("textbox", { name: "Title" }).fill("Plan");
    } else await openCard(page, "Plan");
    await noteText(page).fill(text);
    if (text !== "third") await button(page, "Back").click();
  }
  await button(page, "More").click();
  await button(page, "History").click();
  await expect(versions(page)).toHaveText([/third/, /second/, /first/]);

  await versions(page).filter({ hasText: "first" }).click();
  await expect(page.getByRole("article", { name: "Version preview" })).toHaveText("Planfirst");
  expect(await findSeriousViolations(page)).toEqual([]);
  await button(page, "Restore this version").click();

  await expect(versions(page)).toHaveCount(4);
  await expect(versions(page).filter({ hasText: "Latest" })).toContainText("first");
  await button(page, "Back").click();
  await expect(noteText(page)).toHaveText("first");
});

test("a locked note's History shows nothing before the Lock Gate", async ({ page, launch }) => {
  await launch(
    { boards: [aBoard()], notes: [aNote({ id: "n", title: "Safe", text: "code 9137", locked: true })] },
    { path: "/history/n" }
  );
  await expect(page.getByRole("heading", { name: "Safe" })).toBeVisible();
  expect(await page.content()).not.toContain("code 9137");
});
