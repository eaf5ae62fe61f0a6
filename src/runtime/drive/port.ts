import type { Fix, GpsIntervalS } from '@/engine';

/** What the system shows while the app holds the location, where it demands a text. */
export interface TrackingNotice {
  title: string;
  body: string;
}

/** An empty batch means that the system has no position to give. */
export type FixReceiver = (fixes: Fix[]) => Promise<void>;

export interface LocationPort {
  /** Sets the one receiver of fixes. */
  onFixes: (receive: FixReceiver) => void;
  /** Starts tracking, or changes its rate in place. Fixes may come more often than asked. */
  track: (intervalS: GpsIntervalS, notice: TrackingNotice) => Promise<void>;
  /** Safe to call when nothing is being tracked. */
  stop: () => Promise<void>;
  /** Only where tracking outlives the process that began it. */
  isTracking?: () => Promise<boolean>;
}
