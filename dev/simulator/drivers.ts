/** Drivers who speed, and know of the app only what it says aloud. */

import { clamp, SECOND_MS, toKmh, type Alert } from '@/engine';

import { roadThrough, START_AT } from './journey';
import { createListener } from './listen';
import { createNoise, type Reading } from './receiver';
import type { Scene, Twist, Way } from './scene';

/** The speed that a driver takes up on hearing a phrase, once he has reacted and waited. */
type Response = (alert: Alert) => { speedKmh: number; afterS?: number } | null;

const ACCELERATION_MPS2 = 1;
/** Nobody holds a speed exactly. */
const WAVER_KMH = 1;

/** Keeps to the limit up to some point, then drives 10–40 km/h over it until told otherwise. */
function listening(scene: Scene, respond: Response): Twist {
  const { zone, allZones, vehicleClass, lineM, random } = scene;
  const limitKmh = zone.limits[vehicleClass];
  const road = roadThrough([zone]);
  const [listen, addNoise] = [createListener(allZones, vehicleClass), createNoise(random)];
  const brakingMps2 = random.between(1, 2);
  const fixes: Reading[] = [];

  let hasteFromM = random.chance(0.3) ? -Infinity : random.between(0, lineM);
  let wantedKmh = limitKmh * random.oneOf(1, random.between(0.85, 1));
  let heldKmh = wantedKmh;
  let intentions: { dueS: number; speedKmh: number }[] = [];

  function hear(alert: Alert, timeS: number): void {
    const response = respond(alert);
    if (!response) return;
    const dueS = timeS + Math.round(random.between(2, 6) + (response.afterS ?? 0));
    intentions = [...intentions.filter((earlier) => earlier.dueS < dueS), { ...response, dueS }];
    hasteFromM = Infinity;
  }

  return {
    isObedient: true,
    speedKmh: (_, timeS) => heldKmh + WAVER_KMH * Math.sin(timeS / 3),
    receive: () => fixes,
    eachSecond: (timeS, alongM, speedMps) => {
      const at = START_AT + timeS * SECOND_MS;
      const course = { speedMps, headingDeg: road.bearingAt(alongM), accuracyM: 5 };
      const fix = { ...addNoise({ at, ...road.pointAt(alongM), ...course }), takenAt: at };
      fixes.push(fix);
      for (const alert of listen(fix).flatMap(({ alerts }) => alerts)) hear(alert, timeS);

      if (alongM >= hasteFromM) {
        [wantedKmh, hasteFromM] = [limitKmh + random.between(10, 40), Infinity];
      }
      wantedKmh = intentions.find(({ dueS }) => dueS === timeS)?.speedKmh ?? wantedKmh;
      heldKmh += clamp(wantedKmh - heldKmh, -toKmh(brakingMps2), toKmh(ACCELERATION_MPS2));
    },
  };
}

/** The speed that a phrase asks for. One that names none asks for the limit. */
function askedKmh(alert: Alert, { zone, vehicleClass }: Scene): number | null {
  const limitKmh = zone.limits[vehicleClass];
  if (alert.kind === 'watch') return alert.holdKmh ?? limitKmh;
  return alert.kind === 'over' || alert.kind === 'recovered' ? limitKmh : null;
}

export const DRIVERS = {
  obeys: (scene) =>
    listening(scene, (alert) => {
      const speedKmh = askedKmh(alert, scene);
      return speedKmh === null ? null : { speedKmh };
    }),

  /** Slows down more than asked, and takes each all-clear as leave to speed again. */
  relapses: (scene) =>
    listening(scene, (alert) => {
      const { between } = scene.random;
      const speedKmh = askedKmh(alert, scene);
      if (speedKmh === null) return null;
      return alert.kind === 'recovered'
        ? { speedKmh: speedKmh + between(10, 40), afterS: between(0, 20) }
        : { speedKmh: speedKmh - between(5, 25) };
    }),

  /** Hovers just over the limit, where a voice is most tempted to nag, or drives well over it. */
  ignores: ({ random, around }) => ({
    speedKmh: random.oneOf(around(1.005, 1.03, 0), around(1, 1.03, 0.1), around(1.05, 1.3)),
  }),
} satisfies Record<string, Way>;
