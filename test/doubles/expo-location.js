import { Platform } from 'react-native';

import { executeTask, registrations } from './expo-task-manager';
import { isInForeground, native, onDevice } from '../support/device';

const isAndroid = Platform.OS === 'android';

export const Accuracy = {
  Lowest: 1,
  Low: 2,
  Balanced: 3,
  High: 4,
  Highest: 5,
  BestForNavigation: 6,
};
export const ActivityType = { Other: 1, AutomotiveNavigation: 2 };
export const PermissionStatus = {
  GRANTED: 'granted',
  UNDETERMINED: 'undetermined',
  DENIED: 'denied',
};

/** For tests: the system's side. */
export const system = onDevice('location', () => ({
  /** 'notAsked', 'denied', 'whileUsing' or 'always'. */
  permission: 'always',
  /** The most that the driver grants when asked. */
  answer: 'always',
  /** The build for Google Play has no "always" in its manifest. */
  isPlayBuild: false,
  isPrecise: true,
  isSwitchedOn: true,
  /** An error with which the system refuses to start or change tracking. */
  refusal: null,
  /** Android registers a task without asking for fixes while location is switched off. */
  isRequesting: false,
  /** Android's foreground service, which dies with the process. */
  hasService: false,
  /** The options of every accepted `startLocationUpdatesAsync`. */
  requests: [],
}));

const isGranted = () => ['whileUsing', 'always'].includes(system.permission);

function respond(granted, isAsked) {
  const status = granted ? 'granted' : isAsked ? 'denied' : 'undetermined';
  return { granted, status, canAskAgain: status !== 'denied', expires: 'never' };
}

function foregroundPermission() {
  const { permission, isPrecise } = system;
  const scope = { whileUsing: 'whenInUse', always: 'always' }[permission] ?? 'none';
  return {
    ...respond(isGranted(), permission !== 'notAsked'),
    ...(isAndroid
      ? { android: { accuracy: !isGranted() ? 'none' : isPrecise ? 'fine' : 'coarse' } }
      : { ios: { scope, accuracy: isPrecise ? 'full' : 'reduced' } }),
  };
}

function backgroundPermission() {
  if (system.isPlayBuild) {
    const message = 'You need to add `ACCESS_BACKGROUND_LOCATION` to the AndroidManifest';
    throw Object.assign(new Error(message), { code: 'ERR_NO_PERMISSION_IN_MANIFEST' });
  }
  return respond(system.permission === 'always', system.permission !== 'notAsked');
}

export const getForegroundPermissionsAsync = native(foregroundPermission);
export const getBackgroundPermissionsAsync = native(backgroundPermission);
export const hasServicesEnabledAsync = native(() => system.isSwitchedOn);

export const requestForegroundPermissionsAsync = native(() => {
  if (system.permission === 'notAsked' && isInForeground()) {
    system.permission = system.answer === 'denied' ? 'denied' : 'whileUsing';
  }
  return foregroundPermission();
});

export const requestBackgroundPermissionsAsync = native(() => {
  if (isGranted() && isInForeground() && system.answer === 'always') system.permission = 'always';
  return backgroundPermission();
});

export const startLocationUpdatesAsync = native((taskName, options = {}) => {
  if (system.refusal) throw system.refusal;
  if (!isGranted()) throw new Error('Not authorized to use location services');
  if (!isAndroid && !system.isSwitchedOn) throw new Error('Location services are disabled');
  if (isAndroid && !options.foregroundService && system.permission !== 'always') {
    throw new Error('Not authorized to use background location services');
  }
  if (isAndroid && options.foregroundService && !isInForeground()) {
    throw new Error(
      'Foreground service cannot be started when the application is in the background',
    );
  }

  registrations.set(taskName, options);
  system.requests.push(options);
  system.isRequesting = system.isSwitchedOn;
  if (isAndroid && isInForeground()) system.hasService = Boolean(options.foregroundService);
});

export const stopLocationUpdatesAsync = native((taskName) => {
  if (!registrations.delete(taskName)) throw new Error(`Task '${taskName}' not found`);
  system.isRequesting = system.hasService = false;
});

export const hasStartedLocationUpdatesAsync = native((taskName) => registrations.has(taskName));

/** For tests: the options in force, or null when nothing is tracked. */
export const trackingOptions = () => [...registrations.values()][0] ?? null;

function toLocation({ lat, lon, at, speedMps, headingDeg, accuracyM }) {
  const unknown = isAndroid ? 0 : -1;
  const coords = {
    latitude: lat,
    longitude: lon,
    accuracy: system.isPrecise ? (accuracyM ?? unknown) : 2000,
    speed: speedMps ?? unknown,
    heading: headingDeg ?? unknown,
    altitude: 0,
    altitudeAccuracy: unknown,
  };
  return { coords, timestamp: at };
}

/** For tests: hands the engine's kind of fixes to the registered task, if the system would. */
export async function deliverFixes(fixes) {
  const mayLocate =
    !isAndroid || isInForeground() || system.hasService || system.permission === 'always';
  if (!system.isRequesting || !system.isSwitchedOn || !isGranted() || !mayLocate) return;
  for (const taskName of [...registrations.keys()]) {
    await executeTask(taskName, { locations: fixes.map(toLocation) });
  }
}

/** For tests: iOS tells the task of lost access with an error, and the patched Android with nothing. */
export async function deliverFailure() {
  if (system.isSwitchedOn && isGranted()) return;
  const error = isAndroid ? null : { code: 1, message: 'Error Domain=kCLErrorDomain Code=1' };
  for (const taskName of [...registrations.keys()]) await executeTask(taskName, {}, error);
}
