import { DEFAULT_NOTE_COLOR } from "@/constants/noteColors";
import { parseBody, plainText } from "@/domain/body/document";
import * as markup from "@/domain/markup";
import { readImport } from "@/libs/transfer/readImport";
import { planImport } from "@/store/transfer/plan";
import { savePlan } from "@/store/transfer/save";

import { nodeFile } from "../../nodeFiles";
import { emptyLibrary } from "../emptyLibrary";

const report = (): void => undefined;

/** Imports the file into a library of its own, and gives what that then holds, in the file's order. Media is not decoded. */
export async function inspect(file: string): Promise<unknown> {
  const { boards, skipped } = await readImport([await nodeFile(file)], markup, report);
  const library = await emptyLibrary();
  const plan = await library.read((reader) => planImport(reader, boards));
  await library.write("import", (tx) => savePlan(tx, plan, { stored: new Map(), color: DEFAULT_NOTE_COLOR, report }));

  return library.read(async (reader) => {
    const names = new Map((await reader.all("tags")).map(({ id, name }) => [id, name]));
    const labels = new Map(plan.boards.flatMap(({ notes }) => notes).map(({ id, tags }) => [id, tags]));
    const notes = (await reader.bundles([...labels.keys()])).map(({ note, noteTags, linkCards }) => {
      const order = labels.get(note.id) ?? [];
      return {
        title: note.title,
        text: plainText(parseBody(note.body)) || linkCards.map(({ url }) => url).join("\n"),
        tags: noteTags.map(({ tagId }) => names.get(tagId) ?? "").sort((a, b) => order.indexOf(a) - order.indexOf(b)),
        pinned: note.pinned,
        trashed: note.deletedAt !== null,
        x: note.x,
        y: note.y,
      };
    });
    return { notes, frames: (await reader.all("frames")).length, connectors: (await reader.all("connectors")).length, skipped };
  });
}
