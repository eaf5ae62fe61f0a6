import type { Language } from '@/i18n/language';

export interface SpeechPort {
  /** Whether the device can speak the language without a connection. */
  hasVoice: (language: Language) => Promise<boolean>;
  /** Ducks other audio, speaks, and restores it. A system that reports no end leaves it pending. */
  speak: (text: string, language: Language) => Promise<void>;
  /** Ends the phrase, even one that has not begun to sound, and restores other audio. */
  stop: () => Promise<void>;
  /** Opens the system's page for adding a voice, where an app may. */
  installVoice?: () => Promise<void>;
}
