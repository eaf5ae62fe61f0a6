/**
 * A thumb in a moving car taps twice, and the second tap meets whatever the first one brought up:
 * Stop after Start, a dialog's answer, the next screen. Such a tap is ignored.
 */

import { size } from '../theme';

/** A little over the half second that desktop systems allow a double click. */
const DOUBLE_TAP_MS = 600;

/** A phone's touch, a browser's click or, for Enter on a radio button, a bare keyboard event. */
interface Press {
  timeStamp: number;
  nativeEvent?: { pageX?: number; pageY?: number; timestamp?: number; detail?: number };
}

interface Tap {
  control: string;
  x: number;
  y: number;
  /** The event's own time, since drawing the first tap's result can hold up the second. */
  atMs: number;
}

let lastTap: Tap | null = null;

/** Null for a key or a screen reader's action, which has no place or a click count of 0. */
function tapOf({ nativeEvent = {}, timeStamp }: Press, control: string): Tap | null {
  const { pageX: x, pageY: y, detail, timestamp: atMs = timeStamp } = nativeEvent;
  return x === undefined || y === undefined || detail === 0 ? null : { control, x, y, atMs };
}

const isStray = (tap: Tap, before: Tap): boolean =>
  tap.control !== before.control &&
  Math.abs(tap.atMs - before.atMs) < DOUBLE_TAP_MS &&
  Math.hypot(tap.x - before.x, tap.y - before.y) < size.control;

/** Whether a press should count. A control that stays under the finger takes every tap. */
export function acceptPress(event: Press | undefined, control: string): boolean {
  const tap = event ? tapOf(event, control) : null;
  if (tap && lastTap && isStray(tap, lastTap)) return false;
  lastTap = tap;
  return true;
}
