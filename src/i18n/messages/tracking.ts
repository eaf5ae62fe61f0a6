import { defineMessages } from '../language';

export const trackingMessages = defineMessages({
  en: { title: 'Watching for average-speed zones', body: 'Your location stays on this phone.' },
  bg: { title: 'Следи за отсечки със средна скорост', body: 'Местоположението остава в телефона.' },
});
