import { deleteApp } from "firebase/app";
import { expect, onTestFinished, test, vi } from "vitest";

import { call } from "@/libs/firebase/account";
import { explain } from "@/libs/i18n";
import { addPasskey } from "@/store/account/passkeys";
import { callServer } from "@/store/account/server";
import { currentSession, whileSignedIn } from "@/store/account/session";
import { requestSignInCode } from "@/store/account/signIn";
import { deleteAccount, signOut } from "@/store/account/signOut";
import { selectAccount, selectSignInProblem } from "@/store/account/slice";
import { watchAccount } from "@/store/account/watch";
import { savePasscode } from "@/store/lock/passcode";
import { selectLockPrompt } from "@/store/lock/slice";

import { create } from "../../fakes/packages/react-native-passkeys";
import { answeringPrompts } from "../../store/backup/support";
import { anotherCode, withCode } from "../../support/codes";
import { aBoard, aNote, saveRecords } from "../../support/library";
import { cloudApp, newAddress, PATIENTLY, signedInCloud, signIn } from "../support/account";
import { outcomeOf, server } from "../support/server";

const oneNote = (fields) => {
  const board = aBoard();
  return { boards: [board], notes: [aNote({ boardId: board.id, ...fields })] };
};
const notesOf = (app) => app.read((reader) => reader.all("notes"));

test("two devices that sign in with one address share an account", async () => {
  const address = newAddress();
  const { account, cloud } = await signIn(await cloudApp(), address);

  expect(account).toEqual({ address, uid: cloud.auth.currentUser.uid });
  expect((await signedInCloud(address)).account).toEqual(account);
  expect((await signedInCloud()).account.uid).not.toBe(account.uid);
});

test("the sign-in survives a restart of the phone", async () => {
  const before = await cloudApp();
  const { account, cloud } = await signIn(before);
  await deleteApp(cloud.app);

  const { keyValues, openDatabase, cloud: settings } = before.services;
  const after = await cloudApp({ keyValues, openDatabase, cloud: { ...settings } });
  const session = await after.dispatch(currentSession());
  expect(session.cloud).not.toBe(cloud);
  expect(session.account).toEqual(account);
});

test("work that follows the session starts at each sign-in and has stopped when sign-out returns", async () => {
  const app = await cloudApp();
  const events = [];
  const follow = whileSignedIn(({ account }) => {
    events.push(`start ${account.address}`);
    return async () => events.push(`stop ${account.address}`);
  });
  onTestFinished(app.dispatch(follow));

  const [first, second] = [newAddress(), newAddress()];
  const { cloud } = await signIn(app, first);
  await app.dispatch(signOut("keep"));
  expect(cloud.auth.currentUser).toBeNull();
  await signIn(app, second);
  expect(events).toEqual([`start ${first}`, `stop ${first}`, `start ${second}`]);
});

test("with the server out of reach the app stays local, and keeps the reason for Settings", async () => {
  const app = await cloudApp();
  const offline = vi.spyOn(globalThis, "fetch").mockRejectedValue(new TypeError("Network request failed"));
  await expect(app.dispatch(requestSignInCode(newAddress()))).rejects.toThrow();
  offline.mockRestore();

  expect(await app.dispatch(currentSession())).toBeNull();
  expect(selectSignInProblem(app.state())).toContain("could not reach the server");
  await signIn(app);
  expect(selectSignInProblem(app.state())).toBeNull();
});

test("a sign-in that Firebase has dropped is reported at launch, and the notes stay", async () => {
  const before = await cloudApp({ records: oneNote() });
  const { cloud, firebase } = await signIn(before);
  await firebase.signOut(cloud.auth);

  const app = await before.restart();
  onTestFinished(app.dispatch(watchAccount));
  await expect.poll(() => selectAccount(app.state()), PATIENTLY).toBeNull();
  expect(selectSignInProblem(app.state())).toContain("Your sign-in has ended");
  expect(await notesOf(app)).toHaveLength(1);
});

