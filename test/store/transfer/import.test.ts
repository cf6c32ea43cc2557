import { describe, expect, test } from "vitest";

import { overlaps } from "@/domain/canvas/geometry";
import { LIMITS } from "@/domain/limits";
import { checkedTagName } from "@/domain/tags/tags";
import { trashBoard } from "@/store/boards/actions";
import { copyIn } from "@/store/share/receive";
import { previewImport, runImport, undoImport } from "@/store/transfer/importing";
import { selectImportRequest } from "@/store/transfer/slice";

import { testApp } from "../../support/app";
import { outlineOf, runsOf } from "../../support/bodies";
import { keepJson, keepLine, takeoutFiles } from "../../support/takeout";
import { zipBytes } from "../../support/zips";
import { filesOf, imported, notesIn, report } from "./support";

const PHOTO = "picture 400x300";
const takeout = async (...parts) => ({ "takeout-001.zip": await zipBytes(takeoutFiles(...parts)) });
const node = (id, fields) => ({ id, type: "text", x: 0, y: 0, width: 200, height: 100, ...fields });
const canvas = (nodes, edges = []) => JSON.stringify({ nodes, edges });

const EVERY_KIND = {
  "a.json": keepJson({ title: "Keep", textContent: "one\ntwo", labels: [{ name: "Home" }] }),
  "b.canvas": canvas([node("a", { text: "# Card\none\ntwo" }), node("b", { type: "group" })], [{ fromNode: "a", toNode: "b" }]),
  "c.md": "---\ntags: [work]\n---\n# Café\n\n- [x] one\n- [ ] two\n",
  "d.txt": "one\n\n  two\n",
};

describe("a Takeout", () => {
  test("in any language gives its notes once each, with the files under the names that they really have", async () => {
    const attachments = [
      { filePath: "17.a1.jpeg", mimetype: "image/jpeg" },
      { filePath: "18.b2.3gp", mimetype: "audio/3gp" },
    ];
    const beside = { "17.a1.jpg": PHOTO, "18.b2.3gp": "sound 42", "Libellés.txt": "Maison\n" };
    const files = {
      ...takeoutFiles([{ title: "Été", attachments }], beside, "Google Notizen"),
      "Takeout/Drive/Other.txt": "x",
    };
    const { notes, skipped } = await imported({ "takeout.zip": await zipBytes(files) });
    expect(skipped).toEqual([]);
    expect(notes).toMatchObject([
      { title: "Été", attachments: [{ kind: "photo" }, { kind: "voice", mime: "audio/3gpp", durationSec: 42 }] },
    ]);
  });

  test("keeps ticks, formatting and links, but not Keep's typeface", async () => {
    const { notes } = await imported(
      await takeout([
        { title: "List", listContent: [{ text: "Milk", isChecked: true }, { text: "Eggs" }] },
        {
          title: "Rich",
          textContent: "Bold\nhttps://site.test/a_b",
          textContentHtml: keepLine("Bold", "font-weight:700") + keepLine("https://site.test/a_b"),
          annotations: [{ url: "https://site.test/a_b", title: "A site" }, { url: "javascript:alert(1)" }],
        },
      ])
    );
    expect(outlineOf(notes[0].doc)).toEqual(["[x] Milk", "[ ] Eggs"]);
    expect(runsOf(notes[1].doc)).toEqual([
      { text: "Bold", bold: true },
      { text: "https://site.test/a_b", href: "https://site.test/a_b" },
    ]);
    expect(notes[1].linkCards).toMatchObject([{ url: "https://site.test/a_b", title: "A site" }]);
  });

  test("is laid out with no card on another, pinned ones first, and a later one goes under it", async () => {
    const some = (from) =>
      Array.from({ length: 20 }, (_, n) => ({ title: `N${from + n}`, textContent: "word ".repeat(n * 3), isPinned: n === 7 }));
    const { app } = await imported(await takeout(some(0)));
    await imported(await takeout([...some(0), ...some(20)]), app);
    const { faces } = app.state().openBoard;
    expect(faces).toHaveLength(40);
    expect(faces.filter((face) => faces.some((other) => other !== face && overlaps(face, other)))).toEqual([]);
    expect(faces.find(({ title }) => title === "N7")).toMatchObject({ x: 0, y: 0 });
  });

  test("shortens long labels without merging them, also across imports", async () => {
    const labelled = (title, end) => ({
      [`${title}.json`]: keepJson({ title, labels: [{ name: `Things to remember for the trip to ${end}` }] }),
    });
    const { app } = await imported(labelled("A", "Rome"));
    const { notes } = await imported({ ...labelled("B", "Oslo"), ...labelled("C", "Rome") }, app);
    const [rome, oslo, again] = notes.map(({ tags }) => checkedTagName(tags[0]));
    expect(rome).toMatch(/^Things to remember for th/);
    expect([rome === oslo, rome === again]).toEqual([false, true]);
  });

  test("brings the picture that was missing when the note came in alone", async () => {
    const note = { title: "Photo", attachments: [{ filePath: "1.png", mimetype: "image/png" }] };
    const { app } = await imported({ "Photo.json": keepJson(note) });
    expect((await imported(await takeout([note], { "1.png": PHOTO }), app)).notes).toMatchObject([
      { attachments: [{ kind: "photo" }] },
    ]);
  });
});

