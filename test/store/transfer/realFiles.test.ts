import { readdirSync, readFileSync } from "node:fs";
import { describe, expect, test } from "vitest";

import { boundsOf } from "@/domain/canvas/geometry";

import { inspect } from "../../../dev/inspect/kinds/import";
import { outlineOf } from "../../support/bodies";
import { sharedData, sharedDataAbsent } from "../../support/sharedData";
import { imported } from "./support";

const second = (time) => new Date(time).toISOString().slice(0, 19).replace("T", " ");
const keep = (...names) => Object.fromEntries(names.map((name) => [name, readFileSync(sharedData("keep", name))]));

describe.skipIf(sharedDataAbsent)("files that other apps wrote", () => {
  test.each([
    ["archived-note", "Archived note", [52, 0], "07-28 03:27:38", "08-01 05:05:17", { board: "Google Keep archive" }],
    ["background-colour-note", "Background colour note", [16, 0], "07-27 05:46:22", "08-01 05:05:03", { bgValue: "coral" }],
    ["deleted-note", "Deleted note", [51, 0], "08-11 01:47:19", "08-11 01:47:34", { deletedAt: Date.UTC(2027, 0, 7, 12) }],
    ["drawings-multiple-note", "Drawings (multiple) note", [22, 0], "07-28 03:20:25", "08-01 05:03:39", {}],
    [
      "image-label-and-body-text-note",
      "Image, label, and body text note",
      [22, 0],
      "07-28 03:22:52",
      "08-01 05:03:56",
      { bgValue: "sky", tags: ["label"] },
    ],
    ["invalid-keep-json-note", "_Text note", [205, 5], "07-27 02:51:47", "07-27 02:51:47", {}],
    [
      "invalid-title-characters-note",
      "Invalid title characters note !@#$%^&*()_+~`{}[]\\|;:'<>',./?/*-+",
      [151, 4],
      "07-29 02:32:09",
      "08-01 05:02:25",
      {},
    ],
    [
      "labelled-note",
      "Labelled note",
      [174, 2],
      "07-27 02:45:37",
      "08-01 05:04:33",
      { tags: expect.arrayContaining(["label with !'@:$\" Symbols"]) },
    ],
    ["pinned-text-note", "Pinned text note", [58, 0], "07-27 02:45:09", "08-01 04:42:07", { pinned: true }],
    ["voice-recording", "Voice recording", [49, 0], "08-01 03:04:20", "08-01 05:00:32", {}],
  ])("Keep's %s", async (file, title, size, created, edited, more) => {
    const [note] = (await imported(keep(`${file}.json`))).notes;
    expect(note).toMatchObject({ title, board: "Google Keep", pinned: false, deletedAt: null, bgValue: "snow", ...more });
    expect([note.text.length, note.text.split("\n").length - 1]).toEqual(size);
    expect([note.createdAt, note.updatedAt].map(second)).toEqual([`2023-${created}`, `2023-${edited}`]);
  });

  test("all of Keep's together: the broken one and each missing file are named, and the rest comes in", async () => {
    const { notes, skipped } = await imported(
      keep(...readdirSync(sharedData("keep")).filter((name) => name.endsWith(".json")))
    );
    const titled = (title) => notes.find((note) => note.title === title);
    expect(notes).toHaveLength(11);
    expect(titled("Labelled note").tags).toHaveLength(6);
    expect(titled("Checklist note").tags).toEqual(["labelWith!'@:$\"Symbols"]);
    expect(outlineOf(titled("Checklist note").doc).map((line) => line.slice(0, 9))).toEqual(
      ["First", "Secon", "First", "Secon", "Third"].map((start) => `[ ] ${start}`)
    );
    expect(skipped.map((message) => /“(.*?)”/.exec(message)[1])).toEqual([
      "broken-json-note.json",
      "1690514342456.1074605235.png",
      "1690514400167.1149307624.png",
      "1690514572032.76900194.png",
      "1690859067849.259766.1353747803.3gp",
    ]);
  });

  test.each([
    ["cannoli/field-arrows", [19, 3, 10, 6], [-600, -320, 830, 1507], ["lilac"], [-300, 320, 871, 540]],
    ["json-canvas-viewer/demo", [23, 8, 30, 2], [160, -1440, 3380, 820], ["butter", "coral"], [980, 580, 478, 240]],
    ["jsoncanvas/sample", [4, 1, 1, 0], [-300, -460, 760, 360], ["lilac"], [-300, -460, 610, 200]],
    ["rehype-jsoncanvas/example", [5, 1, 4, 0], [-460, -280, 700, 454], ["apricot", "coral"], [-460, -280, 640, 360]],
  ])("the canvas %s", async (file, counts, [left, top, right, bottom], colors, [x, y, width, height]) => {
    const { notes, frames, connectors } = await imported({
      "a.canvas": readFileSync(sharedData("jsoncanvas", `${file}.canvas`)),
    });
    expect([notes, frames, connectors, connectors.filter(({ label }) => label)].map(({ length }) => length)).toEqual(counts);
    expect(boundsOf([...notes, ...frames])).toEqual({ x: left, y: top, width: right - left, height: bottom - top });
    expect(new Set([...notes, ...frames].map((item) => item.bgValue ?? item.color ?? "snow"))).toEqual(
      new Set(["snow", ...colors])
    );
    expect(frames[0]).toMatchObject({ x, y, width, height });
  });

  test("inspect prints what an import stores", async () => {
    expect(await inspect(sharedData("keep", "image-label-and-body-text-note.json"))).toEqual({
      notes: [
        {
          title: "Image, label, and body text note",
          text: "This is the body text.",
          tags: ["label"],
          pinned: false,
          trashed: false,
          x: 0,
          y: 0,
        },
      ],
      frames: 0,
      connectors: 0,
      skipped: [expect.stringContaining("1690514572032.76900194.png")],
    });
  });
});
