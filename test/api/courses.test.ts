import { randomUUID } from "node:crypto";
import { HOUR_MS } from "@tackwake/sailing";
import { describe, expect, test } from "vitest";
import { createTimeInput, readLeaderboard } from "../support/apiSteps";
import { createCourse, toLatLon } from "../support/courses";
import { NOON } from "../support/sailing";
import { startTestServer, STORAGE_KINDS } from "../support/testServer";

const MOVED_MARKS = [
  { ...toLatLon([0, 400]), rounding: "starboard" },
  { gate: [toLatLon([-30, 100]), toLatLon([30, 100])] },
];

describe.each(STORAGE_KINDS)("on %s storage", (storageKind) => {
  async function setUp(courseOverrides = {}) {
    const server = await startTestServer(storageKind);
    const [anna, ben] = [await server.signIn("Anna"), await server.signIn("Ben")];
    return { server, anna, ben, course: await anna.saveCourse(courseOverrides) };
  }

  async function listNames(client, query) {
    return (await client.callEndpoint("listCourses", { scope: "community", ...query })).courses.map(
      ({ name }) => name,
    );
  }

  describe("a course", () => {
    test("reads back as saved, with its gate and name", async () => {
      const fields = { marks: MOVED_MARKS, name: `Kiel & <Förde> "⛵'` };
      const { ben, course } = await setUp(fields);
      expect(await ben.callEndpoint("getCourse", { id: course.id })).toMatchObject({
        ...fields,
        ownerName: "Anna",
      });
    });

    test("saved twice is stored once", async () => {
      const { anna, course } = await setUp();
      await anna.saveCourse(course);
      expect(await listNames(anna, { scope: "mine" })).toEqual(["Test course"]);
    });

    test("that is invalid is refused with the cause", async () => {
      const { anna } = await setUp();
      await expect(anna.saveCourse({ marks: [] })).rejects.toThrow(
        "A course that finishes at its start line needs a mark.",
      );
    });

    test.each(["saveCourse", "deleteCourse"])("refuses %s by another user", async (name) => {
      const { ben, course } = await setUp();
      expect(await ben.getErrorCode(name, name === "saveCourse" ? course : { id: course.id })).toBe(
        "forbidden",
      );
    });

    test("that is private does not exist for another user, on any route", async () => {
      const { ben, course } = await setUp({ isPublic: false });
      const { id } = course;
      const inputs = {
        getCourse: { id },
        saveCourse: course,
        deleteCourse: { id },
        getLeaderboard: { id },
        submitTime: createTimeInput(course),
        createRace: { id: randomUUID(), courseId: id },
      };
      for (const [name, input] of Object.entries(inputs))
        expect(await ben.getErrorCode(name, input), name).toBe("course_not_found");
      expect(await listNames(ben)).toEqual([]);
      expect(await listNames(ben, { scope: "mine" })).toEqual([]);
    });

    test("without times can be moved", async () => {
      const { anna, course } = await setUp();
      expect(await anna.saveCourse({ ...course, marks: MOVED_MARKS })).toMatchObject({
        id: course.id,
        marks: MOVED_MARKS,
      });
    });

    test("with times can be renamed but not moved", async () => {
      const { anna, ben, course } = await setUp();
      await ben.callEndpoint("submitTime", createTimeInput(course));
      expect(await anna.getErrorCode("saveCourse", { ...course, marks: MOVED_MARKS })).toBe(
        "geometry_locked",
      );
      expect(await anna.saveCourse({ ...course, name: "Renamed" })).toMatchObject({
        name: "Renamed",
        isGeometryLocked: true,
      });
    });

    test("is gone once deleted", async () => {
      const { anna, course } = await setUp();
      await anna.callEndpoint("deleteCourse", { id: course.id });
      expect(await anna.getErrorCode("getCourse", { id: course.id })).toBe("course_not_found");
    });
  });

  describe("the community list", () => {
    test.each([
      ["FORDE", ["Kieler Förde"]],
      ["%", ["100% upwind"]],
      ["_", []],
      ["\\", []],
    ])("searched for %s gives %j", async (search, expectedNames) => {
      const { anna } = await setUp({ name: "Kieler Förde" });
      await anna.saveCourse({ name: "100% upwind" });
      expect(await listNames(anna, { search })).toEqual(expectedNames);
    });

    test("sorts by distance across 180° longitude", async () => {
      const { anna } = await setUp({ name: "Kiel" });
      for (const [name, lon] of Object.entries({ West: 178, East: -179.5 })) {
        const origin = { lat: -17, lon };
        await anna.saveCourse({
          name,
          ...createCourse([{ ...toLatLon([0, 300], origin), rounding: "port" }], origin),
        });
      }
      expect(await listNames(anna, { lat: -17, lon: 179.9 })).toEqual(["East", "West", "Kiel"]);
    });

    test("is paged without repeats", async () => {
      const { anna } = await setUp();
      for (let index = 0; index < 24; index++) await anna.saveCourse({ name: `Course ${index}` });
      const pages = await Promise.all(
        [0, 1].map((page) => anna.callEndpoint("listCourses", { scope: "community", page })),
      );
      expect(pages.map(({ hasNextPage }) => hasNextPage)).toEqual([true, false]);
      expect(new Set(pages.flatMap(({ courses }) => courses.map(({ id }) => id))).size).toBe(25);
    });
  });

  describe("the leaderboard", () => {
    test("ranks each user's best time only", async () => {
      const { anna, ben, course } = await setUp();
      for (const speedMps of [4, 5, 2])
        await anna.callEndpoint("submitTime", createTimeInput(course, speedMps));
      await ben.callEndpoint("submitTime", createTimeInput(course, 4));
      expect(await readLeaderboard(ben, course)).toEqual(["1 Anna 136", "2 Ben 170"]);
    });

    test("gives the user's own rank on any page", async () => {
      const { anna, ben, course } = await setUp();
      await anna.callEndpoint("submitTime", createTimeInput(course, 5));
      await ben.callEndpoint("submitTime", createTimeInput(course, 4));
      expect(await ben.callEndpoint("getLeaderboard", { id: course.id, page: 1 })).toMatchObject({
        rows: [],
        ownRow: { rank: 2 },
      });
    });

    test.each([
      ["a time that the track does not show", (input) => ({ ...input, elapsedS: 160 })],
      ["a track that stops before the finish", (input) => ({ ...input, track: input.track.slice(0, 150) })],
      ["a finish inside a gap", (input) => ({ ...input, track: input.track.toSpliced(145, 35) })],
    ])("refuses %s", async (_, changeInput) => {
      const { anna, course } = await setUp();
      expect(await anna.getErrorCode("submitTime", changeInput(createTimeInput(course)))).toBe(
        "time_not_verified",
      );
    });

    test("refuses a track of 100,001 positions", async () => {
      const { anna, course } = await setUp();
      const track = Array(100_001).fill({ t: 1, lat: 1, lon: 1, speedKn: 1, cogDeg: 1 });
      await expect(anna.callEndpoint("submitTime", createTimeInput(course, 4, { track }))).rejects.toThrow(
        "at most 100000 positions",
      );
    });

    test("loses a 48 h trip's row at expiry, without the phone", async () => {
      const { server, anna, course } = await setUp();
      await anna.callEndpoint("submitTime", createTimeInput(course, 4, { expiresAt: NOON + 48 * HOUR_MS }));
      await server.advanceClock(48 * HOUR_MS);
      expect(await server.storage.leaderboard.findRow(course.id, anna.userId, NOON)).toBeNull();
    });

    test("keeps the row of a trip that was made permanent", async () => {
      const { server, anna, course } = await setUp();
      const input = createTimeInput(course, 4, { expiresAt: NOON + 48 * HOUR_MS });
      await anna.callEndpoint("submitTime", input);
      await anna.callEndpoint("setTripExpiry", { id: input.tripId, expiresAt: null });
      await server.advanceClock(49 * HOUR_MS);
      expect(await readLeaderboard(anna, course)).toEqual(["1 Anna 170"]);
    });

    test("ignores another user's changes to a trip", async () => {
      const { anna, ben, course } = await setUp();
      const input = createTimeInput(course);
      await anna.callEndpoint("submitTime", input);
      await ben.callEndpoint("setTripExpiry", { id: input.tripId, expiresAt: 1 });
      await ben.callEndpoint("deleteTrip", { id: input.tripId });
      expect(await readLeaderboard(anna, course)).toEqual(["1 Anna 170"]);
    });
  });
});
