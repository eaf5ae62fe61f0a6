import type { StoreApi } from 'zustand/vanilla';

import type { Alert, DriveView } from '@/engine';
import { phraseFor, voiceMessages } from '@/i18n/messages/voice';

import type { SpeechPort } from './port';
import { worthSaying } from './relevance';
import { Speaker, type VoiceState, type Wording } from './speaker';
import type { DriveObserver, DriveUpdate } from '../drive/observer';
import type { DevicePort } from '../ports';
import type { Settings } from '../settings/settings';

/** What the driver must hear that is not about the road. */
export type Notice = 'interrupted' | 'slowRate';

/** One session's side of the talk. */
interface Channel {
  view: DriveView;
  waiting: Alert[];
}

const newChannel = (): Channel => ({ view: { state: 'off', wasAutoStopped: false }, waiting: [] });

/** Decides what is said when: one phrase at a time, and the real drive before anything else. */
export class Voice implements DriveObserver {
  readonly state: StoreApi<VoiceState>;
  private readonly speaker: Speaker;
  private readonly drive = newChannel();
  private readonly practice = newChannel();
  private notice: Notice | null = null;
  /** The phrase being spoken. A sound check has no channel. */
  private current: { channel: Channel | null; ended: Promise<void> } | null = null;

  constructor(
    port: SpeechPort,
    private readonly settings: Settings,
    device: DevicePort,
  ) {
    this.speaker = new Speaker(port, device);
    this.state = this.speaker.state;
    settings.state.subscribe(({ voiceOn }, before) => {
      if (voiceOn || !before.voiceOn) return;
      this.silence(this.drive);
      this.silence(this.practice);
      this.speaker.hush();
    });
  }

  /** Whether something about the real drive is being said, or is about to be. */
  get isAlerting(): boolean {
    return (this.speaker.isSpeaking && this.current?.channel === this.drive) || this.hasDriveNews;
  }

  observe(update: DriveUpdate): void {
    this.follow(this.drive, update);
  }

  observePractice(update: DriveUpdate): void {
    this.follow(this.practice, update);
  }

  announce(notice: Notice): void {
    if (!this.settings.values.voiceOn) return;
    this.notice = notice;
    this.sayNext();
  }

  /** Speaks even when muted, unless a phrase is sounding anyway. Rejects if nothing was heard. */
  async soundCheck(): Promise<void> {
    if (!this.current) this.say(null, (language) => voiceMessages[language].soundCheck);
    await this.untilSilent();
    if (this.state.getState().isFailing || !this.speaker.languageFor(this.settings.voiceLanguage)) {
      throw new Error('The sound check could not be spoken.');
    }
  }

  async untilSilent(): Promise<void> {
    while (this.current) await this.current.ended;
  }

  private get hasDriveNews(): boolean {
    return this.notice !== null || this.drive.waiting.length > 0;
  }

  private follow(channel: Channel, { view, effects }: DriveUpdate): void {
    this.speaker.watchClock();
    if ((view.state === 'off') !== (channel.view.state === 'off')) this.silence(channel);
    channel.view = view;
    if (!this.settings.values.voiceOn) return;

    for (const effect of effects) if (effect.type === 'alert') channel.waiting.push(effect.alert);
    if (channel.waiting.length > 0) this.sayNext();
  }

  private silence(channel: Channel): void {
    channel.waiting = [];
    if (channel === this.drive) this.notice = null;
    if (channel === this.current?.channel) this.speaker.hush();
  }

  private sayNext(): void {
    if (this.current) {
      if (this.current.channel !== this.drive && this.hasDriveNews) this.speaker.hush();
      return;
    }

    const { notice } = this;
    this.notice = null;
    if (notice) {
      this.say(this.drive, (language) => voiceMessages[language][notice]);
      return;
    }

    for (const channel of [this.drive, this.practice]) {
      const alerts = worthSaying(channel.waiting.splice(0), channel.view);
      if (alerts.length > 0) {
        this.say(channel, (language) => phraseFor(alerts, language));
        return;
      }
    }
  }

  private say(channel: Channel | null, wording: Wording): void {
    const ended = this.speaker.say(wording, this.settings.voiceLanguage).then(() => {
      this.current = null;
      this.sayNext();
    });
    this.current = { channel, ended };
  }
}
