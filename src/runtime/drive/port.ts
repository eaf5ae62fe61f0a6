import type { Fix, GpsIntervalS } from '@/engine';

/** What the system shows while the app holds the location, where it demands a text. */
export interface TrackingNotice {
  title: string;
  body: string;
}

export interface LocationPort {
  /** Sets the one receiver of fixes. An empty batch means only that time has passed. */
  onFixes: (receive: (fixes: Fix[]) => Promise<void>) => void;
  /** Starts tracking, or changes its rate in place. */
  track: (intervalS: GpsIntervalS, notice: TrackingNotice) => Promise<void>;
  /** Safe to call when nothing is being tracked. */
  stop: () => Promise<void>;
}
