import type { GpsIntervalS } from '@/engine';
import { trackingMessages } from '@/i18n/messages/tracking';

import { createSerial } from '../serial';
import type { DriveObserver, DriveUpdate } from './observer';
import type { LocationPort } from './port';
import type { Settings } from '../settings/settings';

/** Keeps the device's location rate at what the session asks for. */
export class LocationRate implements DriveObserver {
  private readonly inTurn = createSerial();
  /** Null when not tracking; undefined when unknown, as at launch or after a failure. */
  private intervalS: GpsIntervalS | null | undefined;

  constructor(
    private readonly port: LocationPort,
    private readonly settings: Settings,
  ) {}

  observe({ view }: DriveUpdate): Promise<void> {
    return this.set(view.state === 'off' ? null : view.gpsIntervalS);
  }

  async set(intervalS: GpsIntervalS | null): Promise<void> {
    if (intervalS === this.intervalS) return;
    this.intervalS = intervalS;
    const notice = trackingMessages[this.settings.uiLanguage];
    try {
      await this.inTurn(() => (intervalS ? this.port.track(intervalS, notice) : this.port.stop()));
    } catch (error) {
      this.intervalS = undefined;
      throw error;
    }
  }
}
