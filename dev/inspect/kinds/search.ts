import { readFile } from "node:fs/promises";
import * as v from "valibot";

import { bodyFromText } from "@/domain/body/document";
import { newNote } from "@/domain/notes/newNote";
import { termsOf } from "@/domain/search/fold";
import type { Transaction } from "@/libs/database";
import { findNotes } from "@/libs/database/search";
import { tagNotes } from "@/libs/database/tags";

import { emptyLibrary } from "../emptyLibrary";
import { InputError } from "../inputError";

const words = v.nullish(v.string(), "");
const flag = v.nullish(v.boolean(), false);
const tags = v.nullish(v.array(v.string()), []);
const notes = v.array(v.object({ title: words, text: words, board: words, tags, pinned: flag, locked: flag }));
const schema = v.pipe(v.string(), v.parseJson(), v.object({ query: v.string(), notes }));

async function save(tx: Transaction, given: v.InferOutput<typeof notes>): Promise<void> {
  const names = [...new Set(given.map(({ board }) => board))];
  const boards = names.map((name, order) => ({
    id: `board${order}`,
    name,
    order,
    createdAt: 0,
    updatedAt: 0,
    deletedAt: null,
  }));
  // Equal results come in the order of their ids, which is then the file's.
  const idAt = (index: number): string => String(index).padStart(9, "0");
  const records = given.map(({ title, text, board, pinned, locked }, index) => {
    const body = JSON.stringify(bodyFromText(text));
    return newNote({ id: idAt(index), boardId: `board${names.indexOf(board)}`, title, body, pinned, locked }, tx.now);
  });
  const tagged = given.map((note, index) => ({ noteId: idAt(index), names: note.tags }));

  await tx.save("boards", boards);
  await tx.save("notes", records);
  await tagNotes(tx, tagged);
}

/** Saves the file's notes in a library of their own, and gives the titles that its query finds there, best first. */
export async function inspect(file: string): Promise<string[]> {
  const parsed = v.safeParse(schema, new TextDecoder().decode(await readFile(file)));
  if (!parsed.success) throw new InputError(`That file does not hold a query and its notes.\n${v.summarize(parsed.issues)}`);

  const library = await emptyLibrary();
  await library.write("import", (tx) => save(tx, parsed.output.notes));
  return library.read(async (reader) => {
    const names = { boards: await reader.all("boards"), tags: await reader.all("tags") };
    const ids = await findNotes(reader, { terms: termsOf(parsed.output.query) }, names);
    return (await reader.getMany("notes", ids)).map(({ title }) => title);
  });
}
