import type { Timestamp, Trip } from '@/engine';
import { inBulgaria } from '@/i18n/bulgarianTime';

export const tripFileName = ({ entryAt }: Trip): string =>
  `trip-${inBulgaria(entryAt).toFormat('yyyy-MM-dd-HHmmss')}`;

export const historyFileName = (now: Timestamp): string =>
  `trips-${inBulgaria(now).toFormat('yyyy-MM-dd')}`;
