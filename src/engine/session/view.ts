import type { SessionContext } from './context';
import { freshForMs, gpsIntervalOf, isAtZone } from './pacing';
import { adviceOf } from '../advise/guidance';
import { figuresOf, termsOf } from '../measure/pass';
import { isConfirmed, isTimed } from '../place/place';
import { NEARBY_M } from '../place/surroundings';
import type { RunningDriveView, ZoneAhead } from '../types';
import { toKmh } from '../units';
import { isInCoverage } from '../zones/coverage';
import type { ZoneIndex } from '../zones/zoneIndex';

export function viewOf(context: SessionContext, zones: ZoneIndex): RunningDriveView {
  const { place, pass, guidance, options } = context;
  const car = context.belief.reading;
  const freshMs = freshForMs(context);
  const common = {
    signal: freshMs === 0 ? 'stale' : car ? 'live' : 'waiting',
    staleAt: context.now + freshMs,
    fixAt: context.fixAt,
    position: car && { lat: car.lat, lon: car.lon, headingDeg: car.headingDeg },
    speedKmh: car && toKmh(car.speedMps),
    gpsIntervalS: gpsIntervalOf(context),
    summary: context.summary?.content ?? null,
  } as const;

  const { visit } = place;
  const course = visit && isConfirmed(place) && zones.withKey(visit.zoneKey);
  if (!course) {
    return {
      state: isAtZone(context) ? 'approaching' : 'idle',
      isInCoverage: !car || isInCoverage(car),
      ahead: zoneAhead(context, zones),
      ...common,
    };
  }

  const { facts: zone, line } = course;
  const terms = termsOf(course, options.vehicleClass);
  const { limitKmh } = terms;
  if (!pass || !isTimed(place)) {
    const remainingM = zone.lengthM * (1 - visit.alongM / line.lengthM);
    return { state: 'notMeasured', zone, limitKmh, remainingM, ...common };
  }

  const { avgKmh, maxToEndKmh, remainingM } = figuresOf(pass, terms);
  const advice = adviceOf(guidance, maxToEndKmh, limitKmh);
  const figures = { status: guidance.status, avgKmh, maxToEndKmh, remainingM, advice };
  return { state: 'inZone', zone, limitKmh, figures, ...common };
}

/** A zone whose line the car is on counts as ahead until it is sure to be the car's own road. */
function zoneAhead(context: SessionContext, zones: ZoneIndex): ZoneAhead | null {
  const { place, surroundings, options } = context;
  const ahead = place.visit ? { zoneKey: place.visit.zoneKey, distanceM: 0 } : surroundings?.ahead;
  const zone = ahead && zones.withKey(ahead.zoneKey)?.facts;
  if (!zone) return null;
  const { distanceM } = ahead;
  const limitKmh = zone.limits[options.vehicleClass];
  return { zone, limitKmh, distanceM, isNearby: distanceM <= NEARBY_M };
}
