import { defineConfig } from "@playwright/test";

import { findChromium } from "./dev/scripts/findChromium.mjs";

const PORT = 8099;

export default defineConfig({
  testDir: "e2e",
  fullyParallel: true,
  forbidOnly: true,
  timeout: 90_000,
  reporter: "list",
  use: {
    baseURL: `http://localhost:${PORT}`,
    viewport: { width: 390, height: 844 },
    locale: "en-GB",
    timezoneId: "Asia/Tokyo",
    actionTimeout: 15_000,
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: "e2e", testMatch: "*.spec.ts" },
    { name: "screenshots", testMatch: "screenshots.capture.ts", use: { deviceScaleFactor: 2 } },
    { name: "timings", testDir: "benchmarks", testMatch: "interactions.timing.ts", workers: 1 },
  ],
  webServer: {
    command: `sirv dist/preview --dev --quiet --host localhost --port ${PORT}`,
    port: PORT,
  },
});
