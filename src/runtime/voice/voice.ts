import { createStore } from 'zustand/vanilla';

import type { Language } from '@/i18n/language';
import { phraseFor, voiceMessages } from '@/i18n/messages/voice';

import type { SpeechPort } from './port';
import type { DriveObserver, DriveUpdate } from '../drive/observer';
import type { DevicePort } from '../ports';
import type { Settings } from '../settings/settings';

export interface VoiceState {
  /** The languages that the device has no voice for. Without Bulgarian, English is spoken. */
  missing: Language[];
}

/** Speaks a session's alerts. */
export class Voice implements DriveObserver {
  readonly state = createStore<VoiceState>(() => ({ missing: [] }));

  constructor(
    private readonly port: SpeechPort,
    private readonly settings: Settings,
    private readonly device: DevicePort,
  ) {}

  async findVoices(): Promise<void> {
    this.state.setState({ missing: (await this.port.hasVoice('bg')) ? [] : ['bg'] });
  }

  observe({ effects }: DriveUpdate): void {
    const alerts = effects.flatMap((effect) => (effect.type === 'alert' ? effect.alert : []));
    if (alerts.length === 0 || !this.settings.values.voiceOn) return;
    this.port.speak(phraseFor(alerts, this.language), this.language).catch(this.device.log);
  }

  soundCheck(): Promise<void> {
    return this.port.speak(voiceMessages[this.language].soundCheck, this.language);
  }

  private get language(): Language {
    const chosen = this.settings.voiceLanguage;
    return this.state.getState().missing.includes(chosen) ? 'en' : chosen;
  }
}
