import { defineMessages } from '../language';

/** What only the app in a browser says. */
export const webAppMessages = defineMessages({
  en: {
    purpose:
      'For Bulgaria’s average-speed zones. This web app measures and speaks only while it stays on screen.',
    wasHidden: 'The app was off screen, and could not measure or warn. Keep it on screen.',
    title: 'Web app',
    onScreenOnly:
      'It measures only while it is on screen, even when installed. To use it behind your navigation app or with the phone locked, you need the phone app.',
    offlineCopy: {
      saving: 'Downloading for use offline…',
      saved: 'Ready to work offline.',
      missing: 'Not ready to work offline. Open the app while online, and not in a private window.',
    },
    mayBeErased: 'The browser may erase the app and its trips to free space.',
    install: 'Install',
    installBy: {
      shareMenu:
        'Tap Share, then “Add to Home Screen”, and open it from there once while online. Trips saved here do not move with it.',
      fileMenu: 'In the File menu, choose “Add to Dock”.',
      browserMenu: 'In the browser’s menu, look for “Install” or “Add to Home screen”.',
    },
    hasUpdate: 'A new version is ready.',
    update: 'Update',
  },
  bg: {
    purpose:
      'За отсечките със средна скорост в България. Уеб приложението измерва и говори само докато е на екрана.',
    wasHidden: 'Приложението беше скрито и не можеше да измерва. Дръжте го на екрана.',
    title: 'Уеб приложение',
    onScreenOnly:
      'Измерва само докато е на екрана, дори когато е инсталирано. За работа зад навигацията или при заключен телефон е нужно приложението за телефон.',
    offlineCopy: {
      saving: 'Изтегля се за работа без интернет…',
      saved: 'Готово за работа без интернет.',
      missing:
        'Не е готово за работа без интернет. Отворете го, когато има връзка, и то не в поверителен прозорец.',
    },
    mayBeErased: 'Браузърът може да изтрие приложението и историята, за да освободи място.',
    install: 'Инсталирай',
    installBy: {
      shareMenu:
        'Докоснете „Сподели“, после „Добави към Начален екран“, и го отворете оттам веднъж с интернет. Историята оттук не се прехвърля.',
      fileMenu: 'От менюто File изберете „Add to Dock“.',
      browserMenu:
        'В менюто на браузъра потърсете „Инсталиране“ или „Добавяне към началния екран“.',
    },
    hasUpdate: 'Има нова версия.',
    update: 'Обнови',
  },
});
