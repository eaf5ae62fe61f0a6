import { createStore } from 'zustand/vanilla';

import { SECOND_MS, type Timestamp } from '@/engine';
import { LANGUAGES, type Language } from '@/i18n/language';

import type { SpeechPort } from './port';
import type { DevicePort } from '../ports';

export interface VoiceState {
  /** The languages that the device has no voice for. English is spoken in their place. */
  missing: Language[];
  /** The last phrase failed, or never ended. */
  isFailing: boolean;
}

export type Wording = (language: Language) => string;

/** The longest phrase takes about 8 s, and twice that at the slowest usual speech rate. */
const DEADLINE_MS = 20 * SECOND_MS;

/** English stands in for a missing voice, and no other language does: a visitor would not follow. */
const spokenFor = ({ missing }: VoiceState, chosen: Language): Language | undefined =>
  ([chosen, 'en'] as const).find((language) => !missing.includes(language));

/** Why the driver does not hear the language that they chose. */
export function voiceProblemOf(
  state: VoiceState,
  chosen: Language,
): 'none' | 'failing' | 'inEnglish' | null {
  const spoken = spokenFor(state, chosen);
  if (!spoken) return 'none';
  if (state.isFailing) return 'failing';
  return spoken === chosen ? null : 'inEnglish';
}

/** Whether the driver cannot count on hearing the next phrase. */
export const isSpeechless = (state: VoiceState, chosen: Language): boolean =>
  state.isFailing || !spokenFor(state, chosen);

/** The device's speech, made dependable: a phrase has a voice for its language, and always ends. */
export class Speaker {
  readonly state = createStore<VoiceState>(() => ({ missing: [], isFailing: false }));
  private phrase: { startedAt: Timestamp; end: () => void } | null = null;
  private hasLookedForVoices = false;

  constructor(
    private readonly port: SpeechPort,
    private readonly device: DevicePort,
  ) {
    // A voice is installed in the system's settings, while the app is off screen.
    const look = (): void => void this.findVoices().catch(device.log);
    look();
    device.onForeground(look);
  }

  get isSpeaking(): boolean {
    return this.phrase !== null;
  }

  /** Resolves when the phrase is over, however that came about. */
  say(wording: Wording, chosen: Language): Promise<void> {
    return new Promise((resolve) => {
      const deadline = setTimeout(() => this.giveUp(), DEADLINE_MS);
      const phrase = {
        startedAt: this.device.now(),
        end: () => {
          clearTimeout(deadline);
          this.phrase = null;
          resolve();
        },
      };
      this.phrase = phrase;
      void this.speak(wording, chosen, () => this.phrase === phrase);
    });
  }

  hush(): void {
    if (!this.phrase) return;
    this.phrase.end();
    this.port.stop().catch(this.device.log);
  }

  /** Keeps the deadline where timers are frozen. */
  watchClock(): void {
    if (this.phrase && Math.abs(this.device.now() - this.phrase.startedAt) >= DEADLINE_MS) {
      this.giveUp();
    }
  }

  private languageFor(chosen: Language): Language | undefined {
    return spokenFor(this.state.getState(), chosen);
  }

  private async findVoices(): Promise<void> {
    const found = await Promise.all(LANGUAGES.map((language) => this.port.hasVoice(language)));
    this.state.setState({ missing: LANGUAGES.filter((_, index) => !found[index]) });
    this.hasLookedForVoices = true;
  }

  private async speak(wording: Wording, chosen: Language, isWanted: () => boolean): Promise<void> {
    let isFailing = false;
    try {
      // An engine lists no voices while it is being updated.
      if (!this.hasLookedForVoices || !this.languageFor(chosen)) await this.findVoices();
      const language = this.languageFor(chosen);
      if (language && isWanted()) await this.port.speak(wording(language), language);
    } catch (error) {
      this.device.log(error);
      isFailing = true;
    }
    if (!isWanted()) return;
    if (isFailing !== this.state.getState().isFailing) this.state.setState({ isFailing });
    this.phrase?.end();
  }

  private giveUp(): void {
    this.device.log(new Error('A phrase did not end in time.'));
    this.state.setState({ isFailing: true });
    this.hush();
  }
}
