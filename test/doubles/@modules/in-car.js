/** Our own Kotlin, in `modules/in-car`. */
import { afterMs, isInForeground, native, onDevice } from '../../support/device';
import { sound, speech } from '../../support/loudspeaker';
import { system as location } from '../expo-location';

const LEAD_IN_MS = 500;
const DEAD_ENGINE_FOUND_MS = 2000;
const PHRASE_DEADLINE_MS = 20_000;

/** For tests: Android's side. */
export const system = onDevice('inCar', () => ({
  isInCall: false,
  /** An engine that Android does not let the app connect to. */
  forbiddenEngine: null,
  isOverlayAllowed: false,
  /** 'fails' or 'hangs'. */
  badgeFault: null,
  isSaverOn: false,
}));

/** Without either, Android refuses audio focus and wake locks, and Android 17 silences the app. */
const isInUse = () => isInForeground() || location.hasService;

/** Null, 'alive' or 'dead'. */
let connection = null;
let phrase = null;

/** For tests: whether other apps' music is turned down. */
export const isDucking = () => phrase !== null && isInUse();

/** For tests: the engine's process dies, as when it is updated. It reports nothing. */
export function killEngine() {
  connection &&= 'dead';
  if (!phrase) return;
  phrase.cancel();
  phrase.cancel = afterMs(DEAD_ENGINE_FOUND_MS, () => endPhrase('failed'));
}

function endPhrase(outcome) {
  if (!phrase) return;
  if (outcome !== 'spoken') connection = null;
  phrase.cancel?.();
  phrase.resolve(outcome);
  phrase = null;
}

const offlineVoicesOf = (engine) =>
  speech.voices.filter((voice) => voice.engine === engine && !voice.needsNetwork);

function beginPhrase(text, engine, voice) {
  connection ??= 'alive';
  const hasVoice = offlineVoicesOf(engine).some(({ identifier }) => identifier === voice);
  if (connection === 'dead' || !hasVoice || speech.fault === 'fails') return endPhrase('failed');
  if (system.isInCall) return endPhrase('refused');

  const sounding = { text, engine, voice, at: Date.now() + LEAD_IN_MS, wasDucked: isDucking() };
  phrase.cancel = speech.fault
    ? afterMs(PHRASE_DEADLINE_MS, () => endPhrase('overdue'))
    : sound(sounding, isInUse, () => endPhrase('spoken'));
}

export const Guidance = {
  listEngines: native(() => [...new Set(speech.voices.map(({ engine }) => engine))]),
  listVoices: native((engine, languages) => {
    if (engine === system.forbiddenEngine) throw new Error('Not allowed to bind to service');
    return offlineVoicesOf(engine).flatMap((voice) => {
      const [language, country] = voice.language.split('-');
      return languages.includes(language) ? { name: voice.identifier, language, country } : [];
    });
  }),
  speak: native(
    (...request) =>
      new Promise((resolve) => {
        endPhrase('stopped');
        phrase = { resolve };
        beginPhrase(...request);
      }),
  ),
  stop: native(() => endPhrase('stopped')),
};

/** The window dies with the process. */
let badge = null;

/** For tests: the face that floats over other apps, or null. Android hides a forbidden window. */
export const badgeOnScreen = () =>
  badge && system.isOverlayAllowed ? badge[Date.now() < badge.staleAt ? 'fresh' : 'stale'] : null;

function checkFace({ ground, ink, drawable, figure, caption, description }) {
  if (![drawable, figure, caption, description].every((each) => typeof each === 'string')) {
    throw new Error('A key is missing in the map.');
  }
  if (![ground, ink].every((each) => /^#[\dA-F]{6}$/i.test(each))) throw new Error('Unknown color');
}

export const Badge = {
  isAllowed: native(() => system.isOverlayAllowed),
  show: native((fresh, stale, forMs) => {
    if (system.badgeFault === 'hangs') return new Promise(() => {});
    if (system.badgeFault) throw new Error('Unable to add window');
    [fresh, stale].forEach(checkFace);
    badge = system.isOverlayAllowed ? { fresh, stale, staleAt: Date.now() + forMs } : null;
  }),
  hide: native(() => void (badge = null)),
};

let awakeUntil = 0;
let onTick;
let cancelTick;

/** For tests. */
export const holdsWakeLock = () => Date.now() < awakeUntil;

function tickEvery(tickMs) {
  cancelTick?.();
  cancelTick = afterMs(tickMs, () => {
    if (!holdsWakeLock()) return;
    tickEvery(tickMs);
    if (isInUse()) onTick();
  });
}

export const Power = {
  stayAwake: native((forMs, tickMs) => {
    awakeUntil = Date.now() + forMs;
    tickEvery(tickMs);
  }),
  rest: native(() => void (awakeUntil = 0)),
  addListener: (_event, listener) => void (onTick = listener),
  doesSaverStopGps: native(() => system.isSaverOn),
};
