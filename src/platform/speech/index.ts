import * as Speech from 'expo-speech';
import { Platform } from 'react-native';

import type { Language } from '@/i18n/language';
import type { SpeechPort } from '@/runtime/voice/port';

import { device } from '../device';
import { audioSession } from './audioSession';
import { isTagOf } from './languageTag';

/** Rises with each phrase and each stop. Only the latest of them may touch the audio. */
let latestTurn = 0;

/** Google marks its voices "-local" or "-network". The phrases are written in British English. */
const rankOf = ({ identifier, language }: Speech.Voice): number =>
  (identifier.endsWith('-local') ? 2 : 0) + (language === 'en-GB' ? 1 : 0);

async function findVoice(language: Language): Promise<Speech.Voice | undefined> {
  return (await Speech.getAvailableVoicesAsync())
    .filter((voice) => isTagOf(language, voice.language) && !voice.identifier.endsWith('-network'))
    .sort((a, b) => rankOf(b) - rankOf(a))[0];
}

/**
 * Android reads a whole tag as a language code, and by itself may choose a network voice. On iOS
 * every voice is on the device, and a tag alone gives the driver's own choice, never a novelty.
 */
const optionsFor = (voice: Speech.Voice, language: Language): Speech.SpeechOptions =>
  Platform.OS === 'android' ? { language, voice: voice.identifier } : { language: voice.language };

const utter = (text: string, options: Speech.SpeechOptions): Promise<void> =>
  new Promise((resolve, reject) =>
    Speech.speak(text, { ...options, onDone: resolve, onStopped: resolve, onError: reject }),
  );

async function takeTurn(action: (isLatest: () => boolean) => Promise<void>): Promise<void> {
  const turn = ++latestTurn;
  try {
    await action(() => turn === latestTurn);
  } finally {
    if (turn === latestTurn) await audioSession?.close().catch(device.log);
  }
}

export const speech: SpeechPort = {
  hasVoice: async (language) => (await findVoice(language)) !== undefined,
  speak: (text, language) =>
    takeTurn(async (isLatest) => {
      const voice = await findVoice(language);
      if (!voice) throw new Error(`There is no on-device voice for "${language}".`);
      // A phrase over loud music is better than none.
      if (isLatest()) await audioSession?.open().catch(device.log);
      if (isLatest()) await utter(text, optionsFor(voice, language));
    }),
  stop: () => takeTurn(() => Speech.stop()),
};
