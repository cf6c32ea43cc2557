// Reads and writes the database where expo-sqlite keeps it in a browser, so that the app needs no door for tests.
import { expect } from "@playwright/test";

import { withLibraryFile } from "../../support/library";

const FOLDER = "expo-sqlite";
const HEADER_BYTES = 4096;

/** Each file of the pool starts with the name that SQLite knows it by, its flags, and a digest of both (cyrb53). */
function poolHeader() {
  const header = Buffer.alloc(HEADER_BYTES);
  header.write("/corkbell.db");
  header.writeUInt32BE(0x106, 512);
  const mix = (seed, factor) => header.subarray(0, 516).reduce((hash, byte) => Math.imul(hash ^ byte, factor), seed);
  const finish = (one, other) => Math.imul(one ^ (one >>> 16), 2246822507) ^ Math.imul(other ^ (other >>> 13), 3266489909);
  const second = mix(0x41c6ce57, 1597334677);
  const first = finish(mix(0xdeadbeef, 2654435761), second);
  header.writeInt32LE(first, 516);
  header.writeInt32LE(finish(second, first), 520);
  return header;
}

/** Leaves the app for an empty page of the same origin, and waits until the app has let go of its library. */
export async function leaveApp(page, origin = new URL(page.url()).origin) {
  await page.route(`${origin}/blank.html`, (route) => route.fulfill({ contentType: "text/html", body: "" }), { times: 1 });
  await page.goto(`${origin}/blank.html`);
  await page.evaluate(() => navigator.locks.request("corkbell-library", () => {}));
}

const deleteDatabase = (page) =>
  page.evaluate(async (directoryName) => {
    const root = await navigator.storage.getDirectory();
    await root.getDirectoryHandle(directoryName, { create: true });
    await root.removeEntry(directoryName, { recursive: true });
  }, FOLDER);

/** Puts a database and the device's saved state in place. The page must have left the app. */
export async function writeStorage(page, { database, device }) {
  // The SQLite worker can hold its file handles after the page has released the Web Lock.
  await expect(() => deleteDatabase(page)).toPass({ timeout: 20_000 });
  await page.evaluate(
    async ([folder, base64, state]) => {
      const root = await navigator.storage.getDirectory();
      const pool = await root.getDirectoryHandle(folder, { create: true });
      for (const spare of "12345") await pool.getFileHandle(spare, { create: true });
      const file = await pool.getFileHandle("seed", { create: true });
      const writer = await file.createWritable();
      await writer.write(Uint8Array.fromBase64(base64));
      await writer.close();
      localStorage.setItem("persist:corkbell", JSON.stringify({ device: JSON.stringify(state) }));
    },
    [
      FOLDER,
      Buffer.concat([poolHeader(), database]).toString("base64"),
      { boardHistory: [], viewports: {}, listView: false, recentSearches: [], ...device },
    ]
  );
}

/** Leaves the app, and gives its database file. */
export async function readDatabase(page) {
  await leaveApp(page);
  const base64 = await page.evaluate(
    async ([folder, headerBytes]) => {
      for await (const handle of (await (await navigator.storage.getDirectory()).getDirectoryHandle(folder)).values()) {
        const file = await handle.getFile();
        if ((await file.slice(0, 13).text()) === "/corkbell.db\0") return (await file.slice(headerBytes).bytes()).toBase64();
      }
    },
    [FOLDER, HEADER_BYTES]
  );
  return Buffer.from(base64, "base64");
}

/** Leaves the app, and reads what it stored: `await readStored(page, (reader) => reader.all("notes"))`. */
export async function readStored(page, read) {
  return (await withLibraryFile(await readDatabase(page), (library) => library.read(read))).result;
}
