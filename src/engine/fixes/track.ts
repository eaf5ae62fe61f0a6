import type { Fix } from '../types';
import { secondsBetween, type Timestamp } from '../units';
import { clockSetBackMs, clockStepMs } from './clockStep';
import { canReach, CRAWL_MPS, extendTrail, startTrail, type Reading, type Trail } from './trail';

/**
 * Decides which fixes to believe. A fix that the car could not have reached is not thrown away but
 * kept as a rival trail, so that if the believed trail is the wrong one, the truth takes over.
 */
export interface Track {
  trail: Trail | null;
  /** How many fixes in a row, with no silence between them, bear the trail out. */
  support: number;
  /** The device's clock when the trail last grew. */
  receivedAt: Timestamp;
  rival: Rival | null;
  /** How many fixes in a row have sided with the rival. */
  dissent: number;
}

interface Rival {
  trail: Trail;
  /** Where the car came from, should the rival be right. */
  origin: Reading;
}

/** The car's way from one reading to the next. A first reading is both ends of its move. */
export interface Move {
  from: Reading;
  to: Reading;
  /** Add this to earlier times to put them on the clock of this move. */
  clockStepMs: number;
}

export interface Tracked {
  track: Track;
  /** Null if the fix was not believed. */
  move: Move | null;
}

export const NO_TRACK: Track = { trail: null, support: 0, receivedAt: 0, rival: null, dissent: 0 };

/** The longest silence across which the car's way can still be interpolated. */
export const MAX_GAP_S = 60;

/** After a longer silence almost any fix is within reach, so reaching it proves little. */
const SILENCE_S = 3;
/** Reflections displace a receiver for a few seconds on end. A rival that outlasts them is right. */
const MAX_SUPPORT = 7;
/** Older fixes are repeats to wait out. Older still, it is the trail's own time that is wrong. */
const MAX_LATENESS_S = 30 * 60;
/** A receiver opens with its last known position, however old. */
const MAX_FIRST_AGE_S = 10;

export function trackFix(track: Track, fix: Fix, receivedAt: Timestamp): Tracked {
  const { trail, rival, dissent } = track;
  if (!trail) {
    const isFresh = secondsBetween(fix.at, receivedAt) <= MAX_FIRST_AGE_S;
    return dispute(isFresh ? NO_TRACK : { ...track, support: 1 }, fix, receivedAt);
  }

  const { last } = trail;
  if (isRepeat(last, fix)) return { track, move: null };
  // Waiting brings any place within the trail's reach, which is no reason to prefer it.
  if (dissent > 2 && rival && canReach(rival.trail, fix)) return dispute(track, fix, receivedAt);

  const stepMs =
    (dissent === 0 && clockStepMs(last, fix)) ||
    clockSetBackMs(last, fix, receivedAt - track.receivedAt);
  const before = stepMs ? { ...trail, last: { ...last, at: last.at + stepMs } } : trail;
  if (canReach(before, fix)) {
    const after = extendTrail(before, fix);
    const wasSilent = secondsBetween(before.last.at, fix.at) > SILENCE_S;
    return {
      track: {
        trail: after,
        support: wasSilent ? 1 : Math.min(track.support + 1, MAX_SUPPORT),
        receivedAt,
        rival: wasSilent ? asRival(before) : recent(rival, fix),
        dissent: 0,
      },
      move: { from: before.last, to: after.last, clockStepMs: stepMs },
    };
  }

  const latenessS = secondsBetween(fix.at, last.at);
  const isLate = trail.count > 1 && latenessS >= 0 && latenessS <= MAX_LATENESS_S;
  return isLate ? { track, move: null } : dispute(track, fix, receivedAt);
}

/** The same fix again, or the same position restamped although the car is moving. */
function isRepeat(last: Reading, fix: Fix): boolean {
  const isSamePlace = fix.lat === last.lat && fix.lon === last.lon;
  return isSamePlace && (fix.at === last.at || (fix.speedMps ?? 0) >= CRAWL_MPS);
}

const asRival = (trail: Trail): Rival => ({ trail, origin: trail.last });

const recent = (rival: Rival | null, fix: Fix): Rival | null =>
  rival && secondsBetween(rival.trail.last.at, fix.at) <= MAX_GAP_S ? rival : null;

function dispute(track: Track, fix: Fix, receivedAt: Timestamp): Tracked {
  const rival = recent(track.rival, fix);
  const joined = rival && canReach(rival.trail, fix) ? rival : null;
  const trail = joined ? extendTrail(joined.trail, fix) : startTrail(fix);
  const origin = joined?.origin ?? trail.last;
  const dissent = joined ? track.dissent + 1 : 1;
  if (dissent <= track.support) {
    return { track: { ...track, rival: { trail, origin }, dissent }, move: null };
  }

  return {
    track: {
      trail,
      support: 1,
      receivedAt,
      rival: track.trail && asRival(track.trail),
      dissent: 0,
    },
    move: { from: origin, to: trail.last, clockStepMs: 0 },
  };
}
