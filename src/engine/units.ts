export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Milliseconds since the Unix epoch. */
export type Timestamp = number;

export const toKmh = (speedMps: number): number => speedMps * 3.6;
export const toMps = (speedKmh: number): number => speedKmh / 3.6;
export const secondsBetween = (from: Timestamp, to: Timestamp): number => (to - from) / SECOND_MS;
