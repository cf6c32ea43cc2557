import { randomBytes } from "node:crypto";

import { disk, File } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import fc from "fast-check";
import { expect, onTestFinished, test, vi } from "vitest";
import which from "which";

import { RECORD_TYPES } from "@/domain/records";
import { CHUNK_BYTES } from "@/libs/files/file";
import { openFolder } from "@/libs/files/folder";
import { backUp } from "@/store/backup/actions";
import { readLastBackup } from "@/store/backup/lastBackup";

import { aConnector, aFrame } from "../../support/canvas";
import { aDrawing, aShape } from "../../support/drawings";
import { aBoard, anAlarm, aNote } from "../../support/library";
import { aPlace, MARKET } from "../../support/places";
import { tagRecords } from "../../support/tags";
import { besideZip, unzipBytes } from "../../support/zips";
import { backupOf, checked, contentsOf, device, keepVersionsOf, restoreOn } from "./support";

vi.mock("@noble/hashes/scrypt.js", () => import("../../fakes/quickScrypt"));

const words = fc.oneof(fc.string({ unit: "grapheme" }), fc.constantFrom("", '"\\\r\n', "\u2028</script>", "\ufeff{{a}}"));
const deletedAt = fc.option(fc.constant(Date.UTC(2027, 0, 5)), { freq: 2 });
const coordinate = fc.double({ min: -1e7, max: 1e7, noNaN: true });
const flag = fc.boolean();

const libraries = fc
  .record({
    boards: fc.array(fc.record({ name: words, deletedAt }), { minLength: 1, maxLength: 3 }),
    notes: fc.array(
      fc.record({
        fields: fc.record({ title: words, text: words, x: coordinate, y: coordinate, pinned: flag, locked: flag, deletedAt }),
        board: fc.nat(),
        hasParts: flag,
        // Few contents, so that locked and open notes share files.
        file: fc.option(fc.constantFrom("one", "two", "three")),
      }),
      { maxLength: 8 }
    ),
  })
  .map(({ boards, notes }) => {
    const ids = notes.map((_, index) => `n${index}`);
    const full = ids.filter((_, index) => notes[index].hasParts);
    const link = { url: "https://site.test/", createdAt: 1, title: null, imageKey: null, siteName: null };
    const records = {
      settings: [{ id: "theme", value: "night" }],
      boards: boards.map((board, index) => aBoard({ ...board, id: `b${index}` })),
      savedPlaces: [{ id: "market", name: "Market", ...MARKET, radiusM: 200 }],
      notes: notes.map(({ fields, board }, index) =>
        aNote({ ...fields, id: ids[index], boardId: `b${board % boards.length}` })
      ),
      ...tagRecords({ food: full }),
      alarms: full.map((id) => anAlarm(id)),
      locationReminders: full.map((id) => aPlace(id)),
      drawings: full.map((id) => aDrawing(id, [aShape([[1, 2]])])),
      linkCards: full.map((noteId) => ({ id: `link-${noteId}`, noteId, ...link, fromALaterRelease: [1] })),
      frames: [aFrame({ id: "frame", boardId: "b0" })],
      connectors: full.map((id) => aConnector("frame", id, { boardId: "b0" })),
    };
    return { records, ids, files: Object.fromEntries(notes.flatMap(({ file }, index) => (file ? [[ids[index], file]] : []))) };
  });

test("a random library comes back whole on a new device, and merging it again adds nothing", async () => {
  const typesSeen = new Set();
  await fc.assert(
    fc.asyncProperty(libraries, fc.constantFrom("merge", "replace"), async ({ records, ids, files }, mode) => {
      const [old, fresh] = [await device(records, files), await device()];
      await keepVersionsOf(old, ...ids);
      const contents = await contentsOf(old);
      for (const type of RECORD_TYPES) if (contents[type].length > 0) typesSeen.add(type);

      const bytes = await backupOf(old);
      const media = Object.keys(contents.files).length;
      expect((await checked(bytes)).holdings).toMatchObject({ boards: records.boards.length, notes: ids.length, media });
      await restoreOn(fresh, bytes, mode);
      expect(await contentsOf(fresh)).toEqual(contents);

      for (const app of [old, fresh]) {
        const heard = vi.fn();
        app.library.subscribe(heard);
        await restoreOn(app, bytes, "merge");
        expect(heard).not.toHaveBeenCalled();
        await app.library.close();
      }
    }),
    { numRuns: 40 }
  );
  expect(typesSeen).toEqual(new Set(RECORD_TYPES));
});

