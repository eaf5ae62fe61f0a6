import { NO_GUIDANCE, type Guidance } from '../advise/guidance';
import { NOTHING_TOLD, type Told } from '../advise/notices';
import { NO_BELIEF, type Belief } from '../believe/belief';
import type { Point } from '../geometry/plane';
import type { Pass } from '../measure/pass';
import { NOWHERE, type Place } from '../place/place';
import type { Surroundings } from '../place/surroundings';
import type { SessionOptions, Summary } from '../types';
import { SECOND_MS, type Timestamp } from '../units';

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

  belief: Belief;
  place: Place;
  /** Null before the first fix, and inside a zone. */
  surroundings: Surroundings | null;
  /** For as long as `place` has an entry. */
  pass: Pass | null;
  guidance: Guidance;
  told: Told;

  /** Since the last believed fix, and for how long that fix counts as current. */
  blindForMs: number;
  freshMs: number;
  /** Where the car last moved, and how long ago. */
  restingPlace: Point | null;
  stillForMs: number;
  summary: { content: Summary; forMs: number } | null;
}

/** A receiver that starts cold needs about this long to find itself. */
const FIRST_FIX_MS = 45 * SECOND_MS;

export const newContext = (options: SessionOptions, now: Timestamp): SessionContext => ({
  options,
  now,
  fixAt: null,
  belief: NO_BELIEF,
  place: NOWHERE,
  surroundings: null,
  pass: null,
  guidance: NO_GUIDANCE,
  told: NOTHING_TOLD,
  blindForMs: 0,
  freshMs: FIRST_FIX_MS,
  restingPlace: null,
  stillForMs: 0,
  summary: null,
});
