import { readFileSync } from "node:fs";
import { describe, expect, test } from "vitest";

import { filesUnder } from "../../scripts/lib/whenChanged.mjs";

const BUNDLES = {
  web: "dist",
  iOS: ".build/phones/_expo/static/js/ios",
  Android: ".build/phones/_expo/static/js/android",
};

/** Strings that occur only in dev/. */
const DEV_MARKERS = ["demo-corkbell", "localStore", "printingMailer"];

const readText = (files) => files.map((file) => readFileSync(file, "latin1")).join("\n");
const listModules = (maps) => maps.flatMap((map) => JSON.parse(readFileSync(map, "utf8")).sources);
const findDevMarkers = (text) => DEV_MARKERS.filter((marker) => new RegExp(`["'/=]${marker}\\b`).test(text));

test("every dev marker occurs in dev/", () => {
  expect(findDevMarkers(readText(filesUnder("dev")))).toEqual(DEV_MARKERS);
});

describe.each(Object.entries(BUNDLES))("the %s bundle", (_, directory) => {
  const files = filesUnder(directory);
  const modules = listModules(files.filter((file) => file.endsWith(".map")));

  test("contains only modules from src/ and production dependencies", () => {
    expect(modules).toContainEqual(expect.stringMatching(/src\/libs\/adapters\/picked\.ts$/));
    const projectModules = modules.filter((name) => !name.includes("node_modules/"));
    expect(projectModules.filter((name) => /(^|\/)(dev|test|bench)\//.test(name.replace(process.cwd(), "")))).toEqual([]);
    expect(modules.filter((name) => /@faker-js|fast-check|vitest|playwright/.test(name))).toEqual([]);
  });

  test("contains no dev marker", () => {
    expect(findDevMarkers(readText(files.filter((file) => !file.endsWith(".map"))))).toEqual([]);
  });
});

test("the functions build contains no dev or test code", () => {
  const files = filesUnder("functions/lib");
  expect(files).toEqual(filesUnder("functions/src").map((file) => file.replace(/src(.*)\.ts$/, "lib$1.js")));
  expect(readText(files)).not.toMatch(/\.\.\/(dev|test)\//);
  expect(findDevMarkers(readText(files))).toEqual([]);
});

test("the entry scripts exclude the lazily loaded packages", () => {
  const scripts = [...readFileSync("dist/index.html", "utf8").matchAll(/<script src="([^"]+)"/g)];
  const modules = listModules(scripts.map(([, url]) => `dist${url}.map`));
  expect(modules).toContainEqual(expect.stringContaining("node_modules/react-dom/"));
  const lazyPackages = /node_modules\/(@?firebase|tesseract\.js|@zip\.js|@?mediabunny|markdown-it|htmlparser2|axios)\//;
  expect(modules.filter((name) => lazyPackages.test(name))).toEqual([]);
});
