import { randomUUID } from "node:crypto";
import { createInitialProgress } from "@tackwake/api/src/races/boatScorer";
import { expect, test } from "vitest";
import { ANNA_MAIL, createTimeInput, openRace, readLeaderboard, requestCode } from "../support/apiSteps";
import { openTestDatabase, startTestServer, waitUntil } from "../support/testServer";

/** Both start at once, so they also migrate at once. */
async function startTwoInstances() {
  const database = await openTestDatabase();
  const servers = await Promise.all([0, 1].map(() => startTestServer("postgres", { database })));
  const annas = [await servers[0].signIn("Anna"), await servers[1].signIn("Anna")];
  return { database, servers, annas };
}

/** Sends `count` requests at once, alternating between `clients`. */
function sendAtOnce(clients, count, sendRequest) {
  return Promise.all(
    Array.from({ length: count }, (_, index) => sendRequest(clients[index % clients.length], index)),
  );
}

test("a sign-in code works for one of many simultaneous requests", async () => {
  const { servers, annas } = await startTwoInstances();
  const code = await requestCode(servers[0]);
  const errorCodes = await sendAtOnce(annas, 12, (client) =>
    client.getErrorCode("createSession", { recipient: ANNA_MAIL, code }),
  );
  expect(errorCodes.filter((errorCode) => errorCode === null)).toHaveLength(1);
});

test("the limit on wrong codes holds across instances", async () => {
  const { servers } = await startTwoInstances();
  const guests = servers.map((server) => server.createGuest());
  const errorCodes = await sendAtOnce(guests, 30, (guest) =>
    guest.getErrorCode("lookUpCode", { code: "000000" }),
  );
  expect(errorCodes.sort()).toEqual([...Array(20).fill("rate_limited"), ...Array(10).fill("room_not_found")]);
});

test("one room gets a contested code", async () => {
  const { servers } = await startTwoInstances();
  const claims = await sendAtOnce(servers, 10, async ({ storage: { rooms } }) => {
    const id = randomUUID();
    await rooms.insertRoom({ id, kind: "share", ticket: id, closesAt: null });
    return rooms.claimCode(id, "123456");
  });
  expect(claims.filter(Boolean)).toHaveLength(1);
});

test("the best of simultaneous times is kept", async () => {
  const { annas } = await startTwoInstances();
  const course = await annas[0].saveCourse();
  await sendAtOnce(annas, 6, (anna, index) =>
    anna.callEndpoint("submitTime", createTimeInput(course, [2, 4, 5, 2, 4, 2][index])),
  );
  expect(await readLeaderboard(annas[0], course)).toEqual(["1 Anna 136"]);
});

test("simultaneous retries of one race get one code", async () => {
  const { annas } = await startTwoInstances();
  const input = { id: randomUUID(), courseId: (await annas[0].saveCourse()).id };
  const responses = await sendAtOnce(annas, 6, (anna) => anna.callEndpoint("createRace", input));
  expect(new Set(responses.map(({ room }) => room.race.code)).size).toBe(1);
});

test.each([
  ["fewer fixes", { gunVersion: 1, fixCount: 9 }],
  ["a void gun", { gunVersion: 0, fixCount: 99 }],
])("progress from %s does not overwrite the stored progress", async (_, staleVersion) => {
  const server = await startTestServer("postgres");
  const race = await openRace(server, ["Anna"]);
  const gunT = await race.fireGun();
  const key = { raceId: race.id, userId: race.sailors[0].userId };
  await server.storage.races.saveProgress(key, { ...createInitialProgress(1), fixCount: 10, startT: gunT });
  await server.storage.races.saveProgress(key, { ...createInitialProgress(1), ...staleVersion });
  expect((await race.readRoom()).entries[0].startT).toBe(gunT);
});

test("an instance without its database is not ready, and drops its sockets", async () => {
  const server = await startTestServer("postgres");
  const { host, ticket } = await openRace(server);
  await host.watchRoom(ticket);
  await server.database.setAvailable(false);
  await waitUntil(() => expect(host.getStatus()).toBe("disconnected"));
  expect((await server.app.inject("/health/ready")).statusCode).toBe(503);
  expect((await server.app.inject("/health/live")).statusCode).toBe(200);
});

test("requests cut off by a database outage get 503, and succeed once when repeated", async () => {
  const { database, annas } = await startTwoInstances();
  const template = await annas[0].saveCourse();
  const courses = Array.from({ length: 60 }, () => ({ ...template, id: randomUUID() }));
  const saveCourses = () =>
    sendAtOnce(annas, courses.length, (anna, index) => anna.getErrorCode("saveCourse", courses[index]));
  const [errorCodes] = await Promise.all([saveCourses(), database.setAvailable(false)]);
  expect(errorCodes.filter((errorCode) => errorCode !== null && errorCode !== "unavailable")).toEqual([]);
  expect(await annas[0].getErrorCode("getAccount")).toBe("unavailable");

  await database.setAvailable(true);
  expect(await saveCourses()).toEqual(Array(60).fill(null));
  expect(await database.query("SELECT count(*) FROM courses JOIN marks ON course_id = id")).toEqual([
    { count: 61 },
  ]);
});

test("the tables that hold positions have no user column", async () => {
  const { database } = await startTestServer("postgres");
  const columns = await database.query(
    "SELECT column_name FROM information_schema.columns WHERE table_name IN ('tracks', 'positions')",
  );
  expect(columns.map(({ column_name }) => column_name).join()).toMatch(/^(?!.*(user|owner|host)).*lat/);
});
