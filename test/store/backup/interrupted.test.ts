import { cpSync, mkdirSync, mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { describe, expect, onTestFinished, test, vi } from "vitest";

import { sweepMedia } from "@/store/attachments/sweep";

import { memoryMedia } from "../../fakes/memoryMedia";
import { testApp } from "../../support/app";
import { anAlarm, aNote, openSql } from "../../support/library";
import { backupOf, contentsOf, device, keepVersionsOf, restoreOn } from "./support";

vi.mock("@noble/hashes/scrypt.js", () => import("../../fakes/quickScrypt"));

async function aBackup() {
  const notes = [aNote({ id: "both", text: "from the file" }), aNote({ id: "a" }), aNote({ id: "b", locked: true })];
  const app = await device({ notes, alarms: [anAlarm("a")] }, { a: "first", b: "second" }, { now: Date.UTC(2027, 0, 8) });
  await keepVersionsOf(app, "both", "a", "b");
  return backupOf(app);
}

/** A device on a database file. Once `hook.step` is set, it is called before each statement and each use of a media file. */
async function watchedDevice() {
  const folder = mkdtempSync(path.join(tmpdir(), "corkbell-"));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  mkdirSync(path.join(folder, "live"));
  const sql = await openSql(path.join(folder, "live/library.db"));
  const hook = { step() {} };
  const watched =
    (call) =>
    async (source, ...params) => {
      if (source !== "ROLLBACK") hook.step();
      return call(source, ...params);
    };
  const openDatabase = async () => ({ ...sql, run: watched(sql.run), select: watched(sql.select) });
  const notes = [aNote({ id: "both", text: "from here" }), aNote({ id: "mine" })];
  const app = await device({ notes }, { mine: "my photo" }, { openDatabase });
  app.services.media.before = async () => hook.step();
  return { app, hook, folder };
}

describe.each(["merge", "replace"])("%s", (mode) => {
  test("killed at any step, the next launch finds the old library or the new one, whole", async () => {
    const bytes = await aBackup();
    const { app, hook, folder } = await watchedDevice();
    const before = await contentsOf(app);
    const disks = [];
    const copyDisk = () => {
      const copy = path.join(folder, String(disks.length));
      cpSync(path.join(folder, "live"), copy, { recursive: true, filter: (name) => !name.endsWith(".lock") });
      disks.push({ copy, files: [...app.services.media.files] });
    };
    hook.step = copyDisk;
    await restoreOn(app, bytes, mode);
    copyDisk();
    hook.step = () => {};
    const after = await contentsOf(app);
    expect(after).not.toEqual(before);
    expect(disks.length).toBeGreaterThan(25);

    for (const [index, { copy, files }] of disks.entries()) {
      const media = memoryMedia();
      for (const file of files) media.files.set(...file);
      const relaunched = await testApp({ media, openDatabase: () => openSql(path.join(copy, "library.db")) });
      await relaunched.dispatch(sweepMedia());
      const expected = index === disks.length - 1 ? after : before;
      expect(await contentsOf(relaunched)).toEqual(expected);
      expect([...media.files.keys()].sort()).toEqual(Object.keys(expected.files).sort());
      await relaunched.library.close();
    }
  });

  test("failing or cancelled at any step, it changes nothing and leaves no file behind", async () => {
    const bytes = await aBackup();
    const { app, hook } = await watchedDevice();
    const before = await contentsOf(app);
    for (let failAt = 0; ; failAt++) {
      let steps = 0;
      hook.step = () => {
        if (steps++ === failAt) throw new Error("Stopped");
      };
      const outcome = await restoreOn(app, bytes, mode, { report: hook.step }).catch((error) => error.message);
      hook.step = () => {};
      if (steps <= failAt) return expect([outcome, failAt > 40]).toEqual([true, true]);
      expect(outcome).toBe("Stopped");
      expect(await contentsOf(app)).toEqual(before);
      expect([...app.services.media.files.keys()]).toEqual(Object.keys(before.files));
    }
  });
});
