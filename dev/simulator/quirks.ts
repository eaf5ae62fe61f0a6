/** Further habits of receivers and loggers, beside the troubles that drivers report most. */

import { HOUR_MS, MINUTE_MS, SECOND_MS, secondsBetween } from '@/engine';

import { displace } from './receiver';
import type { Way } from './scene';
import { during } from './spells';

export const QUIRKS = {
  /** No fixes for minutes. */
  outage: (scene) => during(scene, scene.random.between(40, 240), () => []),

  /** In a tunnel the receiver carries on in a straight line, ever less sure, and then gives up. */
  coasting: (scene) => {
    const coastS = scene.random.between(5, 30);
    return during(scene, coastS + scene.random.oneOf(0, 20), (fixes, mouth) =>
      fixes.flatMap(({ at, takenAt }) => {
        const afterS = secondsBetween(mouth.takenAt, takenAt);
        const guess = displace(mouth, mouth.headingDeg ?? 0, (mouth.speedMps ?? 0) * afterS);
        return afterS > coastS ? [] : { ...guess, at, takenAt, accuracyM: 5 + 1.5 * afterS };
      }),
    );
  },

  /** Without satellites, the phone now and then gives the place of a mast or a Wi-Fi router. */
  network: (scene) => {
    const { between, oneOf } = scene.random;
    const [bearingDeg, awayM] = [between(0, 360), between(100, 3000)];
    const guessed = { speedMps: 0, headingDeg: 0, accuracyM: oneOf(30, 100, 1500) };
    return during(scene, between(15, 55), (fixes, before) => {
      const mast = displace(before, bearingDeg, awayM);
      return fixes
        .filter((_, second) => second % 5 === 4)
        .map(({ at, takenAt }) =>
          displace({ ...mast, ...guessed, at, takenAt }, between(0, 360), between(0, 15)),
        );
    });
  },

  /** The first fixes are the last ones of an earlier drive. */
  'cold-start': ({ random: { between, oneOf } }) => {
    const [count, bearingDeg, awayM] = [between(1, 8), between(0, 360), between(300, 50_000)];
    const ageMs = oneOf(0, 5 * HOUR_MS);
    return {
      receive: (fixes) =>
        fixes.map((fix, index) =>
          index < count ? { ...displace(fix, bearingDeg, awayM), at: fix.at - ageMs } : fix,
        ),
    };
  },

  /** The position freezes, while the last speed and heading stand. */
  stuck: (scene) =>
    during(scene, scene.random.between(5, 40), (fixes, before) =>
      fixes.map(({ at, takenAt }) => ({ ...before, at, takenAt })),
    ),

  /** The worse of real phones run up to 23 m ahead or behind, 95% of the time. */
  wandering: ({ random }) => {
    const kept = Math.exp(-1 / 18);
    let aheadM = 0;
    return {
      receive: (fixes) =>
        fixes.map((fix) => {
          aheadM = aheadM * kept + random.normal(12 * Math.sqrt(1 - kept * kept));
          return displace(fix, fix.headingDeg ?? 0, aheadM);
        }),
    };
  },

  /** Android reports 0 for a speed or a heading that it does not know. */
  zeroes: ({ random }) => {
    const zeroes = random.oneOf<object>(
      { headingDeg: 0 },
      { speedMps: 0 },
      { speedMps: 0, headingDeg: 0 },
    );
    return { receive: (fixes) => fixes.map((fix) => ({ ...fix, ...zeroes })) };
  },

  /** A logger that keeps four decimals, which is 11 m, and nothing else. */
  rounded: () => ({
    receive: (fixes) =>
      fixes.map((fix) => ({
        ...fix,
        lat: Number(fix.lat.toFixed(4)),
        lon: Number(fix.lon.toFixed(4)),
        speedMps: null,
        headingDeg: null,
        accuracyM: null,
      })),
  }),

  /** A phone that saves power gives fixes at uneven intervals. */
  patchy: ({ lineM, random }) => {
    const share = 1 / random.oneOf(2, 5, 10);
    return {
      fromM: -3000,
      toM: lineM + 3000,
      receive: (fixes) => fixes.filter(() => random.chance(share)),
    };
  },

  /** The clock that stamps the fixes is corrected, in or near the zone. */
  'clock-step': ({ lineM, random }) => {
    const atM = random.between(-300, lineM + 300);
    const sizeMs = random.oneOf(18 * SECOND_MS, 3 * MINUTE_MS, HOUR_MS) * random.oneOf(-1, 1);
    return {
      receive: (fixes, { alongAt }) =>
        fixes.map((fix) => (alongAt(fix.takenAt) < atM ? fix : { ...fix, at: fix.at + sizeMs })),
    };
  },
} satisfies Record<string, Way>;
