import { chromium } from '@playwright/test';

import { test as base, expect, spaceClicks } from './fixtures';
import { hostApp } from './staticHost';

/** Tests of the app on a host of their own, in a browser whose profile outlives a restart. */
export const test = base.extend({
  serviceWorkers: 'allow',
  hostPath: ['/someone/tracker/', { option: true }],

  host: async ({ hostPath }, run, testInfo) => {
    const host = await hostApp(testInfo.outputPath('site'), hostPath);
    await run(host);
    host.stop();
  },

  /** Closes the browser if it is open, starts it again and gives its blank page. */
  restartBrowser: async ({ host, launchOptions }, run, testInfo) => {
    const faults = [];
    let context;
    await run(async () => {
      await context?.close();
      const profile = testInfo.outputPath('profile');
      context = await chromium.launchPersistentContext(profile, launchOptions);
      await spaceClicks(context);
      context.on('weberror', (event) => faults.push(event.error().stack));
      // The service worker's requests come here too.
      context.on('request', (request) => {
        const { origin, href } = new URL(request.url());
        if (origin !== new URL(host.url).origin) faults.push(`request to ${href}`);
      });
      const [page] = context.pages();
      // Only the service worker's copy may count as working offline.
      await (await context.newCDPSession(page)).send('Network.clearBrowserCache');
      return page;
    });
    await context?.close();
    expect(faults).toEqual([]);
  },
});
