/** What should the driver be told about the zones, and about what the app can see? */

import { PATIENCE_S, type Belief } from '../believe/belief';
import { ageOf } from '../believe/run';
import { CRAWL_MPS } from '../physics';
import { isMeasured, type Place, type RoadEvent } from '../place/place';
import { APPROACH_M, type Surroundings } from '../place/surroundings';
import type { AlertContent } from '../types';
import { MINUTE_MS, SECOND_MS } from '../units';
import { isInCoverage } from '../zones/coverage';
import type { VehicleClass } from '../zones/limits';

/** What the driver has been told, and still believes. */
export interface Told {
  /** The zone that is ahead. */
  zoneKey: string | null;
  isBlind: boolean;
}

interface Scene {
  told: Told;
  belief: Belief;
  blindForMs: number;
  place: Place;
  surroundings: Surroundings | null;
}

export interface Noticed {
  told: Told;
  alert?: AlertContent;
}

export const NOTHING_TOLD: Told = { zoneKey: null, isBlind: false };

/** Time to settle at the limit. Any later than the least, the notice runs into the entry's phrase. */
const NOTICE_S = { most: 30, least: 4 };

export const BLIND_MS = {
  /** Longer than a bridge or a run of stray fixes. */
  atCamera: 10 * SECOND_MS,
  /** The longest tunnel, 2 km, at 80 km/h. */
  nearZone: 90 * SECOND_MS,
  /** Six fixes at the slowest rate. */
  elsewhere: 3 * MINUTE_MS,
};

/** The exit's alert is not here, since it needs the trip. */
export function announce({ kind, course }: RoadEvent, vehicle: VehicleClass): AlertContent | null {
  switch (kind) {
    case 'confirmed':
      return {
        kind: 'entry',
        limitKmh: course.facts.limits[vehicle],
        lengthM: course.facts.lengthM,
      };
    case 'returned':
      return { kind: 'resumed' };
    case 'joined':
      return { kind: 'notMeasured', cause: 'entryUnseen' };
    case 'left':
    case 'exitUnseen':
      return { kind: 'notMeasured', cause: kind };
    case 'parted':
      return { kind: 'zoneEnd' };
    default:
      return null;
  }
}

const mayMeetZone = ({ reading }: Belief): boolean =>
  !reading || (reading.speedMps >= CRAWL_MPS && isInCoverage(reading));

/** After a believed fix. */
export function noticeSight(scene: Scene): Noticed {
  const { told, belief, place, surroundings } = scene;
  const speedMps = belief.reading?.speedMps ?? 0;
  const ahead = surroundings?.ahead;

  const canMeasure = !place.visit || isMeasured(place);
  if (told.isBlind && canMeasure && mayMeetZone(belief)) {
    return { told: { ...told, isBlind: false }, alert: { kind: 'resumed' } };
  }
  if (ahead?.isOnItsRoad && ahead.zoneKey !== told.zoneKey) {
    const arrivalS = ahead.distanceM / speedMps;
    if (arrivalS <= NOTICE_S.most && arrivalS >= NOTICE_S.least && ahead.distanceM < APPROACH_M) {
      return { told: { ...told, zoneKey: ahead.zoneKey }, alert: { kind: 'approach' } };
    }
  }
  const hasDrivenAway = told.zoneKey && surroundings && surroundings.nearestM > APPROACH_M;
  return { told: hasDrivenAway ? { ...told, zoneKey: null } : told };
}

/** After anything but a believed fix. Silence means that all is well, so blindness must be spoken. */
export function noticeBlindness(
  { told, belief, blindForMs, place, surroundings }: Scene,
  hasMissedCamera: boolean,
): Noticed {
  const isNearZone =
    place.visit !== null || (surroundings?.ahead?.distanceM ?? Infinity) <= APPROACH_M;
  // Fixes that have just come back get their chance to be believed, if they come often enough.
  const { rival } = belief;
  const areBack = rival && Math.max(ageOf(rival), rival.stepS) < PATIENCE_S.gap;
  const waitedMs = blindForMs - (areBack ? PATIENCE_S.jump * SECOND_MS : 0);
  const isDue =
    (hasMissedCamera && waitedMs >= BLIND_MS.atCamera) ||
    (isNearZone && waitedMs >= BLIND_MS.nearZone) ||
    (mayMeetZone(belief) && waitedMs >= BLIND_MS.elsewhere);
  if (told.isBlind || !isDue) return { told };
  return { told: { ...told, isBlind: true }, alert: { kind: 'notMeasured', cause: 'blind' } };
}
