import fc from "fast-check";
import { setAppState } from "react-native";
import { afterEach, beforeEach, describe, expect, onTestFinished, test, vi } from "vitest";

import { parseBody, plainText } from "@/domain/body/document";
import { draftOf, stamped } from "@/domain/records";
import { StorageFault } from "@/libs/database";
import { removeAttachment } from "@/store/attachments/actions";
import { attachFiles } from "@/store/attachments/attach";
import { commit } from "@/store/commit";
import { setBackground } from "@/store/editor/actions";
import { watchDrafts } from "@/store/editor/drafts";
import { noteStaged } from "@/store/editor/stage";
import { visitNote } from "@/store/editor/visit";
import { keepPendingVersions, watchHistory } from "@/store/history/keep";
import { exportNote } from "@/store/transfer/exporting";
import { undoStep } from "@/store/undo/travel";

import { fakeEditorPage } from "../fakes/editorPage";
import { testApp } from "../support/app";
import { aBoard, anAlarm, anAttachment, aNote, saveRecords } from "../support/library";
import { aFile, attachmentsOf } from "../support/mediaApp";
import { lastShared, report } from "./transfer/support";

beforeEach(() => void vi.useFakeTimers({ toFake: ["setTimeout", "clearTimeout"] }));
afterEach(() => {
  vi.useRealTimers();
  setAppState("active");
});

async function editing(fields = {}, { isNew = false, app } = {}) {
  app ??= await testApp({ records: { boards: [aBoard()], notes: [aNote({ id: "n", ...fields })] } });
  const page = fakeEditorPage();
  const visit = app.dispatch(visitNote(page.link, "n", isNew, () => {}));
  const session = await visit.opened;

  async function stored() {
    const note = await app.read((reader) => reader.get("notes", "n"));
    return note && { ...note, text: plainText(parseBody(note.body)) };
  }
  /** A pull brings another device's text, or with null its deletion. */
  const pull = (text) =>
    app.library.write("sync", async (tx) => {
      const entry = await tx.entry("notes", "n");
      const draft =
        text === null ? { ...entry, value: null } : draftOf("notes", { ...entry.value, body: aNote({ text }).body });
      await tx.put([stamped(draft, entry, { deviceId: "other", now: tx.now })], { queue: false });
    });
  const history = async () => JSON.stringify(await app.read((reader) => reader.all("versions")));
  return { app, page, session, leave: visit.leave, stored, pull, history };
}

