import type { ZoneDataset } from '@/engine';

/** Where a newer zone list can be had. */
export interface ZoneSource {
  /** @throws {ZoneSourceError} */
  fetchDataset: () => Promise<ZoneDataset>;
}

export type SourceFailure =
  | { kind: 'insecure' | 'unreachable' | 'timeout' | 'tooLarge' | 'truncated' }
  | { kind: 'webPage' | 'notJson' | 'encoding' | 'noActiveZone' }
  | { kind: 'refused'; status: number }
  /** `problems` names the faulty zones and the causes, in English. */
  | { kind: 'invalid'; problems: string };

export class ZoneSourceError extends Error {
  override readonly name = 'ZoneSourceError';

  constructor(
    readonly failure: SourceFailure,
    cause?: unknown,
  ) {
    super(`The zone list could not be fetched: ${JSON.stringify(failure)}`, { cause });
  }
}

export interface ZonesPort {
  /** The list that the app ships with, as JSON. */
  readBundled: () => unknown;
  /** Null in a build that has no address. */
  source: ZoneSource | null;
  isOnline: () => Promise<boolean>;
}
