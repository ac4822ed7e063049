import fc from "fast-check";
import { describe, expect, test } from "vitest";
import {
  CLEAN_LAP,
  createCourse,
  followPath,
  ONE_MARK_COURSE,
  toLatLon,
} from "../../../../test/support/courses";
import { NOON, trackOf } from "../../../../test/support/sailing";
import {
  atOnce,
  findCourseError,
  findFastestRun,
  getElapsedS,
  getGuidance,
  getLegTimesS,
  timeCourse,
} from "..";

/** `pathText` lists points as "east,north" in metres. */
function parsePath(pathText) {
  return pathText.split(" ").map((point) => point.split(",").map(Number));
}

function timeFixes(fixes, course = ONE_MARK_COURSE) {
  return atOnce(timeCourse(course, trackOf(fixes)));
}

function timePath(pathText, course) {
  return timeFixes(followPath(parsePath(pathText)), course);
}

const LAP = "20,-20 20,320 -20,320 -20,-40";
const GATE_COURSE = createCourse([{ gate: [toLatLon([-30, 300]), toLatLon([30, 300])] }]);
const TWO_MARK_COURSE = createCourse([
  ...ONE_MARK_COURSE.marks,
  { ...toLatLon([-200, 150]), rounding: "port" },
]);

describe("lines", () => {
  test("a crossing is interpolated between its two fixes", () => {
    expect(timePath("20,-22 20,100").progress.startT).toBeCloseTo(NOON + 5500, -1);
  });

  test("a lap is timed from line to line", () => {
    expect(timePath(LAP).runs.map(getElapsedS)).toEqual([170]);
  });

  test("leg times add up to the elapsed time", () => {
    const [run] = timePath("20,-20 20,310 -20,310 -20,-40").runs;
    expect(getLegTimesS(run.startT, run).reduce((sum, legS) => sum + legS)).toBe(165);
  });

  test.each([
    [59, true],
    [61, false],
  ])("a crossing %i m from the centre of a 100 m line counts: %s", (eastM, isExpected) => {
    expect(timePath(`${eastM},-20 ${eastM},50`).progress.startT !== null).toBe(isExpected);
  });

  test("a crossing away from the first mark is no start", () => {
    expect(timePath("0,50 0,-50").progress.startT).toBeNull();
  });

  test("the time runs from the last start before the first mark", () => {
    expect(timePath(`0,-20 0,60 10,60 10,-20 ${LAP}`).runs.map(getElapsedS)).toEqual([170]);
  });

  test("a course without marks runs from the start line to the finish line", () => {
    const course = { ...createCourse([]), finishA: toLatLon([-50, 400]), finishB: toLatLon([50, 400]) };
    expect(timePath("0,-20 0,450", course).runs.map(getElapsedS)).toEqual([100]);
  });

  test("the timer rearms after a finish, and the fastest run wins", () => {
    const firstLap = followPath([...CLEAN_LAP, CLEAN_LAP[0]]);
    const secondLap = followPath(CLEAN_LAP, { t: firstLap.at(-1).t + 1000, speedMps: 5 });
    expect(getElapsedS(findFastestRun(timeFixes([...firstLap, ...secondLap]).runs))).toBe(136);
  });

  test("a crossing inside a gap is estimated", () => {
    const fixes = followPath(parsePath("20,-20 20,320 -20,320 -20,-200")).toSpliced(160, 35);
    expect(timeFixes(fixes).runs).toMatchObject([{ isEstimated: true }]);
  });

  test("a lap takes the same time anywhere, including across 180° longitude", () => {
    const origins = fc.record({
      lat: fc.integer({ min: -70, max: 70 }),
      lon: fc.constantFrom(-180, 179.9999, 10, -75),
    });
    fc.assert(
      fc.property(origins, (origin) => {
        const course = createCourse([{ ...toLatLon([0, 300], origin), rounding: "port" }], origin);
        expect(timeFixes(followPath(CLEAN_LAP, { origin }), course).runs.map(getElapsedS)).toEqual([170]);
      }),
    );
  });
});

