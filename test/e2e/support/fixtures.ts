import { test as baseTest, expect } from '@playwright/test';

/** Returns a live list of the page's uncaught exceptions and logged errors. */
export function collectPageErrors(page) {
  const errors = [];
  page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
  page.on('console', (message) => {
    // Chromium logs refused and offline requests, which several tests cause on purpose.
    const isNetworkError = /^(Failed to load resource|WebSocket connection)/.test(message.text());
    if (message.type() === 'error' && !isNetworkError) errors.push(message.text());
  });
  return errors;
}

/** Fails any test during which the page throws or logs an error, such as a missing text. */
export const test = baseTest.extend({
  page: async ({ page }, runTest) => {
    const errors = collectPageErrors(page);
    await runTest(page);
    expect(errors).toEqual([]);
  },
});

export { expect };
