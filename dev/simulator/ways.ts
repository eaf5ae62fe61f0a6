/** The thirteen ways in which every zone is driven. */

import { clamp, isMotorway, type Fix, type Zone } from '@/engine';

import { meets, roadThrough, simulate, type Journey, type Plan, type TruePass } from './journey';
import { createRandom, type Random } from './random';
import { corrupt, createNoise } from './receiver';

export interface Expectation {
  /** `lawful` must never be warned, and `speeding` must be. */
  conduct: 'lawful' | 'speeding' | 'either';
  /** Whether the drive makes its trips, only enters, is only "not measured", or touches no zone. */
  outcome: 'trips' | 'entryOnly' | 'notMeasured' | 'nothing';
}

export interface SimulatedDrive extends Expectation {
  fixes: Fix[];
  passes: TruePass[];
}

interface Scene {
  zone: Zone;
  allZones: readonly Zone[];
  lineM: number;
  random: Random;
  /** A speed that wanders around a share of the highest lawful average. */
  around: (low: number, high: number, wander?: number) => Plan['speedKmh'];
}

type Way = (
  scene: Scene,
) => Partial<Plan & Expectation> & { receive?: (fixes: Fix[], journey: Journey) => Fix[] };

const blindBetween =
  (...stretches: [fromM: number, toM: number][]) =>
  (fixes: Fix[], { alongAt }: Journey): Fix[] =>
    fixes.filter(({ at }) =>
      stretches.every(([fromM, toM]) => alongAt(at) < fromM || alongAt(at) > toM),
    );

/** The zone and those that follow it camera to camera. */
export function chainFrom(zone: Zone, allZones: readonly Zone[]): Zone[] {
  const next = allZones.find((other) => meets(zone, other) && !meets(other, zone));
  return next ? [zone, ...chainFrom(next, allZones)] : [zone];
}

export const WAYS = {
  lawful: () => ({}),
  cruise: ({ around }) => ({ speedKmh: around(0.99, 0.99, 0) }),
  speeding: ({ around }) => ({ speedKmh: around(1.12, 1.35), conduct: 'speeding' }),
  tunnel: ({ lineM }) => {
    const halfM = Math.min(1250, lineM / 4);
    return { receive: blindBetween([lineM / 2 - halfM, lineM / 2 + halfM]) };
  },
  'blind-cameras': ({ lineM, random }) => ({
    receive: blindBetween(
      [-random.between(40, 250), random.between(40, 250)],
      [lineM - random.between(40, 510), lineM + random.between(40, 250)],
    ),
  }),
  'rest-stop': ({ lineM, random, around }) => ({
    speedKmh: around(1.05, 1.25),
    stop: { atM: lineM / 2, forS: random.between(120, 1200) },
    conduct: 'either',
  }),
  realigned: ({ lineM, random }) => {
    const [middleM, peakM] = [lineM * random.between(0.4, 0.6), random.chance(0.5) ? 105 : -105];
    const phase = (alongM: number): number => clamp((alongM - middleM) / 700, -1, 1);
    return { offsetM: (alongM) => (peakM * (1 + Math.cos(Math.PI * phase(alongM)))) / 2 };
  },
  'bad-fixes': ({ random }) => ({ receive: (fixes) => corrupt(fixes, random) }),
  'no-heading': () => ({
    receive: (fixes) => fixes.map((fix) => ({ ...fix, speedMps: -1, headingDeg: -1 })),
  }),
  'joined-late': ({ lineM, random }) => ({
    fromM: lineM * random.between(0.1, 0.7),
    outcome: 'notMeasured',
  }),
  'turned-off': ({ lineM, random }) => {
    const rampM = lineM * random.between(0.2, 0.5);
    return {
      toM: rampM + 2500,
      offsetM: (alongM) => Math.max(0, alongM - rampM) * 0.35,
      outcome: 'entryOnly',
    };
  },
  parallel: ({ random }) => {
    const asideM = random.chance(0.5) ? 60 : -60;
    return { offsetM: () => asideM, outcome: 'nothing' };
  },
  chain: ({ zone, allZones }) => ({ zones: chainFrom(zone, allZones) }),
} satisfies Record<string, Way>;

export type WayName = keyof typeof WAYS;

export function driveZone(
  zone: Zone,
  allZones: readonly Zone[],
  name: WayName,
  seed: number,
): SimulatedDrive {
  const random = createRandom(seed);
  const lineM = roadThrough([zone]).lengthM;
  // Where the counted length exceeds the road's, the highest lawful speed is below the limit.
  const lawfulKmh = Math.min(
    ...(name === 'chain' ? chainFrom(zone, allZones) : [zone]).map(
      (each) => (each.limits.car * roadThrough([each]).lengthM) / each.lengthM,
    ),
  );
  const around: Scene['around'] = (low, high, wander = 0.06) => {
    const [share, periodS, phase] = [
      random.between(low, high),
      random.between(60, 180),
      random.between(0, 7),
    ];
    return (_, timeS) =>
      lawfulKmh * share * (1 + wander * Math.sin((2 * Math.PI * timeS) / periodS + phase));
  };

  const way: ReturnType<Way> = WAYS[name]({ zone, allZones, lineM, random, around });
  const { conduct = 'lawful', outcome = 'trips', receive, ...plan } = way;
  const laneM = random.between(0, isMotorway(zone.road) ? 20 : 4);
  const journey = simulate({
    zones: [zone],
    speedKmh: around(0.65, 0.92),
    fromM: -random.between(1400, 1600),
    offsetM: () => laneM,
    ...plan,
  });
  const noisy = journey.fixes().map(createNoise(random));
  const fixes = receive?.(noisy, journey) ?? noisy;
  return { fixes, passes: outcome === 'trips' ? journey.passes : [], conduct, outcome };
}
