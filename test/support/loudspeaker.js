import { afterMs, onDevice } from './device';

/** About 15 characters a second. */
const CHARACTER_MS = 65;
const GOOGLE = 'com.google.android.tts';

const VOICES = {
  android: [
    { engine: GOOGLE, identifier: 'bg-bg-x-ifk-network', language: 'bg-BG', needsNetwork: true },
    { engine: GOOGLE, identifier: 'bg-bg-x-ifk-local', language: 'bg-BG' },
    { engine: GOOGLE, identifier: 'en-us-x-iob-local', language: 'en-US' },
    { engine: GOOGLE, identifier: 'en-gb-x-gba-local', language: 'en-GB' },
    { engine: GOOGLE, identifier: 'de-de-x-deb-local', language: 'de-DE' },
    { engine: GOOGLE, identifier: 'ro-ro-x-vfv-local', language: 'ro-RO' },
    { engine: GOOGLE, identifier: 'tr-tr-x-mfm-local', language: 'tr-TR' },
  ],
  ios: [
    { identifier: 'com.apple.voice.compact.bg-BG.Daria', language: 'bg-BG' },
    { identifier: 'com.apple.speech.synthesis.voice.Bubbles', language: 'en-US' },
    { identifier: 'com.apple.voice.compact.en-GB.Daniel', language: 'en-GB' },
    { identifier: 'com.apple.voice.compact.de-DE.Anna', language: 'de-DE' },
    { identifier: 'com.apple.voice.compact.ro-RO.Ioana', language: 'ro-RO' },
    { identifier: 'com.apple.voice.compact.tr-TR.Yelda', language: 'tr-TR' },
  ],
};

/** The system's side of speech, which the doubles of both phones share. */
export const speech = onDevice('speech', () => ({
  /** On Android, the first one's engine is the driver's chosen one. */
  voices: VOICES[require('react-native').Platform.OS],
  /** 'fails' or 'hangs'. iOS reports no errors, so there both mean that nothing more is heard. */
  fault: null,
  /** Every phrase begun. `wasHeard` is set when it ends, if all of it was audible. */
  phrases: [],
}));

/** Sounds a phrase from `phrase.at` on. Returns the function that cuts it short. */
export function sound(phrase, isAudible, onDone) {
  const wasAudible = isAudible();
  speech.phrases.push(phrase);
  return afterMs(phrase.at - Date.now() + phrase.text.length * CHARACTER_MS, () => {
    phrase.wasHeard = wasAudible && isAudible();
    onDone();
  });
}
