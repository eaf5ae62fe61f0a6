import { test as base, expect } from '@playwright/test';

export { expect };

export const test = base.extend({
  /** Fails any test in which the app throws, or asks anything of another origin. */
  guard: [
    async ({ context, baseURL }, run) => {
      const faults = [];
      const isForeign = (url) => /^(http|ws)/.test(url.protocol) && url.origin !== baseURL;
      await context.route(isForeign, (route) => {
        faults.push(`request to ${route.request().url()}`);
        return route.abort();
      });
      context.on('weberror', (event) => faults.push(event.error().stack));
      await run();
      expect(faults).toEqual([]);
    },
    { auto: true },
  ],
});
