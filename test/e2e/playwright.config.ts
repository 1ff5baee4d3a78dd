import { defineConfig } from '@playwright/test';
import { getChromiumLaunchOptions } from '@kinbough/dev/node/chromium';

const STATIC_URL = 'http://127.0.0.1:4173';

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
    baseURL: process.env.APP_URL ?? STATIC_URL,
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
        command: 'sirv ../../frontend/dist/web --single --quiet --host 127.0.0.1 --port 4173',
        url: STATIC_URL,
      },
});
