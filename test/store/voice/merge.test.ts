import { expect, test, vi } from "vitest";

import { joinInPage } from "@/libs/audio/joinBridge";
import { explain } from "@/libs/i18n";
import { attachFiles } from "@/store/attachments/attach";
import { mergeClips } from "@/store/voice/merge";

import { aFile, appWithNote, attachmentsOf } from "../../support/mediaApp";

async function appWithClips(lengths) {
  const app = await appWithNote();
  await app.dispatch(
    attachFiles(
      "note",
      lengths.map((seconds, index) => aFile(`${index}.m4a`, `sound ${seconds} ${index}`))
    )
  );
  return { app, clips: await attachmentsOf(app) };
}

/** A WebView that answers the request to join with `answer()`. The real page is tried in the browser suite. */
function pageThat(answer) {
  const close = vi.fn();
  const join = joinInPage((onMessage) => {
    queueMicrotask(() => onMessage({ type: "ready" }));
    return { close, send: ({ type }) => type === "join" && answer(onMessage) };
  });
  return { join, close };
}

test.each([
  ["one clip", [1], undefined, "Choose from 2 to 20 clips."],
  ["21 clips", Array(21).fill(1), undefined, "Choose from 2 to 20 clips."],
  ["a clip of over an hour", [1, 3601], undefined, "“1.m4a” is longer than 60 minutes"],
  ["over three hours in all", Array(4).fill(3000), undefined, "up to 3 hours"],
  ["a clip that does not decode", [1, 2], 1, "“1.m4a” is damaged"],
  ["20 clips in a page that crashes", Array(20).fill(1), undefined, "could not be merged on this device"],
])("merging %s is refused, and changes nothing", async (_, lengths, clip, message) => {
  const { app, clips } = await appWithClips(lengths);
  const { join } = pageThat((send) => send({ type: "failed", clip }));
  expect(await app.dispatch(mergeClips("note", clips, join)).catch(explain)).toContain(message);
  expect(await attachmentsOf(app)).toEqual(clips);
});

test("a clip whose file is on another device is named", async () => {
  const { app, clips } = await appWithClips([1, 2]);
  await app.services.media.delete(clips[1].fileKey);
  expect(await app.dispatch(mergeClips("note", clips, vi.fn())).catch(explain)).toBe("“1.m4a” is not on this device.");
});

test("cancelling a merge closes its page and changes nothing", async () => {
  const { app, clips } = await appWithClips([1, 2]);
  const cancel = new AbortController();
  const { join, close } = pageThat(() => cancel.abort());
  await app.dispatch(mergeClips("note", clips, join, { signal: cancel.signal }));
  expect(close).toHaveBeenCalled();
  expect(await attachmentsOf(app)).toEqual(clips);
});
