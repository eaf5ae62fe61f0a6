import { median, quantile } from 'simple-statistics';

import { createPlayback, secondsBetween, ZoneIndex, type Trip, type Zone } from '@/engine';

import { chainFrom, driveZone, WAYS, type SimulatedDrive, type WayName } from './ways';

interface DriveScore {
  faults: string[];
  finalErrorsKmh: number[];
  runningErrorsKmh: number[];
  entryDelaysS: number[];
}

export interface Scorecard {
  drives: number;
  /** One line for each drive that went wrong. */
  failures: string[];
  shareRight: number;
  finalErrorP95Kmh: number;
  runningErrorP95Kmh: number;
  entryDelayMedianS: number;
}

const SETTLING_M = 1000;

function scoreDrive(
  zone: Zone,
  zones: readonly Zone[],
  index: ZoneIndex,
  drive: SimulatedDrive,
): DriveScore {
  const { fixes, passes, conduct, outcome } = drive;
  const score: DriveScore = {
    faults: [],
    finalErrorsKmh: [],
    runningErrorsKmh: [],
    entryDelaysS: [],
  };
  const seen = { entered: false, notMeasured: false, warned: false, trips: [] as Trip[] };
  // A drive may rightly begin in the zone before a shared camera, and run out into the one after.
  const judged = new Set([zone.id, ...passes.map((pass) => pass.zoneId)]);
  const onward = outcome === 'nothing' ? [] : chainFrom(zone, zones);

  for (const { view, effects } of fixes.map(createPlayback(index, 'car'))) {
    for (const effect of effects) if (effect.type === 'trip') seen.trips.push(effect.trip);
    if (view?.state === 'notMeasured' && judged.has(view.zone.id)) seen.notMeasured = true;
    if (view?.state !== 'inZone') continue;
    if (!judged.has(view.zone.id)) {
      if (!onward.some(({ id }) => id === view.zone.id)) score.faults = [`entered ${view.zone.id}`];
      continue;
    }

    const { figures, fixAt } = view;
    seen.entered = true;
    seen.warned ||= figures.status !== 'safe';
    const truth = passes.find((pass) => pass.zoneId === view.zone.id);
    if (!truth || fixAt === null) continue;
    if (view.zone.lengthM - figures.remainingM > SETTLING_M) {
      score.runningErrorsKmh.push(Math.abs(figures.avgKmh - truth.runningAvgKmh(fixAt)));
    }
    if (effects.some((effect) => effect.type === 'alert' && effect.alert.kind === 'entry')) {
      score.entryDelaysS.push(secondsBetween(truth.entryAt, fixAt));
    }
  }

  const ids = (list: { zoneId: string }[]): string => list.map((each) => each.zoneId).join();
  const checks = {
    'wrong trips': ids(seen.trips) === ids(passes),
    'wrong entry': seen.entered === (outcome === 'trips' || outcome === 'entryOnly'),
    'wrong "not measured"': seen.notMeasured === (outcome === 'notMeasured'),
    'wrong warning': conduct === 'either' || seen.warned === (conduct === 'speeding'),
  };
  score.faults.push(
    ...Object.entries(checks).flatMap(([fault, isRight]) => (isRight ? [] : fault)),
  );
  score.finalErrorsKmh = seen.trips.flatMap((trip, at) =>
    passes[at] ? Math.abs(trip.avgKmh - passes[at].avgKmh) : [],
  );
  return score;
}

const WAY_NAMES = Object.keys(WAYS) as WayName[];

/** Every zone, driven in each of the ways. */
export function* simulateAll(
  zones: readonly Zone[],
  seed: number,
): Generator<{ name: string; zone: Zone; drive: SimulatedDrive }> {
  for (const [wayNumber, way] of WAY_NAMES.entries()) {
    for (const [zoneNumber, zone] of zones.entries()) {
      const driveSeed = (seed * 100 + wayNumber) * 1000 + zoneNumber;
      yield {
        name: `${zone.id}, ${way}, seed ${driveSeed}`,
        zone,
        drive: driveZone(zone, zones, way, driveSeed),
      };
    }
  }
}

/** Judges the engine against the simulator's physics. */
export function scoreEngine(zones: readonly Zone[], seed: number): Scorecard {
  const index = new ZoneIndex(zones);
  const scores = Array.from(simulateAll(zones, seed), ({ name, zone, drive }) => ({
    name,
    ...scoreDrive(zone, zones, index, drive),
  }));

  const failures = scores
    .filter(({ faults }) => faults.length > 0)
    .map(({ name, faults }) => `${name}: ${faults.join(', ')}`);
  const all = (key: Exclude<keyof DriveScore, 'faults'>): number[] => {
    const values = scores.flatMap((score) => score[key]);
    return values.length > 0 ? values : [0];
  };
  return {
    drives: scores.length,
    failures,
    shareRight: 1 - failures.length / scores.length,
    finalErrorP95Kmh: quantile(all('finalErrorsKmh'), 0.95),
    runningErrorP95Kmh: quantile(all('runningErrorsKmh'), 0.95),
    entryDelayMedianS: median(all('entryDelaysS')),
  };
}
