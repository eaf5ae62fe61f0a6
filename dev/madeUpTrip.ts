import { SECOND_MS, toKmh, toMps, type Timestamp, type TripSample, type Zone } from '@/engine';
import type { TripRecord } from '@/runtime/history/tripTable';

import { zoneById } from './bundledZones';
import { START_AT } from './simulator/journey';

interface TripPlan {
  zone?: Zone;
  entryAt?: Timestamp;
  /** Held for the whole of each second. */
  speedKmh?: (second: number) => number;
  isGap?: (second: number) => boolean;
}

/** A car's trip as it would be stored, without the cost of driving it through the engine. */
export function madeUpTrip({
  zone = zoneById('a3-balgarchevo-pokrovnik'),
  entryAt = START_AT,
  speedKmh = () => 120,
  isGap = () => false,
}: TripPlan = {}): TripRecord {
  const samples: TripSample[] = [];
  let distanceM = 0;
  let durationS = 0;
  for (let tOffsetS = 0; distanceM < zone.lengthM; tOffsetS++) {
    const sample = { tOffsetS, speedKmh: speedKmh(tOffsetS), distanceM, isGap: isGap(tOffsetS) };
    samples.push(sample);
    durationS = tOffsetS + (zone.lengthM - distanceM) / toMps(sample.speedKmh);
    distanceM += toMps(sample.speedKmh);
  }

  const speedsKmh = samples.map((sample) => sample.speedKmh);
  const avgKmh = toKmh(zone.lengthM / durationS);
  return {
    samples,
    trip: {
      id: `${zone.id}@${entryAt}`,
      zoneId: zone.id,
      zoneNameSnapshot: { nameBg: zone.nameBg, nameEn: zone.nameEn },
      road: zone.road,
      direction: zone.direction,
      vehicleClass: 'car',
      limitKmh: zone.limits.car,
      entryAt,
      exitAt: entryAt + Math.round(durationS * SECOND_MS),
      lengthM: zone.lengthM,
      avgKmh,
      maxKmh: Math.max(...speedsKmh),
      minKmh: Math.min(...speedsKmh),
      result: Math.round(avgKmh) > zone.limits.car ? 'over' : 'under',
    },
  };
}
