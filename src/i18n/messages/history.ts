import { defineMessages } from '../language';

export const historyMessages = defineMessages({
  en: {
    today: 'Today',
    yesterday: 'Yesterday',
    loading: 'Loading',
    empty: {
      title: 'No trips yet',
      detail:
        'Tap Start before you set off. Each zone that you drive from camera to camera is kept here, on this device only.',
    },
    off: { title: 'History is off', detail: 'Trips are measured as usual, but none is kept.' },
    openSettings: 'Open Settings',
    unreadable: { title: 'History cannot be read', detail: 'Nothing has been deleted.' },
    export: 'Export CSV',
    delete: 'Delete',
    deleteAll: 'Delete all',
    confirm: {
      title: 'Delete all trips?',
      detail: 'This cannot be undone. Export them first if you may need them to contest a fine.',
    },
    deleted: 'Deleted',
    undo: 'Undo',
    failed: {
      delete: 'Could not delete',
      undo: 'Could not bring the trip back',
      export: 'Could not export',
    },
    failedDetail: 'Check that the device has free space, and try again.',
  },
  bg: {
    today: 'Днес',
    yesterday: 'Вчера',
    loading: 'Зареждане',
    empty: {
      title: 'Още няма преминавания',
      detail:
        'Натиснете „Старт“, преди да потеглите. Всяка отсечка, измината от камера до камера, се пази тук, само на това устройство.',
    },
    off: {
      title: 'Историята е изключена',
      detail: 'Преминаванията се измерват както обикновено, но не се пазят.',
    },
    openSettings: 'Към „Настройки“',
    unreadable: { title: 'Историята не може да се прочете', detail: 'Нищо не е изтрито.' },
    export: 'Запази CSV',
    delete: 'Изтрий',
    deleteAll: 'Изтрий всички',
    confirm: {
      title: 'Да се изтрият ли всички преминавания?',
      detail:
        'Това е необратимо. Първо ги запазете като CSV, ако може да ви потрябват за обжалване на глоба.',
    },
    deleted: 'Изтрито',
    undo: 'Върни',
    failed: {
      delete: 'Изтриването не успя',
      undo: 'Връщането не успя',
      export: 'Запазването не успя',
    },
    failedDetail: 'Проверете дали на устройството има свободно място и опитайте пак.',
  },
});
