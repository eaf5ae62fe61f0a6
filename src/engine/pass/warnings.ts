import type { AlertContent, Figures } from '../types';
import { toKmh } from '../units';
import type { Mark } from './figures';

/** What the driver has been told in this pass. Times are seconds since the entry. */
export interface Warnings {
  watchAtS: number | null;
  overAtS: number | null;
  /** The last word was a warning, so a return to safe is news. */
  isStanding: boolean;
}

export const NO_WARNINGS: Warnings = { watchAtS: null, overAtS: null, isStanding: false };

const REPEAT_S = 60;
/** A driver this close to the speed to hold is holding it. */
const HOLDING_KMH = 1;

export function warn(
  warnings: Warnings,
  { status, advice }: Figures,
  { elapsedS, speedMps }: Mark,
  limitKmh: number,
): { warnings: Warnings; alert: AlertContent } | null {
  if (status === 'safe') {
    if (!warnings.isStanding) return null;
    return { warnings: { ...warnings, isStanding: false }, alert: { kind: 'recovered' } };
  }

  const lastS = status === 'over' ? warnings.overAtS : warnings.watchAtS;
  if (lastS !== null && elapsedS - lastS < REPEAT_S) return null;
  if (status === 'over') {
    return {
      warnings: { ...warnings, overAtS: elapsedS, isStanding: true },
      alert: { kind: 'over' },
    };
  }

  const holdKmh = advice.kind === 'hold' ? advice.speedKmh : null;
  const isHeeding = toKmh(speedMps) <= (holdKmh ?? limitKmh) + HOLDING_KMH;
  if (warnings.isStanding && isHeeding) return null;
  return {
    warnings: { ...warnings, watchAtS: elapsedS, isStanding: true },
    alert: { kind: 'watch', holdKmh },
  };
}
