import type { StoreApi } from 'zustand/vanilla';

import { catalogues } from '@/i18n/language';
import { phraseFor, type Announcement, type News } from '@/i18n/phrases';

import { Channel } from './channel';
import type { SpeechPort } from './port';
import { isSpeechless, Speaker, type VoiceState, type Wording } from './speaker';
import type { DriveObserver, DriveUpdate } from '../drive/observer';
import type { DevicePort } from '../ports';
import type { Settings } from '../settings/settings';

/** What the driver must hear that is not about the road. */
export type Notice = Announcement['kind'];

interface Phrase {
  /** A sound check has none. */
  channel: Channel | null;
  wording: Wording;
  /** Has it said again, after a warning has cut it short. */
  putBack?: () => void;
}

/** Decides what is said when: one phrase at a time, and the real drive before anything else. */
export class Voice implements DriveObserver {
  readonly state: StoreApi<VoiceState>;
  /** Opens the system's page for adding a voice, where an app may. */
  readonly install: (() => void) | undefined;
  private readonly speaker: Speaker;
  private readonly drive = new Channel();
  private readonly practice = new Channel();
  private readonly notices = new Set<Notice>();
  private current: (Phrase & { ended: Promise<void> }) | null = null;

  constructor(
    port: SpeechPort,
    private readonly settings: Settings,
    device: DevicePort,
  ) {
    this.speaker = new Speaker(port, device);
    this.state = this.speaker.state;
    const { installVoice } = port;
    this.install = installVoice && (() => void installVoice().catch(device.log));
    this.drive.mute(!settings.values.voiceOn);
    settings.state.subscribe(({ voiceOn }, before) => {
      if (voiceOn !== before.voiceOn) this.mute(this.drive, !voiceOn);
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

  mutePractice(isMuted: boolean): void {
    this.mute(this.practice, isMuted);
  }

  announce(notice: Notice): void {
    if (!this.settings.values.voiceOn) return;
    // Whatever is still being said is about the session before.
    if (notice === 'started') this.silence(this.drive);
    this.notices.add(notice);
    this.sayNext();
  }

  /** Speaks even when muted, unless a phrase is sounding anyway. Rejects if nothing was heard. */
  async soundCheck(): Promise<void> {
    const wording: Wording = (language) => catalogues[language].voice.soundCheck;
    if (!this.current) this.say({ channel: null, wording });
    await this.untilSilent();
    if (isSpeechless(this.state.getState(), this.settings.voiceLanguage)) {
      throw new Error('The sound check could not be spoken.');
    }
  }

  async untilSilent(): Promise<void> {
    while (this.current) await this.current.ended;
  }

  private get hasDriveNews(): boolean {
    return this.notices.size > 0 || this.drive.hasNews;
  }

  private follow(channel: Channel, update: DriveUpdate): void {
    this.speaker.watchClock();
    if (channel.isRunning && update.view.state === 'off') this.silence(channel);
    channel.observe(update);
    this.sayNext();
  }

  private mute(channel: Channel, isMuted: boolean): void {
    channel.mute(isMuted);
    if (isMuted) this.silence(channel);
    else this.sayNext();
  }

  private silence(channel: Channel): void {
    if (channel === this.drive) this.notices.clear();
    if (channel === this.current?.channel) this.speaker.hush();
  }

  private sayNext(): void {
    if (this.current) {
      const { channel, putBack } = this.current;
      const mustYield = channel?.hasUrgentNews || (channel !== this.drive && this.hasDriveNews);
      if (!mustYield || !this.speaker.isSpeaking) return;
      putBack?.();
      this.speaker.hush();
      return;
    }
    const phrase =
      (this.drive.hasUrgentNews ? null : this.nextNotice()) ??
      phraseOf(this.drive, this.drive.take(this.settings.values.voiceAmount)) ??
      phraseOf(this.practice, this.practice.take('normal'));
    if (phrase) this.say(phrase);
  }

  private nextNotice(): Phrase | null {
    const [kind] = this.notices;
    if (!kind) return null;
    this.notices.delete(kind);
    const { vehicleClass } = this.settings.values;
    const news = kind === 'started' ? { kind, vehicleClass } : { kind };
    return phraseOf(this.drive, [news], () => this.notices.add(kind));
  }

  private say(phrase: Phrase): void {
    const language = this.settings.voiceLanguage;
    const ended = this.speaker.say(phrase.wording, language).then(() => {
      if (isSpeechless(this.state.getState(), language)) phrase.channel?.miss();
      this.current = null;
      this.sayNext();
    });
    this.current = { ...phrase, ended };
  }
}

function phraseOf(
  channel: Channel,
  news: readonly News[],
  putBack = (): void => channel.putBack(),
): Phrase | null {
  if (news.length === 0) return null;
  return { channel, putBack, wording: (language) => phraseFor(news, language) };
}