describe("marks", () => {
  test.each([
    ["29 m off, on the required side", "29,-20 29,400 -45,400 -45,-40", 1],
    ["31 m off", "31,-20 31,400 -45,400 -45,-40", 0],
    ["20 m off, on the wrong side", "-20,-20 -20,320 20,320 20,-40", 0],
    ["6 m short, turning left", "30,-20 0,294 -30,-40", 1],
    ["6 m short, turning right", "-30,-20 0,294 30,-40", 0],
    ["15 m short, turning left", "30,-20 0,285 -30,-40", 0],
  ])("passing a port mark %s is judged correctly", (_, pathText, expectedRunCount) => {
    expect(timePath(pathText).runs).toHaveLength(expectedRunCount);
  });

  test("the 30 m are measured to the track's segments, not only its fixes", () => {
    const sparseFixes = followPath(parsePath("25,-260 25,600")).filter((_, index) => index % 25 === 0);
    expect(timeFixes(sparseFixes).progress.roundingTimes).toHaveLength(1);
  });

  test.each([
    ["passing on the wrong side", "-20,-20 -20,340"],
    ["passing wide", "55,-20 55,400"],
    ["turning short", "0,-20 0,250 10,120"],
    ["crossing the finish with the mark outstanding", "20,-20 20,100 -20,100 -20,-40"],
  ])("%s reports a missed mark", (_, pathText) => {
    expect(timePath(pathText).progress).toMatchObject({
      isMarkMissed: true,
      roundingTimes: [],
      finishT: null,
    });
  });

  test("beating towards the mark reports no miss", () => {
    expect(timePath("0,-20 0,10 140,150 -60,230 20,280").progress.isMarkMissed).toBe(false);
  });

  test("a new start clears a missed mark", () => {
    expect(timePath("20,-20 20,100 -20,100 -20,-40 0,-40 0,50").progress.isMarkMissed).toBe(false);
  });

  test("a boat may go back across the line to a missed second mark, and keeps her start", () => {
    const { runs } = timePath(`${LAP} 0,-40 0,170 -220,170 -220,130 0,100 0,-40`, TWO_MARK_COURSE);
    expect(runs.map(({ startT }) => Math.round((startT - NOON) / 1000))).toEqual([5]);
  });

  test("a lap that passes through the line is neither a miss nor a new start", () => {
    const [windwardMark] = ONE_MARK_COURSE.marks;
    const course = createCourse([windwardMark, { ...toLatLon([0, -200]), rounding: "port" }, windwardMark]);
    expect(timePath(`${LAP} -20,-100`, course).progress.isMarkMissed).toBe(false);
    expect(timePath(`${LAP} -20,-220 20,-220 ${LAP}`, course).runs.map(getElapsedS)).toEqual([460]);
  });

  test("a finish line inside the last mark's zone is still crossed", () => {
    const course = { ...ONE_MARK_COURSE, finishA: toLatLon([-50, 315]), finishB: toLatLon([50, 315]) };
    expect(timePath("15,-20 15,400", course).runs.map(getElapsedS)).toEqual([79]);
  });
});

describe("gates", () => {
  test.each([
    ["between the points", "0,-20 0,340", 1],
    ["outside them", "50,-20 50,400", 0],
    ["between them from the far side", "55,-20 70,400 0,400 0,200", 0],
    ["just short of the left point, turning left", "0,-20 -28,296 -120,200", 1],
  ])("passing %s is judged correctly", (_, pathText, expectedCount) => {
    expect(timePath(pathText, GATE_COURSE).progress.roundingTimes).toHaveLength(expectedCount);
  });

  test("sailing past a gate reports a missed mark", () => {
    expect(timePath("55,-20 80,400", GATE_COURSE).progress.isMarkMissed).toBe(true);
  });
});

test("guidance gives the next mark's side, distance and bearing", () => {
  const guidance = getGuidance(ONE_MARK_COURSE, timePath("0,-20 0,50").progress, toLatLon([100, 200]));
  expect(guidance).toEqual({
    target: "port",
    markNumber: 1,
    distanceM: expect.closeTo(141.4, 0),
    bearingDeg: expect.closeTo(315, 0),
  });
});

test.each([
  [{ startB: toLatLon([-41, 0]) }, "The start line is shorter than 10 m."],
  [{ finishB: toLatLon([4960, 0]) }, "The finish line is longer than 5 km."],
  [{ marks: [] }, "A course that finishes at its start line needs a mark."],
  [{ marks: Array(31).fill(ONE_MARK_COURSE.marks[0]) }, "A course can have up to 30 marks."],
  [{ marks: Array(2).fill(ONE_MARK_COURSE.marks[0]) }, "Marks 1 and 2 are less than 30 m apart."],
  [
    { marks: [{ ...toLatLon([300, 2]), rounding: "port" }] },
    "The start line is in line with mark 1. Turn it across the course.",
  ],
  [{ marks: [{ gate: [toLatLon([0, 300]), toLatLon([5, 300])] }] }, "Gate 1 is shorter than 10 m."],
  [{}, null],
])("validation case %# gives its message", (changes, expectedMessage) => {
  expect(findCourseError({ ...ONE_MARK_COURSE, ...changes })).toBe(expectedMessage);
});
