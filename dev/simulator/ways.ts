/** The plain ways in which every zone is driven: good reception, or faults that are easy to see. */

import type { Zone } from '@/engine';

import { meets, type Journey } from './journey';
import { corrupt, type Reading } from './receiver';
import { hump, type Way } from './scene';

const blindBetween =
  (...stretches: [fromM: number, toM: number][]) =>
  (fixes: Reading[], { alongAt }: Journey): Reading[] =>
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
  speeding: ({ around }) => ({ speedKmh: around(1.12, 1.35) }),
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
  }),
  realigned: ({ lineM, random }) => {
    const [middleM, peakM] = [lineM * random.between(0.4, 0.6), random.chance(0.5) ? 105 : -105];
    return { offsetM: (alongM) => peakM * hump((alongM - middleM) / 700) };
  },
  'bad-fixes': ({ random }) => ({ receive: (fixes) => corrupt(fixes, random) }),
  'no-heading': () => ({
    receive: (fixes) => fixes.map((fix) => ({ ...fix, speedMps: -1, headingDeg: -1 })),
  }),
  'joined-late': ({ lineM, random }) => ({
    fromM: lineM * random.between(0.1, 0.7),
    route: 'joins',
  }),
  'turned-off': ({ lineM, random }) => {
    const rampM = lineM * random.between(0.2, 0.5);
    return {
      toM: rampM + 2500,
      offsetM: (alongM) => Math.max(0, alongM - rampM) * 0.35,
      route: 'leaves',
    };
  },
  parallel: ({ random }) => {
    const asideM = random.chance(0.5) ? 60 : -60;
    return { offsetM: () => asideM, route: 'beside' };
  },
  'side-street': ({ random }) => {
    const asideM = random.between(110, 200) * random.oneOf(-1, 1);
    return {
      fromM: -random.between(500, 1000),
      toM: random.between(-50, 100),
      speedKmh: random.between(30, 70),
      offsetM: () => asideM,
      route: 'apart',
    };
  },
  chain: ({ zone, allZones }) => ({ zones: chainFrom(zone, allZones) }),
} satisfies Record<string, Way>;