describe("saving", () => {
  test("typing is stored within 300 ms, also when it never pauses", async () => {
    const { page, stored } = await editing();
    for (const key of "abcdef") {
      page.type(key);
      await vi.advanceTimersByTimeAsync(50);
    }
    expect((await stored()).text).toMatch(/^abcd/);
  });

  test("leaving at once keeps keys that were still on their way, and empties the page", async () => {
    const { page, leave, stored } = await editing({}, { isNew: true });
    page.held = [];
    page.type("call dentist");
    const left = leave();
    await vi.advanceTimersByTimeAsync(0);
    page.release();
    await left;
    expect([(await stored()).text, page.text]).toEqual(["call dentist", ""]);
  });

  test("going to the background saves without waiting", async () => {
    const { app, page, stored } = await editing();
    const stop = app.dispatch(watchDrafts);
    page.type("call dentist");
    setAppState("background");
    await vi.advanceTimersByTimeAsync(0);
    stop();
    expect((await stored()).text).toBe("call dentist");
    expect(app.services.keyValues.values.has("unsaved-notes")).toBe(false);
  });

  test("what a closing tab had no time to store is there at the next launch", async () => {
    const { app, page } = await editing({}, { isNew: true });
    const stop = app.dispatch(watchDrafts);
    vi.spyOn(app.library, "write").mockReturnValue(new Promise(() => {}));
    page.type("call ");
    setAppState("background");
    page.type("dentist");
    stop();

    const relaunched = await editing({}, { app: await app.restart() });
    expect(await relaunched.stored()).toMatchObject({ text: "call dentist", conflictVersionId: null });
  });

  test("with a full disk the text outlives the screen, and is saved once there is room", async () => {
    const { app, page, session, leave, stored } = await editing();
    const write = vi.spyOn(app.library, "write").mockRejectedValue(new StorageFault("full"));
    page.type("call dentist");
    await session.save();
    expect(session.view.saveFailure).toMatchObject({ kind: "full" });
    await leave();
    expect(app.state().feedback.notice.text).toContain("not saved yet");
    expect((await editing({}, { app })).page.text).toBe("call dentist");

    write.mockRestore();
    await vi.advanceTimersByTimeAsync(2000);
    expect((await stored()).text).toBe("call dentist");
  });

  test("an export contains text that could not be saved", async () => {
    const { app, page, session } = await editing({ text: "milk" });
    vi.spyOn(app.library, "write").mockRejectedValue(new StorageFault("full"));
    page.type(" eggs");
    await session.save();
    vi.useRealTimers();
    await app.dispatch(exportNote("n", "text", report));
    expect((await lastShared()).text).toBe("milk eggs\n");
  });

  test("a page that the system ended gets the unsaved text again", async () => {
    const { page } = await editing({ text: "milk" });
    page.type(" eggs");
    page.reload();
    expect(page.text).toBe("milk eggs");
  });

  test.each([
    ["is dropped if it is new and holds only spaces", true, ({ page }) => page.type(" \n"), false],
    ["stays if it holds an alarm", true, ({ app }) => app.dispatch(commit((tx) => tx.save("alarms", [anAlarm("n")]))), true],
    ["stays if it is not new", false, () => {}, true],
  ])("a note without words %s", async (_name, isNew, act, stays) => {
    const editor = await editing({}, { isNew });
    await act(editor);
    await editor.leave();
    expect((await editor.stored()) !== undefined).toBe(stays);
  });
});

describe("another device's change", () => {
  test("appears in the open note, and typing after it is no conflict", async () => {
    const { page, pull, leave, stored } = await editing({ text: "milk" });
    await pull("milk, bread");
    page.type(", eggs");
    await leave();
    expect(await stored()).toMatchObject({ text: "milk, bread, eggs", conflictVersionId: null });
  });

  test("that crosses a key on its way is kept as a version, with the badge", async () => {
    const { page, pull, leave, stored, history } = await editing({ text: "milk" });
    page.held = [];
    page.type(" eggs");
    await pull("milk bread");
    page.release();
    await leave();
    expect(await stored()).toMatchObject({ text: "milk eggs", conflictVersionId: expect.any(String) });
    expect(await history()).toContain("milk bread");
  });

  test("that deletes the note closes it, unless something was just typed", async () => {
    const idle = await editing({ text: "milk" });
    await idle.pull(null);
    expect(idle.session.view.gone).toBe(true);

    const { page, pull, leave, stored } = await editing({ text: "milk" });
    page.type(" eggs");
    await pull(null);
    await leave();
    expect((await stored()).text).toBe("milk eggs");
  });

  test("never costs a word, however it falls between keys, saves and messages", async () => {
    const events = fc.array(fc.constantFrom("type", "title", "pull", "save", "hold", "release"), {
      maxLength: 14,
      size: "max",
    });
    const keepsEveryWord = async (names) => {
      const { page, session, pull, leave, stored, history } = await editing();
      const acts = {
        type: (word) => page.type(word),
        title: (word) => session.steps.retitle(session.draft.title + word),
        pull: async (word) => pull((await stored()).text + word),
        save: () => session.draft.flush(),
        hold: () => (page.held ??= []),
        release: () => page.held && page.release(),
      };
      for (const [index, name] of [...names, "release"].entries()) await acts[name](`<${index}>`);
      await session.save();
      expect((await stored()).text).toBe(page.text);
      await leave();
      const kept = JSON.stringify(await stored()) + (await history());
      for (const [index, name] of names.entries()) if (/type|title|pull/.test(name)) expect(kept).toContain(`<${index}>`);
    };
    await fc.assert(fc.asyncProperty(events, keepsEveryWord), { numRuns: 60 });
  });
});

