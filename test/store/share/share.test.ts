import { truncateSync } from "node:fs";
import { fileURLToPath } from "node:url";
import { expect, onTestFinished, test, vi } from "vitest";

import { redirectSystemPath } from "@/app/+native-intent";
import { parseBody, plainText } from "@/domain/body/document";
import { LIMITS } from "@/domain/limits";
import { discardShare, pasteFromClipboard, receiveCopied } from "@/store/share/actions";
import { selectInbox } from "@/store/share/inbox";
import { saveShare } from "@/store/share/save";
import { takeWaitingShares, watchShares } from "@/store/share/watch";
import { selectImportRequest } from "@/store/transfer/slice";

import { clipboard } from "../../fakes/packages/expo-clipboard";
import { disk, File, phoneFile } from "../../fakes/packages/expo-file-system";
import { followLink } from "../../fakes/packages/expo-linking";
import { clearSharedPayloads, incoming } from "../../fakes/packages/expo-sharing";
import { testApp } from "../../support/app";
import { aBoard } from "../../support/library";
import { aFile, noticeOf } from "../../support/mediaApp";
import { PDF } from "../../support/mediaFiles";

vi.mock("@/libs/links/fetchPreview", () => ({ fetchPreview: async () => null }));

const WORK = aBoard({ id: "work", name: "Work" });

const newApp = () => testApp({ records: { boards: [aBoard(), WORK] } });
const share = (...payloads) =>
  (incoming.payloads = payloads.map(([shareType, value, mimeType]) => ({ shareType, value, mimeType })));
const inboxOf = (app) => selectInbox(app.state());
const textOf = ({ body }) => plainText(parseBody(body));
const notesOf = (app) => app.read(async (reader) => reader.bundles((await reader.all("notes")).map(({ id }) => id)));
const saveAll = (app) => Promise.all(inboxOf(app).map(({ id }) => app.dispatch(saveShare(id, WORK))));

async function relaunch(before) {
  const app = await before.restart();
  await app.dispatch(takeWaitingShares());
  return app;
}

test("a link shared to the shut app and one shared to the running app make two notes, however often it is relaunched", async () => {
  share(["url", "https://site.test/a"]);
  let app = await newApp();
  for (let launch = 0; launch < 4; launch++) await saveAll((app = await relaunch(app)));

  onTestFinished(app.dispatch(watchShares));
  share(["url", "https://site.test/b"]);
  followLink("corkbell://expo-sharing");
  await vi.waitFor(() => expect(inboxOf(app)).toHaveLength(1), { timeout: 30_000 });
  await Promise.all([saveAll(app), saveAll(app)]);

  const saved = (await notesOf(await relaunch(app))).map(({ note, linkCards }) => [
    note.boardId,
    ...linkCards.map(({ url }) => url),
  ]);
  expect(saved.sort()).toEqual([
    ["work", "https://site.test/a"],
    ["work", "https://site.test/b"],
  ]);
});

test("a shared file is in the app before Save, and is offered again after a restart on the Share Sheet", async () => {
  const uri = phoneFile("Boiler bill.pdf", PDF);
  share(["file", uri, "application/pdf"]);
  const first = await relaunch(await newApp());
  new File(uri).delete();

  const app = await relaunch(first);
  await saveAll(app);
  const [{ note, attachments }, ...others] = await notesOf(app);
  expect([note.title, others]).toEqual(["Boiler bill", []]);
  expect(app.services.media.files.get(attachments[0].fileKey)).toEqual(PDF);
});

test("a crash between copying a share and clearing it does not double it", async () => {
  share(["text", "parcel 4711"]);
  const app = await newApp();
  clearSharedPayloads.mockImplementationOnce(() => {
    throw new Error("Killed");
  });
  await expect(relaunch(app)).rejects.toThrow("Killed");
  expect(inboxOf(await relaunch(app)).map(textOf)).toEqual(["parcel 4711"]);
});

test("the same thing shared again on purpose is taken again, and a share that was let go is not", async () => {
  let app = await newApp();
  for (let time = 0; time < 2; time++) {
    share(["text", "milk"]);
    await saveAll((app = await relaunch(app)));
  }
  share(["text", "eggs"]);
  app = await relaunch(app);
  await app.dispatch(discardShare(inboxOf(app)[0].id));
  expect(inboxOf(await relaunch(app))).toEqual([]);
  expect((await notesOf(app)).map(({ note }) => textOf(note))).toEqual(["milk", "milk"]);
});

