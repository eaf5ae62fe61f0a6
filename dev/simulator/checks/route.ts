/** Is nothing invented on a side road, and the driver told of a zone that is joined or left? */

import type { RunningDriveView, Zone } from '@/engine';

import { describePhrase, isOneOf, phrasesIn, zoneIdOf, type Fault, type Hearing } from './hearing';
import { checkLastWord } from './passes';
import { ON_ROAD_M, sight } from '../evidence';
import { roadThrough } from '../journey';

/** With fewer good fixes on a zone's road, it may fairly be taken for a side road. */
const FIXES_TO_PLACE = 10;
/** A little more road than it takes to confirm an entry, and to notice a zone that was joined. */
const TO_PLACE_M = { entered: 150, joined: 600 };
/** Beyond the cameras the road runs straight on. This near, it has truly met another zone's road. */
const SAME_ROAD_M = 60;
const APPROACH_M = 2000;
/** The next zone may be entered by a fix that noise has put just past the shared camera. */
const CAMERA_M = 30;

const viewsBetweenCameras = ({ views, drive: { journey } }: Hearing): RunningDriveView[] =>
  [...views].flatMap(([at, view]) => {
    const alongM = journey.alongAt(at);
    return alongM > 0 && alongM < journey.road.lengthM - CAMERA_M ? view : [];
  });

const showsUnmeasured = (hearing: Hearing): boolean =>
  viewsBetweenCameras(hearing).some(
    (view) => view.state === 'notMeasured' && view.zone.id === hearing.drive.zone.id,
  );

/** Over how much of the zone good fixes show the car on its road. */
function seenForM({ witnesses, drive: { journey } }: Hearing): number {
  const seen = witnesses.filter(
    ({ worth, alongM, asideM }) =>
      worth === 'good' && asideM < ON_ROAD_M && alongM > 0 && alongM < journey.road.lengthM,
  );
  return seen.length < FIXES_TO_PLACE ? 0 : (seen.at(-1)?.alongM ?? 0) - (seen[0]?.alongM ?? 0);
}

function* checkInventions(hearing: Hearing, zones: readonly Zone[]): Generator<Fault> {
  const { zone, route, journey } = hearing.drive;
  const passed = route === 'through' ? journey.passes.map(({ zoneId }) => zoneId) : [];
  for (const id of new Set(viewsBetweenCameras(hearing).flatMap((view) => zoneIdOf(view) ?? []))) {
    if (!passed.includes(id) && !(route === 'leaves' && id === zone.id)) yield ['false entry', id];
  }

  const isOnTheWay = ({ id, entry, exit }: Zone): boolean => {
    const [from, to] = [journey.road.locate(entry), journey.road.locate(exit)];
    const asideM = Math.max(Math.abs(from.offsetM), Math.abs(to.offsetM));
    return id !== zone.id && to.alongM > from.alongM && asideM < SAME_ROAD_M;
  };
  for (const { zoneId } of hearing.trips) {
    if (passed.includes(zoneId) || zones.some((each) => each.id === zoneId && isOnTheWay(each)))
      continue;
    yield ['invented pass', zoneId];
  }
}

function* checkAdvance({ drive, phrases }: Hearing, zones: readonly Zone[]): Generator<Fault> {
  const advance = phrases.filter(
    ({ kind, alongM }) => kind === 'approach' && alongM > -APPROACH_M && alongM < 0,
  );
  if (drive.route === 'through' && advance.length > 1) yield ['zone announced twice'];
  if (drive.route !== 'apart') return;

  const stray = advance.find(({ at }) =>
    zones.every(
      (zone) => roadThrough([zone]).locate(drive.journey.fixAt(at)).distanceM > SAME_ROAD_M,
    ),
  );
  if (stray) yield ['zone announced on a side street', describePhrase(stray)];
}

export function* checkRoute(hearing: Hearing, zones: readonly Zone[]): Generator<Fault> {
  const { drive, phrases, trips, witnesses } = hearing;
  const { zone, route, journey } = drive;
  yield* checkInventions(hearing, zones);
  yield* checkAdvance(hearing, zones);
  if (phrases.filter(isOneOf('exit')).length !== trips.length) yield ['average not spoken'];

  if (route === 'leaves') {
    const own = phrasesIn(zone.id, hearing);
    const isSeen = sight(0, witnesses, journey).timing === 'required';
    if (isSeen && seenForM(hearing) > TO_PLACE_M.entered && own.length === 0)
      yield ['entry missed'];
    yield* checkLastWord(own);
  } else if (route === 'joins' && seenForM(hearing) > TO_PLACE_M.joined) {
    const [told, ended] = phrases.filter(isOneOf('notMeasured', 'zoneEnd'));
    if (told?.kind !== 'notMeasured' || !showsUnmeasured(hearing))
      yield ['not told of an unmeasured pass'];
    else if (!ended) yield ['no word at the end'];
  } else if ((route === 'beside' || route === 'apart') && showsUnmeasured(hearing)) {
    yield ['side road taken for the zone'];
  }
}
