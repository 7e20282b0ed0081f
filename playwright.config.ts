import { defineConfig } from '@playwright/test';
import which from 'which';

const PREVIEW_ORIGIN = 'http://127.0.0.1:8081';

export default defineConfig({
  timeout: 180_000,
  expect: { timeout: 15_000 },
  workers: Number(process.env.PLAYWRIGHT_WORKERS ?? 2),
  fullyParallel: true,
  reporter: 'list',
  use: {
    baseURL: PREVIEW_ORIGIN,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    actionTimeout: 20_000,
    launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium') },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testMatch: '*.spec.ts' },
    {
      name: 'screenshots',
      testDir: 'e2e/screenshots',
      testMatch: '*.screens.ts',
      use: { deviceScaleFactor: 2 },
    },
  ],
  webServer: [
    {
      command: 'npm run dev:metro',
      url: `${PREVIEW_ORIGIN}/preview.html`,
      reuseExistingServer: true,
      timeout: 180_000,
    },
    {
      command: 'npm run dev:server',
      url: 'http://127.0.0.1:3000/dev/faults',
      reuseExistingServer: true,
    },
  ],
});
