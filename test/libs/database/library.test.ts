import fc from "fast-check";
import { describe, expect, test } from "vitest";

import { faceOf } from "@/domain/notes/face";
import { StorageFault } from "@/libs/database";
import { migrate } from "@/libs/database/migrations";
import { openBoard } from "@/store/openBoard/load";

import { testApp } from "../../support/app";
import { aBoard, anAlarm, anAttachment, aNote, openSql, saveRecords } from "../../support/library";

const queued = async ({ sql }) => (await sql.select("SELECT id FROM outbox ORDER BY seq")).map(({ id }) => id);
const everything = ({ sql }) => sql.select("SELECT * FROM records ORDER BY type, id");

describe("the write path", () => {
  test("a record and its place in the sync queue are stored together or not at all", async () => {
    const app = await testApp({ records: { boards: [aBoard()] } });
    const failing = app.library.write("user", async (tx) => {
      await tx.save("notes", [aNote({ id: "lost" })]);
      throw new Error("halfway");
    });
    await expect(failing).rejects.toThrow("halfway");
    await saveRecords(app.library, { notes: [aNote({ id: "kept" })] });

    expect(await queued(app)).toEqual(["home", "kept"]);
    expect(await app.read((reader) => reader.boardFaces("home"))).toMatchObject([{ id: "kept" }]);
  });

  test("writes made at the same moment each see the one before", async () => {
    const app = await testApp({ records: { notes: [aNote({ id: "n" })] } });
    const nudge = () => app.library.write("user", (tx) => tx.update("notes", ["n"], ({ x }) => ({ x: x + 1 })));
    await Promise.all(Array.from({ length: 20 }, nudge));
    expect(await app.read((reader) => reader.get("notes", "n"))).toMatchObject({ x: 20 });
  });

  test("any text and any position come back exactly, in the note and on its face", async () => {
    const app = await testApp();
    const unit = fc.oneof(fc.integer({ min: 0, max: 0xffff }).map(String.fromCharCode), fc.constantFrom(..."\0\"'\\%\ud800"));
    const position = fc.double({ noNaN: true, noDefaultInfinity: true }).map((value) => value + 0);
    await fc.assert(
      fc.asyncProperty(fc.string({ unit }), position, async (text, x) => {
        await saveRecords(app.library, { notes: [aNote({ id: "n", title: text, text })] });
        await app.library.write("user", (tx) => tx.update("notes", ["n"], { x }));
        const [bundle] = await app.read((reader) => reader.bundles(["n"]));
        expect(bundle.note).toEqual(aNote({ id: "n", title: text, text, x }));
        expect(await app.read((reader) => reader.faces(["n"]))).toEqual([faceOf(bundle)]);
      })
    );
  });

  test.each([{ x: NaN }, { width: 0 }, { id: "../up" }])("a note with %o is never stored", async (fields) => {
    const app = await testApp();
    await expect(saveRecords(app.library, { notes: [aNote(fields)] })).rejects.toThrow("Invalid");
    expect(await everything(app)).toEqual([]);
  });

  test("fields from a newer release survive an edit", async () => {
    const app = await testApp({ records: { notes: [aNote({ id: "n", mood: "calm" })] } });
    await app.library.write("user", (tx) => tx.update("notes", ["n"], { title: "New" }));
    expect(await app.read((reader) => reader.get("notes", "n"))).toMatchObject({ title: "New", mood: "calm" });
  });

  test("erasing a board leaves only tombstones, and frees the files that nothing else uses", async () => {
    const attachments = [
      anAttachment("n", { fileKey: "own" }),
      ...["n", "other"].map((id) => anAttachment(id, { fileKey: "shared" })),
    ];
    const notes = [aNote({ id: "n", text: "secret" }), aNote({ id: "other", boardId: "work" })];
    const app = await testApp({ records: { boards: [aBoard()], notes, attachments, alarms: [anAlarm("n")] } });
    await app.library.write("user", (tx) => tx.erase("boards", ["home"]));

    expect((await everything(app)).filter(({ data }) => data === null)).toHaveLength(5);
    expect(await app.read((reader) => reader.faces(["n"]))).toEqual([]);
    expect(await app.read((reader) => reader.usedMediaKeys())).toEqual(["shared"]);
  });
});

