import { mean, median } from 'simple-statistics';

import { distanceBetween, secondsBetween, toMps, type Fix } from '@/engine';

import type { FixListener, Stage, Warn } from './types';

/** In m/s. */
export const SPEED_UNITS = { 'km/h': toMps(1), mph: toMps(1.609344), knots: toMps(1.852) };

/** Long enough to drown the scatter of positions, and brief enough to be driven straight. */
const MIN_STRETCH_M = 60;
const MAX_STRETCH_S = 35;
/** A parked receiver wanders, and writes speeds up to about this. */
const MIN_WRITTEN_SPEED = 3;
const MIN_STRETCHES = 5;
const ENOUGH_STRETCHES = 50;
/** Bends and lag explain less than this, and the nearest other unit is off by 1.9. */
const MAX_HONEST_RATIO = 1.5;
/** Miles and knots are 15% apart. */
const TOLERANCE = 0.07;
/** A day of standing still, at one fix a second. */
const MAX_HELD_FIXES = 86_400;

/**
 * Many logs say "speed" and mean km/h. This holds back the first fixes until their positions show
 * which unit their speeds are in, and then hands on every fix in m/s.
 */
export class SpeedUnitCheck implements Stage<Fix> {
  private readonly held: Fix[] = [];
  private stretchStart: Fix | undefined;
  /** For each stretch, the speed driven over the speed written. */
  private readonly ratios: number[] = [];
  /** Null if the speeds are in no known unit, and undefined until that is decided. */
  private scale: number | null | undefined;

  constructor(
    private readonly onFix: FixListener,
    private readonly warn: Warn,
  ) {}

  write(fix: Fix): void {
    const { scale } = this;
    if (scale === undefined) {
      this.hold(fix);
      return;
    }
    const speedMps = scale === null || fix.speedMps === null ? null : fix.speedMps * scale;
    this.onFix({ ...fix, speedMps });
  }

  end(): void {
    if (this.scale !== undefined) return;
    this.scale = this.decide();
    for (const fix of this.held.splice(0)) this.write(fix);
  }

  private hold(fix: Fix): void {
    this.held.push(fix);
    this.measure(fix);
    if (this.ratios.length >= ENOUGH_STRETCHES || this.held.length >= MAX_HELD_FIXES) this.end();
  }

  private measure(fix: Fix): void {
    const start = (this.stretchStart ??= fix);
    const distanceM = distanceBetween(start, fix);
    if (distanceM < MIN_STRETCH_M) return;

    const durationS = secondsBetween(start.at, fix.at);
    const written = [start.speedMps ?? 0, fix.speedMps ?? 0];
    if (Math.min(...written) >= MIN_WRITTEN_SPEED && durationS > 0 && durationS <= MAX_STRETCH_S) {
      this.ratios.push(distanceM / durationS / mean(written));
    }
    this.stretchStart = fix;
  }

  private decide(): number | null {
    const ratio = this.ratios.length < MIN_STRETCHES ? 1 : median(this.ratios);
    if (Math.max(ratio, 1 / ratio) <= MAX_HONEST_RATIO) return 1;

    const [name, mps = null] =
      Object.entries(SPEED_UNITS).find(
        ([, unitMps]) => Math.abs(ratio / unitMps - 1) <= TOLERANCE,
      ) ?? [];
    this.warn(
      name
        ? `the speeds were read as ${name}, since that is what the positions show`
        : 'ignored the speeds: the positions show that they are not in m/s, km/h, mph or knots',
    );
    return mps;
  }
}
