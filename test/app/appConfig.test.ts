import { execFileSync } from "node:child_process";
import { expect, test } from "vitest";

const { ios, android } = JSON.parse(
  execFileSync("npx", ["expo", "config", "--type", "introspect", "--json"], {
    cwd: "apps/mobile",
    env: {
      ...process.env,
      EXPO_OFFLINE: "1",
      EXPO_NO_TELEMETRY: "1",
      EXPO_PUBLIC_API_URL: "https://tackwake.example",
    },
    encoding: "utf8",
  }),
)._internal.modResults;

test("Android requests only the permissions that the app uses", () => {
  const asked = android.manifest.manifest["uses-permission"]
    .filter(({ $ }) => $["tools:node"] !== "remove")
    .map(({ $ }) => $["android:name"].replace("android.permission.", ""));
  expect(asked.sort()).toEqual([
    "ACCESS_BACKGROUND_LOCATION",
    "ACCESS_COARSE_LOCATION",
    "ACCESS_FINE_LOCATION",
    "FOREGROUND_SERVICE",
    "FOREGROUND_SERVICE_LOCATION",
    "FOREGROUND_SERVICE_MEDIA_PLAYBACK",
    "INTERNET",
    "MODIFY_AUDIO_SETTINGS",
    "POST_NOTIFICATIONS",
    // The location task's jobs are persisted, and the first fix crashes the app without this.
    "RECEIVE_BOOT_COMPLETED",
    "VIBRATE",
  ]);
});

test("iOS records and speaks in the background", () => {
  expect(ios.infoPlist.UIBackgroundModes).toEqual(expect.arrayContaining(["location", "audio"]));
});

test("iOS has no push entitlement", () => {
  expect(ios.entitlements).not.toHaveProperty("aps-environment");
});

test("both platforms offer to open GPX files", () => {
  expect(JSON.stringify(android.manifest)).toContain("application/gpx+xml");
  expect(ios.infoPlist.CFBundleDocumentTypes).toMatchObject([{ LSItemContentTypes: ["com.topografix.gpx"] }]);
});

test("iOS describes only the permissions that the app uses", () => {
  expect(
    Object.keys(ios.infoPlist)
      .filter((key) => key.endsWith("UsageDescription"))
      .sort(),
  ).toEqual([
    "NSLocationAlwaysAndWhenInUseUsageDescription",
    "NSLocationWhenInUseUsageDescription",
    "NSPhotoLibraryUsageDescription",
  ]);
});
