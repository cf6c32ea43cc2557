import { anotherCode, withCode } from "../../support/codes";
import { aBoard, aNote } from "../../support/library";
import { expect, newAddress, openAccount, sendAndTypeCode, signIn, signOut, test } from "../support/account";
import { button, field, waitForBackNavigation } from "../support/app";

const board = aBoard({ name: "Home" });
const library = { boards: [board], notes: [aNote({ boardId: board.id, title: "Oat milk" })] };

const card = (page) => page.getByRole("button", { name: /^Oat milk/ });
const openHome = (page) => page.getByText("Home", { exact: true }).click();
const firstRun = (page) => page.getByRole("heading", { name: "Create your first board" });

test("signs in from the first run by text message, past a typo and a wrong code, and stays signed in", async ({ page }) => {
  await page.goto("/");
  await page.getByText("Sign in", { exact: true }).click();
  await page.getByRole("radio", { name: "Text message" }).click();
  await field(page, "Phone number").fill("07700");
  await button(page, "Send code").click();
  await expect(page.getByRole("alert")).toContainText("Type the whole phone number");

  await field(page, "Phone number").fill("07700 900 777");
  const { code } = await withCode("+447700900777", () => field(page, "Phone number").press("Enter"));
  await field(page, "Code").fill(anotherCode(code));
  await expect(page.getByRole("alert")).toHaveText("That code is not right. 4 tries left.");

  const again = await withCode("+447700900777", () => button(page, "Send a new code").click());
  await expect(page.getByText("Earlier ones no longer work")).toBeVisible();
  await field(page, "Code").fill(`${again.code} is your Corkbell code. It works once, for 10 minutes.`);
  await expect(firstRun(page)).toBeVisible();
  await waitForBackNavigation(page);

  await page.goto("/settings");
  await expect(page.getByRole("button", { name: /Everything is synced.*\+447700900777/ })).toBeVisible();
});

test("a sign-in that cannot reach the server leaves the app local, with the error in Settings", async ({ page, launch }) => {
  await launch(library, { path: "/settings" });
  await page.route("**/requestCode", (route) => route.abort());
  await page.getByRole("button", { name: /^Sign in to sync/ }).click();
  await field(page, "E-mail address").fill("ana@example.com");
  await button(page, "Send code").click();
  await expect(page.getByRole("alert")).toContainText("could not reach the server");
  await expect(field(page, "E-mail address")).toHaveValue("ana@example.com");

  await button(page, "Back").click();
  await expect(page.getByRole("button", { name: /^Sign in to sync.*could not reach the server/ })).toBeVisible();
  await button(page, "Back").click();
  await expect(card(page)).toBeVisible();
});

test("sign-out names what is only here, and another account gets the notes only when asked", async ({ page, launch }) => {
  await launch(library);
  await page.route(/google\.firestore|\/databases\//, (route) => route.abort());
  await signIn(page, newAddress());
  await openAccount(page);
  await button(page, "Sign out").click();
  await expect(page.getByRole("dialog").getByRole("alert")).toContainText(/not synced yet.*Oat milk/);
  await button(page.getByRole("dialog"), "Sign out").click();
  await expect(page.getByRole("button", { name: /^Sign in to sync/ })).toBeVisible();
  await waitForBackNavigation(page);
  await page.unrouteAll();

  const second = newAddress();
  await signIn(page, second);
  await expect(page.getByRole("dialog")).toContainText("1 note from another account");
  await button(page, "Copy them into this account").click();
  await button(page, "Settings").click();
  await expect(page.getByRole("button", { name: /^Everything is synced/ })).toBeVisible();
  await button(page, "Back").click();

  await signOut(page, "remove");
  await expect(firstRun(page)).toBeVisible();
  await signIn(page, second);
  await openHome(page);
  await expect(card(page)).toBeVisible();
});

test("deleting the account signs out the second device, which keeps its notes", async ({ page, launch, secondDevice }) => {
  const address = newAddress();
  await launch(library);
  await signIn(page, address);
  await signIn(secondDevice, address);
  await openHome(secondDevice);
  await expect(card(secondDevice)).toBeVisible();

  await openAccount(page);
  await button(page, "Delete account").click();
  await page.getByRole("radio", { name: /^Remove my notes/ }).click();
  await sendAndTypeCode(page, address);
  await button(page, "Delete account for good").click();
  await expect(page.getByText("Your account has been deleted", { exact: true })).toBeVisible();
  await button(page, "Back").click();
  await expect(firstRun(page)).toBeVisible();

  await button(secondDevice, "Settings").click();
  await expect(secondDevice.getByRole("button", { name: /^Sign in to sync.*has been deleted/ })).toBeVisible();
  await button(secondDevice, "Back").click();
  await expect(card(secondDevice)).toBeVisible();
});
