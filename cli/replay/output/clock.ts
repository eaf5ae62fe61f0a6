import type { Timestamp } from '@/engine';

/** The clock of the cameras, and so of a fine, wherever the log is read. */
const timeZone = 'Europe/Sofia';

export interface Clock {
  date: (at: Timestamp) => string;
  time: (at: Timestamp) => string;
}

export function bulgarianClock(locale: string): Clock {
  const date = new Intl.DateTimeFormat(locale, { timeZone, dateStyle: 'long' });
  const time = new Intl.DateTimeFormat('en-GB', { timeZone, timeStyle: 'medium' });
  return { date: (at) => date.format(at), time: (at) => time.format(at) };
}
