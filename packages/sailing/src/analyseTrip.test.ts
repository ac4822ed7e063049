import { describe, expect, test } from "vitest";
import { seededRandom } from "../../../dev/simulator/random";
import {
  analysed,
  beat,
  NOON,
  ONE_TACK,
  positionsOnly,
  sail,
  trackOf,
  turn,
  windFrom,
} from "../../../test/support/sailing";
import { analyseTrip, atOnce, deadReckon, summariseManeuvers, turnDeg } from "./index";

const steady = (s, kn, cog = 90) => ({ s, kn, cog });
const types = ({ maneuvers }) => maneuvers.map(({ type }) => type);

describe.each([
  ["a receiver's fixes", (fixes) => fixes],
  ["positions alone", positionsOnly],
])("from %s", (_, given) => {
  const analyse = (legs, windDeg?) => analysed(given(sail(legs)), windDeg);

  test("ten minutes at 6 kn are one mile", () => {
    expect(analyse([steady(600, 6)])).toMatchObject({
      distanceM: expect.closeTo(1852, 0),
      durationS: 600,
      avgSpeedKn: expect.closeTo(6),
      maxSpeedKn: expect.closeTo(6),
    });
  });

  test("hours of drifting do not push the average above the maximum", () => {
    expect(analyse([steady(7200, 0.4), steady(300, 2)])).toMatchObject({
      avgSpeedKn: expect.closeTo(2),
      maxSpeedKn: expect.closeTo(2),
    });
  });

  test("a five-second surf is the maximum, and a two-second spike is not", () => {
    expect(
      analyse([steady(60, 6), steady(5, 14), steady(60, 6), steady(2, 45), steady(60, 6)]).maxSpeedKn,
    ).toBeCloseTo(14);
  });

  test("a stray point at 0°/0° changes nothing", () => {
    const fixes = given(sail([steady(120, 6)]));
    const { distanceM, maxSpeedKn } = analysed(fixes.with(50, { ...fixes[50], lat: 0, lon: 0 }));
    expect([distanceM, maxSpeedKn]).toEqual([expect.closeTo(370.4, 1), expect.closeTo(6)]);
  });

  test("a tack from 6 through 3 to 5 kn keeps 50 %", () => {
    const { maneuvers, windBasis } = analyse(ONE_TACK, 0);
    expect(windBasis).toBe("forecast");
    expect(maneuvers).toMatchObject([
      {
        type: "tack",
        entrySpeedKn: expect.closeTo(6),
        minSpeedKn: expect.closeTo(3),
        exitSpeedKn: expect.closeTo(5),
        retentionPct: expect.closeTo(50),
        twaBeforeDeg: 45,
        twaAfterDeg: -45,
      },
    ]);
    expect(Math.abs(maneuvers[0].t - (NOON + 65_000))).toBeLessThanOrEqual(1000);
  });

  test("a tack costs the ground to windward that she would have made", () => {
    // Eight seconds at half speed: 4 s × 3.087 m/s × cos 45°.
    const [tack] = analyse([steady(60, 6, 45), steady(8, 3, 315), steady(60, 6, 315)], 0).maneuvers;
    expect(tack.lostM).toBeCloseTo(8.73, 1);
  });

  test("a gybe costs ground to leeward", () => {
    const [gybe] = analyse([steady(60, 8, 150), steady(6, 4, 210), steady(60, 8, 210)], 0).maneuvers;
    expect(gybe).toMatchObject({
      type: "gybe",
      twaBeforeDeg: 150,
      twaAfterDeg: -150,
      lostM: expect.closeTo(10.69, 1),
    });
  });

  test("a tack that ends on a reach has no cost in metres", () => {
    expect(analyse([steady(60, 6, 45), ...turn(45, 250), steady(60, 6, 250)], 0).maneuvers).toMatchObject([
      { type: "tack", lostM: null },
    ]);
  });

  test("a tack seconds from both ends of a trip counts", () => {
    expect(types(analyse([steady(5, 6, 45), ...turn(45, 315), steady(5, 5, 315)], 0))).toEqual(["tack"]);
  });

  test("a slow tack that stalls and drifts astern is one tack", () => {
    expect(
      types(analyse([steady(60, 5, 45), steady(15, 1, 0), steady(15, 0.8, 190), steady(60, 5, 315)], 0)),
    ).toEqual(["tack"]);
  });

  test("a luff, and weaving on a dead run, are no manoeuvres", () => {
    expect(types(analyse([steady(60, 6, 45), steady(5, 4, 345), steady(60, 6, 45)], 0))).toEqual([]);
    expect(
      types(
        analyse(
          Array.from({ length: 40 }, (_, wave) => steady(7, 6, wave % 2 ? 170 : 190)),
          0,
        ),
      ),
    ).toEqual([]);
  });

  test("no manoeuvre is invented across a gap", () => {
    const broken = given(sail(ONE_TACK)).filter((_, second) => second < 45 || second > 85);
    expect([types(analysed(broken, 0)), types(analysed(broken))]).toEqual([[], []]);
  });

  test("without wind, 70° is a turn and 65° is not", () => {
    const turning = (byDeg) =>
      analyse([steady(60, 6, 330), ...turn(330, 330 + byDeg), steady(60, 6, 330 + byDeg)]);
    expect(turning(70).maneuvers).toMatchObject([
      { type: "turn", retentionPct: expect.closeTo(50), twaBeforeDeg: null },
    ]);
    expect(turning(65).maneuvers).toEqual([]);
  });

  test.each([20, 340])("a noisy beat has 20 tacks and no gybe with the forecast at %i°", (forecastDeg) => {
    const random = seededRandom(7);
    const noisy = sail(beat(20)).map((fix) => ({
      ...fix,
      ...deadReckon(fix, 360 * random(), 2 * random()),
      cogDeg: fix.cogDeg + 10 * random() - 5,
    }));
    const analysis = analysed(given(noisy), forecastDeg);
    expect(types(analysis)).toEqual(Array(20).fill("tack"));
    expect(analysis.windBasis).toBe("track");
    expect(Math.abs(turnDeg(0, analysis.windUsedDeg))).toBeLessThan(4);
  });
});

