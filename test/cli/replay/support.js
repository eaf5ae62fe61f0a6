import { Readable } from 'node:stream';

import { readLog } from '../../../cli/replay/log/readLog';

/** Reads a log that is given whole, or as the pieces in which it arrives. */
export async function read(text, dateOrder) {
  const fixes = [];
  const warnings = await readLog(Readable.from(text), dateOrder, (fix) => fixes.push(fix));
  return { fixes, warnings };
}

const at = Date.UTC(2026, 8, 14, 7, 30, 15);

export const FIXES = [
  { at, lat: 42.5, lon: 23.75, speedMps: 25, headingDeg: 90.5, accuracyM: 4 },
  { at: at + 1000, lat: 42.5, lon: 23.7503, speedMps: 27.5, headingDeg: 91, accuracyM: 5 },
];

export const UNKNOWN = { speedMps: null, headingDeg: null, accuracyM: null };
