import type { AlertContent, VehicleClass } from '@/engine';

import { defineMessages, type Language } from '../language';

const kilometres = (km: number): string => `${km} ${km === 1 ? 'kilometre' : 'kilometres'}`;
const kilometri = (km: number): string => `${km} ${km === 1 ? 'километър' : 'километра'}`;

/** Phrases are short, lead with their number, give speeds without a unit and name no places. */
export const voiceMessages = defineMessages({
  en: {
    started: {
      car: 'Tracking is on, for a car or motorcycle.',
      bus: 'Tracking is on, for a bus or a vehicle with a trailer.',
      truck: 'Tracking is on, for a truck.',
    },
    approach: 'Average-speed zone ahead.',
    entry: (limit: number, km: number) => `Zone started. Limit ${limit}, for ${kilometres(km)}.`,
    nextEntry: (limit: number, km: number) => `New zone. Limit ${limit}, for ${kilometres(km)}.`,
    slowTo: (speed: number) => `Slow to ${speed}.`,
    /** Ends a longer phrase, so that the last number heard is the one to hold. */
    atMost: (speed: number) => `No faster than ${speed}.`,
    tooHigh: 'Average too high. Keep to the limit.',
    over: 'Average over the limit. Keep to the limit.',
    recovered: 'Your average is safe again.',
    exit: {
      under: (avg: number) => `Zone ended. Average ${avg}.`,
      over: (avg: number) => `Zone ended. Average ${avg}, over the limit.`,
    },
    /** After a warning about the next zone, which "zone ended" would seem to call off. */
    earlierExit: {
      under: (avg: number) => `Previous zone: average ${avg}.`,
      over: (avg: number) => `Previous zone: average ${avg}, over the limit.`,
    },
    zoneEnd: 'Zone ended.',
    notMeasured: {
      entryUnseen: 'In a zone. Your average is unknown.',
      left: 'You have left the zone.',
      exitUnseen: 'Zone ended. Your average is unknown.',
      blind: 'No GPS signal. I cannot warn you.',
    },
    resumed: 'Tracking again.',
    average: (avg: number) => `Average ${avg}.`,
    toGo: (km: number) => `${kilometres(km)} of the zone left.`,
    autoStop: 'Average-speed tracking has stopped, because the vehicle is parked.',
    interrupted: 'Average speed is not being measured. Open the app when it is safe.',
    slowRate: 'Average speed may not be measured. Open the app when it is safe.',
    offScreen: 'Keep the app on screen. It cannot measure while hidden.',
    soundCheck: 'Sound check. This is how you will hear the alerts.',
  },
  bg: {
    started: {
      car: 'Следенето е включено, за кола или мотоциклет.',
      bus: 'Следенето е включено, за автобус или автомобил с ремарке.',
      truck: 'Следенето е включено, за камион.',
    },
    approach: 'Наближавате отсечка за средна скорост.',
    entry: (limit, km) => `Начало на отсечка. Ограничение ${limit}, за ${kilometri(km)}.`,
    nextEntry: (limit, km) => `Нова отсечка. Ограничение ${limit}, за ${kilometri(km)}.`,
    slowTo: (speed) => `Намалете до ${speed}.`,
    atMost: (speed) => `Не повече от ${speed}.`,
    tooHigh: 'Висока средна скорост. Спазвайте ограничението.',
    over: 'Средната скорост е превишена. Спазвайте ограничението.',
    recovered: 'Средната ви скорост отново е в нормата.',
    exit: {
      under: (avg) => `Край на отсечката. Средна скорост ${avg}.`,
      over: (avg) => `Край на отсечката. Средна скорост ${avg}, над ограничението.`,
    },
    earlierExit: {
      under: (avg) => `Предишната отсечка: средна скорост ${avg}.`,
      over: (avg) => `Предишната отсечка: средна скорост ${avg}, над ограничението.`,
    },
    zoneEnd: 'Край на отсечката.',
    // "Без измерване" or "не се измерва" could sound as if the cameras were off.
    notMeasured: {
      entryUnseen: 'В отсечка сте. Средната ви скорост е неизвестна.',
      left: 'Напуснахте отсечката.',
      exitUnseen: 'Край на отсечката. Средната ви скорост е неизвестна.',
      blind: 'Няма джи пи ес сигнал. Не мога да ви предупреждавам.',
    },
    resumed: 'Следенето продължава.',
    average: (avg) => `Средна скорост ${avg}.`,
    toGo: (km) => `Още ${kilometri(km)} от отсечката.`,
    autoStop: 'Следенето на средната скорост спря, защото автомобилът е паркиран.',
    interrupted:
      'Следенето на средната скорост прекъсна. Отворете приложението, когато е безопасно.',
    slowRate: 'Приложението може да пропусне отсечка. Отворете го, когато е безопасно.',
    offScreen: 'Дръжте приложението на екрана. Докато е скрито, не измерва.',
    soundCheck: 'Проба на звука. Така ще чувате известията.',
  },
});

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
  const words = voiceMessages[language];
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
  const ending = rest.length > 0 ? [voiceMessages[language].atMost(warning.holdKmh)] : [];
  return [...say([warning, ...rest]), ...ending].join(' ');
}
