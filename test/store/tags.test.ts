import fc from "fast-check";
import { expect, test } from "vitest";

import { groupTags, tagNamed, tagsLike } from "@/domain/tags/tags";
import { readCountedTags, tagNotes } from "@/libs/database/tags";
import { commit } from "@/store/commit";
import { openBoard } from "@/store/openBoard/load";
import { addTag, deleteTag, removeTag, renameTag } from "@/store/tags/actions";
import { selectIsDimmed, tagFocused } from "@/store/tags/focus";
import { selectTags } from "@/store/tags/selectors";
import { travel, undoStep } from "@/store/undo/travel";

import { testApp } from "../support/app";
import { aBoard, aNote } from "../support/library";

async function device() {
  const boards = [aBoard(), aBoard({ id: "work", name: "Work" })];
  const app = await testApp({ records: { boards, notes: ["a", "b", "c"].map((id) => aNote({ id })) } });
  return {
    ...app,
    tag: (name) => tagNamed(selectTags(app.state()), name),
    counts: async () => (await app.read(readCountedTags)).map(({ name, notes }) => `${name} ${notes}`),
    pressUndo: () => app.dispatch(undoStep(app.state().feedback.notice.undoStepId)),
  };
}

/** Hands one device's tag records to another as they are, which is all that tags ask of sync. */
async function send(from, to) {
  const entries = await from.read(async (reader) =>
    reader.entries(await reader.select("SELECT type, id FROM outbox WHERE type IN ('tags', 'noteTags')"))
  );
  await from.sql.run("DELETE FROM outbox");
  await to.library.write("sync", (tx) => tx.put(entries, { queue: false }));
}

test.each([
  ["#Work ", "work", "Work"],
  ["Straße", "# STRASSE", "Straße"],
  ["café", "CAFE\u0301", "café"],
  ["İzmir", "izmir", "İzmir"],
  ["to  do", "##To do", "to do"],
  ["#️⃣", "##️⃣", "#️⃣"],
])("%j and %j are the one tag %j", async (first, second, name) => {
  const app = await device();
  await app.dispatch(addTag(["a"], first));
  await app.dispatch(addTag(["a", "b"], second));
  expect(await app.counts()).toEqual([`${name} 2`]);
});

test("a blank or 31-character tag is refused, and 30 emoji are not", async () => {
  const app = await device();
  for (const blank of ["", "  ", "#", " # ", "\u200b"]) {
    await expect(app.dispatch(addTag(["a"], blank))).rejects.toThrow("common.nameBlank");
  }
  await expect(app.dispatch(addTag(["a"], "x".repeat(31)))).rejects.toThrow("common.nameTooLong");
  await app.dispatch(addTag(["a"], `#${"👨‍👩‍👧".repeat(30)} `));
  await expect(app.dispatch(renameTag(selectTags(app.state())[0], "#"))).rejects.toThrow("common.nameBlank");
  expect(await app.counts()).toEqual([`${"👨‍👩‍👧".repeat(30)} 1`]);
});

test("another app's labels are cut to fit, and blank ones left out", async () => {
  const app = await device();
  await app.dispatch(commit((tx) => tagNotes(tx, [{ noteId: "a", names: ["x".repeat(50), " ", "\u200b", "Work", "#work"] }])));
  expect(await app.counts()).toEqual(["Work 1", `${"x".repeat(30)} 1`]);
});

test("two devices that make one tag offline end with one, the same on each, holding both notes", async () => {
  const [one, other] = [await device(), await device()];
  await one.dispatch(addTag(["a", "c"], "test"));
  await other.dispatch(addTag(["b", "c"], "Test"));
  await send(one, other);
  await send(other, one);

  expect(await one.read(readCountedTags)).toMatchObject([{ notes: 3 }]);
  expect(await other.read(readCountedTags)).toEqual(await one.read(readCountedTags));

  await one.dispatch(removeTag(["c"], one.tag("test")));
  await one.dispatch(renameTag(one.tag("test"), "exam"));
  await send(one, other);
  expect(await other.counts()).toEqual(["exam 2"]);
  await other.dispatch(deleteTag(other.tag("exam")));
  await send(other, one);
  expect(await one.counts()).toEqual([]);
});

test("a note tagged offline keeps its tag when another device has merged that tag away", async () => {
  const [one, other] = [await device(), await device()];
  await one.dispatch(addTag(["a"], "job"));
  await one.dispatch(addTag(["b"], "work"));
  await send(one, other);
  await one.dispatch(renameTag(one.tag("job"), "work"));
  await other.dispatch(addTag(["c"], "job"));
  await send(one, other);
  await send(other, one);
  expect([await one.counts(), await other.counts()]).toEqual([["work 3"], ["work 3"]]);
});

test("the tags are the same in whatever order their records arrived", () => {
  const name = fc.string({ unit: fc.constantFrom("a", "A", "ß", "SS", "é"), minLength: 1, maxLength: 2 });
  const records = fc.array(name).map((names) => names.map((each, index) => ({ id: `t${index}`, name: each })));
  const orders = records.chain((all) => fc.tuple(fc.constant(all), fc.shuffledSubarray(all, { minLength: all.length })));
  fc.assert(fc.property(orders, ([one, other]) => void expect(groupTags(other)).toEqual(groupTags(one))));
});

test("rename, merge and delete each offer an Undo that puts the tags back", async () => {
  const app = await device();
  await app.dispatch(addTag(["a", "b"], "job"));
  await app.dispatch(addTag(["b", "c"], "Work"));

  for (const [action, counts] of [
    [renameTag(app.tag("job"), "JOB"), ["JOB 2", "Work 2"]],
    [renameTag(app.tag("job"), "#work"), ["Work 3"]],
    [deleteTag(app.tag("job")), ["Work 2"]],
  ]) {
    await app.dispatch(action);
    expect(await app.counts()).toEqual(counts);
    await app.pressUndo();
    expect(await app.counts()).toEqual(["job 2", "Work 2"]);
  }
});

test("undoing a new tag leaves no tag behind", async () => {
  const app = await device();
  await app.dispatch(addTag(["a"], "oops"));
  await app.dispatch(travel("library", "undo"));
  expect(await app.counts()).toEqual([]);
});

test("counts leave out locked and trashed notes, and a tag that only locked notes carry is not listed", async () => {
  const app = await device();
  await app.dispatch(addTag(["a", "b", "c"], "all"));
  await app.dispatch(addTag(["a"], "diagnosis"));
  await app.dispatch(addTag(["b"], "old"));
  await app.dispatch(commit((tx) => tx.update("notes", ["a"], { locked: true })));
  await app.dispatch(commit((tx) => tx.update("notes", ["b"], { deletedAt: 1 })));
  expect(await app.counts()).toEqual(["all 1", "old 0"]);
});

test("suggestions ignore case and accents, and lead with the names that start so", () => {
  const tags = ["décor", "École", "work"].map((name) => ({ id: name, name }));
  expect(tagsLike(tags, "#eco").map(({ name }) => name)).toEqual(["École", "décor"]);
});

test("choosing a tag dims the other cards until another board is opened", async () => {
  const app = await device();
  await app.dispatch(openBoard("home"));
  await app.dispatch(addTag(["b"], "food"));
  app.dispatch(tagFocused(app.tag("food").id));
  const dimmed = app.state().openBoard.faces.filter(selectIsDimmed(app.state()));
  expect(dimmed.map(({ id }) => id).sort()).toEqual(["a", "c"]);

  await app.dispatch(openBoard("work"));
  expect(selectIsDimmed(app.state())).toBeNull();
});
