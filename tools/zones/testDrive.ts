import { createPlayback, Line, ZoneIndex, type Zone } from '@/engine';

import { simulate } from '../../dev/simulator/journey';

/** Enough road on either side for the engine to find its heading and to see the exit. */
const MARGIN_M = 400;
const SHARE_OF_LIMIT = 0.9;
/** With perfect fixes only interpolation errs, and by far less than this. */
const MAX_ERROR_KMH = 0.15;

function faultOf(zone: Zone, index: ZoneIndex): string | undefined {
  const { fixes, passes } = simulate({
    zones: [zone],
    speedKmh: zone.limits.car * SHARE_OF_LIMIT,
    fromM: -MARGIN_M,
    toM: new Line(zone.polyline).lengthM + MARGIN_M,
  });
  const trips = fixes()
    .map(createPlayback(index, 'car'))
    .flatMap(({ effects }) => effects)
    .flatMap((effect) => (effect.type === 'trip' ? effect.trip : []));

  const [trip] = trips;
  if (!trip) return 'gave no trip';
  if (trips.length > 1 || trip.zoneId !== zone.id) {
    return `was measured as ${trips.map(({ zoneId }) => zoneId).join(' and ')}`;
  }
  const trueKmh = passes[0]?.avgKmh ?? NaN;
  return Math.abs(trip.avgKmh - trueKmh) <= MAX_ERROR_KMH && trip.result === 'under'
    ? undefined
    : `at ${trueKmh.toFixed(1)} km/h gave ${trip.avgKmh.toFixed(1)} km/h, ${trip.result}`;
}

/** Drives each zone through the engine with all the others in place, and lists what went wrong. */
export function testDrive(zones: readonly Zone[]): string[] {
  const index = new ZoneIndex(zones);
  return zones.flatMap((zone) => {
    const fault = faultOf(zone, index);
    return fault ? `${zone.nameBg} (${zone.id}): a test drive ${fault}` : [];
  });
}
