/** Where, on which zone, is the car? Follows one move past the cameras and along the lines. */

import { findCrossing, findEntry, isUnseen, reachOf, type Spot } from './crossing';
import {
  BAND_M,
  ENTRY_M,
  evidenceFrom,
  findRoad,
  FROM_ENTRY,
  keptToRoad,
  turnFrom,
  weigh,
} from './evidence';
import {
  endVisit,
  isConfirmed,
  isMeasured,
  isTimed,
  NOWHERE,
  type Place,
  type Placed,
  type RoadEvent,
  type Visit,
} from './place';
import type { Move } from '../believe/belief';
import type { Reading } from '../believe/run';
import type { LinePosition } from '../geometry/line';
import { CRAWL_MPS, MAX_SPEED_MPS } from '../physics';
import { HOUR_MS, SECOND_MS, secondsBetween } from '../units';
import { CAMERA_RADIUS_M, CORRIDOR_M, findSuccessor, pastEntryM } from '../zones/cameras';
import type { Course, ZoneIndex } from '../zones/zoneIndex';

/** A place on a line, and that line's zone. */
interface OnLine extends Place {
  visit: Visit;
  course: Course;
}

/** Longer than a road takes to stray out of the corridor and back. */
const AWAY_S = 30;
/** A lorry driver's daily rest is 11 hours. */
const REMEMBERED_MS = 12 * HOUR_MS;
/** Within this long, no hairpin hides much more road than the straight way shows. */
const GLANCE_S = 3;

export function follow(before: Place, move: Move, zones: ZoneIndex): Placed {
  const stay = stayOrLeave(before, move, zones);
  const { place, events } = stay;
  const hasEntered = events.some(({ kind }) => kind === 'entered');
  if (hasEntered || isMeasured(place)) return stay;

  const camera = findEntry(zones, move);
  if (camera && !isUnseen(move))
    return after(events, enter(camera.course, camera.spot, false, move, zones));
  if (camera && events.length === 0 && toExitM(camera.course, move.to) < ENTRY_M) {
    return { place: NOWHERE, events: [{ kind: 'exitUnseen', course: camera.course }] };
  }

  const road = !place.visit && findRoad(zones, move.to);
  const visit = road ? join(place, road.course, road.position.alongM, move) : place.visit;
  // A camera that was passed unseen has started a new clock, so the old entry is void.
  return { place: { entry: camera ? null : place.entry, visit }, events };
}

const after = (earlier: RoadEvent[], { place, events }: Placed): Placed => ({
  place,
  events: [...earlier, ...events],
});

/** What becomes of the zone that the car is in or has left. One that the list no longer has is dropped. */
function stayOrLeave(place: Place, move: Move, zones: ZoneIndex): Placed {
  const { visit } = place;
  const isRecent = place.entry && move.to.at - place.entry.at <= REMEMBERED_MS;
  const entered = isRecent && zones.withKey(place.entry?.zoneKey);
  const entry = entered ? place.entry : null;

  const course = visit && zones.withKey(visit.zoneKey);
  if (course) return carryOn({ entry, visit, course }, move, zones);
  if (!entered || toExitM(entered, move.to) >= 0) {
    return { place: { entry, visit: null }, events: [] };
  }
  // It is past the exit, and may have come back to the line within this one move.
  const back = join(place, entered, entered.line.locate(move.from).alongM, move);
  return passEnd({ entry, visit: back, course: entered }, move, zones);
}

const toExitM = ({ line }: Course, car: Reading): number => line.lengthM - line.locate(car).alongM;

const join = ({ entry }: Place, { key }: Course, alongM: number, move: Move): Visit => ({
  zoneKey: key,
  at: move.to.at,
  alongM,
  awaySince: null,
  evidence: evidenceFrom(alongM, move, key === entry?.zoneKey),
});

/** Starts the clock at an entry camera, and follows the rest of the move. */
function enter(course: Course, spot: Spot, isSure: boolean, move: Move, zones: ZoneIndex): Placed {
  const { key: zoneKey } = course;
  const { at } = spot;
  const entry = { zoneKey, at, isConfirmed: isSure };
  const visit = { zoneKey, at, alongM: 0, awaySince: null, evidence: isSure ? null : FROM_ENTRY };
  const events: RoadEvent[] = [{ kind: 'entered', course, spot }];
  if (isSure) events.push({ kind: 'confirmed', course });
  return after(events, carryOn({ entry, visit, course }, move, zones));
}

