import { Linking } from 'react-native';

import { LANGUAGES, type Language } from '@/i18n/language';
import type { SpeechPort } from '@/runtime/voice/port';
import { Guidance, type OfflineVoice, type PhraseOutcome } from '@modules/in-car';

import { countryOf } from './languageTag';

interface Voice extends OfflineVoice {
  engine: string;
}

/** Every engine's voices as last found, best first. */
let voices: Voice[] = [];
let search: Promise<void> | null = null;
/** Rises with each phrase and each stop. */
let latestTurn = 0;

/** Google marks its own on-device voices "-local". */
const rankOf = ({ name, language, country }: OfflineVoice): number =>
  (name.endsWith('-local') ? 2 : 0) + (country.startsWith(countryOf(language as Language)) ? 1 : 0);

/** An engine that will not be connected to has none, and must not hide the others'. */
const voicesOf = async (engine: string): Promise<Voice[]> =>
  (await Guidance.listVoices(engine, LANGUAGES).catch((): OfflineVoice[] => []))
    .sort((a, b) => rankOf(b) - rankOf(a))
    .map((voice) => ({ ...voice, engine }));

/** It starts every engine, so those who ask at once share one search. */
const findVoices = (): Promise<void> =>
  (search ??= Guidance.listEngines()
    .then(async (engines) => {
      voices = (await Promise.all(engines.map(voicesOf))).flat();
    })
    .finally(() => (search = null)));

const voiceFor = (language: Language): Voice | undefined =>
  voices.find((voice) => voice.language === language);

async function attempt(text: string, language: Language): Promise<PhraseOutcome> {
  const voice = voiceFor(language);
  return voice ? Guidance.speak(text, voice.engine, voice.name) : 'failed';
}

export const speech: SpeechPort = {
  async hasVoice(language) {
    await findVoices();
    return voiceFor(language) !== undefined;
  },

  async speak(text, language) {
    const turn = ++latestTurn;
    let outcome = await attempt(text, language);
    if (outcome === 'failed') {
      // The engine was killed, updated or removed. The driver still needs to hear this.
      await findVoices();
      if (turn !== latestTurn) return;
      outcome = await attempt(text, language);
    }
    if (outcome !== 'spoken' && outcome !== 'stopped') throw new Error(`Speech ${outcome}.`);
  },

  stop() {
    latestTurn++;
    return Guidance.stop();
  },

  installVoice: () => Linking.sendIntent('android.speech.tts.engine.INSTALL_TTS_DATA'),
};
