// The files in 1.0.0/ were written by that release and must never be regenerated.
import { copyFileSync, mkdtempSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { describe, expect, onTestFinished, test } from "vitest";
import { ANNA_MAIL, readLeaderboard, requestCode } from "../support/apiSteps";
import { openNodeSqlite } from "../support/nodeSqlite";
import { TestPhone } from "../support/testPhone";
import { openTestDatabase, startTestServer, TestClient } from "../support/testServer";

const FIXTURE_DIRECTORY = join(import.meta.dirname, "1.0.0");
const WRITTEN_AT = Date.parse("2027-07-14T12:21:43Z");
const COURSE_ID = "16613355-22a5-4345-af9a-f0e3a8743bef";
const RACE_ID = "67507f1d-96a9-4d1a-9879-ae8f909ed63a";
const SHARE_CODE = "914679";

const readFixture = (name) => readFileSync(join(FIXTURE_DIRECTORY, name), "utf8");
/** The contents of AsyncStorage (`keyValues`) and of the keychain (`secrets`). */
const PHONE_VALUES = JSON.parse(readFixture("phone.json"));

async function openStoredPhone() {
  const directory = mkdtempSync(join(tmpdir(), "tackwake-"));
  copyFileSync(join(FIXTURE_DIRECTORY, "phone.sqlite"), join(directory, "phone.sqlite"));
  const sql = openNodeSqlite(join(directory, "phone.sqlite"));
  const phone = new TestPhone();
  onTestFinished(async () => {
    await phone.flushPendingWork();
    sql.close();
    rmSync(directory, { recursive: true });
  });
  for (const [storeName, values] of Object.entries(PHONE_VALUES)) {
    for (const [key, value] of Object.entries(values)) {
      await phone.app.services[storeName].setItem(key, JSON.stringify(value));
    }
  }
  phone.sql = sql;
  phone.now = WRITTEN_AT;
  await phone.launchApp().recorder.recoverState();
  await phone.flushPendingWork();
  return phone;
}

async function openStoredServer() {
  const database = await openTestDatabase();
  await database.query(readFixture("server.sql"));
  const server = await startTestServer("postgres", { database, clock: { t: WRITTEN_AT } });
  return { server, anna: new TestClient(server.url, PHONE_VALUES.secrets.account.session) };
}

describe("the phone's data", () => {
  test("keeps its trips", async () => {
    const { app } = await openStoredPhone();
    expect(await app.tripRepository.listTrips(null, 10)).toMatchObject([
      { source: "phone", durationS: 484, retention: "h48", courseTimeS: 170 },
      { name: "One tack ⛵", durationS: 130, distanceM: expect.closeTo(361, 0), windAvgKn: 12 },
      { source: "watch", durationS: 29, isRetentionPending: 1 },
    ]);
  });

  test("keeps every fix", async () => {
    expect(await (await openStoredPhone()).countRows("trackPoints")).toBe(381);
  });

  test("keeps its manoeuvres", async () => {
    const { tripRepository } = (await openStoredPhone()).app;
    const [, trip] = await tripRepository.listTrips(null, 10);
    expect((await tripRepository.findTripDetails(trip.id)).maneuvers).toMatchObject([
      { type: "tack", retentionPct: expect.closeTo(50, 0) },
    ]);
  });

  test("keeps a race's replay", async () => {
    const { archive } = (await openStoredPhone()).app.raceSession;
    const [race] = await archive.listRaces("id", RACE_ID);
    expect((await archive.readFleetTracks(race)).get(1)).toHaveLength(49);
  });

  test("continues the recording in progress", async () => {
    expect((await (await openStoredPhone()).stopAndSave()).trip.durationS).toBe(29);
  });

  test("continues to share that recording", async () => {
    expect((await openStoredPhone()).app.shareSession.state.getState().share.code).toBe(SHARE_CODE);
  });

  test("keeps the selected course", async () => {
    expect((await openStoredPhone()).app.soloCourse.state.getState().selection.course.id).toBe(COURSE_ID);
  });

  test("keeps its queued uploads", async () => {
    expect((await openStoredPhone()).app.uploads.state.getState().uploads).toMatchObject([
      { type: "saveCourse", payload: { name: "Drawn offline" } },
    ]);
  });

  test("keeps its preferences", async () => {
    expect((await openStoredPhone()).app.preferences.getState().unitPref).toBe("kmh");
  });
});

describe("the server's database", () => {
  test("accepts a stored token", async () => {
    const { anna } = await openStoredServer();
    expect(await anna.callEndpoint("getAccount")).toMatchObject({ displayName: "Anna", unitPref: "kmh" });
  });

  test("signs a stored address in to the same account", async () => {
    const { server, anna } = await openStoredServer();
    const input = { recipient: ANNA_MAIL, code: await requestCode(server) };
    expect((await server.createGuest().callEndpoint("createSession", input)).user.id).toBe(anna.userId);
  });

  test("keeps a private course with its gate", async () => {
    const { anna } = await openStoredServer();
    expect((await anna.callEndpoint("listCourses", { scope: "mine" })).courses).toMatchObject([
      { name: "Private gate", isPublic: false, marks: [{ gate: expect.any(Array) }] },
    ]);
  });

  test("keeps a leaderboard", async () => {
    expect(await readLeaderboard((await openStoredServer()).anna, { id: COURSE_ID })).toEqual(["1 Anna 170"]);
  });

  test("keeps a race's results", async () => {
    const { anna } = await openStoredServer();
    expect((await anna.callEndpoint("getRace", { id: RACE_ID })).entries).toMatchObject([
      { displayName: "Anna", status: "finished", nextMark: 1 },
    ]);
  });

  test("keeps a shared trip's code and positions", async () => {
    const guest = (await openStoredServer()).server.createGuest();
    const { ticket } = await guest.callEndpoint("lookUpCode", { code: SHARE_CODE });
    expect((await guest.callEndpoint("listPositions", { ticket })).positions).toHaveLength(30);
  });
});

test("the watch's trip file imports whole", async () => {
  const phone = new TestPhone();
  phone.watch.sendTrip("0b9f6a3e-58f1-4c0d-9d55-2f6c1b7e4a10", readFixture("watch.trip"));
  await phone.app.watchSync.importInbox();
  expect(await phone.app.tripRepository.listTrips(null, 10)).toMatchObject([
    { startedAt: 1815566400000, durationS: 29, distanceM: expect.closeTo(96.7, 1), maxSpeedKn: 6.5 },
  ]);
});
