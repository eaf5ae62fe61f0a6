import {
  createPlayback,
  SECOND_MS,
  ZoneIndex,
  type Fix,
  type PlaybackStep,
  type Zone,
} from '@/engine';

import type { Journey } from './journey';
import type { Random } from './random';
import { createNoise } from './receiver';

/** Drives a journey with a receiver that gives a fix only as often as the engine asks for one. */
export function driveAtAskedRate(
  journey: Journey,
  zones: readonly Zone[],
  random: Random,
): (PlaybackStep & { fix: Fix })[] {
  const play = createPlayback(new ZoneIndex(zones), 'car');
  const addNoise = createNoise(random);
  const steps = [];
  for (let at = journey.startAt, intervalS = 1; at <= journey.endAt; at += intervalS * SECOND_MS) {
    const fix = addNoise(journey.fixAt(at));
    const step = play(fix);
    intervalS = step.view?.gpsIntervalS ?? intervalS;
    steps.push({ ...step, fix });
  }
  return steps;
}
