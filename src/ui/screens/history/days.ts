import { startOfDay } from 'date-fns/startOfDay';

import type { Timestamp, Trip } from '@/engine';

export interface Day {
  key: string;
  startAt: Timestamp;
  data: Trip[];
}

/** Groups trips that are in order of time by the local day on which each began. */
export function groupByDay(trips: Trip[]): Day[] {
  const days: Day[] = [];
  for (const trip of trips) {
    const startAt = startOfDay(trip.entryAt).getTime();
    const last = days.at(-1);
    if (last?.startAt === startAt) last.data.push(trip);
    else days.push({ key: String(startAt), startAt, data: [trip] });
  }
  return days;
}
