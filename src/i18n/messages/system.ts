import { defineMessages } from '../language';

/** What the phone itself shows on the app's behalf. `app.config.ts` builds it in. */
export const systemMessages = defineMessages({
  en: {
    /** Short enough to stand under an icon. */
    launcherName: 'Average Speed',
    locationWhileUsing:
      'Your location is used to find average-speed zones and measure your average in them. It never leaves this phone.',
    locationAlways:
      'This keeps a drive that you started measuring while the phone is locked or another app is on screen. Your location never leaves this phone.',
    motion: 'The app never asks for motion or fitness data, and does not use it.',
  },
  bg: {
    launcherName: 'Средна скорост',
    locationWhileUsing:
      'Местоположението ви служи за откриване на отсечките и за измерване на средната скорост в тях. То не напуска телефона.',
    locationAlways:
      'Така започнатото измерване продължава при заключен телефон или друго отворено приложение. Местоположението ви не напуска телефона.',
    motion: 'Приложението не иска и не използва данни за движение и физическа активност.',
  },
});
