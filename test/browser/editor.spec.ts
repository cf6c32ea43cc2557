import AxeBuilder from "@axe-core/playwright";

import { parseBody } from "@/domain/body/document";

import { outlineOf, runsOf } from "../support/bodies";
import { aBoard, aNote } from "../support/library";
import { button, expect, field, test, waitForBackNavigation } from "./support/app";
import { card, insert, noteText, openCard, paste } from "./support/editor";
import { leaveApp, readStored } from "./support/storage";

const withNote = (fields) => ({ boards: [aBoard()], notes: [aNote({ id: "n", title: "Trip", ...fields })] });
const storedNotes = (page) => readStored(page, (reader) => reader.all("notes"));
const editor = (page) => page.getByRole("main", { name: "Note", exact: true });

async function press(page, ...names) {
  for (const name of names) await button(page, name).click();
}

test("a new note is typed into at once, Back keeps every key, and one left empty is dropped", async ({ page, launch }) => {
  await launch({ boards: [aBoard()] });
  await press(page, "New note");
  await noteText(page).waitFor();
  await press(page, "Back", "New note");

  await expect(field(page, "Title")).toBeFocused();
  await page.keyboard.type("Teeth\n");
  await expect(noteText(page)).toBeFocused();
  await page.keyboard.type("call dentist");
  await button(page, "Back").dispatchEvent("click");
  await waitForBackNavigation(page);

  await expect(card(page, "Teeth")).toHaveAccessibleName(/call dentist/);
  await expect(page.frameLocator('iframe[title="Note text"]').locator(".tiptap")).toHaveText("");
  expect(await storedNotes(page)).toHaveLength(1);
});

test("the title keeps characters that are typed directly after it receives focus", async ({ page, launch }) => {
  // The microtask types before React runs its passive effects, as queued key events do on a busy device.
  await page.addInitScript(() => {
    function typeTitle() {
      for (const key of "milk") {
        document.activeElement.dispatchEvent(new KeyboardEvent("keydown", { key, bubbles: true }));
        document.execCommand("insertText", false, key);
      }
    }
    addEventListener("focusin", ({ target }) => target.matches("textarea") && queueMicrotask(typeTitle), { capture: true });
  });
  await launch({ boards: [aBoard()], notes: [aNote({ id: "n", title: "" })] }, { path: "/note/n?new=1" });
  await expect(page.getByRole("textbox", { name: "Title" })).toHaveValue("milk");
});

test("saving never moves the caret, and closing the tab keeps the last keys", async ({ page, context, launch }) => {
  const tab = await context.newPage();
  await launch(withNote(), { page: tab });
  await openCard(tab, "Trip");
  await tab.keyboard.type("[]");
  await tab.keyboard.press("ArrowLeft");
  for (const delay of [50, 200, 400]) await tab.keyboard.type("one two three", { delay });
  // The iframe posts each edit asynchronously. The tab closes once the last one has arrived, before its debounced save.
  await tab.evaluate(() =>
    addEventListener("message", ({ data }) => (window.hasLastEdit ||= String(data).includes("call dentist")))
  );
  await tab.keyboard.type("call dentist");
  await tab.waitForFunction(() => window.hasLastEdit);
  await tab.close();

  await page.goto("/note/n");
  await expect(noteText(page)).toHaveText(`[${"one two three".repeat(3)}call dentist]`);
});

test("a full disk keeps the edit on screen, and it is saved once there is room", async ({ page, context, launch, server }) => {
  const session = await context.newCDPSession(page);
  const text = "call dentist ".repeat(8000).trim();
  await launch(withNote());
  await card(page, "Trip").waitFor();
  await leaveApp(page);
  await session.send("Storage.overrideQuotaForOrigin", { origin: server.url, quotaSize: 1 });

  await page.goto("/note/n");
  await expect(noteText(page)).toBeFocused();
  await page.keyboard.insertText(text);
  await expect(editor(page).getByRole("alert")).toContainText("no room left");
  await expect(noteText(page)).toHaveText(text);

  await session.send("Storage.overrideQuotaForOrigin", { origin: server.url });
  await expect(editor(page).getByRole("alert")).toBeHidden();
  expect((await storedNotes(page))[0].body).toContain(text);
});

test("the toolbar sets marks, colour, font and each kind of list", async ({ page, launch }) => {
  await launch(withNote());
  await openCard(page, "Trip");
  const switchOn = async (name) => {
    await press(page, name);
    await expect(button(page, name)).toHaveAttribute("aria-pressed", "true");
  };

  await press(page, "Lists");
  for (const list of ["Bulleted list", "Numbered list", "Checklist"]) {
    await switchOn(list);
    await page.keyboard.type("item\n\n");
  }
  await press(page, "Text style", "Text colour");
  await switchOn("Red");
  await press(page, "Font");
  for (const name of ["Serif", "Bold", "Italic"]) await switchOn(name);
  await page.keyboard.type("styled");
  await noteText(page).getByRole("checkbox", { name: "item" }).check();

  const { violations } = await new AxeBuilder({ page }).analyze();
  expect(violations.filter(({ impact }) => /serious|critical/.test(impact))).toEqual([]);

  await page.reload();
  await expect(noteText(page).getByRole("checkbox")).toBeChecked();
  const body = parseBody((await storedNotes(page))[0].body);
  expect(outlineOf(body)).toEqual(["- item", "1. item", "[x] item", "styled"]);
  expect(runsOf(body).at(-1)).toMatchObject({ bold: true, italic: true, color: "#b3122b", fontFamily: "Georgia, serif" });
});

