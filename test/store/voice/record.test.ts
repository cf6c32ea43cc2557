import { TimeoutError } from "es-toolkit/error";
import { expect, onTestFinished, test, vi } from "vitest";

import { LIMITS } from "@/domain/limits";
import { measureSound } from "@/libs/audio/measure";
import { openPlayer } from "@/libs/audio/player";
import { startRecording } from "@/libs/audio/recorder";
import { explain } from "@/libs/i18n";
import { attachmentFile } from "@/store/attachments/actions";
import { attachmentsSettled } from "@/store/attachments/attach";
import { recoverRecordings } from "@/store/voice/keep";
import { startVoiceMemo } from "@/store/voice/record";

import { audio, microphone } from "../../fakes/packages/expo-audio";
import { File } from "../../fakes/packages/expo-file-system";
import { keptAwake } from "../../fakes/packages/expo-keep-awake";
import { setAppState } from "../../fakes/packages/react-native";
import { appWithNote, attachmentsOf, noticeOf } from "../../support/mediaApp";

vi.mock("@/libs/audio/measure", { spy: true });

async function recordFor(app, seconds) {
  const shown = {};
  const memo = await app.dispatch(startVoiceMemo("note", (state) => Object.assign(shown, state)));
  const pass = async (until) => {
    audio.recorder.status.durationMillis = until * 1000;
    await vi.waitFor(() => expect(shown.seconds).toBe(until), { timeout: 30_000 });
  };
  await pass(seconds);
  return { memo, shown, pass };
}

test("a memo is recorded, paused, resumed and saved once, under the next free name", async () => {
  const app = await appWithNote();
  await (await recordFor(app, 1)).memo.save();
  const { memo, shown, pass } = await recordFor(app, 2);
  expect([shown.latestLevels[0], keptAwake.size]).toEqual([0.8, 1]);
  memo.setPaused(true);
  expect([shown.stage, audio.recorder.status.isRecording]).toEqual(["paused", false]);
  memo.setPaused(false);
  await pass(5);
  await Promise.all([memo.save(), memo.save()]);
  await memo.save();

  expect(await attachmentsOf(app)).toMatchObject([
    { name: "Voice memo 1" },
    { name: "Voice memo 2", kind: "voice", mime: "audio/mp4", durationSec: 5, levels: Array(64).fill(0.8) },
  ]);
  expect([new File(audio.recorder.uri).exists, keptAwake.size]).toEqual([false, 0]);
});

test.each([
  ["a call", () => audio.recorder.pause()],
  ["leaving the app", () => setAppState("background")],
  ["reaching the longest length", () => (audio.recorder.status.durationMillis = LIMITS.clipHours * 3_600_000)],
])("%s keeps what was recorded", async (_, interrupt) => {
  const app = await appWithNote();
  const { shown } = await recordFor(app, 3);
  interrupt();
  await app.dispatch(attachmentsSettled("note"));
  expect(await attachmentsOf(app)).toMatchObject([{ kind: "voice", durationSec: shown.seconds }]);
  expect(noticeOf(app)).toContain("is saved in its note");
});

test("a denied microphone says where to allow it", async () => {
  const app = await appWithNote();
  microphone.granted = false;
  onTestFinished(() => void (microphone.granted = true));
  expect(await recordFor(app, 1).catch(explain)).toContain("Allow it in the system settings");
  expect(await attachmentsOf(app)).toEqual([]);
});

async function recordOnFullDisk() {
  const app = await appWithNote();
  const recording = await recordFor(app, 3);
  app.services.media.fillDisk();
  await recording.memo.save();
  expect(recording.shown).toMatchObject({ stage: "unsaved", error: expect.stringContaining("no room left") });
  return { app, ...recording, freeSpace: () => (app.services.media.before = async () => {}) };
}

test("on a full disk the recording is held, and can be saved again", async () => {
  const { app, memo, freeSpace } = await recordOnFullDisk();
  freeSpace();
  await memo.save();
  expect(await attachmentsOf(app)).toMatchObject([{ durationSec: 3 }]);
});

test("a recording left unsaved is saved once at a later launch, in a new note if its own is gone", async () => {
  const { app, freeSpace } = await recordOnFullDisk();
  await app.library.write("user", (tx) => tx.erase("notes", ["note"]));
  await expect((await app.restart()).dispatch(recoverRecordings())).rejects.toMatchObject({ kind: "full" });

  freeSpace();
  for (let launch = 0; launch < 2; launch++) await (await app.restart()).dispatch(recoverRecordings());
  const notes = await app.read((reader) => reader.all("notes"));
  expect(notes).toHaveLength(1);
  expect(await attachmentsOf(app, notes[0].id)).toMatchObject([{ kind: "voice", durationSec: 3 }]);
});

test("a discarded recording is gone, also after a restart", async () => {
  const app = await appWithNote();
  const { memo } = await recordFor(app, 3);
  await memo.discard();
  await memo.save();
  await (await app.restart()).dispatch(recoverRecordings());
  expect([await attachmentsOf(app), new File(audio.recorder.uri).exists]).toEqual([[], false]);
});

test("a saved memo plays on a phone, from where it is asked to", async () => {
  const app = await appWithNote();
  await (await recordFor(app, 3)).memo.save();
  const events = { onChange: vi.fn(), onEnd: vi.fn(), onError: vi.fn() };
  const player = await openPlayer(await app.dispatch(attachmentFile((await attachmentsOf(app))[0])), events);
  player.seek(2);
  player.play();
  await expect.poll(() => events.onChange).toHaveBeenCalled();
  audio.player.emit({ didJustFinish: true });

  expect(audio.player.seekTo).toHaveBeenCalledWith(2, 0, 0);
  expect([events.onEnd.mock.calls.length, events.onError.mock.calls.length]).toEqual([1, 0]);
});

test("a memo whose name contains a period is opened with its audio extension", async () => {
  const app = await appWithNote();
  await (await recordFor(app, 3)).memo.save();
  const [memo] = await attachmentsOf(app);
  const file = await app.dispatch(attachmentFile({ ...memo, name: "Call to site.test" }));
  expect(file.name).toBe("Call to site.test.m4a");
});

test("a recording that starts directly after playback is not stopped by the player's session deactivation", async () => {
  const app = await appWithNote();
  await (await recordFor(app, 3)).memo.save();
  const events = { onChange: vi.fn(), onEnd: vi.fn(), onError: vi.fn() };
  const player = await openPlayer(await app.dispatch(attachmentFile((await attachmentsOf(app))[0])), events);

  player.close();
  const recording = await startRecording();
  onTestFinished(recording.stop);
  await audio.sessionDeactivation;

  expect(recording.status().interrupted).toBe(false);
});

test("an unsaved recording is kept for the next launch when measuring it times out", async () => {
  const { app, freeSpace } = await recordOnFullDisk();
  freeSpace();
  vi.mocked(measureSound).mockRejectedValueOnce(new TimeoutError());
  await (await app.restart()).dispatch(recoverRecordings());

  await (await app.restart()).dispatch(recoverRecordings());

  expect(await attachmentsOf(app)).toMatchObject([{ kind: "voice", durationSec: 3 }]);
});
