import { millisecondsInDay as DAY } from "date-fns/constants";
import fc from "fast-check";
import { describe, expect, onTestFinished, test } from "vitest";

import { watchAlarms } from "@/store/alarms/watch";
import { sweepMedia } from "@/store/attachments/sweep";
import { purgeTrashAt } from "@/store/trash/purge";

import { phone } from "../../fakes/packages/expo-location";
import { aConnector, aFrame } from "../../support/canvas";
import { aDrawing, aShape } from "../../support/drawings";
import { aBoard, anAlarm, aNote, saveRecords } from "../../support/library";
import { aPlace } from "../../support/places";
import { allOn, change, historyOn, noteOn, textOn, textsInHistory, write } from "../../support/sync/devices";
import { phoneWith } from "../places/device";
import { addFile, backupOf, contentsOf, device, liveTitles, restoreOn } from "./support";

const MODES = ["merge", "replace"];
const shopping = (more) => device({ notes: [aNote({ id: "n", title: "Shopping", text: "milk" })], ...more });

async function later(app, text) {
  app.clock.now += 60_000;
  await write(app, text);
}

describe("merge", () => {
  test("the newer text stays, and the file's goes to History once", async () => {
    const app = await shopping();
    const bytes = await backupOf(app);
    await later(app, "milk and eggs");
    await restoreOn(app, bytes, "merge");
    await restoreOn(app, bytes, "merge");
    expect([await textOn(app), await textsInHistory(app)]).toEqual(["milk and eggs", ["milk"]]);
  });

  test("a newer text in the file wins, while a newer move here stays", async () => {
    const [old, other] = [await shopping(), await device()];
    await restoreOn(other, await backupOf(old), "merge");
    await later(old, "oat milk");
    other.clock.now += DAY;
    await change(other, (tx) => tx.update("notes", ["n"], { x: 500 }));
    await restoreOn(other, await backupOf(old), "merge");
    expect([await textOn(other), (await noteOn(other)).x]).toEqual(["oat milk", 500]);
    expect(await textsInHistory(other)).toEqual(["oat milk", "milk"]);
  });

  test("backups merged in any order end on the newest text, with every other in History", async () => {
    const old = await shopping();
    const backups = [];
    for (const text of ["Monday", "Tuesday", "Friday"]) {
      await later(old, text);
      backups.push(await backupOf(old));
    }
    await fc.assert(
      fc.asyncProperty(fc.shuffledSubarray(backups, { minLength: 3 }), async (order) => {
        const app = await device({}, {}, { now: old.clock.now + DAY });
        for (const bytes of order) await restoreOn(app, bytes, "merge");
        expect(await textOn(app)).toBe("Friday");
        expect(await textsInHistory(app)).toEqual(expect.arrayContaining(["Monday", "Tuesday"]));
      }),
      { numRuns: 12 }
    );
  });

  test("a drawing that loses is kept", async () => {
    const drawing = aDrawing("n", [aShape([[1, 2]])], { id: "d" });
    const app = await shopping({ drawings: [drawing] });
    const bytes = await backupOf(app);
    await change(app, (tx) => tx.update("drawings", ["d"], { shapes: "[]" }));
    await restoreOn(app, bytes, "merge");
    expect((await allOn(app, "drawings"))[0].shapes).toBe("[]");
    expect((await historyOn(app))[0].drawings).toEqual([drawing]);
  });

  test("takes notes out of the Trash, and puts none in", async () => {
    const [old, other] = [await shopping(), await device()];
    const live = await backupOf(old);
    await restoreOn(other, live, "merge");
    await change(old, (tx) => tx.update("notes", ["n"], { deletedAt: tx.now }));
    await restoreOn(other, await backupOf(old), "merge");
    await restoreOn(old, live, "merge");
    expect([await liveTitles(old), await liveTitles(other)]).toEqual([["Shopping"], ["Shopping"]]);
  });
});

describe("replace", () => {
  test("goes back to the file, and keeps the overwritten text and photo in History", async () => {
    const app = await shopping();
    const bytes = await backupOf(app);
    await later(app, "milk and eggs");
    const fileKey = await addFile(app, "n", "photo");
    await restoreOn(app, bytes, "replace");
    expect([await textOn(app), await allOn(app, "attachments")]).toEqual(["milk", []]);
    expect(await historyOn(app)).toMatchObject([{ text: "milk" }, { text: "milk and eggs", attachments: [{ fileKey }] }]);
    expect(await app.read((reader) => reader.usedMediaKeys())).toEqual([fileKey]);
  });

  test("moves what the file lacks to the Trash, whole", async () => {
    const app = await shopping();
    const bytes = await backupOf(app);
    await saveRecords(app.library, {
      boards: [aBoard({ id: "work" })],
      notes: [aNote({ id: "new", title: "New" }), aNote({ id: "report", title: "Report", boardId: "work" })],
      alarms: [anAlarm("new", { id: "stays" }), anAlarm("n")],
      frames: [aFrame(), aFrame({ id: "stays", boardId: "work" })],
      connectors: [aConnector("n", "new")],
    });
    await restoreOn(app, bytes, "replace");
    const deletedAt = app.clock.now;
    expect(await liveTitles(app)).toEqual(["Shopping"]);
    expect(await contentsOf(app)).toMatchObject({
      boards: [{ deletedAt: null }, { id: "work", deletedAt }],
      notes: [{ deletedAt: null }, { id: "new", deletedAt }, { id: "report", deletedAt: null }],
      alarms: [{ id: "stays" }],
      frames: [{ id: "stays" }],
      connectors: [{ toId: "new" }],
    });
  });

  test("a note that an old backup has in its Trash gets 30 days there", async () => {
    const app = await shopping();
    await change(app, (tx) => tx.update("notes", ["n"], { deletedAt: tx.now }));
    const bytes = await backupOf(app);
    await change(app, (tx) => tx.update("notes", ["n"], { deletedAt: null }));
    app.clock.now += 90 * DAY;
    const fresh = await device({}, {}, { now: app.clock.now });
    for (const each of [app, fresh]) {
      await restoreOn(each, bytes, "replace");
      await each.dispatch(purgeTrashAt(each.clock.now + 29 * DAY));
      expect(await noteOn(each)).toMatchObject({ deletedAt: each.clock.now });
    }
  });
});

describe.each(MODES)("%s", (mode) => {
  test("brings back what was deleted forever, with its files", async () => {
    const app = await device({ notes: [aNote({ id: "n" })] }, { n: "photo" });
    const [contents, bytes] = [await contentsOf(app), await backupOf(app)];
    await app.library.write("user", (tx) => tx.erase("boards", ["home"]));
    app.services.media.files.clear();
    await restoreOn(app, bytes, mode);
    await app.dispatch(sweepMedia());
    expect(await contentsOf(app)).toEqual(contents);
  });

  test("alarms and places are scheduled again", async () => {
    const bytes = await backupOf(await shopping({ alarms: [anAlarm("n")], locationReminders: [aPlace("n")] }));
    const { app } = await phoneWith([]);
    onTestFinished(app.dispatch(watchAlarms));
    await restoreOn(app, bytes, mode);
    await expect.poll(() => app.services.notifier.pending()).toHaveLength(1);
    await expect.poll(() => phone.mostRegions).toBe(1);
  });
});
