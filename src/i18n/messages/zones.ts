import { defineMessages } from '../language';

export const zoneMessages = defineMessages({
  en: {
    count: (count: number) => (count === 1 ? '1 zone' : `${count} zones`),
    found: (count: number, total: number) => `${count} of ${total} zones`,
    search: 'Search by place or road',
    searchHint: 'Place or road',
    clear: 'Clear the search',
    roads: 'Roads',
    limitsFor: (vehicle: string) => `${vehicle}: limits and least lawful times`,
    atLeast: (duration: string) => `at least ${duration}`,
    sharedCamera: 'Shared camera',
    sharesCamera: 'The next zone starts at its exit camera',
    practise: 'Practise',
    noMatch: 'No zone found',
    noMatchDetail:
      'Zones are named after the places at their cameras. Try a road instead, such as A1 or Trakia.',
    showAll: 'Show all zones',
  },
  bg: {
    count: (count) => (count === 1 ? '1 отсечка' : `${count} отсечки`),
    found: (count, total) => `${count} от ${total} отсечки`,
    search: 'Търсене по място или път',
    searchHint: 'Място или път',
    clear: 'Изчисти търсенето',
    roads: 'Пътища',
    limitsFor: (vehicle) => `${vehicle}: ограничение и минимално време`,
    atLeast: (duration) => `поне ${duration}`,
    sharedCamera: 'Обща камера',
    sharesCamera: 'Следващата отсечка започва от крайната ѝ камера',
    practise: 'Пробвай',
    noMatch: 'Няма резултати',
    noMatchDetail:
      'Отсечките носят имената на местата при камерите си. Опитайте с път, например А1 или Тракия.',
    showAll: 'Покажи всички отсечки',
  },
});