describe("Markdown", () => {
  const read = async (text) => (await imported({ "File name.md": text })).notes[0];

  test.each([
    ["# Heading\n\nBody", "Heading", "Body"],
    ["## Part\n\nBody", "File name", "Part\nBody"],
    ["---\ntitle: 007\nauthor: Me\n---\n# Other\nBody", "007", "Other\nBody\n\nauthor: Me"],
    ["---\nnot: [yaml\n---\nBody", "File name", "not: [yaml\nBody"],
    ["one\ntwo\n\n\nthree  spaces", "File name", "one\ntwo\n\n\nthree  spaces"],
    [
      "List<String> and <b>bold</b>\n\n<script>alert(1)</script>",
      "File name",
      "List<String> and bold\n\n<script>alert(1)</script>",
    ],
    ["| a | b |\n|---|---|\n| 1 | 2 |", "File name", "a\tb\n1\t2"],
    ["> quoted\n\n```js\nif (a < b)\n  go();\n```", "File name", "quoted\n\nif (a < b)\n  go();"],
    ["See [[Other note]] and ![a chart](https://site.test/c.png)", "File name", "See [[Other note]] and a chart"],
    ["A claim[^1]\n\n[^1]: Ibid", "File name", "A claim[^1]\n\n[^1]: Ibid"],
    ["| Who | Phone |\n|---|---|\n| [[Bakery|Shop]] | 555-0100 |", "File name", "Who\tPhone\n[[Bakery\tShop]] | 555-0100"],
    ["> | a |\n> |---|\n> | `ls \\| wc` |", "File name", "a\nls | wc"],
    [
      "Sources\n\n[1]: https://site.test/paper\n[wifi]: hunter2",
      "File name",
      "Sources\n\n[1]: https://site.test/paper\n[wifi]: hunter2",
    ],
    ["See [the paper][P]\n\n[p]: https://site.test/paper", "File name", "See the paper"],
    [
      "<details>\n<summary>Setup</summary>\nssh <host> as <me@site.test>\n</details>",
      "File name",
      "Setup\nssh <host> as <me@site.test>",
    ],
    ["---\ntitle: Invoice #42\n---\nBody", "Invoice", "Body\n\ntitle: Invoice #42"],
    ["---\n# Meeting\nTime: 10am\n---\nBody", "File name", "Body\n\n# Meeting\nTime: 10am"],
    ["---\ntitle: 'Invoice #42'\n---\nBody", "Invoice #42", "Body"],
  ])("%j keeps its words", async (markdown, title, text) => {
    expect(await read(markdown)).toMatchObject({ title, text });
  });

  test("a note that is embedded in another is imported as a note", async () => {
    const vault = await zipBytes({ "A.md": "alpha ![](B.md)", "B.md": "beta ![more](C.md)", "C.md": "gamma" });
    const { notes } = await imported({ "vault.zip": vault });
    expect(notes.map(({ text }) => text)).toEqual(["alpha ![](B.md)", "beta ![more](C.md)", "gamma"]);
  });

  test("a zipped vault gives a board for each folder and canvas, and finds its pictures", async () => {
    const { notes, skipped } = await imported({
      "export.zip": await zipBytes({
        "Vault/.obsidian/app.json": "{}",
        "Vault/Home.md": "![[my cat.png|200]] ![](gone.png)",
        "Vault/Work/A.md": "![](../img/my%20cat.png)",
        "Vault/Work/B.txt": "# not a heading",
        "Vault/Work/Shown.md": "On the canvas",
        "Vault/img/my cat.png": PHOTO,
        "Vault/Map.canvas": canvas([node("a", { type: "file", file: "Work/Shown.md", x: 50 })]),
      }),
    });
    expect(notes).toMatchObject([
      { title: "A", board: "Work", attachments: [{ name: "my cat.png" }] },
      { title: "B", board: "Work", text: "# not a heading" },
      { title: "Home", board: "Vault", attachments: [{ kind: "photo" }] },
      { title: "Shown", board: "Map", text: "On the canvas", x: 50 },
    ]);
    expect(skipped).toEqual(["“gone.png”, used in “Home.md”, is missing."]);
  });
});

