/** A poor fix times no camera. It keeps the figures moving, and shows what is being missed. */

import { MAX_GAP_S } from './crossing';
import { isBetweenCameras } from './evidence';
import { endVisit, isConfirmed, isTimed, type Place, type Placed } from './place';
import type { Surroundings } from './surroundings';
import type { Belief } from '../believe/belief';
import type { CleanFix } from '../believe/fix';
import { clamp } from '../math';
import { MAX_SPEED_MPS } from '../physics';
import { secondsBetween } from '../units';
import { CORRIDOR_M } from '../zones/cameras';
import type { ZoneIndex } from '../zones/zoneIndex';

interface Known {
  belief: Belief;
  place: Place;
  surroundings: Surroundings | null;
}

export function estimate(
  { belief, place, surroundings }: Known,
  fix: CleanFix,
  zones: ZoneIndex,
): Placed & { hasMissedCamera: boolean } {
  const { visit } = place;
  const { accuracyM } = fix;
  const at = fix.at - belief.clockMs;
  const course = visit && isConfirmed(place) && zones.withKey(visit.zoneKey);
  if (!course) {
    const hasMissedCamera = zones
      .linesAround(fix, Math.min(accuracyM, CORRIDOR_M))
      .filter(
        ({ course: { key } }) =>
          !surroundings || key === surroundings.ahead?.zoneKey || key === visit?.zoneKey,
      )
      .some(isBetweenCameras);
    return { place, events: [], hasMissedCamera };
  }

  const unseenS = secondsBetween(visit.at, at);
  const furthestM = visit.alongM + MAX_SPEED_MPS * unseenS;
  const seen = course.line.locate(fix, visit.alongM, furthestM);
  const hasMissedCamera = Math.min(seen.alongM - accuracyM, furthestM) > course.line.lengthM;
  if (hasMissedCamera && unseenS > MAX_GAP_S) {
    return { ...endVisit(place, course, 'exitUnseen'), hasMissedCamera };
  }

  // The car is taken to have kept its speed, as far as the fix allows.
  const slackM = 2 * Math.max(accuracyM, Math.abs(seen.offsetM));
  const reckonedM = visit.alongM + (belief.reading?.speedMps ?? 0) * unseenS;
  const allowedM = clamp(reckonedM, seen.alongM - slackM, seen.alongM + slackM);
  const alongM = clamp(allowedM, visit.alongM, furthestM);
  return {
    place,
    events: isTimed(place) ? [{ kind: 'estimated', course, at, alongM }] : [],
    hasMissedCamera,
  };
}
