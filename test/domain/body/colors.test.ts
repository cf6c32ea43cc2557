import { colord } from "colord";
import fc from "fast-check";
import { expect, test } from "vitest";

import { ILLUSTRATION_NAMES } from "@/constants/illustrations";
import { NOTE_COLOR_NAMES, NOTE_COLORS, ON_NOTE } from "@/constants/noteColors";
import { readableColor } from "@/domain/body/colors";
import { darkestPaper } from "@/domain/body/paper";

const color = fc.nat(0xffffff).map((value) => `#${value.toString(16).padStart(6, "0")}`);

test("any colour is made readable on any ground", () => {
  fc.assert(fc.property(color, color, (text, ground) => colord(readableColor(text, ground)).contrast(ground) >= 4.5));
});

test("a colour that can be read stays as it is, and one that cannot keeps its hue", () => {
  expect(readableColor("#1155cc", NOTE_COLORS.butter)).toBe("#1155cc");
  expect(readableColor("#ff8080", NOTE_COLORS.butter)).toMatch(/^#[a-d].0000$/);
});

test.each([
  ...NOTE_COLOR_NAMES.map((name) => ["color", name]),
  ...ILLUSTRATION_NAMES.map((name) => ["illustration", name]),
  ["illustration", "constructor"],
  ["photo", "any"],
])("even muted text can be read anywhere on the %s %s", (bgType, bgValue) => {
  expect(colord(ON_NOTE.muted).contrast(darkestPaper({ bgType, bgValue }))).toBeGreaterThanOrEqual(4.5);
});
