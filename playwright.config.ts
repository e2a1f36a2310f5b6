import { defineConfig } from '@playwright/test';

import { getLaunchOptions } from './e2e/support/chromium';
import { PREVIEW_URL, STATIC_PREVIEW_PORT } from './e2e/support/preview';

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    launchOptions: getLaunchOptions(),
    viewport: { width: 360, height: 640 },
    locale: 'en-IN',
    timezoneId: 'Asia/Kolkata',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'tests', testMatch: '*.spec.ts' },
    { name: 'benchmarks', testMatch: '*.bench.ts', timeout: 900_000 },
  ],
  webServer: process.env.PREVIEW_URL
    ? undefined
    : {
        command: `npx expo serve dev/dist --port ${STATIC_PREVIEW_PORT}`,
        url: PREVIEW_URL,
        env: { EXPO_OFFLINE: '1' },
      },
});
