import { defineMessages } from '../language';

export const mapMessages = defineMessages({
  en: {
    driveMap: 'Map of the zones around you',
    zoneMap: (name: string) => `Map of ${name}, with an arrow at the entry`,
    unavailable: 'Map unavailable',
    recentre: 'Recentre the map',
    credit: '© OpenStreetMap © OpenMapTiles',
    atLeast: (time: string) => `Take at least ${time}`,
    zoneGoneDetail: 'It has left the zone list, so it cannot be drawn. Your trips are kept.',
    goBack: 'Go back',
  },
  bg: {
    driveMap: 'Карта на отсечките около вас',
    zoneMap: (name) => `Карта на отсечката ${name} със стрелка в началото`,
    unavailable: 'Картата не е достъпна',
    recentre: 'Центрирай картата',
    credit: '© OpenStreetMap © OpenMapTiles',
    atLeast: (time) => `Най-малко ${time}`,
    zoneGoneDetail: 'Затова не може да се покаже на картата. Преминаванията ви са запазени.',
    goBack: 'Назад',
  },
});
