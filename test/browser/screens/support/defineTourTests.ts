import { expect } from "@playwright/test";

import { listShowcaseTexts } from "../../support/showcase";
import { findAxeViolations } from "./axeViolations";
import { findFocusFaults } from "./focusFaults";
import { findLayoutFaults } from "./layoutFaults";
import { findHardCodedText, installPseudoLanguage, NON_LATIN_LOCALE, toPseudoLanguage } from "./pseudoLanguage";
import { runTour } from "./runTour";
import { createUser } from "./user";

const softExpect = expect.configure({ soft: true });

/** Retries `findFaults`, as a screen may still be laying out. A failure is soft, so that one run names every faulty screen. */
const expectNoFaults = (message, findFaults) => softExpect.poll(findFaults, message).toEqual([]);

/** Defines the accessibility, translation and keyboard tests of each tour. */
export function defineTourTests(test, tours) {
  test.use({ reducedMotion: "reduce" });

  for (const tour of tours) {
    test(`${tour.name}: axe-core finds nothing serious in either theme`, async ({ page, baseURL }) => {
      await runTour(tour, createUser(page), {
        origin: baseURL,
        async onOpen({ name }) {
          await expectNoFaults(`${name}, dark`, () => findAxeViolations(page));
          await page.emulateMedia({ colorScheme: "light" });
          await expect(page.locator("body")).toHaveCSS("background-color", "rgb(243, 241, 234)");
          await expectNoFaults(`${name}, light`, () => findAxeViolations(page, ["color-contrast"]));
          await page.emulateMedia({ colorScheme: "dark" });
        },
      });
    });

    test(`${tour.name}: every screen works by keyboard`, async ({ page, baseURL }) => {
      const user = createUser(page, { input: "keyboard" });
      await runTour(tour, user, {
        origin: baseURL,
        onOpen: ({ name }) => expectNoFaults(name, () => findFocusFaults(page)),
        async onClose({ name }) {
          if (!user.opener) return;
          const hasFocus = () => user.opener.evaluate((element) => element === document.activeElement);
          await softExpect.poll(hasFocus, `${name} returns the focus to its opener`).toBe(true);
        },
      });
    });

    test.describe(() => {
      test.use({ viewport: { width: 1440, height: 900 } });

      test(`${tour.name}: the wide layout is accessible`, async ({ page, baseURL }) => {
        await runTour(tour, createUser(page, { input: "keyboard" }), {
          origin: baseURL,
          async onOpen({ name }) {
            await expectNoFaults(`${name}, axe-core`, () => findAxeViolations(page));
            await expectNoFaults(`${name}, keyboard`, () => findFocusFaults(page));
          },
        });
      });
    });

    test.describe(() => {
      test.use({ viewport: { width: 320, height: 568 }, locale: NON_LATIN_LOCALE });

      test(`${tour.name}: a longer language replaces all text and fits 320 points`, async ({ page, context, baseURL }) => {
        const userTexts = listShowcaseTexts().map(toPseudoLanguage);
        await installPseudoLanguage(context);
        await runTour(tour, createUser(page, { translate: toPseudoLanguage }), {
          origin: baseURL,
          async onOpen({ name }) {
            await expectNoFaults(`${name}, hard-coded text`, () => findHardCodedText(page));
            await expectNoFaults(`${name}, layout`, () => findLayoutFaults(page, userTexts));
          },
        });
      });
    });
  }
}
