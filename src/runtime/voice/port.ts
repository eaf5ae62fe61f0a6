import type { Language } from '@/i18n/language';

export interface SpeechPort {
  /** Whether the device can speak the language without a connection. */
  hasVoice: (language: Language) => Promise<boolean>;
  /** Ducks other audio, speaks, and restores it. Settles when the phrase ends or is stopped. */
  speak: (text: string, language: Language) => Promise<void>;
  stop: () => Promise<void>;
}
