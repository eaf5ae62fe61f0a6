/** Which of the alerts that had to wait, behind a phrase or in a late batch, are still news. */

import { SECOND_MS, type Alert, type DriveView, type RunningDriveView } from '@/engine';

/** An alert makes old news of earlier ones on its own topic, and on those listed before it. */
const TOPICS = ['pace', 'zone', 'result'] as const;

const STATUS_BEHIND = { watch: 'watch', over: 'over', recovered: 'safe' } as const;

/** Long enough to wait out the longest phrase. */
const WARNING_LIFE_MS = 10 * SECOND_MS;
/** The advance alert comes about 30 s before the camera. */
const APPROACH_LIFE_MS = 20 * SECOND_MS;
/** About a kilometre on, a driver no longer waits for the result. */
const RESULT_LIFE_MS = 30 * SECOND_MS;

function topicOf(alert: Alert): (typeof TOPICS)[number] {
  if (alert.kind in STATUS_BEHIND) return 'pace';
  if (alert.kind === 'notMeasured') return alert.cause === 'entryUnseen' ? 'zone' : 'result';
  return alert.kind === 'exit' ? 'result' : 'zone';
}

const supersedes = (later: Alert, earlier: Alert): boolean =>
  TOPICS.indexOf(topicOf(later)) >= TOPICS.indexOf(topicOf(earlier));

/** The alert with the figures of this moment, or null if it no longer holds. */
function bringUpToDate(alert: Alert, view: RunningDriveView): Alert | null {
  // Both are times of fixes. The device's clock may be anywhere.
  const ageMs = (view.fixAt ?? alert.at) - alert.at;
  switch (alert.kind) {
    case 'approach':
      return ageMs <= APPROACH_LIFE_MS ? alert : null;
    case 'entry':
      // However late: silence would read as "no zone".
      return view.state === 'inZone' ? { ...alert, limitKmh: view.limitKmh } : null;
    case 'watch':
    case 'over':
    case 'recovered': {
      if (view.state !== 'inZone' || ageMs > WARNING_LIFE_MS) return null;
      const { status, advice } = view.figures;
      if (status !== STATUS_BEHIND[alert.kind]) return null;
      if (alert.kind !== 'watch') return alert;
      return { ...alert, holdKmh: advice.kind === 'hold' ? advice.speedKmh : null };
    }
    case 'notMeasured':
    case 'exit':
    case 'zoneEnd':
    case 'resumed':
      if (topicOf(alert) === 'zone') return view.state === 'notMeasured' ? alert : null;
      return ageMs <= RESULT_LIFE_MS ? alert : null;
    case 'autoStop':
      return null;
  }
}

export function worthSaying(alerts: readonly Alert[], view: DriveView): Alert[] {
  if (view.state === 'off') return alerts.filter(({ kind }) => kind === 'autoStop');
  return alerts
    .filter((alert, index) => !alerts.slice(index + 1).some((later) => supersedes(later, alert)))
    .flatMap((alert) => bringUpToDate(alert, view) ?? []);
}
