import { test as base, expect } from '@playwright/test';

export { expect };

/**
 * A test clicks faster than any hand, which the app would take for double taps. This stamps each
 * click a second after the one before. Every `test` below has it; call it for a context of your own.
 */
export const spaceClicks = (context) =>
  context.addInitScript(() => {
    let clicks = 0;
    const stamp = (event) => Object.defineProperty(event, 'timeStamp', { value: ++clicks * 1000 });
    globalThis.addEventListener('click', stamp, { capture: true });
  });

export const test = base.extend({
  hasSpacedClicks: [true, { option: true }],
  context: async ({ context, hasSpacedClicks }, run) => {
    if (hasSpacedClicks) await spaceClicks(context);
    await run(context);
  },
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
