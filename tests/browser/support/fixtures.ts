import { test as base, expect } from '@playwright/test';

import { startDevBackend } from '@/dev/backend/start';
import { serveBuild } from '@/dev/harness/serve-build';

import { writeBoundaryFile } from '../../backend/boundary-file';
import { driveApp } from './app';

// The browser itself logs these when a test takes the network or the server away.
const NETWORK_NOISE = /^Failed to load resource: (net::ERR_|.* status of (401|503))/;

/** No backend is running, nothing may leave the machine, and the console must stay clean. */
export const test = base.extend({
  build: [
    async ({}, provide) => {
      const build = await serveBuild();
      await provide(build);
      build.close();
    },
    { scope: 'worker' },
  ],

  backend: async ({}, provide) => {
    const stopped = await startDevBackend({ store: 'memory' });
    await stopped.close();
    await provide(stopped);
  },

  /** Addresses outside the machine that the app asked for. A test that expects one takes it. */
  outsideRequests: async ({}, provide) => {
    const requests = [];
    await provide(requests);
    expect(requests).toEqual([]);
  },

  appIn: async ({ build, backend, outsideRequests }, provide) => {
    const complaints = [];
    await provide(async (page) => {
      await page.context().route(/^https?:\/\/(?!127\.0\.0\.1:)/, (route) => {
        outsideRequests.push(route.request().url());
        return route.abort();
      });
      page.on('pageerror', (error) => complaints.push(error.stack));
      page.on('console', (message) => {
        const complains = ['warning', 'error'].includes(message.type());
        if (complains && !NETWORK_NOISE.test(message.text())) complaints.push(message.text());
      });
      return driveApp(page, `${build.url}/?apiPort=${new URL(backend.url).port}`);
    });
    expect(complaints).toEqual([]);
  },

  app: async ({ page, appIn }, provide) => provide(await appIn(page)),

  secondPhone: async ({ browser, appIn }, provide) => {
    const profile = await browser.newContext();
    await provide(await appIn(await profile.newPage()));
    await profile.close();
  },
});

/** With the real backend, on a PostgreSQL database of the test's own. */
export const onlineTest = test.extend({
  backend: async ({}, provide, { outputDir }) => {
    const backend = await startDevBackend({
      store: 'postgres',
      boundaryFile: writeBoundaryFile(outputDir),
    });
    await provide(backend);
    await backend.close();
  },
});

export { expect };
