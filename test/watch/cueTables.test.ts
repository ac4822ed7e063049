import { readFileSync } from "node:fs";
import { HAPTIC_PATTERNS } from "@tackwake/sailing";
import { expect, test } from "vitest";
import { WATCH_CUE_TABLES } from "../../dev/art/watchCueTables";

test.each(Object.entries(WATCH_CUE_TABLES))("%s is current", (path, expectedSource) => {
  expect(readFileSync(path, "utf8"), "Run `npm run assets`").toBe(expectedSource);
});

test("every haptic kind has a distinct pattern", () => {
  const patterns = Object.values(HAPTIC_PATTERNS).map(String);
  expect(new Set(patterns).size).toBe(patterns.length);
});
