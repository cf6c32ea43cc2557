// The editor's page by itself, spoken to as react-native-webview does on Android.
import { EDITOR_PAGE } from "@/editor/generated/page";

import { outlineOf, runsOf } from "../support/bodies";
import { aNote } from "../support/library";
import { expect, test as base } from "./support/app";
import { pasteInto } from "./support/editor";

const LOOK = { paper: "#F2E98F", fontSize: 18 };
const WORDS = { label: "Note text", placeholder: "", emptyTask: "" };
const bodyOf = (text) => aNote({ text }).body;

const test = base.extend({
  view: async ({ page }, provide) => {
    await page.evaluate(
      () =>
        (window.ReactNativeWebView = {
          told: [],
          postMessage(json) {
            this.told.push(JSON.parse(json));
          },
        })
    );
    await page.setContent(EDITOR_PAGE);
    const send = (message) =>
      page.evaluate((data) => document.dispatchEvent(new MessageEvent("message", { data })), JSON.stringify(message));
    const told = (wanted) =>
      page.evaluate((kind) => window.ReactNativeWebView.told.filter(({ type }) => type === kind), wanted);
    await provide({
      send,
      told,
      text: page.getByRole("textbox"),
      async open(body) {
        await send({ type: "open", body, look: LOOK, words: WORDS });
        await send({ type: "focus" });
      },
      /** The body as the app puts it together from the page's edits. */
      async body() {
        const join = (old, { splice }) => [
          ...old.slice(0, splice.head),
          ...splice.blocks,
          ...old.slice(old.length - splice.tail),
        ];
        return { type: "doc", content: (await told("edited")).reduce(join, []).map((block) => JSON.parse(block)) };
      },
    });
  },
});

test("text from elsewhere leaves the caret between the same words, and undo cannot take it back", async ({ page, view }) => {
  await view.open(bodyOf("bread\nbuy milk"));
  await page.keyboard.insertText(" and");
  await view.send({ type: "offer", body: bodyOf("never seen"), stamp: "stale", seen: 0 });
  await view.send({ type: "offer", body: bodyOf("rye bread\nfirst, buy milk and!\nthen cook"), stamp: "new", seen: 1 });
  await page.keyboard.insertText(" eggs");
  expect(await view.told("taken")).toMatchObject([{ stamp: "new" }]);
  expect(outlineOf(await view.body())).toEqual(["rye bread", "first, buy milk and eggs!", "then cook"]);

  for (let step = 0; step < 2; step++) await view.send({ type: "travel", direction: "undo" });
  expect(outlineOf(await view.body())).toEqual(["rye bread", "first, buy milk and!", "then cook"]);

  await view.send({ type: "offer", body: bodyOf("bread\nbuy milk and"), stamp: "restore undone", seen: 3 });
  await view.send({ type: "travel", direction: "undo" });
  expect(outlineOf(await view.body())).toEqual(["bread", "buy milk"]);
});

test("a paste keeps its styles and stays readable, runs nothing and loads nothing", async ({ page, view }) => {
  const requests = [];
  page.on("request", (request) => requests.push(request.url()));
  await view.open("");
  const html = `<ul><li style="font-family:Arial;color:#1155cc">blue<li style="color:yellow">pale</ul>
    <img src="https://site.test/a.png" onerror="document.title='ran'"><script>document.title='ran'</script>`;
  await pasteInto(view.text, { "text/html": html, "text/plain": "blue pale" });

  expect(outlineOf(await view.body())).toEqual(["- blue", "- pale"]);
  expect(runsOf(await view.body())).toMatchObject([{ color: "#1155cc", fontFamily: "Arial" }, { color: "#ffff00" }]);
  await expect(page.getByText("blue")).toHaveCSS("color", "rgb(17, 85, 204)");
  await expect(page.getByText("pale")).toHaveCSS("color", "rgb(102, 102, 0)");
  await view.send({ type: "look", look: { ...LOOK, paper: "#B2B2B2" } });
  await expect(page.getByText("blue")).not.toHaveCSS("color", "rgb(17, 85, 204)");
  expect(await view.told("pastedFiles")).toMatchObject([{ files: [], leftOut: 1 }]);
  expect([await page.title(), requests]).toEqual(["", []]);
});

test("lines pasted into a checklist become its items, and a paste past a limit changes nothing", async ({ page, view }) => {
  await view.open("");
  await page.keyboard.type("[ ] oat ");
  await pasteInto(view.text, { "text/plain": "milk\r\neggs" });
  await page.keyboard.press("Enter");
  await pasteInto(view.text, { "text/html": "<ul><li>jam<li>tea</ul>" });
  await pasteInto(view.text, { "text/plain": "x".repeat(1_000_000) });
  await pasteInto(view.text, { "text/html": "<div>".repeat(201) });

  expect(outlineOf(await view.body())).toEqual(["[ ] oat milk", "[ ] eggs", "[ ] jam", "[ ] tea"]);
  expect(await view.told("refused")).toMatchObject([{ key: "editor.tooLong" }, { key: "editor.pasteTooDeep" }]);
});

test("pasted plain text keeps its signs, and its addresses become links that typing does not lengthen", async ({
  page,
  view,
}) => {
  await view.open("");
  await pasteInto(view.text, { "text/plain": "__init__ *is* at\nhttps://site.test/a" });
  await page.keyboard.type(" too");
  expect(runsOf(await view.body()).map(({ text, href }) => [text, href])).toEqual([
    ["__init__ *is* at", undefined],
    ["https://site.test/a", "https://site.test/a"],
    [" too", undefined],
  ]);
});

test("a pasted link keeps its href when its text looks like a domain", async ({ view }) => {
  await view.open("");
  await pasteInto(view.text, { "text/html": `See <a href="https://site.test/main/README.md">README.md</a>` });
  expect(runsOf(await view.body())[1]).toMatchObject({ text: "README.md", href: "https://site.test/main/README.md" });
});

test("a body from a newer release shows its words, and is not rewritten by being opened", async ({ view }) => {
  await view.open(JSON.stringify({ type: "doc", content: [{ ...JSON.parse(bodyOf("safe 9137")), type: "callout" }] }));
  await expect(view.text).toHaveText("safe 9137");
  expect(await view.told("edited")).toEqual([]);
});
