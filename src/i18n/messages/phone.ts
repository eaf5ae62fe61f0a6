import { defineMessages } from '../language';

/** How to set the phone up for a drive. An `offer` and its `action` share one line on Drive. */
export const phoneMessages = defineMessages({
  en: {
    badge: {
      title: 'Floating badge',
      detail:
        'In a zone it shows your figure over the navigation app. Drag it anywhere, or tap it to open this app.',
      on: 'Show',
      off: 'Hide',
      needsOverlay:
        'Android must allow it: choose this app under “Display over other apps” and switch it on.',
      offer: 'Float your figure over the navigation app?',
      notAllowed: 'The badge needs “Display over other apps”.',
      action: 'Allow',
    },
    battery: {
      title: 'Run without battery limits',
      detail:
        'Android may stop the app behind your navigation. Find it under “All apps” and choose “Don’t optimise” or “Unrestricted”.',
      offer: 'Battery optimisation can stop measuring.',
      action: 'Exempt this app',
    },
    saver: {
      offer: 'Battery saver stops GPS when the screen is off.',
      action: 'Switch it off',
    },
    installVoice: 'Install voice',
    radio:
      'Over Bluetooth, a car that is playing FM radio does not play the phone. Choose Bluetooth as the car’s source, use Android Auto or CarPlay, or play through the phone’s own speaker.',
  },
  bg: {
    badge: {
      title: 'Плаващ индикатор',
      detail:
        'В отсечка показва най-важното число върху навигацията. Плъзнете го, за да го преместите, или го докоснете, за да отворите приложението.',
      on: 'Показвай',
      off: 'Не показвай',
      needsOverlay:
        'Нужно е разрешение от Android: изберете приложението в „Показване върху други приложения“ и го включете.',
      offer: 'Да се показва ли скоростта върху навигацията?',
      notAllowed: 'Индикаторът изисква „Показване върху други приложения“.',
      action: 'Разреши',
    },
    battery: {
      title: 'Работа без ограничения за батерията',
      detail:
        'Android може да спре приложението, докато ползвате навигация. Намерете го във „Всички приложения“ и изберете „Без оптимизиране“ или „Без ограничения“.',
      offer: 'Оптимизацията на батерията може да спре измерването.',
      action: 'Добави изключение',
    },
    saver: {
      offer: 'Пестенето на батерия спира GPS при изгасен екран.',
      action: 'Спри пестенето',
    },
    installVoice: 'Инсталирай глас',
    radio:
      'През Bluetooth телефонът не се чува, докато в колата свири FM радио. Изберете Bluetooth за източник, ползвайте Android Auto или CarPlay или пуснете звука от самия телефон.',
  },
});
