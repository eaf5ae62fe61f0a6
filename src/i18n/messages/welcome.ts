import { defineMessages } from '../language';

export const welcomeMessages = defineMessages({
  en: {
    next: 'Continue',
    skip: 'Not now',
    practise: 'Try a practice drive',
    step: (number: number, count: number) => `Step ${number} of ${count}`,
    language: 'Language',
    title: 'Know your average before the camera does',
    purpose:
      'For Bulgaria’s average-speed zones. It speaks over your navigation app, and works offline.',
    legend: {
      safe: 'Your average is within the limit.',
      watch: 'It is too high. You are told what speed to hold.',
      over: 'It will end over the limit. Do not brake hard.',
    },
    permissions: {
      whileUsing: {
        title: 'Location',
        detail: 'Your precise location is how the app finds the cameras and measures your speed.',
        note: 'It is used only between Start and Stop, and never leaves this device.',
        allow: 'Allow location',
      },
      always: {
        title: 'Location in the background',
        detail:
          'Choose “always”, so that tracking is most reliable, and easiest on the battery, while the phone is locked.',
        note: 'Optional. Tracking still runs only between Start and Stop.',
        allow: 'Allow always',
      },
      notifications: {
        title: 'Figures on the Lock Screen',
        detail:
          'A silent notification shows your average and the distance left without unlocking the phone.',
        note: 'Optional. Voice alerts work without it.',
        allow: 'Allow notifications',
      },
    },
    allowed: 'Allowed',
    notAllowed: 'Not allowed. You can change this later in the settings of your device.',
    vehicle: {
      title: 'What do you drive?',
      detail: 'The limit depends on it. You can change it in Settings.',
    },
  },
  bg: {
    next: 'Напред',
    skip: 'Не сега',
    practise: 'Пробно каране',
    step: (number, count) => `Стъпка ${number} от ${count}`,
    language: 'Език',
    title: 'Научете средната си скорост преди камерата',
    purpose:
      'За отсечките със средна скорост в България. Говори, докато ползвате навигация, и работи без интернет.',
    legend: {
      safe: 'Средната скорост не е над ограничението.',
      watch: 'Твърде висока е. Ще чуете с колко да карате.',
      over: 'Ще остане над ограничението. Не спирайте рязко.',
    },
    permissions: {
      whileUsing: {
        title: 'Местоположение',
        detail: 'По точното ви местоположение приложението намира камерите и измерва скоростта.',
        note: 'Ползва се само между „Старт“ и „Стоп“ и никога не напуска устройството.',
        allow: 'Разреши достъпа',
      },
      always: {
        title: 'Местоположение във фонов режим',
        detail:
          'Изберете „винаги“, за да е следенето най-надеждно и икономично при заключен телефон.',
        note: 'По желание. Следенето пак работи само между „Старт“ и „Стоп“.',
        allow: 'Разреши винаги',
      },
      notifications: {
        title: 'Данни на заключения екран',
        detail:
          'Беззвучно известие показва средната скорост и оставащото разстояние, без да отключвате телефона.',
        note: 'По желание. Гласовите съобщения работят и без него.',
        allow: 'Разреши известията',
      },
    },
    allowed: 'Разрешено',
    notAllowed: 'Не е разрешено. Можете да го промените по-късно от настройките на устройството.',
    vehicle: {
      title: 'Какво карате?',
      detail: 'От това зависи ограничението. Можете да го смените в „Настройки“.',
    },
  },
});
