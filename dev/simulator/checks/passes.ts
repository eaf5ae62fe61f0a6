/** Is each pass measured where it can be, and the driver told of the rest? */

import { distanceBetween, SECOND_MS } from '@/engine';

import {
  describePhrase,
  isOneOf,
  phrasesIn,
  zoneIdOf,
  type Fault,
  type Hearing,
  type Phrase,
} from './hearing';
import { ON_LINE_M, ON_ROAD_M, type PassEvidence } from '../evidence';

/** The longest that the voice must bear without good fixes in a zone is 90 s. */
const PATIENCE_MS = 80 * SECOND_MS;
/** The first fixes after a gap may be stale, so they need not end it. */
const FIXES_TO_TRUST = 3;

const isEnding = isOneOf('exit', 'zoneEnd', 'notMeasured');
const isGiveUp = isOneOf('notMeasured');

export function* checkLastWord(phrases: readonly Phrase[]): Generator<Fault> {
  // A `resumed` takes back the phrase before it, so that the one before that stands.
  const last = phrases.findLast(
    ({ kind }, index) =>
      kind !== 'approach' && kind !== 'resumed' && phrases[index + 1]?.kind !== 'resumed',
  );
  if (last && !isEnding(last)) yield ['no word at the end', `after ${describePhrase(last)}`];
}

/** A pass that is saved is not given up on the way, unless the car was out of sight or away. */
function* checkSteadiness(pass: PassEvidence, hearing: Hearing): Generator<Fault> {
  const { road, fixAt, alongAt } = hearing.drive.journey;
  const isOnLine = (at: number): boolean =>
    distanceBetween(fixAt(at), road.pointAt(alongAt(at))) < ON_LINE_M;
  const good = pass.inside.filter(({ worth }) => worth === 'good');
  const phrases = phrasesIn(pass.zoneId, hearing);

  const needless = phrases.filter(isGiveUp).find(({ at }) => {
    const lastSeenAt = good.filter((each) => each.at <= at).at(-FIXES_TO_TRUST)?.at ?? -Infinity;
    const isMisled = pass.inside.some(
      (each) => each.at > lastSeenAt && each.at <= at && each.worth !== 'good',
    );
    return at - lastSeenAt < PATIENCE_MS && !isMisled && isOnLine(at) && isOnLine(lastSeenAt);
  });
  if (needless) yield ['gave up for no reason', describePhrase(needless)];
  if (phrases.filter(isOneOf('entry')).length > 1) yield ['entry spoken twice'];

  const lost = good.find(({ at, alongM }, index) => {
    const view = hearing.views.get(at);
    const sinceAt = at - 20 * SECOND_MS;
    if (!view || zoneIdOf(view) === pass.zoneId || good[index - 20]?.at !== sinceAt) return false;
    const isOnRoad = good.slice(index - 20, index + 1).every(({ asideM }) => asideM < ON_ROAD_M);
    return alongM > pass.entryM + 250 && alongM < pass.exitM - 30 && isOnRoad;
  });
  if (lost) yield ['no figures in the zone', `at ${lost.alongM.toFixed(0)} m`];
}

export function* checkPass(pass: PassEvidence, hearing: Hearing): Generator<Fault> {
  const { zoneId, entry, exit } = pass;
  const saved = hearing.trips.filter((trip) => trip.zoneId === zoneId).length;
  const unsure = [entry, exit].find(({ timing }) => timing !== 'required');
  yield* checkLastWord(phrasesIn(zoneId, hearing));

  if (saved > 1) yield ['pass saved twice'];
  if (saved > 0) {
    if ([entry, exit].some(({ timing }) => timing === 'impossible')) yield ['unseen pass saved'];
    yield* checkSteadiness(pass, hearing);
  } else if (!unsure) {
    yield ['pass lost'];
  }
  // A driver who has heard "not measured" and nothing since knows it, whichever zone it was for.
  const standing = hearing.phrases.findLast(({ at }) => at <= entry.lastSeenAt);
  const since = hearing.phrases.filter(({ at }) => at > entry.lastSeenAt);
  if (saved === 0 && ![...(standing ? [standing] : []), ...since].some(isGiveUp)) {
    yield ['not told of an unmeasured pass'];
  }
}
