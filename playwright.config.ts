import { defineConfig } from "@playwright/test";
import { mkdtempSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { chromiumPath } from "./scripts/chromium";

const port = process.env.E2E_PORT ?? "3900";
// Workers load this file again, and inherit the folder so that they can run operator commands.
const dataDir = (process.env.E2E_DATA_DIR ??= mkdtempSync(join(tmpdir(), "ski-e2e-")));

export default defineConfig({
  testDir: "tests/e2e",
  timeout: 120_000,
  expect: { timeout: 15_000 },
  workers: 2,
  retries: 0,
  forbidOnly: Boolean(process.env.CI),
  reporter: "list",
  use: {
    baseURL: `http://localhost:${port}`,
    viewport: { width: 390, height: 844 },
    locale: "en-GB",
    timezoneId: "Europe/Stockholm",
    actionTimeout: 20_000,
    screenshot: "only-on-failure",
    launchOptions: { executablePath: chromiumPath() },
  },
  webServer: {
    command: "bun packages/api/src/cli/serve.ts --samples --web packages/app/dist/web",
    url: `http://localhost:${port}/api/health`,
    env: { PORT: port, DATA_DIR: dataDir, DATABASE_URL: "", REQUESTS_PER_MINUTE: "100000" },
    timeout: 120_000,
  },
});
