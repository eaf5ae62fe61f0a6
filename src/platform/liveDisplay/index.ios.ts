import { createLiveActivity, type LiveActivity } from 'expo-widgets';
import { AppState } from 'react-native';

import { HOUR_MS, MINUTE_MS, SECOND_MS, type Timestamp } from '@/engine';
import type { LiveDisplayPort, LiveFrame, ShowOutcome } from '@/runtime/liveDisplay/port';

import { activityLayout } from './activityLayout';
import { lastPropsOf, propsOf, type ActivityProps } from './activityProps';
import { hasCode } from '../nativeError';

type Activity = LiveActivity<ActivityProps>;

/** At 8 hours iOS ends an activity, and leaves its last figures frozen on the Lock Screen. */
const RETIRE_AFTER_MS = 8 * HOUR_MS - 20 * MINUTE_MS;
/** Only an app on screen can start the 8 hours afresh, so it does whenever this much is used up. */
const RENEW_AFTER_MS = 15 * MINUTE_MS;
/**
 * iOS may draw an update this late, and it must not be stale by then. A living app says "No GPS
 * signal" on time by itself, so only a dead one leaves its figures up for longer.
 */
const SLOWEST_REDRAW_MS = 15 * SECOND_MS;

const activities = createLiveActivity('Drive', activityLayout);

/** Null for an activity taken over from an earlier process, whose age is unknown. */
let startedAt: Timestamp | null = null;
/** Ended, and so no longer listed, but left on the Lock Screen with its last words. */
let lingering: Activity | null = null;

/** Ending rejects only for an activity that has gone already. */
async function remove(unwanted: Activity[]): Promise<void> {
  await Promise.allSettled(unwanted.map((activity) => activity.end('immediate')));
}

async function endAll(lastProps?: ActivityProps): Promise<void> {
  const [current, ...others] = activities.getInstances();
  startedAt = null;
  if (!current) return;
  if (!lastProps) return remove([current, ...others]);

  lingering = current;
  await Promise.all([current.end('default', lastProps), remove(others)]);
}

const staleDateOf = ({ staleAt }: LiveFrame): Date => new Date(staleAt + SLOWEST_REDRAW_MS);

async function replace(old: Activity[], frame: LiveFrame): Promise<ShowOutcome> {
  try {
    activities.start(propsOf(frame), undefined, staleDateOf(frame));
  } catch (error) {
    if (hasCode(error, 'ERR_LIVE_ACTIVITIES_NOT_SUPPORTED')) return 'disabled';
    // An old activity is better than none.
    if (old.length > 0) return update(old, frame);
    throw error;
  }
  startedAt = Date.now();
  await remove(lingering ? [...old, lingering] : old);
  lingering = null;
  return 'shown';
}

async function update([current, ...others]: Activity[], frame: LiveFrame): Promise<ShowOutcome> {
  if (!current) return 'deferred';
  await Promise.all([current.update(propsOf(frame), staleDateOf(frame)), remove(others)]);
  return 'shown';
}

/** A Live Activity: the Lock Screen, the Dynamic Island and CarPlay. */
export const liveDisplay: LiveDisplayPort = {
  async show(frame) {
    // Asked each time, since the driver can swipe an activity away and a killed app leaves its own.
    const running = activities.getInstances();
    const ageMs = startedAt === null ? null : Date.now() - startedAt;

    if (AppState.currentState === 'active') {
      if (running.length === 0 || ageMs === null || ageMs >= RENEW_AFTER_MS)
        return replace(running, frame);
    } else if (ageMs !== null && ageMs >= RETIRE_AFTER_MS) {
      await endAll(lastPropsOf(frame, frame.whenRetired));
      return 'deferred';
    }
    return update(running, frame);
  },

  end: (farewell) => endAll(farewell && lastPropsOf(farewell, farewell.content)),
};
