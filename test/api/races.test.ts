import { randomUUID } from "node:crypto";
import { toPosition } from "@tackwake/contracts";
import { HOUR_MS, MINUTE_MS } from "@tackwake/sailing";
import { describe, expect, test } from "vitest";
import { createRaceLap, openRace, readLeaderboard } from "../support/apiSteps";
import { CLEAN_LAP, followPath } from "../support/courses";
import { startTestServer, STORAGE_KINDS, waitUntil } from "../support/testServer";

describe.each(STORAGE_KINDS)("on %s storage", (storageKind) => {
  async function setUp(sailorNames = ["Anna", "Ben"], courseOverrides = {}) {
    const server = await startTestServer(storageKind);
    const race = await openRace(server, sailorNames, courseOverrides);
    return { server, race, anna: race.sailors[0], ben: race.sailors[1] };
  }

  /** Five minutes after the gun, when Anna has finished and nothing has come from the others. */
  async function setUpFirstFinish(sailorNames?, createFixes = createRaceLap) {
    const { server, race, anna, ben } = await setUp(sailorNames);
    const gunT = await race.fireGun();
    await waitUntil(() => expect(anna.getRaceRoom().race.gunT).toBe(gunT));
    server.clock.t += 5 * MINUTE_MS;
    await anna.sendFixes(createFixes(gunT));
    await server.advanceClock(0);
    return { server, race, anna, ben, gunT };
  }

  describe("access to a race", () => {
    test("a guest with the code must sign in", async () => {
      const { server, race } = await setUp([]);
      expect(await server.createGuest().getErrorCode("lookUpCode", { code: race.code })).toBe("unauthorized");
    });

    test("a guest with the ticket gets neither the socket nor the history", async () => {
      const { server, race } = await setUp([]);
      expect(await server.createGuest().watchRoom(race.ticket)).toBe("unauthorized");
      expect(await server.createGuest().getErrorCode("listPositions", { ticket: race.ticket })).toBe(
        "unauthorized",
      );
    });

    test("the code shows a private course", async () => {
      const { server, race } = await setUp([], { isPublic: false });
      const spectator = await server.signIn("Clara");
      await spectator.watchRoom((await spectator.callEndpoint("lookUpCode", { code: race.code })).ticket);
      expect(spectator.getRaceRoom().course).toMatchObject({ id: race.course.id, isPublic: false });
    });

    test("the race's id gives a stranger nothing, also with another room's ticket", async () => {
      const { server, race } = await setUp();
      const stranger = await server.signIn("Clara");
      const { ticket } = await stranger.startShare();
      const inputs = {
        getRace: { id: race.id },
        createRace: { id: race.id, courseId: race.course.id },
        joinRace: { id: race.id, ticket, tripId: randomUUID(), afterSeq: 0 },
        listPositions: { ticket, raceId: race.id },
      };
      for (const [name, input] of Object.entries(inputs))
        expect(await stranger.getErrorCode(name, input), name).toBe("room_not_found");
    });

    test("an entrant cannot act as host", async () => {
      const { race, anna } = await setUp();
      expect(
        await anna.getErrorCode("submitDecision", {
          id: race.id,
          decisionNumber: 1,
          decision: { type: "abandon" },
        }),
      ).toBe("forbidden");
    });

    test("an entrant cannot retire another boat", async () => {
      const { race, anna, ben } = await setUp();
      await ben.callEndpoint("completeEntry", {
        id: race.id,
        tripId: anna.tripId,
        retiredAt: null,
        track: [],
      });
      expect((await race.readRoom()).entries).toHaveLength(2);
    });

    test("a removed boat cannot join again", async () => {
      const { race, ben } = await setUp();
      await race.submitDecision({ type: "removeBoat", userId: ben.userId });
      await expect(ben.joinRace(race.ticket, race.id)).rejects.toMatchObject({ code: "removed_from_race" });
    });

    test("the 201st boat is refused", async () => {
      const { server, race } = await setUp([]);
      const errorCodes = [];
      for (let index = 0; index <= 200; index++) {
        const sailor = await server.signIn(`Boat ${index}`);
        errorCodes.push(
          await sailor.getErrorCode("joinRace", {
            id: race.id,
            ticket: race.ticket,
            tripId: sailor.tripId,
            afterSeq: 0,
          }),
        );
      }
      expect(errorCodes).toEqual([...Array(200).fill(null), "race_full"]);
    });
  });

  describe("the host's decisions", () => {
    test("a repeated request does not apply twice", async () => {
      const { race } = await setUp();
      const input = {
        id: race.id,
        decisionNumber: 1,
        decision: { type: "startSequence", sequenceLengthS: 300 },
      };
      await race.host.callEndpoint("submitDecision", input);
      await race.submitDecision({ type: "postpone" });
      expect(await race.host.getErrorCode("submitDecision", input)).toBe("race_changed");
    });

    test("only 5, 6 and 10 minutes are accepted", async () => {
      const { race } = await setUp([]);
      await expect(race.fireGun({ sequenceLengthS: 180 })).rejects.toMatchObject({ code: "invalid_input" });
    });

    test("changing the course keeps the code and the fleet", async () => {
      const { race } = await setUp();
      const other = await race.host.saveCourse({ name: "Other" });
      const room = await race.submitDecision({ type: "changeCourse", courseId: other.id });
      expect(room).toMatchObject({ race: { code: race.code }, course: { name: "Other" }, entries: [{}, {}] });
    });

    test("the course is fixed once the sequence runs", async () => {
      const { race } = await setUp();
      await race.fireGun();
      await expect(
        race.submitDecision({ type: "changeCourse", courseId: race.course.id }),
      ).rejects.toMatchObject({ code: "race_changed" });
    });

    test("a general recall voids starts and roundings", async () => {
      const { race } = await setUpFirstFinish();
      const room = await race.submitDecision({ type: "recall" });
      expect(room.race).toMatchObject({ state: "open", gunT: null, signal: "recalled" });
      expect(room.entries[0]).toMatchObject({ status: "joined", startT: null, nextMark: 0, finishT: null });
    });

    test("an abandoned race gives no leaderboard time", async () => {
      const { race, anna } = await setUpFirstFinish();
      await race.submitDecision({ type: "abandon" });
      expect(await readLeaderboard(anna, race.course)).toEqual([]);
    });

    test("a result set by the host says so, and withdraws the leaderboard time", async () => {
      const { race, anna, gunT } = await setUpFirstFinish(["Anna"]);
      const room = await race.submitDecision({
        type: "setResult",
        userId: anna.userId,
        result: "finished",
        finishT: gunT + 150_000,
      });
      expect(room.entries[0]).toMatchObject({ isSetByHost: true, finishT: gunT + 150_000 });
      expect(await readLeaderboard(anna, race.course)).toEqual([]);
    });

    test("results are fixed 48 h after the end", async () => {
      const { server, race, anna } = await setUpFirstFinish(["Anna"]);
      server.clock.t += 48 * HOUR_MS;
      await expect(
        race.submitDecision({ type: "setResult", userId: anna.userId, result: "dsq" }),
      ).rejects.toMatchObject({ code: "race_changed" });
    });

    test("deleting the course does not break its race", async () => {
      const { server, race } = await setUp();
      await race.host.callEndpoint("deleteCourse", { id: race.course.id });
      await server.advanceClock(0);
      expect((await race.readRoom()).course.marks).toEqual(race.course.marks);
    });

    test("the next race keeps the code and the ticket", async () => {
      const { race } = await setUpFirstFinish(["Anna"]);
      const next = await race.host.callEndpoint("createRace", {
        id: randomUUID(),
        courseId: race.course.id,
        previousRaceId: race.id,
      });
      expect(next).toMatchObject({
        ticket: race.ticket,
        room: { race: { code: race.code, raceNumber: 2, state: "open" } },
      });
    });
  });

  describe("the end of a race", () => {
    test("comes when all boats are done, and posts line-to-line times", async () => {
      const { race, anna } = await setUpFirstFinish(["Anna"]);
      expect((await race.readRoom()).race.state).toBe("finished");
      expect(await readLeaderboard(anna, race.course)).toEqual(["1 Anna 170"]);
    });

    test("includes a last finisher whose receiver is ahead of the server", async () => {
      const { server, race, anna } = await setUp(["Anna"]);
      const gunT = await race.fireGun();
      await waitUntil(() => expect(anna.getRaceRoom().race.gunT).toBe(gunT));
      server.clock.t += 169_500;
      await anna.sendFixes(createRaceLap(gunT).slice(0, 177));
      await server.advanceClock(0);
      await server.advanceClock(2000);
      expect(await readLeaderboard(anna, race.course)).toEqual(["1 Anna 170"]);
    });

    test("comes 30 minutes after the first finisher", async () => {
      const { server, race } = await setUpFirstFinish();
      await server.advanceClock(HOUR_MS);
      const { race: ended, entries } = await race.readRoom();
      expect(ended.endedAt).toBe(entries[0].finishT + 30 * MINUTE_MS);
    });

    test("comes 3 h after the gun if nobody finishes", async () => {
      const { server, race } = await setUp();
      const gunT = await race.fireGun();
      await server.advanceClock(4 * HOUR_MS);
      expect((await race.readRoom()).race.endedAt).toBe(gunT + 3 * HOUR_MS);
    });

    test("comes after 24 h if it never starts", async () => {
      const { server, race } = await setUp([]);
      await server.advanceClock(24 * HOUR_MS);
      expect((await race.readRoom()).race.state).toBe("finished");
    });

    test("leaves a silent boat awaiting data", async () => {
      const { race } = await setUpFirstFinish();
      const { entries } = await race.submitDecision({ type: "end" });
      expect(entries.map(({ isAwaitingData }) => isAwaitingData)).toEqual([false, true]);
    });

    test("still scores a track that is posted a day later", async () => {
      const { server, race, ben, gunT } = await setUpFirstFinish();
      await server.advanceClock(24 * HOUR_MS);
      const track = createRaceLap(gunT, 5).map((fix) => toPosition(fix));
      await ben.callEndpoint("completeEntry", {
        id: race.id,
        tripId: ben.tripId,
        retiredAt: gunT + HOUR_MS,
        track,
      });
      expect((await race.readRoom()).entries[1]).toMatchObject({ status: "finished", isAwaitingData: false });
      expect(await readLeaderboard(ben, race.course)).toEqual(["1 Ben 136", "2 Anna 170"]);
    });

    test("gives no leaderboard time to a trip that was deleted before it", async () => {
      const { race, anna } = await setUpFirstFinish();
      await anna.callEndpoint("deleteTrip", { id: anna.tripId });
      await race.submitDecision({ type: "end" });
      expect(await readLeaderboard(anna, race.course)).toEqual([]);
    });
  });

  describe("a boat's positions", () => {
    async function readStoredTimes(server, race) {
      const [{ trackId }] = (await race.readRoom()).entries;
      return (await server.storage.tracks.listPositions([trackId], null, null)).map(({ t }) => t);
    }

    test("are not stored from before she joined", async () => {
      const { server, race, anna } = await setUp();
      await anna.sendFixes(followPath(CLEAN_LAP, { t: server.clock.t - 20_000 }).slice(0, 22));
      expect(await readStoredTimes(server, race)).toEqual([server.clock.t, server.clock.t + 1000]);
    });

    test("are not stored from more than 15 s after her finish", async () => {
      const sailHome = (gunT) => followPath([...CLEAN_LAP, [-20, -400]], { t: gunT - 4000 });
      const { server, race, gunT } = await setUpFirstFinish(undefined, sailHome);
      expect((await readStoredTimes(server, race)).at(-1) - gunT).toBeLessThanOrEqual(186_000);
    });

    test("are deleted 10 minutes after the end", async () => {
      const { server, race } = await setUpFirstFinish(["Anna"]);
      await server.advanceClock(10 * MINUTE_MS - 1);
      expect(await readStoredTimes(server, race)).not.toEqual([]);
      await server.advanceClock(1);
      expect(await readStoredTimes(server, race)).toEqual([]);
    });
  });
});
