import { defineConfig } from "@playwright/test";
import { sync as findExecutable } from "which";

/** The address at which `npm run preview` serves the production-mode export of the dev entry. */
const PREVIEW_URL = "http://127.0.0.1:8090";

export default defineConfig({
  outputDir: "artifacts/test-results",
  // A second browser on two cores could starve the real-time audio capture of the first.
  workers: 1,
  forbidOnly: Boolean(process.env.CI),
  reporter: "list",
  timeout: 300_000,
  expect: { timeout: 30_000 },
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    locale: "en-GB",
    permissions: ["microphone"],
    actionTimeout: 30_000,
    screenshot: "only-on-failure",
    launchOptions: { executablePath: findExecutable("chromium") },
  },
  projects: [
    { name: "e2e", testDir: "e2e/tests" },
    { name: "screenshots", testDir: "e2e/screenshots", fullyParallel: true },
    { name: "benchmark", testDir: "e2e/benchmark" },
  ],
  webServer: {
    command: "npm run preview",
    url: PREVIEW_URL,
    env: { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
    reuseExistingServer: !process.env.CI,
    timeout: 900_000,
  },
});
