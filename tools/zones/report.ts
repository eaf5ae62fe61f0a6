import type { Limits } from '@/engine';

import type { Correction } from './corrections';
import type { Stretch } from './source';

const KIND_WIDTH = 'lengthened'.length;

export const row = (kind: string, text: string): string => `${kind.padEnd(KIND_WIDTH)}  ${text}`;

/** As the agency names a section, then in Latin letters. */
export const titleOf = ({ from, to, road }: Stretch): string =>
  `${from.nameBg} - ${to.nameBg} (${from.nameEn} - ${to.nameEn}, ${road})`;

export const metres = (lengthM: number): string => `${Math.round(lengthM)} m`;

export const describeLimits = ({ car, bus, truck }: Limits): string =>
  `car ${car}, bus ${bus}, truck ${truck} km/h`;

export const counted = (count: number, noun: string): string =>
  `${count} ${noun}${count === 1 ? '' : 's'}`;

export function correctionRow(correction: Correction, isApplied: boolean): string {
  const subject = correction.kind === 'name' ? correction.official : correction.cameras.join(' - ');
  return row(isApplied ? 'corrected' : 'not needed', `${subject}: ${correction.reason}`);
}
