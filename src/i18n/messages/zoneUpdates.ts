import { defineMessages } from '../language';

interface Changes {
  added: number;
  changed: number;
  removed: number;
}

export const zoneUpdateMessages = defineMessages({
  en: {
    title: 'Zone data',
    source: { bundled: 'came with the app', downloaded: 'downloaded' },
    version: (version: string, source: string) => `List ${version}, ${source}`,
    lastChecked: (date: string) => `Last checked on ${date}`,
    old: (days: number) => `The zone list is over ${days} days old`,
    oldDetail: 'Newer zones may be missing, so watch for the road signs.',
    withoutAddress:
      'This build has no update address. New zones come with a new version of the app.',
    check: 'Check for updates',
    checking: 'Checking…',
    updated: ({ added, changed, removed }: Changes) =>
      `Zones updated: ${added}\u00A0added, ${changed}\u00A0changed, ${removed}\u00A0removed.`,
    waiting: 'The new list takes effect when the pass in progress ends.',
    upToDate: 'The zone list is up to date.',
    alreadyDownloaded: 'The newest list is already downloaded.',
    revert: 'Use the built-in list',
    reverted: 'The built-in list is restored.',
    offline: (date: string) => `No connection, using data from ${date}`,
    kept: 'The current list is kept.',
    refused: (status: number) =>
      `The server did not send the list (HTTP ${status}). Try again later.`,
    datedAhead: (date: string) =>
      `The server’s list is dated in the future (${date}). Check the date on your phone.`,
    datedBefore: (date: string) => `The server’s list is dated ${date}, earlier than yours.`,
    failures: {
      older: 'The server’s list is older than yours.',
      insecure: 'The update address is not a secure (HTTPS) one.',
      unreachable: 'The server could not be reached. Check your connection.',
      timeout: 'The download took too long. Try again on a better connection.',
      tooLarge: 'The download is over 5 MB, too large for a zone list.',
      truncated: 'The download was cut short. Try again.',
      webPage: 'A web page came instead of the list. This network may need you to sign in.',
      notJson: 'The download is not a zone list.',
      encoding: 'The names in the downloaded list are unreadable: it was not saved as UTF-8.',
      noActiveZone: 'The downloaded list has no active zone.',
      invalid: 'The downloaded list has errors.',
      notSaved: 'The new list could not be saved. Free some space and try again.',
    },
  },
  bg: {
    title: 'Данни за отсечките',
    source: { bundled: 'вграден в приложението', downloaded: 'изтеглен' },
    version: (version, source) => `Списък ${version}, ${source}`,
    lastChecked: (date) => `Последна проверка на ${date}`,
    old: (days) => `Списъкът с отсечки е на над ${days} дни`,
    oldDetail: 'Може да липсват нови отсечки, затова следете пътните знаци.',
    withoutAddress:
      'Тази версия няма адрес за обновяване. Новите отсечки идват с нова версия на приложението.',
    check: 'Провери за обновления',
    checking: 'Проверява се…',
    updated: ({ added, changed, removed }) =>
      `Отсечките са обновени. Добавени:\u00A0${added}, променени:\u00A0${changed}, премахнати:\u00A0${removed}.`,
    waiting: 'Новият списък влиза в сила след края на текущото преминаване.',
    upToDate: 'Списъкът с отсечки е актуален.',
    alreadyDownloaded: 'Най-новият списък вече е изтеглен.',
    revert: 'Върни вградения списък',
    reverted: 'Вграденият списък е възстановен.',
    offline: (date) => `Няма връзка, използват се данните от ${date}`,
    kept: 'Остава сегашният списък.',
    refused: (status) => `Сървърът не изпрати списъка (HTTP ${status}). Опитайте по-късно.`,
    datedAhead: (date) =>
      `Списъкът на сървъра е с бъдеща дата (${date}). Проверете датата на телефона си.`,
    datedBefore: (date) => `Списъкът на сървъра е с по-ранна дата (${date}) от вашия.`,
    failures: {
      older: 'Списъкът на сървъра е по-стар от вашия.',
      insecure: 'Адресът за обновяване не е защитен (HTTPS).',
      unreachable: 'Сървърът е недостъпен. Проверете връзката си.',
      timeout: 'Изтеглянето отне твърде дълго. Опитайте при по-добра връзка.',
      tooLarge: 'Файлът е над 5 MB, твърде голям за списък с отсечки.',
      truncated: 'Изтеглянето прекъсна. Опитайте пак.',
      webPage: 'Вместо списъка се получи уеб страница. Мрежата може да изисква вход.',
      notJson: 'Изтегленият файл не е списък с отсечки.',
      encoding: 'Имената в изтегления списък не се четат: той не е записан като UTF-8.',
      noActiveZone: 'В изтегления списък няма нито една действаща отсечка.',
      invalid: 'В изтегления списък има грешки.',
      notSaved: 'Новият списък не можа да се запише. Освободете място и опитайте пак.',
    },
  },
});
