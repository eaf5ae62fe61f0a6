import { createStore } from 'zustand/vanilla';

import { SECOND_MS, type RunningDriveView, type Timestamp } from '@/engine';

import { autoStopFrame, frameOf, type Circumstances } from './frame';
import type { LiveDisplayPort, LiveFrame } from './port';
import type { DriveObserver, DriveUpdate } from '../drive/observer';
import type { DevicePort } from '../ports';
import type { Settings } from '../settings/settings';
import { isSpeechless } from '../voice/speaker';
import type { Voice } from '../voice/voice';
import { WATCHFUL_MS } from '../watchful';

interface LiveDisplayState {
  /** Why a running session has no display: `disabled` in the system's settings, or `failed`. */
  problem: 'disabled' | 'failed' | null;
}

type Call = () => Promise<LiveDisplayState['problem']>;

/** Both systems ration redraws, and drop those that come faster. */
const REDRAW_MS = 2 * SECOND_MS;
/** With no fixes, updates come only from ticks, which are further apart. */
const TICKS_WITHIN_S = 10;

/** Keeps the Lock Screen in step with the session. Nothing ever waits for it. */
export class LiveDisplay implements DriveObserver {
  readonly state = createStore<LiveDisplayState>(() => ({ problem: null }));
  /** Null once ended; undefined at launch, when an earlier process may have left a display. */
  private sent: { frame: LiveFrame; at: Timestamp } | null | undefined;
  private mustRedraw = false;
  private view: RunningDriveView | null = null;
  private staleSince: Timestamp | null = null;
  /** Draws an update that came too soon, if no other follows it. */
  private catchUp: ReturnType<typeof setTimeout> | undefined;
  private nextCall: Call | null = null;
  private isCalling = false;

  constructor(
    private readonly port: LiveDisplayPort,
    private readonly settings: Settings,
    private readonly voice: Voice,
    private readonly device: DevicePort,
  ) {
    // On screen a display can be started again, and the system's settings may have changed.
    device.onForeground(() => {
      this.mustRedraw = true;
    });
    // The next fix may be half a minute away, and Mute must answer its tap.
    settings.state.subscribe(({ voiceOn }, before) => {
      if (this.view && voiceOn !== before.voiceOn) this.draw(this.view, device.now());
    });
  }

  observe({ now, view }: DriveUpdate): void {
    clearTimeout(this.catchUp);
    this.view = view.state === 'off' ? null : view;
    this.staleSince = this.view?.signal === 'stale' ? (this.staleSince ?? now) : null;
    if (view.state === 'off') {
      this.end(now, view.wasAutoStopped);
    } else if (this.sent && Math.abs(now - this.sent.at) < REDRAW_MS) {
      this.catchUp = setTimeout(() => this.draw(view, this.device.now()), REDRAW_MS);
    } else {
      this.draw(view, now);
    }
  }

  private draw(view: RunningDriveView, now: Timestamp): void {
    // Figures that the system has taken down are not put back for their last moment.
    const hasLapsed = this.sent && this.sent.frame.staleAt <= now;
    const frame = frameOf(view, hasLapsed ? now + REDRAW_MS : now, this.circumstancesAt(now));
    // The next chance to draw may be a second late, after one lost fix.
    const nextChanceS = view.signal === 'stale' ? TICKS_WITHIN_S : 2 * view.gpsIntervalS + 1;
    const nextChanceAt = now + nextChanceS * SECOND_MS;
    if (!this.mustRedraw && this.sent && servesFor(this.sent.frame, frame, nextChanceAt)) return;

    this.mustRedraw = false;
    this.sent = { frame, at: now };
    void this.call(async () => ((await this.port.show(frame)) === 'disabled' ? 'disabled' : null));
  }

  private circumstancesAt(now: Timestamp): Circumstances {
    const { uiLanguage, voiceLanguage, values } = this.settings;
    const whenOn = isSpeechless(this.voice.state.getState(), voiceLanguage) ? 'failing' : 'on';
    return {
      language: uiLanguage,
      voice: values.voiceOn ? whenOn : 'muted',
      isBadgeOn: values.badgeOn === true,
      isLongLost: now - (this.staleSince ?? now) >= WATCHFUL_MS,
    };
  }

  private end(now: Timestamp, wasAutoStopped: boolean): void {
    if (this.sent === null) return;
    this.sent = null;
    const farewell = wasAutoStopped ? autoStopFrame(now, this.settings.uiLanguage) : undefined;
    void this.call(() => this.port.end(farewell).then(() => null));
  }

  /** One call at a time. Of those that come meanwhile, only the last is worth making. */
  private async call(call: Call): Promise<void> {
    this.nextCall = call;
    if (this.isCalling) return;

    this.isCalling = true;
    while (this.nextCall) {
      const current = this.nextCall;
      this.nextCall = null;
      const problem = await current().catch((error: unknown) => this.noteFailure(error));
      if (problem !== this.state.getState().problem) this.state.setState({ problem });
    }
    this.isCalling = false;
  }

  private noteFailure(error: unknown): LiveDisplayState['problem'] {
    if (this.state.getState().problem !== 'failed') this.device.log(error);
    if (this.sent) {
      this.mustRedraw = true;
      return 'failed';
    }
    // What could not be ended is tried again with the next update.
    this.sent = undefined;
    return null;
  }
}

const gistOf = ({ content, glance, commands }: LiveFrame): string =>
  JSON.stringify([content, glance, commands]);

/** Whether the frame on show says the same, and goes stale neither too late nor too soon. */
const servesFor = (shown: LiveFrame, wanted: LiveFrame, nextChanceAt: Timestamp): boolean =>
  shown.staleAt <= wanted.staleAt &&
  shown.staleAt >= Math.min(wanted.staleAt, nextChanceAt) &&
  gistOf(shown) === gistOf(wanted);
