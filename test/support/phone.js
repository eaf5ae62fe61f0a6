/**
 * A make-believe phone that runs the real app against the doubles in `test/doubles`.
 *
 *     const phone = createPhone();
 *     const runtime = await phone.launch();
 *     await runtime.drive.start();
 *     await phone.toBackground();
 *     await phone.drive(simulate({ zones, speedKmh: 120 }).fixes());
 *
 * Each launch has a fresh module registry, so `require` the app's modules, React and Testing
 * Library after it. The clock is Jest's fake one, which `wait` and `drive` move.
 */
import { device, resetDevice } from './device';
import { createLockScreen } from './lockScreen';
import { freezeTimers, settle } from './timers';
import { START_AT } from '../../dev/simulator/journey';

// With a cold cache, the first test transpiles React Native and the whole app.
jest.setTimeout(240_000);

function subscribe(listeners, listener) {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}

/** A phone with the app newly installed and location allowed, unless `location` says otherwise. */
export function createPhone({ now = START_AT, languageTag = 'en-GB', location = {} } = {}) {
  const appStateListeners = new Set();
  const linkListeners = new Set();
  let areTimersFrozen = false;
  let hasHadScreen = false;

  function endProcess() {
    device.process.isAlive = false;
    Object.assign(device, { process: { isAlive: true }, appState: 'background', agenda: [] });
    appStateListeners.clear();
    linkListeners.clear();
    // Clearing the timers also rewinds Jest's clock.
    const killedAt = Date.now();
    jest.clearAllTimers();
    jest.setSystemTime(killedAt);
    jest.resetModules();
    require('expo-location').system.hasService = false;
  }

  function tearDown() {
    if (hasHadScreen) return;
    phone.teardowns += 1;
    phone.kill();
  }

  function connectReactNative(initialUrl) {
    const { AppState, Linking, PermissionsAndroid, Platform } = require('react-native');
    if (Platform.OS === 'android') Object.defineProperty(Platform, 'Version', { value: 36 });
    Object.defineProperty(AppState, 'currentState', { get: () => device.appState });
    AppState.addEventListener = (type, listener) =>
      subscribe(type === 'change' ? appStateListeners : new Set(), listener);
    Linking.addEventListener = (_type, listener) => subscribe(linkListeners, listener);
    Linking.getInitialURL = async () => initialUrl;
    Linking.openSettings = async () => void phone.openedSettings.push('app');
    Linking.sendIntent = async (action) => void phone.openedSettings.push(action);
    PermissionsAndroid.check = async () => phone.notifications.isGranted;
    PermissionsAndroid.request = async () => {
      phone.notifications.isGranted ||= phone.notifications.answer;
      return phone.notifications.isGranted ? 'granted' : 'denied';
    };
  }

  async function setAppState(appState) {
    device.appState = appState;
    for (const listener of [...appStateListeners]) listener(appState);
    await settle();
  }

  async function moveClockTo(at) {
    if (at <= Date.now()) return;
    if (areTimersFrozen) jest.setSystemTime(at);
    else await jest.advanceTimersByTimeAsync(at - Date.now());
  }

  freezeTimers();
  jest.setSystemTime(now);
  device.process.isAlive = false;
  resetDevice();
  endProcess();
  require('expo-sqlite').eraseDatabases();
  require('react-native-localize').system.languageTags = [languageTag];
  jest.spyOn(console, 'warn').mockImplementation((entry) => phone.logged.push(entry));

  const phone = {
    /** Null while the app is not running. */
    runtime: null,
    /** The system's side of each double, to set and to read. */
    location: Object.assign(require('expo-location').system, location),
    speech: require('./loudspeaker').speech,
    inCar: require('@modules/in-car').system,
    audio: require('expo-audio').system,
    notifications: require('react-native-notify-kit').system,
    lockScreen: createLockScreen(),
    openedSettings: [],
    /** The failures that the app carried on from. */
    logged: [],
    /** How often Android has destroyed a runtime that it launched with no screen. */
    teardowns: 0,

    /** The options that the system tracks with, or null. */
    get tracking() {
      return require('expo-location').trackingOptions();
    },
    /** The phrases that the driver heard from beginning to end. */
    get heard() {
      return phone.speech.phrases.filter(({ wasHeard }) => wasHeard).map(({ text }) => text);
    },
    get isMusicDucked() {
      return require('@modules/in-car').isDucking() || require('expo-audio').isSessionDucking();
    },

    /** `headless` is the system launching the app only to hand it fixes. Nothing is rendered. */
    async launch({ headless = false, url = null } = {}) {
      device.appState = headless ? 'background' : 'active';
      areTimersFrozen = headless;
      connectReactNative(url);
      hasHadScreen = !headless;
      if (headless && require('react-native').Platform.OS === 'android') {
        require('expo-task-manager').loadHeadless(tearDown);
      }
      phone.runtime = require('@/app/runtime').runtime;
      await phone.runtime.ready;
      await settle();
      return phone.runtime;
    },
    kill() {
      phone.runtime = null;
      endProcess();
    },
    /** Timers freeze, as they do on Android, unless told otherwise. */
    toBackground({ freezeTimers = true } = {}) {
      areTimersFrozen = freezeTimers;
      return setAppState('background');
    },
    toForeground() {
      areTimersFrozen = false;
      hasHadScreen = true;
      return setAppState('active');
    },
    /** Hands a link to the running app, without bringing it on screen. */
    async sendLink(url) {
      for (const listener of [...linkListeners]) listener({ url });
      await settle();
    },

    settle,
    async wait(durationMs) {
      const until = Date.now() + durationMs;
      await settle();
      while (device.agenda[0]?.at <= until) {
        await moveClockTo(device.agenda[0].at);
        if (device.agenda[0]?.at <= Date.now()) device.agenda.shift().happen();
        await settle();
      }
      await moveClockTo(until);
    },
    /** One delivery to the background task, now. The system does not wait for the task to end. */
    async deliver(...fixes) {
      void require('expo-location').deliverFixes(fixes);
      await settle();
    },
    /** Changes location in the system's settings, without the app coming on screen. */
    async changeLocation(changes) {
      Object.assign(phone.location, changes);
      void require('expo-location').deliverFailure();
      await settle();
    },
    /** Delivers each fix when its time comes. */
    async drive(fixes) {
      for (const fix of fixes) {
        await phone.wait(fix.at - Date.now());
        await phone.deliver(fix);
      }
    },
  };
  return phone;
}
