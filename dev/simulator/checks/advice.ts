/** Is the advice true, enough to end under the limit, and no more than that? */

import { MINUTE_MS, SECOND_MS, secondsBetween, toKmh } from '@/engine';

import { toleranceKmh } from './figures';
import { describePhrase, isOneOf, type Fault, type Hearing, type Phrase } from './hearing';
import { hadAnswer, REACTION_S } from './oracle';
import type { SimulatedDrive } from '../drive';
import { NOISE_M, ON_ROAD_M, type PassEvidence, type Witness } from '../evidence';

/** At most so many of these phrases in so long. A timestamp's jitter is allowed for. */
const WARNING_BUDGETS = [
  {
    name: 'too many warnings',
    counts: isOneOf('watch', 'recovered'),
    most: 4,
    inMs: 10 * MINUTE_MS,
  },
  { name: 'warnings too close', counts: isOneOf('watch'), most: 1, inMs: 10 * SECOND_MS },
];
const BUDGETS = [
  ...WARNING_BUDGETS,
  { name: '"over" too often', counts: isOneOf('over'), most: 1, inMs: MINUTE_MS },
  { name: '"over" on the exit phrase', counts: isOneOf('over', 'exit'), most: 1, inMs: 4500 },
];
const JITTER_MS = 1500;
/** Phrases are kept back while a warned driver stays over the limit: two if just over, else one. */
const JUST_OVER = { fromKmh: -4, toKmh: 8 };
/** With fewer good fixes there may be no time to warn. */
const FIXES_TO_WARN = 15;

const isWarning = isOneOf('watch', 'over');

function isLawful({ journey: { startAt, endAt, alongAt }, lawfulKmh }: SimulatedDrive): boolean {
  for (let at = startAt + SECOND_MS; at <= endAt; at += SECOND_MS) {
    if (toKmh(alongAt(at) - alongAt(at - SECOND_MS)) > lawfulKmh) return false;
  }
  return true;
}

/** A lie that a car could have driven excuses the advice that follows from it. */
const isDeceived = ({ witnesses }: Hearing): boolean =>
  witnesses.some(({ worth, errorM }) => worth === 'doubtful' && errorM > NOISE_M);

export function* checkCalm(hearing: Hearing): Generator<Fault> {
  const { drive, phrases, views } = hearing;
  if (!isLawful(drive) || isDeceived(hearing)) return;

  // The zone that the drive runs out into may have a lower limit.
  const endAt = drive.journey.passes.at(-1)?.exitAt ?? Infinity;
  const warning = phrases.find((phrase) => isWarning(phrase) && phrase.at < endAt);
  const [shownAt] =
    [...views].find(
      ([at, view]) => at < endAt && view.state === 'inZone' && view.figures.status !== 'safe',
    ) ?? [];
  if (warning) yield ['false warning', describePhrase(warning)];
  else if (shownAt)
    yield ['false warning', `shown at ${drive.journey.alongAt(shownAt).toFixed(0)} m`];
}

function* checkBudget(phrases: readonly Phrase[]): Generator<Fault> {
  for (const { name, counts, most, inMs } of BUDGETS) {
    const excess = phrases
      .filter(counts)
      .find(({ at }, index, all) => at - (all[index - most]?.at ?? -Infinity) < inMs - JITTER_MS);
    if (excess) yield [name, describePhrase(excess)];
  }
}

/** While the voice must keep quiet, a display goes on to the speed that still suffices. */
function isFreeToWarn(
  { at, speedKmh }: Witness,
  phrases: readonly Phrase[],
  { exitAt }: PassEvidence,
  limitKmh: number,
): boolean {
  const overKmh = speedKmh - limitKmh;
  const keptBack = overKmh < JUST_OVER.fromKmh ? 0 : overKmh <= JUST_OVER.toKmh ? 2 : 1;
  const spendable = {
    counts: isOneOf('watch', 'recovered'),
    most: 4 - keptBack,
    inMs: 10 * MINUTE_MS,
  };
  const isWithin = (inMs: number) => (each: Phrase) =>
    each.at <= at && at - each.at < inMs + JITTER_MS;
  return (
    exitAt - at > REACTION_S * SECOND_MS + JITTER_MS &&
    [...WARNING_BUDGETS, spendable].every(
      ({ counts, most, inMs }) => phrases.filter(counts).filter(isWithin(inMs)).length < most,
    )
  );
}

function* checkNumbers(
  pass: PassEvidence,
  phrases: readonly Phrase[],
  limitKmh: number,
  { views }: Hearing,
): Generator<Fault> {
  const warnings = phrases.filter((phrase) => phrase.kind === 'watch');
  const unfit = warnings.find(
    ({ holdKmh }) =>
      holdKmh !== null &&
      (holdKmh % 5 !== 0 || holdKmh > limitKmh || holdKmh + 5 <= (limitKmh * 2) / 3),
  );
  if (unfit) yield ['unfit speed to hold', describePhrase(unfit)];

  const isUnspoken = pass.inside.map((witness) => {
    const { at, worth, asideM } = witness;
    if (worth !== 'good' || asideM > ON_ROAD_M) return false;
    const view = views.get(at);
    if (view?.state !== 'inZone' || view.figures.advice.kind !== 'hold') return false;
    const spokenKmh = warnings.findLast((each) => each.at <= at)?.holdKmh;
    return (
      view.figures.advice.speedKmh !== spokenKmh && isFreeToWarn(witness, phrases, pass, limitKmh)
    );
  });
  // The engine knows the speed and the exit only nearly, so a single fix proves nothing.
  const unspoken = pass.inside.find((_, index) =>
    [0, 1, 2].every((later) => isUnspoken[index + later]),
  );
  if (unspoken) yield ['shown speed was not spoken', `at ${unspoken.alongM.toFixed(0)} m`];
}

/** `phrases` are those of the pass, from its entry phrase on. */
export function* checkAdvice(
  pass: PassEvidence,
  phrases: readonly Phrase[],
  hearing: Hearing,
): Generator<Fault> {
  const [entry] = phrases;
  if (entry?.kind !== 'entry') return;
  const { limitKmh } = entry;
  yield* checkBudget(phrases);
  yield* checkNumbers(pass, phrases, limitKmh, hearing);
  if (isDeceived(hearing)) return;

  const early = phrases.filter(isOneOf('recovered')).find(({ at }) => {
    const elapsedS = secondsBetween(pass.entryAt, at);
    return (pass.runningAvgKmh(at) * elapsedS) / (elapsedS + pass.entry.doubtS) > limitKmh + 0.5;
  });
  if (early) yield ['false all-clear', describePhrase(early)];

  const ending = `${pass.avgKmh.toFixed(1)} in a ${limitKmh} zone`;
  const { isObedient, journey } = hearing.drive;
  if (isObedient && Math.round(pass.avgKmh) > limitKmh && hadAnswer(pass, journey, limitKmh)) {
    yield ['obeyed and ended over', ending];
  }
  if (pass.avgKmh - toleranceKmh(pass) < limitKmh + 0.5) return;

  const last = phrases.findLast(isOneOf('watch', 'over', 'recovered')) ?? entry;
  const seenSince = pass.inside.filter(({ at, worth }) => worth === 'good' && at > last.at).length;
  const wasInSight = seenSince >= Math.min(FIXES_TO_WARN, secondsBetween(last.at, pass.exitAt) - 1);
  if (last.kind === 'recovered' && wasInSight) yield ['ended over after an all-clear', ending];
  if (last === entry && seenSince >= FIXES_TO_WARN && pass.exit.timing === 'required') {
    yield ['ended over unwarned', ending];
  }
}
