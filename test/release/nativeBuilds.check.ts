import { execFileSync } from "node:child_process";
import { cpSync, readdirSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { join, resolve } from "node:path";
import { beforeAll, describe, expect, test } from "vitest";
import { EXPO_CLI, QUIET_EXPO } from "../../dev/commands/expo";

const ENVIRONMENT = {
  ...process.env,
  ...QUIET_EXPO,
  CI: "1",
  NODE_ENV: "production",
  EXPO_NO_DOTENV: "1",
  EXPO_PUBLIC_API_URL: "https://tackwake.example",
};

function runExpo(cwd, parameters, overrides = {}) {
  execFileSync(process.execPath, [EXPO_CLI, ...parameters], {
    cwd,
    env: { ...ENVIRONMENT, ...overrides },
    stdio: "pipe",
  });
}

/** Prebuild rewrites its project, so it runs on a copy. */
function copyApp(name) {
  const directory = resolve(".cache", name);
  rmSync(directory, { recursive: true, force: true });
  const isSource = (path) =>
    !/^apps\/mobile\/(dist|ios|android|\.cache|google-services|GoogleService)/.test(path);
  cpSync("apps/mobile", directory, { recursive: true, filter: isSource });
  return directory;
}

function listLinkedModules(cwd, command, platform) {
  return execFileSync("npx", ["expo-modules-autolinking", command, "--platform", platform, "--json"], {
    cwd,
    encoding: "utf8",
  });
}

describe("the production bundle", () => {
  const outputDirectory = resolve("apps/mobile/.cache/export");
  beforeAll(() =>
    runExpo("apps/mobile", ["export", "--source-maps", "--no-bytecode", "--output-dir", outputDirectory]),
  );

  test.each(["ios", "android", "web"])("for %s holds nothing from dev/, test/ or bench/", (platform) => {
    const directory = join(outputDirectory, "_expo/static/js", platform);
    const mapNames = readdirSync(directory).filter((name) => name.endsWith(".map"));
    const sources = mapNames.flatMap(
      (name) => JSON.parse(readFileSync(join(directory, name), "utf8")).sources,
    );
    expect(sources).toContain("/apps/mobile/src/shell/runtime.ts");
    expect(sources.filter((source) => /^\/(dev|test|bench)\//.test(source))).toEqual([]);
  });
});

describe("prebuild without Firebase files", () => {
  let directory;
  beforeAll(() => {
    directory = copyApp("prebuild");
    runExpo(directory, ["prebuild", "--no-install"]);
  });

  test("embeds the watch app in the iOS project", () => {
    const project = readFileSync(join(directory, "ios/Tackwake.xcodeproj/project.pbxproj"), "utf8");
    expect(project).toContain("TackwakeWatch.app in Embed Watch Content");
    expect(project).toContain("PRODUCT_BUNDLE_IDENTIFIER = app.tackwake.watchkitapp;");
    expect(project).toContain("SDKROOT = watchos;");
  });

  test.each(["apple", "android"])("links the watch module on %s", (platform) => {
    expect(listLinkedModules(directory, "resolve", platform)).toContain("WatchLinkModule");
  });

  test.each(["ios", "android"])("links MapLibre and not Firebase on %s", (platform) => {
    const linked = Object.keys(
      JSON.parse(listLinkedModules(directory, "react-native-config", platform)).dependencies,
    );
    expect(linked.filter((name) => /maplibre|firebase/.test(name))).toEqual([
      "@maplibre/maplibre-react-native",
    ]);
  });
});

test("prebuild with Firebase's Android file adds Crashlytics", () => {
  const directory = copyApp("prebuild-firebase");
  writeFileSync(join(directory, "google-services.json"), "{}");
  runExpo(directory, ["prebuild", "--no-install", "--platform", "android"]);
  expect(readFileSync(join(directory, "android/app/build.gradle"), "utf8")).toContain(
    "com.google.firebase.crashlytics",
  );
  expect(listLinkedModules(directory, "react-native-config", "android")).toContain(
    "@react-native-firebase/crashlytics",
  );
});

test("a store prebuild refuses a server address without https", () => {
  const overrides = { EXPO_PUBLIC_API_URL: "http://tackwake.example" };
  expect(() =>
    runExpo(copyApp("prebuild-http"), ["prebuild", "--no-install", "--platform", "android"], overrides),
  ).toThrow("EXPO_PUBLIC_API_URL");
});