describe("every kind", () => {
  test("adds nothing a second time, and leaves what was edited since", async () => {
    const first = await imported(EVERY_KIND);
    await first.app.library.write("user", (tx) => tx.update("notes", [first.notes[0].id], { title: "Aa, edited" }));
    const before = await notesIn(first.app);
    const again = await imported({ "all.zip": await zipBytes(EVERY_KIND) }, first.app);
    expect(again.outcome).toMatchObject({ plan: { boards: [], known: 4 }, undoStepId: undefined });
    expect([again.notes, again.frames, again.connectors]).toEqual([before, first.frames, first.connectors]);
  });

  test("gives distinct ids to different notes with equal text, in any input order", async () => {
    const createChecklist = (isChecked) =>
      keepJson({ listContent: [{ text: "Milk", isChecked }], createdTimestampUsec: undefined });
    const files = [
      ["Monday.json", createChecklist(true)],
      ["Friday.json", createChecklist(false)],
      ["Friday (1).json", createChecklist(false)],
      ["A/index.md", "Photo"],
      ["B/index.md", "Photo"],
    ];
    const { app, notes } = await imported({ "a.zip": await zipBytes(Object.fromEntries(files)) });
    expect(notes.flatMap(({ doc }) => outlineOf(doc)).sort()).toEqual(["Photo", "Photo", "[ ] Milk", "[x] Milk"]);
    expect((await imported({ "a.zip": await zipBytes(Object.fromEntries(files.reverse())) }, app)).notes).toEqual(notes);
  });

  test("is read from a nested zip", async () => {
    const { notes, skipped } = await imported({ "Export.zip": await zipBytes({ "Part-1.zip": await zipBytes(EVERY_KIND) }) });
    expect([notes.length, skipped]).toEqual([4, []]);
  });

  test("is taken back by one Undo, and can then come in again", async () => {
    const { app, outcome } = await imported(EVERY_KIND);
    await app.dispatch(undoImport(outcome));
    expect(await app.sql.select("SELECT type FROM records WHERE data IS NOT NULL")).toEqual([]);
    expect((await imported(EVERY_KIND, app)).notes).toHaveLength(4);
  });

  test("never goes onto a board that is in the Trash", async () => {
    const { app, notes } = await imported({ "a.txt": "old" });
    await app.dispatch(trashBoard({ id: notes[0].boardId, name: "" }));
    await imported({ "b.txt": "new" }, app);
    expect(app.state().openBoard.faces).toMatchObject([{ title: "b" }]);
  });

  test("leaves nothing behind when it is cancelled at the last moment", async () => {
    const app = await testApp();
    const preview = await app.dispatch(previewImport(filesOf(EVERY_KIND), report));
    const cancelling = ({ step }) => {
      if (step === "finishing") throw new Error("Cancelled");
    };
    await expect(app.dispatch(runImport(preview, cancelling))).rejects.toThrow("Cancelled");
    expect(await app.sql.select("SELECT type FROM records")).toEqual([]);
  });

  test.each([
    ["a byte-order mark", (name, text) => [name, `\ufeff${text}`]],
    ["UTF-16", (name, text) => [name, Buffer.from(`\ufeff${text}`, "utf16le")]],
    ["Windows line ends", (name, text) => [name, text.replaceAll("\n", "\r\n")]],
    ["old Mac line ends", (name, text) => [name, text.replaceAll("\n", "\r")]],
    ["an upper-case ending", (name, text) => [name.replace(/\..*/, (ending) => ending.toUpperCase()), text]],
  ])("is the same with %s", async (_, change) => {
    const changed = Object.fromEntries(Object.entries(EVERY_KIND).map((file) => change(...file)));
    expect((await imported(changed)).notes).toEqual((await imported(EVERY_KIND)).notes);
  });
});

