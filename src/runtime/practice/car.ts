import { clamp, SECOND_MS, toMps, type Fix, type Timestamp } from '@/engine';

import type { Chain } from './route';

/** A make-believe car. */
export interface Car {
  at: Timestamp;
  /** From the first camera, in the metres that the cameras count, so a steady 130 averages 130. */
  alongM: number;
  speedKmh: number;
}

/** Firm braking. The engine drops fixes that no real car could give. */
const MAX_CHANGE_KMH_PER_S = 10;
/** Just long enough for the advance alert to be spoken. */
const RUN_UP_S = 5.5;

export const carBeforeEntry = (speedKmh: number, at: Timestamp): Car => ({
  at,
  alongM: -RUN_UP_S * toMps(speedKmh),
  speedKmh,
});

export function driveOneSecond(car: Car, wantedKmh: number): Car {
  const changeKmh = clamp(wantedKmh - car.speedKmh, -MAX_CHANGE_KMH_PER_S, MAX_CHANGE_KMH_PER_S);
  return {
    at: car.at + SECOND_MS,
    alongM: car.alongM + toMps(car.speedKmh + changeKmh / 2),
    speedKmh: car.speedKmh + changeKmh,
  };
}

/** What a perfect receiver in the car reports. */
export function fixOf({ at, alongM, speedKmh }: Car, [first, second]: Chain): Fix {
  const pastFirstM = alongM - first.facts.lengthM;
  const [{ line, facts }, inZoneM] =
    second && pastFirstM > 0 ? [second, pastFirstM] : [first, alongM];
  const onLineM = (inZoneM * line.lengthM) / facts.lengthM;
  return {
    ...line.pointAt(onLineM),
    at,
    speedMps: toMps(speedKmh),
    headingDeg: line.bearingAt(onLineM),
    accuracyM: 5,
  };
}
