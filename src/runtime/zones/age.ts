import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';

import type { Timestamp } from '@/engine';

/** The agency certifies new sections every few months. */
export const OLD_AFTER_DAYS = 90;

export const isOld = (dataDate: string, now: Timestamp): boolean =>
  differenceInCalendarDays(now, parseISO(dataDate)) > OLD_AFTER_DAYS;
