/** Warnings that a log's results may mislead, although every point of it could be read. */

import { DAY_MS, type Timestamp } from '@/engine';

import type { Gaps } from './gaps';
import type { Visit } from './visits';

/** GPS counts weeks in ten bits, and an old receiver does not know that the count has wrapped. */
const ROLLOVER_MS = 1024 * 7 * DAY_MS;

const dayOf = (at: Timestamp): string => new Date(at).toISOString().slice(0, 10);
const km = (metres: number): number => Math.round(metres / 1000);

export const sparseWarning = ({ unseenM, drivenM }: Gaps): string =>
  `too sparse to measure: on ${km(unseenM)} of ${km(drivenM)} km the points are over a minute apart`;

/** The app has the phone's clock to date a trip by. A log has none, and may really be that old. */
export function rolloverWarnings([first]: readonly Visit[], now: Timestamp): string[] {
  if (!first || first.at + ROLLOVER_MS > now + DAY_MS) return [];
  return [
    `the log is dated ${dayOf(first.at)}; if its receiver is 1,024 weeks behind, the drive was on ${dayOf(first.at + ROLLOVER_MS)}. The averages are the same`,
  ];
}
