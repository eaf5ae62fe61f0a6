import * as Speech from 'expo-speech';

import type { SpeechPort } from '@/runtime/voice/port';

export const speech: SpeechPort = {
  hasVoice: async (language) =>
    (await Speech.getAvailableVoicesAsync()).some((voice) => voice.language.startsWith(language)),
  speak: (text, language) =>
    new Promise((resolve, reject) =>
      Speech.speak(text, { language, onDone: resolve, onStopped: resolve, onError: reject }),
    ),
  stop: () => Speech.stop(),
};
