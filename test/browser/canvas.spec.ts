import { aConnector, aFrame, checklist } from "../support/canvas";
import { aBoard, aNote } from "../support/library";
import { button, expect, field, test, waitForBackNavigation } from "./support/app";
import { findSeriousViolations } from "./support/axe";
import { canvas, card, cornerOf, dragFinger, expectCorner, holdOn, lookingAt, zoomReadout } from "./support/canvas";
import { readStored } from "./support/storage";
import { centreOf } from "./support/touch";

const boards = ["Home", "Work", "Garden"].map((name, order) => aBoard({ id: name.toLowerCase(), name, order }));
const notes = [
  aNote({ id: "flights", title: "Flights", x: 60, y: 200 }),
  aNote({ id: "hotel", title: "Hotel", x: 120, y: 380 }),
  aNote({ id: "market", title: "Market", x: 40, y: 600, body: checklist("Bread", "Basil") }),
];

test("acceptance: a new board is empty and shows the + hint; a note written and dragged there survives a reload", async ({
  page,
}) => {
  await page.goto("/");
  await field(page, "Board name").fill("Ideas");
  await button(page, "Create board").click();
  await expect(page.getByText("Press + to add your first note.")).toBeVisible();
  await expect(canvas(page).getByRole("button")).toHaveCount(0);

  await button(page, "New note").click();
  await expect(field(page, "Title")).toBeFocused();
  await page.keyboard.type("Big idea");
  await button(page, "Back").click();
  await waitForBackNavigation(page);
  await expect(page.getByText("Press + to add your first note.")).toBeHidden();

  const idea = card(page, "Big idea");
  await idea.hover();
  const [[x, y], [left, top]] = [await centreOf(idea), await cornerOf(idea)];
  expect(x).toBe(195);
  await dragFinger(page, [x, y], [x + 40, y - 150]);
  await expectCorner(idea, [left + 40, top - 150]);
  await button(await holdOn(page, idea), "Pin").click();
  await expect(idea).toHaveAccessibleName("Big idea, Pinned");
  await page.reload();
  await expectCorner(idea, [left + 40, top - 150]);
});

test("a card is ticked, coloured, duplicated, moved and deleted without opening it", async ({ page, launch }) => {
  await launch({ boards, notes }, lookingAt());
  await page.getByRole("checkbox", { name: "Basil" }).tap();
  await expect(page.getByRole("checkbox", { name: "Basil" })).toBeChecked();
  await expect(page.getByRole("checkbox", { name: "Bread" })).not.toBeChecked();

  await (await holdOn(page, card(page, "Flights"))).getByRole("radio", { name: "Mint" }).click();
  await expect(card(page, "Flights")).toHaveCSS("background-color", "rgb(166, 220, 198)");

  await button(await holdOn(page, card(page, "Flights")), "Duplicate to boards").click();
  for (const name of ["Work", "Garden"]) await page.getByRole("checkbox", { name }).click();
  await button(page, "Duplicate").click();
  await expect(page.getByText("Duplicated to 2 boards")).toBeVisible();

  await button(await holdOn(page, card(page, "Hotel")), "Move to board").click();
  await page.getByRole("radio", { name: "Work" }).click();
  await expect(card(page, "Hotel")).toBeHidden();

  await button(await holdOn(page, card(page, "Flights")), "Delete").click();
  await expect(card(page, "Flights")).toBeHidden();
  await button(page.getByRole("status"), "Undo").click();
  await expect(card(page, "Flights")).toBeVisible();

  const stored = await readStored(page, (reader) => reader.all("notes"));
  expect(stored.map(({ boardId, title }) => `${boardId} ${title}`).sort()).toEqual([
    "garden Flights",
    "home Flights",
    "home Market",
    "work Flights",
    "work Hotel",
  ]);
});

test("cards chosen by a box and by taps are moved, tidied and deleted together", async ({ page, launch }) => {
  await launch({ boards, notes }, lookingAt());
  await button(page, "Canvas tools").click();
  await button(page, "Select cards").click();
  await expect(page.getByRole("dialog")).toBeHidden();
  await dragFinger(page, [330, 150], [150, 400]);
  await expect(page.getByText("2 selected")).toBeVisible();
  await card(page, "Market").tap();
  await card(page, "Hotel").tap();
  await expect(canvas(page).getByRole("button", { name: /selected$/ })).toHaveText([/Flights/, /Market/]);

  await dragFinger(page, [120, 220], [100, 180]);
  await expectCorner(card(page, "Market"), [20, 560]);
  await expectCorner(card(page, "Hotel"), [120, 380]);
  await button(page, "Tidy").click();
  await expect.poll(async () => (await cornerOf(card(page, "Market")))[1]).toBe(160);

  await button(page, "Delete").click();
  await expect(canvas(page).getByRole("button")).toHaveText(["Hotel"]);
  await expect(button(page, "New note")).toBeVisible();
});

