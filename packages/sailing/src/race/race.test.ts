import { describe, expect, test } from "vitest";
import {
  CLEAN_LAP,
  createCourse,
  followPath,
  ONE_MARK_COURSE,
  toLatLon,
} from "../../../../test/support/courses";
import { NOON } from "../../../../test/support/sailing";
import {
  getBoatResult,
  getFinishPlace,
  getStandings,
  getStartApproach,
  INITIAL_RACE_PROGRESS,
  NO_DECLARATIONS,
  scoreFixes,
} from "..";

/** CLEAN_LAP crosses the line 5 s after NOON, at 4 m/s. */
function scorePath(gunS, path = CLEAN_LAP) {
  return scoreFixes(ONE_MARK_COURSE, NOON + gunS * 1000, followPath(path));
}

function getResult(progress, declarations = {}, endedAt = Infinity) {
  return getBoatResult(
    { ...INITIAL_RACE_PROGRESS, ...progress, ...NO_DECLARATIONS, ...declarations },
    endedAt,
  );
}

describe("the start", () => {
  test("a boat behind the line starts when she crosses it", () => {
    expect(scorePath(3).startT).toBeCloseTo(NOON + 5000, -1);
  });

  test("a boat 8 m over has started at the gun", () => {
    expect(scorePath(7)).toMatchObject({ startT: NOON + 7000, isOverEarly: false });
  });

  test("a boat 12 m over who sails on is timed, and is OCS", () => {
    expect(getResult(scorePath(8))).toEqual({
      status: "finished",
      reason: "ocs",
      finishT: expect.closeTo(NOON + 175_000, -2),
    });
  });

  test("a boat that returns and starts again is clear", () => {
    const progress = scorePath(8, [[0, -20], [0, 30], [10, -20], ...CLEAN_LAP]);
    expect(progress).toMatchObject({ isOverEarly: false, isMarkMissed: false });
    expect(getResult(progress)).toMatchObject({ status: "finished", reason: null });
  });

  test("a boat that passes outside the line's end is OCS", () => {
    expect(getResult(scorePath(3, [[90, -20], [90, 50], ...CLEAN_LAP.slice(1)])).reason).toBe("ocs");
  });

  test("a gap across the gun does not make a boat OCS", () => {
    const fixes = followPath([[20, -40], ...CLEAN_LAP]).toSpliced(5, 40);
    expect(scoreFixes(ONE_MARK_COURSE, NOON + 30_000, fixes)).toMatchObject({
      isOverEarly: false,
      isEstimated: true,
    });
  });

  test("time to burn is the time to the gun less the time to the line", () => {
    const boat = { ...toLatLon([0, -100]), speedKn: 5 * 1.94384 };
    expect(getStartApproach(ONE_MARK_COURSE, boat, 50_000).timeToBurnS).toBeCloseTo(30, 1);
  });
});

describe("results", () => {
  test.each([
    ["never started", {}, {}, "dnf", "dns"],
    ["started and did not finish", { startT: 1 }, {}, "dnf", null],
    ["finished after the time limit", { startT: 1, finishT: 101 }, {}, "dnf", null],
    ["retired and then crossed the finish", { startT: 1, finishT: 50 }, { retiredAt: 40 }, "dnf", "retired"],
    ["finished and then stopped recording", { startT: 1, finishT: 50 }, { retiredAt: 60 }, "finished", null],
    ["was disqualified by the host", { startT: 1, finishT: 50 }, { hostResult: "dsq" }, "dnf", "dsq"],
    ["was given a finish by the host", {}, { hostResult: "finished", hostFinishT: 70 }, "finished", null],
  ])("a boat that %s", (_, progress, declarations, status, reason) => {
    expect(getResult(progress, declarations, 100)).toMatchObject({ status, reason });
  });

  test("places go by finish time, shared on a tie and skipping OCS", () => {
    const fleet = [{ finishT: 10 }, ...[30, 20, 20].map((finishT) => ({ startT: 1, finishT }))].map((boat) =>
      getResult(boat),
    );
    expect(fleet.map((boat) => getFinishPlace(boat, fleet))).toEqual([null, 3, 1, 1]);
  });
});

describe("standings", () => {
  const createBoat = (nextMark, point) => ({
    status: "started",
    reason: null,
    finishT: null,
    nextMark,
    position: toLatLon(point),
  });
  const getGaps = (course, boats) => getStandings(course, boats).map(({ gapM }) => Math.round(gapM));

  test("on a beat, boats level to windward are level on either side", () => {
    expect(getGaps(ONE_MARK_COURSE, [createBoat(0, [0, 100]), createBoat(0, [-150, 100])])).toEqual([0, 0]);
  });

  test("on a beat, a boat far beyond the layline does not lead", () => {
    const onAxis = createBoat(0, [0, 200]);
    expect(getStandings(ONE_MARK_COURSE, [createBoat(0, [400, 290]), onAxis])[0].boat).toBe(onAxis);
  });

  test("on a reach, the gap is the direct distance", () => {
    const course = createCourse([...ONE_MARK_COURSE.marks, { ...toLatLon([-500, 300]), rounding: "port" }]);
    expect(getGaps(course, [createBoat(1, [-100, 300]), createBoat(1, [-100, 0])])).toEqual([0, 100]);
  });

  test("more marks rounded ranks first, wherever the boat is", () => {
    const leader = createBoat(1, [0, 900]);
    expect(getStandings(ONE_MARK_COURSE, [createBoat(0, [0, 299]), leader])[0].boat).toBe(leader);
  });
});
