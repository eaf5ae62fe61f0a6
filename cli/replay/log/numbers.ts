import { Flaw } from './flaws';
import type { Extra } from './types';

const DECIMAL = /^[+-]?(\d+([.,]\d*)?|[.,]\d+)(e[+-]?\d+)?$/i;
const UNKNOWN = /^(|-+|nan|null|none|n\/?a|unknown|undefined)$/i;
const MAX_DEGREES = { latitude: 90, longitude: 180, bearing: 360 };

/** Whether the log itself says that it has no value. */
export const isUnknown = (text: string): boolean => UNKNOWN.test(text);

/** Takes a decimal point or comma. Null if the text is anything but one finite number. */
export function parseDecimal(text: string): number | null {
  const value = DECIMAL.test(text) ? Number(text.replace(',', '.')) : NaN;
  return Number.isFinite(value) ? value : null;
}

export function parseCoordinate(name: 'latitude' | 'longitude', text: string): number | Flaw {
  const degrees = parseDecimal(text);
  if (degrees === null)
    return new Flaw(name, text, text ? 'is not a decimal number' : 'is missing');
  const max = MAX_DEGREES[name];
  return Math.abs(degrees) <= max ? degrees : new Flaw(name, text, `is beyond ${max} degrees`);
}

/** Null where the value is unknown. */
export function parseExtra(name: Extra, text: string): number | null | Flaw {
  const value = parseDecimal(text);
  if (value === null) return isUnknown(text) ? null : new Flaw(name, text, 'is not a number');
  if (name === 'bearing' && value > MAX_DEGREES.bearing) {
    return new Flaw(name, text, `is beyond ${MAX_DEGREES.bearing} degrees`);
  }
  return value < 0 ? null : value;
}
