import { expect } from "@playwright/test";

import { en } from "@/locales/en";

const ASCII_LETTERS = "abcdefghijklmnopqrstuvwxyzABCDEFGHIJKLMNOPQRSTUVWXYZ";
const ACCENTED_LETTERS = "áƀçďéƒğĥíĵķĺḿñóṕɋŕšţúṽŵẋýžÁƁÇĎÉḞĞĤÍĴĶĹḾÑÓṔǪŔŠŢÚṼŴẊÝŽ";

/** A locale whose dates hold no ASCII letter, so that a date formatted in English counts as hard-coded. */
export const NON_LATIN_LOCALE = "el-GR";

/** Replaces every ASCII letter and doubles every vowel, which lengthens English by about a third. */
export const toPseudoLanguage = (text) =>
  text.replace(/[aeiou]/gi, "$&$&").replace(/[a-z]/gi, (letter) => ACCENTED_LETTERS[ASCII_LETTERS.indexOf(letter)]);

const translateMessage = (message) =>
  message.replace(/\{\{.*?\}\}|[a-z]+/gi, (token) => (token.startsWith("{{") ? token : toPseudoLanguage(token)));

const RESOURCES_IN_BUNDLE = /resources:\{en:\{translation:[\w$.]+\}\}/;

/** Serves the bundle with the pseudo-language in place of its English resources. */
export async function installPseudoLanguage(context) {
  const resources = JSON.stringify({ en: { translation: en } }, (_key, value) =>
    typeof value === "string" ? translateMessage(value) : value
  );
  await context.route("**/entry-*.js", async (route) => {
    const bundle = await (await route.fetch()).text();
    expect(RESOURCES_IN_BUNDLE.test(bundle), "the entry bundle passes `resources` to i18next").toBe(true);
    await route.fulfill({
      contentType: "text/javascript; charset=utf-8",
      body: bundle.replace(RESOURCES_IN_BUNDLE, () => `resources:${resources}`),
    });
  });
}

function collectTexts() {
  const attributes = ["aria-label", "aria-valuetext", "placeholder", "data-placeholder", "title", "alt"];
  const attributeValues = attributes.flatMap((name) =>
    [...document.querySelectorAll(`[${name}]`)].map((element) => element.getAttribute(name))
  );
  return [...(document.body?.innerText.split("\n") ?? []), ...attributeValues];
}

const ADDRESS_OR_FILE_NAME = /\S*[.@][a-z]\S*/gi;

/** The texts and labels, in all frames, that hold an ASCII word. Addresses and file names are never translated. */
export async function findHardCodedText(page) {
  const texts = await Promise.all(page.frames().map((frame) => frame.evaluate(collectTexts)));
  return texts.flat().filter((text) => /[a-z]{2}/i.test(text.replace(ADDRESS_OR_FILE_NAME, "")));
}
