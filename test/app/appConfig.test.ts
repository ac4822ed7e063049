import { execFileSync } from "node:child_process";
import { expect, test } from "vitest";

const { ios, android } = JSON.parse(
  execFileSync("npx", ["expo", "config", "--type", "introspect", "--json"], {
    cwd: "apps/mobile",
    env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
    encoding: "utf8",
  }),
)._internal.modResults;

test("Android asks for what recording needs, and nothing else", () => {
  const asked = android.manifest.manifest["uses-permission"]
    .filter(({ $ }) => $["tools:node"] !== "remove")
    .map(({ $ }) => $["android:name"].replace("android.permission.", ""));
  expect(asked.sort()).toEqual([
    "ACCESS_BACKGROUND_LOCATION",
    "ACCESS_COARSE_LOCATION",
    "ACCESS_FINE_LOCATION",
    "FOREGROUND_SERVICE",
    "FOREGROUND_SERVICE_LOCATION",
    "INTERNET",
    // The location task's jobs are persisted, and the first fix crashes the app without this.
    "RECEIVE_BOOT_COMPLETED",
  ]);
});

test("iOS records in the background, and explains only what is used", () => {
  expect(ios.infoPlist.UIBackgroundModes).toContain("location");
  expect(
    Object.keys(ios.infoPlist)
      .filter((key) => key.endsWith("UsageDescription"))
      .sort(),
  ).toEqual(["NSLocationAlwaysAndWhenInUseUsageDescription", "NSLocationWhenInUseUsageDescription"]);
});