test("Android's files come under their own names, and one that cannot be had is named without holding up the rest", async () => {
  disk.contentPaths.set("content://mail/1", fileURLToPath(phoneFile("lake.jpg", "picture 40x30")));
  disk.contentPaths.set("content://mail/2", fileURLToPath(phoneFile("costs.csv", "a,b")));
  share(["image", "content://mail/1", "image/*"], ["text", "content://mail/2", "text/csv"], ["file", "content://mail/lost"]);

  expect(inboxOf(await relaunch(await newApp()))).toMatchObject([
    {
      body: "",
      files: [
        { kind: "photo", name: "lake.jpg" },
        { kind: "document", name: "costs.csv" },
      ],
      refusal: expect.stringContaining("“lost” is damaged or could not be read"),
    },
  ]);
});

test("on a full disk nothing is offered for saving", async () => {
  const app = await newApp();
  app.services.media.fillDisk();
  await app.dispatch(receiveCopied({ files: [aFile("bill.pdf", PDF)] }));
  expect([inboxOf(app), noticeOf(app)]).toEqual([[], expect.stringContaining("no room left")]);
});

const PICTURE = `data:image/jpeg;base64,${btoa("picture 40x30")}\n`;

test.each([
  ["a lone address", { text: " www.site.test/a\n", html: "<a>A page</a>" }, { links: ["https://www.site.test/a"] }],
  ["a script's address", { text: "javascript:alert(1)" }, { text: "javascript:alert(1)" }],
  ["plain text that looks like markup", { text: "a <b> c" }, { text: "a <b> c" }],
  [
    "formatted text with a picture of itself",
    { text: "Hi", html: "<b>Hi</b><script>x()</script>", image: PICTURE },
    { text: "Hi" },
  ],
  ["text that holds its picture", { text: "Hi", html: `Hi<img src="${PICTURE}">` }, { text: "Hi", files: ["photo"] }],
  ["a picture from a page", { html: '<img src="https://site.test/a.jpg">', image: PICTURE }, { files: ["photo"] }],
])("pasting %s onto the canvas", async (_, content, expected) => {
  const app = await newApp();
  clipboard.content = content;
  await app.dispatch(pasteFromClipboard());
  const [item] = inboxOf(app);
  expect({ text: textOf(item), links: item.links, files: item.files.map(({ kind }) => kind) }).toEqual({
    text: "",
    links: [],
    files: [],
    ...expected,
  });
});

test.each([
  ["nothing", " \n", "nothing to add"],
  ["more than a note holds", "a".repeat(LIMITS.noteCharacters + 1), "up to 1,000,000 characters"],
])("pasting %s says so", async (_, text, message) => {
  const app = await newApp();
  clipboard.content = { text };
  await app.dispatch(pasteFromClipboard());
  expect([inboxOf(app), noticeOf(app)]).toEqual([[], expect.stringContaining(message)]);
});

test("the link that a share opens the app by leaves the user where they are", () => {
  expect([true, false].map((initial) => redirectSystemPath({ path: "corkbell://expo-sharing", initial }))).toEqual(["/", null]);
  expect(redirectSystemPath({ path: "corkbell://note/1", initial: true })).toBe("corkbell://note/1");
});

test("plain text keeps its lines when Android's clipboard also returns it as escaped HTML", async () => {
  const app = await newApp();
  clipboard.content = { text: "milk\n1 < 2", html: "milk&#10;1 &lt; 2" };
  await app.dispatch(pasteFromClipboard());
  expect(textOf(inboxOf(app)[0])).toBe("milk\n1 < 2");
});

test("a zip over the attachment limit from an Android content provider is readable by Import", async () => {
  const path = fileURLToPath(phoneFile("takeout.zip", "PK"));
  truncateSync(path, LIMITS.attachmentBytes + 1);
  disk.contentPaths.set("content://files/takeout.zip", path);
  share(["file", "content://files/takeout.zip", "application/zip"]);

  const app = await relaunch(await newApp());

  const [file] = selectImportRequest(app.state()).files;
  expect(Buffer.from(await file.read(0, 2)).toString()).toBe("PK");
});
