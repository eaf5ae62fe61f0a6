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
    checkTicket: 'Check a ticket',
    show: 'Show',
    filters: { all: 'All', over: 'Over', kept: 'Kept' },
    goToDate: 'Go to a date',
    upToDate: 'Trips up to',
    noMatch: { title: 'No such trips', detail: 'Try another filter or a later date.' },
    lost: {
      some: (count: number) => (count === 1 ? '1 trip was lost' : `${count} trips were lost`),
      unknown: 'Earlier trips may have been lost',
      detail: 'The history file was damaged. All that could be read is here.',
    },
    waiting: (count: number) =>
      count === 1 ? '1 trip is not saved yet' : `${count} trips are not saved yet`,
    openWaiting: 'Open the latest',
    export: 'Export CSV',
    delete: 'Delete',
    deleteAll: 'Delete all',
    confirm: {
      title: 'Delete all trips?',
      detail:
        'Kept trips and any recorded drive go too. This cannot be undone. Export your trips first if you may need them to contest a fine.',
    },
    deleted: 'Deleted',
    undo: 'Undo',
    failed: {
      delete: 'Could not delete',
      undo: 'Could not bring the trip back',
      export: 'Could not export',
      keep: 'Could not save the change',
      print: 'Could not make the record',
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
    checkTicket: 'Провери фиш',
    show: 'Показване',
    filters: { all: 'Всички', over: 'Над', kept: 'Пазени' },
    goToDate: 'Към дата',
    upToDate: 'Преминавания до',
    noMatch: {
      title: 'Няма такива преминавания',
      detail: 'Опитайте с друг филтър или по-късна дата.',
    },
    lost: {
      some: (count) =>
        count === 1 ? 'Загубено е 1 преминаване' : `Загубени са ${count} преминавания`,
      unknown: 'Може да има загубени преминавания',
      detail: 'Файлът с историята беше повреден. Всичко, което можа да се прочете, е тук.',
    },
    waiting: (count) =>
      count === 1 ? '1 преминаване още не е записано' : `${count} преминавания още не са записани`,
    openWaiting: 'Отвори последното',
    export: 'Запази CSV',
    delete: 'Изтрий',
    deleteAll: 'Изтрий всички',
    confirm: {
      title: 'Да се изтрият ли всички преминавания?',
      detail:
        'Изтриват се и пазените, както и записът на пътуване. Това е необратимо. Първо запазете историята като CSV, ако може да ви потрябва за обжалване на глоба.',
    },
    deleted: 'Изтрито',
    undo: 'Върни',
    failed: {
      delete: 'Изтриването не успя',
      undo: 'Връщането не успя',
      export: 'Запазването не успя',
      keep: 'Промяната не беше записана',
      print: 'Справката не беше изготвена',
    },
    failedDetail: 'Проверете дали на устройството има свободно място и опитайте пак.',
  },
});
