import type { Fix, GpsIntervalS, Timestamp } from '@/engine';
import type { Ports } from '@/runtime/ports';
import bundled from '@assets/zones.json';

import { nodeDatabase } from './nodeDatabase';
import { START_AT } from './simulator/journey';

/** What a test sets on the make-believe device, and what it reads back. */
export interface FakeDevice {
  ports: Ports;
  now: Timestamp;
  isForeground: boolean;
  /** Null when nothing is being tracked. */
  intervalS: GpsIntervalS | null;
  spoken: string[];
  logged: unknown[];
  /** Moves the clock to the last fix's time and hands the fixes over as one delivery. */
  deliver: (...fixes: Fix[]) => Promise<void>;
  comeToForeground: () => void;
}

const done = (): Promise<void> => Promise.resolve();

/** Ports for running the real runtime on Node, with a real SQLite database in memory. */
export function createFakeDevice(overrides: Partial<Ports> = {}): FakeDevice {
  let receive: (fixes: Fix[]) => Promise<void> = done;
  const foregroundListeners: (() => void)[] = [];

  const fake: FakeDevice = {
    now: START_AT,
    isForeground: true,
    intervalS: null,
    spoken: [],
    logged: [],
    deliver: (...fixes) => {
      fake.now = fixes.at(-1)?.at ?? fake.now;
      return receive(fixes);
    },
    comeToForeground: () => {
      fake.isForeground = true;
      for (const listener of foregroundListeners) listener();
    },
    ports: {
      device: {
        now: () => fake.now,
        language: () => 'en',
        isForeground: () => fake.isForeground,
        onForeground: (listener) => void foregroundListeners.push(listener),
        log: (error) => void fake.logged.push(error),
      },
      database: nodeDatabase(),
      zones: { readBundled: () => bundled, source: null, isOnline: () => Promise.resolve(true) },
      sharing: { shareCsv: done, print: done, discardCopies: done },
      permissions: {
        check: () => Promise.resolve({ problem: null, hasAlways: true, hasNotifications: true }),
        request: done,
        openSettings: done,
      },
      location: {
        onFixes: (listener) => void (receive = listener),
        track: (intervalS) => done().then(() => void (fake.intervalS = intervalS)),
        stop: () => done().then(() => void (fake.intervalS = null)),
      },
      speech: {
        hasVoice: () => Promise.resolve(true),
        speak: (text) => done().then(() => void fake.spoken.push(text)),
        stop: done,
      },
      liveDisplay: { show: () => Promise.resolve('shown'), end: done },
      ...overrides,
    },
  };
  return fake;
}
