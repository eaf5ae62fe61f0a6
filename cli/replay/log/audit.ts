import { isInCoverage, MINUTE_MS, type Fix } from '@/engine';

import type { Stage, Warn } from './types';
import { InputError } from '../../inputError';

/** Fewer odd steps than this are a receiver's hiccups, however short the log. */
const MIN_ODD_STEPS = 5;
/** Receivers deliver a few fixes in a hundred late. */
const MAX_LATE_SHARE = 0.25;

/** Finds faults that no single point shows, and that would otherwise read as "no zone passed". */
export class Audit implements Stage<Fix> {
  private previous: Fix | undefined;
  /** How the time changed whenever the position did. */
  private readonly steps = { all: 0, back: 0, none: 0, underMinute: 0 };
  private isInCoverage = false;
  private isInCoverageIfSwapped = false;

  constructor(private readonly warn: Warn) {}

  write(fix: Fix): void {
    const { previous, steps } = this;
    this.previous = fix;
    this.isInCoverage ||= isInCoverage(fix);
    this.isInCoverageIfSwapped ||= isInCoverage({ lat: fix.lon, lon: fix.lat });
    if (!previous || (fix.lat === previous.lat && fix.lon === previous.lon)) return;

    const stepMs = fix.at - previous.at;
    steps.all += 1;
    if (stepMs < 0) steps.back += 1;
    else if (stepMs === 0) steps.none += 1;
    else if (stepMs < MINUTE_MS) steps.underMinute += 1;
  }

  end(): void {
    const { all, back, none, underMinute } = this.steps;
    if (back >= MIN_ODD_STEPS) {
      const backShare = back / (all - none);
      if (backShare > 1 - MAX_LATE_SHARE) {
        throw new InputError('the times run backwards: sort the points from oldest to newest');
      }
      if (backShare > MAX_LATE_SHARE) {
        this.warn(
          `${back} points are older than the one before, so passes may be missed: sort them by time`,
        );
      }
    }
    if (none >= MIN_ODD_STEPS && underMinute === 0) {
      throw new InputError('the times have lost their seconds: points far apart share one time');
    }
    if (this.isInCoverageIfSwapped && !this.isInCoverage) {
      this.warn('no point is in Bulgaria: latitude and longitude seem to be swapped');
    }
  }
}
