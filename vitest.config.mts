import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

// Vitest runs `*.test.ts`, jest-expo runs `*.test.tsx` and Playwright runs `*.spec.ts`.
export default defineConfig({
  resolve: { alias: { '@': fileURLToPath(new URL('./frontend/src', import.meta.url)) } },
  test: {
    include: ['{core,backend,frontend,dev,test}/**/*.test.ts'],
    setupFiles: ['./test/support/seed-properties.ts'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
