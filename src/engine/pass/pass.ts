import type { Crossing } from '../detection/crossing';
import { clamp } from '../math';
import type { AlertContent, Figures, TripSample } from '../types';
import { secondsBetween, type Timestamp } from '../units';
import { figuresOf, judge, measure, type Mark, type Terms } from './figures';
import { meanSpeedMps, samplesBetween } from './samples';
import { include, NO_SPEEDS, widen, type SpeedRange } from './speedRange';
import { NO_WARNINGS, warn, type Warnings } from './warnings';

/** The measurement of one zone, from its entry camera on. Its size does not grow. */
export interface Pass {
  entryAt: Timestamp;
  /** At the last good fix. */
  mark: Mark;
  sampleCount: number;
  speeds: SpeedRange;
  figures: Figures;
  /** The last fix called for a warning. One fix alone does not bring it. */
  isSuspect: boolean;
  warnings: Warnings;
}

/** Over this long, a wrong fix at either end hardly moves the mean speed. */
const LONG_GAP_S = 60;

export function beginPass({ at, speedMps }: Crossing, terms: Terms): Pass {
  const mark = { elapsedS: 0, distanceM: 0, speedMps, asideM: 0 };
  return {
    entryAt: at,
    mark,
    sampleCount: 0,
    speeds: NO_SPEEDS,
    figures: figuresOf('safe', measure(mark, terms), terms),
    isSuspect: false,
    warnings: NO_WARNINGS,
  };
}

/** Turns a moment at `alongM` on the line into the time and distance that the cameras count. */
export function markOf(
  { entryAt }: Pass,
  { scale, lengthM }: Terms,
  { at, speedMps }: Crossing,
  alongM: number,
  asideM = 0,
): Mark {
  const distanceM = clamp(alongM * scale, 0, lengthM);
  return { elapsedS: secondsBetween(entryAt, at), distanceM, speedMps, asideM };
}

export function advancePass(
  pass: Pass,
  mark: Mark,
  terms: Terms,
): { pass: Pass; samples: TripSample[] } {
  const samples = samplesBetween(pass.mark, mark, pass.sampleCount);
  const stepS = mark.elapsedS - pass.mark.elapsedS;
  const speeds =
    stepS > LONG_GAP_S ? include(pass.speeds, meanSpeedMps(pass.mark, mark)) : pass.speeds;
  const measures = measure(mark, terms);
  const verdict = judge(pass.figures.status, mark, measures, terms);
  return {
    pass: {
      entryAt: pass.entryAt,
      mark,
      sampleCount: pass.sampleCount + samples.length,
      speeds: widen(speeds, mark.speedMps),
      figures: figuresOf(pass.isSuspect ? verdict : 'safe', measures, terms),
      isSuspect: verdict !== 'safe',
      warnings: pass.warnings,
    },
    samples,
  };
}

/** Moves the figures on by a guess. A guess raises no warning and leaves no trace in the trip. */
export function estimatePass(pass: Pass, mark: Mark, terms: Terms): Pass {
  const { status } = pass.figures;
  const measures = measure(mark, terms);
  const changesStatus = status !== 'safe' && judge(status, mark, measures, terms) === 'safe';
  return changesStatus ? pass : { ...pass, figures: figuresOf(status, measures, terms) };
}

/** Judges the pass afresh, as when the vehicle class and so the limit changes. */
export function rejudgePass(pass: Pass, terms: Terms): Pass {
  const measures = measure(pass.mark, terms);
  const status = judge('safe', pass.mark, measures, terms);
  const isStanding = status === 'safe' && pass.warnings.isStanding;
  return {
    ...pass,
    figures: figuresOf(status, measures, terms),
    isSuspect: status !== 'safe',
    warnings: { ...NO_WARNINGS, isStanding },
  };
}

/** What the driver should hear about the pass now, if anything. */
export function voicePass(pass: Pass, terms: Terms): { pass: Pass; alert: AlertContent | null } {
  const warning = warn(pass.warnings, pass.figures, pass.mark, terms.limitKmh);
  if (!warning) return { pass, alert: null };
  return { pass: { ...pass, warnings: warning.warnings }, alert: warning.alert };
}
