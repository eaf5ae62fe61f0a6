import { defineMessages } from '../language';

export const tripMessages = defineMessages({
  en: {
    gone: { title: 'This trip is gone', detail: 'It is no longer in the history.' },
    practice: 'Practice drive: simulated, not saved',
    historyOff: 'Not saved: history is off',
    unsaved: 'Not saved yet',
    toSpare: (time: string) => `${time} to spare at the exit camera`,
    tooSoon: (time: string) => `${time} too soon at the exit camera`,
    noMargin: 'Right at the limit, with nothing to spare',
    roundsToLimit: (exact: string, limit: string) =>
      `${exact} rounds to ${limit}: nothing to spare`,
    graph: 'Speed over time',
    graphSummary: (lowest: string, top: string, limit: string) =>
      `Graph of speed over time: from ${lowest} to ${top}, against a limit of ${limit}`,
    graphHint: 'Slide along the graph to read any moment',
    graphUnavailable: 'The graph cannot be drawn here',
    speed: 'Speed',
    runningAverage: 'Average',
    aboveLimit: 'Above the limit',
    noGps: 'No GPS',
    foldedStop: 'Stop, not to scale',
    margin: 'Where the margin went',
    neverAbove: 'No reading was above the limit.',
    briefly: 'You were above the limit for less than a second.',
    overOnLength:
      'The average is higher than the speeds on the graph. It is counted on the zone’s listed length, which is more than those speeds add up to.',
    above: (time: string, total: string) => `You were above the limit for ${time} out of ${total}.`,
    worstStretch: (from: string, to: string, top: string, cost: string) =>
      `From ${from} to ${to} you drove at up to ${top}, which used ${cost} of margin.`,
    worstGap: (from: string, to: string, mean: string, cost: string) =>
      `From ${from} to ${to}, with no GPS, you averaged ${mean}, which used ${cost} of margin.`,
    stood: (time: string) => `You stood still for ${time}. That counts towards the average.`,
    gaps: (time: string) =>
      `There was no GPS position on the road for ${time}. The average holds, as it depends only on the times at the two cameras.`,
    howAverage: 'From camera to camera',
    entryCamera: 'Entry',
    exitCamera: 'Exit',
    bulgarianTime: 'Times are Bulgarian time.',
    details: 'Details',
    topSpeed: 'Top speed',
    lowestSpeed: 'Lowest speed',
    duration: 'Duration',
    timeAtLimit: 'Time at the limit',
    length: 'Length',
    road: 'Road',
    direction: 'Direction',
    keep: {
      label: 'Keep',
      kept: 'Kept',
      detail: (date: string) =>
        `A ticket can come up to three years later. Unless you keep it, this trip goes on ${date}.`,
      keptDetail: 'This trip stays until you delete it.',
      confirm: {
        title: 'Stop keeping this trip?',
        detail: 'It is older than the history keeps, so it will be deleted.',
        confirmLabel: 'Stop keeping',
      },
    },
  },
  bg: {
    gone: { title: 'Преминаването липсва', detail: 'Вече не е в историята.' },
    practice: 'Пробно каране: симулация, не се записва',
    historyOff: 'Не е записано: историята е изключена',
    unsaved: 'Още не е записано',
    toSpare: (time) => `Резерв от ${time}`,
    tooSoon: (time) => `${time} под минималното време`,
    noMargin: 'Точно на ограничението, без резерв',
    roundsToLimit: (exact, limit) => `${exact} се закръгля до ${limit}: без резерв`,
    graph: 'Скорост във времето',
    graphSummary: (lowest, top, limit) =>
      `Графика на скоростта във времето: от ${lowest} до ${top} при ограничение ${limit}`,
    graphHint: 'Плъзнете по графиката, за да видите всеки момент',
    graphUnavailable: 'Графиката не може да се покаже тук',
    speed: 'Скорост',
    runningAverage: 'Средна',
    aboveLimit: 'Над ограничението',
    noGps: 'Без GPS',
    foldedStop: 'Престой, извън мащаб',
    margin: 'Къде е отишъл резервът',
    neverAbove: 'Нито едно отчитане не е над ограничението.',
    briefly: 'Карали сте над ограничението по-малко от секунда.',
    overOnLength:
      'Средната скорост е по-висока от скоростите на графиката. Тя се смята по дължината на отсечката от списъка, която е по-голяма от пътя, изминат с тези скорости.',
    above: (time, total) => `Карали сте над ограничението ${time} от общо ${total}.`,
    worstStretch: (from, to, top, cost) =>
      `От ${from} до ${to} сте стигнали ${top}, което е отнело ${cost} от резерва.`,
    worstGap: (from, to, mean, cost) =>
      `От ${from} до ${to}, без GPS сигнал, сте карали средно с ${mean}, което е отнело ${cost} от резерва.`,
    stood: (time) => `Престоят ви е ${time} и влиза в средната скорост.`,
    gaps: (time) =>
      `За ${time} не е имало GPS позиция по пътя. Средната скорост важи, защото зависи само от времената при двете камери.`,
    howAverage: 'От камера до камера',
    entryCamera: 'Вход',
    exitCamera: 'Изход',
    bulgarianTime: 'Часовете са в българско време.',
    details: 'Подробности',
    topSpeed: 'Най-висока скорост',
    lowestSpeed: 'Най-ниска скорост',
    duration: 'Време',
    timeAtLimit: 'Минимално време',
    length: 'Дължина',
    road: 'Път',
    direction: 'Посока',
    keep: {
      label: 'Пази',
      kept: 'Пази се',
      detail: (date) =>
        `Фиш може да дойде до три години по-късно. На ${date} записът се изтрива, ако не го пазите.`,
      keptDetail: 'Преминаването остава, докато не го изтриете.',
      confirm: {
        title: 'Да спре ли да се пази?',
        detail: 'Преминаването е по-старо от срока на историята и ще бъде изтрито.',
        confirmLabel: 'Не го пази',
      },
    },
  },
});
