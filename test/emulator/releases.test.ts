import { expect, onTestFinished, test } from "vitest";

import { tryPasscode } from "@/store/lock/passcode";
import { watchSync } from "@/store/sync/watch";

import { version } from "../../package.json";
import { contentsOf } from "../store/backup/support";
import { FIXTURE_PASSCODE, readExpectedContents, readFixture, listReleases } from "../support/releases";
import { syncAll, write } from "../support/sync/devices";
import { cloudApp, signIn } from "./support/account";
import { readDocuments, writeDocuments } from "./support/documents";
import { writeReleaseFixtures } from "./support/releaseFixtures";

test("the current version has release fixtures", async () => {
  if (process.env.WRITE_RELEASE_FIXTURES) await writeReleaseFixtures(version);
  expect(listReleases()).toContain(version);
});

test.each(listReleases())("the documents of release %s are pulled completely and stay editable", async (release) => {
  const app = await cloudApp();
  const { uid } = (await signIn(app)).account;
  await writeDocuments(uid, JSON.parse(readFixture(release, "documents.json.gz")));
  onTestFinished(app.dispatch(watchSync));
  await syncAll(app);

  const expected = readExpectedContents(release);
  // This device adds its own name to the settings.
  expect(await contentsOf(app)).toMatchObject({ ...expected, settings: expect.arrayContaining(expected.settings) });
  expect(await app.dispatch(tryPasscode(FIXTURE_PASSCODE))).toMatchObject({ right: true });

  await write(app, "written later");
  await syncAll(app);
  expect((await readDocuments(uid))["notes/n"].data).toContain("written later");
});
