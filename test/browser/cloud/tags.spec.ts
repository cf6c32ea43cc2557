import { aBoard, aNote } from "../../support/library";
import { expect, newAddress, signIn, test } from "../support/account";
import { button, field } from "../support/app";
import { insert, openCard } from "../support/editor";

test("a note is tagged, pinned, found and opened, and its tag and pin reach a second device", async ({
  page,
  secondDevice,
  launch,
}) => {
  const address = newAddress();
  await launch({ boards: [aBoard()], notes: [aNote({ title: "Lake" }), aNote({ title: "Market", y: 200 })] });
  await signIn(page, address);
  await signIn(secondDevice, address);
  await secondDevice.goto("/favourites");
  await expect(secondDevice.getByRole("heading", { name: "No favourites yet" })).toBeVisible();

  await openCard(page, "Lake");
  await insert(page, "Tags");
  await field(page, "Add a tag").fill("#Travel ");
  await button(page, "Done").click();
  await button(page, "Pin").click();
  await button(page, "Back").click();
  await button(page, "Search").click();
  await field(page, "Search all notes").fill("trav");
  await button(page, "Lake, Pinned, Home").click();
  await expect(field(page, "Title")).toHaveValue("Lake");

  await expect(button(secondDevice, "Lake, Pinned, Home")).toContainText("#Travel", { timeout: 30_000 });
  await button(secondDevice, "Search all notes").click();
  await field(secondDevice, "Search all notes").fill("trav");
  await expect(secondDevice.getByText("1 note", { exact: true })).toBeVisible();
});
