/** Is each pass measured where it can be, none invented, and the driver told of the rest? */

import { distanceBetween, SECOND_MS, type RunningDriveView, type Zone } from '@/engine';

import { describePhrase, isOneOf, type Fault, type Hearing, type Phrase } from './hearing';
import { ON_LINE_M, sight, type PassEvidence } from '../evidence';
import { roadThrough } from '../journey';

/** The longest that the voice must bear without good fixes in a zone is 90 s. */
const PATIENCE_MS = 80 * SECOND_MS;
/** The far lane of a motorway lies this far from its line. */
const ON_ROAD_M = 21;
/** With fewer good fixes on a zone's road, it may fairly be taken for a side road. */
const FIXES_TO_PLACE = 10;

const isEnding = isOneOf('exit', 'zoneEnd', 'notMeasured');
const isGiveUp = isOneOf('notMeasured');

const zoneIdOf = (view: RunningDriveView | undefined): string | undefined =>
  view?.state === 'inZone' ? view.zone.id : undefined;

/** From a zone's entry phrase to its exit phrase, or to the entry of another zone. */
export function phrasesIn(zoneId: string, { phrases, views }: Hearing): Phrase[] {
  let isInside = false;
  return phrases.filter((phrase, index) => {
    if (phrases[index - 1]?.kind === 'exit') isInside = false;
    if (phrase.kind === 'entry') isInside = zoneIdOf(views.get(phrase.at)) === zoneId;
    return isInside;
  });
}

function* checkLastWord(phrases: readonly Phrase[]): Generator<Fault> {
  const last = phrases.findLast(({ kind }) => kind !== 'approach');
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
    const lastSeenAt = good.findLast((each) => each.at < at)?.at ?? -Infinity;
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

/** What holds for the drive as a whole. */
export function* checkRoute(hearing: Hearing, zones: readonly Zone[]): Generator<Fault> {
  const { drive, phrases, trips, views } = hearing;
  const { zone, route, journey } = drive;
  const passed = route === 'through' ? journey.passes.map(({ zoneId }) => zoneId) : [];
  // Beyond the cameras the road runs straight on, which may rightly take it into other zones.
  const isTrulyOn = (other: Zone, at: number, withinM: number): boolean =>
    roadThrough([other]).locate(journey.fixAt(at)).distanceM < withinM;
  const own = [...views].filter(
    ([at]) => journey.alongAt(at) > 0 && journey.alongAt(at) < journey.road.lengthM - 30,
  );

  const entered = new Set(own.flatMap(([, view]) => zoneIdOf(view) ?? []));
  for (const id of entered) {
    if (!passed.includes(id) && !(route === 'leaves' && id === zone.id)) yield ['false entry', id];
  }
  for (const { zoneId } of trips) {
    const { entry, exit } = zones.find(({ id }) => id === zoneId) ?? zone;
    const [from, to] = [journey.road.locate(entry), journey.road.locate(exit)];
    const isOnTheWay =
      zoneId !== zone.id &&
      to.alongM > from.alongM &&
      Math.abs(from.offsetM) + Math.abs(to.offsetM) < 100;
    if (!passed.includes(zoneId) && !isOnTheWay) yield ['invented pass', zoneId];
  }
  if (phrases.filter(isOneOf('exit')).length !== trips.length) yield ['average not spoken'];

  const advance = phrases.filter(
    ({ kind, alongM }) => kind === 'approach' && alongM > -2000 && alongM < 0,
  );
  if (route === 'through' && advance.length > 1) yield ['zone announced twice'];
  if (route === 'apart') {
    const stray = advance.find(({ at }) => !zones.some((other) => isTrulyOn(other, at, 60)));
    if (stray) yield ['zone announced on a side street', describePhrase(stray)];
  }

  const seen = hearing.witnesses.filter(
    ({ worth, alongM, asideM }) =>
      worth === 'good' && asideM < ON_ROAD_M && alongM > 0 && alongM < journey.road.lengthM,
  );
  const seenForM =
    seen.length < FIXES_TO_PLACE ? 0 : (seen.at(-1)?.alongM ?? 0) - (seen[0]?.alongM ?? 0);
  if (route === 'leaves') {
    const isSeen = seenForM > 150 && sight(0, hearing.witnesses, journey).timing === 'required';
    if (isSeen && !entered.has(zone.id)) yield ['entry missed'];
    yield* checkLastWord(phrasesIn(zone.id, hearing));
  }

  const isUnmeasured = own.some(
    ([, view]) => view.state === 'notMeasured' && view.zone.id === zone.id,
  );
  if (route === 'joins' && seenForM > 600) {
    if (!isUnmeasured || !phrases.some(isGiveUp)) yield ['not told of an unmeasured pass'];
    else if (phrases.filter(isOneOf('zoneEnd', 'entry', 'notMeasured')).length < 2)
      yield ['no word at the end'];
  } else if (isUnmeasured && (route === 'beside' || route === 'apart')) {
    yield ['side road taken for the zone'];
  }
}
