// The `test` of every browser spec. It serves the app, and fails a test whose page throws or
// requests anything outside loopback.
import { test as baseTest, expect } from '@playwright/test';
import { startSite } from './site.js';

function isExternal(url) {
  const { protocol, hostname } = new URL(url);
  return protocol.startsWith('http') && !['127.0.0.1', 'localhost'].includes(hostname);
}

export const test = baseTest.extend({
  site: [
    // Playwright reads a fixture's dependencies from this destructuring pattern.
    // eslint-disable-next-line no-empty-pattern
    async ({}, use) => {
      const site = await startSite();
      await use(site);
      site.stop();
    },
    { scope: 'worker' },
  ],
  baseURL: ({ site }, use) => use(site.url),
  page: async ({ page }, use) => {
    const violations = [];
    page.on('pageerror', (error) => violations.push(`Uncaught error: ${error.message}`));
    page.on(
      'request',
      (request) =>
        isExternal(request.url()) && violations.push(`External request: ${request.url()}`),
    );
    await use(page);
    expect(violations).toEqual([]);
  },
});

export { expect };
