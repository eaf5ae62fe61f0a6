import notifee, {
  AlarmType,
  AuthorizationStatus,
  EventType,
  TriggerType,
} from 'react-native-notify-kit';

import { SECOND_MS, type Timestamp } from '@/engine';
import type { LiveDisplayPort, LiveFrame } from '@/runtime/liveDisplay/port';

import { channelNamed, notificationOf } from './notification';

const LIVE_ID = 'live';
const FAREWELL_ID = 'farewell';

/** The alarm comes after the figures' timeout, which would take its notice down with them. */
const MIN_ALARM_DELAY_MS = 2 * SECOND_MS;
/** Setting the alarm writes to storage, so it is set far enough ahead to serve several frames. */
const MAX_ALARM_DELAY_MS = 15 * SECOND_MS;

let channelName: string | null = null;
let alarmAt: Timestamp | null = null;

/** Whether the driver lets the app post on its channel, which this creates or renames. */
async function openChannel({ labels }: LiveFrame): Promise<boolean> {
  const channel = channelNamed(labels.name);
  if (channelName !== channel.name) await notifee.createChannel(channel);
  channelName = channel.name;

  const { authorizationStatus } = await notifee.getNotificationSettings();
  return (
    authorizationStatus === AuthorizationStatus.AUTHORIZED &&
    !(await notifee.isChannelBlocked(channel.id))
  );
}

/** The system posts the stale notice itself, even if the app is dead, unless this puts it off. */
async function postponeAlarm({ staleAt, whenStale }: LiveFrame): Promise<void> {
  const timestamp = staleAt + MAX_ALARM_DELAY_MS;
  if (alarmAt !== null && alarmAt >= staleAt + MIN_ALARM_DELAY_MS && alarmAt <= timestamp) return;

  await notifee.createTriggerNotification(notificationOf(LIVE_ID, whenStale), {
    type: TriggerType.TIMESTAMP,
    timestamp,
    // An inexact alarm needs no permission.
    alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
  });
  alarmAt = timestamp;
}

/** An ongoing notification beside the location service's own, which cannot be changed. */
export const liveDisplay: LiveDisplayPort = {
  async show(frame) {
    if (!(await openChannel(frame))) return 'disabled';
    if (alarmAt === null) await notifee.cancelDisplayedNotification(FAREWELL_ID);

    // The system takes the figures down on time, whether or not the app's timers run.
    const timeoutAfter = Math.max(1, frame.staleAt - Date.now());
    await notifee.displayNotification(
      notificationOf(LIVE_ID, frame.content, { ongoing: true, autoCancel: false, timeoutAfter }),
    );
    await postponeAlarm(frame);
    return 'shown';
  },

  async end(farewell) {
    alarmAt = null;
    await notifee.cancelNotification(LIVE_ID);
    if (farewell && (await openChannel(farewell))) {
      await notifee.displayNotification(notificationOf(FAREWELL_ID, farewell.content));
    }
  },

  onStale(listener) {
    // A timeout is reported as a dismissal.
    notifee.onBackgroundEvent(async ({ type, detail }) => {
      if (type === EventType.DISMISSED && detail.notification?.id === LIVE_ID) await listener();
    });
  },
};
