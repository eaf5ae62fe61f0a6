/** What goes into the engine and what comes out of it. */

import type { Point } from './geometry/plane';
import type { Timestamp } from './units';
import type { VehicleClass } from './zones/limits';
import type { Zone } from './zones/schema';

/** One position from the receiver. What it did not report is null. */
export interface Fix extends Point {
  at: Timestamp;
  speedMps: number | null;
  headingDeg: number | null;
  accuracyM: number | null;
}

export interface SessionOptions {
  vehicleClass: VehicleClass;
  autoStopHours: 3 | 6 | null;
}

/** `at` is the device's clock when the event happened. A fix also carries its own time. */
export type SessionEvent =
  | { type: 'start'; at: Timestamp; options: SessionOptions }
  | { type: 'configure'; at: Timestamp; options: SessionOptions }
  | { type: 'fix'; at: Timestamp; fix: Fix }
  /** Time has passed: marks figures stale, ends the summary and checks auto-stop. */
  | { type: 'tick'; at: Timestamp }
  | { type: 'stop'; at: Timestamp };

export type SessionEffect =
  | { type: 'alert'; alert: Alert }
  /** The next samples of the pass in progress. One with `tOffsetS` 0 begins a new pass. */
  | { type: 'samples'; samples: TripSample[] }
  /** Completes the pass whose samples came before it. */
  | { type: 'trip'; trip: Trip }
  /** A fault in the engine cost this fix. The session goes on. */
  | { type: 'fault'; error: unknown };

export type SessionState = 'off' | 'idle' | 'approaching' | 'inZone' | 'notMeasured';
export type Status = 'safe' | 'watch' | 'over';
export type TripResult = 'under' | 'over';
export type GpsIntervalS = 1 | 5 | 30;

/** A zone without its geometry. */
export type ZoneFacts = Omit<Zone, 'entry' | 'exit' | 'polyline'>;

/** Speeds are whole km/h, ready to be spoken. */
export type AlertContent =
  | { kind: 'approach' }
  | { kind: 'entry'; limitKmh: number; lengthM: number }
  /** `holdKmh` is null where it would be a dangerous crawl. */
  | { kind: 'watch'; holdKmh: number | null }
  | { kind: 'over' }
  | { kind: 'recovered' }
  | { kind: 'exit'; avgKmh: number; result: TripResult }
  /** The end of a zone that was not measured. */
  | { kind: 'zoneEnd' }
  | { kind: 'notMeasured'; cause: 'entryUnseen' | 'left' | 'exitUnseen' | 'blind' }
  /** Measuring goes on, after `left` or `blind`. */
  | { kind: 'resumed' }
  | { kind: 'autoStop' };

/** `at` is the time of the fix that brought it. */
export type Alert = AlertContent & { at: Timestamp };

export interface Trip {
  /** A UUID made from the zone and the entry time, so that one pass always has one id. */
  id: string;
  zoneId: string;
  zoneNameSnapshot: Pick<Zone, 'nameBg' | 'nameEn'>;
  road: string;
  direction: string;
  vehicleClass: VehicleClass;
  limitKmh: number;
  entryAt: Timestamp;
  exitAt: Timestamp;
  lengthM: number;
  avgKmh: number;
  maxKmh: number;
  minKmh: number;
  result: TripResult;
}

export interface TripSample {
  /** Whole seconds since the entry camera: 0, 1, 2 and so on, with none left out. */
  tOffsetS: number;
  speedKmh: number;
  distanceM: number;
  /** No fix was near this second, so its figures are interpolated. */
  isGap: boolean;
}

/** What to tell the driver about the rest of the zone, in whole km/h. */
export type Advice =
  /** The limit no longer suffices: this speed or less ends the pass under. The most prominent advice. */
  | { kind: 'hold'; speedKmh: number }
  /** The average is within the limit: this much would still end under. A secondary figure. */
  | { kind: 'upTo'; speedKmh: number }
  /** Shown as a dash. */
  | { kind: 'keepToLimit' };

/** Numbers are not rounded. */
export interface Figures {
  status: Status;
  avgKmh: number;
  /** Null above the limit + 30, and once the least lawful time has passed. Displays show `advice` instead. */
  maxToEndKmh: number | null;
  remainingM: number;
  advice: Advice;
}

/** How the last pass ended. It stands for ten seconds. */
export type Summary =
  { kind: 'completed'; trip: Trip } | { kind: 'left' | 'exitUnseen'; zone: ZoneFacts };

export interface ZoneAhead {
  zone: ZoneFacts;
  limitKmh: number;
  /** To its entry, in a straight line. */
  distanceM: number;
  /** Within 10 km. */
  isNearby: boolean;
}

export interface Position extends Point {
  headingDeg: number | null;
}

interface RunningView {
  /** `waiting` until the first good fix; `stale` when good fixes have stopped coming. */
  signal: 'waiting' | 'live' | 'stale';
  /** When the figures go stale unless another good fix comes, on the device's clock. */
  staleAt: Timestamp;
  /** The time of the last accepted fix. */
  fixAt: Timestamp | null;
  position: Position | null;
  speedKmh: number | null;
  gpsIntervalS: GpsIntervalS;
  summary: Summary | null;
}

/** Only `inZone` has figures. */
export type RunningDriveView = RunningView &
  (
    | { state: 'idle' | 'approaching'; isInCoverage: boolean; ahead: ZoneAhead | null }
    | { state: 'inZone'; zone: ZoneFacts; limitKmh: number; figures: Figures }
    | { state: 'notMeasured'; zone: ZoneFacts; limitKmh: number; remainingM: number }
  );

/** Everything that a display can show. */
export type DriveView = { state: 'off'; wasAutoStopped: boolean } | RunningDriveView;
