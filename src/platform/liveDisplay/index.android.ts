import notifee, {
  AlarmType,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
} from 'react-native-notify-kit';

import { SECOND_MS, type Timestamp } from '@/engine';
import {
  LIVE_COMMANDS,
  type LiveCommand,
  type LiveDisplayPort,
  type LiveFrame,
} from '@/runtime/liveDisplay/port';

import { floatBadge } from './badge';
import { channelNamed, notificationOf, ongoingOf } from './notification';

const LIVE_ID = 'live';
const FAREWELL_ID = 'farewell';

/** The alarm comes after the figures' timeout, which would take its notice down with them. */
const MIN_ALARM_DELAY_MS = 2 * SECOND_MS;
/** Setting the alarm writes to storage, so it is set far enough ahead to serve several frames. */
const MAX_ALARM_DELAY_MS = 15 * SECOND_MS;

let channelName: string | null = null;
let alarmAt: Timestamp | null = null;
let onStale: (() => Promise<void>) | undefined;
let onCommand: ((command: LiveCommand) => Promise<void>) | undefined;

async function handle({ type, detail }: Event): Promise<void> {
  if (detail.notification?.id !== LIVE_ID) return;
  // A timeout is reported as a dismissal.
  if (type === EventType.DISMISSED) await onStale?.();
  const command = LIVE_COMMANDS.find((id) => id === detail.pressAction?.id);
  if (type === EventType.ACTION_PRESS && command) await onCommand?.(command);
}

notifee.onBackgroundEvent(handle);
notifee.onForegroundEvent((event) => void handle(event));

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

/** An ongoing notification beside the location service's own, which cannot be changed, and the badge. */
export const liveDisplay: LiveDisplayPort = {
  async show(frame) {
    floatBadge(frame);
    if (!(await openChannel(frame))) return 'disabled';
    if (alarmAt === null) await notifee.cancelDisplayedNotification(FAREWELL_ID);

    await notifee.displayNotification(ongoingOf(LIVE_ID, frame, Date.now()));
    await postponeAlarm(frame);
    return 'shown';
  },

  async end(farewell) {
    floatBadge(null);
    alarmAt = null;
    await notifee.cancelNotification(LIVE_ID);
    if (farewell && (await openChannel(farewell))) {
      await notifee.displayNotification(notificationOf(FAREWELL_ID, farewell.content));
    }
  },

  onStale: (listener) => void (onStale = listener),
  onCommand: (listener) => void (onCommand = listener),
};
