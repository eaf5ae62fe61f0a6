import {
  bearingOf,
  distanceBetween,
  Line,
  SECOND_MS,
  toKmh,
  translate,
  vectorAt,
  vectorBetween,
  type Fix,
  type Point,
  type Timestamp,
  type Zone,
} from '@/engine';

import { move, type Intent } from './motion';

export interface Plan extends Partial<Omit<Intent, 'speedKmh'>> {
  /** In driving order. Zones that share no camera are joined by a straight road. */
  zones: readonly Zone[];
  speedKmh: number | Intent['speedKmh'];
  /** To the right of the line. */
  offsetM?: (alongM: number) => number;
  /** A way off the road and back, which does not follow the road's bends. */
  detour?: (alongM: number) => ReturnType<typeof vectorAt>;
  startAt?: Timestamp;
}

/** What the two cameras of a zone would measure. */
export interface TruePass {
  zoneId: string;
  /** Where the cameras stand along the journey's road. */
  entryM: number;
  exitM: number;
  entryAt: Timestamp;
  exitAt: Timestamp;
  avgKmh: number;
  runningAvgKmh: (at: Timestamp) => number;
}

export interface Journey {
  startAt: Timestamp;
  endAt: Timestamp;
  road: Line;
  alongAt: (at: Timestamp) => number;
  timeAt: (alongM: number) => Timestamp;
  /** What a perfect receiver would report at any moment. */
  fixAt: (at: Timestamp) => Fix;
  /** The same, once a second. */
  fixes: () => Fix[];
  /** For each zone that lies wholly within the journey. */
  passes: TruePass[];
}

export const START_AT = Date.UTC(2026, 8, 14, 7);
const RUN_UP_M = 1500;
const RUN_OUT_M = 1200;
/** Speed and heading are read over this long on either side of a moment. */
const GLANCE_S = 0.25;

const GANTRY_WIDTH_M = 30;

/** Whether one zone ends at the camera where the other begins. */
export const meets = (first: Zone, second: Zone): boolean =>
  distanceBetween(first.exit, second.entry) < GANTRY_WIDTH_M;

export const roadThrough = (zones: readonly Zone[]): Line =>
  new Line(
    zones.flatMap((zone, index) => {
      const previous = zones[index - 1];
      return zone.polyline.slice(previous && meets(previous, zone) ? 1 : 0);
    }),
  );

export function simulate(plan: Plan): Journey {
  const { zones, speedKmh, offsetM, detour, startAt = START_AT } = plan;
  const road = roadThrough(zones);
  const { fromM = -RUN_UP_M, toM = road.lengthM + RUN_OUT_M } = plan;
  const motion = move({
    ...plan,
    fromM,
    toM,
    speedKmh: typeof speedKmh === 'number' ? () => speedKmh : speedKmh,
  });

  const alongAt = (at: Timestamp): number => motion.alongAt((at - startAt) / SECOND_MS);
  const timeAt = (alongM: number): Timestamp => startAt + motion.timeAt(alongM) * SECOND_MS;
  const placeAt = (at: Timestamp): Point => {
    const alongM = alongAt(at);
    const point = detour ? translate(road.pointAt(alongM), detour(alongM)) : road.pointAt(alongM);
    return offsetM
      ? translate(point, vectorAt(road.bearingAt(alongM) + 90, offsetM(alongM)))
      : point;
  };
  const fixAt = (at: Timestamp): Fix => {
    const [before, after] = [
      placeAt(at - GLANCE_S * SECOND_MS),
      placeAt(at + GLANCE_S * SECOND_MS),
    ];
    const speedMps = distanceBetween(before, after) / (2 * GLANCE_S);
    return {
      at,
      ...placeAt(at),
      speedMps,
      headingDeg: bearingOf(vectorBetween(before, after)),
      accuracyM: 5,
    };
  };

  const passes = zones.flatMap((zone, index): TruePass[] => {
    const exitM = roadThrough(zones.slice(0, index + 1)).lengthM;
    const entryM = exitM - roadThrough([zone]).lengthM;
    if (entryM <= fromM || exitM >= toM) return [];

    const [entryAt, exitAt] = [timeAt(entryM), timeAt(exitM)];
    const runningAvgKmh = (at: Timestamp): number =>
      toKmh(
        (zone.lengthM * (alongAt(at) - entryM)) / (exitM - entryM) / ((at - entryAt) / SECOND_MS),
      );
    const avgKmh = runningAvgKmh(exitAt);
    return [{ zoneId: zone.id, entryM, exitM, entryAt, exitAt, avgKmh, runningAvgKmh }];
  });

  return {
    startAt,
    endAt: startAt + motion.durationS * SECOND_MS,
    road,
    alongAt,
    timeAt,
    fixAt,
    fixes: () =>
      Array.from({ length: motion.durationS + 1 }, (_, second) =>
        fixAt(startAt + second * SECOND_MS),
      ),
    passes,
  };
}
