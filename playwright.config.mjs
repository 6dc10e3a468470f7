import { defineConfig } from "@playwright/test";
import { launchOptions, PHONE } from "./e2e/support/chromium.mjs";

const PORT = 8123;

export default defineConfig({
  testDir: "e2e",
  outputDir: ".out/browser",
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: "list",
  timeout: 120_000,
  expect: { timeout: 10_000 },
  use: { ...PHONE, launchOptions, baseURL: `http://127.0.0.1:${PORT}`, actionTimeout: 10_000 },
  // No fallback to index.html: direct links must work on a plain file server.
  webServer: {
    command: `npx sirv apps/expo/dist --quiet --host 127.0.0.1 --port ${PORT}`,
    port: PORT,
  },
});
