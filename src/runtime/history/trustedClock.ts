import * as z from 'zod';

import { HOUR_MS, type Timestamp } from '@/engine';

import { readDocument, writeDocument } from '../storage/documents';
import type { Database } from '../storage/port';

const DAY_MS = 24 * HOUR_MS;
/** A clock that moves this far between two uses of the app may well have been set wrong. */
export const LEAP_MS = 360 * DAY_MS;
/** A phone that is years out can open no secure website, so it does not stay that way for long. */
const PROBATION_MS = 7 * DAY_MS;

const clockSchema = z.object({ trustedAt: z.number(), leapedTo: z.number().nullable() });
type Clock = z.infer<typeof clockSchema>;

function advance({ trustedAt, leapedTo }: Clock, now: Timestamp): Clock {
  const isNear = (at: Timestamp): boolean => Math.abs(now - at) < LEAP_MS;
  const doubtedSince = leapedTo !== null && isNear(leapedTo) ? leapedTo : now;
  return isNear(trustedAt) || now - doubtedSince >= PROBATION_MS
    ? { trustedAt: now, leapedTo: null }
    : { trustedAt, leapedTo: doubtedSince };
}

/** The latest time that has surely come. After a leap it stands still until the new date has held. */
export async function trustedNow(database: Database, now: Timestamp): Promise<Timestamp> {
  const stored = clockSchema.safeParse(await readDocument(database, 'clock')).data;
  const clock = advance(stored ?? { trustedAt: now, leapedTo: null }, now);
  await writeDocument(database, 'clock', clock);
  return Math.min(now, clock.trustedAt);
}
