import { once } from "node:events";
import { CLOSE_CODES, serverEventSchema, SOCKET_PATH, SOCKET_PROTOCOL } from "@tackwake/contracts";
import fc from "fast-check";
import { describe, expect, onTestFinished, test } from "vitest";
import { WebSocket } from "ws";
import { createRaceLap, openRace } from "../support/apiSteps";
import { NOON, sail } from "../support/sailing";
import { startTestServer, STORAGE_KINDS, waitUntil } from "../support/testServer";

async function openRawSocket(server, ticket, token, options = {}) {
  const protocols = [SOCKET_PROTOCOL, `ticket.${ticket}`, `token.${token}`];
  const socket = new WebSocket(server.url.replace("http", "ws") + SOCKET_PATH, protocols, options);
  const events = [];
  socket.on("message", (data) => events.push(...JSON.parse(String(data))));
  const closeCode = once(socket, "close").then(([code]) => code);
  onTestFinished(() => socket.terminate());
  await once(socket, "open");
  return { socket, events, closeCode, sendJson: (message) => socket.send(JSON.stringify(message)) };
}

describe.each(STORAGE_KINDS)("on %s storage, the socket", (storageKind) => {
  async function setUp(options = {}) {
    const server = await startTestServer(storageKind, options);
    const race = await openRace(server, ["Anna", "Ben"]);
    const [anna, ben] = race.sailors;
    const [{ trackId }] = (await race.readRoom()).entries;
    const createMessage = (afterSeq, lastSeq) => {
      const positions = [{ t: NOON + lastSeq, lat: 54, lon: 10, speedKn: 5, cogDeg: 90 }];
      return { type: "position", trackId, tripId: anna.tripId, afterSeq, lastSeq, positions };
    };
    const connectAs = (sailor, socketOptions?) =>
      openRawSocket(server, race.ticket, sailor.session.token, socketOptions);
    return { server, race, anna, ben, trackId, createMessage, connectAs };
  }

  test("echoes only the protocol name, never the token", async () => {
    const { anna, connectAs } = await setUp();
    expect((await connectAs(anna)).socket.protocol).toBe(SOCKET_PROTOCOL);
  });

  test("carries position, entry and ended events that match the contract", async () => {
    const { server, race, anna } = await setUp();
    await race.host.watchRoom(race.ticket);
    const gunT = await race.fireGun();
    await waitUntil(() => expect(anna.getRaceRoom().race.gunT).toBe(gunT));
    server.clock.t += 200_000;
    await anna.sendFixes(createRaceLap(gunT));
    await waitUntil(() => expect(race.host.getEvents("entry").at(-1).entry.status).toBe("finished"));
    await race.submitDecision({ type: "end" });
    await waitUntil(() => expect(race.host.getEvents("ended")).toHaveLength(1));
    expect(race.host.getEvents("position")).not.toEqual([]);
    expect(serverEventSchema.array().parse(race.host.events)).toEqual(race.host.events);
  });

  test("refuses positions for another sailor's boat", async () => {
    const { server, ben, trackId, createMessage, connectAs } = await setUp();
    const client = await connectAs(ben);
    client.sendJson(createMessage(0, 1));
    expect(await client.closeCode).toBe(CLOSE_CODES.forbidden);
    expect(await server.storage.tracks.listLatestPositions([trackId])).toEqual([]);
  });

  test("acknowledges only the sequence numbers that it has without a hole", async () => {
    const { anna, createMessage, connectAs } = await setUp();
    const client = await connectAs(anna);
    for (const message of [
      createMessage(8, 9),
      createMessage(0, 4),
      createMessage(0, 2),
      createMessage(4, 9),
    ])
      client.sendJson(message);
    await waitUntil(() => expect(client.events.map(({ seq }) => seq)).toEqual([0, 4, 4, 9]));
  });

  test("stores a repeated position once", async () => {
    const { server, anna, trackId, createMessage, connectAs } = await setUp();
    const client = await connectAs(anna);
    client.sendJson(createMessage(0, 1));
    client.sendJson(createMessage(0, 1));
    await waitUntil(() => expect(client.events).toHaveLength(2));
    expect(await server.storage.tracks.listPositions([trackId], null, null)).toHaveLength(1);
  });

  test("relays the newest fix ahead of a backlog", async () => {
    const server = await startTestServer(storageKind);
    const [anna, viewer] = [await server.signIn("Anna"), server.createGuest()];
    await viewer.watchRoom((await anna.startShare()).ticket);
    await anna.sendFixes(sail([{ s: 600, kn: 6, cog: 45 }], { t: NOON - 600_000 }));
    expect(viewer.getEvents("position")[0].t).toBe(NOON);
  });

  test("sends no positions to a subscriber who asks for none", async () => {
    const { race, anna, ben } = await setUp();
    await Promise.all([race.host.watchRoom(race.ticket), ben.watchRoom(race.ticket, false)]);
    await anna.sendFixes(createRaceLap(await race.fireGun()).slice(0, 5));
    await waitUntil(() => expect(race.host.getEvents("position")).not.toEqual([]));
    await waitUntil(() => expect(ben.getRaceRoom().race.state).toBe("running"));
    expect(ben.getEvents("position")).toEqual([]);
  });

  test("closes on a message past 256 KiB", async () => {
    const { anna, connectAs } = await setUp();
    const client = await connectAs(anna);
    client.socket.send(" ".repeat(256 * 1024 + 1));
    expect(await client.closeCode).toBe(1009);
  });

  test("closes on a message with 1,001 positions", async () => {
    const { anna, createMessage, connectAs } = await setUp();
    const client = await connectAs(anna);
    const message = createMessage(0, 1001);
    client.sendJson({ ...message, positions: Array(1001).fill(message.positions[0]) });
    expect(await client.closeCode).toBe(CLOSE_CODES.invalidMessage);
  });

  test("closes on a flood of messages", async () => {
    const { anna, connectAs } = await setUp();
    const client = await connectAs(anna);
    for (let index = 0; index < 50; index++) client.sendJson({ type: "ping", uptimeMs: index });
    expect(await client.closeCode).toBe(CLOSE_CODES.rateLimited);
  });

  test("is terminated when the client stops answering pings", async () => {
    const { anna, connectAs } = await setUp({
      jobIntervals: { tickMs: 60, sweepMs: 1000, heartbeatMs: 200, deleteMs: 60_000 },
    });
    expect(await (await connectAs(anna, { autoPong: false })).closeCode).toBe(1006);
  });

  test("answers or refuses any mutated message, without a server error", async () => {
    const { server, anna, createMessage, connectAs } = await setUp();
    const valid = createMessage(0, 1);
    const mutateField = (target) =>
      fc
        .tuple(fc.constantFrom(...Object.keys(target)), fc.oneof(fc.jsonValue(), fc.integer(), fc.double()))
        .map(([key, value]) => ({ ...target, [key]: value }));
    const messages = fc.oneof(
      fc.jsonValue(),
      mutateField(valid),
      mutateField(valid.positions[0]).map((position) => ({ ...valid, positions: [position] })),
    );
    await fc.assert(
      fc.asyncProperty(
        fc.oneof(
          messages.map((message) => JSON.stringify(message)),
          fc.uint8Array(),
        ),
        async (payload) => {
          const { socket, closeCode } = await connectAs(anna);
          socket.send(payload);
          const outcome = await Promise.race([closeCode, once(socket, "message").then(() => "answered")]);
          socket.terminate();
          expect(["answered", CLOSE_CODES.invalidMessage, CLOSE_CODES.forbidden]).toContain(outcome);
        },
      ),
      { numRuns: 200 },
    );
    expect(server.logLines.filter((line) => line.includes("frames"))).toEqual([]);
  });
});
