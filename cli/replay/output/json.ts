import type { RunningDriveView, Timestamp, Trip } from '@/engine';
import type { Language } from '@/i18n/language';
import { alertText } from '@/i18n/phrases';

import type { Layout } from './layout';

const iso = (at: Timestamp): string => new Date(at).toISOString();

const tripJson = (trip: Trip): object => ({
  zoneId: trip.zoneId,
  entryAt: iso(trip.entryAt),
  exitAt: iso(trip.exitAt),
  lengthM: trip.lengthM,
  limitKmh: trip.limitKmh,
  avgKmh: trip.avgKmh,
  maxKmh: trip.maxKmh,
  minKmh: trip.minKmh,
  result: trip.result,
});

function tickJson(at: Timestamp, view: RunningDriveView): object {
  const figures = view.state === 'inZone' ? view.figures : null;
  return {
    at: iso(at),
    state: view.state,
    zoneId: 'zone' in view ? view.zone.id : null,
    status: figures?.status ?? null,
    avgKmh: figures?.avgKmh ?? null,
    maxToEndKmh: figures?.maxToEndKmh ?? null,
    remainingM: figures?.remainingM ?? null,
    gpsIntervalS: view.gpsIntervalS,
  };
}

/** One line for each file, for programs. */
export const jsonLayout = (language: Language): Layout => ({
  tick: ({ at, view }) => view && JSON.stringify(tickJson(at, view)),
  tickSeparator: ',',
  *report(file, { visits, alerts }, ticks) {
    const line = JSON.stringify({
      file,
      trips: visits.flatMap(({ trip }) => (trip ? [tripJson(trip)] : [])),
      alerts: alerts.map((alert) => ({
        at: iso(alert.at),
        kind: alert.kind,
        ...(alert.kind === 'watch' && { holdKmh: alert.holdKmh }),
        ...(alert.kind === 'notMeasured' && { cause: alert.cause }),
        text: alertText(alert, language),
      })),
    });
    if (ticks) {
      yield `${line.slice(0, -1)},"ticks":[`;
      yield* ticks;
      yield ']}\n';
    } else {
      yield `${line}\n`;
    }
  },
});
