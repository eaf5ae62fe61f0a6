import Mustache from 'mustache';

import type { Timestamp } from '@/engine';
import { inBulgaria } from '@/i18n/bulgarianTime';
import { catalogues, type Language } from '@/i18n/language';
import { tripFormats } from '@/i18n/tripFormat';
import { themes } from '@/look/colors';

import { RECORD_TEMPLATE } from './template';
import { otherFactsOf, storyOf, verdictOf, workingFactsOf } from '../account';
import { marginOf, readingsOf } from '../analysis';
import { tripFileName } from '../fileNames';
import { layOutGraph } from '../graph/layout';
import { DASH_LENGTH, inksOf, legendOf } from '../graph/legend';
import type { TripRecord } from '../tripTable';
import { workingOf } from '../working';

/** Of the police and the courts, to whom a record may be sent. */
export const OFFICIAL_LANGUAGE: Language = 'bg';

const PLOT = { width: 620, height: 190 };
const INKS = inksOf(themes.light);

function graphOf(record: TripRecord, language: Language): object {
  const format = tripFormats[language];
  const readings = readingsOf(record);
  const margin = marginOf(readings, record.trip);
  const { paths, speedTicksKmh, timeTicks, yAt } = layOutGraph(readings, record.trip, PLOT);
  return {
    heading: `${catalogues[language].trip.graph}, ${format.kmh}`,
    viewBox: `-32 -8 ${PLOT.width + 60} ${PLOT.height + 36}`,
    paths,
    labels: [
      ...speedTicksKmh.map((text) => ({ x: -8, y: yAt(text), anchor: 'end', text })),
      ...timeTicks.map(({ x, at, formatName }) => {
        return { x, y: PLOT.height + 14, anchor: 'middle', text: format[formatName](at) };
      }),
    ],
    keys: legendOf(margin, INKS, language),
    dashLength: DASH_LENGTH,
    story: storyOf(record.trip, margin, language),
  };
}

/** A trip as one page of HTML, with its graph and the method by which it was measured. */
export function recordHtml(record: TripRecord, language: Language, now: Timestamp): string {
  const { trip, samples } = record;
  const format = tripFormats[language];
  const common = catalogues[language].common;
  const words = catalogues[language].record;
  const { howAverage, details } = catalogues[language].trip;
  const working = workingOf(trip);
  const offsets = [trip.entryAt, trip.exitAt].map((at) => inBulgaria(at).toFormat("'UTC'Z"));

  return Mustache.render(RECORD_TEMPLATE, {
    language,
    inks: INKS,
    fileName: tripFileName(trip),
    title: words.title,
    name: format.name(trip.zoneNameSnapshot),
    when: format.span(working.entryAt, working.exitAt),
    figures: [
      [common.average, format.speed(trip.avgKmh)],
      [common.limit, format.speed(trip.limitKmh)],
      [words.result, common.result[trip.result]],
    ],
    verdict: verdictOf(trip, language),
    tables: [
      { heading: howAverage, facts: workingFactsOf(trip, language), sum: format.sum(working) },
      { heading: details, facts: otherFactsOf(trip, language) },
    ],
    graph: samples.length > 0 && graphOf(record, language),
    methodHeading: words.methodHeading,
    method: [...words.method, words.timeZone([...new Set(offsets)].join(' → '))],
    madeBy: words.madeBy(common.appName, format.date(now), trip.id),
  });
}
