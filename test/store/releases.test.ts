import { omit } from "es-toolkit";
import { describe, expect, test } from "vitest";

import { reconcileAlarms } from "@/store/alarms/reconcile";
import { tryPasscode } from "@/store/lock/passcode";
import { selectTheme } from "@/store/settings/settings";

import { testApp } from "../support/app";
import { createDatabaseFile, FIXTURE_PASSCODE, readExpectedContents, readFixture, listReleases } from "../support/releases";
import { textsInHistory } from "../support/sync/devices";
import { contentsOf, device, restoreOn } from "./backup/support";

async function expectUsableLibrary(app) {
  expect(selectTheme(app.state())).toBe("night");
  expect(await textsInHistory(app)).toEqual(["oat milk and eggs", "oat milk"]);
  await app.dispatch(reconcileAlarms());
  expect(await app.services.notifier.pending()).toContainEqual(expect.objectContaining({ title: "Shopping" }));
}

describe.each(listReleases())("the fixtures of release %s", (release) => {
  test("the database opens with every record", async () => {
    const app = await testApp({ openDatabase: createDatabaseFile(readFixture(release, "library.db.gz")).open });
    expect(await contentsOf(app)).toMatchObject(omit(readExpectedContents(release), ["files"]));
    expect(await app.dispatch(tryPasscode(FIXTURE_PASSCODE))).toMatchObject({ right: true });
    await expectUsableLibrary(app);
    await app.library.close();
  });

  test("the backup restores every record and file", async () => {
    const app = await device();
    await restoreOn(app, readFixture(release, "backup.zip"), "replace");
    expect(await contentsOf(app)).toMatchObject(omit(readExpectedContents(release), ["settings"]));
    await expectUsableLibrary(app);
  });
});
