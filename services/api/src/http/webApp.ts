import fastifyStatic from "@fastify/static";
import type { FastifyInstance } from "fastify";

/** The paths of the links that the app shares. */
export const LINK_PATHS = ["/live/:ticket", "/race/:ticket"];
const CONTENT_HASH = /[-.][0-9a-f]{32}\./;

export async function registerWebApp(app: FastifyInstance, webDirectory: string): Promise<void> {
  await app.register(fastifyStatic, { root: webDirectory });
  app.addHook("onSend", async (request, reply) => {
    if (reply.statusCode === 200 && request.routeOptions.url === "/*" && CONTENT_HASH.test(request.url)) {
      reply.header("cache-control", "public, max-age=31536000, immutable");
    }
  });
  for (const path of LINK_PATHS) app.get(path, (_, reply) => reply.sendFile("index.html"));
}
