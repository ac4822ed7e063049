import { expect, test } from "vitest";
import { bearing, compassPoint } from "./directions";
import { duration, roughly, stopwatch } from "./times";
import { inWords, UNITS } from "./units";

test("knots go with miles, km/h with kilometres, and short distances are metres", () => {
  const readings = ({ kn, kmh }) => [
    kn.speed(10),
    kmh.speed(10),
    kn.distance(3704),
    kmh.distance(37_040),
    kn.distance(410),
  ];
  expect(readings(UNITS).map(inWords)).toEqual(["10.0 kn", "18.5 km/h", "2.00 nm", "37.0 km", "410 m"]);
});

test("directions wrap at north", () => {
  expect([bearing(46), bearing(359.7), compassPoint(355), compassPoint(200)]).toEqual([
    "046°",
    "000°",
    "N",
    "SSW",
  ]);
});

test("times run past an hour and past a day", () => {
  expect([
    stopwatch(-2),
    stopwatch(2292),
    stopwatch(4325),
    inWords(duration(108_300)),
    roughly(47.2 * 3_600_000),
  ]).toEqual(["0:00", "38:12", "1:12:05", "30:05 h", "47 h"]);
});
