import { device, SecurityLevel } from "expo-local-authentication";
import { setAppState } from "react-native";
import { beforeEach, describe, expect, test } from "vitest";

import { recogniseOwner } from "@/libs/biometrics";
import { duplicateBoard } from "@/store/boards/actions";
import { menuSet, selectMenu } from "@/store/canvas/slice";
import { setLocked } from "@/store/lock/actions";
import { watchLock } from "@/store/lock/gate";
import {
  choosePasscode,
  removePasscode,
  savePasscode,
  selectPasscodeHash,
  serveWait,
  tryPasscode,
} from "@/store/lock/passcode";
import { gatePassed, noteHidden, noteShown, selectGatePassed, selectLockPrompt } from "@/store/lock/slice";
import { travel } from "@/store/undo/travel";

import { testApp } from "../support/app";
import { aBoard, anAlarm, anAttachment, aNote } from "../support/library";

beforeEach(() => void Object.assign(device, { level: SecurityLevel.NONE, holderHas: undefined }));

async function start(passcode) {
  const notes = [aNote({ id: "n", title: "Safe", text: "safe marker" })];
  const app = await testApp({
    records: { boards: [aBoard()], notes, attachments: [anAttachment("n", { name: "marker.pdf" })], alarms: [anAlarm("n")] },
  });
  if (passcode) await app.dispatch(savePasscode(passcode));
  return app;
}

const face = async (app) => (await app.read((reader) => reader.faces(["n"])))[0];

/** Runs an action that has to show a prompt, and answers the prompt. */
async function answering(app, action, kind, answer) {
  const running = app.dispatch(action);
  await expect.poll(() => selectLockPrompt(app.state())?.kind, { timeout: 20_000 }).toBe(kind);
  selectLockPrompt(app.state()).settle(answer);
  await running;
}

describe("the passcode", () => {
  test("is stored only as a salted hash", async () => {
    const [one, other] = [await start("482193"), await start("482193")].map((app) => selectPasscodeHash(app.state()));
    expect(one).toMatch(/^pbkdf2-sha256:10000:6:\w{16}:[0-9a-f]{64}$/);
    expect(one.slice(-64)).not.toBe(other.slice(-64));
  });

  test.each(["123", "1234567", "12a4"])("cannot be %s", async (code) => {
    await expect(start(code)).rejects.toThrow("lock.setup.choose");
  });

  test("five wrong codes start a 60-second wait that outlasts a restart and a changed clock", async () => {
    let app = await start("4821");
    const outcomes = await Promise.all([..."12345"].map((digit) => app.dispatch(tryPasscode(digit.repeat(4)))));
    expect(outcomes.map(({ tries }) => tries.waitMs)).toEqual([0, 0, 0, 0, 60_000]);

    app.clock.now += 86_400_000;
    app = await app.restart();
    await app.dispatch(serveWait(59_000));
    expect(await app.dispatch(tryPasscode("4821"))).toEqual({ right: false, tries: { wrong: 0, waitMs: 1000 } });
    await app.dispatch(serveWait(1000));
    expect(await app.dispatch(tryPasscode("4821"))).toMatchObject({ right: true });
  });

  test("is changed only past the gate, and stays for as long as a note is locked", async () => {
    const app = await start("4821");
    await answering(app, choosePasscode(), "gate", false);
    expect(selectLockPrompt(app.state())).toBeNull();
    await app.dispatch(setLocked(["n"], true));
    await expect(app.dispatch(removePasscode())).rejects.toThrow("lock.stillLocked");
  });
});

describe("locking", () => {
  test("asks for a passcode first where there is neither one nor biometrics", async () => {
    const app = await start();
    await answering(app, setLocked(["n"], true), "setup", false);
    expect(await face(app)).toMatchObject({ locked: false });

    device.level = SecurityLevel.BIOMETRIC_STRONG;
    await app.dispatch(setLocked(["n"], true));
    expect(await face(app)).toMatchObject({ locked: true });
  });

  test("leaves the title on the note's face and nothing else", async () => {
    const app = await start("4821");
    expect(JSON.stringify(await face(app))).toContain("marker");
    await app.dispatch(setLocked(["n"], true));
    expect(await face(app)).toMatchObject({ title: "Safe", alarms: [] });
    expect(JSON.stringify(await face(app))).not.toContain("marker");
  });

  test.each([
    ["Unlock", setLocked(["n"], false)],
    ["Undo", travel("library", "undo")],
  ])("is taken back by %s only past the gate", async (_name, action) => {
    const app = await start("4821");
    await app.dispatch(setLocked(["n"], true));
    await answering(app, action, "gate", false);
    expect(await face(app)).toMatchObject({ locked: true });
    await answering(app, action, "gate", true);
    expect(await face(app)).toMatchObject({ locked: false });
  });

  test.each([
    ["the app leaves the front", () => setAppState("background")],
    ["its screen closes", (app) => app.dispatch(noteHidden("n"))],
  ])("comes back when %s", async (_when, happen) => {
    const app = await start();
    const stop = app.dispatch(watchLock);
    for (const action of [noteShown("n"), gatePassed(["n"])]) app.dispatch(action);
    expect(selectGatePassed(app.state(), "n")).toBe(true);
    happen(app);
    expect(selectGatePassed(app.state(), "n")).toBe(false);
    stop();
  });
});

test("the device's own code stands in for a face only when asked to", async () => {
  Object.assign(device, { level: SecurityLevel.BIOMETRIC_STRONG, holderHas: "deviceCode" });
  expect(await recogniseOwner({ orDeviceCode: false })).toBe(false);
  expect(await recogniseOwner({ orDeviceCode: true })).toBe(true);
});

test.each([
  [false, 1],
  [true, 2],
])("duplicating a board with a locked note needs the Lock Gate (passed: %s)", async (passed, boardCount) => {
  const app = await start("4821");
  await app.dispatch(setLocked(["n"], true));
  await answering(app, duplicateBoard("home"), "gate", passed);
  expect(await app.read((reader) => reader.all("boards"))).toHaveLength(boardCount);
});

test("a locked note's Tags sheet closes when the app goes to the background", async () => {
  const app = await start("4821");
  const unsubscribe = app.dispatch(watchLock);
  app.dispatch(menuSet({ kind: "tags", ids: ["n"], hasLockedNote: true }));
  setAppState("background");
  setAppState("active");
  unsubscribe();
  expect(selectMenu(app.state())).toBeNull();
});
