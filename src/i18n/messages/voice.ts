import type { AlertContent } from '@/engine';

import { defineMessages, type Language } from '../language';

/** Phrases lead with what matters, spell their units out and name no places. */
export const voiceMessages = defineMessages({
  en: {
    approach: 'Average-speed zone ahead.',
    zoneEnd: 'Zone ended.',
    resumed: 'Measuring again.',
    entry: (limit: number) => `Average-speed zone, limit ${limit}.`,
    nextEntry: (limit: number) => `New zone, limit ${limit}.`,
    hold: (speed: number) => `Average too high. Hold ${speed} kilometres per hour.`,
    over: 'Average over the limit. Keep to the limit.',
    recovered: 'Average back within the limit.',
    exitUnder: (avg: number) => `Zone ended. Average ${avg} kilometres per hour.`,
    exitOver: (avg: number) => `Zone ended. Average ${avg} kilometres per hour, over the limit.`,
    entryUnseen: 'Not measured. You are inside an average-speed zone.',
    exitUnseen: 'Zone not measured. The signal was lost before its end.',
    autoStop: 'Average-speed tracking has stopped, because the vehicle is parked.',
    interrupted: 'Average speed is not being measured. Open the app when it is safe.',
    slowRate: 'Average speed may not be measured. Open the app when it is safe.',
    soundCheck: 'Sound check. This is how you will hear the alerts.',
  },
  bg: {
    approach: 'Наближава отсечка за средна скорост.',
    zoneEnd: 'Край на отсечката.',
    resumed: 'Измерването продължава.',
    entry: (limit) => `Отсечка за средна скорост, ограничение ${limit}.`,
    nextEntry: (limit) => `Нова отсечка, ограничение ${limit}.`,
    hold: (speed) => `Висока средна скорост. Карайте с до ${speed} километра в час.`,
    over: 'Средната скорост е превишена. Спазвайте ограничението.',
    recovered: 'Средната скорост отново е в нормата.',
    exitUnder: (avg) => `Край на отсечката. Средна скорост ${avg} километра в час.`,
    exitOver: (avg) =>
      `Край на отсечката. Средна скорост ${avg} километра в час, над ограничението.`,
    entryUnseen: 'Без измерване. Вече сте в отсечка за средна скорост.',
    exitUnseen: 'Отсечката не е измерена. Сигналът се изгуби преди края ѝ.',
    autoStop: 'Следенето на средната скорост спря, защото автомобилът е паркиран.',
    interrupted: 'Средната скорост не се измерва. Отворете приложението, когато е безопасно.',
    slowRate: 'Средната скорост може да не се измери. Отворете приложението, когато е безопасно.',
    soundCheck: 'Проба на звука. Така ще чувате известията.',
  },
});

/** The words for one alert. An entry straight after an exit is a shared camera. */
export function alertText(
  alert: AlertContent,
  language: Language,
  previous?: AlertContent,
): string {
  const words = voiceMessages[language];
  switch (alert.kind) {
    case 'approach':
      return words.approach;
    case 'entry':
      return words[previous?.kind === 'exit' ? 'nextEntry' : 'entry'](alert.limitKmh);
    case 'watch':
      return alert.holdKmh === null ? words.over : words.hold(alert.holdKmh);
    case 'exit':
      return words[alert.result === 'over' ? 'exitOver' : 'exitUnder'](alert.avgKmh);
    case 'notMeasured':
      return alert.cause === 'entryUnseen' ? words.entryUnseen : words.exitUnseen;
    default:
      return words[alert.kind];
  }
}

/** One phrase for alerts that came together. */
export const phraseFor = (alerts: readonly AlertContent[], language: Language): string =>
  alerts.map((alert, index) => alertText(alert, language, alerts[index - 1])).join(' ');
