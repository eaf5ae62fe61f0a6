import { formats } from '@/i18n/format';
import { catalogues, type Language } from '@/i18n/language';
import { phraseFor } from '@/i18n/phrases';

import type { Tick } from '../replay';
import { bulgarianClock } from './clock';
import { gridFor, NO_FIGURE } from '../../columns';

/** A line for each fix, with the figures as the app would show them and the words it would say. */
export function tickTable(language: Language): { head: string[]; line: (tick: Tick) => string } {
  const { headings, states } = catalogues[language].replay;
  const { kmh, km, kilometres, locale } = formats[language];
  const clock = bulgarianClock(locale);
  const labels = { ...states, ...catalogues[language].common.status };
  const grid = gridFor(
    [
      { heading: headings.clock },
      { heading: headings.state },
      { heading: headings.average, unit: kmh },
      { heading: headings.maxToEnd, unit: kmh },
      { heading: headings.remaining, unit: km },
      { heading: headings.spoken },
    ],
    Object.values(labels).map((label) => [clock.time(0), label]),
  );

  function shown(view: Tick['view']): string[] {
    if (!view) return [labels.stale, '', '', ''];
    if (view.state !== 'inZone') return [labels[view.state], '', '', ''];
    const { status, avgKmh, advice, remainingM } = view.figures;
    const maxToEnd = advice.kind === 'keepToLimit' ? NO_FIGURE : String(advice.speedKmh);
    return [labels[status], String(Math.round(avgKmh)), maxToEnd, kilometres(remainingM)];
  }

  return {
    head: grid.head,
    line: ({ at, view, alerts }) =>
      grid.line([clock.time(at), ...shown(view), phraseFor(alerts, language)]),
  };
}
