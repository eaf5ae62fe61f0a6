import { defineMessages } from '../language';

export const storageMessages = defineMessages({
  en: {
    problems: {
      full: 'Cannot save: storage is full. Free some space. Measuring goes on.',
      locked: 'Cannot save: the history file is busy. The app will try again.',
      damaged: 'Cannot save: the history file is damaged. Measuring goes on.',
      otherTab: 'The app is open in another tab, so nothing is saved in this one. Close the other.',
      newer: 'Your data is from a newer version of the app and is left as it is. Update the app.',
      unknown: 'Cannot save. Storage may be full. Measuring goes on.',
    },
    setAside:
      'The history file was damaged. It was set aside and a new one begun. Check your settings.',
  },
  bg: {
    problems: {
      full: 'Записът е невъзможен: паметта е пълна. Освободете място. Измерването продължава.',
      locked: 'Записът е невъзможен: файлът с историята е зает. Приложението ще опита пак.',
      damaged: 'Записът е невъзможен: файлът с историята е повреден. Измерването продължава.',
      otherTab: 'Приложението е отворено в друг раздел и тук нищо не се записва. Затворете другия.',
      newer: 'Данните ви са от по-нова версия и остават непроменени. Обновете приложението.',
      unknown: 'Записът е невъзможен. Паметта може да е пълна. Измерването продължава.',
    },
    setAside:
      'Файлът с историята беше повреден. Запазен е отделно и е започнат нов. Проверете настройките.',
  },
});
