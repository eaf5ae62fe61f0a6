import { Linking } from 'react-native';
import { AuthorizationStatus, EventType } from 'react-native-notify-kit/dist/types/Notification';
import validateChannel from 'react-native-notify-kit/dist/validators/validateAndroidChannel';
import validateNotification from 'react-native-notify-kit/dist/validators/validateNotification';
import validateTrigger from 'react-native-notify-kit/dist/validators/validateTrigger';

import { afterMs, isInForeground, native, onDevice } from '../support/device';

export * from 'react-native-notify-kit/dist/types/Notification';
export * from 'react-native-notify-kit/dist/types/NotificationAndroid';
export * from 'react-native-notify-kit/dist/types/Trigger';

/** For tests: Android's side. What the app sends passes through the library's own validators. */
export const system = onDevice('notifications', () => ({
  /** POST_NOTIFICATIONS, and what the driver answers when asked for it. */
  isGranted: true,
  answer: true,
  isChannelBlocked: false,
  isBatteryOptimised: false,
  /** 'fails' or 'hangs'. */
  fault: null,
  channels: new Map(),
  posted: new Map(),
  alarms: new Map(),
  alarmsSet: 0,
  /** Everything that the app posted: `{ at, notification }`. */
  updates: [],
  /** What is in the shade now. Timeouts and alarms need no living app. */
  get shade() {
    ringAlarms();
    return [...this.posted.values()]
      .filter(
        ({ at, notification }) => Date.now() < at + (notification.android.timeoutAfter ?? Infinity),
      )
      .map(({ notification }) => notification);
  },
}));

let onBackgroundEvent;
let onForegroundEvent;

const report = (type, detail) =>
  (isInForeground() ? onForegroundEvent : onBackgroundEvent)?.({ type, detail });

/** For tests: taps a button of the notification in the shade. */
export function pressAction(label) {
  const [notification] = system.shade;
  const { pressAction } = notification.android.actions.find(({ title }) => title === label);
  return report(EventType.ACTION_PRESS, { notification, pressAction });
}

function takeDown(id) {
  system.posted.get(id)?.cancelTimeout?.();
  system.posted.delete(id);
}

/** Android drops a notification without a word if its channel is missing or blocked. */
function post(notification, at) {
  const { channelId, timeoutAfter } = notification.android;
  if (!system.isGranted || system.isChannelBlocked || !system.channels.has(channelId)) return;

  const reportTimeout = () => report(EventType.DISMISSED, { notification });
  takeDown(notification.id);
  const cancelTimeout = timeoutAfter && afterMs(timeoutAfter, reportTimeout);
  system.posted.set(notification.id, { at, notification, cancelTimeout });
}

function ringAlarms() {
  for (const [id, { notification, trigger }] of system.alarms) {
    if (trigger.timestamp > Date.now()) continue;
    system.alarms.delete(id);
    post(notification, trigger.timestamp);
  }
}

const call = (implementation) =>
  native((...args) => {
    if (system.fault === 'hangs') return new Promise(() => {});
    if (system.fault) throw new Error('The notification service failed.');
    ringAlarms();
    return implementation(...args);
  });

export default {
  createChannel: call((channel) => void system.channels.set(channel.id, validateChannel(channel))),
  isChannelBlocked: call(() => system.isChannelBlocked),
  getNotificationSettings: call(() => ({
    authorizationStatus: AuthorizationStatus[system.isGranted ? 'AUTHORIZED' : 'DENIED'],
  })),
  displayNotification: call((request) => {
    const notification = validateNotification(request);
    if (!system.isGranted) throw new Error('POST_NOTIFICATIONS permission is not granted.');
    system.updates.push({ at: Date.now(), notification });
    post(notification, Date.now());
  }),
  createTriggerNotification: call((request, trigger) => {
    system.alarms.set(request.id, {
      notification: validateNotification(request),
      trigger: validateTrigger(trigger),
    });
    system.alarmsSet += 1;
  }),
  cancelDisplayedNotification: call(takeDown),
  cancelNotification: call((id) => {
    takeDown(id);
    system.alarms.delete(id);
  }),
  onBackgroundEvent: (observer) => void (onBackgroundEvent = observer),
  onForegroundEvent: (observer) => void (onForegroundEvent = observer),
  isBatteryOptimizationEnabled: native(() => system.isBatteryOptimised),
  openBatteryOptimizationSettings: () =>
    Linking.sendIntent('android.settings.IGNORE_BATTERY_OPTIMIZATION_SETTINGS'),
};
