import { NO_TRACK, type Track } from '../fixes/track';
import type { Point } from '../geometry/plane';
import type { SessionEffect, SessionOptions, Summary } from '../types';
import { SECOND_MS, type Timestamp } from '../units';
import type { Surroundings } from './surroundings';
import type { Visit } from './visit';

/**
 * All that a session knows: plain JSON of a fixed size, without geometry. Waiting times are kept as
 * durations, which stay right when the device's clock is set back.
 */
export interface SessionContext {
  options: SessionOptions;
  /** The device's clock at the last event. */
  now: Timestamp;
  /** The time of the last accepted fix, poor ones included. */
  fixAt: Timestamp | null;
  track: Track;
  /** How much longer the last good fix counts as current. */
  freshForMs: number;
  /** Where the car last moved, and how long ago. */
  restingPlace: Point | null;
  stillForMs: number;
  visit: Visit | null;
  surroundings: Surroundings | null;
  /** The zone whose approach has been spoken. */
  announcedZoneId: string | null;
  summary: { content: Summary; forMs: number } | null;
  wasAutoStopped: boolean;
  /** How many fixes in a row the engine has failed on. */
  faults: number;
}

/** What one event makes of the context, and what should be done about it. */
export interface Step {
  context: SessionContext;
  effects: SessionEffect[];
}

/** A receiver that starts cold needs about this long to find itself. */
const FIRST_FIX_MS = 45 * SECOND_MS;

export const newContext = (options: SessionOptions, now: Timestamp): SessionContext => ({
  options,
  now,
  fixAt: null,
  track: NO_TRACK,
  freshForMs: FIRST_FIX_MS,
  restingPlace: null,
  stillForMs: 0,
  visit: null,
  surroundings: null,
  announcedZoneId: null,
  summary: null,
  wasAutoStopped: false,
  faults: 0,
});