test("many and large records are spread over entries, and files of every awkward size come back", async () => {
  const sizes = [1, CHUNK_BYTES - 28, CHUNK_BYTES, CHUNK_BYTES + 1, 2 * CHUNK_BYTES];
  const notes = Array.from({ length: 1100 }, (_, index) =>
    aNote({ id: `n${index}`, text: "word ".repeat(index % 200 === 0 ? 180_000 : 1), locked: index < sizes.length })
  );
  const files = Object.fromEntries([...sizes, ...sizes].map((size, index) => [`n${index}`, randomBytes(size)]));
  const [old, fresh] = [await device({ notes }, files), await device()];
  const bytes = await backupOf(old);
  const pages = Object.entries(await unzipBytes(bytes)).filter(([path]) => path.startsWith("records/"));
  expect(Math.max(...pages.map(([, page]) => page.length))).toBeLessThan(2_500_000);
  await restoreOn(fresh, bytes, "replace");
  expect(await contentsOf(fresh)).toEqual(await contentsOf(old));
});

const threePhotos = () =>
  device(
    { notes: ["Lake", "Hill", "Town"].map((id) => aNote({ id, title: id })) },
    { Lake: "lake", Hill: "hill", Town: "town" }
  );

test.runIf(which.sync("unzip", { nothrow: true }))("unzip -t accepts a backup, locked notes and all", async () => {
  const app = await device({ notes: [aNote({ id: "a" }), aNote({ id: "b", locked: true })] }, { a: "open", b: "secret" });
  expect(String(besideZip(await backupOf(app), "unzip -t a.zip"))).toContain("No errors detected");
});

test("a photo whose file is gone is left out, and its note is named", async () => {
  const app = await threePhotos();
  const { files } = app.services.media;
  files.delete([...files].find(([, content]) => String(content) === "hill")[0]);
  const { holdings, gaps } = await app.dispatch(backUp("", () => {}));
  expect(holdings).toMatchObject({ notes: 3, media: 2 });
  expect(gaps).toEqual({ missing: ["Hill"], tooLarge: [] });
});

test("a record past the limit does not stop the rest from being backed up", async () => {
  const drawings = [aDrawing("n", [], { shapes: `[]${" ".repeat(50_000_000)}` })];
  const app = await device({ notes: [aNote({ id: "n", title: "Mural" })], drawings });
  expect(await app.dispatch(backUp("", () => {}))).toMatchObject({ holdings: { notes: 1 }, gaps: { tooLarge: ["Mural"] } });
});

async function expectNoBackup(app, attempt) {
  const temporary = openFolder("cache", "temporary");
  for (const name of await temporary.list()) await temporary.remove(name);
  shareAsync.mockClear();
  await attempt();
  expect([await temporary.list(), shareAsync.mock.calls, await app.read(readLastBackup)]).toEqual([[], [], null]);
}

test("cancelled at any step, it leaves no file and no date; finished, it has both", async () => {
  const steps = [];
  await backupOf(await threePhotos(), ({ step }) => steps.push(step));
  expect([...new Set(steps)]).toEqual(["preparing", "notes", "files", "checking", "finishing"]);

  const app = await threePhotos();
  for (const cancelAt of steps.keys()) {
    let reports = 0;
    const cancel = () => {
      if (reports++ >= cancelAt) throw new Error("Cancelled");
    };
    await expectNoBackup(app, () => expect(backupOf(app, cancel)).rejects.toThrow("Cancelled"));
  }
  await backupOf(app);
  expect(await app.read(readLastBackup)).toBe(app.clock.now);
});

test("a full disk is named", async () => {
  const app = await threePhotos();
  disk.free = 100;
  onTestFinished(() => void (disk.free = Infinity));
  await expectNoBackup(app, () => expect(backupOf(app)).rejects.toMatchObject({ kind: "full" }));
});

test("a file that the disk garbled is found by reading it back", async () => {
  const app = await threePhotos();
  const { open } = File.prototype;
  const garbling = vi.spyOn(File.prototype, "open").mockImplementation(function (mode) {
    const handle = open.call(this, mode);
    const writeBytes = handle.writeBytes.bind(handle);
    const garbled = (bytes) => Buffer.from(Buffer.from(bytes).toString("latin1").replace("hill", "hell"), "latin1");
    return Object.assign(handle, { writeBytes: (bytes) => writeBytes(garbled(bytes)) });
  });
  onTestFinished(() => garbling.mockRestore());
  await expectNoBackup(app, () => expect(backupOf(app)).rejects.toThrow("backup.readBackFailed"));
});
