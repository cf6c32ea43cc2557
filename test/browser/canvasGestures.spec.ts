import { sampleLibrary } from "../../dev/sampleLibrary";
import { aBoard, aNote } from "../support/library";
import { button, expect, field, test } from "./support/app";
import { canvas, card, cornerOf, dragFinger, drawn, expectCorner, lookingAt, pause, zoomReadout } from "./support/canvas";
import { readStored } from "./support/storage";
import { centreOf, fingers } from "./support/touch";

const boardWith = (...notes) => ({ boards: [aBoard()], notes: notes.map(aNote) });
const savedView = (page) => page.evaluate(() => JSON.parse(JSON.parse(localStorage["persist:corkbell"]).device).viewports.home);

/** Stops the page's clock, so that a slow machine cannot turn a touch into a hold or a fling into a pause. */
async function stopClock(page) {
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 60_000);
}

test("nothing moves when a finger joins or leaves a pan, and a pinch keeps the point between the fingers", async ({
  page,
  launch,
}) => {
  await launch(boardWith({ title: "Mark", x: 150, y: 400 }), lookingAt());
  const mark = card(page, "Mark");
  await expectCorner(mark, [150, 400]);
  const touch = await fingers(page);

  await touch.press([100, 400]);
  await touch.move([[200, 400]]);
  await expectCorner(mark, [250, 400]);
  await touch.press([200, 400], [300, 400]);
  await drawn(page);
  expect(await cornerOf(mark)).toEqual([250, 400]);
  await touch.move([
    [150, 400],
    [350, 400],
  ]);
  await expect(zoomReadout(page)).toHaveText("200%");
  await touch.lift(0);
  await drawn(page);
  expect(await mark.boundingBox()).toMatchObject({ x: 250, y: 400, width: 344 });

  await touch.move([undefined, [300, 450]]);
  await expectCorner(mark, [200, 450]);
});

test("a pinch that starts on a card changes only the view", async ({ page, launch }) => {
  const library = boardWith({ title: "Still" });
  await page.clock.install();
  await launch(library, lookingAt(1, 86, 28));
  const [x, y] = await centreOf(card(page, "Still"));
  await stopClock(page);
  const touch = await fingers(page);

  await touch.press([x, y]);
  await page.clock.runFor(40);
  await touch.press([x, y], [x, y + 100]);
  await touch.move([
    [x, y - 50],
    [x, y + 150],
  ]);
  await page.clock.runFor(1000);
  await touch.lift();
  await page.clock.resume();

  await expect(zoomReadout(page)).toHaveAccessibleName(/200%/);
  await expect(page.getByRole("dialog")).toBeHidden();
  await expect(page).toHaveURL("/");
  await expect(button(page, "Undo")).toBeDisabled();
  expect(await readStored(page, async (reader) => [await reader.all("notes"), await reader.all("versions")])).toEqual([
    library.notes,
    [],
  ]);
});

for (const [zoom, from, to] of [
  [0.05, 120, 30],
  [8, 30, 120],
]) {
  test(`pinching past the stop at ${zoom * 100}% shifts nothing`, async ({ page, launch }) => {
    await launch(boardWith({ title: "Mark", x: 10, y: 20 }), lookingAt(zoom));
    const before = await card(page, "Mark").boundingBox();
    const touch = await fingers(page);
    for (let pinch = 0; pinch < 10; pinch++) {
      await touch.press([200 - from, 300], [200 + from, 300]);
      await touch.move(
        [
          [200 - to, 300],
          [200 + to, 300],
        ],
        2
      );
      await touch.lift();
    }
    await drawn(page);
    await expect(zoomReadout(page)).toHaveText(`${zoom * 100}%`);
    expect(await card(page, "Mark").boundingBox()).toEqual(before);
  });
}

test("a board opens on its notes however far out they lie, and one press brings them back", async ({ page, launch }) => {
  await launch(boardWith({ title: "One", x: 50_000, y: -30_000 }, { title: "Two", x: 50_400, y: -30_000 }));
  const bothShow = () => Promise.all(["One", "Two"].map((title) => expect(card(page, title)).toBeInViewport({ ratio: 0.99 })));
  await bothShow();
  await expect(button(page, "Back to notes")).toBeHidden();

  await dragFinger(page, [200, 720], [200, 120]);
  await expect(card(page, "One")).not.toBeInViewport();
  await button(page, "Back to notes").click();
  await bothShow();
  await expect(button(page, "Back to notes")).toBeHidden();
});

test("Fit all shows notes that 5% cannot hold", async ({ page, launch }) => {
  await launch(boardWith({ title: "West" }, { title: "East", x: 20_000 }), lookingAt());
  await button(page, "Fit all").click();
  for (const title of ["West", "East"]) await expect(card(page, title)).toBeInViewport();
  await expect(zoomReadout(page)).toHaveText("2%");
});

test("a pinch from no distance leaves a sound view, which a restart keeps", async ({ page, launch }) => {
  await launch(boardWith({ title: "Mark", x: 205, y: 305 }), lookingAt());
  await expect(card(page, "Mark")).toBeVisible();
  const touch = await fingers(page);
  await touch.press([200, 300], [200, 300]);
  await touch.move([
    [140, 300],
    [260, 300],
  ]);
  await touch.lift();

  await expect.poll(async () => (await savedView(page)).zoom).toBeGreaterThan(1);
  expect((await savedView(page)).zoom).toBeLessThanOrEqual(8);
  await expect(card(page, "Mark")).toBeInViewport();
  const corner = await cornerOf(card(page, "Mark"));
  await page.reload();
  await expectCorner(card(page, "Mark"), corner);
});

