import AxeBuilder from "@axe-core/playwright";

import { sampleLibrary } from "../../dev/sampleLibrary";
import { aDrawing, scribbles } from "../support/drawings";
import { aBoard, aNote } from "../support/library";
import { button, expect, test } from "./support/app";
import { insert, openCard } from "./support/editor";
import { readStored } from "./support/storage";
import { fingers } from "./support/touch";

const LIBRARY = { boards: [aBoard()], notes: [aNote({ id: "plan", title: "Floor plan" })] };
const layerOf = (page) => page.getByRole("dialog", { name: "Drawing" });
const choose = (page, name) => layerOf(page).getByRole("radio", { name, exact: true }).click();
const storedShapes = async (page) =>
  (await readStored(page, (reader) => reader.all("drawings"))).flatMap(({ shapes }) => JSON.parse(shapes));

const layerReady = (page) => layerOf(page).locator("svg[width='100%']").first().waitFor();
const newDrawing = (page) => insert(page, "Drawing").then(() => layerReady(page));
const editDrawing = (page) =>
  button(page, "Edit drawing")
    .click()
    .then(() => layerReady(page));

async function drag(hand, from, to) {
  await hand.press(from);
  await hand.move([to], 3);
  await hand.lift();
}

test("every tool draws, and the drawing shows in the note, on its card and in History, and can be edited again", async ({
  page,
  launch,
}) => {
  await launch(LIBRARY, { path: "/note/plan" });
  await newDrawing(page);
  const hand = await fingers(page);
  await button(page, "Colour and width").click();
  await choose(page, "Red");
  await choose(page, "Thick");
  expect((await new AxeBuilder({ page }).include("[role=dialog]").analyze()).violations).toEqual([]);
  for (const [row, tool] of ["Pen", "Line", "Rectangle", "Circle", "Arrow"].entries()) {
    await choose(page, tool);
    await drag(hand, [160, 182 + row * 100], [230, 262 + row * 100]);
  }
  await button(layerOf(page), "Undo").click();
  await page.keyboard.press("Control+Shift+Z");
  await button(page, "Done").click();

  const ink = "path[stroke='#C22F42']";
  await expect(button(page, "Edit drawing").locator(ink)).toBeVisible();
  await editDrawing(page);
  await choose(page, "Eraser");
  await drag(hand, [100, 422], [200, 422]);
  await page.keyboard.press("Escape");

  await button(page, "More").click();
  await button(page, "History").click();
  await page
    .getByRole("button", { name: /\d:\d\d:\d\d.*1 drawing/ })
    .first()
    .click();
  await expect(page.getByRole("img", { name: "Drawing", exact: true }).locator(ink)).toBeVisible();
  await page.goto("/");
  await expect(page.locator(ink)).toBeVisible();

  const style = { color: "#C22F42", width: 8 };
  expect(await storedShapes(page)).toMatchObject(["pen", "line", "circle", "arrow"].map((type) => ({ type, ...style })));
});

test("the card shows every stroke of a drawing that was made while it was covered", async ({ page, launch }) => {
  await launch(LIBRARY);
  await openCard(page, "Floor plan");
  await newDrawing(page);
  const hand = await fingers(page);
  await drag(hand, [100, 200], [200, 300]);
  await button(page, "Colour and width").click();
  await choose(page, "Red");
  await drag(hand, [200, 200], [100, 300]);
  await button(page, "Done").click();
  await button(page, "Back").click();
  await expect(button(page, "Edit drawing")).toBeHidden();
  await expect(page.locator("path[stroke='#C22F42']")).toBeVisible();
});

test("a drawing that is reopened directly after Done shows all of its strokes", async ({ page, launch }) => {
  await launch(LIBRARY, { path: "/note/plan" });
  await newDrawing(page);
  const hand = await fingers(page);
  await drag(hand, [160, 200], [230, 260]);
  await button(page, "Colour and width").click();
  await choose(page, "Red");
  await drag(hand, [160, 300], [230, 360]);
  const editButton = await page.locator("[aria-label='Edit drawing']").elementHandle();

  // The second click follows the layer's removal at once, before the note has read the saved drawing.
  await button(page, "Done").evaluate(async (doneButton, reopenButton) => {
    doneButton.click();
    await new Promise((resolve) => {
      new MutationObserver(() => doneButton.isConnected || resolve()).observe(document.body, {
        childList: true,
        subtree: true,
      });
    });
    reopenButton.click();
  }, editButton);

  await expect(layerOf(page).locator("path[stroke='#C22F42']")).toBeVisible();
});

test("a pinch whose first finger slips draws nothing", async ({ page, launch }) => {
  await launch(LIBRARY, { path: "/note/plan" });
  await newDrawing(page);
  const hand = await fingers(page);
  await hand.press([150, 400]);
  await hand.move([[153, 400]], 1);
  await hand.press([153, 400], [250, 400]);
  await hand.move([
    [80, 400],
    [330, 400],
  ]);
  await hand.lift(1);
  await hand.lift();
  await button(page, "Done").click();
  await expect(layerOf(page)).toBeHidden();
  expect(await storedShapes(page)).toEqual([]);
});

test("a stroke on top of 2,000 keeps every point, redraws nothing else, and outlives a reload before Done", async ({
  page,
  launch,
}) => {
  const library = sampleLibrary({ notes: 1000 });
  await launch({ ...library, drawings: [aDrawing("note0", scribbles(2000))] }, { path: "/note/note0" });
  await editDrawing(page);
  const changed = await page.evaluateHandle(() => {
    const targets = new Set();
    const observer = new MutationObserver((records) => records.forEach(({ target }) => targets.add(target)));
    observer.observe(document.body, { subtree: true, attributeFilter: ["d", "viewBox"] });
    return targets;
  });

  const hand = await fingers(page);
  await hand.press([40, 200]);
  await hand.move([[340, 600]], 40);
  await hand.lift();
  await expect(button(layerOf(page), "Undo")).toBeEnabled();
  await hand.press([150, 400], [250, 400]);
  await hand.move(
    [
      [150, 500],
      [250, 500],
    ],
    4
  );
  expect(await changed.evaluate((targets) => [...targets].map((target) => target.getAttribute("stroke-width")))).toEqual(["4"]);
  await hand.lift();

  await page.reload();
  await expect(button(page, "Edit drawing").locator("path[stroke-width='4']")).toBeVisible();
  const shapes = await storedShapes(page);
  expect([shapes.length, shapes.at(-1).points.length / 2]).toEqual([2001, 41]);
});
