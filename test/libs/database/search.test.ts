import fc from "fast-check";
import { expect, test } from "vitest";

import { fold, termsOf } from "@/domain/search/fold";
import { readFavourites } from "@/libs/database/favourites";
import { findNotes, readHits } from "@/libs/database/search";
import { nearestSpelling, readVocabulary } from "@/libs/database/spelling";
import { tagNotes } from "@/libs/database/tags";
import { renameBoard } from "@/store/boards/actions";
import { commit } from "@/store/commit";
import { addTag, renameTag } from "@/store/tags/actions";
import { selectTags } from "@/store/tags/selectors";
import { travel } from "@/store/undo/travel";

import { testApp } from "../../support/app";
import { aBoard, anAttachment, aNote } from "../../support/library";

const boards = [aBoard(), aBoard({ id: "books", name: "KSIĄŻKI" })];

async function withNotes(notes, others = {}) {
  const app = await testApp({ records: { boards, notes: notes.map(aNote), ...others } });
  const names = () => app.state().resident;
  return {
    ...app,
    find: (query, filters) => app.read((reader) => findNotes(reader, { terms: termsOf(query), ...filters }, names())),
    hit: async (id, query) => (await app.read((reader) => readHits(reader, [id], termsOf(query))))[0],
    change: (type, id, patch) => app.dispatch(commit((tx) => tx.update(type, [id], patch))),
    async respell(query, filters) {
      const vocabulary = await readVocabulary(app.library, names(), new AbortController().signal);
      return app.read((reader) => nearestSpelling(reader, { terms: termsOf(query), ...filters }, names(), vocabulary));
    },
  };
}

test("a board's name and a note's are found with their accents or without", async () => {
  const { find } = await withNotes([
    { id: "novel", boardId: "books" },
    { id: "city", title: "Łódź" },
  ]);
  expect([await find("książki"), await find("ksiazki"), await find("lodz")]).toEqual([["novel"], ["novel"], ["city"]]);
});

test("all terms are needed, in any order, from any part of the note", async () => {
  const link = {
    id: "l",
    noteId: "n",
    url: "https://site.test",
    title: "Manual",
    imageKey: null,
    siteName: null,
    createdAt: 0,
  };
  const app = await withNotes([{ id: "n", title: "Boiler", text: "annual check" }, { title: "Boiler" }], {
    attachments: [anAttachment("n", { name: "receipt.pdf" }), anAttachment("n", { kind: "photo", ocrText: "INVOICE 2291" })],
    linkCards: [link],
  });
  await app.dispatch(addTag(["n"], "Repairs"));

  expect(await app.find("voic pair home ceipt nnua oile manual #rep")).toEqual(["n"]);
  expect(await app.find("boiler annual missing")).toEqual([]);
  expect(await app.find("boilerannual")).toEqual([]);
  expect(await app.find("paragraph")).toEqual([]);
  const sourceOf = async (query) => (await app.hit("n", query)).source;
  expect(await Promise.all(["boiler", "check", "boiler invoice", "receipt", "manual"].map(sourceOf))).toEqual([
    undefined,
    "body",
    "photo",
    "file",
    "link",
  ]);
});

test("title matches come first, and among equals the pinned and then the latest", async () => {
  const { find } = await withNotes([
    { id: "body", text: "march invoice", updatedAt: 9 },
    { id: "pinnedBody", text: "march invoice", pinned: true, updatedAt: 1 },
    { id: "half", title: "Invoice", text: "march" },
    { id: "older", title: "Invoice for March", updatedAt: 2 },
    { id: "newer", title: "Invoice for March", updatedAt: 3 },
    { id: "exact", title: "March invoice", updatedAt: 1 },
    { id: "pinned", title: "Send the March invoice", pinned: true, updatedAt: 1 },
  ]);
  expect(await find("march invoice")).toEqual(["pinned", "exact", "newer", "older", "half", "pinnedBody", "body"]);
});

