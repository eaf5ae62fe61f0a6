import Papa from 'papaparse';

import type { RecordedFix } from './fixTable';

const FIELDS = ['time', 'lat', 'lon', 'speed', 'bearing', 'accuracy', 'delay_ms'];

/**
 * A log as `replay` reads it, with no figure rounded. `replay` ignores the last column, which shows
 * a maintainer that fixes came late or that the two clocks differed.
 */
export function recordingCsv(fixes: RecordedFix[]): string {
  const rows = fixes.map(({ at, lat, lon, speedMps, headingDeg, accuracyM, receivedAt }) => [
    new Date(Math.round(at)).toJSON(),
    ...[lat, lon, speedMps, headingDeg, accuracyM],
    Math.round(receivedAt - at),
  ]);
  return `${Papa.unparse([FIELDS, ...rows])}\r\n`;
}
