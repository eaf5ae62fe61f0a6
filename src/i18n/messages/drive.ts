import { defineMessages } from '../language';

export const driveMessages = defineMessages({
  en: { start: 'Start', stop: 'Stop', zoneEnded: 'Zone ended' },
  bg: { start: 'Старт', stop: 'Стоп', zoneEnded: 'Край на отсечката' },
});
