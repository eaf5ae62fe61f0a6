/** The practice drive's script: a safe start, an overtaking, the warning, and obeying it. */

import { SECOND_MS, toMps, type DriveView } from '@/engine';

import { speedToHold } from '../zoneView';

/** What the viewer is told about the moment. */
export type Hint =
  'ahead' | 'safe' | 'overtaking' | 'slowDown' | 'obeying' | 'tooLate' | 'yourTurn';

/** The lesson's car starts this far under the limit, and overtakes this far over it. */
export const SWING_KMH = 20;
/** Of the zone's length. */
const OVERTAKE_FROM = 0.2;
/** Time to read the hint, and within the 7 s that the speed to hold allows. */
const REACTION_MS = 6 * SECOND_MS;
/** From camera to camera, on the viewer's clock. */
const ZONE_S = 50;

/** Drives the car, until the viewer takes over. */
export class Instructor {
  step: 'safe' | 'overtaking' | 'obeying' = 'safe';
  private warnedAt: number | null = null;

  constructor(
    private readonly lengthM: number,
    private readonly limitKmh: number,
  ) {}

  /** How much faster than real time it runs, so that a truck's lesson is as short as a car's. */
  get pace(): number {
    return this.step === 'overtaking' ? 1 : this.lengthM / toMps(this.limitKmh) / ZONE_S;
  }

  /** The speed to set now, or null to go on as before. */
  steer(view: DriveView): number | null {
    if (view.state !== 'inZone' || view.fixAt === null) return null;
    const holdKmh = speedToHold(view);
    if (holdKmh !== null) {
      this.warnedAt ??= view.fixAt;
      if (view.fixAt - this.warnedAt < REACTION_MS) return null;
      this.step = 'obeying';
      return holdKmh;
    }
    const share = 1 - view.figures.remainingM / this.lengthM;
    if (this.step !== 'safe' || share < OVERTAKE_FROM) return null;
    this.step = 'overtaking';
    return this.limitKmh + SWING_KMH;
  }
}

export function hintFor(view: DriveView, setKmh: number, instructor: Instructor | null): Hint {
  if (view.state !== 'inZone') return 'ahead';
  const holdKmh = speedToHold(view);
  if (holdKmh !== null) return setKmh > holdKmh ? 'slowDown' : 'obeying';
  return view.figures.status === 'safe' ? (instructor?.step ?? 'yourTurn') : 'tooLate';
}
