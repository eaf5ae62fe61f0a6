import type { LiveDisplayPort } from '@/runtime/liveDisplay/port';

/** A browser has no Lock Screen. */
export const liveDisplay: LiveDisplayPort = {
  show: () => Promise.resolve(),
  end: () => Promise.resolve(),
};
