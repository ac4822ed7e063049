import fc from "fast-check";
import { XMLValidator } from "fast-xml-parser";
import { expect, test } from "vitest";
import { analysed, sail, trackOf } from "../../../../test/support/sailing";
import { atOnce } from "../work";
import { LARGEST_GPX_BYTES, readGpx, writeGpx } from "./index";

const write = (fixes, name = "Trip") => atOnce(writeGpx(name, trackOf(fixes)));
const readBack = (text) => atOnce(readGpx(Buffer.from(text))).trips[0];
const reach = sail([{ s: 5, kn: 6, cog: 0 }]);

test("any trip comes back with the same points and figures", () => {
  const leg = fc.record({
    s: fc.integer({ min: 5, max: 60 }),
    kn: fc.integer({ min: 1, max: 30 }),
    cog: fc.nat(359),
  });
  const from = fc.record({
    lat: fc.integer({ min: -70, max: 70 }).map((lat) => lat + 0.5),
    lon: fc.constantFrom(-180, -3.2, 0, 179.9999),
  });
  fc.assert(
    fc.property(fc.array(leg, { minLength: 1 }), from, (legs, start) => {
      const fixes = sail(legs, { from: start });
      const back = readBack(write(fixes)).fixes;
      const [before, after] = [analysed(fixes), analysed(back)];
      expect(back.map(({ t }) => t)).toEqual(fixes.map(({ t }) => t));
      for (const figure of ["distanceM", "durationS", "maxSpeedKn", "avgSpeedKn"])
        expect(after[figure] / before[figure]).toBeCloseTo(1, 2);
    }),
  );
});

test.each(["Kiel & <Förde>", `"A" ]]> 'b' &amp; ⛵🌊`, "007"])("the name %s stays text", (name) => {
  const text = write(reach, name);
  expect(XMLValidator.validate(text)).toBe(true);
  expect(readBack(text).name).toBe(name);
});

test("characters that XML forbids are left out of a name", () => {
  expect(readBack(write(reach, "Kiel\u0000\u001b\ud83c")).name).toBe("Kiel");
});

test("coordinates are plain decimals", () => {
  expect(write(sail([{ s: 5, kn: 6, cog: 0 }], { from: { lat: 51.5, lon: 1e-7 } }))).toContain(
    'lat="51.5000000" lon="0.0000001"',
  );
});

test("a trip of two days still fits the import limit", () => {
  expect(write(sail([{ s: 48 * 3600, kn: 6, cog: 270 }])).length).toBeLessThan(LARGEST_GPX_BYTES);
});
