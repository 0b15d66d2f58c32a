import { defineConfig } from "@playwright/test"

import { findChromium } from "./dev/findChromium"

const screenshotOptions = { testDir: "test/screenshots", timeout: 240_000 }

export default defineConfig({
  globalSetup: "./test/e2e/support/startServers.ts",
  testMatch: "*.spec.ts",
  fullyParallel: true,
  workers: 2,
  reporter: "list",
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    viewport: { width: 390, height: 844 },
    actionTimeout: 30_000,
    contextOptions: { reducedMotion: "reduce" },
    launchOptions: { executablePath: findChromium(), args: ["--disable-quic", "--disable-gpu"] },
  },
  projects: [
    { name: "e2e", testDir: "test/e2e" },
    { name: "screenshots-light", ...screenshotOptions, use: { deviceScaleFactor: 2 } },
    {
      name: "screenshots-dark",
      ...screenshotOptions,
      use: { deviceScaleFactor: 2, colorScheme: "dark" },
    },
    {
      name: "screenshots-small",
      ...screenshotOptions,
      use: { deviceScaleFactor: 2, viewport: { width: 320, height: 568 } },
    },
  ],
})
