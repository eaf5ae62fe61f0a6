import { defineMessages } from '../language';

export const mapMessages = defineMessages({
  en: {
    driveMap: 'Map of the zones around you',
    zoneMap: (name: string) => `Map of ${name}, with an arrow at the entry`,
    unavailable: 'Map unavailable',
    recentre: 'Recentre the map',
    credit: '© OpenStreetMap © OpenMapTiles',
    leastLawfulTime: (time: string) => `Least lawful time: ${time}`,
    zoneGone: 'Zone no longer in list',
    zoneGoneDetail: 'It has left the zone list, so it cannot be drawn. Your trips are kept.',
    goBack: 'Go back',
  },
  bg: {
    driveMap: 'Карта на отсечките около вас',
    zoneMap: (name) => `Карта на отсечката ${name} със стрелка в началото`,
    unavailable: 'Картата не е достъпна',
    recentre: 'Центрирай картата',
    credit: '© OpenStreetMap © OpenMapTiles',
    leastLawfulTime: (time) => `Най-кратко позволено време: ${time}`,
    zoneGone: 'Отсечката вече не е в списъка',
    zoneGoneDetail: 'Затова не може да се покаже на картата. Преминаванията ви са запазени.',
    goBack: 'Назад',
  },
});
