import { expect } from "@playwright/test";
import { readFileSync } from "node:fs";

import { PDF } from "../../support/mediaFiles";
import { insert } from "./editor";

const button = (scope, name) => scope.getByRole("button", { name, exact: true });

export const A_PDF = { name: "Boiler service.pdf", mimeType: "application/pdf", buffer: PDF };

/** An Exif segment that says "turn a quarter to the right", as a phone held upright writes. */
const HELD_UPRIGHT = Buffer.from("ffe100224578696600004d4d002a00000008000101120003000000010006000000000000", "hex");

/** A JPEG as a camera gives one: a sheet of `lines` lying askew on a grainy table, in uneven light, and stored on its side. */
export async function photoOf(page, lines, { longestSide = 1600, name = "IMG_0042.jpg" } = {}) {
  const base64 = await page.evaluate(
    ([lines, width]) => {
      const canvas = Object.assign(document.createElement("canvas"), { width, height: width * 0.75 });
      const pen = canvas.getContext("2d");
      const paint = (style, ...box) => Object.assign(pen, { fillStyle: style }).fillRect(...box);
      pen.setTransform(0, -width / 1600, width / 1600, 0, 0, canvas.height);
      paint("#8a6844", 0, 0, 1200, 1600);
      pen.rotate(0.04);
      paint("#f4f0e6", 140, 120, 980, 1320);
      Object.assign(pen, { fillStyle: "#23232b", font: "38px sans-serif" });
      lines.forEach((line, index) => pen.fillText(line, 220, 780 + (index - lines.length / 2) * 58));
      const shade = pen.createLinearGradient(0, 0, 1200, 1600);
      shade.addColorStop(0, "#0000");
      shade.addColorStop(1, "#0008");
      paint(shade, -100, -100, 1500, 1900);

      const picture = pen.getImageData(0, 0, canvas.width, canvas.height);
      for (let at = 0, seed = 1; at < picture.data.length; at++) {
        seed = (seed * 48271) % 2147483647;
        if (at % 4 < 3) picture.data[at] += (seed % 17) - 8;
      }
      pen.putImageData(picture, 0, 0);
      return canvas.toDataURL("image/jpeg", 0.9).split(",")[1];
    },
    [lines, longestSide]
  );
  const jpeg = Buffer.from(base64, "base64");
  return { name, mimeType: "image/jpeg", buffer: Buffer.concat([jpeg.subarray(0, 2), HELD_UPRIGHT, jpeg.subarray(2)]) };
}

/** Adds files to the open note through the picker for "Photo", "Camera" or "Document". */
export async function attach(page, kind, files) {
  const [chooser] = await Promise.all([page.waitForEvent("filechooser"), insert(page, kind)]);
  await chooser.setFiles(files);
}

/** Starts a voice memo in the open note, and leaves it running at two seconds or more. */
export async function startMemo(page) {
  await page.context().grantPermissions(["microphone"]);
  await button(page, "Record voice memo").click();
  await button(page, "Record").click();
  await expect(page.getByRole("timer")).not.toHaveText(/^0:0[01]$/);
}

export async function expectToPlay(page, name) {
  await button(page, `Play ${name}`).click();
  await page.waitForFunction(
    (label) => document.querySelector(`[aria-label="${label}"]`).ariaValueNow > 0,
    `Position in ${name}`
  );
}

export async function downloadBy(page, control) {
  const [download] = await Promise.all([page.waitForEvent("download"), control.click()]);
  return { name: download.suggestedFilename(), bytes: readFileSync(await download.path()) };
}

/** Drags files, or `{ "text/plain": ... }`, over the page and drops them. With `event` "paste", pastes them. */
export async function bring(page, { files = [], ...flavours }, event = "drop") {
  await page.evaluate(
    ([files, flavours, event]) => {
      const data = new DataTransfer();
      for (const { name, mimeType, base64 } of files)
        data.items.add(new File([Uint8Array.fromBase64(base64)], name, { type: mimeType }));
      for (const flavour of flavours) data.setData(...flavour);
      const options = { bubbles: true, cancelable: true, dataTransfer: data, clipboardData: data };
      const target = event === "paste" ? document.activeElement : document.elementFromPoint(innerWidth / 2, innerHeight / 2);
      target.dispatchEvent(event === "paste" ? new ClipboardEvent(event, options) : new DragEvent(event, options));
    },
    [files.map(({ buffer, ...file }) => ({ ...file, base64: buffer.toString("base64") })), Object.entries(flavours), event]
  );
}