describe("undo", () => {
  test("goes back and forth through text, title, background and alarms as one timeline", async () => {
    const { app, page, session, stored } = await editing();
    const state = async () => {
      const alarms = await app.read((reader) => reader.all("alarms"));
      return [page.text, session.draft.title, (await stored()).bgValue, alarms.length].join("|");
    };
    page.type("one");
    for (const title of ["T", "Tr", "Trip"]) session.steps.retitle(title);
    await app.dispatch(setBackground("n", { bgType: "illustration", bgValue: "lake" }));
    page.type(" two");
    await app.dispatch(commit((tx) => tx.save("alarms", [anAlarm("n")])));

    const states = [
      "||butter|0",
      "one||butter|0",
      "one|Trip|butter|0",
      "one|Trip|lake|0",
      "one two|Trip|lake|0",
      "one two|Trip|lake|1",
    ];
    for (const [direction, expected] of [
      ["undo", states.slice(0, -1).reverse()],
      ["redo", states.slice(1)],
    ]) {
      for (const next of expected) {
        await session.steps.travel(direction);
        expect(await state()).toBe(next);
      }
    }
  });

  test("holds 200 steps", async () => {
    const { page, session } = await editing();
    for (let step = 0; step < 205; step++) page.type("x");
    await Promise.all(Array.from({ length: 205 }, () => session.steps.travel("undo")));
    expect(page.text).toBe("xxxxx");
  });
});

describe("closing a note", () => {
  test("a new note that was emptied goes to the Trash with its versions", async () => {
    const { app, page, session, leave, stored, history } = await editing({}, { isNew: true });
    onTestFinished(app.dispatch(watchHistory));
    page.type("call dentist");
    await session.save();
    await app.dispatch(keepPendingVersions());
    await session.steps.travel("undo");
    await leave();
    expect(await stored()).toMatchObject({ text: "", deletedAt: app.clock.now });
    expect(await history()).toContain("call dentist");
  });

  test("a new note that was never edited is erased", async () => {
    const app = await testApp({ records: { boards: [aBoard()] } });
    onTestFinished(app.dispatch(watchHistory));
    await app.dispatch(commit((tx) => tx.save("notes", [aNote({ id: "n" })])));
    const { leave, stored } = await editing({}, { app, isNew: true });
    await app.dispatch(keepPendingVersions());
    await leave();
    expect(await stored()).toBeUndefined();
  });

  async function removeAttachmentAndClose(noteFields) {
    const { app, leave } = await editing(noteFields);
    const attachment = anAttachment("n");
    await saveRecords(app.library, { attachments: [attachment] });
    await app.dispatch(removeAttachment(attachment));
    await leave();
    return app;
  }

  test("the Undo of the last notice still works", async () => {
    const app = await removeAttachmentAndClose({});
    await app.dispatch(undoStep(app.state().feedback.notice.undoStepId));
    expect(await attachmentsOf(app, "n")).toHaveLength(1);
  });

  test("the last notice of a locked note is dismissed", async () => {
    const app = await removeAttachmentAndClose({ locked: true });
    expect(app.state().feedback.notice).toBeNull();
  });

  test("a file that is still being attached does not enter the next note's undo timeline", async () => {
    const { app, session } = await editing();
    app.dispatch(noteStaged({ noteId: "n", isNew: false }));
    await saveRecords(app.library, { notes: [aNote({ id: "previous" })] });
    vi.useRealTimers();
    await app.dispatch(attachFiles("previous", [aFile("bill.txt", "total")]));
    await session.steps.travel("undo");
    expect(await attachmentsOf(app, "previous")).toHaveLength(1);
  });
});
