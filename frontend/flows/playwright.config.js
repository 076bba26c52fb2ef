import { defineConfig } from "@playwright/test";
import { findChromium } from "./support/chromium";

export default defineConfig({
  testMatch: "*.flow.js",
  globalSetup: "./support/export-apps.js",
  outputDir: "../../.cache/flows",
  fullyParallel: true,
  forbidOnly: true,
  timeout: 90_000,
  expect: { timeout: 10_000 },
  reporter: [["list"], ["json", { outputFile: "../../.cache/flows.json" }]],
  use: {
    viewport: { width: 390, height: 844 },
    // Not the district's zone, so that every flow shows that the phone's own plays no part.
    timezoneId: "America/New_York",
    ignoreHTTPSErrors: true,
    actionTimeout: 15_000,
    launchOptions: { executablePath: findChromium() },
  },
});
