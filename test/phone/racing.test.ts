import { randomUUID } from "node:crypto";
import { getRemainingMs, HOUR_MS } from "@tackwake/sailing";
import { expect, test } from "vitest";
import { createRaceLap, openRace, readLeaderboard } from "../support/apiSteps";
import { createConnectedPhone } from "../support/connectedPhone";
import { CLEAN_LAP, followPath } from "../support/courses";
import { startTestServer, waitUntil } from "../support/testServer";

/** Anna has joined, waits behind the line and has locked her phone. */
async function setUp({ clockErrorMs = 0, otherSailors = [] } = {}) {
  const server = await startTestServer();
  const race = await openRace(server, otherSailors);
  const phone = await createConnectedPhone(server, "Anna");
  phone.wallClockErrorMs = clockErrorMs;
  const getParticipation = () => phone.app.raceSession.state.getState().participation;
  await phone.app.raceSession.joinRace(race.ticket, await race.readRoom());
  await phone.deliverFixes(
    followPath(
      [
        [20, -40],
        [20, -24],
      ],
      { t: phone.now },
    ),
  );
  await waitUntil(() => expect(getParticipation().boat.fixOffsetMs).toBe(0));
  await phone.setInFront(false);

  async function startSequence() {
    const { gunT } = (await race.submitDecision({ type: "startSequence", sequenceLengthS: 300 })).race;
    await waitUntil(() => expect(getParticipation().room.race.gunT).toBe(gunT));
    await phone.flushPendingWork();
    return gunT;
  }
  async function sailWholeRace() {
    await phone.deliverFixes(createRaceLap(await startSequence()), 10);
    await waitUntil(() => expect(getParticipation().room.race.state).toBe("finished"));
  }
  const readOwnEntry = async () => (await race.readRoom()).entries.at(-1);
  return { server, race, phone, getParticipation, startSequence, sailWholeRace, readOwnEntry };
}

const getCountdown = (phone) => phone.app.countdown.state.getState().countdown;

test("a locked phone whose clock is 90 s wrong speaks the sequence and counts to the server's gun", async () => {
  const { phone, startSequence } = await setUp({ clockErrorMs: 90_000 });
  await startSequence();
  expect(phone.sound.texts).toEqual(["Fünf Minuten"]);
  expect(getRemainingMs(getCountdown(phone), phone.now)).toBe(300_000);
});

test("neither the phone nor its watch can move or cancel the shared gun", async () => {
  const { phone, startSequence } = await setUp();
  await startSequence();
  phone.now += 20_000;
  for (const action of ["sync", "minusMinute", "cancel"]) {
    phone.app.countdown.performAction(action);
    phone.watch.engine.performAction(action, phone.watch.now);
  }
  await phone.flushPendingWork();
  const countdowns = [getCountdown(phone), phone.watch.engine.getActiveCountdown()];
  expect(countdowns.map((countdown) => getRemainingMs(countdown, phone.now))).toEqual([280_000, 280_000]);
});

test("a postponement is spoken and stops both countdowns", async () => {
  const { race, phone, startSequence } = await setUp();
  await startSequence();
  await race.submitDecision({ type: "postpone" });
  await waitUntil(() =>
    expect([getCountdown(phone), phone.watch.engine.getActiveCountdown()]).toEqual([null, null]),
  );
  expect(phone.sound.texts.at(-1)).toBe("Startverschiebung");
});

test("a boat over the line is told with the first fix at the gun, also offline", async () => {
  const { phone, startSequence } = await setUp();
  const gunT = await startSequence();
  phone.setOffline(true);
  await phone.deliverFixes(followPath(CLEAN_LAP, { t: gunT - 10_000 }).slice(0, 11));
  expect(phone.sound.audible).toContainEqual({ t: gunT, text: "Frühstart. Zurück hinter die Linie" });
});

