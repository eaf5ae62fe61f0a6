import { defineMessages } from '../language';

/** Signs that read the same in any language. */
const figures = {
  average: (kmh: number): string => String(kmh),
  hold: (kmh: number): string => `↓${kmh}`,
  limit: (kmh: number): string => `≤${kmh}`,
  none: '–',
};

/** Speeds, distances and times arrive formatted. */
export const liveDisplayMessages = defineMessages({
  en: {
    name: 'Live average',
    average: (speed: string) => `Average ${speed}`,
    hold: (speed: string) => `Slow to ${speed}`,
    limit: (kmh: number) => `Limit ${kmh}`,
    figures,
    upTo: (speed: string) => `Max to end ${speed}`,
    startsIn: (distance: string) => `Starts in ${distance}`,
    atZone: 'In a zone?',
    checkingRoad: 'Checking the road',
    zoneEnded: 'Zone ended',
    lastZone: {
      under: (speed: string) => `Last zone: ${speed}, under`,
      over: (speed: string) => `Last zone: ${speed}, over`,
      notMeasured: 'Last zone: not measured',
    },
    asOf: (time: string) => `at ${time}`,
    noVoice: 'Voice not working',
    commands: { mute: 'Mute', unmute: 'Unmute', stop: 'Stop' },
    ifStaleLasts: 'If this lasts, open the app',
    stoppedAt: (time: string) => `Tracking stopped at ${time}`,
    parked: 'The vehicle was parked. Open the app to start again.',
    retired: 'Live display ended',
    stillTracking: 'Tracking goes on. Open the app to bring the display back.',
  },
  bg: {
    name: 'Средна скорост на живо',
    average: (speed) => `Средна ${speed}`,
    hold: (speed) => `Намалете до ${speed}`,
    limit: (kmh) => `Ограничение ${kmh}`,
    figures,
    upTo: (speed) => `Макс. до края ${speed}`,
    startsIn: (distance) => `Започва след ${distance}`,
    atZone: 'В отсечка?',
    checkingRoad: 'Пътят се проверява',
    zoneEnded: 'Край на отсечката',
    lastZone: {
      under: (speed) => `Предишна: ${speed}, в нормата`,
      over: (speed) => `Предишна: ${speed}, превишение`,
      notMeasured: 'Предишна: неизвестна средна',
    },
    asOf: (time) => `в ${time}`,
    noVoice: 'Гласът не работи',
    commands: { mute: 'Без звук', unmute: 'Със звук', stop: 'Стоп' },
    ifStaleLasts: 'Ако продължи, отворете приложението',
    stoppedAt: (time) => `Следенето спря в ${time}`,
    parked: 'Автомобилът беше паркиран. Отворете приложението за нов старт.',
    retired: 'Показването спря',
    stillTracking: 'Следенето продължава. Отворете приложението, за да видите данните.',
  },
});