describe("wind", () => {
  const points = trackOf(sail(beat(10)));

  test("from 350° and 10° prevails from 0°, and samples long after the trip do not count", () => {
    const samples = [
      windFrom(350),
      { ...windFrom(10, NOON + 600_000), speedKn: 16, gustKn: null },
      { ...windFrom(90, NOON + 7_200_000), gustKn: 40 },
    ];
    expect(atOnce(analyseTrip(points, { samples, sailorDeg: null }))).toMatchObject({
      windDirPrevDeg: 0,
      windAvgKn: 14,
      gustMaxKn: 17,
    });
  });

  test("that the sailor sets stands over forecast and track", () => {
    const analysis = atOnce(analyseTrip(points, { samples: [windFrom(0)], sailorDeg: 180 }));
    expect(analysis).toMatchObject({ windBasis: "sailor", windUsedDeg: 180, windDirPrevDeg: 0 });
    expect(summariseManeuvers(analysis.maneuvers, "gybe")).toMatchObject({
      count: 10,
      retentionPct: expect.closeTo(50),
    });
    expect(summariseManeuvers(analysis.maneuvers, "tack")).toEqual({
      count: 0,
      retentionPct: null,
      lostM: null,
    });
  });

  test("is guessed from the turns when there is none, but not used", () => {
    const analysis = atOnce(analyseTrip(points, { samples: [], sailorDeg: null }));
    expect(turnDeg(0, analysis.windUsedDeg)).toBeCloseTo(0, 0);
    expect(types(analysis)).toEqual(Array(10).fill("turn"));
  });
});
