import { readFileSync } from "node:fs";
import { describe, expect, test } from "vitest";

import { plainText } from "@/domain/body/document";
import { readHtml } from "@/domain/body/fromHtml";

import { nodesOf, outlineOf, runsOf } from "../../support/bodies";
import { sharedData, sharedDataAbsent } from "../../support/sharedData";

const markup = (name) => readFileSync(sharedData("clipboard", `${name}.html`), "utf8");
const pasted = (name) => readHtml(markup(name)).body;
const linksOf = (body) => [...new Set(runsOf(body).flatMap(({ href }) => href ?? []))];

describe.skipIf(sharedDataAbsent)("what other apps put on the clipboard", () => {
  test.each([
    ["apple-in", "https://w.org", 0],
    ["google-docs-in", "https://w.org/", 1],
    ["ms-word-in", "https://w.org/", 1],
    ["ms-word-online-in", "https://w.org/", 1],
  ])("%s keeps its lists, its one web link and its table's text", (name, link, pictureCount) => {
    const { body, pictures } = readHtml(markup(`gutenberg/${name}`));
    expect(outlineOf(body).join("\n")).toContain(
      "- A\n- Bulleted\n  - Indented\n- List\n1. One\n2. Two\n3. Three\nOne\tTwo\tThree\n1\t2\t3\nI\tII\tIII\nAn image:"
    );
    expect(linksOf(body)).toEqual([link]);
    expect(runsOf(body).find(({ text }) => text === "Bulleted").bold).toBeUndefined();
    expect(pictures).toHaveLength(pictureCount);
  });

  test("Apple's bold and italic are kept", () => {
    expect(runsOf(pasted("gutenberg/apple-in"))).toEqual(
      expect.arrayContaining([
        { text: "paragraph", bold: true },
        { text: "heading", bold: true, italic: true },
      ])
    );
  });

  test("LibreOffice's font tags are kept, and its style sheet and line wraps are not", () => {
    expect(runsOf(pasted("gutenberg/ms-word-styled-in"))).toEqual([
      {
        text: "Lorem ipsum dolor sit amet, consectetur adipiscing elit",
        fontFamily: "Arial, serif",
        fontSize: "14pt",
        bold: true,
      },
      { text: expect.stringMatching(/^Lorem( \S+)+ ut\.$/), fontFamily: "Arial, serif", fontSize: "12pt" },
    ]);
  });

  test("Slack's paragraphs keep their lines, and its pale text the dark ground that it needs", () => {
    const body = pasted("gutenberg/slack-paragraphs-in");
    expect(outlineOf(body)).toEqual(["test with link\na new line", "a new paragraph\nanother new line", "another paragraph"]);
    expect(runsOf(body).slice(0, 2)).toMatchObject([
      { color: "#d1d2d3", backgroundColor: "#222529" },
      { color: "#1264a3", href: "http://w.org/" },
    ]);
    expect(outlineOf(pasted("gutenberg/slack-quote-in"))).toEqual(["Test with link."]);
  });

  test("a Google Docs checklist keeps its ticks and levels, and its boxes are not photos", () => {
    const { body, pictures } = readHtml(markup("portabletext/gdocs-lists"));
    expect(
      nodesOf(body, "taskItem")
        .map(({ attrs }) => Number(attrs.checked))
        .join("")
    ).toBe("000100010000000");
    expect(
      outlineOf(body)
        .slice(-8)
        .map((line) => line.indexOf("-") / 2 + 1)
    ).toEqual([1, 1, 1, 2, 2, 2, 3, 1]);
    expect(pictures).toEqual([]);
  });

  test("three lines from Google Docs are in Arial, none bold, with two links in their blue", () => {
    const arial = { fontFamily: "Arial, sans-serif", fontSize: "11pt" };
    const link = { ...arial, href: "http://sanity.io", color: "#1155cc", underline: true };
    expect(runsOf(pasted("portabletext/gdocs-strike-link"))).toEqual([
      { text: "Normal strikethrough", ...arial, strike: true },
      { text: "Normal link", ...link },
      { text: "Link with strikethrough", ...link, strike: true },
    ]);
  });

  test.each(["guide-gdocs", "guide-word-online"])("%s keeps its items and its mail link in a small note", (name) => {
    const { body, pictures } = readHtml(markup(`portabletext/${name}`));
    expect([...nodesOf(body, "listItem"), ...nodesOf(body, "taskItem")]).toHaveLength(19);
    expect(linksOf(body).filter((link) => link.startsWith("mailto:"))).toHaveLength(1);
    expect(pictures).toHaveLength(3);
    expect(JSON.stringify(body).length).toBeLessThan(30_000);
  });

  test("a web article keeps its headings, lists, letters and links", () => {
    const body = pasted("portabletext/web-norwegian");
    expect(plainText(body)).toMatch(/^Asylsøkere/);
    expect(outlineOf(body)).toEqual(expect.arrayContaining(["Tverrfaglige helseteam", "Interkommunalt samarbeid"]));
    expect([nodesOf(body, "bulletList").length, nodesOf(body, "listItem").length]).toEqual([2, 8]);
    expect(linksOf(body)[0]).toBe("https://www.udi.no/ord-og-begreper/");
  });
});
