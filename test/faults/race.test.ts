import { fork } from "node:child_process";
import { once } from "node:events";
import { mkdtempSync, renameSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { setTimeout as sleep } from "node:timers/promises";
import { openPostgresStorage } from "@tackwake/api/src/stores/postgres/postgresStorage";
import { during } from "@tackwake/sailing";
import { expect, onTestFinished, test } from "vitest";
import { signInSampleAccount } from "../../dev/server/sampleAccounts";
import { createNodeTransport } from "../../dev/server/scriptedClient";
import { CoursePilot } from "../../dev/simulator/coursePilot";
import { seededRandom } from "../../dev/simulator/random";
import { openRace, readLeaderboard } from "../support/apiSteps";
import { createConnectedPhone } from "../support/connectedPhone";
import { ONE_MARK_COURSE } from "../support/courses";
import { NOON } from "../support/sailing";
import { openTestDatabase, TestClient, waitUntil } from "../support/testServer";

const BOAT_COUNT = 20;
const STEP_MS = 5000;
const SEQUENCE_T = NOON + 2 * STEP_MS;
const GUN_T = SEQUENCE_T + 300_000;
const END_T = GUN_T + 480_000;
const BOATS = { deadSpot: 1, lateBatches: 2, wrongClockAndFixes: 3, wrongClock: 4, overEarly: 5 };

function createFileClock() {
  const directory = mkdtempSync(join(tmpdir(), "tackwake-"));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  const path = join(directory, "clock");
  const clock = { t: NOON };
  function setTime(t) {
    writeFileSync(`${path}.new`, String(t));
    renameSync(`${path}.new`, path);
    clock.t = t;
  }
  setTime(NOON);
  return { path, clock, setTime };
}

async function startInstance(database, clockPath) {
  const child = fork(join(import.meta.dirname, "apiProcess.ts"), [database.url, clockPath], {
    execArgv: ["--import", "tsx"],
  });
  onTestFinished(() => void child.kill("SIGKILL"));
  const [url] = await once(child, "message");
  return { url, child };
}

function sailBoat(index) {
  const options = {
    seed: index,
    speedFactor: 1 - index / 100,
    earlyStartMs: index === BOATS.overEarly ? 20_000 : 0,
  };
  const pilot = new CoursePilot(ONE_MARK_COURSE, () => ({ dirDeg: 0, speedKn: 12 }), options);
  pilot.setGun(GUN_T);
  return pilot.fixesBetween(NOON, END_T);
}

/** What boat `index`'s receiver delivers at time `t`. */
function getFaultyBatch(index, track, t) {
  if (index === BOATS.wrongClockAndFixes)
    return during(track, t - STEP_MS + 1, t).map((fix) => ({ ...fix, t: fix.t + 90_000 }));
  if (index !== BOATS.lateBatches || t <= SEQUENCE_T) return during(track, t - STEP_MS + 1, t);
  // Every third batch is withheld, and arrives two steps later with a repeat of the one that overtook it.
  const spanStepCount = [0, 1, 3][((t - SEQUENCE_T) / STEP_MS) % 3];
  return during(track, t - spanStepCount * STEP_MS + 1, t);
}

async function runRace(hasFaults) {
  const database = await openTestDatabase();
  const { path, clock, setTime } = createFileClock();
  const instances = await Promise.all([startInstance(database, path), startInstance(database, path)]);
  const context = { storage: await openPostgresStorage(database.url), clock: { now: () => clock.t } };
  onTestFinished(() => context.storage.close());
  const signIn = async (name) => new TestClient(instances[0].url, await signInSampleAccount(context, name));
  const race = await openRace({ signIn, clock });
  const spectator = await signIn("Spectator");
  await spectator.watchRoom(race.ticket);

  const tracks = Array.from({ length: BOAT_COUNT }, (_, index) => sailBoat(index));
  const phones = [];
  for (let index = 0; index < BOAT_COUNT; index++) {
    const phone = await createConnectedPhone(
      { url: instances[index % 2].url, clock, context },
      `Boat ${index}`,
    );
    if (hasFaults && [BOATS.wrongClock, BOATS.wrongClockAndFixes].includes(index))
      phone.wallClockErrorMs = 90_000;
    await phone.app.raceSession.joinRace(race.ticket, await race.readRoom());
    phones.push(phone);
  }
  const getRooms = () =>
    phones.map((phone) => phone.app.connections.getConnection(race.ticket).state.getState().room);
  await waitUntil(() => expect(getRooms()).not.toContain(null));

  const getRandom = seededRandom(20270714);
  const faultsByRaceTimeS = {
    30: () => database.setAvailable(false),
    70: () => database.setAvailable(true),
    100: () => phones[BOATS.deadSpot].setOffline(true, { isNoticed: false }),
    200: () => {
      instances[1].child.kill("SIGKILL");
      // A load balancer would do this.
      for (const phone of phones) phone.backend = createNodeTransport(instances[0].url);
    },
    400: () => phones[BOATS.deadSpot].setOffline(false, { isNoticed: false }),
  };
  for (let t = NOON + STEP_MS; t <= END_T; t += STEP_MS) {
    setTime(t);
    for (const [index, phone] of phones.entries()) {
      await phone.app.recorder.gps.receiveFixes(
        hasFaults ? getFaultyBatch(index, tracks[index], t) : during(tracks[index], t - STEP_MS + 1, t),
      );
      if (hasFaults && t > SEQUENCE_T && getRandom() < 0.01) phone.dropSockets();
    }
    if (t === SEQUENCE_T) await race.submitDecision({ type: "startSequence", sequenceLengthS: 300 });
    if (hasFaults) await faultsByRaceTimeS[(t - GUN_T) / 1000]?.();
    await sleep(t < GUN_T ? 10 : 100);
  }

  await waitUntil(async () => expect((await race.readRoom()).race.state).toBe("finished"));
  const room = await race.readRoom();
  await waitUntil(() =>
    expect([spectator.getRaceRoom(), ...getRooms()]).toEqual(Array(BOAT_COUNT + 1).fill(room)),
  );
  for (const [index, { trackId, finishT }] of room.entries.entries()) {
    const stored = await context.storage.tracks.listPositions([trackId], null, null);
    const listTimes = (positions) => during(positions, NOON, finishT).map((position) => position.t);
    expect(listTimes(stored), `stored fixes of boat ${index}`).toEqual(listTimes(tracks[index]));
  }
  const results = room.entries.map(({ raceId, userId, ...result }) => result);
  return { results, leaderboard: await readLeaderboard(race.host, race.course) };
}

test(
  "a race with network, clock, instance and database faults ends as the fault-free one",
  { timeout: 300_000 },
  async () => {
    const expected = await runRace(false);
    expect(expected.results.map(({ reason }) => reason)).toEqual(
      Array(BOAT_COUNT).fill(null).with(BOATS.overEarly, "ocs"),
    );
    expect(expected.results[BOATS.deadSpot].finishT - GUN_T).toSatisfy(
      (raceTimeMs) => raceTimeMs > 100_000 && raceTimeMs < 400_000,
    );
    expect(await runRace(true)).toEqual(expected);
  },
);
