import { defineConfig } from '@playwright/test';
import which from 'which';

const port = Number(process.env.PREVIEW_PORT ?? 8090);
const baseURL = `http://localhost:${port}`;
const SCREENSHOT_VIEWPORTS = [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
  { width: 430, height: 932 },
];

export default defineConfig({
  timeout: 180_000,
  expect: { timeout: 30_000 },
  workers: 2,
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    baseURL,
    viewport: { width: 390, height: 844 },
    timezoneId: 'America/New_York',
    actionTimeout: 30_000,
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
      args: ['--use-angle=swiftshader', '--enable-unsafe-swiftshader'],
    },
  },
  projects: [
    { name: 'flows', testDir: 'e2e/flows' },
    ...SCREENSHOT_VIEWPORTS.map(viewport => ({
      name: `screenshots-${viewport.width}`,
      testDir: 'e2e/screenshots',
      use: { viewport, deviceScaleFactor: 2 },
    })),
  ],
  webServer: {
    command: `npm run dev -- --port ${port}`,
    url: baseURL,
    reuseExistingServer: !process.env.CI,
    timeout: 300_000,
  },
});
