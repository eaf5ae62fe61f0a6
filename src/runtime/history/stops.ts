import { toMps, type TripSample } from '@/engine';

export interface Stop {
  fromS: number;
  toS: number;
}

/** Walking pace, as for auto-stop. */
const STANDING_KMH = 5;
/** A visit to a petrol station is a gap, whose mean speed includes the way in and out. */
const STANDING_IN_GAP_KMH = 20;
/** Longer than a red light. */
const LONG_STOP_S = 120;

const standingKmh = ({ isGap }: TripSample): number => (isGap ? STANDING_IN_GAP_KMH : STANDING_KMH);
const isStanding = (reading: TripSample): boolean => reading.speedKmh < standingKmh(reading);

/** Judged by progress over two minutes, so that a few stray readings do not split a stop. */
export function longStopsOf(readings: TripSample[]): Stop[] {
  const stops: Stop[] = [];
  for (const from of readings) {
    const to = readings[from.tOffsetS + LONG_STOP_S];
    if (!to || !isStanding(from) || !isStanding(to)) continue;
    if (to.distanceM - from.distanceM >= toMps(standingKmh(from)) * LONG_STOP_S) continue;

    const last = stops.at(-1);
    if (last && from.tOffsetS <= last.toS) last.toS = to.tOffsetS;
    else stops.push({ fromS: from.tOffsetS, toS: to.tOffsetS });
  }
  return stops;
}

export const totalTimeOf = (stops: Stop[]): number =>
  stops.reduce((sumS, { fromS, toS }) => sumS + toS - fromS, 0);
