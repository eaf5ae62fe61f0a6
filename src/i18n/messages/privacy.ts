import { defineMessages } from '../language';

/** The policy that the stores ask for. A test holds its English to docs/privacy.md. */
export const privacyMessages = defineMessages({
  en: {
    summary:
      'Your location and your trips stay on your phone. There is no account, advertising, analytics, crash reporting or push service, and the map is part of the app.',
    sections: [
      {
        title: 'What leaves the phone',
        paragraphs: [
          'A request for the zone list, when you tap “Check for updates”, or open the app over 7 days after the last check. It carries no identifier, cookie or location. Its host sees your IP address, as with any download. A build with no update address makes no such request.',
          'Trips or a drive recording that you export, print or share, and only to where you send them. The app deletes its own copy of the file by the next launch.',
        ],
      },
      {
        title: 'What stays on it',
        paragraphs: [
          'Your settings, the zone list, your trips (zone, times and speeds, but no coordinates) and, while a drive is running, its last few positions, so that it can carry on after a restart. Trips are kept for 3 months unless you choose otherwise or mark them “Keep”. An expired trip is hidden at once and erased a week later.',
          'If you ask for a drive to be recorded, the app also keeps that drive’s exact coordinates. They stay until you delete the recording, delete all history or turn history off.',
          'All of this is left out of iCloud and Google backups and of transfers to a new phone, and is deleted with the app. A damaged database that the app has set aside is deleted with all history.',
          'During a drive, anyone who can see the Lock Screen can see your average and the zone’s name. An iPhone may also show them in CarPlay and on your Apple Watch or Mac.',
          'In a browser the same data is kept in the site’s storage, and the browser’s own history holds the addresses of the pages that you opened. The site’s host sees your IP address when the app is loaded or updated.',
        ],
      },
      {
        title: 'Other people’s code',
        paragraphs: [
          'The app has no third-party SDK that collects data. It is built on open-source libraries, with one exception: on Android, positions come through Google Play services, whose client library is closed source. The phone’s own location and speech services belong to Apple, Google or the phone’s maker, and follow the phone’s privacy settings. Spoken phrases name no places.',
        ],
      },
    ],
  },
  bg: {
    summary:
      'Местоположението и преминаванията ви остават в телефона. Няма профил, реклами, анализи, отчети за сривове или push услуга, а картата е част от приложението.',
    sections: [
      {
        title: 'Какво напуска телефона',
        paragraphs: [
          'Заявка за списъка с отсечки, когато поискате проверка за обновления или отворите приложението повече от 7 дни след последната. Тя не съдържа идентификатор, бисквитка или местоположение. Сървърът вижда IP адреса ви, както при всяко изтегляне. Версия без адрес за обновления не прави такава заявка.',
          'Преминавания или запис на пътуване, които изнесете, отпечатате или споделите, и то само там, където ги изпратите. Приложението изтрива своето копие на файла най-късно при следващото стартиране.',
        ],
      },
      {
        title: 'Какво остава в него',
        paragraphs: [
          'Настройките, списъкът с отсечки, преминаванията ви (отсечка, часове и скорости, но без координати) и, докато трае следенето, последните няколко позиции, за да може то да продължи след рестарт. Преминаванията се пазят 3 месеца, освен ако изберете друго или ги отбележите за запазване. След срока те се скриват веднага и се изтриват седмица по-късно.',
          'Ако поискате запис на пътуване, приложението пази и точните му координати. Те остават, докато изтриете записа, изтриете цялата история или я изключите.',
          'Нищо от това не влиза в архивите на iCloud и Google или в прехвърлянето към нов телефон и всичко се изтрива заедно с приложението. Повредена база данни, която приложението е отделило, се изтрива заедно с цялата история.',
          'По време на пътуване всеки, който вижда заключения екран, вижда средната ви скорост и името на отсечката. iPhone може да ги покаже и в CarPlay, на Apple Watch или на Mac.',
          'В браузър същите данни се пазят в хранилището на сайта, а историята на браузъра съдържа адресите на отворените страници. Сървърът на сайта вижда IP адреса ви при зареждане или обновяване на приложението.',
        ],
      },
      {
        title: 'Чужд код',
        paragraphs: [
          'Приложението не съдържа чужд код, който събира данни. Изградено е от библиотеки с отворен код, с едно изключение: в Android позициите идват през услугите на Google Play, чиято библиотека е със затворен код. Услугите за местоположение и говор принадлежат на Apple, Google или производителя на телефона и следват настройките му за поверителност. Гласовите съобщения не назовават места.',
        ],
      },
    ],
  },
});