test("locked notes join a new account only through the Lock Gate, and their own account without it", async () => {
  const app = await cloudApp({ records: oneNote({ locked: true }) });
  await app.dispatch(savePasscode("4821"));
  const address = newAddress();
  async function signInAtGate(passed) {
    const attempt = signIn(app, address).catch(explain);
    (await vi.waitUntil(() => selectLockPrompt(app.state()), PATIENTLY)).settle(passed);
    return attempt;
  }

  expect(await signInAtGate(false)).toContain("needs its passcode");
  expect(await app.dispatch(currentSession())).toBeNull();
  expect((await signInAtGate(true)).account.address).toBe(address);
  await app.dispatch(signOut("keep"));
  expect((await signIn(app, address)).account.address).toBe(address);
});

test("signing in with locked notes and no passcode requires setting one", async () => {
  const app = answeringPrompts(await cloudApp({ records: oneNote({ locked: true }) }));
  await signIn(app);
  expect(app.prompts).toEqual(["gate", "setup"]);
});

test("with locked notes and no passcode, cancelling the Lock Gate cancels a sign-out that keeps them", async () => {
  const app = answeringPrompts(await cloudApp());
  await signIn(app);
  await saveRecords(app.library, oneNote({ locked: true }));
  app.agrees = false;
  await app.dispatch(signOut("keep"));
  expect(app.prompts).toEqual(["gate"]);
  expect(selectAccount(app.state())).not.toBeNull();
});

test("with locked notes, a passkey is made only through the Lock Gate", async () => {
  const app = await cloudApp();
  await signIn(app);
  await saveRecords(app.library, oneNote({ locked: true }));
  create.mockResolvedValue(null);
  for (const passed of [false, true]) {
    const adding = app.dispatch(addPasskey());
    (await vi.waitUntil(() => selectLockPrompt(app.state()), PATIENTLY)).settle(passed);
    await adding;
    expect(create).toHaveBeenCalledTimes(Number(passed));
  }
});

test("deleting an account needs a fresh code, empties the server and signs out the other devices", async () => {
  const [phone, tablet] = [await cloudApp({ records: oneNote() }), await cloudApp({ records: oneNote() })];
  const { uid, address } = (await signIn(phone)).account;
  await signIn(tablet, address);
  const [unaware, neighbour] = [await signedInCloud(address), await signedInCloud()];
  for (const app of [phone, tablet]) onTestFinished(app.dispatch(watchAccount));
  for (const owner of [uid, neighbour.account.uid]) {
    for (const path of ["notes/a", "chunks/b/parts/c"]) await server.db.doc(`users/${owner}/${path}`).set({});
    for (const owned of [server.passkeys, server.purchases]) await owned.add({ uid: owner });
  }
  async function heldFor(owner) {
    const user = server.users.doc(owner);
    const queries = [server.accounts, server.passkeys, server.purchases].map((owned) => owned.where("uid", "==", owner).get());
    return [
      (await user.get()).exists,
      (await user.listCollections()).length,
      ...(await Promise.all(queries)).map(({ size }) => size),
    ];
  }

  const typed = await withCode(address, () => phone.dispatch(callServer("requestCode", { address })));
  expect(await outcomeOf(phone.dispatch(deleteAccount({ ...typed, code: anotherCode(typed.code) }, "remove")))).toBe(
    "wrongCode"
  );
  expect(await notesOf(phone)).toHaveLength(1);
  await phone.dispatch(deleteAccount(typed, "remove"));

  expect(await heldFor(uid)).toEqual([false, 0, 0, 0, 0]);
  expect(await heldFor(neighbour.account.uid)).toEqual([true, 2, 1, 1, 1]);
  await expect(server.auth.getUser(uid)).rejects.toMatchObject({ code: "auth/user-not-found" });
  expect([selectAccount(phone.state()), selectSignInProblem(phone.state()), await notesOf(phone)]).toEqual([null, null, []]);

  await expect.poll(() => selectAccount(tablet.state()), PATIENTLY).toBeNull();
  expect(selectSignInProblem(tablet.state())).toContain("has been deleted");
  expect(await notesOf(tablet)).toHaveLength(1);
  expect(await outcomeOf(call(unaware.cloud, "confirmCode", typed))).toBe("signedOut");
  expect((await signedInCloud(address)).account.uid).not.toBe(uid);
});