describe("faults", () => {
  test("1,000 long notes return after a restart, and a failed read writes nothing over them", async () => {
    const notes = Array.from({ length: 1000 }, () => aNote({ text: "word ".repeat(600) }));
    const first = await testApp({ records: { boards: [aBoard()], notes } });
    await first.dispatch(openBoard("home"));
    await expect.poll(() => first.services.keyValues.getItem("persist:corkbell")).toContain("home");
    const stored = await everything(first);
    expect((await first.restart()).state().openBoard.faces).toHaveLength(1000);

    const { select } = first.sql;
    first.sql.select = (source, ...params) =>
      source.includes("faces") ? Promise.reject(new StorageFault("unreadable")) : select(source, ...params);
    expect((await first.restart()).state().feedback.fault).toBe("unreadable");
    expect(await everything(first)).toEqual(stored);
  });

  test("device state that cannot be read is not replaced by an empty one", async () => {
    const app = await testApp();
    const { keyValues } = app.services;
    await expect.poll(() => keyValues.values.size).toBe(1);
    keyValues.values.set("persist:corkbell", "precious");
    keyValues.getItem = () => Promise.reject(new Error("busy"));

    await expect(app.restart()).rejects.toThrow("busy");
    expect(keyValues.values.get("persist:corkbell")).toBe("precious");
  });

  test("a full disk refuses the write whole, and takes it once there is room", async () => {
    const app = await testApp({ records: { notes: [aNote({ id: "n", title: "Before" })] } });
    const grow = () => saveRecords(app.library, { notes: [aNote({ id: "n", title: "After", text: "x".repeat(200_000) })] });
    await app.sql.script("PRAGMA max_page_count = 1");
    await expect(grow()).rejects.toMatchObject({ kind: "full" });
    expect(await app.read((reader) => reader.get("notes", "n"))).toMatchObject({ title: "Before" });

    await app.sql.script("PRAGMA max_page_count = 100000");
    await grow();
    expect(await app.read((reader) => reader.get("notes", "n"))).toMatchObject({ title: "After" });
  });

  test("once damage has been seen, nothing more is written", async () => {
    const app = await testApp({ records: { notes: [aNote({ id: "n" })] } });
    await app.sql.run(`UPDATE records SET data = '{"tit'`);
    await expect(app.read((reader) => reader.all("notes"))).rejects.toMatchObject({ kind: "damaged" });
    await expect(saveRecords(app.library, { boards: [aBoard()] })).rejects.toMatchObject({ kind: "damaged" });
    expect(await everything(app)).toHaveLength(1);
  });
});

describe("migrations", () => {
  const steps = ["CREATE TABLE a (x); INSERT INTO a VALUES (1);", "UPDATE a SET x = x + 1;"];

  test("each runs once, and a newer database is refused", async () => {
    const sql = await openSql();
    for (const known of [steps.slice(0, 1), steps, steps]) await migrate(sql, known);
    await expect(migrate(sql, steps.slice(0, 1))).rejects.toMatchObject({ kind: "newer" });
    expect(await sql.select("SELECT x FROM a")).toEqual([{ x: 2 }]);
  });

  test("one that fails leaves the database as it was", async () => {
    const sql = await openSql();
    await migrate(sql, steps.slice(0, 1));
    await expect(migrate(sql, [...steps, "DROP TABLE absent;"])).rejects.toThrow(StorageFault);
    expect(await sql.select("SELECT x, user_version FROM a, pragma_user_version")).toEqual([{ x: 1, user_version: 1 }]);
  });
});
