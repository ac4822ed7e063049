import { test as base, expect } from "@playwright/test";
import { openPostgresStorage } from "@tackwake/api/src/stores/postgres/postgresStorage";
import { buildDevServer } from "../../dev/server/devServer";
import { createTestDatabase } from "../support/postgres";
import { DEV_WEB_DIRECTORY, startBuiltServer } from "../support/webBuilds";
import { Phone } from "./phone";

export { expect };

export const test = base.extend({
  entry: ["dev", { option: true }],

  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
  async database({}, provide) {
    const database = await createTestDatabase();
    await provide(database);
    await database.dropDatabase();
  },

  async serverUrl({ entry, database }, provide) {
    if (entry === "production") {
      const server = await startBuiltServer(database.url);
      await provide(server.url);
      expect(await server.stopServer()).toBe(0);
      return;
    }
    const app = await buildDevServer(await openPostgresStorage(database.url), {
      webDirectory: DEV_WEB_DIRECTORY,
    });
    await provide(await app.listen({ host: "127.0.0.1", port: 0 }));
    await app.close();
  },

  /** Each has its own storage, as a phone has. */
  async newPhone({ browser, serverUrl }, provide) {
    const [contexts, errors] = [[], []];
    await provide(async ({ url = serverUrl, ...options } = {}) => {
      const context = await browser.newContext(options);
      contexts.push(context);
      await context.route(/^https:/, (route) => route.abort());
      const page = await context.newPage();
      page.on("pageerror", (error) => errors.push(error));
      await page.goto(url);
      return new Phone(page);
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(errors).toEqual([]);
  },

  phone: async ({ newPhone }, provide) => provide(await newPhone()),
});
