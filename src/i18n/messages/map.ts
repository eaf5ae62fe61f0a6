import { defineMessages } from '../language';

export const mapMessages = defineMessages({
  en: {
    driveMap: 'Map of the zones around you',
    zoneMap: (name: string) => `Map of ${name}, with an arrow at the entry`,
    unavailable: 'Map unavailable',
    recentre: 'Recentre the map',
    credit: '© OpenStreetMap © OpenMapTiles',
    atLeast: (time: string) => `Take at least ${time}`,
    zoneGoneDetail: 'It cannot be drawn on the map. Your trips are kept.',
  },
  bg: {
    driveMap: 'Карта на отсечките около вас',
    zoneMap: (name) => `Карта на отсечката ${name} със стрелка в началото`,
    unavailable: 'Картата не е достъпна',
    recentre: 'Центрирай картата',
    credit: '© OpenStreetMap © OpenMapTiles',
    atLeast: (time) => `Поне ${time}`,
    zoneGoneDetail: 'Не може да се покаже на картата. Преминаванията ви са запазени.',
  },
});
