import { median } from 'simple-statistics';

import { distanceBetween, secondsBetween, toMps, type Fix } from '@/engine';

import type { FixListener, Stage, Warn } from './types';

/** In m/s. */
export const SPEED_UNITS = { 'km/h': toMps(1), mph: toMps(1.609344), knots: toMps(1.852) };

/** Long enough to drown the scatter of positions, and brief enough to be driven straight. */
const MIN_STRETCH_M = 60;
const MAX_STRETCH_S = 35;
const MIN_STRETCHES = 5;
const ENOUGH_STRETCHES = 50;
/** Miles and knots are 15% apart. */
const TOLERANCE = 0.07;
/** A day of standing still, at one fix a second. */
const MAX_HELD_FIXES = 86_400;

/**
 * Many logs say "speed" and mean km/h. This holds back the first fixes until their positions show
 * which unit their speeds are in, and then hands on every fix in m/s.
 */
export class SpeedUnitCheck implements Stage<Fix> {
  private held: Fix[] = [];
  private stretchStart: Fix | undefined;
  /** For each stretch, the speed driven over the speed written. */
  private readonly ratios: number[] = [];
  private scale: number | undefined;

  constructor(
    private readonly onFix: FixListener,
    private readonly warn: Warn,
  ) {}

  write(fix: Fix): void {
    const { speedMps } = fix;
    if (this.scale !== undefined) {
      this.onFix({ ...fix, speedMps: speedMps && speedMps * this.scale });
      return;
    }
    if (!speedMps && this.held.length === 0) {
      this.onFix(fix);
      return;
    }

    this.held.push(fix);
    this.measure(fix);
    if (this.ratios.length >= ENOUGH_STRETCHES || this.held.length >= MAX_HELD_FIXES) this.end();
  }

  end(): void {
    this.scale ??= this.decide();
    for (const fix of this.held) this.write(fix);
    this.held = [];
  }

  private measure(fix: Fix): void {
    const start = (this.stretchStart ??= fix);
    const distanceM = distanceBetween(start, fix);
    if (distanceM < MIN_STRETCH_M) return;

    const durationS = secondsBetween(start.at, fix.at);
    if (start.speedMps && fix.speedMps && durationS > 0 && durationS <= MAX_STRETCH_S) {
      this.ratios.push(distanceM / durationS / ((start.speedMps + fix.speedMps) / 2));
    }
    this.stretchStart = fix;
  }

  private decide(): number {
    const ratio = this.ratios.length < MIN_STRETCHES ? 1 : median(this.ratios);
    const unit = Object.entries(SPEED_UNITS).find(
      ([, mps]) => Math.abs(ratio / mps - 1) <= TOLERANCE,
    );
    if (!unit) return 1;

    const [name, mps] = unit;
    this.warn(`the speeds were read as ${name}, since that is what the positions show`);
    return mps;
  }
}
