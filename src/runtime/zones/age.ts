import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';

import type { Timestamp } from '@/engine';

/** The agency certifies new sections every few months. */
export const OLD_AFTER_DAYS = 90;

const ageInDays = (dataDate: string, now: Timestamp): number =>
  differenceInCalendarDays(now, parseISO(dataDate));

export const isOld = (dataDate: string, now: Timestamp): boolean =>
  ageInDays(dataDate, now) > OLD_AFTER_DAYS;

/** Where the list was made it may be tomorrow already. */
export const isFromFuture = (dataDate: string, now: Timestamp): boolean =>
  ageInDays(dataDate, now) < -1;
