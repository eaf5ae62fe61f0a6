import { styleText } from 'node:util';

import { secondsBetween, type Trip } from '@/engine';
import { formats } from '@/i18n/format';
import { catalogues, type Language } from '@/i18n/language';

import { printable } from '../../terminal';
import type { Visit } from '../visits';
import type { Clock } from './clock';
import { gridFor, NO_FIGURE } from '../../columns';

const paint = (colour: 'green' | 'red' | 'yellow', text: string): string =>
  process.stdout.isTTY && process.stdout.hasColors() ? styleText(colour, text) : text;

function durationOf({ entryAt, exitAt }: Trip): string {
  const seconds = Math.round(secondsBetween(entryAt, exitAt));
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

function resultOf(visit: Visit, language: Language): string {
  const words = catalogues[language].replay;
  const { status, result } = catalogues[language].common;
  if (!visit.trip) {
    const isUnseen = visit.shortfall === 'entryUnseen' || visit.shortfall === 'exitUnseen';
    return paint('yellow', isUnseen ? status.notMeasured : words.notFinished);
  }
  return visit.trip.result === 'over'
    ? paint('red', words.overBy(Math.round(visit.trip.avgKmh) - visit.limitKmh))
    : paint('green', result.under);
}

export const zoneLabel = ({ zone }: Visit, language: Language): string =>
  printable(`${zone.road} ${formats[language].name(zone)}`).normalize();

/** A line for each zone. Every day after `firstDate` starts with its date. */
export function visitTable(
  visits: readonly Visit[],
  firstDate: string,
  clock: Clock,
  language: Language,
): string[] {
  const { headings, minutesAndSeconds } = catalogues[language].replay;
  const { kmh, km, kilometres } = formats[language];

  const rows = visits.map((visit) => {
    const { at, zone, limitKmh, trip } = visit;
    return [
      clock.time(at),
      zoneLabel(visit, language),
      kilometres(zone.lengthM),
      trip ? durationOf(trip) : NO_FIGURE,
      trip ? String(Math.round(trip.maxKmh)) : NO_FIGURE,
      trip ? String(Math.round(trip.avgKmh)) : NO_FIGURE,
      String(limitKmh),
      resultOf(visit, language),
    ];
  });
  const grid = gridFor(
    [
      { heading: headings.entry },
      { heading: headings.zone },
      { heading: headings.length, unit: km },
      { heading: headings.duration, unit: minutesAndSeconds },
      { heading: headings.top, unit: kmh },
      { heading: headings.average, unit: kmh },
      { heading: headings.limit, unit: kmh },
      { heading: headings.result },
    ],
    rows,
  );

  const dates = [firstDate, ...visits.map(({ at }) => clock.date(at))];
  return [
    ...grid.head,
    ...rows.map((cells, index) => {
      const [before, date = ''] = dates.slice(index, index + 2);
      return date === before ? grid.line(cells) : `${date}\n${grid.line(cells)}`;
    }),
  ];
}
