import type { ZonesPort } from '@/runtime/zones/port';
import bundled from '@assets/zones.json';

export const zones: ZonesPort = {
  readBundled: () => bundled,
  source: null,
  isOnline: () => Promise.resolve(false),
};