test.each(["%", "_", "*", '"', "'", "[a]", "(", "\\", "?", "#", "🎂", "';--"])("%s is only text", async (sign) => {
  const app = await withNotes([
    { id: "with", text: `x${sign}y` },
    { id: "without", text: "xay" },
  ]);
  await app.dispatch(addTag(["without"], "tag"));
  expect(await app.find(sign)).toEqual(["with"]);
});

test("a pasted query of 10,000 characters is only text", async () => {
  const words = Array.from({ length: 2000 }, (_, index) => `w${index}`).join(" ");
  const { find, hit, respell } = await withNotes([
    { id: "words", text: words },
    { id: "run", text: "ab".repeat(6000) },
  ]);
  expect(await find(words)).toEqual(["words"]);
  expect(await find("ab".repeat(5000))).toEqual(["run"]);
  expect(await find("%".repeat(10_000))).toEqual([]);
  expect((await hit("run", "ab".repeat(5000))).snippet[0]).toEqual({ text: "ab".repeat(5000), marked: true });
  expect(await respell(`${words} wx1`)).toBeUndefined();
});

test("a locked note is matched on its title alone, and shows and suggests nothing else", async () => {
  const app = await withNotes([{ id: "n", title: "Safe", text: "combination 9137" }], {
    attachments: [anAttachment("n", { name: "deeds.pdf", ocrText: "testament" })],
  });
  await app.dispatch(addTag(["n"], "secret"));
  await app.change("notes", "n", { locked: true });

  expect(await app.find("safe")).toEqual(["n"]);
  for (const query of ["9137", "safe 9137", "deeds", "testament", "secret", "home"]) expect(await app.find(query)).toEqual([]);
  expect(await app.find("", { tagIds: selectTags(app.state())[0].ids })).toEqual([]);
  expect(JSON.stringify(await app.hit("n", "safe"))).not.toMatch(/9137|deeds|testament/);
  for (const query of ["combinatoin", "secrat"]) expect(await app.respell(query)).toBeUndefined();

  await app.change("notes", "n", { locked: false });
  expect(await app.find("9137 secret")).toEqual(["n"]);
});

test("the tag and board filters combine with each other and with the query", async () => {
  const app = await withNotes([
    { id: "a", title: "Milk" },
    { id: "b", title: "Milk", boardId: "books" },
    { id: "c", title: "Eggs", boardId: "books" },
    { id: "d", title: "Milk", boardId: "books" },
  ]);
  await app.dispatch(addTag(["a", "b", "c"], "food"));
  const tagIds = selectTags(app.state())[0].ids;
  expect(await app.find("")).toEqual([]);
  expect(await app.find("", { tagIds })).toEqual(["a", "b", "c"]);
  expect(await app.find("", { tagIds, boardId: "books" })).toEqual(["b", "c"]);
  expect(await app.find("milk", { tagIds, boardId: "books" })).toEqual(["b"]);
});

test("edits, undo, renames and another device's changes are found at once", async () => {
  const app = await withNotes([{ id: "n", title: "Milk" }]);
  await app.change("notes", "n", { title: "Eggs" });
  expect([await app.find("milk"), await app.find("eggs")]).toEqual([[], ["n"]]);
  await app.dispatch(travel("library", "undo"));
  expect([await app.find("milk"), await app.find("eggs")]).toEqual([["n"], []]);

  await app.dispatch(addTag(["n"], "food"));
  await app.dispatch(renameTag(selectTags(app.state())[0], "dairy"));
  await app.change("notes", "n", { boardId: "books" });
  await app.dispatch(renameBoard("books", "Pantry"));
  expect([await app.find("food"), await app.find("home"), await app.find("dairy pantry")]).toEqual([[], [], ["n"]]);

  const pulled = { type: "notes", id: "far", value: aNote({ id: "far", text: "parcel" }), stamps: {} };
  await app.library.write("sync", (tx) => tx.put([pulled], { queue: false }));
  expect(await app.find("parcel")).toEqual(["far"]);
});

