import { sampleLibrary } from "../../../dev/sampleLibrary";
import { aBoard, anAlarm, anAttachment, aNote } from "../../support/library";
import { button, expect, test } from "../support/app";
import { lookingAt, zoomReadout } from "../support/canvas";

const LIBRARY = {
  boards: [aBoard()],
  notes: [aNote({ id: "dentist", title: "Dentist" })],
  alarms: [anAlarm("dentist", { start: "2027-02-10T14:30" })],
  attachments: [anAttachment("dentist", { bytes: 500_000 })],
};

const EXPECTED_FORMATS = {
  "en-US": { date: "Wednesday, February 10", time: /2:30\sPM/, weekdays: /^SMTWTFS/, size: "0.5 MB", count: "1,200" },
  "de-DE": { date: "Mittwoch, 10. Februar", time: /14:30/, weekdays: /^MDMDFSS/, size: "0,5 MB", count: "1.200" },
};

for (const [locale, expected] of Object.entries(EXPECTED_FORMATS)) {
  test.describe(locale, () => {
    test.use({ locale });
    test.beforeEach(({ page }) => page.clock.install({ time: "2027-02-10T08:00+01:00" }));

    test("dates, times and the week follow the device's locale", async ({ page, launch }) => {
      await launch(LIBRARY, { path: "/calendar" });
      await expect(page.getByRole("heading", { level: 2 })).toHaveText(expected.date);
      await expect(button(page, /^Dentist/)).toContainText(expected.time);
      await expect(page.getByRole("radiogroup")).toHaveText(expected.weekdays);
    });

    test("counts follow the device's locale", async ({ page, launch }) => {
      await launch(sampleLibrary({ notes: 1200 }), { path: "/boards" });
      await expect(button(page, /^Board 1,/)).toContainText(`${expected.count} notes`);
    });

    test("decimals follow the device's locale", async ({ page, launch }) => {
      await launch(LIBRARY, { path: "/boards" });
      await expect(button(page, /^Home, 1 note/)).toContainText(expected.size);
    });
  });
}

for (const [locale, expected] of Object.entries({ "tr-TR": "%50", "ar-EG": "٥٠٪" })) {
  test.describe(locale, () => {
    test.use({ locale });

    test("the zoom percentage follows the device's locale", async ({ page, launch }) => {
      await launch(LIBRARY, lookingAt(0.5));
      await expect(zoomReadout(page)).toContainText(expected);
    });
  });
}

test.describe("fa-IR", () => {
  test.use({ locale: "fa-IR" });

  test("dates use the Gregorian calendar, as the month grid does", async ({ page, launch }) => {
    await page.clock.install({ time: "2027-02-10T08:00+01:00" });
    await launch(LIBRARY, { path: "/calendar" });
    await expect(page.getByRole("heading", { level: 2 })).toContainText("۱۰ فوریه");
  });
});
