import fc from "fast-check";
import { expect, test } from "vitest";
import { compassDeg, meanDeg, medianDeg, turnDeg, twaDeg } from "./angles";
import { bearingDeg, boundsOf, deadReckon, distanceM } from "./earth";

const between = (min, max) => fc.double({ min, max, noNaN: true });
const place = fc.record({ lat: between(-80, 80), lon: between(-180, 180) });
const angle = between(-1000, 1000);

test("a minute of latitude is a nautical mile", () => {
  expect(distanceM({ lat: 54, lon: 10 }, { lat: 54 + 1 / 60, lon: 10 })).toBeCloseTo(1853, 0);
});

test("distance is the same both ways, and a detour is never shorter", () => {
  fc.assert(
    fc.property(place, place, place, (a, b, c) => {
      expect(distanceM(a, b)).toBeCloseTo(distanceM(b, a), 0);
      expect(distanceM(a, c)).toBeLessThanOrEqual(distanceM(a, b) + distanceM(b, c) + 1);
    }),
  );
});

test("dead reckoning arrives at that bearing and distance, across the date line too", () => {
  fc.assert(
    fc.property(place, between(0, 360), between(1, 5000), (from, courseDeg, runM) => {
      const to = deadReckon(from, courseDeg, runM);
      expect(Math.abs(to.lon)).toBeLessThanOrEqual(180);
      expect(distanceM(from, to)).toBeCloseTo(runM, 1);
      expect(turnDeg(courseDeg, bearingDeg(from, to))).toBeCloseTo(0, 3);
    }),
  );
});

test("a turn is the shorter way, and leads to the new course", () => {
  fc.assert(
    fc.property(angle, angle, (from, to) => {
      expect(Math.abs(turnDeg(from, to))).toBeLessThanOrEqual(180);
      expect(turnDeg(from + turnDeg(from, to), to)).toBeCloseTo(0);
      expect(compassDeg(to)).toBeGreaterThanOrEqual(0);
      expect(compassDeg(to)).toBeLessThan(360);
    }),
  );
});

test("turning every direction turns their mean and median alike", () => {
  fc.assert(
    fc.property(fc.array(between(-60, 60), { minLength: 1 }), angle, (directions, byDeg) => {
      const turned = directions.map((deg) => compassDeg(deg + byDeg));
      expect(turnDeg(meanDeg(directions) + byDeg, meanDeg(turned))).toBeCloseTo(0);
      expect(turnDeg(medianDeg(directions) + byDeg, medianDeg(turned))).toBeCloseTo(0);
    }),
  );
});

test("true wind angle is signed", () => {
  expect([twaDeg(45, 0), twaDeg(315, 0), twaDeg(10, 350), twaDeg(170, 20)]).toEqual([45, -45, 20, 150]);
});

test("bounds stay small across the date line", () => {
  const { west, east } = boundsOf([
    { lat: 0, lon: 179.999 },
    { lat: 0, lon: -179.999 },
  ]);
  expect(east - west).toBeCloseTo(0.002, 6);
});
