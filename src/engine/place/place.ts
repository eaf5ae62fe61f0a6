import type { Spot } from './crossing';
import { keptToRoad, type Evidence } from './evidence';
import type { Timestamp } from '../units';
import type { Course } from '../zones/zoneIndex';

/** Where the car stands with the zones. The two halves are apart because a car can leave the road. */
export interface Place {
  /** The last entry camera that saw the car, for as long as its exit camera may be waiting. */
  entry: { zoneKey: string; at: Timestamp; isConfirmed: boolean } | null;
  visit: Visit | null;
}

/** The car's stay on one zone's line. */
export interface Visit {
  zoneKey: string;
  /** When it was last seen on the line, and the furthest that it has come. */
  at: Timestamp;
  alongM: number;
  awaySince: Timestamp | null;
  /** Null once it is sure that the car is on this road. Until then the driver is told nothing. */
  evidence: Evidence | null;
}

export type RoadEvent = { course: Course } & (
  | { kind: 'entered' | 'advanced' | 'exited'; spot: Spot }
  /** Roughly where a timed car is. */
  | { kind: 'estimated'; at: Timestamp; alongM: number }
  /** It is now sure that the car is on the road: from the camera, back from a detour, or untimed. */
  | { kind: 'confirmed' | 'returned' | 'joined' }
  /** A timed visit ends with no result, or an untimed one ends in any way. */
  | { kind: 'left' | 'exitUnseen' | 'parted' }
);

export interface Placed {
  place: Place;
  events: RoadEvent[];
}

export const NOWHERE: Place = { entry: null, visit: null };

/** The car is on the line of the zone whose entry camera saw it. */
export const isTimed = ({ entry, visit }: Place): boolean =>
  visit !== null && visit.zoneKey === entry?.zoneKey;

export const isConfirmed = ({ visit }: Place): boolean => visit?.evidence === null;

export const isMeasured = (place: Place): boolean => isTimed(place) && isConfirmed(place);

/** Ends the visit with no result. The entry is remembered, unless it was made on a side road. */
export function endVisit(place: Place, course: Course, kind: 'left' | 'exitUnseen'): Placed {
  const { entry, visit } = place;
  const wasBeside = isTimed(place) && visit?.evidence && !keptToRoad(visit.evidence, course);
  return {
    place: { entry: wasBeside && !entry?.isConfirmed ? null : entry, visit: null },
    events: isConfirmed(place) ? [{ kind: isTimed(place) ? kind : 'parted', course }] : [],
  };
}
