import { defineMessages } from '../language';

/** Speeds, distances and times arrive formatted. */
export const liveDisplayMessages = defineMessages({
  en: {
    name: 'Live average',
    average: (speed: string) => `Average ${speed}`,
    hold: (speed: string) => `Hold ${speed}`,
    upTo: (speed: string) => `Max to end ${speed}`,
    startsIn: (distance: string) => `Starts in ${distance}`,
    zoneEnded: 'Zone ended',
    lastZone: (outcome: string) => `Last zone: ${outcome}`,
    ifStaleLasts: 'If this lasts, open the app',
    stoppedAt: (time: string) => `Tracking stopped at ${time}`,
    parked: 'The vehicle was parked. Open the app to start again.',
    retired: 'Live display ended',
    stillTracking: 'Tracking goes on. Open the app to bring the display back.',
  },
  bg: {
    name: 'Средна скорост на живо',
    average: (speed) => `Средна ${speed}`,
    hold: (speed) => `Карайте с до ${speed}`,
    upTo: (speed) => `Макс. до края ${speed}`,
    startsIn: (distance) => `Започва след ${distance}`,
    zoneEnded: 'Край на отсечката',
    lastZone: (outcome) => `Предишна: ${outcome}`,
    ifStaleLasts: 'Ако продължи, отворете приложението',
    stoppedAt: (time) => `Следенето спря в ${time}`,
    parked: 'Автомобилът беше паркиран. Отворете приложението за нов старт.',
    retired: 'Показването спря',
    stillTracking: 'Следенето продължава. Отворете приложението, за да видите данните.',
  },
});