function carryOn(here: OnLine, move: Move, zones: ZoneIndex): Placed {
  const { entry, visit, course } = here;
  const { at } = move.to;
  const unseenS = secondsBetween(visit.at, at);
  const reachM = Math.max(reachOf(move), unseenS > GLANCE_S ? unseenS * MAX_SPEED_MPS : 0);
  const position = course.line.locate(move.to, visit.alongM - reachM, visit.alongM + reachM);
  const { alongM, distanceM } = position;
  if (alongM > course.line.lengthM) return passEnd(here, move, zones);

  const isBehind = alongM < visit.alongM - CORRIDOR_M;
  // Out through the entry, or perhaps round and in again: either way the old entry is void.
  if (alongM < -CAMERA_RADIUS_M || (isBehind && isUnseen(move))) {
    return { ...endVisit(here, course, 'left'), place: NOWHERE };
  }
  if (!isBehind && distanceM <= CORRIDOR_M) return advance(here, position, move.to);

  const awaySince = visit.awaySince ?? at;
  if (secondsBetween(awaySince, at) >= AWAY_S) return endVisit(here, course, 'left');
  return {
    place: { entry, visit: { ...visit, awaySince } },
    events: isTimed(here) ? [{ kind: 'estimated', course, at, alongM }] : [],
  };
}

function advance(here: OnLine, position: LinePosition, car: Reading): Placed {
  const { visit, course } = here;
  const { at, speedMps, isSpeedMeasured } = car;
  const alongM = Math.max(visit.alongM, position.alongM);
  const events: RoadEvent[] = [];
  let { entry } = here;
  let { evidence } = visit;

  if (evidence) {
    const verdict = weigh(evidence, course, position, alongM - visit.alongM);
    const isOncoming = !isTimed(here) && turnFrom(course, position, car) > 90;
    if (verdict === 'beside' || isOncoming) return endVisit(here, course, 'left');
    evidence = verdict === 'onRoad' ? null : verdict;
    if (!evidence) events.push(confirmation(here));
    if (!evidence && entry && isTimed(here)) entry = { ...entry, isConfirmed: true };
  }

  if (entry && isTimed(here)) {
    // Where the road strays from the line, the distance can be off by as much.
    const doubtM = car.doubtM + Math.max(0, position.distanceM - BAND_M.motorway);
    const spot = { at, alongM, doubtM, speedMps, isSpeedMeasured };
    events.push({ kind: 'advanced', course, spot });
  }
  const { zoneKey } = visit;
  return { place: { entry, visit: { zoneKey, at, alongM, awaySince: null, evidence } }, events };
}

function confirmation(here: OnLine): RoadEvent {
  const { entry, course } = here;
  if (!isTimed(here)) return { kind: 'joined', course };
  return { kind: entry?.isConfirmed ? 'returned' : 'confirmed', course };
}

function passEnd(here: OnLine, move: Move, zones: ZoneIndex): Placed {
  const { entry, visit, course } = here;
  const { evidence } = visit;
  // A sparse log may reach the exit camera with too few fixes, but not with too little road.
  if (evidence && !(evidence.dueM <= course.line.lengthM && keptToRoad(evidence, course))) {
    return { place: isTimed(here) ? NOWHERE : { entry, visit: null }, events: [] };
  }

  const spot = findCrossing(course.line, 'exit', move);
  if (!spot && !isUnseen(move)) return { ...endVisit(here, course, 'left'), place: NOWHERE };
  const soonestAt = (entry?.at ?? 0) + (course.line.lengthM / MAX_SPEED_MPS) * SECOND_MS;
  const wasToldUntimed = isConfirmed(here) && !isTimed(here);
  const unmeasured: RoadEvent = { kind: wasToldUntimed ? 'parted' : 'exitUnseen', course };
  if (!spot || isUnseen(move) || (isTimed(here) && spot.at < soonestAt)) {
    return { place: NOWHERE, events: spot || isConfirmed(here) ? [unmeasured] : [] };
  }

  const events: RoadEvent[] = [isTimed(here) ? { kind: 'exited', course, spot } : unmeasured];
  const next = findSuccessor(zones, course);
  if (!next) return { place: NOWHERE, events };

  // The car is known to be on this road, so the zone after a shared camera needs no evidence.
  const earlierS = Math.max(0, pastEntryM(next, course.exit)) / Math.max(spot.speedMps, CRAWL_MPS);
  const start = { ...spot, at: spot.at - Math.round(earlierS * SECOND_MS), alongM: 0 };
  return after(events, enter(next, start, true, move, zones));
}
