import type { Timestamp, ZoneDataset } from '@/engine';

import { isFromFuture } from './age';
import { compareVersions } from './versions';

export type Objection =
  | { kind: 'upToDate' | 'older' }
  /** `dataDate` is the offered list's. */
  | { kind: 'datedAhead' | 'datedBefore'; dataDate: string };

type Label = Pick<ZoneDataset, 'version' | 'dataDate'>;

/** Why a well-formed list must not replace the one that the app has. Null if it should. */
export function objectionTo(offered: Label, present: Label, now: Timestamp): Objection | null {
  const order = compareVersions(offered, present);
  if (order <= 0) return { kind: order === 0 ? 'upToDate' : 'older' };

  const { dataDate } = offered;
  if (isFromFuture(dataDate, now)) return { kind: 'datedAhead', dataDate };
  return dataDate < present.dataDate ? { kind: 'datedBefore', dataDate } : null;
}