describe("bad input", () => {
  test("is named piece by piece, and the rest comes in", async () => {
    const { notes, skipped } = await imported({
      "cut.zip": (await zipBytes(EVERY_KIND)).subarray(0, 200),
      "good.json": keepJson({ title: "Good", attachments: [{ filePath: "torn.png" }] }),
      "torn.png": "not a picture",
      "odd.json": keepJson({ listContent: "nonsense" }),
      "latin.txt": Buffer.from("café", "latin1"),
      "long.txt": "x".repeat(LIMITS.noteCharacters + 1),
      "map.canvas": canvas([node("a", { text: "Card" }), { id: "b" }], [{ fromNode: "a", toNode: "b" }]),
      "sheet.xlsx": "PK",
    });
    expect(notes).toMatchObject([{ text: "Card" }, { title: "Good", attachments: [] }]);
    const named = [
      /cut.zip.*cut short/,
      /odd.json.*damaged/,
      /latin.txt.*UTF-8/,
      /long.txt.*1,000,000/,
      /Card 2 in “map/,
      /Connector 1 in “map/,
      /sheet.xlsx/,
      /torn.png.*damaged/,
    ];
    expect(skipped).toEqual(named.map((pattern) => expect.stringMatching(pattern)));
  });

  test("of no known kind is refused with the kinds that are known", async () => {
    for (const files of [
      { "a.docx": "PK" },
      { "package.json": '{"name":"x"}' },
      { "a.zip": await zipBytes({ "a.png": PHOTO }) },
    ]) {
      await expect(imported(files)).rejects.toMatchObject({ key: "transfer.unknownKind" });
    }
    await expect(imported({ "takeout.TGZ": "\x1f" })).rejects.toMatchObject({ key: "transfer.notZip" });
  });

  test("with too many notes is refused before any is read", async () => {
    const file = { name: "a.md", mime: "", size: 1, read: () => expect.unreachable() };
    const preview = previewImport(Array(LIMITS.importedNotes + 1).fill(file), report);
    await expect((await testApp()).dispatch(preview)).rejects.toMatchObject({ key: "transfer.tooMany" });
  });
});

test("a shared zip that is too large to attach goes to Import", async () => {
  const app = await testApp();
  const file = { name: "takeout.zip", mime: "application/zip", size: LIMITS.attachmentBytes + 1 };
  await app.dispatch(copyIn({ files: [file] }, "share"));
  expect(selectImportRequest(app.state()).files).toEqual([file]);
});
