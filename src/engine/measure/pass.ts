/** What will the cameras measure? Their clock runs from the entry, whatever the car does. */

import { samplesBetween, type Mark, type Progress } from './samples';
import { startRange, widenRange, type SpeedRange } from './speedRange';
import { clamp } from '../math';
import type { Spot } from '../place/crossing';
import type { RoadEvent } from '../place/place';
import type { Figures, TripSample } from '../types';
import { secondsBetween, toKmh, type Timestamp } from '../units';
import { leastLawfulTimeS, type VehicleClass } from '../zones/limits';
import type { Course } from '../zones/zoneIndex';

/** The measurement of one zone, from its entry camera on. Its size does not grow. */
export interface Pass {
  entryAt: Timestamp;
  entryDoubtM: number;
  /** At the last believed fix on the line. Everything that is decided rests on this. */
  mark: Mark;
  /** A guess since then, which only moves the figures on display. */
  estimate: Progress | null;
  sampleCount: number;
  speeds: SpeedRange;
}

/** What a pass is measured against. */
export interface Terms {
  lengthM: number;
  limitKmh: number;
}

export const termsOf = ({ facts }: Course, vehicleClass: VehicleClass): Terms => ({
  lengthM: facts.lengthM,
  limitKmh: facts.limits[vehicleClass],
});

/** Max-to-end grows without bound near the exit, and is not shown further above the limit. */
const MAX_SPARE_KMH = 30;

export function measure(
  pass: Pass | null,
  event: RoadEvent,
): { pass: Pass | null; samples: TripSample[] } {
  if (event.kind === 'entered') return { pass: begin(event.spot), samples: [] };
  if (pass && 'spot' in event) return advance(pass, event.course, event.spot);
  if (pass && event.kind === 'estimated') {
    return { pass: { ...pass, estimate: progressOf(pass, event.course, event) }, samples: [] };
  }
  return { pass, samples: [] };
}

function begin({ at, speedMps, doubtM }: Spot): Pass {
  const mark = { elapsedS: 0, distanceM: 0, speedMps, doubtM };
  const speeds = startRange(mark);
  return { entryAt: at, entryDoubtM: doubtM, mark, estimate: null, sampleCount: 0, speeds };
}

function advance(before: Pass, course: Course, spot: Spot): { pass: Pass; samples: TripSample[] } {
  const { elapsedS, distanceM } = progressOf(before, course, spot);
  const mark = { elapsedS, distanceM, speedMps: spot.speedMps, doubtM: spot.doubtM };
  const samples = samplesBetween(before.mark, mark, before.sampleCount);
  const pass = {
    entryAt: before.entryAt,
    entryDoubtM: before.entryDoubtM,
    mark,
    estimate: null,
    sampleCount: before.sampleCount + samples.length,
    speeds: widenRange(before.speeds, mark, spot.isSpeedMeasured),
  };
  return { pass, samples };
}

/** The line's metres are scaled to the zone's, so that the running average ends on the final one. */
const progressOf = (
  { entryAt }: Pass,
  { facts, line }: Course,
  { at, alongM }: Pick<Spot, 'at' | 'alongM'>,
): Progress => ({
  elapsedS: Math.max(0, secondsBetween(entryAt, at)),
  distanceM: clamp(alongM / line.lengthM, 0, 1) * facts.lengthM,
});

/** The mean speed over the rest that ends exactly on the limit. Infinite once nothing can end over. */
export function maxToEndKmhOf({ elapsedS, distanceM }: Progress, terms: Terms): number {
  const dueS = leastLawfulTimeS(terms.lengthM, terms.limitKmh) - elapsedS;
  return dueS > 0 ? toKmh((terms.lengthM - distanceM) / dueS) : Infinity;
}

export function figuresOf(
  { mark, estimate }: Pass,
  terms: Terms,
): Omit<Figures, 'status' | 'advice'> {
  const progress = estimate ?? mark;
  const { elapsedS, distanceM } = progress;
  const maxToEndKmh = maxToEndKmhOf(progress, terms);
  return {
    // Within the first second the quotient is mostly noise, and the average is the speed.
    avgKmh: toKmh(elapsedS < 1 ? mark.speedMps : distanceM / elapsedS),
    maxToEndKmh: maxToEndKmh <= terms.limitKmh + MAX_SPARE_KMH ? maxToEndKmh : null,
    remainingM: terms.lengthM - distanceM,
  };
}
