import { AppState } from 'react-native';
import { findBestLanguageTag } from 'react-native-localize';

import { LANGUAGES } from '@/i18n/language';
import type { DevicePort } from '@/runtime/ports';

export const device: DevicePort = {
  now: () => Date.now(),
  language: () => findBestLanguageTag(LANGUAGES)?.languageTag ?? 'en',
  // iOS is "inactive" under a system dialog or the app switcher, where the screen is still seen.
  isForeground: () => AppState.currentState !== 'background',
  onForeground: (listener) => {
    AppState.addEventListener('change', (state) => {
      if (state === 'active') listener();
    });
  },
  log: (error) => {
    console.warn(error);
  },
};
