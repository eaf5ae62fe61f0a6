import type { Timestamp } from '@/engine';
import { inBulgaria } from '@/i18n/bulgarianTime';

import type { ListedTrip } from './tripTable';

export interface Day {
  key: string;
  startAt: Timestamp;
  data: ListedTrip[];
}

/** Groups trips, newest first, by the day in Bulgaria on which each began. */
export function groupByDay(trips: ListedTrip[]): Day[] {
  const days: Day[] = [];
  for (const trip of trips) {
    const last = days.at(-1);
    if (last && trip.entryAt >= last.startAt) {
      last.data.push(trip);
    } else {
      const startAt = inBulgaria(trip.entryAt).startOf('day').toMillis();
      days.push({ key: String(startAt), startAt, data: [trip] });
    }
  }
  return days;
}
