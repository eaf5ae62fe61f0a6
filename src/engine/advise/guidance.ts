/** What should the driver be told about their speed? As little as will end the pass under. */

import { doubtOf, judge, mostToHoldKmh, REACTION_S, speedToHold, suffices } from './outlook';
import type { Pass, Terms } from '../measure/pass';
import type { Advice, AlertContent, Status } from '../types';
import { toKmh, toMps } from '../units';

/** For one pass. Times are seconds since its entry. */
export interface Guidance {
  status: Status;
  /** It stands until an all-clear, so that the voice and the displays give one number. */
  warning: { holdKmh: number | null; atS: number; isSpoken: boolean } | null;
  /** The latest warnings and all-clears. */
  spokenAtS: number[];
  overAtS: number | null;
}

interface Guided {
  guidance: Guidance;
  alert?: AlertContent;
}

export const NO_GUIDANCE: Guidance = {
  status: 'safe',
  warning: null,
  spokenAtS: [],
  overAtS: null,
};

/** More than this is nagging, and gets the app muted. */
const BUDGET = { phrases: 4, perS: 600 };
/** From the limit to about 4 km/h over, widened by the noise of a measured speed. */
const JUST_OVER_KMH = { from: -2.5, to: 7 };
const OVER_EVERY_S = 60;
/** Time to act on one phrase before the next. */
const APART_S = 10;
/** Reacting, and then braking gently by 80 km/h, takes this long. */
const OBEYING_S = 30;
/** A first warning is worth giving for as long as it ends before the exit's phrase begins. */
const PHRASE_S = 3;
/** Enough to overtake a lorry at 20 km/h over the limit. */
const REAL_MARGIN_S = 2;

export function guide(before: Guidance, pass: Pass, terms: Terms): Guided {
  const status = judge(before.status, pass, terms);
  const guidance = status === before.status ? before : { ...before, status };
  return status === 'safe' ? reassure(guidance, pass, terms) : warn(guidance, pass, terms);
}

function reassure(guidance: Guidance, pass: Pass, terms: Terms): Guided {
  if (!guidance.warning) return { guidance };

  const { elapsedS } = pass.mark;
  const spareM = -doubtOf(pass) - REAL_MARGIN_S * toMps(terms.limitKmh);
  const isClear =
    mostToHoldKmh(pass, terms, { spareM }) >= terms.limitKmh &&
    // One phrase is kept back for a relapse.
    phrasesLeft(guidance, elapsedS) > 1 &&
    Math.min(quietS(guidance, elapsedS), toExitS(pass, terms)) >= APART_S;
  if (!isClear) return { guidance };
  return { guidance: spend(guidance, null, elapsedS), alert: { kind: 'recovered' } };
}

function warn(before: Guidance, pass: Pass, terms: Terms): Guided {
  const { elapsedS } = pass.mark;
  const warning = renew(before.warning, pass, terms);
  const guidance = warning === before.warning ? before : { ...before, warning };
  const isTooSoon = before.warning !== null && quietS(guidance, elapsedS) < APART_S;
  if (isTooSoon || toExitS(pass, terms) < (before.warning ? REACTION_S : PHRASE_S)) {
    return { guidance };
  }

  if (guidance.status === 'over') {
    if (elapsedS - (guidance.overAtS ?? -Infinity) < OVER_EVERY_S) return { guidance };
    return { guidance: { ...guidance, overAtS: elapsedS }, alert: { kind: 'over' } };
  }
  const keptBack = before.warning ? phrasesToKeep(pass, terms) : 0;
  if (warning.isSpoken || phrasesLeft(guidance, elapsedS) <= keptBack) return { guidance };
  return {
    guidance: spend(guidance, { ...warning, atS: elapsedS, isSpoken: true }, elapsedS),
    alert: { kind: 'watch', holdKmh: warning.holdKmh },
  };
}

/** The standing warning for as long as its speed suffices, and then a new one. */
function renew(
  standing: Guidance['warning'],
  pass: Pass,
  terms: Terms,
): NonNullable<Guidance['warning']> {
  const { elapsedS } = pass.mark;
  const fresh = { holdKmh: speedToHold(pass, terms), atS: elapsedS, isSpoken: false };
  if (!standing) return fresh;

  const heardS = standing.isSpoken ? elapsedS - standing.atS : Infinity;
  if (heardS < APART_S || fresh.holdKmh === standing.holdKmh) return standing;
  if (standing.holdKmh === null) return fresh;
  // A driver who may be braking already needs no more time to react, and no word to ease off.
  const holds =
    heardS < OBEYING_S
      ? fresh.holdKmh === null || suffices(standing.holdKmh, pass, terms, 0)
      : suffices(standing.holdKmh, pass, terms, REACTION_S);
  return holds ? standing : fresh;
}

/**
 * A driver who has not acted on a warning may yet do so, and will then need a correction. One who
 * stays just over the limit knows it, and is reminded even less.
 */
function phrasesToKeep({ mark }: Pass, { limitKmh }: Terms): number {
  const excessKmh = toKmh(mark.speedMps) - limitKmh;
  if (excessKmh < JUST_OVER_KMH.from) return 0;
  return excessKmh < JUST_OVER_KMH.to ? 2 : 1;
}

const toExitS = ({ mark }: Pass, { lengthM }: Terms): number =>
  (lengthM - mark.distanceM) / mark.speedMps;

const quietS = ({ spokenAtS }: Guidance, elapsedS: number): number =>
  elapsedS - (spokenAtS.at(-1) ?? -Infinity);

const phrasesLeft = ({ spokenAtS }: Guidance, elapsedS: number): number =>
  BUDGET.phrases - spokenAtS.filter((atS) => elapsedS - atS <= BUDGET.perS).length;

const spend = (guidance: Guidance, warning: Guidance['warning'], elapsedS: number): Guidance => ({
  ...guidance,
  warning,
  spokenAtS: [...guidance.spokenAtS, elapsedS].slice(-BUDGET.phrases),
});

export function adviceOf(
  { status, warning }: Guidance,
  maxToEndKmh: number | null,
  limitKmh: number,
): Advice {
  if (status === 'watch' && warning?.holdKmh) return { kind: 'hold', speedKmh: warning.holdKmh };
  return status === 'safe' && maxToEndKmh !== null && maxToEndKmh >= limitKmh
    ? { kind: 'upTo', speedKmh: Math.floor(maxToEndKmh) }
    : { kind: 'keepToLimit' };
}
