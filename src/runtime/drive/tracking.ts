import { createStore } from 'zustand/vanilla';

import type { GpsIntervalS } from '@/engine';
import { catalogues } from '@/i18n/language';

import { createSerial } from '../serial';
import type { DriveObserver, DriveUpdate } from './observer';
import type { LocationPort } from './port';
import type { DevicePort } from '../ports';
import type { Settings } from '../settings/settings';
import type { Voice } from '../voice/voice';

/** What the Drive screen must say beyond the session's view and the permissions. */
export interface TrackingState {
  /**
   * - `trackingRefused`: the system would not start tracking.
   * - `slowRate`: it would not speed up, so fixes come less often than measuring needs.
   */
  problem: 'trackingRefused' | 'slowRate' | null;
}

/** Keeps the device tracking at the rate that the session asks for. Nothing here rejects. */
export class Tracking implements DriveObserver {
  readonly state = createStore<TrackingState>(() => ({ problem: null }));
  private readonly inTurn = createSerial();
  /** Null stands for no tracking. */
  private wantedS: GpsIntervalS | null = null;
  private grantedS: GpsIntervalS | null = null;
  /** At launch and after a refusal, the system is asked even if nothing else is wanted. */
  private mustAsk = true;

  constructor(
    private readonly port: LocationPort,
    private readonly settings: Settings,
    private readonly voice: Voice,
    private readonly device: DevicePort,
  ) {}

  /** Whether an earlier process is known to have ended its tracking on purpose. */
  async wasStopped(): Promise<boolean> {
    return (await this.port.isTracking?.().catch(this.device.log)) === false;
  }

  /** Resolves to whether the system agreed. */
  async begin(): Promise<boolean> {
    await this.ask(1);
    return this.grantedS !== null;
  }

  /** Asks again for the same rate, since the system may now allow what it silently left out. */
  renew(): void {
    if (this.wantedS !== null) void this.ask(this.wantedS);
  }

  observe({ view }: DriveUpdate): Promise<void> | undefined {
    const intervalS = view.state === 'off' ? null : view.gpsIntervalS;
    if (intervalS === this.wantedS && !this.mustAsk) return undefined;
    if (intervalS !== null || !this.voice.isAlerting) return this.ask(intervalS);

    // Only tracking keeps the app audible in the background, so it outlasts the last phrase.
    this.wantedS = null;
    this.mustAsk = false;
    void this.voice.untilSilent().then(() => this.ask(this.wantedS));
    return undefined;
  }

  private ask(intervalS: GpsIntervalS | null): Promise<void> {
    this.wantedS = intervalS;
    this.mustAsk = false;
    return this.inTurn(async () => {
      const wasTracking = this.grantedS !== null;
      try {
        if (intervalS === null) await this.port.stop();
        else await this.port.track(intervalS, catalogues[this.settings.uiLanguage].tracking);
        this.grantedS = intervalS;
      } catch (error) {
        this.device.log(error);
        this.mustAsk = true;
      }
      // A refused start stays on screen until the next try.
      if (intervalS !== null || wasTracking) this.report(problemOf(intervalS, this.grantedS));
    });
  }

  private report(problem: TrackingState['problem']): void {
    if (problem !== this.state.getState().problem) this.state.setState({ problem });
  }
}

function problemOf(wantedS: number | null, grantedS: number | null): TrackingState['problem'] {
  if (wantedS === null) return null;
  if (grantedS === null) return 'trackingRefused';
  return grantedS > wantedS ? 'slowRate' : null;
}
