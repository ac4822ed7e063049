import fastifyStatic from "@fastify/static";
import { test as base, expect } from "@playwright/test";
import Fastify from "fastify";
import { webFolder } from "../support/webBuilds";
import { Phone } from "./phone";

export { expect };

export const test = base.extend({
  entry: ["dev", { option: true }],

  async address({ entry }, provide) {
    const server = Fastify({ forceCloseConnections: true }).register(fastifyStatic, {
      root: webFolder(entry),
    });
    await provide(await server.listen({ host: "127.0.0.1", port: 0 }));
    await server.close();
  },

  /** Each has its own storage, as a phone has. */
  async newPhone({ browser, address }, provide) {
    const [contexts, errors] = [[], []];
    await provide(async ({ path = "", ...options } = {}) => {
      const context = await browser.newContext(options);
      contexts.push(context);
      await context.route(/^https:/, (route) => route.abort());
      const page = await context.newPage();
      page.on("pageerror", (error) => errors.push(error));
      await page.goto(address + path);
      return new Phone(page);
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(errors).toEqual([]);
  },

  phone: async ({ newPhone }, provide) => provide(await newPhone()),
});