test("a locked phone receives no fleet positions", async () => {
  const { race, phone, startSequence } = await setUp({ otherSailors: ["Ben"] });
  const eventTypes = new Set();
  phone.app.connections
    .getConnection(race.ticket)
    .addEventListener((events) => events.forEach(({ type }) => eventTypes.add(type)));
  await race.sailors[0].sendFixes(followPath(CLEAN_LAP, { t: phone.now }).slice(0, 5));
  await startSequence();
  expect([eventTypes.has("state"), eventTypes.has("position")]).toEqual([true, false]);
});

test("a relaunch in mid-race still finishes it", async () => {
  const { phone, startSequence, readOwnEntry } = await setUp();
  const lap = createRaceLap(await startSequence());
  await phone.deliverFixes(lap.slice(0, 100), 10);
  phone.launchApp({ inFront: false });
  await phone.deliverFixes(lap.slice(100), 10);
  await waitUntil(async () =>
    expect(await readOwnEntry()).toMatchObject({ status: "finished", reason: null }),
  );
});

test("a phone that finds signal a day later posts its track through the queue", async () => {
  const { server, phone, startSequence, readOwnEntry } = await setUp();
  const gunT = await startSequence();
  phone.setOffline(true);
  await phone.deliverFixes(createRaceLap(gunT), 10);
  await phone.stopAndSave();
  await server.advanceClock(24 * HOUR_MS);
  phone.setOffline(false);
  await phone.app.uploads.flushUploads();
  expect(await readOwnEntry()).toMatchObject({ status: "finished", reason: null, isAwaitingData: false });
});

test("Stop and Keep recording do not retire the boat", async () => {
  const { phone, startSequence, readOwnEntry } = await setUp();
  const lap = createRaceLap(await startSequence());
  await phone.deliverFixes(lap.slice(0, 50), 10);
  await phone.app.recorder.stopRecording();
  await phone.app.recorder.resumeRecording();
  await phone.deliverFixes(lap.slice(50), 10);
  await waitUntil(async () => expect(await readOwnEntry()).toMatchObject({ status: "finished" }));
});

test("retiring ends the entry and not the recording", async () => {
  const { phone, startSequence, readOwnEntry } = await setUp();
  await phone.deliverFixes(createRaceLap(await startSequence()).slice(0, 50), 10);
  await phone.app.raceSession.retireBoat();
  await phone.app.uploads.flushUploads();
  expect(await readOwnEntry()).toMatchObject({ status: "dnf", reason: "retired" });
  expect(phone.app.recorder.getActiveTripId()).not.toBeNull();
});

test("a removed boat hears it and leaves the race", async () => {
  const { race, phone, getParticipation } = await setUp();
  await race.submitDecision({ type: "removeBoat", userId: phone.app.account.getUserId() });
  await waitUntil(() => expect(getParticipation()).toBeNull());
  expect(phone.sound.texts.at(-1)).toBe("Aus der Wettfahrt genommen");
});

test("a locked phone that is still recording enters the next race by itself", async () => {
  const { race, sailWholeRace } = await setUp();
  await sailWholeRace();
  const id = randomUUID();
  await race.host.callEndpoint("createRace", { id, courseId: race.course.id, previousRaceId: race.id });
  await waitUntil(async () =>
    expect((await race.host.callEndpoint("getRace", { id })).entries).toMatchObject([
      { displayName: "Anna" },
    ]),
  );
});

test("the fleet's tracks are kept for 48 h, and the results with the trip", async () => {
  const { phone, sailWholeRace } = await setUp();
  await sailWholeRace();
  const { archive } = phone.app.raceSession;
  const { trip } = await phone.stopAndSave();
  const [archived] = await archive.listRaces("tripId", trip.id);
  expect((await archive.readFleetTracks(archived)).size).toBe(1);
  phone.now += 100 * HOUR_MS;
  await archive.deleteExpiredData();
  expect((await archive.readFleetTracks(archived)).size).toBe(0);
  expect(await archive.listRaces("tripId", trip.id)).toEqual([archived]);
});