test("a frame carries its cards, and its name stays readable from far out", async ({ page, launch }) => {
  await launch({ boards, notes }, lookingAt());
  await button(await holdOn(page, card(page, "Flights")), "Select").click();
  await card(page, "Hotel").tap();
  await button(page, "More for the selection").click();
  await button(page, "Put in a frame").click();
  await button(page, "Create frame").click();
  await expect(page.getByText("Type a name first.")).toBeVisible();
  await field(page, "Frame name").fill("Lisbon");
  await button(page, "Create frame").click();

  const name = button(page, "Lisbon, frame");
  await name.hover();
  const [x, y] = await centreOf(name);
  await dragFinger(page, [x, y], [x + 30, y + 60]);
  await expectCorner(card(page, "Flights"), [90, 260]);
  await expectCorner(card(page, "Hotel"), [150, 440]);
  await expectCorner(card(page, "Market"), [40, 600]);

  const { height } = await name.boundingBox();
  for (let step = 0; step < 14; step++) await page.keyboard.press("-");
  await expect(zoomReadout(page)).toHaveText("5%");
  expect((await name.boundingBox()).height).toBeCloseTo(height, 0);
});

test("a connector joins two cards, takes a label and follows a card that is dragged", async ({ page, launch }) => {
  await launch({ boards, notes }, lookingAt());
  await button(await holdOn(page, card(page, "Flights")), "Connect").click();
  await card(page, "Hotel").tap();
  await button(page, "Connector from Flights to Hotel").tap();
  await button(page, "Add label").click();
  await field(page, "Label").fill("<then>");
  await button(page, "Save").click();

  const label = button(page, "<then>, Connector from Flights to Hotel");
  await label.hover();
  const [left, top] = await cornerOf(label);
  await dragFinger(page, [200, 400], [200, 500]);
  await expectCorner(label, [left, top + 50]);

  await label.tap();
  await button(page, "Delete").click();
  await expect(label).toBeHidden();
});

test("the keyboard reaches everything, and ? lists how", async ({ page, launch }) => {
  await launch({ boards, notes }, lookingAt());
  await page.getByRole("checkbox", { name: "Bread" }).press("Space");
  await expect(page.getByRole("checkbox", { name: "Bread" })).toBeChecked();
  await page.keyboard.press("ArrowDown");
  await expectCorner(card(page, "Hotel"), [120, 300]);

  await page.keyboard.press("s");
  await card(page, "Hotel").press("Enter");
  await page.keyboard.press("Shift+ArrowRight");
  await expectCorner(card(page, "Hotel"), [160, 300]);
  await page.keyboard.press("Delete");
  await expect(card(page, "Hotel")).toBeHidden();
  await page.keyboard.press("ControlOrMeta+z");
  await expect(card(page, "Hotel")).toBeVisible();

  await page.keyboard.press("?");
  await expect(page.getByRole("dialog", { name: "Keyboard shortcuts" })).toContainText("Fit all");
  await button(page, "Close").click();
  await expect(page.getByRole("dialog")).toBeHidden();

  await page.keyboard.press("n");
  await expect(field(page, "Title")).toBeFocused();
  await page.keyboard.type("nfl/1?");
  await button(page, "Back").click();
  await expect(canvas(page).getByRole("button", { name: "nfl/1?" })).toBeVisible();
  await expect(canvas(page).getByRole("button")).toHaveCount(4);
});

test("the link /new goes straight to typing, and makes one note", async ({ page, launch }) => {
  await launch({ boards }, { path: "/new" });
  await expect(field(page, "Title")).toBeFocused();
  await page.keyboard.type("Quick");
  await button(page, "Back").click();
  await expect(page).toHaveURL("/");
  await expect(canvas(page).getByRole("button")).toHaveText(["Quick"]);
});

test("the list holds the notes that are out of view, and neither view fails a screen reader", async ({ page, launch }) => {
  const far = aNote({ title: "Far away", x: 9000, y: 9000, pinned: true });
  const connectors = [aConnector("flights", "hotel", { label: "then" })];
  await launch({ boards, notes: [...notes, far], frames: [aFrame({ x: 30, y: 180 })], connectors }, lookingAt());
  await expect(card(page, "Flights")).toBeVisible();
  expect(await findSeriousViolations(page)).toEqual([]);

  await button(page, "List view").click();
  await expect(page.getByRole("button", { name: /^More for/ })).toHaveCount(4);
  expect(await findSeriousViolations(page)).toEqual([]);
  await button(page, "Far away, Pinned").click();
  await expect(field(page, "Title")).toHaveValue("Far away");
  await button(page, "Back").click();
  await button(page, "Canvas view").click();
  await expect(card(page, "Far away")).toBeInViewport({ ratio: 1 });
});
