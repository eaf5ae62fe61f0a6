import type { DateTime } from 'luxon';

import { secondsBetween, type Timestamp } from '@/engine';
import type { TimeOfDay } from '@/i18n/typed';

/** When Bulgarian clocks showed this: never in March's lost hour, twice in October's repeated one. */
export function momentsOf(day: DateTime, { hour, minute, second }: TimeOfDay): Timestamp[] {
  return day
    .set({ hour, minute, second: second ?? 0 })
    .getPossibleOffsets()
    .filter((each) => each.hour === hour)
    .map((each) => each.toMillis())
    .sort((a, b) => a - b);
}

/**
 * The time between the cameras, where the entry may lie before midnight or a change of the clocks.
 * Of several readings it takes the shortest, since one that is an hour longer would earn no ticket.
 */
export function timeBetweenCameras(
  day: DateTime,
  entry: TimeOfDay,
  exits: Timestamp[],
): { durationS: number; exits: Timestamp[] } {
  const entries = [day.minus({ days: 1 }), day].flatMap((each) => momentsOf(each, entry));
  const durationTo = (exitAt: Timestamp): number =>
    secondsBetween(Math.max(...entries.filter((entryAt) => entryAt < exitAt)), exitAt);
  const durationS = Math.min(...exits.map(durationTo));
  return { durationS, exits: exits.filter((exitAt) => durationTo(exitAt) === durationS) };
}
