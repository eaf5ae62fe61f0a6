/** When a list may be published, and under which version and date. */

import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { max } from 'date-fns/max';
import { parseISO } from 'date-fns/parseISO';

import { isMeasured, type Section, type SectionSource } from './source';
import type { Change } from './update/update';

/** A map that lacks more than this is more likely partial than true. */
const MAX_SHARE_REMOVED = 0.1;
/** The shortest month. */
const RENEWAL_DAYS = 28;

/** Year, month and a count within the month. It grows even if the clock is behind. */
export function nextVersion(current: string, today: Date): string {
  const [year = 0, month = 0, count = 0] = current.split('.').map(Number);
  const [thisYear, thisMonth] = [today.getFullYear(), today.getMonth() + 1];
  const isLaterMonth = (thisYear - year || thisMonth - month) > 0;
  return (isLaterMonth ? [thisYear, thisMonth, 1] : [year, month, count + 1]).join('.');
}

/** The source with the next version and today's date. Apps refuse a date that goes back. */
export function reissued(source: SectionSource, today: Date): SectionSource {
  const date = max([today, parseISO(source.dataDate)]);
  return {
    ...source,
    version: nextVersion(source.version, today),
    dataDate: format(date, 'yyyy-MM-dd'),
  };
}

export const isDueForRenewal = ({ dataDate }: SectionSource, today: Date): boolean =>
  differenceInCalendarDays(today, parseISO(dataDate)) >= RENEWAL_DAYS;

export function massRemoval(before: readonly Section[], changes: readonly Change[]): string[] {
  const removed = changes.filter(({ kind }) => kind === 'removed').length;
  const measured = before.filter(isMeasured).length;
  if (removed <= measured * MAX_SHARE_REMOVED) return [];
  return [
    `${removed} of ${measured} sections would be withdrawn, which is over a tenth; if the agency's table agrees, pass --allow-removals`,
  ];
}
