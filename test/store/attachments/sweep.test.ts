import { expect, test } from "vitest";

import { fileFromBytes } from "@/libs/files/file";
import { removeAttachment } from "@/store/attachments/actions";
import { sweepMedia } from "@/store/attachments/sweep";
import { addToInbox } from "@/store/share/inbox";
import { travel } from "@/store/undo/travel";

import { testApp } from "../../support/app";
import { aBoard, anAttachment, aNote } from "../../support/library";

/** A device whose files were all stored before it was last started. */
async function appWithFiles(keys, records) {
  const app = await testApp({ records: { boards: [aBoard()], notes: [aNote({ id: "note" })], ...records } });
  for (const key of keys) app.services.media.files.set(key, Buffer.from(key));
  return app;
}

async function swept(app) {
  await app.dispatch(sweepMedia());
  return app.services.media.keys();
}

test("a file stays while a note, a version, a trashed note, a background or a waiting share uses it", async () => {
  const used = ["attached", "versioned", "trashed", "background", "shared"];
  const app = await appWithFiles([...used, "unused"], {
    notes: [aNote({ id: "note", bgType: "photo", bgValue: "background" }), aNote({ id: "old", deletedAt: 1 })],
    attachments: [anAttachment("note", { fileKey: "attached" }), anAttachment("old", { fileKey: "trashed" })],
    versions: [{ id: "version", noteId: "note", snapshot: "{}", fileKeys: ["versioned"], createdAt: 1 }],
  });
  await app.library.write("upkeep", (tx) => addToInbox(tx, { id: "share", files: [{ fileKey: "shared" }] }));
  expect(await swept(app)).toEqual(used);

  await app.library.write("user", (tx) => tx.erase("boards", ["home"]));
  expect(await swept(app)).toEqual(["shared"]);
});

test("copies share a file, which outlasts them for as long as their removal can be undone", async () => {
  const copies = [anAttachment("note", { fileKey: "shared" }), anAttachment("note", { fileKey: "shared" })];
  let app = await appWithFiles(["shared"], { attachments: copies });

  await app.dispatch(removeAttachment(copies[0]));
  app = await app.restart();
  expect(await swept(app)).toEqual(["shared"]);

  await app.dispatch(removeAttachment(copies[1]));
  expect(await swept(app)).toEqual(["shared"]);
  await app.dispatch(travel("library", "undo"));
  await app.dispatch(travel("library", "redo"));
  expect(await swept(app)).toEqual(["shared"]);
  expect(await swept(await app.restart())).toEqual([]);
});

test("a file that is put just as the sweep removes it is there afterwards", async () => {
  const app = await appWithFiles(["again"]);
  const { media } = app.services;
  let putting;
  media.before = async (step) => {
    if (step !== "remove") return;
    await new Promise(setImmediate);
    putting = media.put("again", fileFromBytes(Buffer.from("again")));
    await new Promise(setImmediate);
  };
  await app.dispatch(sweepMedia());
  await putting;
  expect(await swept(app)).toEqual(["again"]);
});
