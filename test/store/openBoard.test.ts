import { describe, expect, test } from "vitest";

import { openBoard } from "@/store/openBoard/load";
import { coveringNoteSet } from "@/store/openBoard/slice";

import { testApp } from "../support/app";
import { aBoard, aNote } from "../support/library";

const getFaces = (app) => app.state().openBoard.faces;
const updateNote = (app, fields) => app.library.write("user", (tx) => tx.update("notes", ["n"], fields));

async function createAppWithOpenEditor() {
  const app = await testApp({ records: { boards: [aBoard()], notes: [aNote({ id: "n", title: "Before", text: "secret" })] } });
  await app.dispatch(openBoard("home"));
  app.dispatch(coveringNoteSet("n"));
  return app;
}

describe("while the editor covers the canvas", () => {
  test("a text change leaves the faces unchanged", async () => {
    const app = await createAppWithOpenEditor();
    const faces = getFaces(app);
    await updateNote(app, { title: "After" });
    expect(getFaces(app)).toBe(faces);
  });

  test("a text change is applied when the editor closes", async () => {
    const app = await createAppWithOpenEditor();
    await updateNote(app, { title: "After" });
    app.dispatch(coveringNoteSet(null));
    expect(getFaces(app)).toMatchObject([{ title: "After" }]);
  });

  test.each([
    [{ locked: true }, [{ title: "After", lines: [] }]],
    [{ deletedAt: 1 }, []],
  ])("%o supersedes a deferred text change", async (fields, expectedFaces) => {
    const app = await createAppWithOpenEditor();
    await updateNote(app, { title: "After" });
    await updateNote(app, fields);
    expect(getFaces(app)).toMatchObject(expectedFaces);
    app.dispatch(coveringNoteSet(null));
    expect(getFaces(app)).toMatchObject(expectedFaces);
  });
});
