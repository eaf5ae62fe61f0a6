import type { AlertContent, VehicleClass } from '@/engine';

import { catalogues, type Language } from './language';

/** What the driver must hear that is about the app, not the road. */
export type Announcement =
  | { kind: 'started'; vehicleClass: VehicleClass }
  | { kind: 'interrupted' | 'slowRate' | 'offScreen' };

/** How the pass is going. The average is null where it is not measured. */
export interface Report {
  kind: 'report';
  avgKmh: number | null;
  remainingM: number;
  holdKmh: number | null;
}

export type News = AlertContent | Announcement | Report;

const wholeKm = (metres: number): number => Math.max(1, Math.round(metres / 1000));

export const namesSpeed = (news: News): news is { kind: 'watch'; holdKmh: number } =>
  news.kind === 'watch' && news.holdKmh !== null;

/** The words for one piece of news, after those that came before it in its phrase. */
export function alertText(news: News, language: Language, before: readonly News[] = []): string {
  const words = catalogues[language].voice;
  const follows = (...kinds: News['kind'][]): boolean =>
    before.some(({ kind }) => kinds.includes(kind));
  switch (news.kind) {
    case 'started':
      return words.started[news.vehicleClass];
    case 'entry': {
      const entry = follows('exit', 'zoneEnd', 'notMeasured') ? words.nextEntry : words.entry;
      return entry(news.limitKmh, wholeKm(news.lengthM));
    }
    case 'watch':
      return news.holdKmh === null ? words.tooHigh : words.slowTo(news.holdKmh);
    case 'exit':
      return (follows('watch') ? words.earlierExit : words.exit)[news.result](news.avgKmh);
    case 'notMeasured':
      return words.notMeasured[news.cause];
    case 'report':
      return [
        news.avgKmh === null ? [] : words.average(news.avgKmh),
        words.toGo(wholeKm(news.remainingM)),
        news.holdKmh === null ? [] : words.atMost(news.holdKmh),
      ]
        .flat()
        .join(' ');
    default:
      return words[news.kind];
  }
}

/**
 * One phrase for news that came together. A speed to hold allows only seconds to react, so it opens
 * the phrase, and nothing that would seem to call it off follows.
 */
export function phraseFor(news: readonly News[], language: Language): string {
  const say = (parts: readonly News[]): string[] =>
    parts.map((part, index) => alertText(part, language, parts.slice(0, index)));
  const warning = news.find(namesSpeed);
  if (!warning) return say(news).join(' ');

  const place = news.indexOf(warning);
  const rest = [
    ...news.slice(0, place).filter(({ kind }) => kind !== 'zoneEnd' && kind !== 'notMeasured'),
    ...news.slice(place + 1),
  ];
  const ending = rest.length > 0 ? [catalogues[language].voice.atMost(warning.holdKmh)] : [];
  return [...say([warning, ...rest]), ...ending].join(' ');
}
