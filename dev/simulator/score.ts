/** Judges the engine against the simulator's physics. */

import { combinations, quantile } from 'simple-statistics';

import { secondsBetween, VEHICLE_CLASSES, type VehicleClass, type Zone } from '@/engine';

import { checkAdvice, checkCalm } from './checks/advice';
import { checkTrip, runningErrors } from './checks/figures';
import { describePhrase, hear, phrasesIn, type Fault, type Hearing } from './checks/hearing';
import { checkPass } from './checks/passes';
import { checkRoute } from './checks/route';
import { driveZone, type Kind, type Recipe } from './drive';
import { DRIVERS } from './drivers';
import { evidenceOf } from './evidence';
import type { Medium } from './listen';
import { QUIRKS } from './quirks';
import { TROUBLES } from './troubles';
import { WAYS } from './ways';

export interface Verdict {
  recipe: Recipe;
  faults: Fault[];
  /** All that the driver heard. */
  phrases: string[];
  /** How many zones were driven from camera to camera. */
  passes: number;
  /** Whether the cameras would find the first of them over the limit. */
  endsOver: boolean;
  /** One for each of them that was saved. */
  finalErrorsKmh: number[];
  runningErrorsKmh: number[];
  entryDelaysS: number[];
}

export interface Scorecard {
  drives: number;
  /** One line for each drive that went wrong. */
  failures: string[];
  /** How many drives had each kind of fault. */
  faults: Record<string, number>;
  /** How many drives truly ended over the limit, whether or not any advice could have helped. */
  endedOver: number;
  shareRight: number;
  shareMeasured: number;
  finalErrorP95Kmh: number;
  runningErrorP95Kmh: number;
  entryDelayMedianS: number;
}

const atATime = (kinds: object, count: number): Kind[][] =>
  combinations(Object.keys(kinds) as Kind[], count);

export const SUITES = {
  plain: atATime(WAYS, 1),
  hard: atATime(TROUBLES, 1),
  pairs: atATime(TROUBLES, 2),
  quirks: atATime(QUIRKS, 1),
  drivers: atATime(DRIVERS, 1),
};

/** Each mix of kinds in each zone: by car, or in every class where it is the driver who is tried. */
export const recipesFor = (
  mixes: readonly (readonly Kind[])[],
  zones: readonly Zone[],
  seed: number,
  classes?: readonly VehicleClass[],
): Recipe[] =>
  mixes.flatMap((kinds) =>
    (
      classes ?? (kinds.some((kind) => kind in DRIVERS) ? VEHICLE_CLASSES : ['car' as const])
    ).flatMap((vehicleClass) => zones.map((zone) => ({ zone, kinds, vehicleClass, seed }))),
  );

export function judge(hearing: Hearing, zones: readonly Zone[]): Verdict {
  const { drive } = hearing;
  const { zone, kinds, vehicleClass, seed } = drive;
  const passes = drive.route === 'through' ? drive.journey.passes : [];
  const verdict: Verdict = {
    recipe: { zone, kinds, vehicleClass, seed },
    faults: [...checkRoute(hearing, zones), ...checkCalm(hearing)],
    phrases: hearing.phrases.map(describePhrase),
    passes: passes.length,
    endsOver: Math.round(passes[0]?.avgKmh ?? 0) > zone.limits[vehicleClass],
    finalErrorsKmh: [],
    runningErrorsKmh: [],
    entryDelaysS: [],
  };

  for (const truth of passes) {
    const pass = evidenceOf(truth, hearing.witnesses, drive.journey);
    const phrases = phrasesIn(pass.zoneId, hearing);
    const running = runningErrors(pass, hearing);
    verdict.faults.push(
      ...checkPass(pass, hearing),
      ...checkAdvice(pass, phrases, hearing),
      ...running.flatMap(({ fault }) => (fault ? [fault] : [])).slice(0, 1),
    );
    verdict.runningErrorsKmh.push(...running.map(({ errorKmh }) => errorKmh));
    if (phrases[0]) verdict.entryDelaysS.push(secondsBetween(pass.entryAt, phrases[0].at));

    const trip = hearing.trips.find(({ zoneId }) => zoneId === pass.zoneId);
    if (!trip) continue;
    verdict.faults.push(...checkTrip(trip, pass, hearing));
    verdict.finalErrorsKmh.push(Math.abs(trip.avgKmh - pass.avgKmh));
  }
  return verdict;
}

export const examine = (
  recipe: Recipe,
  zones: readonly Zone[],
  medium: Medium = 'phone',
): Verdict => judge(hear(driveZone(recipe, zones), zones, medium), zones);

/** Begins with the arguments of `npm run simulate` that drive it again. */
function describeFailure({ recipe: { kinds, zone, vehicleClass, seed }, faults }: Verdict): string {
  const causes = faults.map(([kind, detail]) => (detail ? `${kind} (${detail})` : kind));
  return `${kinds.join('+')} -z ${zone.id} -v ${vehicleClass} -s ${seed}: ${causes.join('; ')}`;
}

export function tally(verdicts: readonly Verdict[]): Scorecard {
  const failed = verdicts.filter((verdict) => verdict.faults.length > 0);
  const faults: Record<string, number> = {};
  for (const verdict of failed) {
    for (const kind of new Set(verdict.faults.map(([each]) => each))) {
      faults[kind] = (faults[kind] ?? 0) + 1;
    }
  }
  const finalErrorsKmh = verdicts.flatMap((verdict) => verdict.finalErrorsKmh);
  const at = (share: number, values: number[]): number =>
    values.length > 0 ? quantile(values, share) : NaN;
  return {
    drives: verdicts.length,
    failures: failed.map(describeFailure),
    faults,
    endedOver: verdicts.filter(({ endsOver }) => endsOver).length,
    shareRight: 1 - failed.length / verdicts.length,
    shareMeasured: finalErrorsKmh.length / verdicts.reduce((sum, { passes }) => sum + passes, 0),
    finalErrorP95Kmh: at(0.95, finalErrorsKmh),
    runningErrorP95Kmh: at(
      0.95,
      verdicts.flatMap((verdict) => verdict.runningErrorsKmh),
    ),
    entryDelayMedianS: at(
      0.5,
      verdicts.flatMap((verdict) => verdict.entryDelaysS),
    ),
  };
}

export const scoreEngine = (
  recipes: readonly Recipe[],
  zones: readonly Zone[],
  medium?: Medium,
): Scorecard => tally(recipes.map((recipe) => examine(recipe, zones, medium)));
