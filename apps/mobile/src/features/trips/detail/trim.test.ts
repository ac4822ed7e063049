import { expect, test } from "vitest";
import { moveEnd, nudgeEnd } from "./trim";

const points = [0, 1000, 2000, 600_000, 601_000].map((t) => ({ t }));
const whole = { fromT: 0, toT: 601_000 };

test("a handle snaps to a point and cannot pass the other", () => {
  expect(moveEnd(points, whole, "fromT", 1400).fromT).toBe(1000);
  expect(moveEnd(points, whole, "fromT", 999_999).fromT).toBe(600_000);
  expect(moveEnd(points, { ...whole, fromT: 1000 }, "toT", 0).toT).toBe(2000);
});

test("a nudge steps over a gap and stops at the ends", () => {
  expect(nudgeEnd(points, { ...whole, fromT: 2000 }, "fromT", 10_000).fromT).toBe(600_000);
  expect(nudgeEnd(points, whole, "toT", -10_000).toT).toBe(2000);
  expect(nudgeEnd(points, whole, "fromT", -10_000)).toEqual(whole);
});
