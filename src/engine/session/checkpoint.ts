import * as z from 'zod';

import type { SessionContext } from './context';
import { VEHICLE_CLASSES } from '../zones/limits';

/** Raise it when the context changes meaning: a checkpoint of another version is not resumed. */
export const CHECKPOINT_VERSION = 3;

export interface Checkpoint {
  version: typeof CHECKPOINT_VERSION;
  context: SessionContext;
}

const number = z.number();
const maybe = z.nullable(number);
const flag = z.boolean();
const zoneKey = z.string();
const orNull = <Shape extends z.core.$ZodShape>(shape: Shape) => z.nullable(z.object(shape));

const point = { lat: number, lon: number };
const position = { ...point, at: number, accuracyM: number, headingDeg: maybe };
const fix = z.object({ ...position, speedMps: maybe });
const run = orNull({
  first: fix,
  last: fix,
  stepS: number,
  courseDeg: maybe,
  pivot: z.object(point),
  odometer: z.object({
    errorM: number,
    speedMps: number,
    measuredMps: maybe,
    dd: number,
    dv: number,
    vv: number,
    scatterM2: number,
    steps: number,
  }),
});
const progress = { elapsedS: number, distanceM: number };
const mark = z.object({ ...progress, speedMps: number, doubtM: number });

const checkpointSchema = z.object({
  version: z.literal(CHECKPOINT_VERSION),
  context: z.object({
    options: z.object({
      vehicleClass: z.enum(VEHICLE_CLASSES),
      autoStopHours: z.literal([3, 6, null]),
    }),
    now: number,
    fixAt: maybe,
    belief: z.object({
      run,
      reading: orNull({ ...position, doubtM: number, speedMps: number, isSpeedMeasured: flag }),
      rival: run,
      clockMs: number,
    }),
    place: z.object({
      entry: orNull({ zoneKey, at: number, isConfirmed: flag }),
      visit: orNull({
        zoneKey,
        at: number,
        alongM: number,
        awaySince: maybe,
        evidence: orNull({ dueM: number, lastChanceM: number, watchedM: number, areaM2: number }),
      }),
    }),
    surroundings: orNull({
      nearestM: number,
      ahead: orNull({ zoneKey, distanceM: number, leastM: number, isOnItsRoad: flag }),
    }),
    pass: orNull({
      entryAt: number,
      entryDoubtM: number,
      mark,
      estimate: orNull(progress),
      sampleCount: number,
      speeds: z.object({
        topMps: maybe,
        lowestMps: maybe,
        recentMps: z.tuple([number, number]),
        since: mark,
      }),
    }),
    guidance: z.object({
      status: z.enum(['safe', 'watch', 'over']),
      warning: orNull({ holdKmh: maybe, atS: number, isSpoken: flag }),
      spokenAtS: z.array(number),
      overAtS: maybe,
    }),
    told: z.object({ zoneKey: z.nullable(zoneKey), isBlind: flag }),
    blindForMs: number,
    freshMs: number,
    restingPlace: orNull(point),
    stillForMs: number,
  }),
});

/** Null unless a session can carry on from it. The ten seconds of a summary are not carried on. */
export function parseCheckpoint(json: unknown): Checkpoint | null {
  const { data } = checkpointSchema.safeParse(json);
  return data ? { ...data, context: { ...data.context, summary: null } } : null;
}
