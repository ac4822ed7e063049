import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { analysed, KIEL, NOON, positionsOnly, sail, trackOf } from "../../../../test/support/sailing";
import { deadReckon, distanceM } from "../geometry/earth";
import { knots } from "../units";
import { Heatmap, speedBand } from "./heatmap";

const reach = sail([{ s: 120, kn: 6, cog: 90 }]);
const times = (fixes) => fixes.map(({ t }) => t);
const thrown = (fix, awayM) => ({ ...fix, ...deadReckon(fix, 0, awayM) });

describe("the filter", () => {
  test("drops fixes worse than 25 m, and keeps those that state no accuracy", () => {
    const fixes = reach
      .slice(0, 6)
      .map((fix, index) => ({ ...fix, accuracyM: [4, 25, 25.1, null, -1, 4][index] }));
    expect(times(trackOf(fixes))).toEqual(times([0, 1, 3, 5].map((index) => fixes[index])));
  });

  test("keeps 49 kn and drops 51 kn", () => {
    expect(trackOf(sail([{ s: 20, kn: 49, cog: 0 }]))).toHaveLength(21);
    expect(trackOf(sail([{ s: 20, kn: 51, cog: 0 }]))).toHaveLength(0);
  });

  test.each([1000, 600_000])("does not lock onto a first fix 5 km away and %i ms old", (ageMs) => {
    const cached = { ...thrown(reach[0], 5000), t: NOON - ageMs, accuracyM: 10 };
    expect(times(trackOf([cached, ...reach]))).toEqual(times(reach));
  });

  test("believes fixes that agree after a jump, and does not count the jump", () => {
    const jumped = reach.map((fix, index) => (index < 60 ? fix : thrown(fix, 100)));
    expect(trackOf(jumped)).toHaveLength(reach.length);
    expect(analysed(positionsOnly(jumped))).toMatchObject({
      distanceM: expect.closeTo(367.3, 0),
      maxSpeedKn: expect.closeTo(6, 1),
    });
  });

  test("removes any scattered stray fixes and nothing else", () => {
    fc.assert(
      fc.property(
        fc.uniqueArray(fc.integer({ min: 0, max: 30 })),
        fc.integer({ min: 200, max: 1e6 }),
        (slots, awayM) => {
          const isStray = (index) => slots.includes(index / 4);
          const kept = trackOf(reach.map((fix, index) => (isStray(index) ? thrown(fix, awayM) : fix)));
          expect(times(kept)).toEqual(times(reach.filter((_, index) => !isStray(index))));
        },
      ),
    );
  });

  test("gives ordered points at a possible speed, whatever it is fed", () => {
    const anyFix = fc.record({
      t: fc.integer({ min: 0, max: 200 }).map((s) => NOON + s * 500),
      lat: fc.oneof(
        { weight: 9, arbitrary: fc.integer({ min: 0, max: 60 }).map((step) => KIEL.lat + step / 1e5) },
        fc.double(),
      ),
      lon: fc.constant(KIEL.lon),
      speedKn: fc.option(fc.double()),
      cogDeg: fc.option(fc.double()),
      accuracyM: fc.option(fc.integer({ min: -1, max: 30 })),
    });
    fc.assert(
      fc.property(fc.array(anyFix, { size: "large" }), (fixes) => {
        trackOf(fixes.sort((a, b) => a.t - b.t)).forEach((point, index, points) => {
          expect(point.speedKn >= 0 && point.speedKn <= 50 && point.cogDeg >= 0 && point.cogDeg < 360).toBe(
            true,
          );
          if (index === 0) return;
          expect(point.t).toBeGreaterThan(points[index - 1].t);
          expect(knots(point.stepM, point.t - points[index - 1].t)).toBeLessThanOrEqual(50);
        });
      }),
    );
  });
});

describe("speed and course", () => {
  test.each([-1, 0, null])("are derived from positions when the receiver says %s", (unknown) => {
    const points = trackOf(reach.map((fix) => ({ ...fix, speedKn: unknown, cogDeg: unknown })));
    expect(points).toHaveLength(reach.length);
    for (const point of points)
      expect(point).toMatchObject({ speedKn: expect.closeTo(6), cogDeg: expect.closeTo(90) });
  });

  test("are the receiver's where it knows them", () => {
    expect(trackOf(reach.map((fix) => ({ ...fix, speedKn: 6.3, cogDeg: 93 })))[9]).toMatchObject({
      speedKn: 6.3,
      cogDeg: 93,
    });
  });

  test("stay steady in a log whose positions are rounded to two metres", () => {
    const coarse = positionsOnly(sail([{ s: 600, kn: 6, cog: 0 }])).map((fix) => ({
      ...fix,
      lat: Math.round(fix.lat * 60_000) / 60_000,
    }));
    const speeds = trackOf(coarse)
      .slice(60)
      .map(({ speedKn }) => speedKn);
    expect(Math.min(...speeds)).toBeGreaterThan(5.3);
    expect(Math.max(...speeds)).toBeLessThan(6.7);
  });
});

describe("the heatmap", () => {
  function runsOf(fixes) {
    const heatmap = new Heatmap();
    trackOf(fixes).forEach((point) => heatmap.push(point));
    return heatmap.runs;
  }

  test("has bands from 4, 8, 12 and 16 kn", () => {
    expect([0, 3.99, 4, 7.99, 8, 12, 15.99, 16, 40].map(speedBand)).toEqual([0, 0, 1, 1, 2, 3, 3, 4, 4]);
  });

  test("joins its runs end to end, and marks a gap", () => {
    const fixes = sail([3, 9, 17].map((kn) => ({ s: 100, kn, cog: 90 })));
    const runs = runsOf(fixes.filter((_, index) => index < 230 || index > 270));
    expect(runs.map(({ band, gap }) => `${band}${gap ? " gap" : ""}`)).toEqual(["0", "2", "4", "4 gap", "4"]);
    runs.slice(1).forEach((run, index) => expect(run.line[0]).toEqual(runs[index].line.at(-1)));
  });

  test("leaves out points on a straight line, but no corner", () => {
    const fixes = sail([
      { s: 100, kn: 6, cog: 0 },
      { s: 100, kn: 6, cog: 90 },
    ]);
    const [{ line }] = runsOf(fixes);
    expect(line.length).toBeLessThan(25);
    expect(line).toContainEqual([fixes[100].lon, fixes[100].lat]);
  });

  test("crosses the date line the short way", () => {
    const fixes = sail([{ s: 72, kn: 6, cog: 90 }], { from: { lat: 0, lon: 179.999 } });
    expect(distanceM(fixes[0], fixes.at(-1))).toBeCloseTo(222, 0);
    expect(runsOf(fixes)[0].line.at(-1)[0]).toBeCloseTo(180.001, 4);
  });
});
