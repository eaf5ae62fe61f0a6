import { defineMessages } from '../language';

export const journeyMessages = defineMessages({
  en: {
    plan: 'Plan a journey',
    planDetail: 'The zones on your way',
    planFrom: (place: string) => `Plan a journey from ${place}`,
    between: (from: string, to: string, via?: string) =>
      via ? `From ${from} to ${to} via ${via}` : `From ${from} to ${to}`,
    stops: { from: 'From', via: 'Via', to: 'To' },
    /**
     * What a search may have before a place's name, and words to pass over wherever they stand, such
     * as an ending after an apostrophe. Every language's are understood, whichever the app is in.
     */
    searchWords: {
      from: ['from'],
      via: ['via', 'through', 'by way of'],
      to: ['to'],
      ignored: ['zones', 'route', 'between', 'and', 'border'],
    },
    choose: 'Choose a place',
    addVia: 'Add a place on the way',
    removeVia: 'Remove the place on the way',
    reverse: 'Reverse the journey',
    intro: 'Choose two places to see the zones between them, in driving order.',
    samePlace: 'Choose two different places.',
    placeHint: 'Town or border',
    borderWith: {
      RO: 'Border with Romania',
      RS: 'Border with Serbia',
      TR: 'Border with Turkey',
      GR: 'Border with Greece',
      MK: 'Border with North Macedonia',
    },
    noPlace: 'No such place. Try the nearest town, or one of these.',
    routes: 'Two ways are usual',
    either: (first: string, second: string) => `${first}\nor ${second}`,
    localRoads: 'Local roads',
    zoneCount: (whole: number, partial: number) => {
      const zones = (count: number): string => (count === 1 ? '1 zone' : `${count} zones`);
      if (partial === 0) return whole === 0 ? 'No zones' : zones(whole);
      return whole === 0 ? `${zones(partial)} in part` : `${zones(whole)}, and ${partial} in part`;
    },
    totals: (distance: string, duration: string) =>
      `Whole zones: ${distance}, at\u00A0least\u00A0${duration}`,
    inPart: {
      joins: 'In part: you join after the first camera',
      leaves: 'In part: you turn off before the last camera',
      both: 'In part: you pass neither camera',
    },
    unplaced: 'This list may be incomplete',
    unplacedDetail: (count: number): string =>
      count === 1
        ? 'One zone is on a road that the planner does not know. It is listed last.'
        : `${count} zones are on roads that the planner does not know. They are listed last.`,
    mayBeOnWay: 'May be on your way',
    caveat: 'On other roads you may meet other zones. Tracking finds them all.',
    map: 'Map of the zones on the journey',
    enlargeMap: 'Enlarge the map',
  },
  bg: {
    plan: 'Планирай пътуване',
    planDetail: 'Отсечките по пътя ви',
    planFrom: (place) => `Планирай пътуване от ${place}`,
    between: (from, to, via) => (via ? `От ${from} до ${to} през ${via}` : `От ${from} до ${to}`),
    stops: { from: 'От', via: 'През', to: 'До' },
    searchWords: {
      from: ['от', 'ot'],
      via: ['през', 'prez'],
      to: ['до', 'към', 'за', 'do', 'za'],
      ignored: ['отсечки', 'маршрут', 'между', 'и', 'граница', 'ГКПП'],
    },
    choose: 'Изберете място',
    addVia: 'Добави място по пътя',
    removeVia: 'Махни мястото по пътя',
    reverse: 'Обърни посоката',
    intro: 'Изберете две места, за да видите отсечките между тях по реда на преминаване.',
    samePlace: 'Изберете две различни места.',
    placeHint: 'Град или граница',
    borderWith: {
      RO: 'Граница с Румъния',
      RS: 'Граница със Сърбия',
      TR: 'Граница с Турция',
      GR: 'Граница с Гърция',
      MK: 'Граница със Северна Македония',
    },
    noPlace: 'Няма такова място. Опитайте с най-близкия град или с някое от тези.',
    routes: 'Два обичайни маршрута',
    either: (first, second) => `${first}\nили ${second}`,
    localRoads: 'Местни пътища',
    zoneCount: (whole, partial) => {
      const zones = (count: number): string => (count === 1 ? '1 отсечка' : `${count} отсечки`);
      if (partial === 0) return whole === 0 ? 'Няма отсечки' : zones(whole);
      return whole === 0 ? `${zones(partial)} отчасти` : `${zones(whole)} и още ${partial} отчасти`;
    },
    totals: (distance, duration) => `Цели отсечки: ${distance}, поне\u00A0${duration}`,
    inPart: {
      joins: 'Отчасти: включвате се след началната камера',
      leaves: 'Отчасти: отбивате преди крайната камера',
      both: 'Отчасти: не минавате край камерите',
    },
    unplaced: 'Списъкът може да е непълен',
    unplacedDetail: (count) =>
      count === 1
        ? 'Една отсечка е на път, който приложението не познава. Тя е в края на списъка.'
        : `${count} отсечки са на пътища, които приложението не познава. Те са в края на списъка.`,
    mayBeOnWay: 'Може да са по пътя ви',
    caveat: 'По други пътища може да има други отсечки. Следенето засича всички.',
    map: 'Карта на отсечките по маршрута',
    enlargeMap: 'Увеличи картата',
  },
});
