import { aBoard, aNote, databaseBytes } from "../support/library";
import { button, expect, field, test } from "./support/app";
import { leaveApp, readDatabase, writeStorage } from "./support/storage";

const library = { boards: [aBoard()], notes: Array.from({ length: 50 }, (_, index) => aNote({ text: `Note ${index}` })) };

const SPOILED = {
  "with a damaged header": [(bytes) => bytes.fill(7, 0, 40), "The file that holds them is damaged"],
  "with damaged pages": [(bytes) => bytes.fill(7, 8192), "The file that holds them is damaged"],
  "from a newer release": [(bytes) => bytes.fill(99, 63, 64), "saved by a newer version"],
};

for (const [kind, [spoil, explanation]] of Object.entries(SPOILED)) {
  test(`a database ${kind} is explained and left as it is`, async ({ page, server }) => {
    const database = spoil(await databaseBytes(library));
    await leaveApp(page, server.url);
    await writeStorage(page, { database, device: { boardHistory: ["home"] } });
    await page.goto("/");

    await expect(page.getByText(explanation)).toBeVisible();
    expect((await readDatabase(page)).equals(database)).toBe(true);
  });
}

test("a second tab waits, and can take the library over", async ({ page, context, launch }) => {
  await launch(library);
  await expect(button(page, "Home, switch board")).toBeVisible();

  const second = await context.newPage();
  await second.goto("/");
  await button(second, "Use here").click();
  await expect(button(second, "Home, switch board")).toBeVisible();
  await expect(page.getByText("Corkbell is open in another tab")).toBeVisible();

  await second.close();
  await expect(button(page, "Home, switch board")).toBeVisible();
});

test("a full disk is explained, keeps what was typed, and saves once there is room", async ({ page, context, server }) => {
  const session = await context.newCDPSession(page);
  await leaveApp(page, server.url);
  await writeStorage(page, { database: await databaseBytes(library) });
  await page.goto("/");
  await button(page, "New board").waitFor();
  await leaveApp(page);
  await session.send("Storage.overrideQuotaForOrigin", { origin: server.url, quotaSize: 1 });

  await page.goto("/");
  await button(page, "New board").click();
  await field(page, "Board name").fill("Trip");
  await button(page, "Create board").click();
  await expect(page.getByRole("alert")).toContainText("no room left");
  await expect(field(page, "Board name")).toHaveValue("Trip");

  await session.send("Storage.overrideQuotaForOrigin", { origin: server.url });
  await button(page, "Create board").click();
  await expect(button(page, "Trip, switch board")).toBeVisible();
});
