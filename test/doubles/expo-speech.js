/** On Android, the module as `patches/` leaves it. */
import { Platform } from 'react-native';

import { isSessionAudible, isSessionDucking } from './expo-audio';
import { system as location } from './expo-location';
import { afterMs, isInForeground, native, onDevice } from '../support/device';

const isAndroid = Platform.OS === 'android';
/** About 15 characters a second. */
const CHARACTER_MS = 65;
const LEAD_IN_MS = isAndroid ? 500 : 0;

export const VoiceQuality = { Default: 'Default', Enhanced: 'Enhanced' };

const voice = (identifier, language) => ({
  identifier,
  name: identifier,
  quality: 'Default',
  language,
});

/** For tests: the system's side. */
export const system = onDevice('speech', () => ({
  voices: isAndroid
    ? [
        voice('bg-bg-x-ifk-network', 'bg-BG'),
        voice('bg-bg-x-ifk-local', 'bg-BG'),
        voice('en-gb-x-gba-network', 'en-GB'),
        voice('en-gb-x-gba-local', 'en-GB'),
      ]
    : [
        voice('com.apple.voice.compact.bg-BG.Daria', 'bg-BG'),
        voice('com.apple.speech.synthesis.voice.Bubbles', 'en-US'),
        voice('com.apple.voice.compact.en-GB.Daniel', 'en-GB'),
      ],
  /** 'fails' or 'hangs'. iOS reports no errors, so there both mean that nothing more is heard. */
  fault: null,
  /** Every phrase begun. `wasHeard` is set when it ends, if all of it was audible. */
  phrases: [],
}));

const queue = [];
let cancel;

/** For tests: whether other apps' music is turned down. */
export const isDucking = () => (isAndroid ? queue.length > 0 : isSessionDucking());

/** Android 17 silences a background app that has no foreground service. */
const isAudible = () => (isAndroid ? isInForeground() || location.hasService : isSessionAudible());

function speakNext() {
  if (queue.length === 0) return;
  const [{ text, options }] = queue;
  if (system.fault === 'fails' && isAndroid) queue.shift().options.onError?.(new Error());
  if (system.fault) return;

  const { language, voice: identifier } = options;
  const at = Date.now() + LEAD_IN_MS;
  const phrase = { text, language, voice: identifier, at, wasDucked: isDucking() };
  const wasAudible = isAudible();
  system.phrases.push(phrase);
  cancel = afterMs(LEAD_IN_MS + text.length * CHARACTER_MS, () => {
    phrase.wasHeard = wasAudible && isAudible();
    queue.shift();
    speakNext();
    options.onDone?.();
  });
}

const enqueue = native((text, options) => {
  if (queue.push({ text, options }) === 1) speakNext();
});

export function speak(text, options = {}) {
  void enqueue(text, options);
}

export const stop = native(() => {
  cancel?.();
  for (const { options } of queue.splice(0)) if (!system.fault) options.onStopped?.();
});

export const getAvailableVoicesAsync = native(() => [...system.voices]);
