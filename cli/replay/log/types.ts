import type { Fix } from '@/engine';

/** One point of a log as it is written there. What it lacks is empty. */
export interface Entry {
  time: string;
  lat: string;
  lon: string;
  speed: string;
  bearing: string;
  accuracy: string;
}

/** The values that a fix can do without. */
export const EXTRAS = ['speed', 'bearing', 'accuracy'] as const;
export type Extra = (typeof EXTRAS)[number];

/** What to multiply each by to get m/s, degrees and metres. */
export type Scales = Partial<Record<Extra, number>>;

/** One step of reading a log: it takes pieces in order, and hands on what it makes of them. */
export interface Stage<T> {
  write: (piece: T) => void;
  end: () => void;
}

interface LoggedFix extends Fix {
  /** It opens a track that began before the one above it, as when logs are joined newest first. */
  opensEarlierDrive?: true;
}

export type FixListener = (fix: LoggedFix) => void;
export type Warn = (message: string) => void;
