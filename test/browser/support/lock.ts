import { hashPasscode } from "@/domain/lock/passcode";

import { button } from "./app";

/** The `settings` of a library whose passcode is `code`. */
export const passcodeSettings = async (code = "4821") => [{ id: "passcodeHash", value: await hashPasscode(code, "salt") }];

export const gate = (page) => page.getByText("Enter your passcode");

export async function tapCode(page, code = "4821") {
  for (const digit of code) await button(page, digit).last().click();
}

export async function setPasscode(page, code = "4821") {
  await page.getByRole("heading", { name: "Set a passcode" }).waitFor();
  await tapCode(page, code);
  await button(page, "Next").click();
  await tapCode(page, code);
}
