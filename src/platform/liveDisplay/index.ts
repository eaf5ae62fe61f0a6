import type { LiveDisplayPort } from '@/runtime/liveDisplay/port';

/** A browser has no Lock Screen. The phones have `index.ios.ts` and `index.android.ts`. */
export const liveDisplay: LiveDisplayPort = {
  show: () => Promise.resolve('deferred'),
  end: () => Promise.resolve(),
};
