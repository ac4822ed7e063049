import { expect, test } from "vitest";
import { beat, sail, trackOf, turn } from "../../../../test/support/sailing";
import { LiveWind } from "./liveWind";

const on = (cog, s) => ({ s, kn: 6, cog });

function shiftAfter(legs, forecastDeg: number | null = 0) {
  const wind = new LiveWind();
  wind.forecastDeg = forecastDeg;
  trackOf(sail(legs)).forEach((point) => wind.push(point));
  return wind.shift;
}

test.each([
  [45, 38, { kind: "lifted", byDeg: 7 }],
  [45, 50, { kind: "headed", byDeg: 5 }],
  [315, 322, { kind: "lifted", byDeg: 7 }],
  [315, 307, { kind: "headed", byDeg: 8 }],
  [45, 49, { kind: "steady", byDeg: 4 }],
  [70, 62, null],
])("in a northerly, %i° to %i° is %o", (before, after, shift) => {
  expect(shiftAfter([on(before, 150), on(after, 30)])).toEqual(shift);
});

test("a course that passes through north is compared the short way", () => {
  expect(shiftAfter([on(356, 150), on(4, 30)], 45)).toEqual({ kind: "lifted", byDeg: 8 });
});

test("there is no arrow without wind, in a tack or just after it", () => {
  expect(shiftAfter([on(45, 150), on(38, 30)], null)).toBeNull();
  expect(shiftAfter([on(45, 150), on(0, 6)])).toBeNull();
  expect(shiftAfter([on(45, 150), ...turn(45, 315), on(315, 40)])).toBeNull();
  expect(shiftAfter([on(45, 150), ...turn(45, 315), on(315, 80)])).toEqual({ kind: "steady", byDeg: 0 });
});

test("a few tacks bring the arrow back when the forecast is 25° off", () => {
  expect(shiftAfter([on(45, 150), on(52, 30)], 335)).toBeNull();
  expect(shiftAfter([...beat(4), on(45, 90), on(52, 30)], 335)).toEqual({ kind: "headed", byDeg: 7 });
});
