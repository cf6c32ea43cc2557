import { once } from "node:events";
import { createServer } from "node:http";
import { afterAll, afterEach, beforeAll, expect, test, vi } from "vitest";

import { readWhole } from "@/libs/files/file";
import { fetchPreview } from "@/libs/links/fetchPreview";
import { addLinkCard } from "@/store/links/actions";
import { travel } from "@/store/undo/travel";

import { testApp } from "../support/app";
import { aBoard, aNote } from "../support/library";

const head = (image) =>
  `<title>Cabins</title><meta property="og:site_name" content="North"><meta property="og:image" content="${image}">`;
const start = (reply, type = "text/html") => reply.writeHead(200, { "content-type": type });

function pour(reply) {
  const more = () => reply.write(Buffer.alloc(2 ** 17, " "));
  reply.on("drain", more);
  more();
}

const ROUTES = {
  "/short": (reply) => reply.writeHead(302, { location: "/north/page" }).end(),
  "/north/page": (reply) => start(reply).end(head("cabin.png")),
  "/north/cabin.png": (reply) => start(reply, "image/png").end("picture"),
  "/page-for-picture": (reply) => start(reply).end(head("/north/page")),
  "/endless": (reply) => (start(reply).write(head("/endless.png")), pour(reply)),
  "/endless.png": (reply) => pour(start(reply, "image/png")),
  "/film": (reply) => pour(start(reply, "video/mp4")),
  "/slow-picture": (reply) => start(reply).end(head("/stalled.png")),
  "/stalled.png": (reply) => start(reply, "image/png").write("pic", () => vi.advanceTimersByTime(10_000)),
  "/silent": () => vi.advanceTimersByTime(10_000),
  "/missing": (reply) => reply.writeHead(404).end("<title>Not found</title>"),
  "/broken": (reply) => reply.destroy(),
};

const server = createServer((request, reply) => ROUTES[request.url](reply));
const at = (path) => `http://127.0.0.1:${server.address().port}${path}`;
const WORDS_ONLY = { title: "Cabins", siteName: "North", image: null };

beforeAll(() => once(server.listen(0, "127.0.0.1"), "listening"));
afterEach(() => vi.useRealTimers());
afterAll(() => server.close().closeAllConnections());

test("a link gets its title and a stored picture, and one undo removes it", async () => {
  const app = await testApp({ records: { boards: [aBoard()], notes: [aNote({ id: "n" })] } });
  const cards = () => app.read((reader) => reader.all("linkCards"));
  await app.dispatch(addLinkCard("n", at("/short")));

  await expect.poll(cards, { timeout: 30_000 }).toMatchObject([{ url: at("/short"), title: "Cabins", siteName: "North" }]);
  const [card] = await cards();
  expect(Buffer.from(await readWhole(await app.services.media.get(card.imageKey))).toString()).toBe("picture");

  await app.dispatch(travel("library", "undo"));
  expect(await cards()).toEqual([]);
  await app.dispatch(travel("library", "redo"));
  expect(await cards()).toEqual([card]);
});

test.each(["/missing", "/broken", "/film"])("%s gives no preview", async (path) => {
  expect(await fetchPreview(at(path))).toBeNull();
});

test("a picture that turns out to be a page is left out", async () => {
  expect(await fetchPreview(at("/page-for-picture"))).toEqual(WORDS_ONLY);
});

test("a page without end is read only at its start, and a picture without end is left out", async () => {
  expect(await fetchPreview(at("/endless"))).toEqual(WORDS_ONLY);
});

test("after ten seconds a fetch gives what it has", async () => {
  vi.useFakeTimers({ toFake: ["setTimeout", "clearTimeout"] });
  expect(await fetchPreview(at("/slow-picture"))).toEqual(WORDS_ONLY);
  expect(await fetchPreview(at("/silent"))).toBeNull();
});
