import { defineMessages } from '@/i18n/language';

export const replayMessages = defineMessages({
  en: {
    locale: 'en-GB',
    period: (from: string, to: string) => `${from} – ${to}, Bulgarian time`,
    fixes: (count: string) => `Fixes: ${count}`,
    dropped: (count: string) => `(${count} dropped as unreliable)`,
    limits: (vehicle: string) => `Limits: ${vehicle}`,
    headings: {
      entry: 'Entry',
      zone: 'Zone',
      length: 'Length',
      duration: 'Time',
      limit: 'Limit',
      average: 'Average',
      top: 'Top',
      result: 'Result',
      clock: 'Time',
      state: 'State',
      maxToEnd: 'Max to end',
      remaining: 'Left',
      spoken: 'Spoken',
    },
    minutesAndSeconds: 'min:s',
    states: { idle: 'No zone', approaching: 'Approaching' },
    overBy: (kmh: number) => `Over by ${kmh}`,
    notFinished: 'Not finished',
    shortfalls: {
      entryUnseen: 'the drive was not seen to pass the entry camera.',
      exitUnseen: 'the signal was lost before the exit camera.',
      left: 'the drive left the zone before the exit camera.',
      logEnded: 'the log ends before the exit camera.',
    },
    verdict: (count: number, overCount: number) =>
      count === 1
        ? `1 zone measured: ${overCount ? 'over' : 'within'} the limit.`
        : `${count} zones measured: ${overCount ? `${overCount} over` : 'all within'} the limit.`,
    noneMeasured: 'No zone was measured from camera to camera.',
    nonePassed: 'No zone was passed.',
    outsideCoverage: 'No zone was passed: the whole drive is outside Bulgaria.',
    noneReliable: 'Nothing could be measured: no fix is accurate enough.',
  },
  bg: {
    locale: 'bg-BG',
    period: (from, to) => `${from} – ${to}, българско време`,
    fixes: (count) => `GPS точки: ${count}`,
    dropped: (count) => `(отхвърлени като ненадеждни: ${count})`,
    limits: (vehicle) => `Ограничения: ${vehicle}`,
    headings: {
      entry: 'Вход',
      zone: 'Отсечка',
      length: 'Дължина',
      duration: 'Време',
      limit: 'Огранич.',
      average: 'Средна',
      top: 'Макс.',
      result: 'Резултат',
      clock: 'Час',
      state: 'Състояние',
      maxToEnd: 'Макс. до края',
      remaining: 'Остават',
      spoken: 'Гласово известие',
    },
    minutesAndSeconds: 'мин:с',
    states: { idle: 'Извън отсечка', approaching: 'Наближаване' },
    overBy: (kmh) => `Превишена с ${kmh}`,
    notFinished: 'Незавършена',
    shortfalls: {
      entryUnseen: 'не е засечено преминаване край входната камера.',
      exitUnseen: 'сигналът е изгубен преди изходната камера.',
      left: 'отсечката е напусната преди изходната камера.',
      logEnded: 'записът свършва преди изходната камера.',
    },
    verdict: (count, overCount) =>
      count === 1
        ? `1 измерена отсечка: ${overCount ? 'над ограничението' : 'в нормата'}.`
        : `${count} измерени отсечки: ${overCount ? `${overCount} над ограничението` : 'всички в нормата'}.`,
    noneMeasured: 'Няма отсечка, измерена от камера до камера.',
    nonePassed: 'Няма премината отсечка.',
    outsideCoverage: 'Няма премината отсечка: целият запис е извън България.',
    noneReliable: 'Нищо не може да се измери: няма достатъчно точна GPS точка.',
  },
});
