import type { DriveView, SessionEffect, Timestamp } from '@/engine';

/** The session after an event, or after one delivery of fixes. */
export interface DriveUpdate {
  now: Timestamp;
  view: DriveView;
  effects: readonly SessionEffect[];
}

/** Something that acts on a session: speaks it, shows it, stores it. Its failure stops no other. */
export interface DriveObserver {
  observe: (update: DriveUpdate) => Promise<void> | void;
}
