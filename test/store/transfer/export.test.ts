import ICAL from "ical.js";
import { describe, expect, test, vi } from "vitest";

import { fileFromBytes } from "@/libs/files/file";
import { selectLockPrompt } from "@/store/lock/slice";
import { exportAlarms } from "@/store/transfer/actions";
import { exportNote } from "@/store/transfer/exporting";

import { shareAsync } from "../../fakes/packages/expo-sharing";
import { testApp } from "../../support/app";
import { checklist } from "../../support/canvas";
import { aDrawing, aShape } from "../../support/drawings";
import { aBoard, anAlarm, anAttachment, aNote } from "../../support/library";
import { noticeOf } from "../../support/mediaApp";
import { unzipBytes } from "../../support/zips";
import { exportedBoard, imported, lastShared, report } from "./support";

/** A board with one note that has `word` in its text, its tag, its link and its photo. */
async function appWith(word, fields, others = []) {
  const app = await testApp({
    records: {
      boards: [aBoard()],
      tags: [{ id: "tag", name: word }],
      notes: [aNote({ id: "note", title: "Shopping", body: checklist(`x ${word}`, "<b>eggs</b>"), ...fields }), ...others],
      noteTags: [{ id: "note_tag", noteId: "note", tagId: "tag" }],
      alarms: [anAlarm("note"), anAlarm("note", { active: false })],
      attachments: [anAttachment("note", { kind: "photo", fileKey: "key", mime: "image/png", name: `${word} 1.png` })],
      drawings: [aDrawing("note", [aShape([0, 0, 50, 50])])],
      linkCards: [
        {
          id: "link",
          noteId: "note",
          url: `https://site.test/${word}`,
          title: word,
          imageKey: null,
          siteName: null,
          createdAt: 0,
        },
      ],
    },
  });
  await app.services.media.put("key", fileFromBytes(Buffer.from(`picture 40x30 ${word}`)));
  return app;
}

const exportedNote = async (app, format) =>
  (await app.dispatch(exportNote("note", format, report))) ? lastShared() : undefined;
const allIn = async ({ name, bytes, text }) => (name.endsWith(".zip") ? Object.entries(await unzipBytes(bytes)).join() : text);

test("a note as text, as Markdown with its files, and as a PDF", async () => {
  const app = await appWith("milk");
  expect(await exportedNote(app, "text")).toMatchObject({
    name: "Shopping.txt",
    text: "Shopping\n\n[x] milk\n[ ] <b>eggs</b>\n\nhttps://site.test/milk\n\n#milk\n",
  });

  const files = await unzipBytes((await exportedNote(app, "markdown")).bytes);
  expect(Object.keys(files)).toEqual(["Shopping.md", "files/milk 1.png", "files/Drawing.svg"]);
  expect(String(files["Shopping.md"])).toContain(
    "# Shopping\n\n- [x] milk\n- [ ] \\<b>eggs\\</b>\n\n[milk](https://site.test/milk)\n\n![milk 1.png](files/milk%201.png)\n"
  );

  const pdf = await exportedNote(app, "pdf");
  expect(pdf.name).toBe("Shopping.pdf");
  expect(pdf.text).toContain("&lt;b&gt;eggs&lt;/b&gt;");
  expect(pdf.text.match(/<img alt="" src="data:image/g)).toHaveLength(2);
});

test("a folder of Markdown has a safe name for each note, and comes back in with tags, colours, dates and photos", async () => {
  const others = [
    aNote({ title: "shopping" }),
    aNote({ title: "../a/b" }),
    aNote({ text: "No title" }),
    aNote({ title: "Gone", deletedAt: 1 }),
  ];
  const { name, bytes } = await exportedBoard(
    await appWith("milk", { pinned: true, bgValue: "rose", createdAt: 5 }, others),
    "folder"
  );
  const names = Object.keys(await unzipBytes(bytes)).filter((path) => path.endsWith(".md"));
  expect(names.map((path) => path.toLowerCase()).sort()).toEqual(["_a_b.md", "no title.md", "shopping 2.md", "shopping.md"]);

  const { notes, skipped } = await imported({ [name]: bytes });
  expect(skipped).toEqual([]);
  expect(notes.map(({ title }) => title)).toEqual(["", "../a/b", "shopping", "Shopping"]);
  expect(notes[3]).toMatchObject({
    board: "Home",
    tags: ["milk"],
    pinned: true,
    bgValue: "rose",
    createdAt: 5,
    attachments: [{ kind: "photo" }, {}],
  });
});

test("a file that is not on this device is counted, and the rest goes out", async () => {
  const app = await appWith("milk");
  await app.services.media.delete("key");
  expect(Object.keys(await unzipBytes((await exportedBoard(app, "canvas")).bytes))).toEqual([
    "Home.canvas",
    "files/Drawing.svg",
  ]);
  expect(noticeOf(app)).toBe("Exported without 1 file that is not on this device.");
});

test("a picture is a PNG, or an SVG where a bitmap could not be read", async () => {
  expect(await exportedBoard(await appWith("milk"), "picture")).toMatchObject({
    name: "Home.png",
    text: expect.stringContaining("&lt;b&gt;eggs"),
  });
  expect((await exportedBoard(await appWith("milk", {}, [aNote({ x: 50_000 })]), "picture")).name).toBe("Home.svg");
});

describe("a locked note", () => {
  const MARKER = "zebracorn";

  test.each(["canvas", "folder", "picture"])("gives only its title to a board's %s", async (format) => {
    const all = await allIn(await exportedBoard(await appWith(MARKER, { locked: true }), format));
    expect(all).toContain("Shopping");
    expect(all).not.toMatch(new RegExp(`${MARKER}|eggs|Drawing`));
  });

  test("gives only its title to the calendar file, which holds the alarms that are on", async () => {
    await (await appWith(MARKER, { locked: true })).dispatch(exportAlarms());
    const { text } = await lastShared();
    const events = new ICAL.Component(ICAL.parse(text)).getAllSubcomponents("vevent");
    expect(events.map((event) => event.getFirstPropertyValue("summary"))).toEqual(["Shopping"]);
    expect(text).not.toContain(MARKER);
  });

  test.each([
    ...["text", "markdown", "pdf"].map((format) => [format, (app) => exportedNote(app, format)]),
    ...["canvas", "folder"].map((format) => [format, (app) => exportedBoard(app, format, { withLocked: true })]),
  ])("goes out whole as %s only through the Lock Gate", async (_, exporting) => {
    const app = await appWith(MARKER, { locked: true });
    async function answering(passes) {
      const file = exporting(app);
      (await vi.waitUntil(() => selectLockPrompt(app.state()), { timeout: 60_000 })).settle(passes);
      return file;
    }
    shareAsync.mockClear();
    await answering(false);
    expect(shareAsync).not.toHaveBeenCalled();
    expect(await allIn(await answering(true))).toContain(MARKER);
  });
});
