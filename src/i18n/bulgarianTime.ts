import { DateTime } from 'luxon';

import type { Timestamp } from '@/engine';

/**
 * Trips and tickets go by the clock in Bulgaria, wherever the phone is. The locale is fixed because
 * Luxon is used only for digits: on Hermes it cannot name a month.
 */
export const IN_BULGARIA = { zone: 'Europe/Sofia', locale: 'en-US' };

export const inBulgaria = (at: Timestamp): DateTime => DateTime.fromMillis(at, IN_BULGARIA);
