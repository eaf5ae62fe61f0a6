import { useFormat, useMessages } from './useMessages';
import { useZones } from './useZones';

/** A suspension may have ended since, so it is never told without the list's date. */
export const useSuspendedText = (): string =>
  useMessages('zones').suspended(useFormat().day(useZones().dataDate));
