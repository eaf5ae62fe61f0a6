import type { VehicleClass } from '@/engine';
import { catalogues, type Language } from '@/i18n/language';

import { printable } from '../../terminal';
import type { FixTally, Report } from '../replay';
import { bulgarianClock } from './clock';
import type { Layout } from './layout';
import { tickTable } from './tickTable';
import { visitTable, zoneLabel } from './visitTable';

const paragraph = (lines: readonly string[]): string =>
  lines.length > 0 ? `${lines.join('\n')}\n\n` : '';

/** A few paragraphs for each file, for people. The verdict comes last, where the eye lands. */
export function tableLayout(language: Language, vehicleClass: VehicleClass): Layout {
  const words = catalogues[language].replay;
  const { locale } = catalogues[language].language;
  const clock = bulgarianClock(locale);
  const tickLines = tickTable(language);

  function introduction({ count, droppedCount, period }: FixTally): string[] {
    const dropped =
      droppedCount > 0 ? ` ${words.dropped(droppedCount.toLocaleString(locale))}` : '';
    const basis = `${words.fixes(count.toLocaleString(locale))}${dropped}. ${words.limits[vehicleClass]}.`;
    if (!period) return [basis];

    const { from, to } = period;
    const lastDate = clock.date(to) === clock.date(from) ? '' : `${clock.date(to)}, `;
    return [
      words.period(`${clock.date(from)}, ${clock.time(from)}`, lastDate + clock.time(to)),
      basis,
    ];
  }

  const shortfalls = ({ visits }: Report): string[] =>
    visits.flatMap((visit) =>
      visit.trip ? [] : `${zoneLabel(visit, language)}: ${words.shortfalls[visit.shortfall]}`,
    );

  const blindSpots = ({ fixes }: Report): string[] =>
    fixes.isSparse ? [words.tooSparse] : fixes.blindAts.map((at) => words.blind(clock.time(at)));

  function verdict({ visits, fixes }: Report): string {
    const trips = visits.flatMap(({ trip }) => trip ?? []);
    const overCount = trips.filter(({ result }) => result === 'over').length;
    if (trips.length > 0) return words.verdict(trips.length, overCount);
    if (!fixes.isAnyInCoverage) return words.outsideCoverage;
    const isAnyMissed = visits.length > 0 || fixes.blindAts.length > 0;
    if (!fixes.isAnyGood) return words.noneReliable;
    return isAnyMissed || fixes.isSparse ? words.noneMeasured : words.nonePassed;
  }

  return {
    tick: tickLines.line,
    tickSeparator: '\n',
    *report(file, report, ticks) {
      const { visits, fixes } = report;
      yield paragraph([printable(file), ...introduction(fixes)]);
      if (ticks && fixes.period) {
        yield `${tickLines.head.join('\n')}\n`;
        yield* ticks;
        yield '\n\n';
      }
      if (visits.length > 0 && fixes.period) {
        yield paragraph(visitTable(visits, clock.date(fixes.period.from), clock, language));
      }
      yield paragraph([...shortfalls(report), ...blindSpots(report)]);
      yield paragraph([verdict(report)]);
    },
  };
}
