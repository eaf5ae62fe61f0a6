import { v5 as uuidFromName } from 'uuid';

import type { Trip, ZoneFacts } from '../types';
import { SECOND_MS, toKmh } from '../units';
import type { Pass } from './pass';
import { isWithinLimit, type VehicleClass } from '../zones/limits';

const TRIP_NAMESPACE = '6f1d3c52-8a47-4b0e-9c35-2e7b5a90d1c4';

/** The trip that a pass makes, once it has been advanced to the exit camera. */
export function tripOf(
  { entryAt, mark, speeds }: Pass,
  zone: ZoneFacts,
  vehicleClass: VehicleClass,
): Trip {
  const limitKmh = zone.limits[vehicleClass];
  const avgMps = zone.lengthM / mark.elapsedS;
  const avgKmh = toKmh(avgMps);
  return {
    id: uuidFromName(`${zone.id}@${entryAt}`, TRIP_NAMESPACE),
    zoneId: zone.id,
    zoneNameSnapshot: { nameBg: zone.nameBg, nameEn: zone.nameEn },
    road: zone.road,
    direction: zone.direction,
    vehicleClass,
    limitKmh,
    entryAt,
    exitAt: entryAt + Math.round(mark.elapsedS * SECOND_MS),
    lengthM: zone.lengthM,
    avgKmh,
    // The car was at its average at some moment, even if that fell in a gap.
    maxKmh: toKmh(Math.max(speeds.topMps ?? avgMps, avgMps)),
    minKmh: toKmh(Math.min(speeds.lowestMps ?? avgMps, avgMps)),
    result: isWithinLimit(avgKmh, limitKmh) ? 'under' : 'over',
  };
}
