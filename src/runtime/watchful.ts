import { MINUTE_MS } from '@/engine';

/**
 * For this long after the last fix the app keeps waking itself. It outlasts the three minutes after
 * which, at the latest, the engine tells the driver that it is blind.
 */
export const WATCHFUL_MS = 4 * MINUTE_MS;
