import { defineMessages } from '../language';

/** For a field that takes a date or a time. An error follows the field's name and a colon. */
export const typingMessages = defineMessages({
  en: {
    dayPattern: 'DD.MM.YYYY',
    timePattern: 'HH:MM:SS',
    notADay: 'enter a date such as 14.09.2026',
    notATime: 'enter a time such as 09:13:05',
  },
  bg: {
    dayPattern: 'ДД.ММ.ГГГГ',
    timePattern: 'ЧЧ:ММ:СС',
    notADay: 'въведете дата, например 14.09.2026',
    notATime: 'въведете час, например 09:13:05',
  },
});
