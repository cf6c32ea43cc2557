import { EMULATED_CLOUD } from "../../../dev/cloud";
import { aBoard, aNote } from "../../support/library";
import { expect, newAddress, openAccount, signIn, syncMark, test } from "../support/account";
import { button, waitForBackNavigation } from "../support/app";
import { noteText, openCard } from "../support/editor";

const { auth, firestore, functions } = EMULATED_CLOUD.emulators;
const getOrigin = ({ host, port }) => `http://${host}:${port}`;

test("signed in, the app contacts no host but its own and its Firebase project, also when the connection breaks", async ({
  page,
  context,
  launch,
  server,
}) => {
  const requests = new Set();
  context.on("request", (request) => requests.add(request));
  page.on("websocket", (socket) => requests.add(socket));
  // A request that the content security policy blocks is never sent.
  context.on("requestfailed", (request) => request.failure().errorText === "csp" && requests.delete(request));

  await launch({ boards: [aBoard()], notes: [aNote({ title: "Shopping" })] });
  await signIn(page, newAddress());
  await expect(syncMark(page)).toBeVisible();

  await context.route(`${getOrigin(firestore)}/**`, (route) => route.abort());
  await openCard(page, "Shopping");
  await noteText(page).fill("milk");
  await button(page, "Back").click();
  await waitForBackNavigation(page);
  await expect(syncMark(page, "Offline")).toBeVisible();
  await page.reload();
  await expect(syncMark(page, "Offline")).toBeVisible();

  await context.unrouteAll();
  await page.reload();
  await expect(syncMark(page)).toBeVisible();
  await openAccount(page);
  await expect(page.getByText("Loading passkeys")).toBeHidden();

  const origins = [...requests]
    .filter((request) => !request.url().startsWith("data:"))
    .map((request) => new URL(request.url()).origin);
  expect(new Set(origins)).toEqual(new Set([server.url, ...[auth, firestore, functions].map(getOrigin)]));
});
