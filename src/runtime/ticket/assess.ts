import { DAY_MS, MINUTE_MS, toKmh, type Timestamp, type Trip } from '@/engine';

import { deductTolerance, fineFor, type Fine, type FineTable } from './law';
import type { Claim, Ticket } from './ticket';
import type { History } from '../history/history';
import { differingStatedLengthM } from '../zones/statedLength';

/** What the law makes of one speed against one limit. */
export interface Charge {
  measuredKmh: number;
  /** After the tolerance, to one decimal. */
  chargedKmh: number;
  limitKmh: number;
  /** Two if the excess lies between bands, since the agency's rounding is not known. Null is none. */
  fines: (Fine | null)[];
}

/** The charge on a ticket's own figures, and on each other figure that differs from them. */
export interface Assessment {
  charge: Charge;
  onListedLimit: Charge | null;
  onTimes: Charge | null;
  onRoadLength: Charge | null;
}

/** A ticket's times are whole seconds and its speed whole km/h, rounded either way. */
const ROUNDING = { s: 1, kmh: 1 };
/** Covers a time stated without seconds, and a clock that is a little out. */
const MATCH_MS = 5 * MINUTE_MS;
const LONGEST_TRIP_MS = DAY_MS;

export const isOtherLength = (lengthM: number, roadM: number): boolean =>
  differingStatedLengthM({ statedLengthM: lengthM, lengthM: roadM }) !== undefined;

function chargeFor(measuredKmh: number, limitKmh: number, table: FineTable): Charge {
  const chargedKmh = Math.round(deductTolerance(measuredKmh) * 10) / 10;
  const lower = fineFor(Math.floor(chargedKmh - limitKmh), table);
  const higher = fineFor(Math.ceil(chargedKmh - limitKmh), table);
  const fines = lower?.leva === higher?.leva ? [lower] : [lower, higher];
  return { measuredKmh, chargedKmh, limitKmh, fines };
}

const canGive = (lengthM: number, durationS: number, speedKmh: number): boolean =>
  speedKmh > toKmh(lengthM / (durationS + ROUNDING.s)) - ROUNDING.kmh &&
  speedKmh < toKmh(lengthM / (durationS - ROUNDING.s)) + ROUNDING.kmh;

export function assess(ticket: Ticket, claim: Claim): Assessment {
  const { durationS, vehicleClass, fineTable } = ticket;
  const { zone, limitKmh, lengthM, measuredKmh } = claim;
  const listedKmh = zone?.limits[vehicleClass] ?? limitKmh;
  const chargeAt = (speedKmh: number): Charge => chargeFor(speedKmh, limitKmh, fineTable);
  return {
    charge: chargeAt(measuredKmh),
    onListedLimit: listedKmh === limitKmh ? null : chargeFor(measuredKmh, listedKmh, fineTable),
    onTimes:
      lengthM && durationS && !canGive(lengthM, durationS, measuredKmh)
        ? chargeAt(toKmh(lengthM / durationS))
        : null,
    onRoadLength:
      zone && lengthM && isOtherLength(lengthM, zone.lengthM)
        ? chargeAt((measuredKmh * zone.lengthM) / lengthM)
        : null,
  };
}

/** The saved trips that were under way at the ticket's time, in whatever zone. */
export async function findTrips(history: History, { exits }: Ticket): Promise<Trip[]> {
  const isDuring = ({ entryAt, exitAt }: Trip, at: Timestamp): boolean =>
    at >= entryAt - MATCH_MS && at <= exitAt + MATCH_MS;
  const nearby = await history.listBetween(
    Math.min(...exits) - LONGEST_TRIP_MS,
    Math.max(...exits) + MATCH_MS,
  );
  return nearby.filter((trip) => exits.some((at) => isDuring(trip, at)));
}

export const tripsOf = ({ zone }: Claim, trips: Trip[]): Trip[] =>
  trips.filter(({ zoneId }) => zoneId === zone?.id);