test("a race's time leaves the leaderboard with its 48 h trip", async () => {
  const { server, race, phone, sailWholeRace } = await setUp();
  await sailWholeRace();
  await phone.stopAndSave("h48");
  await phone.app.uploads.flushUploads();
  expect(await readLeaderboard(race.host, race.course)).toEqual(["1 Anna 170"]);
  await server.advanceClock(49 * HOUR_MS);
  expect(await readLeaderboard(race.host, race.course)).toEqual([]);
});

test("a phone that has missed its disqualification does not post that time", async () => {
  const { race, phone, sailWholeRace } = await setUp();
  await sailWholeRace();
  phone.setOffline(true);
  await phone.stopAndSave();
  await race.submitDecision({ type: "setResult", userId: phone.app.account.getUserId(), result: "dsq" });
  phone.setOffline(false);
  await phone.app.uploads.flushUploads();
  expect(await readLeaderboard(race.host, race.course)).toEqual([]);
});

test("a late track counts although it is shorter than what was streamed before the dead spot", async () => {
  const { server, phone, startSequence, readOwnEntry } = await setUp();
  const gunT = await startSequence();
  const lap = createRaceLap(gunT);
  const preStart = followPath(
    [
      [-271, -20],
      [20, -20],
    ],
    { t: gunT - 295_000, speedMps: 1 },
  );
  await phone.deliverFixes([...preStart.slice(0, 290), ...lap.slice(0, 20)], 50);
  await waitUntil(async () => expect(await readOwnEntry()).toMatchObject({ status: "started" }));
  phone.setOffline(true);
  await phone.deliverFixes(lap.slice(20), 50);
  await phone.stopAndSave();
  await server.advanceClock(24 * HOUR_MS);
  phone.setOffline(false);
  await phone.app.uploads.flushUploads();
  expect(await readOwnEntry()).toMatchObject({ status: "finished", reason: null });
});

test("a queued retirement does not end a later entry", async () => {
  const { race, phone, startSequence, readOwnEntry } = await setUp({ otherSailors: ["Ben"] });
  phone.now = (await startSequence()) + 60_000;
  const { sendRequest } = phone.backend;
  phone.backend.sendRequest = (request, token) =>
    request.method === "PATCH" ? Promise.reject(new Error("Timed out")) : sendRequest(request, token);
  await phone.app.raceSession.retireBoat();
  await phone.app.raceSession.joinRace(race.ticket, await race.readRoom());
  phone.backend.sendRequest = sendRequest;
  await phone.app.uploads.flushUploads();
  expect((await readOwnEntry()).reason).toBeNull();
});

test("a start from before joining does not count on the phone, as it does not on the server", async () => {
  const server = await startTestServer();
  const race = await openRace(server);
  const lap = createRaceLap(await race.fireGun());
  const phone = await createConnectedPhone(server, "Anna");
  await phone.app.recorder.startRecording();
  await phone.deliverFixes(lap.slice(0, 20));
  await phone.app.raceSession.joinRace(race.ticket, await race.readRoom());
  await phone.deliverFixes(lap.slice(20, 30));
  expect(phone.app.raceSession.ownProgress.state.getState().progress.startT).toBeNull();
});

test("a replay whose download was cut off by a kill is fetched when it is opened", async () => {
  const { race, phone, sailWholeRace } = await setUp();
  const { backend } = phone;
  phone.backend = {
    ...backend,
    sendRequest: (request, token) =>
      request.path === "/api/rooms/positions"
        ? new Promise(() => undefined)
        : backend.sendRequest(request, token),
  };
  await sailWholeRace();
  await phone.flushPendingWork();
  phone.backend = backend;
  const { recorder, raceSession } = phone.launchApp();
  await recorder.recoverState();
  const [archivedRace] = await raceSession.archive.listRaces("id", race.id);
  expect((await raceSession.archive.readFleetTracks(archivedRace)).size).toBe(1);
});
