import { getSchema } from "@tiptap/core";
import fc from "fast-check";
import { expect, test, vi } from "vitest";

import { plainText } from "@/domain/body/document";
import { bodyFromHtml } from "@/domain/body/fromHtml";
import { extensions } from "@/editor/page/extensions";

import { outlineOf, runsOf } from "../../support/bodies";

vi.mock("@/editor/page/bridge", () => ({}));

test.each([
  ["colour on a paragraph", `<p style="color: crimson">x</p>`, { color: "#dc143c" }],
  ["colour on a bold element", `<b style="COLOR:#F00 !important">x</b>`, { bold: true, color: "#ff0000" }],
  [
    "a font element",
    `<font color="008000" face="'Source Sans 3', serif">x</font>`,
    { color: "#008000", fontFamily: `"Source Sans 3", serif` },
  ],
  ["a highlight", `<span style="background:yellow;mso-highlight:yellow">x</span>`, { backgroundColor: "#ffff00" }],
  [
    "Apple's style sheet",
    `<style>p.p1 {font: italic 13.0px 'Helvetica Neue'; color: #000000} span.s1 {color: #fb0207}</style><p class="p1"><span class="s1">x`,
    { italic: true, fontSize: "13px", fontFamily: "Helvetica Neue", color: "#fb0207" },
  ],
  [
    "Word's style sheet",
    `<style><!-- /* Style Definitions */ p.MsoTitle, li.MsoTitle\r\n{font-weight:bold;\r\nfont-family:"Calibri\r\n Light"} --></style><p class=MsoTitle>x`,
    { bold: true, fontFamily: "Calibri Light" },
  ],
  ["a page's black on white", `<span style="color: rgb(0, 0, 0); background-color: rgb(255, 255, 255)">x</span>`, {}],
  ["a dark page's white, without its ground", `<span style="color: #fff">x</span>`, {}],
])("%s gives the right marks", (_name, html, marks) => {
  expect(runsOf(bodyFromHtml(html))).toEqual([{ text: "x", ...marks }]);
});

test.each([
  [
    "Markdown's checkboxes",
    `<ul><li><input checked type="checkbox"> a</li><li><p><input type="checkbox"> b</p></ul>`,
    ["[x] a", "[ ] b"],
  ],
  ["numbers that go on after a paragraph", `<ol><li>a</ol><p>b</p><ol start="2"><li>c</ol>`, ["1. a", "b", "2. c"]],
  ["two numbered lists in a row", `<ol><li>a<li>b</ol><ol><li>c</ol>`, ["1. a", "2. b", "1. c"]],
  ["an item's text after its sublist", `<ul><li>a<ol><li>b</ol>c<li>d</ul>`, ["- a", "  1. b", "  c", "- d"]],
  [
    "Evernote's sublist",
    `<ol><li>a</li><li style="list-style: none"><ol><li>b</ol></li><li>c</ol>`,
    ["1. a", "  1. b", "2. c"],
  ],
  ["a list that starts indented", `<ul><ul><ul><li>a</ul></ul><li>b</ul>`, ["- a", "- b"]],
  ["Word's lettered items", `<p style="mso-list:l0 level1"><span style="mso-list:Ignore">a)&nbsp;</span>x</p>`, ["1. x"]],
  ["an empty cell", `<table><tr><td>a<td><td>c<tr><td><p>d<p>e<td>f</table>`, ["a\t\tc", "d", "e", "f"]],
  ["code", `<pre>\nif (a &lt; b)\r\n  go();\n</pre>`, ["if (a < b)\n  go();"]],
  ["what a page hides", `a<span hidden>b</span><i style="display:none">c</i><svg><text>d</text></svg>`, ["a"]],
  ["emoji drawn as pictures", `ok <img alt="👍" src="https://site.test/up.png">`, ["ok 👍"]],
  ["the header of the Windows clipboard", `Version:0.9\r\nStartHTML:0105\r\nEndHTML:0199\r\n<html><body>a`, ["a"]],
  ["markup that is cut short", `<p>a</p><p>b<a href="htt`, ["a", "b"]],
])("%s: the lines are right", (_name, html, outline) => {
  expect(outlineOf(bodyFromHtml(html))).toEqual(outline);
});

test("scripts, handlers, frames and unsafe links leave nothing but the words", () => {
  const html = `<script>alert(1)</script><p onclick="alert(1)" style="background:url(https://site.test/a);font-family:x}url(y)">a
    <a href=" JaVa&#9;Script:alert(1)">b</a> <a href="data:text/html,x">c</a> <a href="file:///x">d</a> <a href="#top">e</a>
    <iframe src="https://site.test">f</iframe><img src=x onerror="alert(1)">&lt;b&gt;`;
  expect(runsOf(bodyFromHtml(html))).toEqual([{ text: "a b c d e <b>" }]);
});

test("markup past a limit is refused, and markup at it is taken", () => {
  expect(plainText(bodyFromHtml(`${"<div>".repeat(200)}a`))).toBe("a");
  expect(() => bodyFromHtml(`${"<div>".repeat(201)}a`)).toThrow("editor.pasteTooDeep");
  expect(plainText(bodyFromHtml("a".repeat(1_000_000)))).toHaveLength(1_000_000);
  expect(() => bodyFromHtml("a".repeat(1_000_001))).toThrow("editor.tooLong");
  expect(() => bodyFromHtml(" ".repeat(20_000_001))).toThrow("editor.pasteTooLarge");
});

test("a file that is not text is refused", () => {
  expect(() => bodyFromHtml("\ufffdPNG\r\n\0\0\0\rIHDR")).toThrow("editor.pasteNotText");
});

test("any soup of tags gives a document that the editor accepts, with every word in order", () => {
  const schema = getSchema(extensions(() => ""));
  const tag = fc.constantFrom(..."p div ul ol li b i s u a table tr td h1 pre blockquote br span input".split(" "));
  const attribute = fc.constantFrom(
    "",
    'aria-level="3"',
    'aria-checked="true"',
    'href="https://site.test"',
    'type="checkbox"',
    'style="color:red;mso-list:l0 level2"'
  );
  const piece = fc.oneof(
    fc.tuple(tag, attribute).map((parts) => `<${parts.join(" ")}>`),
    tag.map((name) => `</${name}>`),
    fc.constantFrom("Ω", "Ж", "字", " ", "\n", "&nbsp;")
  );
  fc.assert(
    fc.property(fc.array(piece, { maxLength: 60, size: "max" }), (pieces) => {
      const body = bodyFromHtml(pieces.join(""));
      schema.nodeFromJSON(body).check();
      expect(plainText(body).replace(/\s/g, "")).toBe(pieces.join("").replace(/[^ΩЖ字]/g, ""));
    }),
    { numRuns: 500 }
  );
});

test.each([
  ["flex items are separated", `<div style="display:flex"><span>Qty 2</span><span>15.00</span></div>`, "Qty 2 15.00"],
  ["an image of a flag emoji becomes the emoji", `Paris <img alt="🇫🇷" width="20" src="f.png">`, "Paris 🇫🇷"],
  ["an image of a keycap emoji becomes the emoji", `Step <img alt="1️⃣" width="20" src="1.png">`, "Step 1️⃣"],
  [
    "rules inside a media query do not apply",
    `<style>@media print{.a{color:red}.code{display:none}} .hint{display:none}</style><p class="code">4711</p><p class="hint">x</p>`,
    "4711",
  ],
])("%s", (_name, html, expected) => {
  expect(plainText(bodyFromHtml(html))).toBe(expected);
});
