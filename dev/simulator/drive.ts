/** Puts a drive together from one or more kinds. */

import { str as hashOf } from 'crc-32';

import { isMotorway, type VehicleClass, type Zone } from '@/engine';

import { DRIVERS } from './drivers';
import { roadThrough, simulate, type Journey } from './journey';
import { QUIRKS } from './quirks';
import { createRandom } from './random';
import { createNoise, type Reading } from './receiver';
import type { Route, Scene, Way } from './scene';
import { TROUBLES } from './troubles';
import { chainFrom, WAYS } from './ways';

const KINDS = { ...WAYS, ...DRIVERS, ...QUIRKS, ...TROUBLES };

export type Kind = keyof typeof KINDS;
export const KIND_NAMES = Object.keys(KINDS) as Kind[];

/** All that decides a drive: the same recipe always gives the same fixes. */
export interface Recipe {
  zone: Zone;
  kinds: readonly Kind[];
  vehicleClass: VehicleClass;
  seed: number;
}

export interface SimulatedDrive extends Recipe {
  journey: Journey;
  fixes: Reading[];
  route: Route;
  isObedient: boolean;
  /** The highest speed along the road that can never make the average too high. */
  lawfulKmh: number;
}

export function driveZone(recipe: Recipe, allZones: readonly Zone[]): SimulatedDrive {
  const { zone, kinds, vehicleClass, seed } = recipe;
  const names = KIND_NAMES.filter((name) => kinds.includes(name));
  const random = createRandom(hashOf([zone.id, ...names, vehicleClass, seed].join()));
  // Where the counted length exceeds the road's, the highest lawful speed is below the limit.
  const lawfulKmh = Math.min(
    ...(kinds.includes('chain') ? chainFrom(zone, allZones) : [zone]).map(
      (each) => (each.limits[vehicleClass] * roadThrough([each]).lengthM) / each.lengthM,
    ),
  );
  const around: Scene['around'] = (low, high, wander = 0.06) => {
    const share = random.between(low, high);
    const [periodS, phase] = [random.between(60, 180), random.between(0, 7)];
    return (_, timeS) =>
      lawfulKmh * share * (1 + wander * Math.sin((2 * Math.PI * timeS) / periodS + phase));
  };

  const lineM = roadThrough([zone]).lengthM;
  const scene = { zone, allZones, vehicleClass, lineM, random, around };
  const twists = names.map((name) => (KINDS[name] as Way)(scene));
  const twist = twists.reduce((all, each) => ({ ...all, ...each }), {});
  const ends = (key: 'fromM' | 'toM', usualM: number): number[] =>
    twist[key] === undefined ? [usualM] : twists.flatMap((each) => each[key] ?? []);

  // Trouble can hide a speeder's average as well as inflate that of a driver just under the limit.
  const [calm, cruising, speeding] = [around(0.65, 0.92), around(0.98, 0.98, 0), around(1.1, 1.22)];
  const isTroubled = names.some((name) => name in TROUBLES || name in QUIRKS);
  const usual = twist.speedKmh ?? (isTroubled ? random.oneOf(calm, cruising, speeding) : calm);
  const laneM = random.between(0, isMotorway(zone.road) ? 20 : 4);
  const { zones = [zone], route = 'through', isObedient = false } = twist;
  const startsM = ends('fromM', -1400);
  const journey = simulate({
    zones,
    offsetM: twist.eachSecond ? undefined : () => laneM,
    ...twist,
    fromM:
      (route === 'joins' ? Math.max(...startsM) : Math.min(...startsM)) - random.between(0, 100),
    toM: Math.max(...ends('toM', lineM + 1200)) + roadThrough(zones).lengthM - lineM,
    speedKmh: (alongM, timeS) =>
      twists.reduce(
        (speedKmh, { pace }) => pace?.(speedKmh, alongM, timeS) ?? speedKmh,
        typeof usual === 'number' ? usual : usual(alongM, timeS),
      ),
  });

  const addNoise = createNoise(random);
  const fixes = twists.reduce<Reading[]>(
    (received, { receive }) => receive?.(received, journey) ?? received,
    journey.fixes().map((fix) => ({ ...addNoise(fix), takenAt: fix.at })),
  );
  return { ...recipe, journey, fixes, route, isObedient, lawfulKmh };
}
