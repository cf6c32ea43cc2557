import { mkdirSync, writeFileSync } from "node:fs";
import path from "node:path";
import { gzipSync } from "node:zlib";
import { onTestFinished } from "vitest";

import { renewPartsStamp } from "@/libs/database/recover";
import { completeHistory } from "@/store/history/actions";
import { savePasscode } from "@/store/lock/passcode";
import { stopSyncing } from "@/store/sync/link";
import { watchSync } from "@/store/sync/watch";

import { answeringPrompts, backupOf, contentsOf } from "../../store/backup/support";
import { aConnector, aFrame, checklist } from "../../support/canvas";
import { aDrawing, aShape } from "../../support/drawings";
import { aBoard, anAlarm, aNote } from "../../support/library";
import { PDF } from "../../support/mediaFiles";
import { aPlace, MARKET } from "../../support/places";
import { createDatabaseFile, FIXTURE_PASSCODE, FIXTURE_DIRECTORY } from "../../support/releases";
import { attach, change, syncAll, write } from "../../support/sync/devices";
import { tagRecords } from "../../support/tags";
import { cloudApp, signIn } from "./account";
import { readDocuments } from "./documents";

const RECORDS = {
  settings: [{ id: "theme", value: "night" }],
  boards: [
    aBoard(),
    aBoard({ id: "old", name: "Łódź 2026", order: 2, deletedAt: Date.UTC(2027, 0, 6) }),
    aBoard({ id: "erasedBoard" }),
  ],
  notes: [
    aNote({ id: "n", title: "Shopping", text: "oat milk", pinned: true }),
    aNote({ id: "list", title: "旅行 🧳", body: checklist("x passport", "تذاكر"), x: 300, bgValue: "mint" }),
    aNote({ id: "safe", title: "Safe", text: "9137", locked: true, y: 300 }),
    aNote({ id: "long", boardId: "old", title: "Larger than a document", text: "word ".repeat(70_000) }),
    aNote({ id: "trashed", title: "Trashed", deletedAt: Date.UTC(2027, 0, 6) }),
    aNote({ id: "erased", boardId: "erasedBoard", locked: true }),
  ],
  ...tagRecords({ food: ["n"] }),
  alarms: [anAlarm("n", { repeat: "weekly", weekdays: [1, 3] })],
  locationReminders: [aPlace("n")],
  savedPlaces: [{ id: "market", name: "Market", ...MARKET, radiusM: 200 }],
  drawings: [aDrawing("n", [aShape([10, 10, 40, 60, 90, 20])])],
  linkCards: [
    { id: "link", noteId: "n", url: "https://site.test/", title: "Oats", imageKey: null, siteName: null, createdAt: 1 },
  ],
  frames: [aFrame({ id: "frame" })],
  connectors: [aConnector("n", "list", { label: "then" })],
};

/** Stores a library with every record type, and writes the output as the fixtures for `version`. */
export async function writeReleaseFixtures(version) {
  const database = createDatabaseFile();
  const app = answeringPrompts(await cloudApp({ records: RECORDS, openDatabase: database.open }));
  onTestFinished(app.dispatch(watchSync));
  const { account } = await signIn(app);
  await syncAll(app);

  await app.dispatch(savePasscode(FIXTURE_PASSCODE));
  await app.dispatch(completeHistory("n"));
  await attach(app, PDF);
  await write(app, "oat milk and eggs");
  await app.dispatch(completeHistory("n"));
  await change(app, (tx) => renewPartsStamp(tx, ["n"]));
  await change(app, (tx) => tx.erase("boards", ["erasedBoard"]));
  await syncAll(app);

  const files = {
    "backup.zip": await backupOf(app),
    "contents.json.gz": gzipSync(JSON.stringify(await contentsOf(app))),
    "documents.json.gz": gzipSync(JSON.stringify(await readDocuments(account.uid))),
  };
  app.dispatch(stopSyncing());
  await app.library.close();
  files["library.db.gz"] = gzipSync(database.readBytes());

  mkdirSync(path.join(FIXTURE_DIRECTORY, version), { recursive: true });
  for (const [name, bytes] of Object.entries(files)) writeFileSync(path.join(FIXTURE_DIRECTORY, version, name), bytes);
}
