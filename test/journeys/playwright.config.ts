import { defineConfig } from "@playwright/test";
import { findChromium } from "../support/chromium";

export default defineConfig({
  tsconfig: "./tsconfig.json",
  testMatch: "*.journey.ts",
  outputDir: "../../test-results",
  globalSetup: "../support/webBuilds.ts",
  fullyParallel: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: "list",
  use: {
    launchOptions: { executablePath: findChromium() },
    viewport: { width: 900, height: 876 },
    locale: "de-DE",
    timezoneId: "Europe/Berlin",
    actionTimeout: 20_000,
    screenshot: "only-on-failure",
    contextOptions: { reducedMotion: "reduce" },
  },
});
