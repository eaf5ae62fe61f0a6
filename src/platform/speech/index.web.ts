import type { Language } from '@/i18n/language';
import type { SpeechPort } from '@/runtime/voice/port';

import { isTagOf } from './languageTag';

/** A browser lists its voices a moment after it is first asked, and one with none never does. */
const VOICES_WAIT_MS = 2000;

let listed: Promise<unknown> | undefined;
/** Also keeps it from being collected, which in Chromium loses its `end` event. */
let wanted: SpeechSynthesisUtterance | null = null;

async function findVoice(language: Language): Promise<SpeechSynthesisVoice | undefined> {
  if (typeof speechSynthesis === 'undefined') return undefined;
  if (speechSynthesis.getVoices().length === 0) {
    await (listed ??= new Promise((resolve) => {
      speechSynthesis.onvoiceschanged = resolve;
      setTimeout(resolve, VOICES_WAIT_MS);
    }));
  }
  const voices = speechSynthesis
    .getVoices()
    .filter(({ localService, lang }) => localService && isTagOf(language, lang));
  return voices.find((voice) => voice.default) ?? voices[0];
}

/** A page cannot duck other audio. */
export const speech: SpeechPort = {
  hasVoice: async (language) => (await findVoice(language)) !== undefined,
  speak: async (text, language) => {
    const utterance = (wanted = new SpeechSynthesisUtterance(text));
    const voice = await findVoice(language);
    if (!voice) throw new Error(`There is no on-device voice for "${language}".`);
    if (utterance !== wanted) return;

    await new Promise<void>((resolve, reject) => {
      utterance.voice = voice;
      utterance.lang = voice.lang;
      utterance.onend = () => resolve();
      utterance.onerror = ({ error }) =>
        utterance === wanted ? reject(new Error(`Speech failed: ${error}.`)) : resolve();
      speechSynthesis.speak(utterance);
    });
  },
  stop: () => {
    const wasSpeaking = wanted !== null;
    wanted = null;
    if (wasSpeaking) speechSynthesis.cancel();
    return Promise.resolve();
  },
};
