import { defineMessages } from '../language';

export const mapMessages = defineMessages({
  en: {
    driveMap: 'Map of the zones around you',
    zoneMap: (name: string) => `Map of ${name}, with an arrow at the entry`,
    unavailable: 'Map unavailable',
    recentre: 'Recentre the map',
    credit: '© OpenStreetMap © OpenMapTiles',
    atLeast: (time: string) => `Take at least ${time}`,
    statedLength: (statedM: number, roadM: number) =>
      `The agency states ${statedM}\u00A0m. The app uses the road’s own length, ${roadM}\u00A0m.`,
    stillMeasured: 'It may be back in force by now, so the app still measures it.',
    zoneGoneDetail: 'It cannot be drawn on the map. Your trips are kept.',
  },
  bg: {
    driveMap: 'Карта на отсечките около вас',
    zoneMap: (name) => `Карта на отсечката ${name} със стрелка в началото`,
    unavailable: 'Картата не е достъпна',
    recentre: 'Центрирай картата',
    credit: '© OpenStreetMap © OpenMapTiles',
    atLeast: (time) => `Поне ${time}`,
    statedLength: (statedM, roadM) =>
      `Обявената дължина е ${statedM}\u00A0м. Приложението смята с дължината по пътя, ${roadM}\u00A0м.`,
    stillMeasured: 'Контролът може вече да е възобновен, затова приложението я измерва.',
    zoneGoneDetail: 'Не може да се покаже на картата. Преминаванията ви са запазени.',
  },
});
