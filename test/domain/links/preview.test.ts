import { describe, expect, test } from "vitest";

import { isSafeLink, loneUrl, typedUrl } from "@/domain/links/address";
import { previewOf } from "@/domain/links/preview";

import { inspect } from "../../../dev/inspect/kinds/link";
import { sharedData, sharedDataAbsent } from "../../support/sharedData";

const preview = (html, encoding = "utf8", type = "") =>
  previewOf(Buffer.from(html, encoding), "https://site.test/a/page.html", type);

describe.skipIf(sharedDataAbsent)("saved pages", () => {
  test.each([
    [
      "metascraper/lean-data",
      "LeanData | The Winds of Change",
      "http://www.leandatainc.com/wp-content/uploads/2016/02/Trees_blown.jpg",
      null,
    ],
    [
      "metascraper/numeric-entities",
      "Tesla on Instagram: “Introducing Model Y Order at tesla.com/y”",
      expect.stringMatching(/^https:\/\/scontent-lga3-1.*&_nc_cat=108&.*&oe=5E1C6D32$/),
      "Instagram",
    ],
    ["metascraper/segment-academy", "When to Track on the Client vs. Server", "https://www.segment.com/academy", "Segment"],
    ["unfurl/double-escaped", null, null, null],
    [
      "unfurl/euc-jp",
      "【楽天市場】Shopping is Entertainment! ： インターネット最大級の通信販売、通販オンラインショッピングコミュニティ",
      "https://r.r10s.jp/com/inc/home/20080930/spt/common/img/20180702_ogp.png",
      "楽天市場",
    ],
    ["unfurl/gb2312-meta-charset", "腾讯首页", null, null],
    ["unfurl/no-preview-tags", null, null, null],
    ["unfurl/og-and-twitter", "Coinbase - Buy/Sell Digital Currency", "https://www.coinbase.com/img/og-home.jpg", null],
    ["unfurl/og-relative-image", null, "https://site.test/github-logo.png", null],
    ["unfurl/og-several-images", null, "https://assets-cdn.github.com/images/modules/open_graph/github-logo.png", null],
    ["unfurl/title-in-body-with-svg", "ccc", null, null],
    ["unfurl/title-only", "ccc", null, null],
    ["unfurl/twitter-only-images", null, "https://example.com/a.png", null],
    ["unfurl/two-titles", "zzz", null, null],
  ])("%s", async (name, title, image, siteName) => {
    expect(await inspect(sharedData("opengraph", `${name}.html`))).toEqual({ title, image, siteName });
  });
});

test("the header's encoding beats the page's, and a byte order mark beats both", () => {
  const html = `<meta charset="utf-8"><title>Café</title>`;
  expect(preview(html, "latin1", "text/html; charset=ISO-8859-1").title).toBe("Café");
  expect(preview(`\ufeff${html}`, "utf16le", "text/html; charset=ISO-8859-1").title).toBe("Café");
});

test("markup in a title stays text, and tags in comments and scripts do not count", () => {
  const tag = `<meta property="og:title" content="no">`;
  expect(preview(`<!-- ${tag} --><script>'${tag}'</script><title>&amp;lt; <b>x</b></title>`).title).toBe("&lt; <b>x</b>");
});

test("a picture's address is resolved against the base element, and must be on the web", () => {
  const html = `<base href="//cdn.test/v2/"><meta property="og:image" content="javascript:x"><meta name="twitter:image" content="p.png">`;
  expect(preview(html).image).toBe("https://cdn.test/v2/p.png");
});

test("only one web address by itself is a lone one", () => {
  expect([" https://site.test/a?b=1\n", "www.site.test"].map(loneUrl)).toEqual([
    "https://site.test/a?b=1",
    "https://www.site.test/",
  ]);
  for (const text of ["see https://site.test", "https://a.test\nhttps://b.test", "notes.txt", "https://", "javascript:x"]) {
    expect(loneUrl(text)).toBeNull();
  }
});

test.each([
  "https://site.test/a，明天开会",
  "www.site.test是我们的网站",
  "www.site.test/news/20…",
  "https://site.test/news/20...",
])("%s is text and not a lone URL", (text) => {
  expect(loneUrl(text)).toBeNull();
});

test("a typed address may lack its scheme, and anything else is refused", () => {
  expect(typedUrl(" site.test:8080/a ")).toBe("https://site.test:8080/a");
  for (const typed of ["", "two words", "javascript:alert(1)", "file:///etc", "me@site.test"]) {
    expect(() => typedUrl(typed)).toThrow("links.notAnAddress");
    expect(isSafeLink(typed)).toBe(false);
  }
});
