import type { ZoneDataset } from '@/engine';

/** Where a newer zone list can be had. */
export interface ZoneSource {
  fetchDataset: () => Promise<ZoneDataset>;
}

export interface ZonesPort {
  /** The list that the app ships with, as JSON. */
  readBundled: () => unknown;
  /** Null in a build that was given no address. */
  source: ZoneSource | null;
  isOnline: () => Promise<boolean>;
}