test("a note in the Trash, alone or with its board, is no result and no favourite until it is restored", async () => {
  const app = await withNotes([{ id: "n", title: "Milk", pinned: true }]);
  const listed = async () => [...(await app.find("milk")), ...(await app.read(readFavourites)).map(({ id }) => id)];
  for (const [type, id] of [
    ["notes", "n"],
    ["boards", "home"],
  ]) {
    await app.change(type, id, { deletedAt: 1 });
    expect(await listed()).toEqual([]);
    await app.change(type, id, { deletedAt: null });
    expect(await listed()).toEqual(["n", "n"]);
  }
  await app.dispatch(commit((tx) => tx.erase("boards", ["home"])));
  expect(await app.sql.select("SELECT * FROM search_text")).toEqual([]);
});

test("the nearest spelling is offered only where it finds a note", async () => {
  const filler = Array.from({ length: 600 }, () => ({ text: "silk" }));
  const { respell } = await withNotes([...filler, { title: "March invoice", text: "milk, Hauptstraße 4711" }]);
  expect(await respell("invoise")).toBe("invoice");
  expect(await respell("mrach invocie")).toBe("march invoice");
  expect(await respell("hauptstrase")).toBe("hauptstraße");
  expect(await respell("zilk")).toBe("silk");
  expect(await respell("zilk marc")).toBe("milk marc");
  for (const query of ["giraffe", "4712", "silk march"]) expect(await respell(query)).toBeUndefined();
  expect(await respell("invoise", { boardId: "books" })).toBeUndefined();
});

test("search agrees with a plain scan of the same notes", async () => {
  const letters = ["a", "A", "á", "s", "ß", "ł", "l", "%", "_", '"', "’", "\\", "が", "か", "😀"];
  const word = fc.string({ unit: fc.constantFrom(...letters), minLength: 1, maxLength: 3 });
  const words = (maxLength) => fc.array(word, { maxLength }).map((picked) => picked.join(" "));
  const rarely = fc.nat(4).map((roll) => roll === 0);
  const note = fc.record({
    title: words(2),
    text: words(5),
    board: fc.nat(1),
    tags: fc.array(word, { maxLength: 2 }),
    locked: rarely,
    pinned: rarely,
    trashed: rarely,
  });
  const queries = fc.array(words(2).filter(Boolean), { minLength: 15, maxLength: 15 });

  await fc.assert(
    fc.asyncProperty(
      fc.tuple(word, word),
      fc.array(note, { minLength: 15, maxLength: 25 }),
      queries,
      async (names, given, asked) => {
        const notes = given.map((each, index) => ({ ...each, id: `n${index}`, updatedAt: -index }));
        const app = await withNotes(
          notes.map(({ board, tags: _, trashed, ...rest }) => ({
            ...rest,
            boardId: `b${board}`,
            deletedAt: trashed ? 1 : null,
          })),
          { boards: names.map((name, index) => aBoard({ id: `b${index}`, name })) }
        );
        await app.dispatch(
          commit((tx) =>
            tagNotes(
              tx,
              notes.map(({ id, tags }) => ({ noteId: id, names: tags }))
            )
          )
        );

        for (const query of asked) {
          const terms = termsOf(query);
          const held = (...parts) => terms.filter((term) => parts.some((part) => fold(part).includes(term))).length;
          const scanned = notes
            .filter(
              (n) =>
                !n.trashed && (n.locked ? held(n.title) : held(n.title, n.text, names[n.board], ...n.tags)) === terms.length
            )
            .map((n) => ({ id: n.id, rank: held(n.title) * 4 + n.pinned * 2 + (fold(n.title) === terms.join(" ")) }))
            .sort((a, b) => b.rank - a.rank);
          expect(await app.find(query)).toEqual(scanned.map(({ id }) => id));
        }
        await app.library.close();
      }
    ),
    { numRuns: 30 }
  );
});
