import { findChromiumPath } from '@chalkline/reports/dev';
import { defineConfig } from '@playwright/test';
import { APP_PORT, SERVER_PORT, SERVER_URL } from './support/addresses';
import type { DeviceOptions } from './support/device';

const VIEWPORTS = {
  small: { width: 360, height: 640 },
  phone: { width: 390, height: 844 },
  tablet: { width: 1180, height: 820 },
};

const screenshotProjects = Object.entries(VIEWPORTS).flatMap(([size, viewport]) =>
  (['dark', 'light'] as const).flatMap((theme) =>
    (['en', 'fr'] as const).map((language) => ({
      name: `screenshots-${size}-${theme}-${language}`,
      testMatch: '**/*.capture.ts',
      use: { viewport, theme, language },
    })),
  ),
);

export default defineConfig<DeviceOptions>({
  outputDir: '../test-results',
  timeout: 180_000,
  expect: { timeout: 15_000 },
  forbidOnly: Boolean(process.env.CI),
  retries: process.env.CI ? 2 : 0,
  fullyParallel: true,
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${APP_PORT}`,
    actionTimeout: 15_000,
    launchOptions: { executablePath: findChromiumPath() },
  },
  projects: [
    { name: 'e2e', testMatch: '**/*.spec.ts', use: { viewport: VIEWPORTS.phone } },
    ...screenshotProjects,
  ],
  webServer: [
    {
      command: 'poetry -C ../apps/server run python -m dev --temporary-database --no-seed',
      env: { HOST: '127.0.0.1', PORT: String(SERVER_PORT) },
      url: `${SERVER_URL}/health`,
      gracefulShutdown: { signal: 'SIGTERM', timeout: 10_000 },
      timeout: 120_000,
      stderr: 'ignore',
    },
    {
      command: `sirv ../apps/mobile/dev/dist --single --quiet --host 127.0.0.1 --port ${APP_PORT}`,
      port: APP_PORT,
    },
  ],
});
