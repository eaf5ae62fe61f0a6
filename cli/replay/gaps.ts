import {
  distanceBetween,
  isInCoverage,
  MAX_GAP_S,
  secondsBetween,
  toKmh,
  type Fix,
} from '@/engine';

/** Slower, a step is a parked receiver's drift or the pause between two drives. Faster, a jump. */
const DRIVING_KMH = { from: 15, to: 250 };
/** About the length of the shortest zone. */
const ZONE_M = 2000;

/** Sums up how much of a drive in Bulgaria lies in gaps too long to time a camera across. */
export class Gaps {
  drivenM = 0;
  unseenM = 0;
  /** Whether the last fix ended a pause, in which the logger was off and the car stayed put. */
  hasPaused = false;
  private previous: Fix | undefined;

  get couldHideZone(): boolean {
    return this.unseenM >= ZONE_M;
  }

  get areMostOfDrive(): boolean {
    return this.couldHideZone && this.unseenM > this.drivenM / 2;
  }

  add(fix: Fix): void {
    if (!isInCoverage(fix)) return;
    const { previous = fix } = this;
    this.previous = fix;

    const [stepM, stepS] = [distanceBetween(previous, fix), secondsBetween(previous.at, fix.at)];
    const speedKmh = toKmh(stepM / stepS);
    this.hasPaused = stepS > MAX_GAP_S && speedKmh < DRIVING_KMH.from;
    if (!(speedKmh >= DRIVING_KMH.from && speedKmh <= DRIVING_KMH.to)) return;
    this.drivenM += stepM;
    if (stepS > MAX_GAP_S) this.unseenM += stepM;
  }
}
