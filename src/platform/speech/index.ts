import * as Speech from 'expo-speech';

import type { Language } from '@/i18n/language';
import type { SpeechPort } from '@/runtime/voice/port';

import { device } from '../device';
import { closeAudio, openAudio } from './audioSession';
import { countryOf, isTagOf } from './languageTag';

/** Rises with each phrase and each stop. Only the latest of them may touch the audio. */
let latestTurn = 0;

/** A tag alone gives the driver's own choice of voice, never a novelty. */
async function findTag(language: Language): Promise<string | undefined> {
  const tags = (await Speech.getAvailableVoicesAsync())
    .map((voice) => voice.language)
    .filter((tag) => isTagOf(language, tag));
  return tags.find((tag) => tag.endsWith(countryOf(language))) ?? tags[0];
}

const utter = (text: string, language: string): Promise<void> =>
  new Promise((resolve, reject) =>
    Speech.speak(text, { language, onDone: resolve, onStopped: resolve, onError: reject }),
  );

async function takeTurn(action: (isLatest: () => boolean) => Promise<void>): Promise<void> {
  const turn = ++latestTurn;
  try {
    await action(() => turn === latestTurn);
  } finally {
    if (turn === latestTurn) await closeAudio().catch(device.log);
  }
}

/** iOS, where every voice is on the device. */
export const speech: SpeechPort = {
  hasVoice: async (language) => (await findTag(language)) !== undefined,
  speak: (text, language) =>
    takeTurn(async (isLatest) => {
      const tag = await findTag(language);
      if (!tag) throw new Error(`There is no on-device voice for "${language}".`);
      // A phrase over loud music is better than none.
      if (isLatest()) await openAudio().catch(device.log);
      if (isLatest()) await utter(text, tag);
    }),
  stop: () => takeTurn(() => Speech.stop()),
};
