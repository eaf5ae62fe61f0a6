import { defineMessages } from '../language';

export const driveMessages = defineMessages({
  en: {
    start: 'Start',
    stop: 'Stop',
    keepMeasuring: 'Keep measuring',
    stopAnyway: 'Stop anyway',
    off: 'Tracking is off',
    purpose:
      'Tap Start before you set off. Between the cameras you will see and hear your average and the speed to hold.',
    changeVehicle: (vehicle: string) => `${vehicle}. Change the vehicle`,
    autoStopped: 'Stopped automatically',
    autoStoppedWhy: 'The vehicle stood still for hours. Tap Start before you drive on.',
    zoneCount: (count: number) => `${count} ${count === 1 ? 'zone' : 'zones'} in Bulgaria`,
    problems: {
      notAsked: {
        title: 'Waiting for your permission',
        detail: 'Allow location when asked. If you are not asked, tap Start again.',
      },
      denied: {
        title: 'Location is not allowed',
        detail: 'Your speed cannot be measured without it.',
      },
      approximate: {
        title: 'Location is only approximate',
        detail: 'Turn on precise location, so that the cameras can be detected.',
      },
      insecureOrigin: {
        title: 'Location needs a secure page',
        detail: 'Open the app over HTTPS, or at localhost.',
      },
      servicesOff: {
        title: 'Location is switched off',
        detail: 'Switch it on for the whole phone.',
      },
    },
    openSettings: 'Open settings',
    allowInBrowser: 'Allow it for this site, from the icon beside the address bar.',
    stillBlocked: 'Still blocked. In this site’s settings, set Location to Allow, then reload.',
    trackingRefused: {
      title: 'The system refused to start tracking',
      detail: 'Keep the app on screen and tap Start again.',
    },
    notices: {
      slowRate: 'Positions come too slowly, and a camera may be missed. Keep the app on screen.',
      liveDisplay: {
        disabled: 'Lock Screen figures are off in the phone’s settings.',
        failed: 'Lock Screen figures cannot be shown just now.',
      },
      voice: {
        noBulgarian: 'No Bulgarian voice is installed, so alerts are in English.',
        none: 'No offline voice is installed, so alerts are not spoken.',
        failing: 'The last alert could not be spoken.',
      },
    },
  },
  bg: {
    start: 'Старт',
    stop: 'Стоп',
    keepMeasuring: 'Продължи',
    stopAnyway: 'Спри все пак',
    off: 'Следенето е спряно',
    purpose:
      'Натиснете „Старт“, преди да потеглите. Между камерите ще виждате и чувате средната си скорост и с колко да карате.',
    changeVehicle: (vehicle) => `${vehicle}. Смени превозното средство`,
    autoStopped: 'Спряно автоматично',
    autoStoppedWhy: 'Автомобилът не се движи от часове. Натиснете „Старт“, преди да продължите.',
    zoneCount: (count) => `${count} ${count === 1 ? 'отсечка' : 'отсечки'} в България`,
    problems: {
      notAsked: {
        title: 'Нужно е разрешението ви',
        detail:
          'Разрешете достъпа до местоположението. Ако не виждате въпрос, натиснете „Старт“ пак.',
      },
      denied: {
        title: 'Няма достъп до местоположението',
        detail: 'Без него скоростта не може да се измери.',
      },
      approximate: {
        title: 'Местоположението е приблизително',
        detail: 'Включете точното местоположение, за да се засичат камерите.',
      },
      insecureOrigin: {
        title: 'Местоположението изисква защитена връзка',
        detail: 'Отворете приложението през HTTPS или на localhost.',
      },
      servicesOff: {
        title: 'Местоположението е изключено',
        detail: 'Включете го за целия телефон.',
      },
    },
    openSettings: 'Отвори настройките',
    allowInBrowser: 'Разрешете го за този сайт от иконата до адресната лента.',
    stillBlocked: 'Още е блокирано. Разрешете го в настройките на сайта и презаредете.',
    trackingRefused: {
      title: 'Системата отказа следенето',
      detail: 'Оставете приложението на екрана и натиснете „Старт“ пак.',
    },
    notices: {
      slowRate:
        'Позициите идват рядко и може да се пропусне камера. Оставете приложението на екрана.',
      liveDisplay: {
        disabled: 'Данните на заключения екран са изключени в настройките на телефона.',
        failed: 'Данните не могат да се покажат на заключения екран.',
      },
      voice: {
        noBulgarian: 'Няма български глас, затова съобщенията са на английски.',
        none: 'Няма инсталиран глас за съобщенията.',
        failing: 'Последното съобщение не беше изговорено.',
      },
    },
  },
});
