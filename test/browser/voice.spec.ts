import AxeBuilder from "@axe-core/playwright";

import { html } from "@/libs/audio/generated/joinPage";
import { joinInPage } from "@/libs/audio/joinBridge";
import { fileFromBytes, readWhole } from "@/libs/files/file";

import { aBoard, aNote } from "../support/library";
import { tone, wav } from "../support/mediaFiles";
import { button, expect, test } from "./support/app";
import { openCard } from "./support/editor";
import { attach, downloadBy, expectToPlay, startMemo } from "./support/media";

const LOW = tone({ hertz: 300, seconds: 1, sampleRate: 8000 });
const HIGH = tone({ hertz: 1200, seconds: 6, sampleRate: 48_000, channels: 2 });
const BEEPS_IN_FAINT_NOISE = wav((at) => (at % 5000 < 4300 ? 1e-12 * Math.sin(at * at) : Math.sign(Math.sin(at / 13))), {
  seconds: 1,
  sampleRate: 32_000,
});

/** Decodes a clip, and gives its length and its pitch at each of `times`. */
const listenTo = (page, bytes, times = []) =>
  page.evaluate(
    async ([base64, times]) => {
      const sound = await new OfflineAudioContext(1, 1, 48_000).decodeAudioData(Uint8Array.fromBase64(base64).buffer);
      const pitchAt = (time) => {
        const tenth = sound.getChannelData(0).subarray(time * 48_000, time * 48_000 + 4800);
        return Math.round(tenth.filter((sample, at) => sample >= 0 && tenth[at - 1] < 0).length / 10) * 100;
      };
      return { seconds: sound.duration, pitches: times.map(pitchAt) };
    },
    [Buffer.from(bytes).toString("base64"), times]
  );

/** AAC adds a few hundredths of a second at either end. */
const expectLength = (seconds, expected) => expect(Math.abs(seconds - expected)).toBeLessThan(0.1);

test.describe("in a note", () => {
  test.beforeEach(async ({ page, launch }) => {
    await launch({ boards: [aBoard()], notes: [aNote({ title: "Song" })] });
    await openCard(page, "Song");
  });

  test("a recorded memo and unlike files merge into one clip as long as all of them, in the chosen order", async ({ page }) => {
    test.slow();
    await startMemo(page);
    await button(page, "Pause").click();
    await expect(page.getByText("Paused")).toBeVisible();
    expect((await new AxeBuilder({ page }).include("[aria-modal]").analyze()).violations).toEqual([]);
    await button(page, "Resume").click();
    await button(page, "Stop and save").click();
    await expectToPlay(page, "Voice memo 1");

    await attach(
      page,
      "Document",
      Object.entries({ "low.wav": LOW, "high.wav": HIGH }).map(([name, buffer]) => ({ name, buffer, mimeType: "audio/wav" }))
    );
    const position = page.getByRole("slider", { name: "Position in high.wav" });
    // The slider has no width until its first layout event.
    await expect(async () => {
      await position.click();
      await expect(position).toHaveAttribute("aria-valuenow", /^[23]$/, { timeout: 1000 });
    }).toPass();
    await position.press("ArrowRight");
    await expect(position).toHaveAttribute("aria-valuetext", "0:04 of 0:06");

    await button(page, "More").click();
    await button(page, "Merge voice clips").click();
    await button(page, "Merge").click();
    await expect(page.getByRole("alert")).toHaveText("Choose from 2 to 20 clips.");
    for (const name of ["high.wav", "low.wav", "Voice memo 1"]) await page.getByRole("checkbox", { name }).click();
    await page.getByRole("button", { name: /^Merge 3 clips/ }).click();
    await expectToPlay(page, "Merged clip 1");

    const download = async (name) => {
      await button(page, `Options for ${name}`).click();
      return downloadBy(page, page.getByRole("button", { name: /^Download/ }));
    };
    const [memo, merged] = [await download("Voice memo 1"), await download("Merged clip 1")];
    expect([memo.name, merged.name]).toEqual(["Voice memo 1.m4a", "Merged clip 1.m4a"]);
    const { seconds, pitches } = await listenTo(page, merged.bytes, [0.2, 5.7, 6.2, 6.8]);
    expect(pitches).toEqual([1200, 1200, 300, 300]);
    expectLength(seconds, 7 + (await listenTo(page, memo.bytes)).seconds);
    await expect(page.getByRole("slider")).toHaveCount(4);
    await expect(page.getByRole("main", { name: "Note" }).getByText("Merged clip 1")).toBeVisible();
  });

  test("closing the tab while recording keeps what was recorded", async ({ page }) => {
    await startMemo(page);
    const piecesStored = () =>
      page.evaluate(async () => {
        const folder = await (
          await navigator.storage.getDirectory()
        ).getDirectoryHandle("document-recordings", { create: true });
        return (await Array.fromAsync(folder.keys())).filter((name) => !name.includes(".")).length;
      });
    await expect.poll(piecesStored).toBeGreaterThan(2);

    await page.reload();
    await expect(page.getByText("What was recorded is saved in its note")).toBeVisible();
    await expectToPlay(page, "Voice memo 1");
  });

  test("a denied microphone says where to allow it", async ({ page, context }) => {
    await context.grantPermissions([]);
    await button(page, "Record voice memo").click();
    await button(page, "Record").click();
    await expect(page.getByRole("alert")).toContainText("Allow it in this site's settings");
  });
});

test("the page that phones merge in joins clips, sudden beeps too, and names one that it cannot decode", async ({
  page,
  baseURL,
}) => {
  let listener;
  await page.exposeFunction("toApp", (text) => listener(JSON.parse(text)));
  await page.addInitScript("window.ReactNativeWebView = { postMessage: (text) => toApp(text) }");
  await page.route(`${baseURL}/webview`, (route) => route.fulfill({ contentType: "text/html", body: html }));
  const join = joinInPage((onMessage) => {
    listener = onMessage;
    let queue = page.goto("/webview");
    const post = (data) => void document.dispatchEvent(new MessageEvent("message", { data }));
    return { send: (message) => (queue = queue.then(() => page.evaluate(post, JSON.stringify(message)))), close() {} };
  });

  await expect(join([fileFromBytes(LOW), fileFromBytes(Buffer.from("static"))])).rejects.toMatchObject({ index: 1 });
  const { file, sound } = await join([BEEPS_IN_FAINT_NOISE, LOW, HIGH].map((bytes) => fileFromBytes(bytes)));
  const { seconds, pitches } = await listenTo(page, await readWhole(file), [1.5, 7.5]);
  expect(pitches).toEqual([300, 1200]);
  expectLength(seconds, 8);
  expectLength(sound.durationSec, 8);
});
