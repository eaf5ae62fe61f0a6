/** What the voice and every display read from a view inside a zone, so that they all agree. */

import type { DriveView } from '@/engine';

export type ZoneView = Extract<DriveView, { state: 'inZone' | 'notMeasured' }>;

export interface Lead {
  kind: 'average' | 'hold' | 'limit';
  kmh: number;
}

export const speedToHold = (view: DriveView): number | null =>
  view.state === 'inZone' && view.figures.advice.kind === 'hold'
    ? view.figures.advice.speedKmh
    : null;

export const remainingMOf = (view: ZoneView): number =>
  (view.state === 'inZone' ? view.figures : view).remainingM;

/**
 * The largest figure. A glance takes it for the speed to drive, so it is the average only while
 * that is safe. Otherwise it is the speed to hold or, failing one, the limit.
 */
export function leadOf(view: ZoneView): Lead {
  const holdKmh = speedToHold(view);
  if (holdKmh !== null) return { kind: 'hold', kmh: holdKmh };
  return view.state === 'inZone' && view.figures.status === 'safe'
    ? { kind: 'average', kmh: Math.round(view.figures.avgKmh) }
    : { kind: 'limit', kmh: view.limitKmh };
}
