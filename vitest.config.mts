import { fileURLToPath } from 'node:url';
import { defaultExclude, defineConfig } from 'vitest/config';

const SERVER_TESTS = 'test/{research,server,sync}/**/*.test.ts';

// Vitest runs `*.test.ts`, jest-expo runs `*.test.tsx` and Playwright runs `*.spec.ts`.
export default defineConfig({
  resolve: { alias: { '@': fileURLToPath(new URL('./frontend/src', import.meta.url)) } },
  test: {
    setupFiles: ['./test/support/seed-properties.ts'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
    projects: [
      {
        extends: true,
        test: {
          name: 'unit',
          include: ['{core,backend,frontend,dev,test}/**/*.test.ts'],
          exclude: [...defaultExclude, SERVER_TESTS],
        },
      },
      {
        extends: true,
        test: {
          name: 'server',
          include: [SERVER_TESTS],
          setupFiles: ['./test/server/lower-scrypt-cost.ts'],
          // Each file has its own server and database, so a worker can load the backend's modules once.
          isolate: false,
        },
      },
    ],
  },
});
