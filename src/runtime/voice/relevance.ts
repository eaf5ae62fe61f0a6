/** Which of the alerts that had to wait, behind a phrase or in a late batch, are still news. */

import {
  SECOND_MS,
  type Alert,
  type AlertContent,
  type DriveView,
  type RunningDriveView,
} from '@/engine';

import { speedToHold } from '../zoneView';

type Topic = 'ahead' | 'zone' | 'pace' | 'contact' | 'end';

const TOPICS = {
  approach: 'ahead',
  entry: 'zone',
  entryUnseen: 'zone',
  watch: 'pace',
  over: 'pace',
  recovered: 'pace',
  left: 'contact',
  blind: 'contact',
  resumed: 'contact',
  exit: 'end',
  exitUnseen: 'end',
  zoneEnd: 'end',
  autoStop: 'end',
} as const satisfies Record<string, Topic>;

/** The later topics that make old news of each. */
const OUTDATED_BY: Record<Topic, readonly Topic[]> = {
  ahead: ['ahead', 'zone', 'end'],
  zone: ['zone', 'end'],
  pace: ['pace', 'zone', 'end'],
  contact: ['contact', 'zone', 'end'],
  end: ['end'],
};

/** The advance alert comes about 30 s before the camera. */
const APPROACH_LIFE_MS = 20 * SECOND_MS;

/** An alert's kind or, where that is `notMeasured`, its cause. */
export const subjectOf = (alert: AlertContent): keyof typeof TOPICS =>
  alert.kind === 'notMeasured' ? alert.cause : alert.kind;

export const topicOf = (alert: AlertContent): Topic => TOPICS[subjectOf(alert)];

/** What a driver who has heard nothing so far must be told now, if all is not well. */
export function standingWarning(view: DriveView): Alert | null {
  if (view.state === 'off' || view.fixAt === null) return null;
  const at = view.fixAt;
  if (view.state === 'notMeasured') return { kind: 'notMeasured', cause: 'entryUnseen', at };
  if (view.state !== 'inZone' || view.figures.status === 'safe') return null;
  return view.figures.status === 'over'
    ? { kind: 'over', at }
    : { kind: 'watch', holdKmh: speedToHold(view), at };
}

/** The alert with the figures of this moment, or null if it no longer holds. */
function bringUpToDate(alert: Alert, view: RunningDriveView): Alert | null {
  if (alert.kind === 'entry') {
    return view.state === 'inZone' ? { ...alert, limitKmh: view.limitKmh } : null;
  }
  switch (subjectOf(alert)) {
    case 'approach':
      // Both are times of fixes. The device's clock may be anywhere.
      return (view.fixAt ?? alert.at) - alert.at <= APPROACH_LIFE_MS ? alert : null;
    case 'watch':
    case 'over':
      // However late: the engine counts it as heard, and will not say it again.
      return view.state === 'inZone' ? standingWarning(view) : null;
    case 'recovered':
      return view.state === 'inZone' ? (standingWarning(view) ?? alert) : null;
    case 'entryUnseen':
      return view.state === 'notMeasured' ? alert : null;
    case 'autoStop':
      return null;
    default:
      // The end of a pass too, however late: until it is heard, the last instruction stands.
      return alert;
  }
}

export function worthSaying(alerts: readonly Alert[], view: DriveView): Alert[] {
  if (view.state === 'off') return alerts.filter(({ kind }) => kind === 'autoStop');
  const isOutdated = (alert: Alert, index: number): boolean =>
    alerts.slice(index + 1).some((later) => OUTDATED_BY[topicOf(alert)].includes(topicOf(later)));
  return alerts
    .filter((alert, index) => !isOutdated(alert, index))
    .flatMap((alert) => bringUpToDate(alert, view) ?? []);
}