test("undo and redo run through text, title, background and links, by button and by key", async ({ page, launch }) => {
  await launch(withNote());
  await page.route("https://site.test/**", (route) => route.abort());
  await openCard(page, "Trip");
  const link = editor(page).getByRole("link", { name: "site.test/a" });
  await page.keyboard.insertText("tickets");
  await field(page, "Title").fill("Lake");
  await press(page, "Background");
  await page.getByRole("radio", { name: "Mint" }).click();
  await insert(page, "Link");
  await field(page, "Web address").fill("javascript:alert(1)");
  await page.keyboard.press("Enter");
  await expect(page.getByRole("dialog")).toContainText("Type a web address");
  await field(page, "Web address").fill("site.test/a");
  await page.keyboard.press("Enter");
  await expect(link).toBeVisible();

  await button(editor(page), "Undo").click();
  await expect(link).toBeHidden();
  await button(editor(page), "Undo").click();
  await expect(editor(page)).toHaveCSS("background-color", "rgb(242, 233, 143)");
  await noteText(page).press("Control+z");
  await expect(field(page, "Title")).toHaveValue("Trip");
  await expect(noteText(page)).toHaveText("tickets");
  await field(page, "Title").press("Control+z");
  await expect(noteText(page)).toHaveText("");
  await expect(button(editor(page), "Undo")).toBeDisabled();

  for (let step = 0; step < 4; step++) await page.keyboard.press("Control+Shift+z");
  await expect(link).toBeVisible();
  expect(await storedNotes(page)).toMatchObject([{ title: "Lake", bgValue: "mint", body: expect.stringContaining("tickets") }]);
});

test("a pasted lone address becomes a card that is kept for offline use", async ({ page, launch }) => {
  await launch(withNote());
  const headers = { "access-control-allow-origin": "*" };
  const body = `<title>Cabins &lt;b&gt;</title><meta property="og:image" content="/cabin.png">`;
  const picture = await page.screenshot({ clip: { x: 0, y: 0, width: 40, height: 40 } });
  await page.route("https://site.test/a", (route) => route.fulfill({ headers, contentType: "text/html", body }), { times: 1 });
  await page.route(
    "https://site.test/cabin.png",
    (route) => route.fulfill({ headers, contentType: "image/png", body: picture }),
    { times: 1 }
  );
  await openCard(page, "Trip");
  await paste(page, { "text/plain": "https://site.test/a" });
  const link = editor(page).getByRole("link", { name: "Cabins <b> site.test" });
  await expect(link).toBeVisible();

  await page.reload();
  await expect(link.locator("img")).toHaveJSProperty("naturalWidth", 40);
});

test("acceptance: at a text zoom of 1000% nothing is clipped and the editor scrolls", async ({ page, launch }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await launch(withNote());
  await openCard(page, "Trip");
  await paste(page, { "text/html": "<h1>Wunderwelt</h1><ol><li>WW<ul><li><input type=checkbox>WW</ul></ol><p>end" });
  await press(page, "Text style", ...Array(8).fill("Larger text"));
  await expect(button(page, "Larger text")).toBeDisabled();
  await expect(noteText(page)).toHaveCSS("font-size", "180px");
  await press(page, "Text style");

  const clipped = (text) => {
    const range = new Range();
    range.selectNodeContents(text);
    return [...range.getClientRects()].filter((box) => box.left < 0 || box.right > innerWidth || box.bottom > innerHeight)
      .length;
  };
  await expect.poll(() => noteText(page).evaluate(clipped)).toBe(0);

  const gapToToolbar = async () => {
    const [text, toolbar] = [
      await noteText(page).boundingBox(),
      await page.getByRole("toolbar", { name: "Note tools" }).boundingBox(),
    ];
    return toolbar.y - text.y - text.height;
  };
  await page.mouse.move(160, 300);
  await page.mouse.wheel(0, -100_000);
  await expect.poll(gapToToolbar).toBeLessThan(-1000);
  await page.keyboard.type("s");
  await expect.poll(async () => Math.abs(await gapToToolbar())).toBeLessThan(60);
});

/** Runs in the page. Withholds the editor frame's "ready" message until `window.releaseReadyMessage` is called. */
function withholdReadyMessage() {
  addEventListener("message", (event) => {
    const { data, source, isTrusted } = event;
    if (!isTrusted || data !== '{"type":"ready"}') return;
    event.stopImmediatePropagation();
    window.releaseReadyMessage = () => dispatchEvent(new MessageEvent("message", { data, source }));
  });
}

test("a button that was focused while the editor loaded keeps the focus", async ({ page, launch }) => {
  await page.addInitScript(withholdReadyMessage);
  await launch({ boards: [aBoard()], notes: [aNote({ id: "n", text: "milk" })] }, { path: "/note/n" });
  await button(page, "Add alarm").focus();
  await page.waitForFunction(() => "releaseReadyMessage" in window);
  await page.evaluate(() => window.releaseReadyMessage());
  await expect(noteText(page)).toHaveText("milk");
  await expect(button(page, "Add alarm")).toBeFocused();
});
