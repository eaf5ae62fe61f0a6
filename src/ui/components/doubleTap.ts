/**
 * A thumb in a moving car taps twice, and the second tap meets whatever the first one brought up:
 * Stop after Start, a dialog's answer, the next screen. Such a tap is ignored.
 */

import type { GestureResponderEvent } from 'react-native';

import { size } from '../theme';

/** A little over the half second that desktop systems allow a double click. */
const DOUBLE_TAP_MS = 600;

interface Tap {
  control: string;
  x: number;
  y: number;
  /** The event's own time, since drawing the first tap's result can hold up the second. */
  atMs: number;
}

let lastTap: Tap | null = null;

/** Null for a key or a screen reader's action, which has no place or, in a browser, no click count. */
function tapOf({ nativeEvent, timeStamp }: GestureResponderEvent, control: string): Tap | null {
  const { pageX: x, pageY: y, timestamp: atMs = timeStamp } = nativeEvent;
  if (x === undefined || ('detail' in nativeEvent && nativeEvent.detail === 0)) return null;
  return { control, x, y, atMs };
}

const isStray = (tap: Tap, before: Tap): boolean =>
  tap.control !== before.control &&
  Math.abs(tap.atMs - before.atMs) < DOUBLE_TAP_MS &&
  Math.hypot(tap.x - before.x, tap.y - before.y) < size.control;

/** Whether a press should count. A control that stays under the finger takes every tap. */
export function acceptPress(event: GestureResponderEvent | undefined, control: string): boolean {
  // In a browser, Enter on a radio button hands over the bare keyboard event.
  const tap = event?.nativeEvent ? tapOf(event, control) : null;
  if (tap && lastTap && isStray(tap, lastTap)) return false;
  lastTap = tap;
  return true;
}
