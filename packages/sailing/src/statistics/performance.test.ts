import { expect, test } from "vitest";
import { analysed, sail, trackOf, turn } from "../../../../test/support/sailing";
import { analysePerformance, atOnce } from "..";

function getPerformance(fixes, sailorDeg = 0) {
  return atOnce(analysePerformance(trackOf(fixes), { samples: [], sailorDeg }, analysed(fixes).maxSpeedKn));
}

const UNEVEN_BEAT = sail([{ s: 300, kn: 6, cog: 42 }, ...turn(42, 312), { s: 300, kn: 5, cog: 312 }]);
const BURST = sail([
  { s: 200, kn: 6, cog: 90 },
  { s: 20, kn: 12, cog: 90 },
  { s: 200, kn: 6, cog: 90 },
]);

test("upwind speed is given for each tack", () => {
  expect(getPerformance(UNEVEN_BEAT)).toMatchObject({
    upwindPortKn: expect.closeTo(6, 1),
    upwindStarboardKn: expect.closeTo(5, 1),
  });
});

test("the tacking angle is the angle between the two tacks", () => {
  expect(getPerformance(UNEVEN_BEAT).tackingAngleDeg).toBeCloseTo(90, 0);
});

test("the polar holds only the wind angles that were sailed", () => {
  expect(getPerformance(UNEVEN_BEAT).polar).toEqual([
    { twaDeg: -45, speedKn: expect.closeTo(5, 1) },
    { twaDeg: 45, speedKn: expect.closeTo(6, 1) },
  ]);
});

test("the best 10 s lie inside a 20 s burst", () => {
  expect(getPerformance(BURST).best10SKn).toBeCloseTo(12, 1);
});

test("the best 500 m include the burst", () => {
  // 123.5 m in 20 s, and 376.5 m at 6 kn in 122 s.
  expect(getPerformance(BURST).best500MKn).toBeCloseTo(6.85, 1);
});

test("a speed spike does not raise the best 10 s", () => {
  const fixes = sail([{ s: 100, kn: 6, cog: 90 }]);
  fixes[50].speedKn = 48;
  expect(getPerformance(fixes).best10SKn).toBeCloseTo(6, 1);
});

test("without wind there is no polar and no upwind figure", () => {
  expect(getPerformance(UNEVEN_BEAT, null)).toMatchObject({
    polar: [],
    upwindPortKn: null,
    tackingAngleDeg: null,
  });
});
