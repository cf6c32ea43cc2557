import { test as base, expect } from "@playwright/test";

import { serve } from "../../../bin/serve.cjs";
import { databaseBytes } from "../../support/library";
import { leaveApp, writeStorage } from "./storage";

export { expect };

export const test = base.extend({
  server: [
    async ({ browserName: _ }, provide, { project }) => {
      const server = await serve(project.metadata.build);
      await provide(server);
      server.close();
    },
    { scope: "worker" },
  ],

  baseURL: ({ server }, provide) => provide(server.url),

  /** A page that fails its test on any uncaught error. */
  page: async ({ page }, provide) => {
    const errors = [];
    page.on("pageerror", (error) => errors.push(error.stack || error.message));
    await provide(page);
    expect(errors).toEqual([]);
  },

  /**
   * `await launch({ boards: [aBoard()], notes: [aNote()] })` opens the app on that library, at its first board.
   * Options: `path`, `device` (saved state such as viewports), and `page` for another device's page.
   */
  launch: ({ page: own, server }, provide) =>
    provide(async (records, { path = "/", device, page = own } = {}) => {
      await leaveApp(page, server.url);
      const boardHistory = records.boards?.slice(0, 1).map(({ id }) => id) ?? [];
      await writeStorage(page, { database: await databaseBytes(records), device: { boardHistory, ...device } });
      await page.goto(server.url + path);
    }),
});

export const button = (scope, name) => scope.getByRole("button", { name, exact: true });
export const field = (scope, name) => scope.getByRole("textbox", { name, exact: true });

/**
 * Waits until the app has gone back `entryCount` history entries. The router renders the previous screen before the
 * traversal completes, and a pending traversal cancels a `goto` or `reload`.
 */
export const waitForBackNavigation = (page, entryCount = 1) =>
  page.waitForFunction((count) => {
    const { navigation } = window;
    return navigation.currentEntry.index + count < navigation.entries().length;
  }, entryCount);
