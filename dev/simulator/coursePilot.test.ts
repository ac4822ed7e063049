import { MINUTE_MS, scoreFixes } from "@tackwake/sailing";
import fc from "fast-check";
import { expect, test } from "vitest";
import { NOON } from "../../test/support/sailing";
import { CoursePilot } from "./coursePilot";
import { SAMPLE_COURSES } from "./sampleCourses";

test.each(Object.entries(SAMPLE_COURSES))(
  "a scripted boat finishes %s in any wind shift",
  (_name, course) => {
    fc.assert(
      fc.property(fc.nat(11), fc.nat(120), (seed, gunMinute) => {
        const gunT = NOON + gunMinute * MINUTE_MS;
        const pilot = new CoursePilot(course, () => ({ dirDeg: 0, speedKn: 12 }), { seed, speedFactor: 1 });
        pilot.setGun(gunT);
        const fixes = pilot.fixesBetween(gunT - 5 * MINUTE_MS, gunT + 25 * MINUTE_MS);
        expect(scoreFixes(course, gunT, fixes).finishT).not.toBeNull();
      }),
    );
  },
);
