/**
 * The hard ways to drive a zone: traffic and detours, then receivers that lie. They are applied in
 * this order, so that the last ones, which change times, also change the lies before them.
 */

import { HOUR_MS, SECOND_MS, toKmh, translate, vectorAt, type Point } from '@/engine';

import { roadThrough } from './journey';
import { displace, type Reading } from './receiver';
import { hump, type Scene, type Twist, type Way } from './scene';
import { during } from './spells';

const GPS_EPOCH_MS = 1024 * 7 * 24 * HOUR_MS;
const GENTLE_BRAKING_MPS2 = 2;
/** Jammers around the Black Sea and the Levant put receivers at an airport. */
const SIMFEROPOL: Point = { lat: 45.04, lon: 33.98 };
const BEIRUT: Point = { lat: 33.82, lon: 35.49 };

/** Brakes in time to drive a stretch of road slowly. */
const slowBetween =
  (fromM: number, toM: number, slowKmh: (timeS: number) => number): Twist['pace'] =>
  (usualKmh, alongM, timeS) => {
    const brakingKmh = toKmh(Math.sqrt(2 * GENTLE_BRAKING_MPS2 * Math.max(0, fromM - alongM)));
    return alongM > toM ? usualKmh : Math.min(usualKmh, Math.max(brakingKmh, slowKmh(timeS)));
  };

/** Creeping, or stopping and going, across a camera. */
function queueAt(cameraM: number, { random }: Scene): Twist {
  const [creepKmh, periodS] = [random.between(4, 20), random.between(20, 90)];
  const movingShare = random.oneOf(1, random.between(0.2, 0.7));
  return {
    pace: slowBetween(
      cameraM - random.between(20, 300),
      cameraM + random.between(20, 300),
      (timeS) => (timeS % periodS <= movingShare * periodS ? creepKmh : 0),
    ),
  };
}

export const TROUBLES = {
  /** Faster in a tunnel than anywhere else. */
  'fast-gap': (scene) => {
    const { lineM, random } = scene;
    const [startM, forS] = [lineM * random.between(0.1, 0.5), random.between(20, 40)];
    const extraKmh = random.between(15, 35);
    let startS = Infinity;
    return {
      ...during(scene, forS, () => [], startM),
      pace: (usualKmh, alongM, timeS) => {
        if (alongM >= startM) startS = Math.min(startS, timeS);
        return timeS >= startS && timeS < startS + forS - 3 ? usualKmh + extraKmh : usualKmh;
      },
    };
  },

  /** A stop at a petrol station well away from the line, by a short lane or a long loop. */
  services: ({ zone, lineM, random }) => {
    const road = roadThrough([zone]);
    const [awayM, halfM] = [random.between(160, 300), random.between(60, 450)];
    const atM = random.between(halfM + 300, lineM - halfM - 100);
    const awayAt = (bearingDeg: number): number =>
      road.locate(translate(road.pointAt(atM), vectorAt(bearingDeg, awayM))).distanceM;
    const rightDeg = road.bearingAt(atM) + 90;
    const sideDeg = awayAt(rightDeg) >= awayAt(rightDeg + 180) ? rightDeg : rightDeg + 180;
    const steepest = (Math.PI * awayM) / (2 * halfM);
    return {
      detour: (alongM) => vectorAt(sideDeg, awayM * hump((alongM - atM) / halfM)),
      pace: slowBetween(atM - halfM, atM + halfM, () => 40 / Math.hypot(1, steepest)),
      stop: { atM, forS: random.between(60, 600) },
    };
  },

  'entry-queue': (scene) => queueAt(0, scene),
  'exit-queue': (scene) => queueAt(scene.lineM, scene),

  /** A few fixes are displaced, together or each its own way, and claim to be good. */
  multipath: (scene) => {
    const { random } = scene;
    const reflect = (): [number, number] => [random.between(0, 360), random.between(30, 200)];
    const shared = random.chance(0.7) ? reflect() : null;
    return during(scene, random.between(2, 8), (fixes) =>
      fixes.map((fix) => displace(fix, ...(shared ?? reflect()))),
    );
  },

  /** The heading is 180° off, for 10 s or throughout. */
  backwards: (scene) => {
    const reverse = (fixes: Reading[]): Reading[] =>
      fixes.map((fix) => ({ ...fix, headingDeg: ((fix.headingDeg ?? 0) + 180) % 360 }));
    return scene.random.chance(0.5) ? { receive: reverse } : during(scene, 10, reverse);
  },

  /** From some point on, every fix is poor and says so. */
  glovebox: ({ lineM, random }) => {
    const startM = random.oneOf(-Infinity, random.between(-1000, 200), random.between(0, lineM));
    const blur = (fix: Reading): Reading => ({
      ...fix,
      ...translate(fix, { east: random.normal(20), north: random.normal(20) }),
      accuracyM: random.between(55, 80),
    });
    return {
      receive: (fixes, { alongAt }) =>
        fixes.map((fix) => (alongAt(fix.takenAt) < startM ? fix : blur(fix))),
    };
  },

  /** The last position is repeated, at speed 0 or with none. */
  frozen: (scene) => {
    const unknown = scene.random.oneOf(0, -1, null);
    return during(scene, scene.random.between(10, 25), (fixes, { lat, lon }) =>
      fixes.map((fix) => ({ ...fix, lat, lon, speedMps: unknown, headingDeg: unknown })),
    );
  },

  /** The first fix after a tunnel carries the position of its mouth, or one a little further. */
  'stale-fix': (scene) => {
    const movedM = scene.random.oneOf(0, scene.random.between(0, 60));
    return during(scene, scene.random.between(10, 70), (fixes, mouth) => {
      const stale = displace(mouth, mouth.headingDeg ?? 0, movedM);
      return fixes.slice(-1).map(({ at, takenAt }) => ({ ...stale, at, takenAt }));
    });
  },

  /** The car is abroad for a while, where it drives on or circles. */
  jammed: (scene) => {
    const { random } = scene;
    const [place, isCircling] = [random.oneOf(SIMFEROPOL, BEIRUT), random.chance(0.5)];
    return during(scene, random.between(10, 120), (fixes, before) =>
      fixes.map((fix, second) => {
        const { lat, lon } = place;
        if (!isCircling) {
          return { ...fix, lat: lat + fix.lat - before.lat, lon: lon + fix.lon - before.lon };
        }
        const headingDeg = (6 * second + 90) % 360;
        return displace({ ...fix, lat, lon, speedMps: 21, headingDeg }, 6 * second, 200);
      }),
    );
  },

  /** A fix every 30 s, as a fleet tracker logs. */
  sparse: ({ lineM, random }) => {
    const phase = Math.floor(random.between(0, 30));
    return {
      fromM: -3500,
      toM: lineM + 3500,
      receive: (fixes) => fixes.filter(({ takenAt }) => (takenAt / SECOND_MS) % 30 === phase),
    };
  },

  /** No speed or heading, and timestamps up to 0.7 s off. */
  jittery: ({ random }) => ({
    receive: (fixes) =>
      fixes.map((fix) => {
        const jitterS = random.between(-0.7, 0.7);
        const at = Math.round(fix.at + jitterS * SECOND_MS);
        return { ...fix, at, jitterS, speedMps: -1, headingDeg: -1 };
      }),
  }),

  /** An old receiver counts weeks from the wrong epoch. */
  rollover: () => ({
    receive: (fixes) => fixes.map((fix) => ({ ...fix, at: fix.at - GPS_EPOCH_MS })),
  }),
} satisfies Record<string, Way>;
