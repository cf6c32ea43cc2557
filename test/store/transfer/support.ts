import { parseBody, plainText } from "@/domain/body/document";
import { fileFromBytes } from "@/libs/files/file";
import { exportBoard } from "@/store/transfer/exporting";
import { markupOf } from "@/domain/transfer/picture/svg";
import { previewImport, runImport } from "@/store/transfer/importing";

import { File } from "../../fakes/packages/expo-file-system";
import { shareAsync } from "../../fakes/packages/expo-sharing";
import { testApp } from "../../support/app";

export const report = () => {};

export const filesOf = (contents) =>
  Object.entries(contents).map(([name, content]) => fileFromBytes(Buffer.from(content), name));

/** Every note in the library, laid flat with its board's name, its words and its parts. */
export const notesIn = (app) =>
  app.read(async (reader) => {
    const names = new Map([...(await reader.all("tags")), ...(await reader.all("boards"))].map(({ id, name }) => [id, name]));
    const bundles = await reader.bundles((await reader.all("notes")).map(({ id }) => id));
    return bundles
      .map(({ note, noteTags, ...parts }) => ({
        ...note,
        ...parts,
        board: names.get(note.boardId),
        doc: parseBody(note.body),
        text: plainText(parseBody(note.body)),
        tags: noteTags.map(({ tagId }) => names.get(tagId)).sort(),
      }))
      .sort((a, b) => a.title.localeCompare(b.title) || a.z - b.z);
  });

/** Imports `{ name: content }` into a device, by default a new one. */
export async function imported(contents, device) {
  const app = device ?? (await testApp());
  const outcome = await app.dispatch(runImport(await app.dispatch(previewImport(filesOf(contents), report)), report));
  const [frames, connectors] = await app.read(async (reader) => [await reader.all("frames"), await reader.all("connectors")]);
  return { app, outcome, skipped: outcome.skipped, notes: await notesIn(app), frames, connectors };
}

/** The file that was last given to the system's share sheet. */
export async function lastShared() {
  const file = new File(shareAsync.mock.lastCall[0]);
  const bytes = Buffer.from(await file.bytes());
  return { name: file.name, bytes, text: bytes.toString() };
}

/** A picture's "PNG" here is its SVG markup. */
export async function exportedBoard(app, format, { withLocked = false, board = { id: "home", name: "Home" } } = {}) {
  const pngOf = async (svg) => fileFromBytes(Buffer.from(markupOf(svg)), "", "image/png");
  return (await app.dispatch(exportBoard(board, { format, withLocked, pngOf, report }))) ? lastShared() : undefined;
}
