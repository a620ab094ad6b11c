import { test as base, expect } from '@playwright/test';
import { exportedBuild } from '../../../dev/server/exportedBuild.js';
import { startServer } from '../../support/loopback.js';
import { createWeb } from '../../support/web.js';
import { createDriver } from './driver.js';

export { expect };

/** `web` is every site the page can reach, and `app` drives the page. A console error fails a test. */
export const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from the pattern.
  async baseURL({}, use) {
    const server = await startServer(exportedBuild);
    await use(server.url(''));
    await server.close();
  },

  async web({ context }, use) {
    const web = createWeb();
    await context.route('**/relay?*', (route) => answerFrom(web, route));
    await use(web);
  },

  async app({ page, web }, use) {
    const errors = [];
    page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
    page.on('pageerror', (error) => errors.push(error.stack));
    await use(createDriver(page, web));
    expect(errors).toEqual([]);
  },
});

// Only loopback addresses get through to the real relay.
async function answerFrom(web, route) {
  const url = new URL(route.request().url()).searchParams.get('url');
  if (new URL(url).hostname === '127.0.0.1') return route.continue();
  const response = await web.fetch(url).catch(() => null);
  if (!response) return route.fulfill({ status: 204 });
  const envelope = { status: response.status, url: response.url, headers: [...response.headers] };
  return route.fulfill({
    headers: { 'x-earleaf-relay': encodeURIComponent(JSON.stringify(envelope)) },
    body: Buffer.from(await response.arrayBuffer()),
  });
}