test("after the keyboard has come and gone, a card dragged at 10% lands exactly, and one undo returns it", async ({
  page,
  launch,
}) => {
  await launch(boardWith({ id: "moved", title: "Moved", x: 1000, y: 1000 }), lookingAt(0.1, 1000, 1000));
  const moved = card(page, "Moved");
  await page.setViewportSize({ width: 390, height: 500 });
  await expectCorner(moved, [195, 250]);
  await page.setViewportSize({ width: 390, height: 844 });
  await expectCorner(moved, [195, 422]);

  await dragFinger(page, [203, 425], [233, 405]);
  await expectCorner(moved, [225, 402]);
  await button(page, "Undo").click();
  await expectCorner(moved, [195, 422]);
  await expect(button(page, "Undo")).toBeDisabled();
  await button(page, "Redo").click();
  await expectCorner(moved, [225, 402]);
  expect(await readStored(page, (reader) => reader.get("notes", "moved"))).toMatchObject({ x: 1300, y: 800 });
});

test("a fling glides on, and a double tap zooms about the finger", async ({ page, launch }) => {
  await page.clock.install();
  await launch(boardWith({ title: "Mark", x: 200, y: 200 }), lookingAt());
  await expectCorner(card(page, "Mark"), [200, 200]);
  await stopClock(page);
  const touch = await fingers(page);
  await touch.press([50, 300]);
  for (const y of [320, 340, 360]) {
    await page.clock.runFor(20);
    await touch.move([[50, y]], 1);
  }
  await touch.lift();
  await page.clock.runFor(1500);
  const [, top] = await cornerOf(card(page, "Mark"));
  expect(top).toBeGreaterThan(400);

  await page.touchscreen.tap(150, top);
  await page.touchscreen.tap(150, top);
  await page.clock.resume();
  await expect(zoomReadout(page)).toHaveText("200%");
  await expect.poll(async () => (await cornerOf(card(page, "Mark")))[0]).toBe(250);
});

test("a card held at the edge takes the view along, and stays under the finger", async ({ page, launch }) => {
  await launch(boardWith({ title: "Carried", x: 100, y: 300 }, { title: "Left behind", x: 100, y: 500 }), lookingAt());
  await expect(card(page, "Left behind")).toBeVisible();
  const touch = await fingers(page);
  await touch.press([150, 320]);
  await touch.move([[385, 320]], 4);
  await expect(card(page, "Left behind")).toHaveCount(0);
  await touch.move([[200, 320]], 2);
  await touch.lift();
  await expect(button(page, "Undo")).toBeEnabled();
  expect(Math.abs((await cornerOf(card(page, "Carried")))[0] - 150)).toBeLessThanOrEqual(1);
});

test("the wheel pans, Ctrl and the wheel zoom at the pointer, and the mouse drags and resizes", async ({ page, launch }) => {
  await launch(boardWith({ title: "Mark", x: 100, y: 300 }), lookingAt());
  const mark = card(page, "Mark");
  async function drag(from, to, options) {
    await page.mouse.move(...from);
    await page.mouse.down(options);
    await page.mouse.move(...to, { steps: 3 });
    await pause(page);
    await page.mouse.up(options);
  }

  await mark.hover();
  await page.mouse.wheel(20, 100);
  await expectCorner(mark, [80, 200]);
  await drag([120, 220], [100, 320]);
  await expectCorner(mark, [60, 300]);
  await drag([120, 320], [120, 420], { button: "middle" });
  await expectCorner(mark, [60, 400]);
  await drag([226, 450], [266, 550]);
  await expect.poll(() => mark.boundingBox()).toEqual({ x: 60, y: 400, width: 212, height: 156 });

  await page.mouse.move(60, 400);
  await page.keyboard.down("Control");
  await page.mouse.wheel(0, -100);
  await page.keyboard.up("Control");
  await expect(zoomReadout(page)).toHaveText("127%");
  await expectCorner(mark, [60, 400]);

  await mark.click({ button: "right" });
  await button(page, "Fit to content").click();
  await zoomReadout(page).click();
  await expect.poll(() => mark.boundingBox()).toMatchObject({ width: 212, height: 56 });
});

test("a full board mounts only what is near the view, and a pile opens its top card", async ({ page, launch }) => {
  const { notes } = sampleLibrary({ notes: 900 });
  const pile = Array.from({ length: 300 }, (_, z) => aNote({ title: `Pile ${z}`, x: 1e6, y: 1e6, z }));
  const library = { boards: [aBoard()], notes: [...notes.map((note) => ({ ...note, boardId: "home" })), ...pile] };
  await launch(library, lookingAt(1, 1e6, 1e6));
  await expectCorner(card(page, "Pile 299"), [195, 422]);
  await expect(canvas(page).getByRole("button")).toHaveCount(4);
  await card(page, "Pile 299").tap();
  await expect(field(page, "Title")).toHaveValue("Pile 299");
  await button(page, "Back").click();

  await card(page, "Pile 299").hover();
  await page.mouse.wheel(3400 - 1e6, 3400 - 1e6);
  await expect(card(page, notes[465].title)).toBeInViewport();
  expect(await canvas(page).getByRole("button").count()).toBeLessThan(80);
});
