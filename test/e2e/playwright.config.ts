import { defineConfig } from '@playwright/test';
import { getChromiumLaunchOptions } from '@kinbough/dev/node/chromium';

const SERVER_PORT = 4173;
const SERVER_URL = `http://127.0.0.1:${SERVER_PORT}`;

// APP_URL points the tests at an app that is already being served, such as `npm run dev`'s.
export default defineConfig({
  testMatch: '**/*.spec.ts',
  outputDir: '../../test-results',
  fullyParallel: true,
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  use: {
    baseURL: process.env.APP_URL ?? SERVER_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    actionTimeout: 15_000,
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: getChromiumLaunchOptions(),
    screenshot: 'only-on-failure',
  },
  webServer: process.env.APP_URL
    ? undefined
    : {
        command: `node --import tsx support/serve.ts ${SERVER_PORT}`,
        url: `${SERVER_URL}/health`,
        // The server drops its database on this signal.
        gracefulShutdown: { signal: 'SIGTERM', timeout: 10_000 },
      },
});
