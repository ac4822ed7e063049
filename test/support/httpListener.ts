import { once } from "node:events";
import { createServer } from "node:http";
import { text } from "node:stream/consumers";
import { onTestFinished } from "vitest";

/** A real HTTP server on loopback for one test. `answer` returns a status and a JSON body. */
export async function httpListener(answer: (request) => [number, unknown]) {
  const requests = [];
  const server = createServer(async (incoming, reply) => {
    const { pathname: path, searchParams } = new URL(incoming.url, "http://localhost");
    const request = {
      method: incoming.method,
      path,
      query: Object.fromEntries(searchParams),
      headers: incoming.headers,
      body: await text(incoming),
    };
    requests.push(request);
    const [status, body] = answer(request);
    reply.writeHead(status, { "content-type": "application/json" }).end(JSON.stringify(body));
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  onTestFinished(() => void server.close());
  return { url: `http://127.0.0.1:${server.address().port}`, requests };
}
