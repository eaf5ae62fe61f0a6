import { defineMessages } from '../language';

export const settingsMessages = defineMessages({
  en: {
    notRead: {
      title: 'Your settings could not be read',
      detail: 'These are the defaults. Check the vehicle before you drive.',
    },
    notSaved: {
      title: 'Your changes are not saved yet',
      detail: 'They are in effect, and will be saved as soon as storage works again.',
    },
    voice: {
      title: 'Voice alerts',
      on: 'On',
      off: 'Off',
      amount: 'How much is said',
      amounts: {
        warnings: {
          label: 'Warnings only',
          detail:
            'Silent while all is well. You hear when to slow down, when your average is unknown, and how such a zone ends.',
        },
        normal: {
          label: 'Normal',
          detail: 'Each zone ahead, its limit and length, any warning, and your final average.',
        },
        reports: {
          label: 'Detailed',
          detail: 'As Normal, with your average and the distance left every three minutes.',
        },
      },
      language: 'Voice language',
      soundCheck: 'Sound check',
      soundCheckFailed: 'The phrase could not be spoken. Check this device’s speech settings.',
      noBulgarian:
        'This device has no offline Bulgarian voice, so alerts are spoken in English. You can add one in its speech settings.',
      noVoice:
        'This device has no offline voice for this language, so alerts are not spoken. You can add one in its speech settings.',
    },
    language: { title: 'Interface language', system: 'System' },
    theme: { title: 'Theme', system: 'System', light: 'Light', dark: 'Dark' },
    autoStop: {
      title: 'Auto-stop',
      option: (hours: number) => `${hours} hours`,
      never: 'Never',
      detail: 'Tracking stops when you have not moved for this long.',
      neverDetail: 'Tracking runs, and uses the battery, until you stop it.',
    },
    permissions: { title: 'Permissions', openSettings: 'Open system settings' },
    links: {
      title: 'Start with the car',
      detail:
        'Have Shortcuts or an automation app open these links when the car’s Bluetooth connects and disconnects.',
    },
    about: {
      title: 'About',
      privacy:
        'Your location and trips never leave this device: there is no account, advertising or analytics.',
      licence:
        'Free and open source under the MIT licence. Zones from the National Toll Administration; map ©\u00A0OpenStreetMap contributors.',
    },
  },
  bg: {
    notRead: {
      title: 'Настройките ви не можаха да се прочетат',
      detail: 'Показани са стандартните. Проверете превозното средство, преди да потеглите.',
    },
    notSaved: {
      title: 'Промените още не са записани',
      detail: 'Те са в сила и ще се запишат веднага щом паметта заработи.',
    },
    voice: {
      title: 'Гласови съобщения',
      on: 'Включени',
      off: 'Изключени',
      amount: 'Колко да говори',
      amounts: {
        warnings: {
          label: 'Само предупреждения',
          detail:
            'Мълчи, докато всичко е наред. Чувате кога да намалите, кога средната ви скорост е неизвестна и как завършва такава отсечка.',
        },
        normal: {
          label: 'Нормално',
          detail:
            'Всяка отсечка с ограничението и дължината ѝ, предупрежденията и крайната ви средна скорост.',
        },
        reports: {
          label: 'Подробно',
          detail:
            'Като „Нормално“, със средната ви скорост и оставащото разстояние на всеки три минути.',
        },
      },
      language: 'Език на гласа',
      soundCheck: 'Проба на звука',
      soundCheckFailed:
        'Фразата не можа да се изговори. Проверете настройките за реч на устройството.',
      noBulgarian:
        'Устройството няма български глас, който работи без интернет, затова съобщенията са на английски. Можете да добавите такъв от настройките му за реч.',
      noVoice:
        'Устройството няма глас за този език, който работи без интернет, затова съобщенията не се изговарят. Можете да добавите такъв от настройките му за реч.',
    },
    language: { title: 'Език на приложението', system: 'Системен' },
    theme: { title: 'Тема', system: 'Системна', light: 'Светла', dark: 'Тъмна' },
    autoStop: {
      title: 'Автоматично спиране',
      option: (hours) => `${hours} часа`,
      never: 'Никога',
      detail: 'Следенето спира, ако толкова време не се движите.',
      neverDetail: 'Следенето работи и изразходва батерия, докато не го спрете.',
    },
    permissions: { title: 'Разрешения', openSettings: 'Отвори системните настройки' },
    links: {
      title: 'Старт заедно с колата',
      detail:
        'Настройте Shortcuts или приложение за автоматизация да отваря тези връзки при свързване и прекъсване на Bluetooth в колата.',
    },
    about: {
      title: 'За приложението',
      privacy:
        'Местоположението и историята ви никога не напускат устройството: няма регистрация, реклами или събиране на данни.',
      licence:
        'Безплатно и с отворен код под лиценза MIT. Отсечки от Националното тол управление; карта ©\u00A0сътрудниците на OpenStreetMap.',
    },
  },
});
