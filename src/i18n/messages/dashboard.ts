import { defineMessages } from '../language';

/** The live figures, on a real drive and a practice one alike. */
export const dashboardMessages = defineMessages({
  en: {
    lastAverage: 'Last known average',
    currentSpeed: 'Current speed',
    now: 'Now',
    average: 'Average',
    hold: 'Drive at most',
    maxToEnd: 'Max to end',
    progress: 'From the entry camera to the exit camera',
    toEntry: 'To the entry camera',
    zoneLength: 'Zone length',
    checking: 'Checking the road',
    headingUnknown: 'Ready to drive',
    hints: {
      waiting: 'It needs a view of the sky.',
      stale: 'No zone is detected until it returns.',
      noReceiver: 'No GPS on this device? Tap Stop, then Practice drive.',
      outside: 'Detection resumes when you enter Bulgaria.',
      checking: 'You may be in a zone.',
      headingUnknown: 'Your direction is not known until you move.',
      none: 'You will be told before the next one.',
    },
    finalAverage: 'Final average',
    noResult: {
      left: 'Measuring goes on if you return.',
      exitUnseen: 'No final average. Nothing was saved.',
    },
    voiceAlerts: 'Voice alerts',
  },
  bg: {
    lastAverage: 'Последна средна',
    currentSpeed: 'Текуща скорост',
    now: 'Сега',
    // In Bulgarian letterforms "до" looks like "go", or at a glance like 90.
    hold: 'Карайте с най-много',
    average: 'Средна',
    maxToEnd: 'Макс. до края',
    progress: 'От началната до крайната камера',
    toEntry: 'До началната камера',
    zoneLength: 'Дължина',
    checking: 'Проверка на пътя',
    headingUnknown: 'Готово за път',
    hints: {
      waiting: 'Нужна е видимост към небето.',
      stale: 'Без сигнал не се засичат отсечки.',
      noReceiver: 'Нямате GPS? Натиснете „Стоп“, после „Пробно каране“.',
      outside: 'Засичането ще продължи, щом влезете в страната.',
      checking: 'Възможно е да сте в отсечка.',
      headingUnknown: 'Посоката ще е известна, щом потеглите.',
      none: 'Ще научите навреме за следващата.',
    },
    finalAverage: 'Средна за отсечката',
    noResult: {
      left: 'Върнете ли се, измерването продължава.',
      exitUnseen: 'Няма резултат и нищо не е записано.',
    },
    voiceAlerts: 'Гласови съобщения',
  },
});
